import { geocodeAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

import type { Point } from '@/domain/barcelona';

const PATIENCE_MS = 8000;

/** Null when the phone can't tell: the map then shows the neighbourhood instead. */
export async function locateAddress(address: string): Promise<Point | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // Android's geocoder asks for this permission, although no position is read.
    if (Platform.OS === 'android' && !(await requestForegroundPermissionsAsync()).granted) return null;
    const [match] = await Promise.race([
      geocodeAsync(`${address}, Barcelona, Spain`),
      new Promise<never[]>((resolve) => {
        timer = setTimeout(() => resolve([]), PATIENCE_MS);
      }),
    ]);
    return match ? { lat: match.latitude, lon: match.longitude } : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
