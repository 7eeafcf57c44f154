import {
  codesMadeAt,
  differsFrom,
  editedDetails,
  isSamePaddy,
  limits,
  Refusal,
  type BodyOf,
  type Endpoints,
} from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { insertRows } from '../database/bulk';
import { aboutParcel, logAction } from '../ledger/log';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import { claimStorage, parcelBytes } from '../limits/quota';
import { countParcels, findParcelBy, findWorkByCode, hasRecordedWork, updateParcels } from './queries';
import { deleteParcel, findRemovedDetails, forgetRemoval } from './removed-queries';
import {
  detailColumns,
  newParcelRows,
  toParcel,
  type NewParcel,
  type ParcelRow,
  type TrailedParcel,
} from './rows';

async function requireParcel(write: ProjectWrite, parcelId: string) {
  const row = await findParcelBy(write, 'id', parcelId);
  if (!row) throw new Refusal('not_found');
  return row;
}

async function requireFreeCode(write: ProjectWrite, code: string) {
  if (await findParcelBy(write, 'code', code)) throw new Refusal('code_taken');
  return code;
}

async function makeFreeCode(write: ProjectWrite) {
  for (const codes = codesMadeAt(write.now); ;) {
    const code = codes.next().value;
    if (!(await findParcelBy(write, 'code', code))) return code;
  }
}

async function insertParcel(write: ProjectWrite, parcel: NewParcel, identity: Partial<ParcelRow>) {
  const count = await countParcels(write.tx, write.projectId);
  if (count >= limits.parcelsPerProject) throw new Refusal('project_full');
  const [fresh] = newParcelRows(write, [parcel]) as [ParcelRow];
  const row = { ...fresh, ...identity };
  await insertRows(write.tx, 'parcels', [row]);
  await logAction(write, 'add_parcel', aboutParcel(row));
  return row;
}

export const addParcel = (
  context: ProjectContext,
  { requestId, ...fields }: BodyOf<Endpoints['addParcel']>,
) =>
  writeProject(context, async (write) => {
    const earlier = requestId && (await findParcelBy(write, 'requestId', requestId));
    if (earlier) return toParcel(earlier);
    const code = await (fields.code ? requireFreeCode(write, fields.code) : makeFreeCode(write));
    const row = await insertParcel(write, { ...fields, code }, { requestId: requestId ?? null });
    await claimStorage(write, parcelBytes([row]));
    return toParcel(row);
  });

export const editParcel = (
  context: ProjectContext,
  parcelId: string,
  fields: BodyOf<Endpoints['editParcel']>,
) =>
  writeProject(context, async (write) => {
    const before = await requireParcel(write, parcelId);
    const details = detailColumns(editedDetails(toParcel(before), fields));
    if (!differsFrom(before, details)) return toParcel(before);
    if (details.code !== before.code) await requireFreeCode(write, details.code);

    await claimStorage(write, parcelBytes([details]) - parcelBytes([before]));
    await updateParcels(write, [parcelId], details);
    const parcel = toParcel({ ...before, ...details });
    await logAction(write, 'edit_parcel', aboutParcel(parcel));
    return parcel;
  });

/** Its details are kept for `bringBackParcel`, so it frees none of the owner's quota. */
export const removeParcel = (context: ProjectContext, parcelId: string) =>
  writeProject(context, async (write) => {
    const row = await requireParcel(write, parcelId);
    if (await hasRecordedWork(write, parcelId)) throw new Refusal('parcel_has_work');
    await deleteParcel(write, toParcel(row));
    await logAction(write, 'remove_parcel', aboutParcel(row));
  });

/**
 * The parcel on which to record work that was reported for one that is gone: the same paddy if it was added
 * again, or else the removed parcel itself. A parcel that a restore lost can only be found by its code.
 */
export async function bringBackParcel(
  write: ProjectWrite,
  id: string,
  code: string,
): Promise<TrailedParcel | undefined> {
  const removed = await findRemovedDetails(write, id);
  const namesake = await findWorkByCode(write, code);
  if (!removed || (namesake && isSamePaddy(removed, namesake))) return namesake;
  await forgetRemoval(write, id);
  const freeCode = namesake ? await makeFreeCode(write) : code;
  return toParcel(await insertParcel(write, { ...removed, code: freeCode }, { id }));
}
