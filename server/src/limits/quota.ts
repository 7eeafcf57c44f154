import { dayEnd, fairShares, koreanDay, parcelTexts, Refusal } from '@pestwork/core';
import { sql } from 'kysely';
import type { Sql } from '../database/sql';
import { accountKey } from './failed-tries';
import { countTry } from './queries';
import { addStoredBytes, countOwnedProjects, sumStoredBytes } from './quota-queries';

const QUOTA_BYTES = fairShares.storageMbPerAccount * 1_000_000;

/** About what a row takes on disk with its indexes, besides a parcel's texts. */
const BYTES_PER_PARCEL = 800;
const BYTES_PER_RECORD = 300;

const countedTexts = [...parcelTexts, 'polygonWkt'] as const;
type CountedTexts = Partial<Record<(typeof countedTexts)[number], string | null>>;

export function parcelBytes(parcels: readonly CountedTexts[]) {
  let bytes = parcels.length * BYTES_PER_PARCEL;
  for (const parcel of parcels)
    for (const text of countedTexts) bytes += Buffer.byteLength(parcel[text] ?? '');
  return bytes;
}

/** `parcelBytes` of one row, in a query on `parcels`. */
export const bytesOfParcel = sql<number>`${sql.join(
  [sql.lit(BYTES_PER_PARCEL), ...countedTexts.map((text) => sql`coalesce(octet_length(${sql.id(text)}), 0)`)],
  sql` + `,
)}`;

/** For the rows of a report, or the log entries of a correction. */
export const recordBytes = (count: number) => count * BYTES_PER_RECORD;

/** Refuses work that would not fit the owner's quota, before any of it is done. */
export async function requireStorage(db: Sql, ownerId: string, bytes: number) {
  if (bytes > 0 && (await sumStoredBytes(db, ownerId)) + bytes > QUOTA_BYTES)
    throw new Refusal('account_full');
}

interface OwnerWrite {
  tx: Sql;
  projectId: string;
  userId: string;
  now: string;
}

/** A deleted project leaves its parcels' ids, so making and deleting projects must not go on without end. */
async function countAddedToday({ tx, userId, now }: OwnerWrite, bytes: number) {
  const today = koreanDay(now);
  const kilobytes = await countTry(
    tx,
    accountKey(userId, `added ${today}`),
    dayEnd(today),
    Math.ceil(bytes / 1000),
  );
  if (kilobytes > fairShares.addedMbPerAccountADay * 1000) throw new Refusal('added_too_much');
}

/** Counts what an owner's write adds to their project, or frees when negative. Deleting it frees all. */
export async function claimStorage(write: OwnerWrite, bytes: number) {
  const { tx, projectId, userId } = write;
  if (bytes > 0) await countAddedToday(write, bytes);
  await requireStorage(tx, userId, bytes);
  await addStoredBytes(tx, projectId, bytes);
}

export async function requireRoomForProject(db: Sql, ownerId: string) {
  const owned = await countOwnedProjects(db, ownerId);
  if (owned >= fairShares.projectsPerAccount) throw new Refusal('too_many_projects');
}
