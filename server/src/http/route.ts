import {
  endpoints,
  idField,
  parseInput,
  type Access,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
} from '@pestwork/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../database/database';
import { admit, type PathParams } from '../access/admit';
import type { Context, ProjectContext, UserContext } from '../access/context';
import { networkOf } from '../limits/client';
import type { Shares } from '../limits/shares';
import { requireBoundedLists } from './list-bounds';

/** Smaller replies are sent as they are: compressing them costs more than it saves. */
const COMPRESS_FROM_LENGTH = 8192;

/** These cost little, and less still when many arrive together, so they are not spread out. */
const fieldCalls = new Set<Endpoint>([
  endpoints.listParcels,
  endpoints.changeStatus,
  endpoints.listPositions,
  endpoints.sendPosition,
]);

declare module 'fastify' {
  interface FastifyInstance {
    services: { database: Database; now: () => number } & Shares;
  }
  interface FastifyRequest {
    admitted: (Context & Partial<UserContext>) | null;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

interface Contexts extends Record<Access, Context> {
  signed_in: UserContext;
  member: ProjectContext;
  owner: ProjectContext;
}

interface Input<E extends Endpoint> {
  params: ParamsOf<E>;
  body: BodyOf<E>;
  query: QueryOf<E>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** An endpoint with no `reply` answers 204, unless its handler returns `reply.send(file)`. */
type Handler<E extends Endpoint> = (
  context: Contexts[E['access']],
  input: Input<E>,
) => Promise<ReplyOf<E>> | ReplyOf<E> | Promise<FastifyReply> | FastifyReply;

/** Something that is not an id names nothing, and must not reach the database. */
function blankMalformedIds(params: PathParams) {
  for (const name in params) if (!idField.safeParse(params[name]).success) params[name] = '';
  return params;
}

export const senderOf = (request: FastifyRequest) => request.admitted?.user?.id ?? networkOf(request.ip);

/** Registers an endpoint. Its access rule is enforced before the body is read, then its input is parsed. */
export function route<E extends Endpoint>(app: FastifyInstance, endpoint: E, handler: Handler<E>) {
  const { access, method } = endpoint;
  const { database, now, paceBurst, paceReply } = app.services;

  app.route<{ Params: PathParams }>({
    method,
    url: endpoint.path,
    config: { endpoint },
    async onRequest(request) {
      const context = { database, now: new Date(now()).toISOString() };
      const params = blankMalformedIds(request.params);
      const { authorization } = request.headers;
      request.admitted =
        access === 'public'
          ? context
          : await admit(context, { access, authorization, params, isPoll: method === 'GET' });
    },
    async handler(request, reply) {
      if (!fieldCalls.has(endpoint)) await paceBurst(senderOf(request));
      if (endpoint.body) requireBoundedLists(endpoint.body, request.body);
      const body = endpoint.body && parseInput(endpoint.body, request.body ?? {});
      const query = endpoint.query && parseInput(endpoint.query, request.query);
      const input = { params: request.params, body, query, request, reply } as Input<E>;
      const answer = () => handler(request.admitted as Contexts[E['access']], input);
      if (!endpoint.reply) {
        await answer();
        return reply.sent ? reply : reply.code(204).send();
      }

      const makeJson = async () => JSON.stringify(await answer());
      const json = await (method === 'GET'
        ? paceReply(senderOf(request) + endpoint.path, makeJson)
        : makeJson());
      reply.type('application/json; charset=utf-8');
      if (json.length < COMPRESS_FROM_LENGTH) return json;
      reply.compress(json);
      return reply;
    },
  });
}
