import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { createWriteProbe } from './probe';

export function healthRoutes(app: FastifyInstance) {
  const requireWritable = createWriteProbe();

  route(app, endpoints.checkHealth, async (context) => {
    await requireWritable(context);
    return { serverTime: context.now, databaseId: await context.database.check() };
  });
}
