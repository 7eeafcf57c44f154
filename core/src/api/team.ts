import { z } from 'zod';
import { roles } from '../rules/transitions';
import type { Endpoint } from './endpoint';
import { emailField, phoneLatField, phoneLngField, requiredText } from './fields';

export const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  organisation: z.string().nullable(),
  role: z.enum(roles),
  joinedAt: z.string(),
  online: z.boolean().describe('Had this project open within the last 2 minutes'),
});
export type Member = z.infer<typeof memberSchema>;

export const invitationSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  email: z.string().nullable().describe('Null for a shared code'),
  code: z.string(),
  status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
  expiresAt: z.string(),
  createdBy: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** An address proves nothing, so its holder sees no more than this until they give the code. */
export const receivedInvitationSchema = z.object({
  id: z.string(),
  projectName: z.string(),
  inviterName: z.string(),
});
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const positionSchema = z.object({
  lat: phoneLatField,
  lng: phoneLngField,
  accuracyM: z.number().min(0).max(1e7),
  heading: z.number().min(0).max(360).nullish(),
});
export type Position = z.infer<typeof positionSchema>;

export const memberLocationSchema = positionSchema.extend({
  userId: z.string(),
  displayName: z.string(),
  updatedAt: z.string(),
});
export type MemberLocation = z.infer<typeof memberLocationSchema>;

const locationsReply = z.object({ locations: z.array(memberLocationSchema), serverTime: z.string() });

export const teamEndpoints = {
  invite: {
    method: 'POST',
    path: '/projects/:projectId/invitations',
    access: 'owner',
    summary: 'Invite one address, or get a shared code. One that is still pending is returned again.',
    body: z.object({ email: emailField.nullish() }),
    reply: z.object({ invitation: invitationSchema }),
  },
  listInvitations: {
    method: 'GET',
    path: '/projects/:projectId/invitations',
    access: 'owner',
    summary: 'The invitations that still work.',
    reply: z.object({ invitations: z.array(invitationSchema) }),
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/projects/:projectId/invitations/:invitationId',
    access: 'owner',
    summary: 'Stop an invitation from working. Refused if its addressee has joined.',
  },
  declineInvitation: {
    method: 'DELETE',
    path: '/me/invitations/:invitationId',
    access: 'signed_in',
    summary: 'Take an invitation to your address off your list. Its code still works.',
  },
  previewJoin: {
    method: 'POST',
    path: '/join/preview',
    access: 'signed_in',
    summary: 'Name the project that a code leads to, without joining. A wrong code counts as a failed join.',
    body: z.object({ code: requiredText(32) }),
    reply: receivedInvitationSchema
      .omit({ id: true })
      .extend({ projectId: z.string().nullable().describe('Given if you are a member already') }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/projects/:projectId/members/:userId',
    access: 'member',
    summary: 'Leave, with your own id. Only the owner can remove someone else.',
  },
  sendPosition: {
    method: 'PUT',
    path: '/projects/:projectId/location',
    access: 'member',
    summary: 'Replace your position, and get the positions as the GET gives them.',
    body: positionSchema,
    reply: locationsReply,
  },
  withdrawPosition: {
    method: 'DELETE',
    path: '/projects/:projectId/location',
    access: 'member',
    summary: "Take your position off the team's maps.",
  },
  listPositions: {
    method: 'GET',
    path: '/projects/:projectId/locations',
    access: 'member',
    summary: 'The positions of the last 2 minutes, yours included.',
    reply: locationsReply,
  },
} as const satisfies Record<string, Endpoint>;
