import { fairShares } from '@pestwork/core';
import pLimit from 'p-limit';
import type { Client } from './client';
import { createLines, dropIfGone } from './turns';

const JOBS_AT_ONCE = 2;
/** Bounds the uploads held in memory for someone with many accounts. */
const ACCOUNTS_AT_ONCE_PER_ADDRESS = 4;

export interface HeavyJob<Result, Given> {
  userId: string;
  client: Client;
  /** Reads an upload. That goes at the sender's pace, so it takes none of the places that all share. */
  receive?: () => Promise<Given>;
  work: (given: Given) => Promise<Result>;
}

/** Runs imports, exports, reports and next rounds a few at a time, and one at a time for each account. */
export function createHeavyWork() {
  const byAccount = createLines({
    atOnce: 1,
    full: { at: fairShares.heavyJobsPerAccount, refusal: 'too_many_jobs' },
  });
  const byAddress = createLines({ atOnce: ACCOUNTS_AT_ONCE_PER_ADDRESS });
  const shared = pLimit(JOBS_AT_ONCE);

  return <Result, Given>({ userId, client, receive, work }: HeavyJob<Result, Given>) =>
    byAccount(userId, () =>
      byAddress(client.network, async () => {
        dropIfGone(client);
        const given = (await receive?.()) as Given;
        return shared(() => {
          dropIfGone(client);
          return work(given);
        });
      }),
    );
}
