import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { SCREENS_PATH } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** Leaflet fills `{s}` with a subdomain. */
const tileSource = (mapTileUrl: string) => mapTileUrl.split('/', 3).join('/').replace('{s}', '*');

export async function serveWebApp(
  app: FastifyInstance,
  { webDir, mapTileUrl, mapAttribution }: Pick<Settings, 'webDir' | 'mapTileUrl' | 'mapAttribution'>,
) {
  const tileSources = mapTileUrl ? [tileSource(mapTileUrl)] : [];
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults would upgrade requests to HTTPS, which a server on an office network lacks.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tileSources],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    // Tile servers ask to know which site is calling.
    referrerPolicy: { policy: 'strict-origin' },
  });

  app.get('/web-settings.json', (_request, reply) =>
    reply
      .header('cache-control', 'no-cache')
      .send({ mapTileUrl: mapTileUrl ?? null, tileAttribution: mapAttribution ?? null }),
  );
  if (!webDir) return;

  await app.register(staticFiles, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const caching = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      void response.setHeader('cache-control', caching);
      void response.setHeader('vary', 'accept-encoding');
    },
  });
  app.get(`/${SCREENS_PATH}/*`, (_request, reply) => reply.sendFile('index.html'));
  // The service worker keeps the page with its content policy, and imports this to learn when that has changed.
  app.get('/page-policy.js', (_request, reply) =>
    reply
      .type('text/javascript')
      .header('cache-control', 'no-cache')
      .send(`self.PAGE_POLICY = ${JSON.stringify(tileSources.join())};`),
  );
}
