import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY_MS, fairShares } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { refusalOf } from '../testing/crew';
import { cheapPasswordCost } from '../testing/test-server';
import { countOf, gate, times } from '../testing/together';
import { networkOf } from './client';
import { createHashing } from './hashing';
import { createHeavyWork } from './heavy-work';
import { BULKY_BYTES, createBodyPace, createBurstPace, createDailyAllowance, createReplyPace } from './pace';

const clientAt = (network, hasGone = () => false) => ({ network, hasGone });

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['::FFFF:c000:207', '192.0.2.7'],
  ['2001:0DB8:0:1:a:b:c:d', networkOf('2001:db8:0:1::1')],
  ['not an address', 'unknown'],
])('counts %s as %s', (address, network) => expect(networkOf(address)).toBe(network));

describe('heavy work', () => {
  it("runs another account's job beside the first of many, and refuses those past the limit", async () => {
    const inTurn = createHeavyWork();
    const { opened, open } = gate();
    const client = clientAt('office');
    const flood = times(24, () => refusalOf(inTurn({ userId: 'busy', client, work: () => opened })));

    expect(await inTurn({ userId: 'lead', client, work: async () => 'done' })).toBe('done');
    open();
    expect(countOf(await flood, 'too_many_jobs')).toBe(24 - fairShares.heavyJobsPerAccount);
    expect(await refusalOf(inTurn({ userId: 'busy', client, work: () => opened }))).toBeNull();
  });

  it('is not held up by uploads that never end, of which it reads few from one address', async () => {
    const inTurn = createHeavyWork();
    let reading = 0;
    const receive = () => (reading++, gate().opened);
    void times(30, (at) =>
      inTurn({ userId: `slow ${at}`, client: clientAt('far'), receive, work: async () => {} }),
    );

    expect(await inTurn({ userId: 'lead', client: clientAt('office'), work: async () => 'done' })).toBe(
      'done',
    );
    expect(reading).toBe(4);
  });

  it('is dropped when its client has gone before its turn', async () => {
    const inTurn = createHeavyWork();
    let done = 0;
    const client = clientAt('office', () => done > 0);
    await times(5, () => refusalOf(inTurn({ userId: 'lead', client, work: async () => done++ })));
    expect(done).toBe(1);
  });
});

describe('hashing', () => {
  it('lets another address in ahead of a flood, which is bounded', async () => {
    const { hash } = createHashing(cheapPasswordCost);
    const started = [];
    const from = (network) => clientAt(network, () => !started.push(network));
    const flood = times(300, () => refusalOf(hash(from('stranger'), 'a password')));
    await hash(from('crew'), 'a password');

    expect(started.indexOf('crew')).toBe(2);
    expect(countOf(await flood, 'too_many_sign_ins')).toBe(300 - fairShares.passwordChecksPerAddress);
  });
});

describe('pace', () => {
  it("starts another sender's request ahead of most of a burst", async () => {
    const pace = createBurstPace();
    const started = [];
    const send = (sender) => pace(sender).then(() => started.push(sender));
    await Promise.all([times(300, () => send('busy')), nextTurn().then(() => send('lead'))]);
    expect(started.indexOf('lead')).toBeLessThan(20);
  });

  it("lets in one of a sender's bulky bodies at a time, and another sender's at once", async () => {
    const pace = createBodyPace();
    const letIn = [];
    const send = (sender) => refusalOf(pace(sender, 10_000).then(() => letIn.push(sender)));
    const [answers] = await Promise.all([times(12, () => send('busy')), send('lead')]);

    expect(letIn.slice(0, 3)).toEqual(['busy', 'lead', 'busy']);
    expect(countOf(answers, 'too_many_jobs')).toBe(2);
  });

  it('makes bulky replies that are asked for together one by one, and small ones at once', async () => {
    const pace = createReplyPace();
    const made = [];
    const read = (reader, bytes) => pace(reader, async () => (made.push(reader), 'x'.repeat(bytes)));
    const all = [times(4, () => read('busy', BULKY_BYTES)), times(3, () => read('pilot', 100))];
    await nextTurn();

    expect([countOf(made, 'busy') < 4, countOf(made, 'pilot')]).toEqual([true, 3]);
    await Promise.all(all);
    expect(countOf(made, 'busy')).toBe(4);
  });

  it("stops an account's sending at the day's allowance, until the next day", () => {
    const maySend = createDailyAllowance();
    expect(maySend('busy', fairShares.sentMbPerAccountADay * 1e6, 0)).toBe(true);
    expect([maySend('busy', 1, 1), maySend('lead', 1, 1), maySend('busy', 1, DAY_MS)]).toEqual([
      false,
      true,
      true,
    ]);
  });
});
