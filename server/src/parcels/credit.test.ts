import { creditedTo, splitEvenly, unfinishedStatuses } from '@pestwork/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { upload } from '../testing/upload';

const PARCELS = 6;

/** All that an owner can do about who sprays what, to these parcels and this person. */
function organiserOf({ owner, pilot, mate, projectId, invite }) {
  let undo = [];
  const share = async (shares) =>
    ({ undo } = await owner.call('assignShares', { projectId, body: { shares, withUndo: true } }));
  const shareOf = (parcels, { id }, onlyIf?) => ({
    parcelIds: parcels.map(({ id }) => id),
    assigneeId: id,
    onlyIf,
  });
  return {
    assign: (parcels, person) => share([shareOf(parcels, person)]),
    release: (parcels) => share([shareOf(parcels, { id: null })]),
    handOver: (parcels, person) => share([shareOf(parcels, person, { statuses: unfinishedStatuses })]),
    split: (parcels) => share(splitEvenly(parcels, 2).map((group, at) => shareOf(group, [pilot, mate][at]))),
    undo: () => share(undo),
    removeParcel: ([{ id }]) => owner.call('removeParcel', { projectId, parcelId: id }),
    removeMember: (_, { id }) => owner.call('removeMember', { projectId, userId: id }),
    rejoin: async (_, person) => person.call('joinProject', { body: { code: (await invite()).code } }),
    async importAgain(parcels, { email }) {
      const rows = parcels.map(({ code, areaM2, lat, lng }) => [code, areaM2, lat, lng, email]);
      const { errors } = await upload(owner, projectId, [
        ['code', 'area_m2', 'latitude', 'longitude', 'assignee'],
        ...rows,
      ]);
      expect(errors).toEqual([]);
    },
  };
}

describe.each(databaseKinds)('credit for work on %s', (kind) => {
  const server = serverForSuite(kind);

  it('stays with whoever sprayed, through any sequence of assignments, splits, removals and imports', async () => {
    const acts = ['complete', ...Object.keys(organiserOf({}))];
    const places = fc.uniqueArray(fc.nat(PARCELS - 1), { minLength: 1 });
    const step = fc.tuple(fc.constantFrom('complete', 'complete', ...acts), places, fc.nat(2));
    const succeeded = new Set();

    for (const steps of fc.sample(fc.array(step, { minLength: 25, maxLength: 25 }), {
      seed: 13,
      numRuns: 8,
    })) {
      const crew = await setUpCrew(server, PARCELS);
      const { owner, pilot, mate, projectId } = crew;
      const sprayers = {};
      async function complete([parcel], person) {
        await crew.move(person, parcel, 'completed');
        sprayers[parcel.id] = person.id;
      }
      const doers = { ...organiserOf(crew), complete };

      for (const [act, at, who] of steps) {
        const chosen = at.map((place) => crew.parcels[place]);
        if (!(await refusalOf(doers[act](chosen, [owner, pilot, mate][who])))) succeeded.add(act);
        const sprayed = (await pull(owner, projectId)).parcels.filter(({ status }) => status === 'completed');
        expect(Object.fromEntries(sprayed.map((parcel) => [parcel.id, creditedTo(parcel)]))).toEqual(
          sprayers,
        );
      }
    }
    expect(succeeded).toEqual(new Set(acts));
  });
});
