import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface Extra {
  apiUrl?: string;
  tileUrl?: string;
  tileCredit?: string;
  eas?: { projectId?: string };
  googleMaps?: Partial<Record<typeof Platform.OS, boolean>>;
}

const extra: Extra = Constants.expoConfig?.extra ?? {};

/** The build's settings, from app.config.ts. */
export const config = {
  /** The web build talks to the server that served it, unless told otherwise. */
  apiUrl: extra.apiUrl?.replace(/\/$/, '') ?? (Platform.OS === 'web' ? window.location.origin : ''),
  tileUrl: extra.tileUrl,
  tileCredit: extra.tileCredit,
  pushProjectId: extra.eas?.projectId,
  hasGoogleMaps: extra.googleMaps?.[Platform.OS] ?? false,
};
