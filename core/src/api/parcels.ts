import { z } from 'zod';
import { limits } from '../limits';
import { statuses } from '../rules/transitions';
import type { Endpoint } from './endpoint';
import { idField, lastReceiptField, optionalText, serverStampSchema } from './fields';
import type { LogAction } from './history';
import { parcelDetailsSchema, parcelFieldsSchema } from './parcel-details';

export const parcelSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  ...parcelDetailsSchema.shape,
  assigneeId: z.string().nullable(),
  status: z.enum(statuses),
  statusReason: z.string().nullable(),
  note: z.string().nullable().describe('The latest note'),
  noteBy: z.string().nullable(),
  noteAt: z.string().nullable(),
  completedAt: z.string().nullable(),
  completedBy: z.string().nullable(),
  aircraftId: z.string().nullable(),
  reportedBy: z.string().nullable(),
  reportedAt: z.string().nullable().describe('Set while a refused completion of it waits for the owner'),
  updatedBy: z.string().nullable().describe('Who made the last status change, or else created the parcel'),
  updatedAt: z.string().describe('When that was done'),
  version: z.number().describe('Starts at 1 and moves only with a status change or a correction'),
});
export type Parcel = z.infer<typeof parcelSchema>;

export const unreported = { reportedBy: null, reportedAt: null } satisfies Partial<Parcel>;

/** A parcel with one of these in its log has recorded work, and cannot be removed. */
export const workActions: readonly LogAction[] = ['status_change', 'refused_completion', 'correction'];

export const parcelPageSchema = serverStampSchema.extend({
  parcels: z.array(parcelSchema),
  removedIds: z.array(z.string()),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean().describe('The cursor is from before a restore: this page starts a full load'),
});
export type ParcelPage = z.infer<typeof parcelPageSchema>;

export const newParcelSchema = parcelFieldsSchema.extend({
  code: optionalText(limits.parcelCode),
  requestId: idField.optional().describe('Sending the same one again returns the first parcel'),
});

export const assignmentSchema = z.object({
  parcelIds: z.array(idField).max(limits.parcelsPerProject),
  assigneeId: idField.nullable(),
  onlyIf: z
    .object({
      statuses: z.array(z.enum(statuses)).max(statuses.length).optional(),
      assigneeIds: z.array(idField.nullable()).max(200).optional(),
    })
    .optional()
    .describe('A parcel that has another status or assignee on arrival, or is gone, is skipped'),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const parcelReply = z.object({ parcel: parcelSchema });
const assignedReply = z.object({ assigned: z.number().describe('Parcels whose assignee changed') });

export const parcelEndpoints = {
  listParcels: {
    method: 'GET',
    path: '/projects/:projectId/parcels',
    access: 'member',
    summary: 'The parcels that changed since the cursor; with none, all of them, in pages.',
    query: z.object({ cursor: z.string().max(200).optional(), lastReceipt: lastReceiptField }),
    reply: parcelPageSchema,
  },
  addParcel: {
    method: 'POST',
    path: '/projects/:projectId/parcels',
    access: 'owner',
    summary: 'Add one parcel. Without a code, it is given one.',
    body: newParcelSchema,
    reply: parcelReply,
  },
  editParcel: {
    method: 'PATCH',
    path: '/projects/:projectId/parcels/:parcelId',
    access: 'owner',
    summary: 'Change the details that are sent. Status and version stay. A new position drops the outline.',
    body: parcelFieldsSchema.partial(),
    reply: parcelReply,
  },
  removeParcel: {
    method: 'DELETE',
    path: '/projects/:projectId/parcels/:parcelId',
    access: 'owner',
    summary: 'Remove a parcel that has no recorded work.',
  },
  assignParcels: {
    method: 'POST',
    path: '/projects/:projectId/assignments',
    access: 'owner',
    summary: 'Assign parcels to a member, or to nobody: all of them or none.',
    body: assignmentSchema,
    reply: assignedReply,
  },
  assignShares: {
    method: 'POST',
    path: '/projects/:projectId/shares',
    access: 'owner',
    summary: 'Make several assignments in one transaction.',
    body: z.object({
      shares: z.array(assignmentSchema).max(limits.sharesAtOnce),
      withUndo: z.boolean().optional(),
    }),
    reply: assignedReply.extend({
      skipped: z.number().optional().describe('With `withUndo`: the parcels that `onlyIf` kept from moving'),
      undo: z.array(assignmentSchema).optional().describe('With `withUndo`: the shares that take this back'),
    }),
  },
} as const satisfies Record<string, Endpoint>;
