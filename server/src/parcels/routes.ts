import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { assignShares } from './assign';
import { addParcel, editParcel, removeParcel } from './by-hand';
import { listParcels } from './sync';

export function parcelRoutes(app: FastifyInstance) {
  route(app, endpoints.listParcels, (context, { query }) => listParcels(context, query.cursor));
  route(app, endpoints.addParcel, async (context, { body }) => ({ parcel: await addParcel(context, body) }));
  route(app, endpoints.editParcel, async (context, { params, body }) => ({
    parcel: await editParcel(context, params.parcelId, body),
  }));
  route(app, endpoints.removeParcel, (context, { params }) => removeParcel(context, params.parcelId));
  route(app, endpoints.assignParcels, (context, { body }) => assignShares(context, [body]));
  route(app, endpoints.assignShares, (context, { body }) => assignShares(context, body.shares));
}
