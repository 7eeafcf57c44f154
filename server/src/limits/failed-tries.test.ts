import { beforeEach, describe, expect, it } from 'vitest';
import { clientOf } from '../testing/client';
import { refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { TEST_PASSWORD } from '../testing/test-server';
import { countOf, times } from '../testing/together';
import { tryLimits } from './failed-tries';

describe.each(databaseKinds)('limits on failed tries on %s', (kind) => {
  const server = serverForSuite(kind, { trustProxy: ['127.0.0.1'] });
  beforeEach(() => server.clock.advance(tryLimits.windowMs));

  const signInFrom = (address, email, password = TEST_PASSWORD) =>
    refusalOf(clientOf(server.app, undefined, address).call('signIn', { body: { email, password } }));

  it('stops a stranger who guesses, while the lead signs in from another address', async () => {
    const { email } = await server.signUp();
    const answers = await times(12, (at) => signInFrom('192.0.2.1', email, `guess ${at}`));

    expect(countOf(answers, 'wrong_password')).toBe(tryLimits.perGuesser);
    expect(await signInFrom('192.0.2.1', email)).toBe('too_many_tries');
    expect(await signInFrom('192.0.2.2', email)).toBeNull();
  });

  it('bounds guesses from many addresses until the window ends, and spares networks that the lead has used', async () => {
    const { email, call } = await server.signUp();
    await signInFrom('198.51.100.1', email);
    const answers = await times(80, (at) => signInFrom(`192.0.2.${at}`, email, `guess ${at}`));

    expect(countOf(answers, 'wrong_password')).toBe(tryLimits.perAccount);
    expect(countOf(answers, 'too_many_tries')).toBe(80 - tryLimits.perAccount);
    expect(await signInFrom('198.51.100.1', email)).toBeNull();
    const body = { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD };
    expect(await refusalOf(call('changePassword', { body }))).toBeNull();
    expect(await signInFrom('192.0.2.99', email)).toBe('too_many_tries');
    server.clock.advance(tryLimits.windowMs);
    expect(await signInFrom('192.0.2.99', email)).toBeNull();
  });

  it('counts no successful sign-in', async () => {
    const { email } = await server.signUp();
    for (let tries = 0; tries <= tryLimits.perAccount; tries++)
      expect(await signInFrom('192.0.2.1', email)).toBeNull();
  });

  it('limits an address, or an IPv6 network, across accounts', async () => {
    const { email } = await server.signUp();
    await times(tryLimits.perAddress, (at) => signInFrom(`2001:db8::${at + 1}`, `nobody-${at}@example.com`));

    expect(await signInFrom('2001:db8:0:0:a:b:c:d', email)).toBe('too_many_tries');
    expect(await signInFrom('2001:db8:0:1::1', email)).toBeNull();
  });

  it('believes a forwarded address only from the trusted proxy', async () => {
    const payload = { email: 'nobody@example.com', password: 'a wrong guess' };
    async function guess(remoteAddress, forwarded) {
      const headers = { 'x-forwarded-for': forwarded };
      return (
        await server.app.inject({ method: 'POST', url: '/auth/signin', remoteAddress, headers, payload })
      ).statusCode;
    }
    await times(tryLimits.perAddress, () => guess('127.0.0.1', '192.0.2.7'));

    expect(await guess('127.0.0.1', '192.0.2.7')).toBe(429);
    expect(await guess('127.0.0.1', '192.0.2.8')).toBe(404);
    expect(await guess('192.0.2.7', '192.0.2.8')).toBe(429);
  });

  it('limits wrong join codes', async () => {
    const { code } = await (await setUpCrew(server)).invite();
    const guesser = await server.signUp();
    const join = (code) => refusalOf(guesser.call('joinProject', { body: { code } }));

    expect(countOf(await times(25, () => join('OOOOOO')), 'invalid_code')).toBe(tryLimits.perGuesser);
    expect(await join(code)).toBe('too_many_tries');
  });

  it('never locks out a crew of 30 behind one router', async () => {
    const { code } = await (await setUpCrew(server)).invite();
    const answers = await times(30, async (at) => {
      const email = `crew-${at}@example.com`;
      const seen = [await signInFrom('127.0.0.1', email)];
      const body = { email, password: TEST_PASSWORD, createAccount: true };
      const { token } = await clientOf(server.app, undefined, '127.0.0.1').call('signIn', { body });
      const user = clientOf(server.app, token, '127.0.0.1');
      for (const password of ['typo 1', 'typo 2', 'typo 3', 'typo 4', TEST_PASSWORD]) {
        seen.push(await signInFrom('127.0.0.1', email, password));
      }
      for (const typed of ['O', 'OO', 'OOO', code]) {
        seen.push(await refusalOf(user.call('joinProject', { body: { code: typed } })));
      }
      return seen;
    });

    expect(answers.flat()).not.toContain('too_many_tries');
    expect(countOf(answers.flat(), null)).toBe(60);
  });
});
