import { randomUUID } from 'node:crypto';
import { newAccountSchema, parseInput, Refusal, type BodyOf, type Endpoints } from '@pestwork/core';
import type { Context } from '../access/context';
import { limitFailures } from '../limits/failed-tries';
import { lockCheckedAccount } from '../access/account-lock';
import { findUserByEmail, insertUser, toUser, type UserRow } from '../access/account-queries';
import { hashPassword, passwordMatches, type PasswordCost } from '../access/secrets';
import { openSession } from '../access/sessions';

type Credentials = BodyOf<Endpoints['signIn']>;

export interface PasswordContext extends Context {
  clientAddress: string;
  passwordCost: PasswordCost;
}

export const newUserRow = (email: string, passwordHash: string, now: string): UserRow => ({
  id: randomUUID(),
  email,
  passwordHash,
  displayName: '',
  organisation: null,
  operatorRegNo: null,
  sharesLocation: 1,
  createdAt: now,
});

/** Gives nothing if another request took the address first. */
async function createAccount({ database, now, passwordCost }: PasswordContext, credentials: Credentials) {
  const { email, password } = parseInput(newAccountSchema, credentials);
  const row = newUserRow(email, await hashPassword(password, passwordCost), now);
  return database.write(async (tx) => {
    const user = await insertUser(tx, row);
    return user && { token: await openSession(tx, user.id, now), user: toUser(user) };
  });
}

export async function signIn(context: PasswordContext, credentials: Credentials) {
  const { database, now, clientAddress } = context;
  let account = await findUserByEmail(database.read, credentials.email);
  if (!account && credentials.createAccount) {
    const created = await createAccount(context, credentials);
    if (created) return created;
    account = await findUserByEmail(database.read, credentials.email);
  }

  const guess = { secret: 'password', clientAddress, userId: account?.id } as const;
  const checked = await limitFailures(context, guess, async () => {
    if (!account) throw new Refusal('unknown_account');
    if (await passwordMatches(credentials.password, account.passwordHash)) return account;
    throw new Refusal('wrong_password');
  });

  return database.write(async (tx) => {
    const user = await lockCheckedAccount(tx, checked, 'wrong_password');
    return { token: await openSession(tx, user.id, now), user: toUser(user) };
  });
}
