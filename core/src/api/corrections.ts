import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoint } from './endpoint';
import { idField, instantField, optionalText, receiptField, requiredText, serverStampSchema } from './fields';
import { problem } from './problems';

export const correctedStatuses = ['completed', 'pending', 'excluded'] as const;

/** In UTC, as times are stored and compared. */
const storedTimeField = instantField
  .startsWith('2', problem('not_date'))
  .transform((time) => new Date(time).toISOString());

export const correctionSchema = z.object({
  requestId: idField.describe('Sending the same one again returns the first result'),
  reason: requiredText(limits.reason),
  parcels: z
    .array(
      z.object({
        id: idField,
        version: z.int32().min(0),
        code: optionalText(limits.parcelCode).describe('Finds a parcel that was added again after a restore'),
      }),
    )
    .min(1, problem('required'))
    .max(limits.parcelsPerProject),
  status: z.enum(correctedStatuses),
  completedBy: idField.nullish().describe('A present or past member. Left out: as recorded, or else you'),
  completedAt: storedTimeField.nullish().describe('Not in the future. Left out: as recorded, or else now'),
  aircraftId: optionalText(limits.shortText).describe('Left out: as recorded. Null or blank: none'),
  receipt: receiptField.nullish().describe('Of the first reply, when sending it again after a restore'),
});
export type Correction = z.infer<typeof correctionSchema>;

export const correctionEndpoints = {
  correctRecord: {
    method: 'POST',
    path: '/projects/:projectId/corrections',
    access: 'owner',
    summary: 'Put the work record of these parcels right, from any status: all of them or none.',
    body: correctionSchema,
    reply: serverStampSchema.extend({
      corrected: z.number(),
      correctedAt: z.string(),
      receipt: z.string().nullable(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
