import { type SignedIn, authApi } from '@saleta/core/contracts/auth';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { keepUser } from './account';
import { type Action, useAction } from './calls';
import { useOnline } from './online';
import { useServices } from './services';

function begin(client: QueryClient, { token, refreshToken, user }: SignedIn): void {
  usePreferences.setState({ language: user.language, theme: user.theme });
  useSession.setState({ session: { userId: user.id, token, refreshToken } });
  keepUser(client, user);
}

export const useSignIn = (): Action<typeof authApi.signIn> => useAction(authApi.signIn, [], begin);
export const useSignUp = (): Action<typeof authApi.signUp> => useAction(authApi.signUp, [], begin);
export const useRequestReset = (): Action<typeof authApi.requestReset> =>
  useAction(authApi.requestReset, []);
export const useConfirmReset = (): Action<typeof authApi.confirmReset> =>
  useAction(authApi.confirmReset, []);

/** Signs out here at once, offline too. `useSignOutDelivery` then tells the server. */
export function signOut(): void {
  useSession.setState(({ session, toRevoke }) => ({
    session: null,
    toRevoke: session ? [...toRevoke, session.refreshToken] : toRevoke,
  }));
}

const RETRY_MS = 20_000;

export function useSignOutDelivery(): void {
  const { api } = useServices();
  const online = useOnline();
  const refreshToken = useSession((state) => state.toRevoke[0]);
  useEffect(() => {
    if (!online || !refreshToken) return undefined;
    const delivered = (): unknown =>
      useSession.setState(({ toRevoke }) => ({
        toRevoke: toRevoke.filter((token) => token !== refreshToken),
      }));
    const deliver = (): void =>
      void api.call(authApi.revoke, { body: { refreshToken } }).then(delivered, () => undefined);
    deliver();
    const timer = setInterval(deliver, RETRY_MS);
    return () => clearInterval(timer);
  }, [api, online, refreshToken]);
}
