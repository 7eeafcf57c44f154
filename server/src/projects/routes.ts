import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { createProject } from './create';
import { deleteProject, editProject } from './edit';
import { readProject } from './read';

export function projectRoutes(app: FastifyInstance) {
  route(app, endpoints.createProject, async (context, { body }) => ({
    project: await createProject(context, body),
  }));
  route(app, endpoints.readProject, readProject);
  route(app, endpoints.editProject, async (context, { body }) => ({
    project: await editProject(context, body),
  }));
  route(app, endpoints.deleteProject, deleteProject);
}
