import { limits, Refusal, toHundredths, type BodyOf, type Endpoints } from '@pestwork/core';
import { insertRows } from '../database/bulk';
import { aboutParcel, logAction } from '../ledger/log';
import type { ProjectContext } from '../access/context';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import {
  countParcels,
  deleteParcel,
  findParcel,
  findParcelByCode,
  hasRecordedWork,
  updateParcels,
} from './queries';
import { newParcelRows, toParcel, type ParcelRow } from './rows';

export async function requireParcel(write: ProjectWrite, parcelId: string) {
  const row = await findParcel(write, parcelId);
  if (!row) throw new Refusal('not_found');
  return row;
}

async function requireFreeCode(write: ProjectWrite, code: string) {
  if (await findParcelByCode(write, code)) throw new Refusal('code_taken');
}

export const addParcel = (context: ProjectContext, fields: BodyOf<Endpoints['addParcel']>) =>
  writeProject(context, async (write) => {
    await requireFreeCode(write, fields.code);
    const count = await countParcels(write.tx, write.projectId);
    if (count >= limits.parcelsPerProject) throw new Refusal('project_full');

    const [row] = newParcelRows(write, [fields]) as [ParcelRow];
    await insertRows(write.tx, 'parcels', [row]);
    await logAction(write, 'add_parcel', aboutParcel(row));
    return toParcel(row);
  });

export const editParcel = (
  context: ProjectContext,
  parcelId: string,
  fields: BodyOf<Endpoints['editParcel']>,
) =>
  writeProject(context, async (write) => {
    const before = await requireParcel(write, parcelId);
    const { code = before.code, address = before.address, lat = before.lat, lng = before.lng } = fields;
    if (code !== before.code) await requireFreeCode(write, code);

    const details = {
      code,
      address,
      lat,
      lng,
      areaHundredths: fields.areaM2 === undefined ? before.areaHundredths : toHundredths(fields.areaM2),
      polygonWkt: lat === before.lat && lng === before.lng ? before.polygonWkt : null,
    };
    await updateParcels(write, [parcelId], details);
    const parcel = toParcel({ ...before, ...details });
    await logAction(write, 'edit_parcel', aboutParcel(parcel));
    return parcel;
  });

export const removeParcel = (context: ProjectContext, parcelId: string) =>
  writeProject(context, async (write) => {
    const row = await requireParcel(write, parcelId);
    if (await hasRecordedWork(write.tx, write.projectId, parcelId)) throw new Refusal('parcel_has_work');
    await deleteParcel(write, parcelId);
    await logAction(write, 'remove_parcel', aboutParcel(row));
  });
