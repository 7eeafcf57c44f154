import type { z } from 'zod';

/** `member` and `owner` are roles in the project that the path leads to. */
export type Access = 'public' | 'signed_in' | 'member' | 'owner';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out: 204 with no body, or a workbook. */
  reply?: z.ZodType;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** What a handler receives, after parsing. */
export type BodyOf<E> = E extends { body: infer S extends z.ZodType } ? z.output<S> : undefined;
export type QueryOf<E> = E extends { query: infer S extends z.ZodType } ? z.output<S> : undefined;

export type ReplyOf<E> = E extends { reply: infer S extends z.ZodType } ? z.output<S> : void;

/** What a caller passes: the path's parameters, with `body` and `query` where the endpoint has them. */
export type CallOf<E extends Endpoint> = ParamsOf<E> &
  (E extends { body: infer S extends z.ZodType } ? { body: z.input<S> } : unknown) &
  (E extends { query: infer S extends z.ZodType } ? { query?: z.input<S> } : unknown);

export const fillPath = (path: string, params: Record<string, unknown>) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
