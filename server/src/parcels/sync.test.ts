import { setImmediate as nextTurn } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { writeOutline } from '@pestwork/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { PARCELS_PER_PAGE } from './pages';

/** What a phone holds, and its next poll. */
function mirrorOf(user, projectId) {
  const parcels = new Map();
  let cursor;
  async function poll() {
    const page = await user.call('listParcels', { projectId, query: { cursor } });
    for (const parcel of page.parcels) parcels.set(parcel.id, parcel);
    for (const id of page.removedIds) parcels.delete(id);
    cursor = page.cursor;
    return page;
  }
  return { parcels, poll };
}

const byId = (parcels) => new Map(parcels.map((parcel) => [parcel.id, parcel]));

describe.each(databaseKinds)('parcel sync on %s', (kind) => {
  const server = serverForSuite(kind);

  it('sends only what changed, removals included, and next to nothing when idle', async () => {
    const { owner, pilot, projectId, parcels, move, assign } = await setUpCrew(server, 5);
    const { cursor } = await pull(pilot, projectId);
    await move(owner, parcels[0], 'completed');
    await assign(pilot, parcels[1]);
    await owner.call('removeParcel', { projectId, parcelId: parcels[2].id });

    const delta = await pull(pilot, projectId, cursor);
    expect(delta.parcels).toMatchObject([{ status: 'completed' }, { assigneeId: pilot.id, version: 1 }]);
    expect(delta.removedIds).toEqual([parcels[2].id]);

    const idle = await pilot.send('listParcels', { projectId, query: { cursor: delta.cursor } });
    expect(idle.json()).toMatchObject({
      parcels: [],
      removedIds: [],
      more: false,
      serverTime: server.clock.iso(),
    });
    expect(JSON.stringify(idle.headers).length + idle.body.length).toBeLessThan(1000);
  });

  it('pages through one large change while writes land between the pages', async () => {
    const { owner, pilot, projectId, parcels, move } = await setUpCrew(server, PARCELS_PER_PAGE * 2 + 50);
    const mirror = mirrorOf(pilot, projectId);
    expect((await mirror.poll()).more).toBe(true);

    for (const at of [0, PARCELS_PER_PAGE + 5]) {
      await move(owner, parcels[at], 'completed');
      await owner.call('removeParcel', { projectId, parcelId: parcels[at + 1].id });
    }
    await owner.call('removeParcel', { projectId, parcelId: parcels[PARCELS_PER_PAGE - 1].id });
    expect((await mirror.poll()).more).toBe(true);
    await server.addParcels(owner, projectId, 3);
    expect((await mirror.poll()).more).toBe(false);

    expect(mirror.parcels.size).toBe(parcels.length);
    expect(mirror.parcels).toEqual(byId((await pull(owner, projectId)).parcels));
  });

  it.each([
    ['outlines', { polygonWkt: writeOutline([[Array(400).fill({ lat: 35.812345, lng: 126.912345 })]]) }],
    ['texts that JSON doubles', { caution: '"'.repeat(1000), address: '리'.repeat(200) }],
  ])('cuts pages of long %s at 2 MB, and loses none', async (_, long) => {
    const { pilot, projectId, parcels } = await setUpCrew(server, [
      ...Array(300).fill({}),
      ...Array(900).fill(long),
    ]);
    const { pages, parcels: loaded } = await pull(pilot, projectId);
    const sizes = pages.map((page) => Buffer.byteLength(JSON.stringify(page)));

    expect(Math.max(...sizes)).toBeLessThanOrEqual(2_000_000);
    expect(sizes[0]).toBeGreaterThan(1_400_000);
    expect(loaded).toEqual(parcels);
  });

  it('misses no change while three people write at once', async () => {
    const { owner, pilot, mate, projectId, parcels, move } = await setUpCrew(server, 60);
    const mirror = mirrorOf(pilot, projectId);
    let writing = true;
    const writers = parcels.map(async (parcel, at) => {
      if (at % 10 === 0) return owner.call('removeParcel', { projectId, parcelId: parcel.id });
      const user = [owner, pilot, mate][at % 3];
      await move(user, await move(user, parcel, 'in_progress'), 'completed');
    });
    const written = Promise.all(writers).finally(() => (writing = false));
    // In-process requests never wait for the network, so the loop must let the writes have their turn.
    while (writing) await Promise.all([mirror.poll(), nextTurn()]);
    await written;
    await mirror.poll();

    expect([...mirror.parcels.values()].map(({ status }) => status)).toEqual(Array(54).fill('completed'));
  });

  it('gives every parcel to a first load, also those that change during it', async () => {
    const { owner, pilot, projectId, parcels, move } = await setUpCrew(server, 40);
    let writing = true;
    const written = parcels
      .reduce((earlier, parcel) => earlier.then(() => move(owner, parcel, 'completed')), Promise.resolve())
      .finally(() => (writing = false));
    for (; writing; await nextTurn()) expect(byId((await pull(pilot, projectId)).parcels).size).toBe(40);
    await written;
  });

  it('starts again for a cursor from another project or from the future, and refuses a malformed one', async () => {
    const { pilot, projectId } = await setUpCrew(server, 3);
    const other = await setUpCrew(server, 3);
    const { cursor } = await pull(pilot, projectId);
    const poll = (cursor) => pilot.call('listParcels', { projectId, query: { cursor } });

    for (const foreign of [(await pull(other.pilot, other.projectId)).cursor, `${cursor}00`]) {
      expect(await poll(foreign)).toMatchObject({ reset: true, parcels: { length: 3 }, cursor });
    }
    expect(await refusalOf(poll('yesterday'))).toBe('invalid_input');
  });

  it('starts again after the database has been restored', async () => {
    const { pilot, projectId } = await setUpCrew(server, 3);
    const { cursor } = await pull(pilot, projectId);
    await server.database.write((tx) => tx.updateTable('meta').set({ databaseId: 'restored' }).execute());

    const { pages } = await pull(pilot, projectId, cursor);
    expect(pages).toMatchObject([{ reset: true, databaseId: 'restored', parcels: { length: 3 } }]);
  });

  it('loads 5,000 ten-cornered parcels in under 600 KB', async () => {
    const noise = fc.sample(fc.noBias(fc.nat(999_999)), { numRuns: 110_000, seed: 1 });
    const random = () => noise.pop() / 1e6;
    const described = Array.from({ length: 5000 }, (_, at) => {
      const [lat, lng] = [35.8 + Math.floor(at / 70) / 1000, 126.9 + (at % 70) / 1000];
      const ring = Array.from({ length: 10 }, () => ({
        lat: lat + random() / 1000,
        lng: lng + random() / 1000,
      }));
      const address = `전북 김제시 백산면 상정리 ${Math.ceil(random() * 999)}-${at % 9}`;
      return {
        ...ring[0],
        address,
        areaM2: 500 + random() * 4000,
        polygonWkt: writeOutline([[[...ring, ring[0]]]]),
      };
    }).map((parcel) => ({
      ...parcel,
      lat: Number(parcel.lat.toFixed(6)),
      lng: Number(parcel.lng.toFixed(6)),
    }));
    const { pilot, projectId } = await setUpCrew(server, described);

    let [bytes, count] = [0, 0];
    for (let page = { more: true, cursor: '' }; page.more;) {
      const url = `/projects/${projectId}/parcels?cursor=${page.cursor}`;
      const { rawPayload } = await pilot.inject({ url, headers: { 'accept-encoding': 'gzip' } });
      page = JSON.parse(gunzipSync(rawPayload).toString());
      bytes += rawPayload.length;
      count += page.parcels.length;
    }
    expect(count).toBe(5000);
    expect(bytes).toBeLessThan(600_000);
  });
});
