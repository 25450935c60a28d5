import './global.css';
import './lib/no-eval';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ServicesContext } from './hooks/services';
import type { Services } from './services/services';

void preventAutoHideAsync();

const screens = require.context('./app');

/** The whole app. An entry point hands it its services. */
export function SaletaApp({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={screens} />
    </ServicesContext>
  );
}
