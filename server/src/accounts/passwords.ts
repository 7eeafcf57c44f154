import { DAY_MS, Refusal, type BodyOf, type Endpoints } from '@pestwork/core';
import { lockCheckedAccount } from '../access/account-lock';
import { deleteOtherSessions, findUserByEmail, updateUser } from '../access/account-queries';
import { timeAfter, type UserContext } from '../access/context';
import { hashPassword } from '../access/secrets';
import type { Database } from '../database/database';
import type { Sql } from '../database/sql';
import { forgetFailures, limitGuesses } from '../limits/failed-tries';
import type { PasswordContext } from './sign-in';

type PasswordChange = BodyOf<Endpoints['changePassword']>;
type Changer = UserContext & PasswordContext;

async function replacePassword(
  tx: Sql,
  userId: string,
  passwordHash: string,
  now: string,
  keptTokenHash = '',
) {
  await updateUser(tx, userId, { passwordHash, passwordChangedAt: now });
  await deleteOtherSessions(tx, userId, keptTokenHash);
}

async function checkAndReplace(context: Changer, { currentPassword, newPassword }: PasswordChange) {
  const { database, now, user, client, hashing, tokenHash } = context;
  const account = await findUserByEmail(database.read, user.email);
  if (!account || !(await hashing.matches(client, currentPassword, account.passwordHash))) {
    throw new Refusal('current_password_wrong');
  }
  const passwordHash = await hashing.hash(client, newPassword);
  await database.write(async (tx) => {
    await lockCheckedAccount(tx, account, 'current_password_wrong');
    await replacePassword(tx, user.id, passwordHash, now, tokenHash);
  });
}

async function wasJustChangedTo({ database, now, user, client, hashing }: Changer, password: string) {
  const account = await findUserByEmail(database.read, user.email);
  if (!account?.passwordChangedAt || account.passwordChangedAt < timeAfter(now, -DAY_MS)) return false;
  return hashing.matches(client, password, account.passwordHash);
}

/** A change that is sent again, because its reply was lost, succeeds again. */
export const changePassword = (context: Changer, change: PasswordChange) =>
  limitGuesses(context, 'password', () =>
    checkAndReplace(context, change).catch(async (error: unknown) => {
      const isWrong = error instanceof Refusal && error.code === 'current_password_wrong';
      if (!isWrong || !(await wasJustChangedTo(context, change.newPassword))) throw error;
    }),
  );

/** The operator's reset: signs the account out everywhere and lifts its lock-out. Takes parsed fields. */
export async function resetPassword(database: Database, email: string, newPassword: string) {
  const account = await findUserByEmail(database.read, email);
  if (!account) throw new Refusal('unknown_account');
  const passwordHash = await hashPassword(newPassword);
  await database.write(async (tx) => {
    await replacePassword(tx, account.id, passwordHash, new Date().toISOString());
    await forgetFailures(tx, account.id);
  });
}
