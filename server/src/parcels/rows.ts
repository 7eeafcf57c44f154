import { randomUUID } from 'node:crypto';
import {
  detailsOf,
  fromHundredths,
  parcelSchema,
  toHundredths,
  unreported,
  untouchedWork,
  type GivenDetails,
  type Parcel,
  type ParcelDetails,
} from '@pestwork/core';
import { sql } from 'kysely';
import type { Tables } from '../database/tables';
import type { ParcelBookkeeping } from '../database/tables/projects';
import type { ProjectWrite } from '../ledger/project-write';

export type ParcelRow = Tables['parcels'];

export type TrailedParcel = Parcel & Pick<ParcelRow, 'trail'>;

/** With `areaInM2`, these select a parcel in the shape of the API, which saves building thousands twice. */
export const shownColumns = parcelSchema.omit({ areaM2: true }).keyof().options;
export const areaInM2 = sql<number>`cast("areaHundredths" as double precision) / 100`.as('areaM2');

export function toParcel(row: Omit<ParcelRow, keyof ParcelBookkeeping> & Partial<ParcelBookkeeping>): Parcel {
  const { areaHundredths, assigneeEmail, requestId, trail, changeNumber, ...shown } = row;
  return Object.assign(shown, { areaM2: fromHundredths(areaHundredths) });
}

export const detailColumns = ({ areaM2, ...details }: ParcelDetails) => ({
  ...details,
  areaHundredths: toHundredths(areaM2),
});

export type NewParcel = GivenDetails & Partial<Pick<ParcelRow, 'assigneeId' | 'assigneeEmail'>>;

const COUNTER_DIGITS = 4;

/**
 * The ids of parcels made together share a random stem and count up in hex, which keeps them in the order
 * given, close together in the index, and small once compressed.
 */
export function idMaker() {
  const stem = randomUUID().slice(0, -COUNTER_DIGITS);
  let made = 0;
  return () => stem + (made++).toString(16).padStart(COUNTER_DIGITS, '0');
}

/** What all the parcels that one write adds have in common. */
export const pendingFields = ({ projectId, userId, now, changeNumber }: ProjectWrite) => ({
  projectId,
  updatedBy: userId,
  updatedAt: now,
  changeNumber,
  ...unreported,
  ...untouchedWork,
});

/** What differs from one new parcel to the next. */
export function ownFields(parcels: readonly NewParcel[]) {
  const nextId = idMaker();
  return parcels.map((parcel) => ({
    id: nextId(),
    ...detailColumns(detailsOf(parcel)),
    assigneeId: parcel.assigneeId ?? null,
    assigneeEmail: parcel.assigneeEmail ?? null,
  }));
}

export const newParcelRows = (write: ProjectWrite, parcels: readonly NewParcel[]): ParcelRow[] =>
  ownFields(parcels).map((fields) => ({ ...fields, ...pendingFields(write) }));
