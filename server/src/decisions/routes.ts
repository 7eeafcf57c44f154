import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { listRefusedCompletions, settleRefusedCompletion } from './refused-completions';

export function decisionRoutes(app: FastifyInstance) {
  route(app, endpoints.listRefusedCompletions, listRefusedCompletions);
  route(app, endpoints.settleRefusedCompletion, (context, { params, body }) =>
    settleRefusedCompletion(context, params.entryId, body.decision),
  );
}
