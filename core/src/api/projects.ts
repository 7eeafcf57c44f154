import { z } from 'zod';
import { limits } from '../limits';
import type { Progress } from '../rules/progress';
import { isUnfinished, roles, statuses } from '../rules/transitions';
import type { Endpoint } from './endpoint';
import {
  dayField,
  daysInOrder,
  idField,
  optionalText,
  requiredText,
  restoreSchema,
  serverStampSchema,
} from './fields';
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
  restore: restoreSchema.nullish().describe('The latest restore of the database since the project was made'),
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
    parcelIds: z.array(idField).max(limits.parcelsPerProject).optional().describe('Only these of them'),
    withTeam: z.boolean().describe('Also copy the members and their assignments'),
    keepExclusions: z.boolean().default(true).describe('Excluded parcels stay excluded, with their reasons'),
  })
  .check(daysInOrder('startDate', 'endDate'));
export type NextRound = z.infer<typeof nextRoundSchema>;

export const deletedProjectSchema = z.object({ id: z.string(), name: z.string(), deletedAt: z.string() });
export type DeletedProject = z.infer<typeof deletedProjectSchema>;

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
      deletedProjects: z
        .array(deletedProjectSchema)
        .describe('Deleted by their owners, until you dismiss them'),
    }),
  },
  dismissDeletedProject: {
    method: 'DELETE',
    path: '/me/deleted-projects/:deletedId',
    access: 'signed_in',
    summary: 'Stop being told that this project was deleted.',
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
    body: z.object({
      code: requiredText(32),
      invitationId: idField
        .optional()
        .describe('The invitation being accepted; a code of another project is then refused'),
    }),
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
    summary: 'Copy the project with new dates, and its parcels with their details but not their work.',
    body: nextRoundSchema,
    reply: projectReply.extend({
      otherChoices: z
        .boolean()
        .describe('This requestId had already made the project, with other parcels, team or exclusions'),
    }),
  },
} as const satisfies Record<string, Endpoint>;
