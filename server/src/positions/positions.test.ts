import { POSITION_INTERVAL_MS, PRESENCE_MS } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

const spot = { lat: 35.812345, lng: 126.912345, accuracyM: 4.5 };

describe.each(databaseKinds)('positions on %s', (kind) => {
  const server = serverForSuite(kind);

  async function watchedCrew() {
    const crew = await setUpCrew(server);
    const { owner, pilot, projectId } = crew;
    return {
      ...crew,
      report: (body = spot) => pilot.call('sendPosition', { projectId, body }),
      markers: async () => (await owner.call('listPositions', { projectId })).locations,
      online: async () =>
        (await owner.call('readProject', { projectId })).members
          .filter(({ online }) => online)
          .map(({ displayName }) => displayName),
    };
  }

  it('shows the latest position with a name, and hides it after 2 minutes', async () => {
    const { pilot, report, markers } = await watchedCrew();
    await report({ ...spot, lat: 36, heading: 90 });
    await report();
    const marker = {
      ...spot,
      heading: null,
      userId: pilot.id,
      displayName: 'Pilot Lee',
      updatedAt: server.clock.iso(),
    };

    server.clock.advance(PRESENCE_MS);
    expect(await markers()).toEqual([marker]);
    server.clock.advance(1);
    expect(await markers()).toEqual([]);
  });

  it('keeps the marker of a member who stands still for three minutes', async () => {
    const { report, markers, online } = await watchedCrew();
    for (let waited = 0; waited < 180_000; waited += POSITION_INTERVAL_MS) {
      await report();
      server.clock.advance(POSITION_INTERVAL_MS);
    }
    expect(await markers()).toHaveLength(1);
    expect(await online()).toContain('Pilot Lee');
  });

  it('deletes the position when sharing is turned off, even one under way', async () => {
    const { pilot, report, markers } = await watchedCrew();
    await report();
    await Promise.all([pilot.call('editProfile', { body: { sharesLocation: false } }), refusalOf(report())]);

    expect(await markers()).toEqual([]);
    expect(await refusalOf(report())).toBe('location_sharing_off');
  });

  it('shows a member as online for 2 minutes after a poll', async () => {
    const { mate, projectId, online } = await watchedCrew();
    await pull(mate, projectId);
    expect(await online()).toEqual(['Owner Park', 'Mate Choi']);
    server.clock.advance(PRESENCE_MS + 1);
    expect(await online()).toEqual(['Owner Park']);
  });
});
