import { KM_PER_DEGREE } from '@saleta/core/geo';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Platform, View } from 'react-native';
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useWords } from '../../i18n/use-words';
import { config } from '../../lib/config';
import { useColors, useScheme } from '../../theme/tokens';
import { Hint, Text } from '../ui/Text';
import type { MapProps } from './map-props';

export function MapCanvas({
  area: { lat, lng, radiusKm },
  label,
  pin,
  onPinMove,
  prices = [],
  onPricePress,
  onAreaChange,
  still,
}: MapProps): ReactNode {
  const { t } = useWords();
  const scheme = useScheme();
  const colors = useColors();
  const map = useRef<MapView>(null);
  const touched = useRef(false);
  const region = useMemo(() => {
    const span = (2 * radiusKm) / KM_PER_DEGREE;
    return { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
  }, [lat, lng, radiusKm]);
  useEffect(() => {
    touched.current = false;
    map.current?.animateToRegion(region);
  }, [region]);

  // Google's map crashes on Android without its key. iOS falls back to Apple's.
  if (Platform.OS === 'android' && !config.hasGoogleMaps)
    return <Hint className="m-auto px-8 text-center">{t('explore.noMap')}</Hint>;

  const movePin = ({
    nativeEvent: { coordinate },
  }: {
    nativeEvent: { coordinate: LatLng };
  }): void => onPinMove?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      provider={config.hasGoogleMaps ? PROVIDER_GOOGLE : undefined}
      style={{ flex: 1 }}
      initialRegion={region}
      userInterfaceStyle={scheme}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={movePin}
      onTouchStart={() => (touched.current = true)}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta }) =>
        onAreaChange?.(
          { lat: latitude, lng: longitude, radiusKm: (latitudeDelta / 2) * KM_PER_DEGREE },
          touched.current,
        )
      }
    >
      {pin && (
        <Marker
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={colors.brand}
          draggable={Boolean(onPinMove)}
          onDragEnd={movePin}
        />
      )}
      {prices.map(({ id, price, title, selected, ...at }) => (
        <Marker
          key={id}
          coordinate={{ latitude: at.lat, longitude: at.lng }}
          accessibilityLabel={title}
          zIndex={selected ? 1 : 0}
          onPress={() => onPricePress?.(id)}
        >
          <View
            className={`rounded-full border border-outline px-2.5 py-1.5 ${selected ? 'bg-brand' : 'bg-card'}`}
          >
            <Text variant="label" color={selected ? 'white' : 'ink'}>
              {price}
            </Text>
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
