import { z } from 'zod';
import { DELETED_PILOT } from '../rules/groupings';
import { statuses } from '../rules/transitions';
import type { Endpoint } from './endpoint';
import { dayField, daysInOrder, idField } from './fields';

export const logActions = [
  'create_project',
  'edit_project',
  'import',
  'add_parcel',
  'edit_parcel',
  'remove_parcel',
  'assign',
  'status_change',
  'note',
  'correction',
  'refused_completion',
  'accept_completion',
  'dismiss_completion',
  'reset_request',
  'accept_reset',
  'dismiss_reset',
  'reopen_decision',
  'invite',
  'revoke_invitation',
  'join',
  'leave',
  'remove_member',
  'export',
  'report',
  'restore',
] as const;
export type LogAction = (typeof logActions)[number];

export const historyEntrySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  action: z.enum(logActions),
  userId: z.string().nullable().describe('Null once the account is deleted, and for a restore'),
  userName: z.string().nullable(),
  parcelId: z.string().nullable(),
  parcelCode: z.string().nullable().describe('As it was then'),
  parcelAddress: z.string().nullable().describe('As it is now, or was when the parcel was removed'),
  fromStatus: z.enum(statuses).nullable(),
  toStatus: z.enum(statuses).nullable(),
  reason: z.string().nullable(),
  note: z.string().nullable(),
  aircraftId: z.string().nullable(),
  completedAt: z.string().nullable().describe('When the spraying that a correction records was done'),
  subjectId: z
    .string()
    .nullable()
    .describe('The member who was assigned, removed or credited, or whose record was settled'),
  subjectName: z.string().nullable(),
  subjectDeleted: z.boolean().describe('There was such a member, and their account is deleted'),
  count: z.number().nullable().describe('Parcels imported, assigned or reported; rows exported'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  clientTime: z.string().describe('When it was done. For a restore, when the backup was made'),
  serverTime: z.string().describe('When it was recorded'),
  timeAdjusted: z.boolean().describe("The phone's time could not be believed, so clientTime is the server's"),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const alwaysAboutSomeone: readonly LogAction[] = [
  'accept_completion',
  'dismiss_completion',
  'accept_reset',
  'dismiss_reset',
  'reopen_decision',
  'remove_member',
];

/** Tells an assignment to nobody from one to an account since deleted, which is stored as `DELETED_PILOT`. */
export function shownSubject({
  action,
  toStatus,
  subjectId,
}: Pick<HistoryEntry, 'action' | 'toStatus' | 'subjectId'>) {
  const hadSubject =
    alwaysAboutSomeone.includes(action) || (action === 'correction' && toStatus === 'completed');
  const subjectDeleted = subjectId === null ? hadSubject : subjectId === DELETED_PILOT;
  return { subjectId: subjectDeleted ? null : subjectId, subjectDeleted };
}

const filterFields = z.object({
  userId: idField.optional(),
  parcelId: idField.optional(),
  action: z.enum(logActions).optional(),
  from: dayField.optional().describe('First Korean day, by clientTime'),
  to: dayField.optional().describe('Last Korean day'),
});

export const historyFilterSchema = filterFields.check(daysInOrder('from', 'to'));
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

export const historyEndpoints = {
  listHistory: {
    method: 'GET',
    path: '/projects/:projectId/history',
    access: 'member',
    summary: 'A page of the log, newest first in the order recorded. The cursor is null on the last page.',
    query: filterFields.extend({ cursor: z.string().max(200).optional() }).check(daysInOrder('from', 'to')),
    reply: z.object({ entries: z.array(historyEntrySchema), cursor: z.string().nullable() }),
  },
  exportHistory: {
    method: 'GET',
    path: '/projects/:projectId/history.xlsx',
    access: 'member',
    summary: 'The filtered log as a workbook.',
    query: historyFilterSchema,
    download: true,
  },
} as const satisfies Record<string, Endpoint>;
