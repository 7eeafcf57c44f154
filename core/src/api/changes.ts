import { z } from 'zod';
import { limits } from '../limits';
import { refusals, type RefusalCode } from '../refusals';
import { statuses } from '../rules/transitions';
import type { Endpoint } from './endpoint';
import {
  idField,
  instantField,
  optionalText,
  phoneLatField,
  phoneLngField,
  serverStampSchema,
} from './fields';
import { historyEntrySchema } from './history';
import { parcelReply, parcelSchema } from './parcels';

const changeFields = z.object({
  actionId: idField.describe('Made at the tap. The same id again returns the first outcome.'),
  version: z.int32().min(0),
  afterActionId: idField
    .optional()
    .describe('Apply only on top of this earlier change of yours; version is then not compared'),
  status: z.enum(statuses),
  clientTime: instantField,
  reason: optionalText(limits.reason),
  note: optionalText(limits.note),
  aircraftId: optionalText(limits.shortText),
  lat: phoneLatField.nullish(),
  lng: phoneLngField.nullish(),
});

export const statusChangeSchema = changeFields.extend({ parcelId: idField });
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const changeOutcomeSchema = z.object({
  actionId: z.string(),
  refusal: z
    .enum(Object.keys(refusals) as RefusalCode[])
    .nullable()
    .describe('Null when it was applied'),
  parcel: parcelSchema.nullable().describe('With its work fields as of the first outcome; null when gone'),
});
export type ChangeOutcome = z.infer<typeof changeOutcomeSchema>;

export const changeEndpoints = {
  changeStatus: {
    method: 'PATCH',
    path: '/parcels/:parcelId',
    access: 'member',
    summary: 'Change the status of one parcel.',
    body: changeFields,
    reply: parcelReply,
  },
  sendChanges: {
    method: 'POST',
    path: '/projects/:projectId/changes',
    access: 'member',
    summary: 'Apply status changes in order, each with its own outcome.',
    body: z.object({
      databaseId: idField.optional().describe("If it is not the server's, nothing is applied or answered"),
      changes: z.array(statusChangeSchema).max(limits.changesPerBatch),
    }),
    reply: serverStampSchema.extend({ outcomes: z.array(changeOutcomeSchema) }),
  },
  listRefusedCompletions: {
    method: 'GET',
    path: '/projects/:projectId/refused-completions',
    access: 'owner',
    summary: 'Refused completions that the owner has not settled and their pilot has not redone.',
    reply: z.object({ entries: z.array(historyEntrySchema) }),
  },
  settleRefusedCompletion: {
    method: 'POST',
    path: '/projects/:projectId/refused-completions/:entryId',
    access: 'owner',
    summary: "Accept it, with the pilot's name, time and aircraft, or dismiss it.",
    body: z.object({ decision: z.enum(['accept', 'dismiss']) }),
  },
} as const satisfies Record<string, Endpoint>;
