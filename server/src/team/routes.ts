import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { declineInvitation, invite, listInvitations, revokeInvitation } from './invitations';
import { joinProject, removeMember } from './membership';

export function teamRoutes(app: FastifyInstance) {
  route(app, endpoints.invite, async (context, { body }) => ({
    invitation: await invite(context, body.email ?? null),
  }));
  route(app, endpoints.listInvitations, listInvitations);
  route(app, endpoints.revokeInvitation, (context, { params }) =>
    revokeInvitation(context, params.invitationId),
  );
  route(app, endpoints.declineInvitation, (context, { params }) =>
    declineInvitation(context, params.invitationId),
  );
  route(app, endpoints.joinProject, async (context, { body, request }) => ({
    project: await joinProject(context, body.code, request.ip),
  }));
  route(app, endpoints.removeMember, (context, { params }) => removeMember(context, params.userId));
}
