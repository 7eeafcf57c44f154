import { randomUUID } from 'node:crypto';
import {
  detailsOf,
  fromHundredths,
  toHundredths,
  unreported,
  untouchedWork,
  type GivenDetails,
  type Parcel,
  type ParcelDetails,
} from '@pestwork/core';
import type { Tables } from '../database/tables';
import type { ParcelBookkeeping } from '../database/tables/projects';
import type { ProjectWrite } from '../ledger/project-write';

export type ParcelRow = Tables['parcels'];

export function toParcel(row: Omit<ParcelRow, keyof ParcelBookkeeping> & Partial<ParcelBookkeeping>): Parcel {
  const { areaHundredths, assigneeEmail, requestId, changeNumber, ...shown } = row;
  return Object.assign(shown, { areaM2: fromHundredths(areaHundredths) });
}

export const detailColumns = ({ areaM2, ...details }: ParcelDetails) => ({
  ...details,
  areaHundredths: toHundredths(areaM2),
});

export type NewParcel = GivenDetails & Partial<Pick<ParcelRow, 'assigneeId' | 'assigneeEmail'>>;

export const COUNTER_DIGITS = 4;

/**
 * The ids of parcels made together share a random stem and count up in hex, which keeps them in the order
 * given, close together in the index, and small once compressed.
 */
export const newIdStem = () => randomUUID().slice(0, -COUNTER_DIGITS);

/** What all the parcels that one write adds have in common. */
export const pendingFields = ({ projectId, userId, now, changeNumber }: ProjectWrite) => ({
  projectId,
  updatedBy: userId,
  updatedAt: now,
  changeNumber,
  requestId: null,
  noteBy: null,
  noteAt: null,
  ...unreported,
  ...untouchedWork,
});

/** What differs from one new parcel to the next. */
export function ownFields(parcels: readonly NewParcel[]) {
  const stem = newIdStem();
  return parcels.map((parcel, index) => ({
    id: stem + index.toString(16).padStart(COUNTER_DIGITS, '0'),
    ...detailColumns(detailsOf(parcel)),
    assigneeId: parcel.assigneeId ?? null,
    assigneeEmail: parcel.assigneeEmail ?? null,
  }));
}

export const newParcelRows = (write: ProjectWrite, parcels: readonly NewParcel[]): ParcelRow[] =>
  ownFields(parcels).map((fields) => ({ ...fields, ...pendingFields(write) }));
