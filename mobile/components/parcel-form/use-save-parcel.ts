import type { Parcel } from '@pestwork/core';
import { useState } from 'react';
import { editedFields } from '@/components/common/edited-fields';
import { useServerCall } from '@/hooks/use-server';
import { newId } from '@/services/new-id';
import type { ParcelFields } from './parcel-values';

function editOf(parcel: Parcel, { code, lat, lng, ...details }: ParcelFields) {
  const hasMoved = lat !== parcel.lat || lng !== parcel.lng;
  return {
    ...editedFields(parcel, { ...details, code: code ?? parcel.code }),
    ...(hasMoved && { lat, lng }),
  };
}

/** Edits the opened parcel, or adds one. However often an addition is tried, there is one parcel, as typed last. */
export function useSaveParcel(projectId: string, opened: Parcel | undefined) {
  const addition = useServerCall('addParcel');
  const edition = useServerCall('editParcel');
  const [requestId, setRequestId] = useState(newId);

  async function edit(parcel: Parcel, fields: ParcelFields) {
    const body = editOf(parcel, fields);
    if (Object.keys(body).length === 0) return { ok: true, value: { parcel } } as const;
    return edition.send({ projectId, parcelId: parcel.id, body });
  }

  async function add(fields: ParcelFields) {
    edition.clearFailure();
    const added = await addition.send({ projectId, body: { ...fields, requestId } });
    const result = added.ok ? await edit(added.value.parcel, fields) : added;
    if (result.ok) setRequestId(newId());
    return result;
  }

  return {
    save: (fields: ParcelFields) => (opened ? edit(opened, fields) : add(fields)),
    failure: addition.failure ?? edition.failure,
  };
}
