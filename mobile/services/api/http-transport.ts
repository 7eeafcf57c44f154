import { endpoints, fillPath, isRefusalCode, Refusal, type Endpoint } from '@pestwork/core';
import axios, { type AxiosResponse } from 'axios';
import { Unreachable, type AnyCall, type Credentials } from './api-client';
import { outlivePage } from './outlive-page';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Sends one request. `call` holds the path's parameters, `query`, and `body` (JSON or FormData). */
export type HttpTransport = <Data = unknown>(
  endpoint: Endpoint,
  call: AnyCall,
  timeoutMs?: number,
) => Promise<AxiosResponse<Data>>;

const isRecord = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && !!value;

const isJson = (response: AxiosResponse) => String(response.headers['content-type']).includes('json');

function refusalIn(response: AxiosResponse<unknown>, endpoint: Endpoint): Refusal | null {
  if (!isJson(response)) return null;
  const data: unknown = endpoint.download
    ? JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer))
    : response.data;
  if (!isRecord(data)) return null;
  const { error, ...beside } = data;
  if (!isRecord(error) || typeof error.code !== 'string') return null;
  // A newer server may know refusals that this app does not; its own words are shown then.
  return new Refusal(isRefusalCode(error.code) ? error.code : 'invalid_input', {
    message: String(error.message),
    fields: error.fields as Refusal['fields'],
    beside,
  });
}

/** A captive portal or a proxy can answer 200 with a page of its own. */
function isOurReply(response: AxiosResponse<unknown>, endpoint: Endpoint) {
  if (endpoint.download) return String(response.headers['content-type']).includes('spreadsheetml');
  if (!endpoint.reply) return response.status === 204;
  const { data } = response;
  return (
    isRecord(data) &&
    'shape' in endpoint.reply &&
    Object.keys(endpoint.reply.shape as object).some((key) => key in data)
  );
}

export function createHttpTransport(
  baseURL: string,
  { token }: Credentials,
  defaultTimeoutMs = DEFAULT_TIMEOUT_MS,
): HttpTransport {
  const http = axios.create({
    baseURL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  return async <Data>(endpoint: Endpoint, call: AnyCall, timeoutMs = defaultTimeoutMs) => {
    const response = await http
      .request<Data>({
        method: endpoint.method,
        url: fillPath(endpoint.path, call),
        params: call.query,
        data: call.body,
        headers: call.body === undefined ? { 'Content-Type': false } : {},
        timeout: timeoutMs,
        responseType: endpoint.download && 'arraybuffer',
        ...(endpoint === endpoints.sendChanges && outlivePage(call.body)),
      })
      .catch((error: unknown) => {
        throw new Unreachable(String(error));
      });

    if (response.status < 300 && isOurReply(response, endpoint)) return response;
    // A gateway's own 429 is as much a request to wait as ours.
    const refusal =
      refusalIn(response, endpoint) ?? (response.status === 429 ? new Refusal('too_many_tries') : null);
    throw refusal ?? new Unreachable(`Something other than the server answered ${response.status}.`);
  };
}
