import type { Parcel } from '@pestwork/core';

/** Cached parcels are rows without field names, which is a third smaller. The order is part of the format. */
export const toRow = (parcel: Parcel) =>
  [
    parcel.id,
    parcel.code,
    parcel.address,
    parcel.areaM2,
    parcel.lat,
    parcel.lng,
    parcel.polygonWkt,
    parcel.assigneeId,
    parcel.status,
    parcel.statusReason,
    parcel.note,
    parcel.completedAt,
    parcel.completedBy,
    parcel.aircraftId,
    parcel.updatedBy,
    parcel.updatedAt,
    parcel.version,
  ] as const;

export type ParcelRow = ReturnType<typeof toRow>;

export const fromRow = (row: ParcelRow, projectId: string): Parcel => ({
  id: row[0],
  projectId,
  code: row[1],
  address: row[2],
  areaM2: row[3],
  lat: row[4],
  lng: row[5],
  polygonWkt: row[6],
  assigneeId: row[7],
  status: row[8],
  statusReason: row[9],
  note: row[10],
  completedAt: row[11],
  completedBy: row[12],
  aircraftId: row[13],
  updatedBy: row[14],
  updatedAt: row[15],
  version: row[16],
});
