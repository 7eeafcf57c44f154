import {
  endpoints,
  fillPath,
  formParts,
  Refusal,
  type CallOf,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type ReplyOf,
} from '@pestwork/core';
import type { FastifyInstance, InjectOptions } from 'fastify';

type Arguments<Name extends EndpointName> =
  object extends CallOf<Endpoints[Name]> ? [call?: CallOf<Endpoints[Name]>] : [call: CallOf<Endpoints[Name]>];

interface AnyCall {
  body?: object;
  query?: Record<string, string>;
  file?: Uint8Array;
  form?: object;
}

function multipart(file: Uint8Array, form?: object) {
  const parts = new FormData();
  for (const [name, text] of formParts(form)) parts.set(name, text);
  parts.set('file', new Blob([new Uint8Array(file)]), 'parcels.xlsx');
  return parts;
}

let addressCount = 0;

/** A client address on a network of its own, from the range kept for documentation. */
export const newAddress = () => `2001:db8:ffff:${(++addressCount % 0x10000).toString(16)}::1`;

/** Calls the app in process, as the holder of a token or as nobody. */
export function clientOf(app: FastifyInstance, token?: string, remoteAddress = newAddress()) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  const inject = (options: InjectOptions) =>
    app.inject({ remoteAddress, ...options, headers: { ...authorization, ...options.headers } });

  /** The raw response. */
  function send<Name extends EndpointName>(name: Name, ...[call]: Arguments<Name>) {
    const { method, path }: Endpoint = endpoints[name];
    const { body, query = {}, file, form, ...params } = (call ?? {}) as AnyCall;
    const payload = file ? multipart(file, form) : body;
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    return inject({ method, url: fillPath(path, params), query: Object.fromEntries(given), payload });
  }

  /** The reply, held to its schema, or a thrown `Refusal`. */
  async function call<Name extends EndpointName>(name: Name, ...args: Arguments<Name>) {
    const response = await send(name, ...args);
    if (response.statusCode >= 400) {
      const { error, ...beside } = response.json();
      throw new Refusal(error.code, { ...error, beside });
    }
    const { reply }: Endpoint = endpoints[name];
    return reply?.parse(response.json()) as ReplyOf<Endpoints[Name]>;
  }

  return { inject, send, call };
}

export type TestClient = ReturnType<typeof clientOf>;
