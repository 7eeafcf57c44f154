import { fairShares, Refusal } from '@pestwork/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { defaultPasswordCost, type PasswordCost } from './access/secrets';
import type { Database } from './database/database';
import { serveApi } from './http/api';
import { faultOf, routeOf, sendError } from './http/errors';
import { serveWebApp } from './http/web';
import { createShares } from './limits/shares';
import type { Settings } from './settings';

const REQUEST_TIMEOUT_MS = 300_000;

export interface AppOptions extends Pick<
  Settings,
  'webDir' | 'mapTileUrl' | 'mapAttribution' | 'trustProxy'
> {
  database: Database;
  /** The server's clock, in milliseconds. */
  now?: () => number;
  passwordCost?: PasswordCost;
  /** Where failures are logged; standard error by default. */
  log?: { write(line: string): void };
  /** Runs before any route is added, for a plugin or hook that must see them all. */
  beforeRoutes?: (app: FastifyInstance) => unknown;
}

/** The caller owns the database, and closes it after the app. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, now = Date.now, passwordCost = defaultPasswordCost, trustProxy = 0 } = options;
  const app = Fastify({
    logger: {
      level: 'warn',
      stream: options.log ?? process.stderr,
      serializers: { err: faultOf, req: (request) => ({ route: routeOf(request) }) },
    },
    // A child logger for each request would only add its id, at a cost to every poll.
    childLoggerFactory: (logger) => logger,
    bodyLimit: fairShares.requestBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: Array.isArray(trustProxy) ? trustProxy : (_address, hop) => hop < trustProxy,
    frameworkErrors: sendError,
  });
  app.decorate('services', { database, now, ...createShares(passwordCost) });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', { message: 'There is nothing at this address.' });
  });

  await options.beforeRoutes?.(app);
  await app.register(serveApi);
  const { webDir, mapTileUrl, mapAttribution } = options;
  const webSettings = { webDir, mapTileUrl, mapAttribution };
  await app.register(serveWebApp, webSettings);
  await app.ready();
  return app;
}
