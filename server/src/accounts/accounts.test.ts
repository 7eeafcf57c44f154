import { DAY_MS, fairShares } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { clientOf } from '../testing/client';
import { dumpTables, refusalOf, serverForSuite } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { TEST_PASSWORD } from '../testing/test-server';
import { times } from '../testing/together';
import { resetPassword } from './passwords';

describe.each(databaseKinds)('accounts on %s', (kind) => {
  const server = serverForSuite(kind);
  const signIn = (email, password = TEST_PASSWORD, createAccount = false) =>
    server.anonymous.call('signIn', { body: { email, password, createAccount } });
  const secondPhone = async ({ email }) => clientOf(server.app, (await signIn(email)).token);

  it('creates an account only when asked to, and keeps neither password nor token', async () => {
    expect(await refusalOf(signIn('new@example.com'))).toBe('unknown_account');
    expect(await refusalOf(signIn('new@example.com', 'short', true))).toBe('invalid_input');
    const { token, user } = await signIn(' New@Example.com ', TEST_PASSWORD, true);

    expect(user).toMatchObject({ email: 'new@example.com', displayName: '', sharesLocation: true });
    expect((await signIn('NEW@example.com')).user).toEqual(user);
    expect(await refusalOf(signIn('new@example.com', 'another password', true))).toBe('wrong_password');
    const stored = JSON.stringify(await dumpTables(server.database));
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(TEST_PASSWORD);
  });

  it('makes one account from simultaneous first sign-ins', async () => {
    const replies = await Promise.all([1, 2, 3].map(() => signIn('twice@example.com', TEST_PASSWORD, true)));
    expect(new Set(replies.map(({ user }) => user.id)).size).toBe(1);
  });

  it('changes only the profile fields that are sent, of the holder of the token', async () => {
    const [user, other] = [await server.signUp('Before'), await server.signUp('Other')];
    await user.call('editProfile', { body: { organisation: 'Gimje Co-op', operatorRegNo: 'R-1' } });
    await user.call('editProfile', { body: { operatorRegNo: '', id: other.id, email: 'x@example.com' } });

    expect((await user.call('editProfile', { body: {} })).user).toEqual({
      ...user.user,
      organisation: 'Gimje Co-op',
    });
    expect((await other.call('readProfile')).user).toEqual(other.user);
    expect(await refusalOf(user.call('editProfile', { body: { displayName: ' ' } }))).toBe('invalid_input');
  });

  it('revokes one token on signing out', async () => {
    const user = await server.signUp();
    const phone = await secondPhone(user);
    await user.call('signOut');

    expect(await refusalOf(user.call('readProfile'))).toBe('not_signed_in');
    expect(await refusalOf(phone.call('readProfile'))).toBeNull();
  });

  it('expires a token after 90 idle days, however old it is', async () => {
    const user = await server.signUp();
    for (const [idleDays, answer] of [
      [89, null],
      [89, null],
      [91, 'not_signed_in'],
    ]) {
      server.clock.advance(idleDays * DAY_MS);
      expect(await refusalOf(user.call('readProfile'))).toBe(answer);
    }
  });

  it('revokes the other tokens on a password change', async () => {
    const user = await server.signUp();
    const phone = await secondPhone(user);
    const change = (currentPassword) =>
      user.call('changePassword', { body: { currentPassword, newPassword: 'a new password' } });

    expect(await refusalOf(change('a wrong guess'))).toBe('current_password_wrong');
    await change(TEST_PASSWORD);
    expect(await refusalOf(user.call('readProfile'))).toBeNull();
    expect(await refusalOf(phone.call('readProfile'))).toBe('not_signed_in');
    expect(await refusalOf(signIn(user.email))).toBe('wrong_password');
    expect(await refusalOf(signIn(user.email, 'a new password'))).toBeNull();
  });

  it('answers a password change that is sent again, or twice at once, as it did the first', async () => {
    const user = await server.signUp();
    const change = (currentPassword, newPassword) =>
      refusalOf(user.call('changePassword', { body: { currentPassword, newPassword } }));
    const toNew = () => change(TEST_PASSWORD, 'a new password');

    expect(await change('a wrong guess', TEST_PASSWORD)).toBe('current_password_wrong');
    expect([...(await times(2, toNew)), await toNew()]).toEqual([null, null, null]);
    expect(await change(TEST_PASSWORD, 'yet another one')).toBe('current_password_wrong');
    expect(await refusalOf(signIn(user.email, 'a new password'))).toBeNull();
  });

  it('ends the longest unused sign-in of an account that has too many', async () => {
    const user = await server.signUp();
    server.clock.advance(1);
    for (let count = 1; count < fairShares.signInsPerAccount; count++) await signIn(user.email);
    expect(await refusalOf(user.call('readProfile'))).toBeNull();
    await signIn(user.email);
    expect(await refusalOf(user.call('readProfile'))).toBe('not_signed_in');
  });

  it('lets only one of two simultaneous password changes through', async () => {
    const user = await server.signUp();
    const change = (newPassword) =>
      refusalOf(user.call('changePassword', { body: { currentPassword: TEST_PASSWORD, newPassword } }));

    const answers = await Promise.all(['first new password', 'second new password'].map(change));
    expect(new Set(answers)).toEqual(new Set([null, 'current_password_wrong']));
  });

  it("revokes every token and lifts a lock-out on the operator's reset", async () => {
    const user = await server.signUp();
    for (let tries = 0; tries < 10; tries++) await refusalOf(signIn(user.email, 'a wrong guess'));
    expect(await refusalOf(signIn(user.email))).toBe('too_many_tries');
    await resetPassword(server.database, user.email, 'a new password');

    expect(await refusalOf(user.call('readProfile'))).toBe('not_signed_in');
    expect(await refusalOf(signIn(user.email, 'a new password'))).toBeNull();
  });
});
