import type { Endpoints, ParcelPage, QueryOf } from '@pestwork/core';
import { stampOf, type ProjectContext } from '../access/context';
import { malformedCursor } from '../http/errors';
import { isCursor, readCursor, writeCursor, type Position } from '../ledger/cursors';
import { BEGINNING, measurePage, selectParcelsOn, selectRemovedIds } from './pages';

async function readPage(context: ProjectContext, from: Position) {
  if (from.changeNumber === context.latestChange && !from.lastId) {
    return { parcels: [], removedIds: [], reached: from, more: false };
  }
  const db = context.database.read;
  const page = await measurePage(db, context, from);
  const [parcels, removedIds] = await Promise.all([selectParcelsOn(db, page), selectRemovedIds(db, page)]);
  // A parcel that was altered since the measuring has moved on, so this page is not the last.
  const more = page.reached.lastId !== undefined || parcels.length < page.count;
  return { parcels, removedIds, reached: page.reached, more };
}

export async function listParcels(
  admitted: ProjectContext,
  { cursor, lastReceipt }: QueryOf<Endpoints['listParcels']>,
): Promise<ParcelPage> {
  if (cursor && !isCursor(cursor)) throw malformedCursor();
  const { context, position } = await readCursor(admitted, cursor, lastReceipt);
  const { reached, ...page } = await readPage(context, position ?? BEGINNING);
  return {
    ...stampOf(context),
    ...page,
    cursor: cursor && reached === position ? cursor : await writeCursor(context, reached),
    reset: !!cursor && !position,
  };
}
