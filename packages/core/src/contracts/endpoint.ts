import type { z } from 'zod';

/** One API call, declared once. The server validates and documents it; the app calls it, typed. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `optional` calls are open to visitors, and show a signed-in host her own drafts too. */
  access: 'public' | 'optional' | 'user';
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Takes a multipart form with one `file`. */
  upload?: true;
  /** With neither this nor `download`, the call answers 204. */
  reply?: z.ZodType;
  /** The media type of the file that it answers with. */
  download?: string;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'headers' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives. */
export type ParsedOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void;

type Fields = Record<string, string | number | undefined>;

/** The request of any endpoint. */
export interface RequestParts {
  params?: Fields;
  query?: Fields;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

/** The path and query string of a request. */
export function pathOf({ path }: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const search = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return (
    path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')) +
    (search.length > 0 ? `?${search.join('&')}` : '')
  );
}
