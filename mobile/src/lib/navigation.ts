import type { Point } from '@saleta/core/geo';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';

/** A screen opened from a link has nothing behind it, and goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export async function openDirections({ lat, lng }: Point): Promise<void> {
  if (Platform.OS === 'web')
    window.open(
      `https://www.openstreetmap.org/directions?route=;${lat},${lng}`,
      '_blank',
      'noopener',
    );
  else
    await openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:0,0?q=${lat},${lng}`,
    );
}
