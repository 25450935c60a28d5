import { type SignedIn, authApi } from '@saleta/core/contracts/auth';
import type { Endpoint } from '@saleta/core/contracts/endpoint';
import { Problem, isProblem } from '@saleta/core/problem';
import type { Session } from '../stores/session';
import type { Api } from './api';
import { type Parts, exchange } from './transport';

export interface HttpSettings {
  baseUrl: string;
  headers: () => Record<string, string>;
  getSession: () => Session | null;
  setSession: (session: Session | null) => void;
}

export function createHttpApi({ baseUrl, headers, getSession, setSession }: HttpSettings): Api {
  let refreshing: Promise<void> | undefined;

  /** Only the server's refusal ends a sign-in. Being offline never does. */
  async function refresh({ userId, refreshToken }: Session): Promise<void> {
    const stillCurrent = (): boolean => getSession()?.refreshToken === refreshToken;
    try {
      const renewed = (await exchange(baseUrl, authApi.refresh, {
        body: { refreshToken },
      })) as SignedIn;
      if (stillCurrent())
        setSession({ userId, token: renewed.token, refreshToken: renewed.refreshToken });
    } catch (error) {
      if (!isProblem(error, 'unauthenticated')) throw error;
      if (stillCurrent()) setSession(null);
    }
  }

  function sendAs(session: Session | null, endpoint: Endpoint, parts: Parts): Promise<unknown> {
    return exchange(baseUrl, endpoint, {
      ...parts,
      headers: {
        ...headers(),
        ...parts.headers,
        ...(session && { authorization: `Bearer ${session.token}` }),
      },
    });
  }

  async function send<Reply>(endpoint: Endpoint, parts: Parts): Promise<Reply> {
    const began = endpoint.access === 'public' ? null : getSession();
    if (!began) return (await sendAs(null, endpoint, parts)) as Reply;

    /** A reply that comes after its sign-in has ended is dropped. */
    const sameUser = (): Session => {
      const session = getSession();
      if (session?.userId !== began.userId) throw new Problem('unauthenticated');
      return session;
    };
    const reply = await sendAs(began, endpoint, parts).catch(async (error: unknown) => {
      if (!isProblem(error, 'unauthenticated')) throw error;
      if (sameUser().refreshToken === began.refreshToken)
        await (refreshing ??= refresh(sameUser()).finally(() => (refreshing = undefined)));
      return sendAs(sameUser(), endpoint, parts);
    });
    sameUser();
    return reply as Reply;
  }

  return {
    call: (endpoint, request) => send(endpoint, request as Parts),
    upload: (endpoint, request, file) => send(endpoint, { ...(request as Parts), file }),
    download: (endpoint, request) => send(endpoint, request as Parts),
  };
}
