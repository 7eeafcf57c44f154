import { endpoints, type CallOf, type EndpointName, type Endpoints, type ReplyOf } from '@pestwork/core';

/** A file that the user chose, in the form that this platform's FormData uploads. */
export interface PickedFile {
  name: string;
  size?: number;
  part: Blob | { uri: string; name: string; type: string };
}

export type ApiCall<Name extends EndpointName> = CallOf<Endpoints[Name], PickedFile>;
export type ApiReply<Name extends EndpointName> = ReplyOf<Endpoints[Name]>;

/** One method for each endpoint. Each rejects with a `Refusal` or with `Unreachable`. */
export type ApiClient = { [Name in EndpointName]: (call: ApiCall<Name>) => Promise<ApiReply<Name>> };

/** Fixed for the life of a client, so that one account's work never travels under another's token. */
export interface Credentials {
  token: string | null;
}

/** No answer from our server: no signal, a timeout, or someone else's page. The request may have arrived. */
export class Unreachable extends Error {
  constructor(message = 'The server cannot be reached.') {
    super(message);
  }
}

export type AnyCall = Record<string, unknown> & { file?: PickedFile; form?: object };

/** Builds a client whose every method goes through `send`. */
export function clientFrom(send: (name: EndpointName, call: AnyCall) => Promise<unknown>): ApiClient {
  const names = Object.keys(endpoints) as EndpointName[];
  const methods = names.map((name): [string, unknown] => [name, (call: AnyCall) => send(name, call)]);
  return Object.fromEntries(methods) as ApiClient;
}

export const callByName = (api: ApiClient, name: EndpointName, call: AnyCall) =>
  (api[name] as (call: AnyCall) => Promise<unknown>)(call);
