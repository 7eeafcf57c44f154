import {
  downloadName,
  endpoints,
  fillPath,
  formParts,
  Refusal,
  type CallOf,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type RefusalCode,
  type ReplyOf,
} from '@pestwork/core';

export interface AnyCall {
  body?: unknown;
  query?: Record<string, string>;
  file?: Uint8Array;
  form?: object;
  [param: string]: unknown;
}

/** What goes on the wire for one call. A FormData body is sent as a multipart upload. */
export function requestFor(endpoint: Pick<Endpoint, 'method' | 'path'>, call: AnyCall, token?: string) {
  const query = new URLSearchParams(Object.entries(call.query ?? {}).filter(([, value]) => value)).toString();
  const isJson = call.body !== undefined && !(call.body instanceof FormData);
  return {
    method: endpoint.method,
    path: fillPath(endpoint.path, call) + (query && `?${query}`),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(call.body) : undefined,
  };
}

function uploadOf(file: Uint8Array, form?: object) {
  const body = new FormData();
  for (const [name, text] of formParts(form)) body.set(name, text);
  body.set('file', new Blob([new Uint8Array(file)]), 'parcels.xlsx');
  return body;
}

type Calls = {
  [Name in EndpointName]: (call?: CallOf<Endpoints[Name]>) => Promise<ReplyOf<Endpoints[Name]>>;
};

/** Every endpoint as a method, and `send` for the raw response. A refusal is thrown. */
export function connect(url: string, token?: string) {
  async function send(endpoint: Pick<Endpoint, 'method' | 'path'>, call: AnyCall = {}) {
    const { path, body, ...request } = requestFor(endpoint, call, token);
    const response = await fetch(url + path, { ...request, body: body ?? (call.body as FormData) });
    if (response.ok) return response;
    const { error, ...beside } = (await response.json()) as { error: { code: RefusalCode; message: string } };
    throw new Refusal(error.code, { ...error, beside });
  }

  const calls = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    async (call?: AnyCall): Promise<unknown> => {
      const response = await send(
        endpoint,
        call?.file ? { ...call, body: uploadOf(call.file, call.form) } : call,
      );
      if (endpoint.download) {
        const fileName = downloadName(response.headers.get('content-disposition') ?? '');
        return { name: fileName, bytes: new Uint8Array(await response.arrayBuffer()) };
      }
      return response.status === 204 ? undefined : response.json();
    },
  ]);
  return { ...(Object.fromEntries(calls) as Calls), send };
}

export type Api = ReturnType<typeof connect>;
