import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { takeTurn } from '../http/take-turn';
import { startNextRound } from './next-round';

export function roundRoutes(app: FastifyInstance) {
  route(app, endpoints.startNextRound, (context, { body, request }) =>
    takeTurn(context, request, () => startNextRound(context, body)),
  );
}
