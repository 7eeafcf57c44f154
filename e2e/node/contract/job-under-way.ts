import type { Parcel, Status } from '@pestwork/core';
import type { World } from './world';

/** A job with a second member and so many parcels, and short ways to work on it and look at it. */
export async function jobUnderWay(world: World, parcelCount: number) {
  const job = await world.startJob();
  const { owner, projectId } = job;
  const mate = await world.signUp('Mate');
  await mate.api.joinProject({ body: { code: job.code } });
  const parcels = [job.parcel];
  while (parcels.length < parcelCount) parcels.push(await job.addParcel(`A-00${parcels.length + 1}`));

  return {
    ...job,
    mate,
    parcels,
    parcelIds: parcels.map(({ id }) => id),
    /** Gives the parcel as the server has it afterwards, also when the change is refused. */
    async mark({ api }, { id: parcelId, version }: Parcel, status: Status, fields = {}) {
      const change = { ...world.change(status, { version, reason: 'Beehives nearby', ...fields }), parcelId };
      return (await api.sendChanges({ projectId, body: { changes: [change] } })).outcomes[0].parcel;
    },
    /** In order of code. */
    current: async () =>
      (await mate.api.listParcels({ projectId })).parcels.sort((a, b) => a.code.localeCompare(b.code)),
    /** Oldest first. */
    log: async (query = {}) => (await owner.api.listHistory({ projectId, query })).entries.reverse(),
  };
}
