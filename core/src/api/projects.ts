import { z } from 'zod';
import { limits } from '../limits';
import type { Progress } from '../rules/progress';
import { isUnfinished, roles, statuses } from '../rules/transitions';
import type { Endpoint } from './endpoint';
import { dayField, daysInOrder, idField, optionalText, requiredText, serverStampSchema } from './fields';
import { memberSchema, receivedInvitationSchema } from './team';

export const projectTypes = ['joint', 'individual'] as const;
export type ProjectType = (typeof projectTypes)[number];

export const projectSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  type: z.enum(projectTypes),
  crop: z.string().nullable(),
  startDate: z.string(),
  endDate: z.string(),
  defaultPesticide: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  role: z.enum(roles),
  parcelCount: z.number(),
  totalAreaM2: z.number(),
  percentCompleted: z.number(),
  unfinishedCount: z.number().describe('Parcels that are neither completed nor excluded'),
  toDecide: z.number().describe('Refused completions and reset requests that wait; 0 for a member'),
});
export type Project = z.infer<typeof projectSchema>;

export type ProjectFigures = Pick<
  Project,
  'parcelCount' | 'totalAreaM2' | 'percentCompleted' | 'unfinishedCount'
>;

export const projectFiguresOf = ({
  parcelCount,
  totalAreaM2,
  percentCompleted,
  byStatus,
}: Progress): ProjectFigures => ({
  parcelCount,
  totalAreaM2,
  percentCompleted,
  unfinishedCount: statuses.filter(isUnfinished).reduce((sum, status) => sum + byStatus[status].count, 0),
});

export const projectDetailSchema = z.object({
  project: projectSchema,
  members: z.array(memberSchema).describe('The owner first, then by joining time'),
  formerMembers: z.array(memberSchema.pick({ userId: true, displayName: true })),
});
export type ProjectDetail = z.infer<typeof projectDetailSchema>;

const projectFields = z.object({
  name: requiredText(limits.shortText),
  type: z.enum(projectTypes),
  crop: optionalText(limits.shortText),
  startDate: dayField,
  endDate: dayField,
  defaultPesticide: optionalText(limits.shortText),
});

/** Also run on the merged dates of an edit that sends only one of them. */
export const projectDatesSchema = projectFields
  .pick({ startDate: true, endDate: true })
  .check(daysInOrder('startDate', 'endDate'));

const requestId = idField.optional().describe('Sending the same one again returns the first project');

export const newProjectSchema = projectFields
  .extend({ requestId })
  .check(daysInOrder('startDate', 'endDate'));

export const nextRoundSchema = projectFields
  .pick({ name: true, startDate: true, endDate: true })
  .extend({
    requestId,
    parcels: z.enum(['all', 'unfinished']),
    withTeam: z.boolean().describe('Also copy the members and their assignments'),
  })
  .check(daysInOrder('startDate', 'endDate'));

export const projectReply = z.object({ project: projectSchema });

export const projectEndpoints = {
  listProjects: {
    method: 'GET',
    path: '/projects',
    access: 'signed_in',
    summary: 'Your projects, newest first, and the invitations that wait for your address.',
    reply: serverStampSchema.extend({
      projects: z.array(projectSchema),
      invitations: z.array(receivedInvitationSchema),
    }),
  },
  createProject: {
    method: 'POST',
    path: '/projects',
    access: 'signed_in',
    summary: 'Create a project that you own.',
    body: newProjectSchema,
    reply: projectReply,
  },
  joinProject: {
    method: 'POST',
    path: '/join',
    access: 'signed_in',
    summary: 'Join with a code. Joining a project that you are in changes nothing.',
    body: z.object({ code: requiredText(32) }),
    reply: projectReply,
  },
  readProject: {
    method: 'GET',
    path: '/projects/:projectId',
    access: 'member',
    summary: 'A project with its people.',
    reply: projectDetailSchema,
  },
  editProject: {
    method: 'PATCH',
    path: '/projects/:projectId',
    access: 'owner',
    summary: 'Change the fields that are sent.',
    body: projectFields.partial(),
    reply: projectReply,
  },
  deleteProject: {
    method: 'DELETE',
    path: '/projects/:projectId',
    access: 'owner',
    summary: 'Delete the project for all members.',
  },
  startNextRound: {
    method: 'POST',
    path: '/projects/:projectId/next-round',
    access: 'owner',
    summary: 'Copy the project with new dates and its parcels pending again.',
    body: nextRoundSchema,
    reply: projectReply,
  },
} as const satisfies Record<string, Endpoint>;
