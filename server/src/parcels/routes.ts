import { endpoints, parcelIdsOf } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { assignShares } from './assign';
import { addParcel, editParcel, removeParcel } from './by-hand';
import { inTurnIfMany } from './in-turn';
import { listParcels } from './sync';

export function parcelRoutes(app: FastifyInstance) {
  route(app, endpoints.listParcels, (context, { query }) => listParcels(context, query));
  route(app, endpoints.addParcel, async (context, { body }) => ({ parcel: await addParcel(context, body) }));
  route(app, endpoints.editParcel, async (context, { params, body }) => ({
    parcel: await editParcel(context, params.parcelId, body),
  }));
  route(app, endpoints.removeParcel, (context, { params }) => removeParcel(context, params.parcelId));
  route(app, endpoints.assignParcels, (context, { body, request }) =>
    inTurnIfMany(body.parcelIds, context, request, () => assignShares(context, { shares: [body] })),
  );
  route(app, endpoints.assignShares, (context, { body, request }) =>
    inTurnIfMany(parcelIdsOf(body.shares), context, request, () => assignShares(context, body)),
  );
}
