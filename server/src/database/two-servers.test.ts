import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildApp } from '../app';
import { tryLimits } from '../limits/failed-tries';
import { clientOf, newAddress } from '../testing/client';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { openDatabase } from './open';

describe.runIf(databaseKinds.includes('postgres'))('two servers on one PostgreSQL', () => {
  const first = serverForSuite('postgres');
  let database, second;
  beforeAll(async () => {
    database = await openDatabase(first.storage);
    second = await buildApp({ database, now: first.clock.now });
  });
  afterAll(async () => {
    await second.close();
    await database.close();
  });
  const address = newAddress();
  const onEither = ({ token }, turn) => clientOf(turn % 2 ? second : first.app, token, address);

  it('lets exactly one of 20 simultaneous writes win', async () => {
    const { pilot, parcel, move } = await setUpCrew(first);
    const writes = Array.from({ length: 20 }, (_, at) =>
      refusalOf(move(onEither(pilot, at), parcel, 'in_progress')),
    );
    expect((await Promise.all(writes)).filter((code) => code !== 'stale_version')).toEqual([null]);
  });

  it('delivers every change to a phone that polls each in turn', async () => {
    const { pilot, mate, projectId, parcels, move } = await setUpCrew(first, 80);
    let { cursor } = await pull(mate, projectId);
    let writing = true;
    const writes = parcels.map((parcel, at) => move(onEither(pilot, at), parcel, 'completed'));
    const written = Promise.all(writes).finally(() => (writing = false));

    const heard = [];
    for (let turn = 0, isLast = false; !isLast; turn++) {
      isLast = !writing;
      const delta = await pull(onEither(mate, turn), projectId, cursor);
      expect(delta.pages[0].reset).toBe(false);
      heard.push(...delta.parcels.map(({ id }) => id));
      cursor = delta.cursor;
    }
    await written;
    expect(heard.sort()).toEqual(parcels.map(({ id }) => id));
  });

  it('shares the limit on failed sign-ins', async () => {
    const body = { email: (await first.signUp()).email, password: 'a wrong guess' };
    const guesses = Array.from({ length: 30 }, (_, at) =>
      refusalOf(onEither({}, at).call('signIn', { body })),
    );
    const answers = (await Promise.all(guesses)).filter((code) => code !== 'too_many_tries');
    expect(answers).toEqual(Array(tryLimits.perGuesser).fill('wrong_password'));
  });

  it('refuses on one a member removed, or a token revoked, on the other', async () => {
    const { owner, pilot, projectId } = await setUpCrew(first);
    const poll = () => refusalOf(pull(onEither(pilot, 1), projectId));

    expect(await poll()).toBeNull();
    await owner.call('removeMember', { projectId, userId: pilot.id });
    expect(await poll()).toBe('not_member');
    await pilot.call('signOut');
    expect(await poll()).toBe('not_signed_in');
  });
});
