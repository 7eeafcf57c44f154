import { randomUUID } from 'node:crypto';
import { newAccountSchema, parseInput, Refusal, type BodyOf, type Endpoints } from '@pestwork/core';
import { lockCheckedAccount } from '../access/account-lock';
import { findUserByEmail, insertUser, toUser, type UserRow } from '../access/account-queries';
import { openSession } from '../access/sessions';
import type { Sql } from '../database/sql';
import { limitSignIns, limitSignUps, rememberNetwork, type ClientContext } from '../limits/failed-tries';
import type { Hashing } from '../limits/hashing';

type Credentials = BodyOf<Endpoints['signIn']>;

export interface PasswordContext extends ClientContext {
  hashing: Hashing;
}

export const newUserRow = (email: string, passwordHash: string, now: string): UserRow => ({
  id: randomUUID(),
  email,
  passwordHash,
  passwordChangedAt: null,
  displayName: '',
  organisation: null,
  operatorRegNo: null,
  sharesLocation: 1,
  createdAt: now,
});

async function letIn(tx: Sql, context: PasswordContext, account: UserRow) {
  await rememberNetwork(tx, context, account.id);
  return { token: await openSession(tx, account.id, context.now), user: toUser(account) };
}

/** Gives nothing if another request took the address first. */
async function createAccount(context: PasswordContext, credentials: Credentials) {
  const { database, now, client, hashing } = context;
  const { email, password } = parseInput(newAccountSchema, credentials);
  await limitSignUps(context);
  const row = newUserRow(email, await hashing.hash(client, password), now);
  return database.write(async (tx) => {
    const account = await insertUser(tx, row);
    return account && letIn(tx, context, account);
  });
}

export async function signIn(context: PasswordContext, credentials: Credentials) {
  const { database, client, hashing } = context;
  let account = await findUserByEmail(database.read, credentials.email);
  if (!account && credentials.createAccount) {
    const created = await createAccount(context, credentials);
    if (created) return created;
    account = await findUserByEmail(database.read, credentials.email);
  }

  const checked = await limitSignIns(context, account?.id, async () => {
    if (!account) throw new Refusal('unknown_account');
    if (await hashing.matches(client, credentials.password, account.passwordHash)) return account;
    throw new Refusal('wrong_password');
  });
  return database.write(async (tx) =>
    letIn(tx, context, await lockCheckedAccount(tx, checked, 'wrong_password')),
  );
}
