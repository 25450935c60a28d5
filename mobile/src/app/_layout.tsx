import { QueryClientProvider } from '@tanstack/react-query';
import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { AppFrame } from '../components/chrome/AppFrame';
import { SignedInOnly } from '../components/chrome/SignedInOnly';
import { Unloaded } from '../components/ui/Loaded';
import { useSignOutDelivery } from '../hooks/auth';
import { useRestoredCache } from '../hooks/cache';
import { useLiveUpdates } from '../hooks/live';
import { useDeviceSignals } from '../hooks/online';
import { usePush } from '../hooks/push';

const OPEN_TO_VISITORS = new Set([
  '(tabs)',
  '+not-found',
  'sign-in',
  'spaces/[id]',
  'hosts/[id]',
  'legal/[kind]',
  'review',
]);

function guarded({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return OPEN_TO_VISITORS.has(route.name) ? children : <SignedInOnly>{children}</SignedInOnly>;
}

function Screens(): ReactNode {
  useLiveUpdates();
  useSignOutDelivery();
  usePush();
  useEffect(() => void hideSplash(), []);
  return <Stack screenOptions={{ headerShown: false }} screenLayout={guarded} />;
}

export default function RootLayout(): ReactNode {
  useDeviceSignals();
  const client = useRestoredCache();
  return (
    client && (
      <QueryClientProvider client={client}>
        <AppFrame>
          <Screens />
        </AppFrame>
      </QueryClientProvider>
    )
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <View className="flex-1 justify-center">
        <Unloaded query={{ error, data: undefined, isPaused: false, refetch: retry }} />
      </View>
    </AppFrame>
  );
}
