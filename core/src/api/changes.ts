import { z } from 'zod';
import { limits } from '../limits';
import { Refusal, refusals, type RefusalCode } from '../refusals';
import { statuses } from '../rules/transitions';
import type { Endpoint } from './endpoint';
import {
  idField,
  instantField,
  lastReceiptField,
  optionalText,
  phoneLatField,
  phoneLngField,
  receiptField,
  requiredText,
  serverStampSchema,
} from './fields';
import { parcelTextLimits } from './parcel-details';
import { parcelReply, parcelSchema } from './parcels';

const tapFields = z.object({
  actionId: idField.describe('Made at the tap. The same id again returns the first outcome.'),
  clientTime: instantField,
  lat: phoneLatField.nullish(),
  lng: phoneLngField.nullish(),
});

const versionedFields = tapFields.extend({
  version: z.int32().min(0),
  afterActionId: idField
    .optional()
    .describe('Apply only on top of this earlier status change of yours; version is then not compared'),
  note: optionalText(limits.note),
});

const changeFields = versionedFields.extend({
  status: z.enum(statuses),
  reason: optionalText(limits.reason),
  aircraftId: optionalText(limits.shortText),
});

const noteFields = tapFields.extend({ note: requiredText(limits.note) });

const batchFields = {
  parcelId: idField,
  parcelCode: optionalText(limits.parcelCode).describe('Names the parcel if a restore has lost its id'),
  parcelAddress: optionalText(parcelTextLimits.address).describe('Keeps that code from naming another paddy'),
  receipt: receiptField.optional().describe('After a restore, brings back the answer that it came with'),
};

export const statusChangeSchema = changeFields.extend(batchFields);
export type StatusChange = z.infer<typeof statusChangeSchema>;

const queued = <Kind extends string>(kind: Kind) => ({
  kind: z.literal(kind).prefault(kind),
  ...batchFields,
});

const actionByKind = z.discriminatedUnion('kind', [
  changeFields.extend(queued('status_change')),
  noteFields.extend(queued('note')),
  versionedFields.extend({ ...batchFields, kind: z.literal('reset_request') }),
]);

type SentAction = z.input<typeof actionByKind>;

function withKind(action: SentAction): unknown {
  const sent: unknown = action;
  if (typeof sent !== 'object' || sent === null || action.kind !== undefined) return sent;
  return { ...sent, kind: 'note' in sent && !('status' in sent) ? 'note' : 'status_change' };
}

/** What a phone queues. `actionRules` says what each kind does. */
export const queuedActionSchema = z.preprocess(withKind, actionByKind);
export type QueuedAction = z.infer<typeof queuedActionSchema>;
export type ActionKind = QueuedAction['kind'];
export type ActionOf<Kind extends ActionKind> = Extract<QueuedAction, { kind: Kind }>;

export const changeOutcomeSchema = z.object({
  actionId: z.string(),
  refusal: z
    .enum(Object.keys(refusals) as RefusalCode[])
    .nullable()
    .describe('Null when it was applied'),
  parcel: parcelSchema.nullable().describe('With its work fields as of the first outcome; null when gone'),
});
export type ChangeOutcome = z.infer<typeof changeOutcomeSchema>;

/** How the routes for a single action answer: with the parcel, or by throwing the refusal with it. */
export function parcelReplyOf(outcome: ChangeOutcome | undefined) {
  if (outcome?.parcel && !outcome.refusal) return { parcel: outcome.parcel };
  throw new Refusal(outcome?.refusal ?? 'not_found', { beside: { parcel: outcome?.parcel ?? undefined } });
}

export const changeEndpoints = {
  changeStatus: {
    method: 'PATCH',
    path: '/parcels/:parcelId',
    access: 'member',
    summary: 'Change the status of one parcel.',
    body: changeFields,
    reply: parcelReply,
  },
  addNote: {
    method: 'POST',
    path: '/parcels/:parcelId/notes',
    access: 'member',
    summary: 'Write a note on a parcel of any status. Its version stays.',
    body: noteFields,
    reply: parcelReply,
  },
  sendChanges: {
    method: 'POST',
    path: '/projects/:projectId/changes',
    access: 'member',
    summary: 'Apply status changes, notes and requests for a reset in order, each with its own outcome.',
    body: z.object({
      databaseId: idField.optional().describe("If it is not the server's, nothing is applied or answered"),
      lastReceipt: lastReceiptField,
      changes: z.array(queuedActionSchema).max(limits.changesPerBatch),
    }),
    reply: serverStampSchema.extend({
      outcomes: z.array(changeOutcomeSchema),
      receipts: z.record(z.string(), z.string()).optional().describe('By actionId. Keep them for a restore.'),
    }),
  },
} as const satisfies Record<string, Endpoint>;
