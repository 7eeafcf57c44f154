import type { ParcelPage } from '@pestwork/core';
import { digest } from '../access/secrets';
import { stampOf, type ProjectContext } from '../access/context';
import { malformedCursor } from '../http/errors';
import { selectChangedParcels, selectRemovedIds } from './queries';
import { toParcel } from './rows';

export const PARCELS_PER_PAGE = 2000;

/** A phone has every change before `changeNumber`, and of that one the parcels up to `lastId`, or all. */
interface Position {
  changeNumber: number;
  lastId?: string;
}

const BEGINNING: Position = { changeNumber: 0 };
const CURSOR = /^([\w-]{16})\.(\d{1,15})(?:\.([\w-]{1,64}))?$/;

/** Change numbers mean something only within one project of one database. */
const originOf = ({ databaseId, projectId }: ProjectContext) => digest(databaseId + projectId).slice(0, 16);

const writeCursor = (origin: string, { changeNumber, lastId }: Position) =>
  lastId ? `${origin}.${changeNumber}.${lastId}` : `${origin}.${changeNumber}`;

function readCursor(cursor: string) {
  const [, origin, changeNumber, lastId] = CURSOR.exec(cursor) ?? [];
  if (!origin) throw malformedCursor();
  return { origin, changeNumber: Number(changeNumber), lastId };
}

async function readPage({ database, projectId, latestChange }: ProjectContext, from: Position) {
  if (from.changeNumber === latestChange && !from.lastId) {
    return { rows: [], removedIds: [], reached: from };
  }
  const found = await selectChangedParcels(database.read, {
    projectId,
    changeNumber: from.lastId ? from.changeNumber : from.changeNumber + 1,
    afterId: from.lastId ?? '',
    limit: PARCELS_PER_PAGE + 1,
  });
  const rows = found.slice(0, PARCELS_PER_PAGE);
  const last = rows.at(-1);

  // A project's writes commit in the order of their numbers, so seeing one means having seen all before it.
  const reached: Position =
    last && found.length > rows.length
      ? { changeNumber: last.changeNumber, lastId: last.id }
      : { changeNumber: Math.max(latestChange, last?.changeNumber ?? 0) };

  const range = { projectId, after: from.changeNumber, upTo: reached.changeNumber };
  const removed = from === BEGINNING ? [] : await selectRemovedIds(database.read, range);
  return { rows, removedIds: removed.map(({ id }) => id), reached };
}

export async function listParcels(context: ProjectContext, cursor?: string): Promise<ParcelPage> {
  const origin = originOf(context);
  const asked = cursor ? readCursor(cursor) : undefined;
  const reset = !!asked && (asked.origin !== origin || asked.changeNumber > context.latestChange);
  const { rows, removedIds, reached } = await readPage(context, asked && !reset ? asked : BEGINNING);
  return {
    ...stampOf(context),
    parcels: rows.map(toParcel),
    removedIds,
    cursor: writeCursor(origin, reached),
    more: reached.lastId !== undefined,
    reset,
  };
}
