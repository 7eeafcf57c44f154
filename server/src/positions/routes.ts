import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { listPositions, sendPosition, withdrawPosition } from './share';

export function positionRoutes(app: FastifyInstance) {
  route(app, endpoints.sendPosition, (context, { body }) => sendPosition(context, body));
  route(app, endpoints.withdrawPosition, withdrawPosition);
  route(app, endpoints.listPositions, listPositions);
}
