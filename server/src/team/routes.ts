import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { clientBehind } from '../limits/client';
import { declineInvitation, invite, listInvitations, revokeInvitation } from './invitations';
import { joinProject, previewJoin } from './join';
import { removeMember } from './membership';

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
    project: await joinProject({ ...context, client: clientBehind(request) }, body),
  }));
  route(app, endpoints.previewJoin, (context, { body, request }) =>
    previewJoin({ ...context, client: clientBehind(request) }, body.code),
  );
  route(app, endpoints.removeMember, (context, { params }) => removeMember(context, params.userId));
}
