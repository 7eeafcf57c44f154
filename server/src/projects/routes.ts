import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { stampOf } from '../http/context';
import { route } from '../http/route';
import { listReceivedInvitations } from '../team/invitations';
import { createProject } from './create';
import { deleteProject, editProject } from './edit';
import { startNextRound } from './next-round';
import { listProjects, readProject } from './read';

export function projectRoutes(app: FastifyInstance) {
  route(app, endpoints.listProjects, async (context) => ({
    ...stampOf(context),
    projects: await listProjects(context),
    invitations: await listReceivedInvitations(context),
  }));
  route(app, endpoints.createProject, async (context, { body }) => ({
    project: await createProject(context, body),
  }));
  route(app, endpoints.readProject, readProject);
  route(app, endpoints.editProject, async (context, { body }) => ({
    project: await editProject(context, body),
  }));
  route(app, endpoints.deleteProject, deleteProject);
  route(app, endpoints.startNextRound, async (context, { body }) => ({
    project: await startNextRound(context, body),
  }));
}
