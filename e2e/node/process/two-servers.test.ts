import { groupBy, sortByCode } from '@pestwork/core';
import { describe, expect, test } from 'vitest';
import { connect } from '../../../scripts/samples/api';
import { changesFor, createJob, loadParcels, signUp } from '../../../scripts/samples/crew';
import { endlessChanges } from '../../../scripts/samples/endless-changes';
import { tryLimits } from '../../../server/src/limits/failed-tries';
import { databaseKinds } from '../../../server/src/testing/databases';
import { installation, wholeHistory } from './pestwork';

/** Two processes that start together on an empty database. `through(n)` calls each of them in turn. */
async function twoServers(parcels = 0) {
  const { serve } = await installation('postgres');
  const servers = await Promise.all([serve(), serve()]);
  const owner = await signUp(servers[0].url, 'Kim');
  const job = await createJob(owner, { parcels });
  return { owner, job, through: (turn) => connect(servers[turn % 2].url, owner.token) };
}

/** Makes the calls at once, and counts how they ended. */
async function outcomesOf(count, call) {
  const calls = Array.from({ length: count }, (_, turn) =>
    call(turn).then(
      () => 'done',
      ({ code }) => code,
    ),
  );
  const groups = groupBy(await Promise.all(calls), (outcome) => outcome);
  return Object.fromEntries([...groups].map(([outcome, all]) => [outcome, all.length]));
}

const send = (api, { parcelId, ...body }) => api.changeStatus({ parcelId, body });

describe.runIf(databaseKinds.includes('postgres'))('two server processes on one PostgreSQL', () => {
  test('of 20 simultaneous writes at one version exactly one wins', async () => {
    const { job, through } = await twoServers(5);
    for (const parcel of job.parcels) {
      const start = (turn) => send(through(turn), changesFor(parcel, { status: 'in_progress' })[0]);
      expect(await outcomesOf(20, start)).toEqual({ done: 1, stale_version: 19 });
    }
  });

  test('one change sent to both at once is applied once', async () => {
    const { owner, job, through } = await twoServers(1);
    const [change] = changesFor(job.parcels[0], { status: 'completed' });
    expect(await outcomesOf(20, (turn) => send(through(turn), change))).toEqual({ done: 20 });
    expect((await wholeHistory(owner, job.id)).filter(({ parcelId }) => parcelId)).toHaveLength(1);
  });

  test('a phone that polls each in turn during writes to both misses no change', async () => {
    // Each parcel changes once, so a later change cannot hide a missed one.
    const { owner, job, through } = await twoServers(400);
    const next = endlessChanges(job.parcels);
    let { cursor } = await loadParcels(owner, job.id);
    const seen = [];
    async function poll(turn) {
      const delta = await loadParcels({ api: through(turn) }, job.id, cursor);
      seen.push(...delta.parcels);
      cursor = delta.cursor;
    }

    let outcomes;
    void outcomesOf(10, async (turn) => {
      for (let sent = 0; sent < 40; sent++) await send(through(turn), next());
    }).then((counted) => (outcomes = counted));
    for (let turn = 0; !outcomes; turn++) await poll(turn);
    await poll(0);

    expect(outcomes).toEqual({ done: 10 });
    expect(sortByCode(seen)).toEqual(sortByCode((await loadParcels(owner, job.id)).parcels));
  });

  test('failed sign-ins and failed joins count toward one limit', async () => {
    const { owner, through } = await twoServers();
    const tries = tryLimits.perGuesser + 6;
    const signIn = (turn) => through(turn).signIn({ body: { email: owner.email, password: 'not the one' } });
    const join = (turn) => through(turn).joinProject({ body: { code: 'AAAAAA' } });
    expect(await outcomesOf(tries, signIn)).toEqual({
      wrong_password: tryLimits.perGuesser,
      too_many_tries: 6,
    });
    expect(await outcomesOf(tries, join)).toEqual({ invalid_code: tryLimits.perGuesser, too_many_tries: 6 });
  });
});
