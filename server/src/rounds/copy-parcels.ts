import { carriedOver, Refusal, takenInto, type NextRound } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { insertRows } from '../database/bulk';
import type { Database } from '../database/database';
import type { Position } from '../ledger/cursors';
import type { ProjectWrite } from '../ledger/project-write';
import { BEGINNING, measurePage, selectRemovedIds, selectRowsOn } from '../parcels/pages';
import { detailColumns, idMaker, pendingFields, toParcel } from '../parcels/rows';
import { deleteCopies, surveyParcels } from './queries';

const PARCELS_PER_SLICE = 300;

/** Settles the ids of the copies, in the order of their originals, and what they will take of the quota. */
export async function planCopy({ database, projectId, latestChange }: ProjectContext, round: NextRound) {
  const takes = takenInto(round);
  const taken = [];
  for await (const slice of surveyParcels(database.read, projectId)) taken.push(...slice.filter(takes));
  if (taken.length === 0) throw new Refusal('no_parcels_to_copy');

  const nextId = idMaker();
  const copyIds = new Map<string, string>();
  function copyIdOf(id: string) {
    const copyId = copyIds.get(id) ?? nextId();
    copyIds.set(id, copyId);
    return copyId;
  }
  for (const id of taken.map(({ id }) => id).sort()) copyIdOf(id);

  const bytes = taken.reduce((sum, parcel) => sum + parcel.bytes, 0);
  return { projectId, latestChange, round, takes, copyIdOf, bytes };
}

type CopyPlan = Awaited<ReturnType<typeof planCopy>>;

async function copyPage(plan: CopyPlan, draft: ProjectWrite, from: Position, latestChange: number) {
  const { projectId, round, takes, copyIdOf } = plan;
  const { tx } = draft;
  const page = await measurePage(tx, { projectId, latestChange }, from, PARCELS_PER_SLICE);
  const rows = await selectRowsOn(tx, page);

  // By code too: an altered parcel may have taken the code of one whose own change is yet to come.
  const altered = rows.filter(({ changeNumber }) => changeNumber > plan.latestChange);
  const outdatedIds = [...altered.map(({ id }) => id), ...(await selectRemovedIds(tx, page))];
  await deleteCopies(draft, 'id', outdatedIds.map(copyIdOf));
  await deleteCopies(
    draft,
    'code',
    altered.map(({ code }) => code),
  );

  const copies = rows.filter(takes).map((row) => {
    const { details, ...state } = carriedOver(toParcel(row), round);
    const assigneeEmail = round.withTeam ? row.assigneeEmail : null;
    return { id: copyIdOf(row.id), assigneeEmail, ...detailColumns(details), ...state };
  });
  const { status, statusReason, ...shared } = pendingFields(draft);
  await insertRows(tx, 'parcels', copies, shared);
  return page.reached;
}

/**
 * Follows the earlier project page by page, as a phone does, so its crew can work on. Gives the step that
 * takes their last changes under its lock, after which the copy is of one moment.
 */
export async function copyInSlices(database: Database, plan: CopyPlan, draft: Omit<ProjectWrite, 'tx'>) {
  async function follow(from: Position, copyFrom: (from: Position) => Promise<Position>): Promise<Position> {
    const reached = await copyFrom(from);
    return reached.lastId ? follow(reached, copyFrom) : reached;
  }
  const reached = await follow(BEGINNING, (from) =>
    database.write((tx) => copyPage(plan, { ...draft, tx }, from, plan.latestChange), {
      durable: false,
      slice: true,
    }),
  );
  return ({ tx, changeNumber }: ProjectWrite) =>
    follow(reached, (from) => copyPage(plan, { ...draft, tx }, from, changeNumber));
}
