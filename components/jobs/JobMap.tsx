import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { Txt } from '@/components/ui/Txt';
import { colors, corner, wash } from '@/constants/theme';
import { areaName } from '@/domain/areas';
import type { JobPlace } from '@/domain/jobPlace';
import { useT } from '@/lib/i18n';

const APPROXIMATE_METRES = 450;

export function JobMap({ place }: { place: JobPlace }) {
  const t = useT();
  // Google's map crashes the app when it has no key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapKey) return null;
  const centre = { latitude: place.point.lat, longitude: place.point.lon };
  const span = place.approximate ? 0.018 : 0.006;
  return (
    <>
      <View aria-hidden style={styles.frame}>
        <MapView
          liteMode
          toolbarEnabled={false}
          region={{ ...centre, latitudeDelta: span, longitudeDelta: span }}
          style={StyleSheet.absoluteFill}
        >
          {place.approximate ? (
            <Circle
              center={centre}
              radius={APPROXIMATE_METRES}
              strokeColor={colors.brand}
              fillColor={wash(colors.brand, 0.2)}
            />
          ) : (
            <Marker coordinate={centre} pinColor={colors.brand} />
          )}
        </MapView>
      </View>
      {place.approximate && (
        <Txt kind="caption" color={colors.muted}>
          {t('jobs.detail.approximate', { name: areaName(place.neighbourhood) })}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: 170, overflow: 'hidden', borderRadius: corner.control, pointerEvents: 'none' },
});
