import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { listHistory } from './list';

export function historyRoutes(app: FastifyInstance) {
  route(app, endpoints.listHistory, (context, { query }) => listHistory(context, query));
}
