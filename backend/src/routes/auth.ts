import { authApi } from '@saleta/core/contracts/auth';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { confirmReset, requestReset } from '../services/accounts/passwords';
import { endSession, refreshSession, revokeSession } from '../services/accounts/sessions';
import { type Origin, signIn, signUp } from '../services/accounts/sign-in';
import type { Serve } from './serve';

function originOf({ ip, headers }: FastifyRequest): Origin {
  return { address: ip, device: String(headers['x-device'] ?? '').slice(0, 80) || null };
}

export function authRoutes(serve: Serve, context: Context): void {
  serve(authApi.signUp, ({ body, language, request }) =>
    signUp(context, { ...body, language: body.language ?? language }, originOf(request)),
  );
  serve(authApi.signIn, ({ body, request }) => signIn(context, body, originOf(request)));
  serve(authApi.refresh, ({ body }) => refreshSession(context, body.refreshToken));
  serve(authApi.signOut, ({ caller }) => endSession(context, caller.id, caller.sessionId));
  serve(authApi.revoke, ({ body }) => revokeSession(context, body.refreshToken));
  serve(authApi.requestReset, ({ body, request }) => requestReset(context, body.email, request.ip));
  serve(authApi.confirmReset, ({ body, request }) => confirmReset(context, body, request.ip));
}
