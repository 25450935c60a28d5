import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Explore } from '../../components/explore/Explore';
import { usePreferences } from '../../stores/preferences';

export default function Home(): ReactNode {
  return usePreferences((state) => state.mode) === 'host' ? (
    <Redirect href="/dashboard" />
  ) : (
    <Explore />
  );
}
