import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { inTurnIfMany } from '../parcels/in-turn';
import { correctRecord } from './correct';

export function correctionRoutes(app: FastifyInstance) {
  route(app, endpoints.correctRecord, (context, { body, request }) =>
    inTurnIfMany(body.parcels, context, request, () => correctRecord(context, body)),
  );
}
