import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { stampOf } from '../access/context';
import { listProjects } from '../projects/read';
import { selectNotices } from '../projects/removal-queries';
import { listReceivedInvitations } from '../team/invitations';

export function overviewRoutes(app: FastifyInstance) {
  route(app, endpoints.listProjects, async (context) => ({
    ...stampOf(context),
    projects: await listProjects(context),
    invitations: await listReceivedInvitations(context),
    deletedProjects: await selectNotices(context.database.read, context.user.id),
  }));
}
