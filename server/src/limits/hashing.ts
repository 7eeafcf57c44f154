import { fairShares } from '@pestwork/core';
import pLimit from 'p-limit';
import { hashPassword, passwordMatches, type PasswordCost } from '../access/secrets';
import type { Client } from './client';
import { createLines, dropIfGone } from './turns';

/** Half of Node's thread pool, whose other half compresses replies and reads files. */
const HASHES_AT_ONCE = 2;

/** Hashes passwords a few at a time, with client addresses taking turns. */
export function createHashing(cost: PasswordCost) {
  const byAddress = createLines({
    atOnce: HASHES_AT_ONCE,
    full: { at: fairShares.passwordChecksPerAddress, refusal: 'too_many_sign_ins' },
  });
  const shared = pLimit(HASHES_AT_ONCE);

  const inTurn = <Result>(client: Client, work: () => Promise<Result>) =>
    byAddress(client.network, () =>
      shared(() => {
        dropIfGone(client);
        return work();
      }),
    );

  return {
    hash: (client: Client, password: string) => inTurn(client, () => hashPassword(password, cost)),
    matches: (client: Client, password: string, passwordHash: string) =>
      inTurn(client, () => passwordMatches(password, passwordHash)),
  };
}

export type Hashing = ReturnType<typeof createHashing>;
