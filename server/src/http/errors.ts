import { invalidInput, Refusal } from '@pestwork/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { StorageFailure } from '../database/database';

export const malformedCursor = () =>
  invalidInput([{ path: ['cursor'], message: 'is not one that this server gave' }]);

function toRefusal(error: FastifyError | Refusal) {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status >= 500) return new Refusal('server_fault');
  if (status === 413) return new Refusal('too_large');
  if (status === 403 || status === 404) return new Refusal('not_found');
  const message = status === 415 ? 'Send the body as application/json.' : error.message;
  return new Refusal('invalid_input', { message });
}

/** What failed and where. An error's message and other fields can quote users' data, so they stay out. */
export function faultOf({ name, code, message, stack = '' }: Error & { code?: string }) {
  const frames = stack.replace(message, '').match(/^ +at .*$/gm) ?? [];
  return { type: name, message: code ?? name, stack: frames.join('\n') };
}

/** In place of the address, whose query is users' text. */
export const routeOf = ({ method, routeOptions }: FastifyRequest) => `${method} ${routeOptions.url ?? ''}`;

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) {
    const route = routeOf(request);
    if (error instanceof StorageFailure) request.log.error({ route }, error.detail);
    else request.log.error({ route, err: error }, 'The server failed');
  }
  void reply
    .code(refusal.status)
    .type('application/json; charset=utf-8')
    .send(JSON.stringify(refusal.toReply()));
}
