import { randomUUID } from 'node:crypto';
import type { Parcel } from '@pestwork/core';
import { inTurn } from './random';

/** An endless run of legal changes, which starts and interrupts each of the parcels in turn. */
export function endlessChanges(parcels: readonly Parcel[]) {
  const mine = parcels.map(({ id, version, status, lat, lng }) => ({ id, version, status, lat, lng }));
  let turn = 0;
  return () => {
    const parcel = inTurn(mine, turn++);
    parcel.status = parcel.status === 'in_progress' ? 'interrupted' : 'in_progress';
    return {
      parcelId: parcel.id,
      actionId: randomUUID(),
      version: parcel.version++,
      status: parcel.status,
      reason: parcel.status === 'interrupted' ? '바람이 강함' : undefined,
      clientTime: new Date().toISOString(),
      lat: parcel.lat,
      lng: parcel.lng,
    };
  };
}
