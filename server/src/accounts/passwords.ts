import { Refusal, type BodyOf, type Endpoints } from '@pestwork/core';
import type { Database } from '../database/database';
import type { Sql } from '../database/sql';
import type { UserContext } from '../access/context';
import { forgetFailures, limitFailures } from '../limits/failed-tries';
import { lockCheckedAccount } from '../access/account-lock';
import { deleteOtherSessions, findUserByEmail, updateUser } from '../access/account-queries';
import { hashPassword, passwordMatches } from '../access/secrets';
import type { PasswordContext } from './sign-in';

async function replacePassword(tx: Sql, userId: string, passwordHash: string, keptTokenHash = '') {
  await updateUser(tx, userId, { passwordHash });
  await deleteOtherSessions(tx, userId, keptTokenHash);
}

export async function changePassword(
  context: UserContext & PasswordContext,
  { currentPassword, newPassword }: BodyOf<Endpoints['changePassword']>,
) {
  const { database, user, clientAddress, passwordCost, tokenHash } = context;
  const checked = await limitFailures(
    context,
    { secret: 'password', clientAddress, userId: user.id },
    async () => {
      const account = await findUserByEmail(database.read, user.email);
      if (account && (await passwordMatches(currentPassword, account.passwordHash))) return account;
      throw new Refusal('current_password_wrong');
    },
  );
  const passwordHash = await hashPassword(newPassword, passwordCost);
  await database.write(async (tx) => {
    await lockCheckedAccount(tx, checked, 'current_password_wrong');
    await replacePassword(tx, user.id, passwordHash, tokenHash);
  });
}

/** The operator's reset: signs the account out everywhere and lifts its lock-out. Takes parsed fields. */
export async function resetPassword(database: Database, email: string, newPassword: string) {
  const account = await findUserByEmail(database.read, email);
  if (!account) throw new Refusal('unknown_account');
  const passwordHash = await hashPassword(newPassword);
  await database.write(async (tx) => {
    await replacePassword(tx, account.id, passwordHash);
    await forgetFailures(tx, account.id);
  });
}
