import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';
import { config } from '../lib/config';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import type { Api } from './api';
import { createHttpApi } from './http-api';
import { LiveConnection } from './live-connection';
import { type PaymentService, serverPayments } from './payments';
import { webSocketOpener } from './socket';

export interface Services {
  api: Api;
  live: LiveConnection;
  payments: PaymentService;
}

/** The real services. An entry point that has a payment provider hands in its form. */
export function createServices(PaymentForm: PaymentService['Form'] = null): Services {
  if (!config.apiUrl)
    throw new Error("Build the app with SALETA_API_URL set to the server's address.");
  const device = [Platform.OS === 'web' ? 'Web' : modelName, osName]
    .filter(Boolean)
    .join(', ')
    .replace(/[^ -~]/g, '');
  const api = createHttpApi({
    baseUrl: config.apiUrl,
    headers: () => ({ 'accept-language': usePreferences.getState().language, 'x-device': device }),
    getSession: () => useSession.getState().session,
    setSession: (session) => void useSession.setState({ session }),
  });
  return {
    api,
    live: new LiveConnection(webSocketOpener(config.apiUrl)),
    payments: serverPayments(api, PaymentForm),
  };
}
