import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { takeTurn } from '../http/take-turn';
import { createProject } from './create';
import { editProject } from './edit';
import { readProject } from './read';
import { deleteProject, dismissDeletedProject } from './removal';

export function projectRoutes(app: FastifyInstance) {
  route(app, endpoints.createProject, async (context, { body }) => ({
    project: await createProject(context, body),
  }));
  route(app, endpoints.readProject, readProject);
  route(app, endpoints.editProject, async (context, { body }) => ({
    project: await editProject(context, body),
  }));
  route(app, endpoints.deleteProject, (context, { request }) =>
    takeTurn(context, request, () => deleteProject(context)),
  );
  route(app, endpoints.dismissDeletedProject, (context, { params }) =>
    dismissDeletedProject(context, params.deletedId),
  );
}
