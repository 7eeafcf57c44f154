import { Refusal } from '@pestwork/core';
import { digest } from '../access/secrets';
import type { Sql } from '../database/sql';
import { timeAfter, type Context } from '../access/context';
import { countTry, deleteExpiredTries, deleteTries, uncountTry } from './queries';

/** An address allows for a crew of 30 behind one router, each of whom gets it wrong five times. */
export const tryLimits = { perAccount: 10, perAddress: 200, windowMs: 15 * 60_000 };

const secrets = ['password', 'join_code'] as const;
type Secret = (typeof secrets)[number];

export interface Guess {
  secret: Secret;
  clientAddress: string;
  /** Left out when there is no such account. */
  userId?: string;
}

const accountKey = (secret: Secret, userId: string) => digest(`${secret} account ${userId}`);

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
function networkOf(address: string) {
  if (!address.includes(':') || address.includes('.')) return address.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/**
 * Runs `check`, which throws for a wrong guess. The try is counted first and given back on success,
 * so that guesses sent in parallel, or to several servers, cannot pass the limit.
 */
export async function limitFailures<Result>(
  { database, now }: Context,
  { secret, clientAddress, userId }: Guess,
  check: () => Promise<Result>,
) {
  const counters = [
    { key: digest(`${secret} address ${networkOf(clientAddress)}`), most: tryLimits.perAddress },
  ];
  if (userId) counters.push({ key: accountKey(secret, userId), most: tryLimits.perAccount });

  await database.write(
    async (tx) => {
      await deleteExpiredTries(tx, now);
      for (const { key, most } of counters) {
        const count = await countTry(tx, key, timeAfter(now, tryLimits.windowMs));
        if (count > most) throw new Refusal('too_many_tries');
      }
    },
    { durable: false },
  );
  const result = await check();
  await database.write(
    async (tx) => {
      for (const { key } of counters) await uncountTry(tx, key);
    },
    { durable: false },
  );
  return result;
}

export const forgetFailures = (tx: Sql, userId: string) =>
  deleteTries(
    tx,
    secrets.map((secret) => accountKey(secret, userId)),
  );
