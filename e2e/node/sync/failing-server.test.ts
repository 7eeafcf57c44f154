import { expect, test } from 'vitest';
import { selectRetryObstacle, selectSendFailure } from '@/store/queue-lists';
import { refreshStuck } from '@/store/queue';
import { openCrew, SENDS } from './crew';

test.each([
  ['everything', /./],
  ['only writes', SENDS],
])(
  'while the server answers 503 to %s, changes wait unflagged, and then go by themselves',
  async (_, path) => {
    const { phone, parcels, logOf } = await openCrew();
    phone.gateway.fail('storageDown', path);
    await phone.mark(parcels, 'completed');
    for (let run = 0; run < 8; run++) await phone.flush().then(phone.pull);
    expect(phone.lists.waiting).toMatchObject(parcels.map(() => ({ attempts: 0 })));
    expect(selectSendFailure(phone.state).code).toBe('storage_unavailable');

    phone.gateway.mend();
    phone.runTimers();
    await phone.untilAllSent();
    expect([await logOf(parcels[2]), selectSendFailure(phone.state)]).toEqual([['completed'], null]);
  },
);

test('Retry becomes available when the parcel is assigned back, without opening the project', async () => {
  const crew = await openCrew(1);
  const { phone, parcels, pilot } = crew;
  const obstacle = async () => {
    await phone.dispatch(refreshStuck());
    return selectRetryObstacle(phone.state, phone.lists.reviews[0]);
  };
  await crew.refuseCompletions(parcels);
  await phone.launch();
  expect(await obstacle()).toBe('not_assignee');
  await crew.assign(parcels, pilot);
  expect(await obstacle()).toBeNull();
});

const HOUR_MS = 3_600_000;

test.each([
  [-5, 'running', 9],
  [-5, 'restarted', 1],
  [5, 'running', 9],
  [5, 'restarted', 9],
])(
  'a clock %i hours out, put right with no signal, gives the true time on a %s phone',
  async (hours, how, offline) => {
    const { phone, parcels, clock, onServer } = await openCrew();
    phone.clockSkewMs = hours * HOUR_MS;
    await phone.pull();
    phone.loseSignal();
    await phone.flush();
    clock.advance(HOUR_MS);
    phone.clockSkewMs = 0;
    if (how === 'restarted') await phone.launch().then(phone.pull);

    const tappedAt = clock.iso();
    await phone.mark(parcels[0], 'completed');
    clock.advance(offline * HOUR_MS);
    await phone.findSignal();
    expect((await onServer(parcels[0])).completedAt).toBe(tappedAt);
  },
);
