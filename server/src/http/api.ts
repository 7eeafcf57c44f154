import compress from '@fastify/compress';
import { Refusal } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { BULKY_BYTES } from '../limits/pace';
import { routeModules } from '../routes';
import { requireFewValues } from './list-bounds';
import { senderOf } from './route';

// Fixed, because working them out for each request would show in the cost of a poll.
const apiHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

// Twice as quick as the defaults on a page of parcels, for 6% more bytes.
const zlibOptions = { level: 4, chunkSize: 256 * 1024 };

/** Clients send their JSON content type on calls without a body too. */
function parseJsonBodies(app: FastifyInstance) {
  const { maySend, paceBody, now } = app.services;
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null, undefined);
    const user = request.admitted?.user;
    if (user && !maySend(user.id, bytes.length, now())) return done(new Refusal('sent_too_much'));
    const parseBody = () => void parse(request, bytes.toString(), done);
    if (bytes.length < BULKY_BYTES) parseBody();
    else
      paceBody(senderOf(request), bytes.length)
        .then(() => requireFewValues(bytes))
        .then(parseBody, done);
  });
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, text, done) => {
    const message = 'Send the body as application/json.';
    done(text === '' ? null : new Refusal('invalid_input', { message }), undefined);
  });
}

export async function serveApi(app: FastifyInstance) {
  await app.register(compress, {
    global: false,
    globalDecompression: false,
    encodings: ['gzip'],
    zlibOptions,
  });
  parseJsonBodies(app);
  app.decorateRequest('admitted', null);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(apiHeaders);
    done();
  });
  for (const routes of routeModules) await app.register(async (scope) => routes(scope));
}
