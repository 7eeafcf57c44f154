import { z } from 'zod';
import { limits } from '../limits';
import { statuses } from '../rules/transitions';
import type { Endpoint } from './endpoint';
import { idField, serverStampSchema } from './fields';
import { parcelDetailsSchema, parcelFieldsSchema } from './parcel-details';

export * from './parcel-details';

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

export const parcelPageSchema = serverStampSchema.extend({
  parcels: z.array(parcelSchema),
  removedIds: z.array(z.string()),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean().describe('The cursor is from before a restore: this page starts a full load'),
});
export type ParcelPage = z.infer<typeof parcelPageSchema>;

export const assignmentSchema = z.object({
  parcelIds: z.array(idField).max(limits.parcelsPerProject),
  assigneeId: idField.nullable(),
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
    query: z.object({ cursor: z.string().max(200).optional() }),
    reply: parcelPageSchema,
  },
  addParcel: {
    method: 'POST',
    path: '/projects/:projectId/parcels',
    access: 'owner',
    summary: 'Add one parcel.',
    body: parcelFieldsSchema,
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
    body: z.object({ shares: z.array(assignmentSchema).max(200) }),
    reply: assignedReply,
  },
} as const satisfies Record<string, Endpoint>;
