import { expect, test, vi } from 'vitest';
import { selectIsOffline } from '@/store/link';
import { selectPendingCount } from '@/store/queue-lists';
import { retryFlagged, withdrawChange } from '@/store/queue';
import { nothingListed, openCrew, SENDS } from './crew';

async function flushTimes(phone, times) {
  for (let run = 0; run < times; run++) await phone.flush();
}

test('a lost reply and a resend give one log entry and no conflict', async () => {
  const { phone, parcels, logOf } = await openCrew();
  phone.gateway.fail('loseReply', SENDS, 1);
  await phone.mark(parcels[0], 'completed');
  await flushTimes(phone, 2);

  expect(phone.gateway.paths.filter((path) => SENDS.test(path))).toHaveLength(2);
  expect(await logOf(parcels[0])).toEqual(['completed']);
  expect(phone.lists).toEqual(nothingListed);
});

test('after a kill in mid-send, that change and the next both apply, in order', async () => {
  const { phone, parcels, logOf } = await openCrew();
  phone.gateway.fail('swallowReply', SENDS, 1);
  await phone.mark(parcels[0], 'in_progress');
  phone.runTimers();
  await vi.waitFor(async () => expect(await logOf(parcels[0])).toEqual(['in_progress']));

  phone.gateway.fail('noSignal');
  await phone.launch();
  await phone.pull();
  await phone.mark(parcels[0], 'completed');
  await phone.findSignal();

  expect(await logOf(parcels[0])).toEqual(['in_progress', 'completed']);
  expect(phone.lists).toEqual(nothingListed);
});

test.each(['portalPage', 'proxyError', 'proxyForbids', 'noSignal'])(
  'a change stays queued, with no attempt counted, behind %s',
  async (fault) => {
    const { phone, parcels, logOf } = await openCrew();
    phone.gateway.fail(fault);
    await phone.mark(parcels[0], 'completed');
    await flushTimes(phone, 8);

    expect(phone.lists.waiting).toMatchObject([{ attempts: 0 }]);
    expect(selectIsOffline(phone.state)).toBe(true);
    expect(phone.shown(parcels[0]).status).toBe('completed');

    await phone.findSignal();
    expect(await logOf(parcels[0])).toEqual(['completed']);
    expect(selectIsOffline(phone.state)).toBe(false);
  },
);

test('a request that hangs times out, and the timer sends the change again', async () => {
  const { phone, parcels, logOf } = await openCrew();
  phone.timeoutMs = 500;
  phone.gateway.fail('hang', SENDS, 1);
  await phone.launch();
  await phone.pull();
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  expect(selectPendingCount(phone.state)).toBe(1);

  await vi.waitFor(() => {
    phone.runTimers();
    expect(phone.lists).toEqual(nothingListed);
  }, 20_000);
  expect(await logOf(parcels[0])).toEqual(['completed']);
});

test('being asked to slow down counts no attempt, and the waits grow', async () => {
  const { phone, parcels } = await openCrew();
  phone.gateway.fail('slowDown', SENDS);
  await phone.mark(parcels[0], 'completed');
  const waits = [];
  for (let run = 0; run < 7; run++) {
    await phone.flush();
    waits.push(...[...phone.timers].map(({ delayMs }) => delayMs));
  }

  expect(phone.lists.waiting).toMatchObject([{ attempts: 0 }]);
  expect(waits).toEqual([1500, 3000, 6000, 12_000, 22_500, 22_500, 22_500]);
});

test('five failures against a reachable server flag a change, hold its followers, and let others pass', async () => {
  const { phone, parcels, logOf } = await openCrew();
  phone.loseSignal();
  await phone.mark(parcels[0], 'in_progress');
  await phone.mark(parcels[0], 'completed');
  await phone.mark(parcels[1], 'completed');
  await phone.flush();

  phone.gateway.mend();
  phone.gateway.fail('proxyError', SENDS, 5);
  await flushTimes(phone, 4);
  expect(phone.lists.flagged).toEqual([]);
  await flushTimes(phone, 2);

  expect(phone.lists.flagged).toMatchObject([{ attempts: 5, payload: { status: 'in_progress' } }]);
  expect(phone.lists.waiting).toMatchObject([{ parcelCode: 'A-1', payload: { status: 'completed' } }]);
  expect(await logOf(parcels[1])).toEqual(['completed']);

  await phone.launch();
  expect(phone.lists.flagged).toHaveLength(1);
  await phone.dispatch(retryFlagged());
  await phone.flush();
  expect(await logOf(parcels[0])).toEqual(['in_progress', 'completed']);
});

test('a change can be withdrawn until it may have been sent, after a restart too', async () => {
  const { phone, parcels, logOf } = await openCrew();
  phone.gateway.fail('loseReply', SENDS, 1);
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  phone.loseSignal();
  await phone.mark(parcels[1], 'interrupted', { reason: 'wind' });
  await phone.launch();
  await phone.pull();

  const [sent, , interrupt] = phone.lists.waiting.map(({ payload }) => payload.actionId);
  expect(await phone.dispatch(withdrawChange(sent))).toBe(false);
  expect(await phone.dispatch(withdrawChange(interrupt))).toBe(true);
  expect(phone.shown(parcels[1]).status).toBe('pending');

  await phone.findSignal();
  expect([await logOf(parcels[0]), await logOf(parcels[1])]).toEqual([['completed'], []]);
});

test('a backlog travels in batches', async () => {
  const { phone, parcels, owner, projectId } = await openCrew(120);
  phone.loseSignal();
  await phone.mark(parcels, 'in_progress');
  await phone.mark(parcels, 'completed');
  await phone.findSignal();

  expect(phone.gateway.paths.filter((path) => SENDS.test(path))).toHaveLength(3);
  expect((await owner.api.readProject({ projectId })).project.percentCompleted).toBe(100);
});
