import {
  type DeletionCheck,
  type SessionView,
  type User,
  accountApi,
} from '@saleta/core/contracts/account';
import { type QueryClient, type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import { blobAt } from '../lib/files';
import { cropPhoto, pickPhotos } from '../lib/photos';
import { type Preferences, usePreferences } from '../stores/preferences';
import { useSession, useUserId } from '../stores/session';
import { type Action, itemsOf, keyOf, markStale, useAction, useRead, useShare } from './calls';
import { useServices } from './services';

export const keepUser = (client: QueryClient, user: User): void =>
  void client.setQueryData(keyOf('account', accountApi.get, {}), user);

export const useMe = (): UseQueryResult<User> => useRead('account', accountApi.get, {});
export const useSessions = (): UseQueryResult<SessionView[]> =>
  useRead('account', accountApi.sessions, {}, { select: itemsOf, staleTime: 0 });
export const useDeletionCheck = (): UseQueryResult<DeletionCheck> =>
  useRead('hosting', accountApi.deletionCheck, {}, { staleTime: 0 });

export const useUpdateProfile = (): Action<typeof accountApi.update> =>
  useAction(accountApi.update, ['hosting', 'spaces'], keepUser);
export const useRemoveProfilePhoto = (): Action<typeof accountApi.removePhoto> =>
  useAction(accountApi.removePhoto, ['spaces'], keepUser);
export const useResendCode = (): Action<typeof accountApi.resendCode> =>
  useAction(accountApi.resendCode, []);
export const useChangeEmail = (): Action<typeof accountApi.changeEmail> =>
  useAction(accountApi.changeEmail, []);
export const useVerifyEmail = (): Action<typeof accountApi.verifyEmail> =>
  useAction(accountApi.verifyEmail, [], keepUser);
export const useChangePassword = (): Action<typeof accountApi.changePassword> =>
  useAction(accountApi.changePassword, []);
export const useEndSession = (): Action<typeof accountApi.endSession> =>
  useAction(accountApi.endSession, ['account']);
export const useDeleteAccount = (): Action<typeof accountApi.remove> =>
  useAction(accountApi.remove, ['hosting'], () => void useSession.setState({ session: null }));

export function useExportData(): () => Promise<void> {
  const share = useShare(accountApi.exportData);
  return () => share({}, 'saleta-data.json');
}

export function useChooseProfilePhoto(): () => Promise<void> {
  const { api } = useServices();
  const client = useQueryClient();
  return async () => {
    const [uri] = await pickPhotos(1);
    if (uri)
      keepUser(
        client,
        await api.upload(accountApi.setPhoto, {}, await blobAt(await cropPhoto(uri, 1))),
      );
    markStale(client, ['spaces']);
  };
}

/** Sets the language or theme on this device and, for a signed-in user, in her profile first. */
export function useSetAppearance(): (choice: Partial<Omit<Preferences, 'mode'>>) => Promise<void> {
  const client = useQueryClient();
  const userId = useUserId();
  const update = useUpdateProfile();
  return async (choice) => {
    if (userId) await update({ body: choice });
    usePreferences.setState(choice);
    if (choice.language) markStale(client, ['availability', 'hosting', 'legal']);
  };
}

export function useSwitchMode(): (mode: Preferences['mode']) => Promise<void> {
  const me = useMe().data;
  const update = useUpdateProfile();
  return async (mode) => {
    if (mode === 'host' && me?.isHost === false) await update({ body: { isHost: true } });
    usePreferences.setState({ mode });
  };
}
