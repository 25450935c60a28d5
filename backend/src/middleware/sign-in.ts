import type { Endpoint } from '@saleta/core/contracts/endpoint';
import { type Language, languageOf } from '@saleta/core/wording/language';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { type Caller, callerOfToken } from '../services/accounts/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

/** A hook that runs before the body is read. A token that is sent must be good, even where none is needed. */
export function checkSignIn(
  context: Context,
  access: Endpoint['access'],
): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const { authorization } = request.headers;
    if (access === 'public' || (access === 'optional' && !authorization)) return;
    request.caller = await callerOfToken(context, authorization?.replace(/^Bearer /i, '') ?? '');
  };
}

/** The language that the request asks for or, failing that, the one in the caller's profile. */
export function languageOfRequest({ headers, caller }: FastifyRequest): Language {
  const asked = headers['accept-language'];
  return languageOf(asked && asked !== '*' ? asked : caller?.language);
}
