import type { Point } from '@saleta/core/geo';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** The device's position, or null if it is denied or can't be had. */
export async function devicePosition(need: 'rough' | 'exact'): Promise<Point | null> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return null;
    const recent =
      need === 'rough' ? await getLastKnownPositionAsync({ maxAge: 5 * 60_000 }) : null;
    const { coords } =
      recent ??
      (await getCurrentPositionAsync({
        accuracy: need === 'rough' ? Accuracy.Balanced : Accuracy.High,
      }));
    const digits = need === 'rough' ? 3 : 6;
    return {
      lat: Number(coords.latitude.toFixed(digits)),
      lng: Number(coords.longitude.toFixed(digits)),
    };
  } catch {
    return null;
  }
}
