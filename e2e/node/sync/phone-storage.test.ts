import { DAY_MS } from '@pestwork/core';
import { expect, test } from 'vitest';
import { pullParcels } from '@/store/parcels';
import { refreshProjects, selectListedProjects } from '@/store/projects';
import { sampleProject } from '../../../server/src/testing/test-server';
import { openCrew } from './crew';

const isCached = (phone, projectId) =>
  [...phone.disk.entries.keys()].some((key) => key.includes(`${projectId}/header`));

async function openSecondProject({ pilot, phone }, parcelCount) {
  const projectId = (await pilot.api.createProject({ body: sampleProject })).project.id;
  for (let at = 0; at < parcelCount; at++) {
    await pilot.api.addParcel({ projectId, body: { code: `B-${at}`, areaM2: 500, lat: 36, lng: 127 } });
  }
  await phone.dispatch(refreshProjects());
  return projectId;
}

test('the app cold-starts offline into its projects and parcels, and says that figures include unsent changes', async () => {
  const { phone, parcels } = await openCrew(4);
  phone.loseSignal();
  await phone.mark(parcels[0], 'completed');
  await phone.launch();
  await phone.pull();

  expect(selectListedProjects(phone.state)).toMatchObject([
    { parcelCount: 4, percentCompleted: 25, includesUnsent: true },
  ]);
  expect(phone.shown(parcels[0]).status).toBe('completed');
});

test('one change rewrites one chunk of the cache, and an idle poll none', async () => {
  const { phone, parcels, ownerMarks } = await openCrew(100);
  const written = [];
  phone.disk.beforeWrite = (key) => written.push(key);
  await phone.pull();
  expect(written).toEqual([]);

  await ownerMarks(parcels[0], 'completed');
  await phone.pull();
  expect(written).toEqual([expect.stringMatching(/\/\d+$/), expect.stringMatching(/\/header$/)]);
});

test('a full phone drops other caches, then the current one, and only then refuses a tap', async () => {
  const crew = await openCrew(12);
  const { phone, parcels, projectId } = crew;
  const otherId = await openSecondProject(crew, 6);
  await phone.dispatch(pullParcels(otherId));
  await phone.pull();
  phone.loseSignal();
  phone.disk.fill();

  await phone.mark(parcels[0], 'completed');
  expect([isCached(phone, otherId), isCached(phone, projectId)]).toEqual([false, true]);

  let saved = 1;
  const markRest = async () => {
    for (; ; saved++) await phone.mark(parcels[saved], 'completed');
  };
  await expect(markRest()).rejects.toThrow('The phone could not save this.');
  expect(phone.state.parcels[projectId].availableOffline).toBe(false);
  expect(phone.shown(parcels[saved]).status).toBe('pending');

  await phone.launch();
  expect(phone.lists.waiting).toHaveLength(saved);
  await phone.findSignal();
  expect(await crew.logOf(parcels[saved - 1])).toEqual(['completed']);
  expect(await crew.logOf(parcels[saved])).toEqual([]);
});

test.each([
  { size: 8, fits: true },
  { size: 40, fits: false },
])(
  'opening a project of $size on a full phone pushes another out only if that helps',
  async ({ size, fits }) => {
    const crew = await openCrew(16);
    const { phone, projectId } = crew;
    const otherId = await openSecondProject(crew, size);
    phone.disk.fill();
    await phone.dispatch(pullParcels(otherId));

    expect(phone.state.parcels[otherId]).toMatchObject({
      availableOffline: fits,
      copy: { parcels: { length: size } },
    });
    expect([isCached(phone, otherId), isCached(phone, projectId)]).toEqual([fits, !fits]);
  },
);

test('acknowledged changes are kept for 30 days', async () => {
  const { phone, parcels, clock } = await openCrew();
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  const keptAfter = async (days) => {
    clock.advance(days * DAY_MS);
    await phone.pull();
    await phone.flush();
    return [...phone.disk.keysWith('/change/'), ...phone.disk.keysWith('/acknowledged/')].length;
  };
  expect([await keptAfter(0), await keptAfter(29), await keptAfter(2)]).toEqual([1, 1, 0]);
});

test('a clock that is set a year ahead during a request makes the phone forget nothing', async () => {
  const { phone, parcels } = await openCrew();
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  await phone.pull();
  const listing = phone.dispatch(refreshProjects());
  phone.clockSkewMs = 365 * DAY_MS;
  await listing;
  phone.gateway.fail('slowDown');
  await phone.flush();
  expect(phone.state.queue.changes).toHaveLength(1);
});

test('on a full phone, old acknowledged work gives way before a cache, and a hopeless tap costs nothing', async () => {
  const { phone, parcels, projectId, clock } = await openCrew(40);
  const kept = () => [phone.disk.keysWith('/acknowledged/').length, isCached(phone, projectId)];
  await phone.mark(parcels.slice(0, 3), 'completed');
  await phone.flush();
  clock.advance(8 * DAY_MS);
  await phone.pull();
  phone.disk.fill();

  await expect(phone.mark(parcels.slice(3), 'completed')).rejects.toThrow('The phone could not save this.');
  expect(kept()).toEqual([1, true]);
  await phone.mark(parcels[3], 'completed');
  expect(kept()).toEqual([0, true]);
});

test('a kill between a chunk and its header leaves a cache that opens with no signal', async () => {
  const { phone, parcels, ownerMarks } = await openCrew();
  await ownerMarks(parcels[0], 'completed');
  await new Promise((killed) => {
    phone.disk.beforeWrite = (key) => key.endsWith('/header') && killed(phone.kill());
    void phone.pull();
  });
  phone.disk.beforeWrite = () => {};
  phone.loseSignal();
  await phone.launch();
  await phone.pull();
  expect(parcels.map((parcel) => phone.shown(parcel).status)).toEqual(['completed', 'pending', 'pending']);
});

test('a cache that a bulk change has pushed out comes back once that is sent', async () => {
  const { phone, parcels, projectId } = await openCrew(20);
  phone.disk.fill();
  await phone.mark(parcels.slice(0, 2), 'completed');
  expect(isCached(phone, projectId)).toBe(false);

  phone.disk.capacity = Infinity;
  await phone.flush();
  await phone.pull();
  expect([isCached(phone, projectId), phone.state.parcels[projectId].availableOffline]).toEqual([true, true]);
});

test('an answer that found no room is stored once there is some', async () => {
  const { phone, parcels, ownerMarks } = await openCrew(2);
  phone.loseSignal();
  await phone.mark(parcels[0], 'in_progress');
  await ownerMarks(parcels[0], 'completed');
  phone.disk.refuses = 'everything';
  await phone.findSignal();
  expect(phone.lists.reviews).toHaveLength(1);

  phone.disk.refuses = null;
  await phone.mark(parcels[1], 'completed');
  phone.loseSignal();
  await phone.launch();
  expect(phone.lists.reviews).toHaveLength(1);
});
