import { limits, mappingProblems, Refusal, type ImportResult, type MappingProblem } from '@pestwork/core';
import { insertRows, updateParcelRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import { logAction } from '../history/log';
import type { ProjectContext } from '../http/context';
import { countParcels } from '../parcels/queries';
import { newParcelRows, type ParcelRow } from '../parcels/rows';
import { writeProject, type ProjectWrite } from '../projects/write';
import { selectMembers } from '../team/member-queries';
import { planImport, type ImportPlan } from './plan';
import { refreshRows, selectByCodes } from './queries';
import type { ParcelList } from './reading/read-list';
import { fieldLabels } from './reading/row-fault';

function incompleteMapping(problems: MappingProblem[]) {
  const causes = problems.map(
    ({ field, code, columns }) =>
      `${fieldLabels[field]} ${mappingProblems[code].replace('{{columns}}', columns.join(' or '))}.`,
  );
  return new Refusal('mapping_incomplete', { message: `${causes.join(' ')} Say which in the mapping.` });
}

async function planFor(db: Sql, projectId: string, list: ParcelList, known: ParcelRow[]) {
  const plan = planImport(list.parcels, known, await selectMembers(db, { projectId }));
  const parcelCount = (await countParcels(db, projectId)) + plan.additions.length;
  if (parcelCount > limits.parcelsPerProject) throw new Refusal('project_full');
  return plan;
}

async function save(write: ProjectWrite, { additions, revisions, revisedColumns, updated }: ImportPlan) {
  const { tx, changeNumber } = write;
  await insertRows(tx, 'parcels', newParcelRows(write, additions));
  await updateParcelRows(
    tx,
    [...revisedColumns, 'changeNumber'],
    revisions.map((row) => ({ ...row, changeNumber })),
  );
  const count = additions.length + updated;
  if (count > 0) await logAction(write, 'import', { count });
}

function resultOf({ parcels, preview, errors, ...list }: ParcelList, plan: ImportPlan): ImportResult {
  const refusedRows = new Set(plan.errors.map(({ row }) => row));
  const shown = parcels.filter(({ row }) => !refusedRows.has(row)).slice(0, limits.importPreviewRows);
  return {
    ...list,
    preview: {
      ...preview,
      parcels: shown.map(({ row, code, address, areaM2 }) => ({ row, code, address, areaM2 })),
    },
    errors: [...errors, ...plan.errors].sort((a, b) => a.row - b.row),
    notices: plan.notices,
    created: plan.additions.length,
    updated: plan.updated,
  };
}

/** Says what the list would do, and with `commit` does it, in one transaction. */
export async function importParcels(context: ProjectContext, list: ParcelList, commit: boolean) {
  const { database, projectId, latestChange } = context;
  if (commit && list.mappingProblems.length > 0) throw incompleteMapping(list.mappingProblems);
  // Read before the lock is taken, so that the crew's status changes wait only for the writing.
  const known = await selectByCodes(
    database.read,
    projectId,
    list.parcels.map(({ code }) => code),
  );
  if (!commit) return resultOf(list, await planFor(database.read, projectId, list, known));

  const saved = await writeProject(context, async (write) => {
    const current = await refreshRows(write.tx, projectId, known, latestChange);
    const plan = await planFor(write.tx, projectId, list, current);
    await save(write, plan);
    return plan;
  });
  return resultOf(list, saved);
}
