import {
  fromHundredths,
  limits,
  mappingProblems,
  Refusal,
  type ImportResult,
  type MappingProblem,
} from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { selectMembers } from '../access/member-queries';
import { inChunks, insertRows, updateRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import { logAction } from '../ledger/log';
import { addToProject, type ProjectWrite } from '../ledger/project-write';
import { claimStorage, parcelBytes, requireStorage } from '../limits/quota';
import { countParcels } from '../parcels/queries';
import { ownFields, pendingFields } from '../parcels/rows';
import { ImportPlan, type ProjectState } from './plan';
import { indexPaddies, selectByCodes, selectChangesSince } from './queries';
import type { ParcelList } from './reading/read-list';
import { fieldLabels } from './reading/row-fault';
import { savedCodeFinder } from './renumbering';
import { importedColumns } from './revise';

function incompleteMapping(problems: MappingProblem[]) {
  const causes = problems.map(
    ({ field, code, columns }) =>
      `${fieldLabels[field]} ${mappingProblems[code].replace('{{columns}}', columns.join(' or '))}.`,
  );
  return new Refusal('mapping_incomplete', { message: `${causes.join(' ')} Say which in the mapping.` });
}

/** The project's state, and the list under the codes that the project has for its parcels. */
async function matchList(db: Sql, projectId: string, list: ParcelList) {
  const paddies = await indexPaddies(db, projectId);
  const withSavedCode = savedCodeFinder(list.parcels, paddies);
  const parcels: ParcelList['parcels'] = [];
  const known: ProjectState['known'] = new Map();
  for (const slice of inChunks(list.parcels)) {
    const matched = slice.map(withSavedCode);
    parcels.push(...matched);
    for (const row of await selectByCodes(
      db,
      projectId,
      matched.map(({ code }) => code),
    ))
      known.set(row.code, row);
  }
  return {
    list: { ...list, parcels },
    state: { known, paddies, members: await selectMembers(db, { projectId }) },
  };
}

/** The state as it is now, if the team or the details of a listed parcel have changed since change `since`. */
async function stateIfMoved(
  { tx, projectId }: ProjectWrite,
  list: ParcelList,
  state: ProjectState,
  since: number,
) {
  const { changed, ids } = await selectChangesSince(tx, projectId, since);
  const members = await selectMembers(tx, { projectId });
  const known = new Map([...state.known].filter(([, { id }]) => !ids.has(id)));
  for (const row of changed) known.set(row.code, row);

  const holds = ({ code }: { code: string }) => {
    const [before, now] = [state.known.get(code), known.get(code)];
    return (
      before === now ||
      (['id', ...importedColumns] as const).every((column) => before?.[column] === now?.[column])
    );
  };
  const [teamBefore, teamNow] = [state.members, members].map((team) =>
    team.map(({ userId }) => userId).join(),
  );
  return teamBefore === teamNow && list.parcels.every(holds) ? undefined : { ...state, known, members };
}

async function requireRoom(db: Sql, projectId: string, { additions }: ImportPlan) {
  const parcelCount = (await countParcels(db, projectId)) + additions.length;
  if (parcelCount > limits.parcelsPerProject) throw new Refusal('project_full');
}

const addedBytes = ({ additions, revisions }: ImportPlan) =>
  parcelBytes([...additions, ...revisions.map(({ after }) => after)]) -
  parcelBytes(revisions.map(({ before }) => before));

async function save(write: ProjectWrite, plan: ImportPlan, newRows: ReturnType<typeof ownFields>) {
  const { tx, projectId, changeNumber } = write;
  await requireRoom(tx, projectId, plan);
  await claimStorage(write, addedBytes(plan));
  await insertRows(tx, 'parcels', newRows, pendingFields(write));
  const revised = plan.revisions.map(({ after }) => Object.assign(after, { changeNumber }));
  await updateRows(tx, 'parcels', [...plan.revisedColumns, 'changeNumber'], revised);
}

function resultOf({ parcels, preview, errors, ...list }: ParcelList, plan: ImportPlan): ImportResult {
  const refusedRows = new Set(plan.findings.errors.map(({ row }) => row));
  const shown = parcels.filter(({ row }) => !refusedRows.has(row)).slice(0, limits.importPreviewRows);
  return {
    ...list,
    ...plan.findings,
    preview: { ...preview, parcels: shown.map(({ position, assigneeEmail, ...details }) => details) },
    errors: [...errors, ...plan.findings.errors].sort((a, b) => a.row - b.row),
    created: plan.additions.length,
    updated: plan.updated,
    changed: plan.revisions.length,
    totalAreaM2: fromHundredths(plan.totalHundredths),
  };
}

/** Says what the list would do, and with `commit` does it, in one transaction. */
export async function importParcels(context: ProjectContext, read: ParcelList, commit: boolean) {
  const { database, projectId, latestChange, user } = context;
  if (commit && read.mappingProblems.length > 0) throw incompleteMapping(read.mappingProblems);
  // Planned before the lock is taken, so that the crew's status changes wait only for the writing.
  const { list, state } = await matchList(database.read, projectId, read);
  const draft = await ImportPlan.of(list.parcels, state);
  if (!commit) {
    await requireRoom(database.read, projectId, draft);
    await requireStorage(database.read, user.id, addedBytes(draft));
    return resultOf(list, draft);
  }

  const draftRows = ownFields(draft.additions);
  const saved = await addToProject(
    context,
    async (write) => {
      const moved = await stateIfMoved(write, list, state, latestChange);
      const plan = moved ? await ImportPlan.of(list.parcels, moved) : draft;
      await save(write, plan, moved ? ownFields(plan.additions) : draftRows);
      return plan;
    },
    async (write, plan) => {
      const { additions, revisions, updated } = plan;
      if (additions.length + revisions.length > 0)
        await logAction(write, 'import', { count: additions.length + updated });
      return plan;
    },
  );
  return resultOf(list, saved);
}
