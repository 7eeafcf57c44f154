import { fairShares, Refusal, type RefusalCode } from '@pestwork/core';
import { timeAfter, type Context } from '../access/context';
import { digest } from '../access/secrets';
import type { Sql } from '../database/sql';
import type { Client } from './client';
import {
  countTry,
  deleteExpiredTries,
  deleteTries,
  isKnownNetwork,
  saveKnownNetwork,
  uncountTry,
} from './queries';

/** An address allows for a crew of 30 behind one router, each of whom gets it wrong five times. */
export const tryLimits = { perGuesser: 10, perAccount: 50, perAddress: 200, windowMs: 15 * 60_000 };

const HOUR_MS = 3_600_000;
const NETWORKS_REMEMBERED = 20;

const wrongGuesses: RefusalCode[] = [
  'unknown_account',
  'wrong_password',
  'current_password_wrong',
  'invalid_code',
];

export interface ClientContext extends Context {
  client: Client;
}

interface Counter {
  key: string;
  most: number;
}

/** An account's keys share a start, by which they are all forgotten. */
export const accountKey = (userId: string, what: string) => digest(userId) + digest(`${userId} ${what}`);

const addressCounter = (secret: string, { network }: Client): Counter => ({
  key: digest(`${secret} address ${network}`),
  most: tryLimits.perAddress,
});

const count = ({ database, now }: Context, counters: Counter[], windowMs: number, refusal: RefusalCode) =>
  database.write(
    async (tx) => {
      await deleteExpiredTries(tx, now);
      for (const { key, most } of counters) {
        if ((await countTry(tx, key, timeAfter(now, windowMs))) > most) throw new Refusal(refusal);
      }
    },
    { durable: false },
  );

/**
 * Runs `check`, which throws for a wrong guess. The try is counted first and otherwise given back,
 * so that guesses sent in parallel, or to several servers, cannot pass the limit.
 */
async function limitFailures<Result>(context: Context, counters: Counter[], check: () => Promise<Result>) {
  await count(context, counters, tryLimits.windowMs, 'too_many_tries');
  const giveBack = () =>
    context.database.write(
      async (tx) => {
        for (const { key } of counters) await uncountTry(tx, key);
      },
      { durable: false },
    );

  const result = await check().catch(async (error: unknown) => {
    if (error instanceof Refusal && !wrongGuesses.includes(error.code)) await giveBack();
    throw error;
  });
  await giveBack();
  return result;
}

/**
 * A stranger uses up only their own address's tries at an account. Guesses from many addresses end at the
 * account's limit, which spares the networks that its holder has signed in from.
 */
export async function limitSignIns<Result>(
  context: ClientContext,
  userId: string | undefined,
  check: () => Promise<Result>,
) {
  const counters = [addressCounter('password', context.client)];
  if (userId) {
    const key = accountKey(userId, context.client.network);
    counters.push({ key, most: tryLimits.perGuesser });
    if (!(await isKnownNetwork(context.database.read, userId, key))) {
      counters.push({ key: accountKey(userId, 'sign-in'), most: tryLimits.perAccount });
    }
  }
  return limitFailures(context, counters, check);
}

/** For someone who is signed in, and so is the same guesser at any address. */
export const limitGuesses = <Result>(
  context: ClientContext & { user: { id: string } },
  secret: 'password' | 'join_code',
  check: () => Promise<Result>,
) =>
  limitFailures(
    context,
    [
      addressCounter(secret, context.client),
      { key: accountKey(context.user.id, secret), most: tryLimits.perGuesser },
    ],
    check,
  );

export function limitSignUps(context: ClientContext) {
  const key = digest(`sign-up address ${context.client.network}`);
  return count(context, [{ key, most: fairShares.signUpsPerAddressAnHour }], HOUR_MS, 'too_many_sign_ups');
}

export const rememberNetwork = (tx: Sql, { client, now }: ClientContext, userId: string) =>
  saveKnownNetwork(
    tx,
    { userId, keyHash: accountKey(userId, client.network), lastUsedAt: now },
    NETWORKS_REMEMBERED,
  );

export const forgetFailures = (tx: Sql, userId: string) => deleteTries(tx, digest(userId));
