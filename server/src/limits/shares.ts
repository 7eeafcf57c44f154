import type { PasswordCost } from '../access/secrets';
import { createHashing } from './hashing';
import { createHeavyWork } from './heavy-work';
import { createBodyPace, createBurstPace, createDailyAllowance, createReplyPace } from './pace';

/** What divides one process among its clients. */
export const createShares = (passwordCost: PasswordCost) => ({
  hashing: createHashing(passwordCost),
  heavyWork: createHeavyWork(),
  paceBurst: createBurstPace(),
  paceBody: createBodyPace(),
  paceReply: createReplyPace(),
  maySend: createDailyAllowance(),
});

export type Shares = ReturnType<typeof createShares>;
