import { limits, parcelSchema, parcelTexts, type Parcel } from '@pestwork/core';
import { sql } from 'kysely';
import type { Sql } from '../database/sql';
import type { Position } from '../ledger/cursors';
import { areaInM2, shownColumns } from './rows';

export const PARCELS_PER_PAGE = 2000;

export const BEGINNING: Position = { changeNumber: 0 };

/** The parcels whose last change lies after `from` and up to `reached`. */
export interface Page {
  projectId: string;
  from: Position;
  reached: Position;
  /** When it was measured. */
  count: number;
}

const fields = Object.keys(parcelSchema.shape);
const textColumns = shownColumns.filter((column) => parcelSchema.shape[column].safeParse('').success);

/** What people type can be all quotes and line breaks, which take twice their length in JSON. */
const typedColumns: typeof shownColumns = ['code', ...parcelTexts, 'statusReason', 'note', 'aircraftId'];
const NUMBER_BYTES = 16;
const FRAME_BYTES =
  JSON.stringify(Object.fromEntries(fields.map((field) => [field, null]))).length +
  (fields.length - textColumns.length) * NUMBER_BYTES;

/** No less than a parcel takes as JSON. Both databases know a text's length without reading it. */
const jsonBytes = sql.raw<number>(
  [
    FRAME_BYTES,
    ...[...textColumns, ...typedColumns].map((name) => `coalesce(octet_length("${name}"), 0)`),
  ].join('+'),
);

function parcelsAfter(db: Sql, projectId: string, { changeNumber, lastId }: Position) {
  const [number, id] = lastId ? [changeNumber, lastId] : [changeNumber + 1, ''];
  return db
    .selectFrom('parcels')
    .where('projectId', '=', projectId)
    .where((eb) => eb(eb.refTuple('changeNumber', 'id'), '>', eb.tuple(number, id)))
    .orderBy('changeNumber')
    .orderBy('id');
}

/**
 * Finds where the next page ends, by count and by size, before any of it is loaded. A parcel that is
 * altered in between moves on to a later page, so the page cannot have grown when it is read.
 */
export async function measurePage(
  db: Sql,
  { projectId, latestChange }: { projectId: string; latestChange: number },
  from: Position,
  mostParcels = PARCELS_PER_PAGE,
): Promise<Page> {
  const sizes = await parcelsAfter(db, projectId, from)
    .select(['changeNumber', 'id', jsonBytes.as('bytes')])
    .limit(mostParcels + 1)
    .execute();
  let bytes = 0;
  const fitting = sizes
    .slice(0, mostParcels)
    .filter((size, at) => (bytes += size.bytes) <= limits.pageBytes || at === 0);
  const last = fitting.at(-1);

  // A project's writes commit in the order of their numbers, so seeing one means having seen all before it.
  const reached =
    last && last !== sizes.at(-1)
      ? { changeNumber: last.changeNumber, lastId: last.id }
      : { changeNumber: Math.max(latestChange, from.changeNumber, last?.changeNumber ?? 0) };
  return { projectId, from, reached, count: fitting.length };
}

function parcelsOn(db: Sql, { projectId, from, reached: { changeNumber, lastId } }: Page) {
  return parcelsAfter(db, projectId, from).where((eb) =>
    lastId
      ? eb(eb.refTuple('changeNumber', 'id'), '<=', eb.tuple(changeNumber, lastId))
      : eb('changeNumber', '<=', changeNumber),
  );
}

export const selectParcelsOn = (db: Sql, page: Page): Promise<Parcel[]> =>
  parcelsOn(db, page).select(shownColumns).select(areaInM2).execute();

export const selectRowsOn = (db: Sql, page: Page) => parcelsOn(db, page).selectAll().execute();

export async function selectRemovedIds(db: Sql, { projectId, from, reached }: Page) {
  if (from === BEGINNING) return [];
  const rows = await db
    .selectFrom('goneParcels')
    .select('id')
    .where('projectId', '=', projectId)
    .where('changeNumber', '>', from.changeNumber)
    .where('changeNumber', '<=', reached.changeNumber)
    .execute();
  return rows.map(({ id }) => id);
}
