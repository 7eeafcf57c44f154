import { limits, mappingProblems, Refusal, type ImportResult, type MappingProblem } from '@pestwork/core';
import { insertRows, updateParcelRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import { logAction } from '../ledger/log';
import type { ProjectContext } from '../access/context';
import { countParcels } from '../parcels/queries';
import { ownFields, pendingFields, type ParcelRow } from '../parcels/rows';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import { selectMembers } from '../access/member-queries';
import { planImport, type ImportPlan } from './plan';
import { selectByCodes, selectChangesSince } from './queries';
import type { ParcelList } from './reading/read-list';
import { fieldLabels } from './reading/row-fault';

function incompleteMapping(problems: MappingProblem[]) {
  const causes = problems.map(
    ({ field, code, columns }) =>
      `${fieldLabels[field]} ${mappingProblems[code].replace('{{columns}}', columns.join(' or '))}.`,
  );
  return new Refusal('mapping_incomplete', { message: `${causes.join(' ')} Say which in the mapping.` });
}

/** A plan, with the rows and members that it rests on. */
interface Draft {
  plan: ImportPlan;
  known: ParcelRow[];
  members: Parameters<typeof planImport>[2];
}

async function draftPlan({ database, projectId }: ProjectContext, { parcels }: ParcelList): Promise<Draft> {
  const known = await selectByCodes(
    database.read,
    projectId,
    parcels.map(({ code }) => code),
  );
  const members = await selectMembers(database.read, { projectId });
  return { known, members, plan: planImport(parcels, known, members) };
}

/** Plans again only if the team, or a parcel of the list, has changed since change `since`. */
async function confirmPlan({ tx, projectId }: ProjectWrite, list: ParcelList, draft: Draft, since: number) {
  const { changed, ids } = await selectChangesSince(tx, projectId, since);
  const members = await selectMembers(tx, { projectId });
  const codes = new Set(changed.map(({ code }) => code));
  const unchanged = draft.known.filter(({ id }) => !ids.has(id));
  const stillHolds =
    unchanged.length === draft.known.length &&
    !list.parcels.some(({ code }) => codes.has(code)) &&
    String(members.map(({ userId }) => userId)) === String(draft.members.map(({ userId }) => userId));
  return stillHolds ? draft.plan : planImport(list.parcels, unchanged.concat(changed), members);
}

async function requireRoom(db: Sql, projectId: string, { additions }: ImportPlan) {
  const parcelCount = (await countParcels(db, projectId)) + additions.length;
  if (parcelCount > limits.parcelsPerProject) throw new Refusal('project_full');
}

async function save(write: ProjectWrite, { additions, revisions, revisedColumns, updated }: ImportPlan) {
  const { tx, changeNumber } = write;
  await insertRows(tx, 'parcels', ownFields(additions), pendingFields(write));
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
  // Planned before the lock is taken, so that the crew's status changes wait only for the writing.
  const draft = await draftPlan(context, list);
  if (!commit) {
    await requireRoom(database.read, projectId, draft.plan);
    return resultOf(list, draft.plan);
  }

  const saved = await writeProject(
    context,
    async (write) => {
      const plan = await confirmPlan(write, list, draft, latestChange);
      await requireRoom(write.tx, projectId, plan);
      await save(write, plan);
      return plan;
    },
    { long: true },
  );
  return resultOf(list, saved);
}
