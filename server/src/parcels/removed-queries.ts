import { detailsOf, type GivenDetails, type Parcel } from '@pestwork/core';
import type { ProjectWrite } from '../ledger/project-write';

export async function deleteParcel({ tx, projectId, changeNumber }: ProjectWrite, parcel: Parcel) {
  const { id, code } = parcel;
  const details = JSON.stringify(detailsOf(parcel));
  await tx.deleteFrom('parcels').where('id', '=', id).execute();
  await tx.insertInto('goneParcels').values({ id, projectId, changeNumber, code, details }).execute();
}

export async function findRemovedDetails({ tx, projectId }: ProjectWrite, id: string) {
  const gone = await tx
    .selectFrom('goneParcels')
    .select('details')
    .where((eb) => eb.and({ id, projectId }))
    .executeTakeFirst();
  return gone?.details ? detailsOf(JSON.parse(gone.details) as GivenDetails) : undefined;
}

export const forgetRemoval = ({ tx }: ProjectWrite, id: string) =>
  tx.deleteFrom('goneParcels').where('id', '=', id).execute();
