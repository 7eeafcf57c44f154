import { z } from 'zod';
import { limits } from '../limits';
import { decisionStates } from '../rules/actions/to-decide';
import type { Endpoint } from './endpoint';
import { idField, receiptField, serverStampSchema } from './fields';
import { historyEntrySchema } from './history';

export const verdicts = ['accept', 'dismiss', 'reopen'] as const;
export type Verdict = (typeof verdicts)[number];

export const rulingSchema = z
  .object({
    requestId: idField,
    decision: z.enum(verdicts),
    actionIds: z.array(idField).max(limits.decisionsAtOnce),
    receipt: receiptField.nullable(),
  })
  .describe('What one call decided. Keep it, and hand it back as it is after a restore');
export type Ruling = z.infer<typeof rulingSchema>;

const entries = z.array(historyEntrySchema);

export const decisionEndpoints = {
  listDecisions: {
    method: 'GET',
    path: '/projects/:projectId/decisions',
    access: 'owner',
    summary:
      'The latest refused completions and reset requests that wait, and those dismissed; newest first.',
    reply: z.object({ waiting: entries, dismissed: entries }),
  },
  decide: {
    method: 'POST',
    path: '/projects/:projectId/decisions',
    access: 'owner',
    summary: 'Accept or dismiss entries that wait, or reopen dismissed ones. Any others stay as they are.',
    body: z.object({ decision: z.enum(verdicts), entryIds: z.array(idField).max(limits.decisionsAtOnce) }),
    reply: serverStampSchema.extend({
      decided: z.number(),
      missingCodes: z
        .array(z.string())
        .describe('These wait on until a parcel with that code is added again'),
      ruling: rulingSchema,
    }),
  },
  repeatRuling: {
    method: 'POST',
    path: '/projects/:projectId/rulings',
    access: 'owner',
    summary: 'Decide again what a restore lost, now or as soon as the pilot’s action is back.',
    body: rulingSchema,
    reply: serverStampSchema,
  },
  lookUpDecisions: {
    method: 'POST',
    path: '/me/decisions',
    access: 'signed_in',
    summary: 'What became of your own refused completions and reset requests. Other ids are left out.',
    body: z.object({ actionIds: z.array(idField).max(limits.decisionsAtOnce) }),
    reply: serverStampSchema.extend({
      decisions: z.array(z.object({ actionId: z.string(), state: z.enum(decisionStates) })),
    }),
  },
  listRefusedCompletions: {
    method: 'GET',
    path: '/projects/:projectId/refused-completions',
    access: 'owner',
    summary: 'Refused completions that the owner has not settled and their pilot has not redone.',
    reply: z.object({ entries }),
  },
  settleRefusedCompletion: {
    method: 'POST',
    path: '/projects/:projectId/refused-completions/:entryId',
    access: 'owner',
    summary: "Accept it, with the pilot's name, time and aircraft, or dismiss it.",
    body: z.object({ decision: z.enum(['accept', 'dismiss']) }),
  },
} as const satisfies Record<string, Endpoint>;
