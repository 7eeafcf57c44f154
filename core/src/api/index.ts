import { accountEndpoints } from './accounts';
import { changeEndpoints } from './changes';
import { correctionEndpoints } from './corrections';
import { decisionEndpoints } from './decisions';
import type { Endpoint } from './endpoint';
import { serverStampSchema } from './fields';
import { historyEndpoints } from './history';
import { importEndpoints } from './import';
import { parcelEndpoints } from './parcels';
import { projectEndpoints } from './projects';
import { reportEndpoints } from './reports';
import { teamEndpoints } from './team';

export * from './accounts';
export * from './changes';
export * from './corrections';
export * from './decisions';
export * from './endpoint';
export * from './fields';
export * from './history';
export * from './import';
export * from './parcel-details';
export * from './parcels';
export * from './problems';
export * from './projects';
export * from './reports';
export * from './team';

/** The JSON API. The server's routes, the HTTP client and the stand-in are all built from this table. */
export const endpoints = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers once the server is ready.',
    reply: serverStampSchema,
  },
  ...accountEndpoints,
  ...projectEndpoints,
  ...parcelEndpoints,
  ...changeEndpoints,
  ...correctionEndpoints,
  ...decisionEndpoints,
  ...teamEndpoints,
  ...historyEndpoints,
  ...importEndpoints,
  ...reportEndpoints,
} as const satisfies Record<string, Endpoint>;

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
