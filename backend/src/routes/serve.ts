import type {} from '@fastify/swagger';
import type { Endpoint, ParsedOf, ReplyOf } from '@saleta/core/contracts/endpoint';
import { errorReply } from '@saleta/core/contracts/errors';
import type { Language } from '@saleta/core/wording/language';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { checkSignIn, languageOfRequest } from '../middleware/sign-in';
import type { Caller } from '../services/accounts/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/** A file with a name is saved by the browser. One without is a photo, which never changes. */
interface Download {
  content: string | Buffer;
  name?: string;
}

type Input<E extends Endpoint> = ParsedOf<E> & {
  caller: E['access'] extends 'user' ? Caller : Caller | undefined;
  language: Language;
  request: FastifyRequest;
};

type Handler<E extends Endpoint> = (
  input: Input<E>,
) => Promise<E extends { download: string } ? Download : ReplyOf<E>>;

export type Serve = <E extends Endpoint>(endpoint: E, handler: Handler<E>) => void;

function schemaOf(
  { summary, access, params, query, headers, body, reply, download }: Endpoint,
  tag: string,
): FastifySchema {
  const parts = Object.entries({ params, querystring: query, headers, body }).filter(
    ([, schema]) => schema,
  );
  const success = reply ? { 200: reply } : download ? {} : { 204: z.null() };
  return {
    summary,
    tags: [tag],
    security: access === 'user' ? [{ bearer: [] }] : [],
    ...Object.fromEntries(parts),
    response: { ...success, '4xx': errorReply, '5xx': errorReply },
  };
}

function sendFile(reply: FastifyReply, type: string, { content, name }: Download): FastifyReply {
  if (name) reply.header('content-disposition', `attachment; filename="${name}"`);
  else reply.header('cache-control', 'public, max-age=31536000, immutable');
  return reply.type(name ? `${type}; charset=utf-8` : type).send(content);
}

/** Gives the function that mounts a contract's endpoint, with its sign-in check and its schemas. */
export function serverOf(app: FastifyInstance, context: Context, tag: string): Serve {
  return <E extends Endpoint>(endpoint: E, handler: Handler<E>): void => {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { endpoint },
      schema: schemaOf(endpoint, tag),
      onRequest: [checkSignIn(context, endpoint.access)],
      async handler(request, reply) {
        const { params, query, headers, body, caller } = request;
        const result: unknown = await handler({
          params,
          query,
          headers,
          body,
          caller,
          request,
          language: languageOfRequest(request),
        } as Input<E>);
        reply.header('cache-control', 'no-store');
        if (endpoint.download) return sendFile(reply, endpoint.download, result as Download);
        return endpoint.reply ? reply.send(result) : reply.code(204).send();
      },
    });
  };
}
