import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapProps } from './map-props';
import { MapCanvas } from './MapCanvas';

export function SpaceMap({ className, ...map }: MapProps & { className: string }): ReactNode {
  return (
    <View className={`overflow-hidden border-line bg-page ${className}`}>
      <MapCanvas {...map} />
    </View>
  );
}
