import type { Endpoints, ParcelPage, QueryOf } from '@pestwork/core';
import { stampOf, type ProjectContext } from '../access/context';
import { malformedCursor } from '../http/errors';
import { isCursor, readCursor, writeCursor, type Position } from '../ledger/cursors';
import { BEGINNING, measurePage, selectParcelsOn, selectRemovedIds } from './pages';

async function readPage(context: ProjectContext, from: Position) {
  if (from.changeNumber === context.latestChange && !from.lastId) {
    return { parcels: [], removedIds: [], reached: from };
  }
  const db = context.database.read;
  const page = await measurePage(db, context, from);
  const [parcels, removedIds] = await Promise.all([selectParcelsOn(db, page), selectRemovedIds(db, page)]);
  return { parcels, removedIds, reached: page.reached };
}

export async function listParcels(
  admitted: ProjectContext,
  { cursor, lastReceipt }: QueryOf<Endpoints['listParcels']>,
): Promise<ParcelPage> {
  if (cursor && !isCursor(cursor)) throw malformedCursor();
  const { context, position } = await readCursor(admitted, cursor, lastReceipt);
  const { parcels, removedIds, reached } = await readPage(context, position ?? BEGINNING);
  return {
    ...stampOf(context),
    parcels,
    removedIds,
    cursor: cursor && reached === position ? cursor : await writeCursor(context, reached),
    more: reached.lastId !== undefined,
    reset: !!cursor && !position,
  };
}
