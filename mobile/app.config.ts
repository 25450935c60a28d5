import type { ExpoConfig } from 'expo/config';

const env: Record<string, string | undefined> = process.env;
const appId = env.SALETA_APP_ID ?? 'br.com.saleta.app';
const build = Number(env.SALETA_BUILD_NUMBER ?? 1);

/** Written so that it also resolves from a sibling project that reuses this config. */
const asset = (name: string): string => `../mobile/assets/${name}`;

const config: ExpoConfig = {
  name: 'Saleta',
  slug: 'saleta',
  scheme: 'saleta',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  locales: { 'pt-BR': asset('permissions.pt-BR.json') },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(build),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    versionCode: build,
    googleServicesFile: env.SALETA_GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: asset('icon-foreground.png'),
      monochromeImage: asset('icon-foreground.png'),
      backgroundColor: '#c2410c',
    },
  },
  web: { output: 'single', favicon: asset('splash.png') },
  experiments: { baseUrl: env.SALETA_WEB_BASE ?? '' },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    [
      'expo-splash-screen',
      {
        image: asset('splash.png'),
        imageWidth: 120,
        backgroundColor: '#f1f5f9',
        dark: { backgroundColor: '#0f172a' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Saleta uses your location to show spaces near you and to place your own space on the map.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Saleta uses the photos you choose for your profile and your spaces.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: asset('notification.png'), color: '#c2410c' }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
  extra: {
    eas: { projectId: env.EXPO_PROJECT_ID },
    googleMaps: {
      android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
    },
    apiUrl: env.SALETA_API_URL,
    tileUrl: env.SALETA_TILE_URL,
    tileCredit: env.SALETA_TILE_CREDIT,
  },
};

export default config;
