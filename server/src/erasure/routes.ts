import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { keepSweeping } from '../projects/sweeper';
import { deleteAccount, finishDeletions } from './delete-account';

export function erasureRoutes(app: FastifyInstance) {
  route(app, endpoints.deleteAccount, deleteAccount);
  keepSweeping(app, finishDeletions);
}
