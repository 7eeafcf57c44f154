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

/** Logs the route and the stack only: an error's other fields, and the request, can hold users' data. */
export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route }, error instanceof StorageFailure ? error.detail : error.stack);
  }
  void reply
    .code(refusal.status)
    .type('application/json; charset=utf-8')
    .send(JSON.stringify(refusal.toReply()));
}
