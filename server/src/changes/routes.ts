import { endpoints, Refusal } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { stampOf } from '../access/context';
import { route } from '../http/route';
import { applyChanges } from './apply';

export function changeRoutes(app: FastifyInstance) {
  route(app, endpoints.changeStatus, async (context, { params, body }) => {
    const [outcome] = await applyChanges(context, [{ ...body, parcelId: params.parcelId }]);
    if (outcome?.parcel && !outcome.refusal) return { parcel: outcome.parcel };
    throw new Refusal(outcome?.refusal ?? 'not_found', { beside: { parcel: outcome?.parcel ?? undefined } });
  });

  route(app, endpoints.sendChanges, async (context, { body }) => {
    const { databaseId = context.databaseId, changes } = body;
    const outcomes = databaseId === context.databaseId ? await applyChanges(context, changes) : [];
    return { ...stampOf(context), outcomes };
  });
}
