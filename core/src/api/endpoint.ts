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
  /** Takes a multipart form in place of `body`: a `file`, and these fields. */
  form?: z.ZodType;
  /** Left out: 204 with no body, unless it is a `download`. */
  reply?: z.ZodType;
  /** Answers with a workbook. */
  download?: true;
}

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Download {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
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

export type ReplyOf<E> = E extends { reply: infer S extends z.ZodType }
  ? z.output<S>
  : E extends { download: true }
    ? Download
    : void;

/** What a caller passes: the path's parameters, with whatever else the endpoint takes. */
export type CallOf<E extends Endpoint, File = Uint8Array> = ParamsOf<E> &
  (E extends { form: infer S extends z.ZodType } ? { file: File; form?: z.input<S> } : unknown) &
  (E extends { body: infer S extends z.ZodType } ? { body: z.input<S> } : unknown) &
  (E extends { query: infer S extends z.ZodType } ? { query?: z.input<S> } : unknown);

export const fillPath = (path: string, params: Record<string, unknown>) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));

/** The text parts of a multipart form. */
export const formParts = (form: object = {}) =>
  Object.entries(form).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, JSON.stringify(value)] as const],
  );

/** The file's name in a Content-Disposition header of this server's. */
export function downloadName(header: string) {
  const [, encoded] = /filename\*=UTF-8''([^;]+)/.exec(header) ?? [];
  const name = encoded ? decodeURIComponent(encoded) : /filename="(.+?)"/.exec(header)?.[1];
  return (name ?? 'workbook.xlsx').replace(/[/\\]/g, '_');
}
