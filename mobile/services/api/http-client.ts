import { endpoints, type Endpoint, type EndpointName } from '@pestwork/core';
import { clientFrom, type ApiClient } from './api-client';
import type { HttpTransport, RequestOptions } from './http-transport';

// These can carry thousands of parcels over a weak signal.
const PATIENT: RequestOptions = { timeoutMs: 60_000 };
const options: Partial<Record<EndpointName, RequestOptions>> = {
  listParcels: PATIENT,
  assignParcels: PATIENT,
  assignShares: PATIENT,
};

export const createHttpClient = (transport: HttpTransport): ApiClient =>
  clientFrom(async (name, call) => {
    const endpoint: Endpoint = endpoints[name];
    const response = await transport(endpoint, call, options[name]);
    return endpoint.reply ? response.data : undefined;
  });
