import { randomUUID } from 'node:crypto';
import { fromHundredths, toHundredths, untouchedWork, type Parcel } from '@pestwork/core';
import type { Tables } from '../database/tables';
import type { ProjectWrite } from '../ledger/project-write';

export type ParcelRow = Tables['parcels'];

export const toParcel = (row: Omit<ParcelRow, 'assigneeEmail' | 'changeNumber'>): Parcel => ({
  id: row.id,
  projectId: row.projectId,
  code: row.code,
  address: row.address,
  areaM2: fromHundredths(row.areaHundredths),
  lat: row.lat,
  lng: row.lng,
  polygonWkt: row.polygonWkt,
  assigneeId: row.assigneeId,
  status: row.status,
  statusReason: row.statusReason,
  note: row.note,
  completedAt: row.completedAt,
  completedBy: row.completedBy,
  aircraftId: row.aircraftId,
  updatedBy: row.updatedBy,
  updatedAt: row.updatedAt,
  version: row.version,
});

export type NewParcel = Pick<Parcel, 'code' | 'areaM2' | 'lat' | 'lng'> &
  Partial<Pick<ParcelRow, 'address' | 'polygonWkt' | 'assigneeId' | 'assigneeEmail'>>;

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
  ...untouchedWork,
});

/** What differs from one new parcel to the next. */
export function ownFields(parcels: readonly NewParcel[]) {
  const stem = newIdStem();
  return parcels.map((parcel, index) => ({
    id: stem + index.toString(16).padStart(COUNTER_DIGITS, '0'),
    code: parcel.code,
    address: parcel.address ?? null,
    areaHundredths: toHundredths(parcel.areaM2),
    lat: parcel.lat,
    lng: parcel.lng,
    polygonWkt: parcel.polygonWkt ?? null,
    assigneeId: parcel.assigneeId ?? null,
    assigneeEmail: parcel.assigneeEmail ?? null,
  }));
}

export const newParcelRows = (write: ProjectWrite, parcels: readonly NewParcel[]): ParcelRow[] =>
  ownFields(parcels).map((fields) => ({ ...fields, ...pendingFields(write) }));
