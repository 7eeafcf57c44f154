import { fairShares } from '@pestwork/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { clientOf } from '../testing/client';
import { refusalOf, serverForSuite } from '../testing/crew';
import { databaseKinds, scratchStorage } from '../testing/databases';
import { cheapPasswordCost, TEST_PASSWORD } from '../testing/test-server';
import { countOf, gate, times } from '../testing/together';

const MOST = fairShares.signUpsPerAddressAnHour;
const credentials = (name, createAccount = true) => ({
  email: `${name}@example.com`,
  password: TEST_PASSWORD,
  createAccount,
});

describe.each(databaseKinds)('sign-ups on %s', (kind) => {
  const server = serverForSuite(kind);
  const signInFrom = (address, body) => clientOf(server.app, undefined, address).call('signIn', { body });

  it('are limited for an address, whose people still sign in, for an hour', async () => {
    await signInFrom('192.0.2.1', credentials('lead'));
    const answers = await times(300, (at) => refusalOf(signInFrom('192.0.2.1', credentials(`flood-${at}`))));

    expect([countOf(answers, null), countOf(answers, 'too_many_sign_ups')]).toEqual([MOST - 1, 301 - MOST]);
    await expect(signInFrom('192.0.2.1', credentials('late'))).rejects.toThrow(`${MOST} accounts an hour`);
    expect(await refusalOf(signInFrom('192.0.2.1', credentials('lead')))).toBeNull();
    expect(await refusalOf(signInFrom('192.0.2.2', credentials('neighbour')))).toBeNull();
    server.clock.advance(3_600_000);
    expect(await refusalOf(signInFrom('192.0.2.1', credentials('late')))).toBeNull();
  });
});

describe('over HTTP', () => {
  async function listen(environment = {}, options = {}) {
    const storage = await scratchStorage('sqlite');
    const settings = readSettings({ DATA_DIR: storage.dataDir, PORT: '0', ...environment });
    const server = await startServer(settings, { passwordCost: cheapPasswordCost, ...options });
    onTestFinished(() => server.close().then(storage.remove));
    return (body, { forwarded = '192.0.2.1', signal } = {}) =>
      fetch(`${server.url}/auth/signin`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': forwarded, connection: 'close' },
        body: JSON.stringify(body),
        signal,
      }).then(({ status }) => status);
  }

  it.each([
    ['tells clients apart behind a proxy on loopback, by default', {}, 200],
    ['believes no proxy with TRUST_PROXY=0', { TRUST_PROXY: '0' }, 429],
  ])('the server %s', async (_, environment, otherStatus) => {
    const signIn = await listen(environment);
    await times(MOST, (at) => signIn(credentials(`flood-${at}`)));

    expect(await signIn(credentials('forger'), { forwarded: '192.0.2.2, 192.0.2.1' })).toBe(429);
    expect(await signIn(credentials('other'), { forwarded: '192.0.2.2' })).toBe(otherStatus);
  });

  it('no account is made for a client that has hung up', async () => {
    const [arrived, answered] = [gate(), gate()];
    const beforeRoutes = (app) =>
      app
        .addHook('preHandler', async ({ body, socket }) => {
          if (!body.createAccount) return;
          arrived.open();
          await vi.waitUntil(() => socket.destroyed, 10_000);
        })
        .addHook('onSend', async () => answered.open());
    const signIn = await listen({}, { beforeRoutes });

    const leaving = new AbortController();
    void arrived.opened.then(() => leaving.abort());
    await expect(signIn(credentials('gone'), leaving)).rejects.toThrow();
    await answered.opened;
    expect(await signIn(credentials('gone', false))).toBe(404);
  });
});
