import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';

export function healthRoutes(app: FastifyInstance) {
  route(app, endpoints.checkHealth, async ({ database, now }) => ({
    serverTime: now,
    databaseId: await database.check(),
  }));
}
