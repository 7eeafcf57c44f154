import { Refusal, type BodyOf, type Endpoints } from '@pestwork/core';
import type { Database } from '../database/database';
import type { UserContext } from '../http/context';
import { forgetFailures, limitFailures } from '../limits/failed-tries';
import { deleteOtherSessions, findUserByEmail, updateUser } from './queries';
import { hashPassword, passwordMatches } from './secrets';
import type { PasswordContext } from './sign-in';

const replacePassword = (database: Database, userId: string, passwordHash: string, keptTokenHash = '') =>
  database.write(async (tx) => {
    await updateUser(tx, userId, { passwordHash });
    await deleteOtherSessions(tx, userId, keptTokenHash);
  });

export async function changePassword(
  context: UserContext & PasswordContext,
  { currentPassword, newPassword }: BodyOf<Endpoints['changePassword']>,
) {
  const { database, user, clientAddress, passwordCost, tokenHash } = context;
  await limitFailures(context, { secret: 'password', clientAddress, userId: user.id }, async () => {
    const account = await findUserByEmail(database.read, user.email);
    if (account && (await passwordMatches(currentPassword, account.passwordHash))) return;
    throw new Refusal('current_password_wrong');
  });
  await replacePassword(database, user.id, await hashPassword(newPassword, passwordCost), tokenHash);
}

/** The operator's reset: signs the account out everywhere and lifts its lock-out. Takes parsed fields. */
export async function resetPassword(database: Database, email: string, newPassword: string) {
  const account = await findUserByEmail(database.read, email);
  if (!account) throw new Refusal('unknown_account');
  await replacePassword(database, account.id, await hashPassword(newPassword));
  await database.write((tx) => forgetFailures(tx, account.id));
}
