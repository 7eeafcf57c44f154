import { detailsOf } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { StorageFailure } from '../database/database';
import { parcelBytes } from '../limits/quota';
import { addStoredBytes, sumStoredBytes } from '../limits/quota-queries';
import { sweepProjects } from '../projects/removal';
import { betweenWrites, pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { sampleProject } from '../testing/test-server';

const HOUR_MS = 3_600_000;
const body = { ...sampleProject, parcels: 'all', withTeam: true, requestId: 'round-2' };
/** The draft, three slices and the write that lets the crew in. */
const [PARCELS, WRITES] = [800, 5];

describe.each(databaseKinds)('a next round in slices on %s', (kind) => {
  const server = serverForSuite(kind, { log: { write() {} } });

  async function setUp(parcels = PARCELS) {
    const crew = await setUpCrew(server, parcels);
    const { owner, projectId } = crew;
    return {
      ...crew,
      start: () => owner.call('startNextRound', { projectId, body }),
      shown: async () => (await owner.call('listProjects')).projects.length,
      stored: async () =>
        (
          await server.database.read
            .selectFrom('projects')
            .select('id')
            .where('ownerId', '=', owner.id)
            .execute()
        ).length,
    };
  }

  it('is seen by nobody until it is whole, and holds what the crew did meanwhile', async () => {
    const { owner, pilot, mate, projectId, parcels, move, assign, start, shown } = await setUp();
    const edit = (at, body) => owner.call('editParcel', { projectId, parcelId: parcels[at].id, body });
    await assign(mate, parcels[4]);
    await move(mate, parcels[4], 'completed');

    async function workOn(done) {
      expect(await shown()).toBe(done < WRITES ? 1 : 2);
      if (done === 2) {
        await edit(0, { code: 'Renamed' });
        await edit(700, { code: parcels[0].code });
        await owner.call('removeParcel', { projectId, parcelId: parcels[1].id });
        await server.addParcels(owner, projectId, 1);
      } else if (done === WRITES - 1) {
        await move(pilot, parcels[2], 'excluded');
        await edit(3, { caution: '벌통 주의' });
        await owner.call('removeParcel', { projectId, parcelId: parcels[5].id });
        await mate.call('removeMember', { projectId, userId: mate.id });
      }
    }
    const { project } = await betweenWrites(server, workOn, start);

    const byCode = async (id) =>
      Object.fromEntries(
        (await pull(pilot, id)).parcels.map((parcel) => [
          parcel.code,
          [detailsOf(parcel), parcel.statusReason],
        ]),
      );
    expect(await byCode(project.id)).toEqual(await byCode(projectId));
    expect((await pull(pilot, project.id)).parcels.filter(({ assigneeId }) => assigneeId)).toEqual([]);
  });

  it('leaves nothing behind wherever the server dies, and can then be tried again', async () => {
    const { start, shown, stored } = await setUp();
    for (let last = 1; last < WRITES; last++) {
      const die = (done) => done >= last && Promise.reject(new StorageFailure(new Error('Power cut')));
      expect(await refusalOf(betweenWrites(server, die, start))).toBe('storage_unavailable');
    }
    expect([await shown(), await stored()]).toEqual([1, WRITES]);
    expect((await start()).project.parcelCount).toBe(PARCELS);

    server.clock.advance(HOUR_MS);
    await sweepProjects(server.database, server.clock.iso());
    expect([await shown(), await stored()]).toEqual([2, 2]);
  });

  it("is left alone by another server's sweep, and never shown once that has begun on it", async () => {
    const sweepAhead = (ms) => (done) =>
      done === 2 && sweepProjects(server.database, new Date(server.clock.now() + ms).toISOString());
    const { start, stored } = await setUp(1);
    expect(await refusalOf(betweenWrites(server, sweepAhead(HOUR_MS), start))).toBe('storage_unavailable');
    expect(await stored()).toBe(1);
    expect((await betweenWrites(server, sweepAhead(0), start)).project.parcelCount).toBe(1);
  });

  it("counts against the account's quota, and is refused before any copying when it would not fit", async () => {
    const { owner, projectId, parcels, start, stored } = await setUp(10);
    const use = (bytes) => server.database.write((tx) => addStoredBytes(tx, projectId, bytes));
    await use(499_995_000);
    expect([await refusalOf(start()), await stored()]).toEqual(['account_full', 1]);
    await use(-499_995_000);
    await start();
    expect(await sumStoredBytes(server.database.read, owner.id)).toBe(parcelBytes(parcels));
  });
});
