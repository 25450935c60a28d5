import { accountApi } from '@saleta/core/contracts/account';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { pushToken, watchPushTaps } from '../lib/push';
import { useUserId } from '../stores/session';
import { useOnline } from './online';
import { useServices } from './services';

export function usePush(): void {
  const { api } = useServices();
  const userId = useUserId();
  const online = useOnline();

  useEffect(() => {
    async function register(): Promise<void> {
      const token = await pushToken();
      if (token)
        await api.call(accountApi.registerDevice, {
          body: { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
        });
    }
    // The app works without push, and tries again at the next launch or reconnection.
    if (userId && online) register().catch(() => undefined);
  }, [api, userId, online]);

  useEffect(() => {
    const watching = watchPushTaps((url) => router.push(url));
    return () => void watching.then((stop) => stop());
  }, []);
}
