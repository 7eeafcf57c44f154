import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { startNextRound } from './next-round';

export function roundRoutes(app: FastifyInstance) {
  route(app, endpoints.startNextRound, async (context, { body }) => ({
    project: await startNextRound(context, body),
  }));
}
