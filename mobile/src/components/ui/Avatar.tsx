import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { config } from '../../lib/config';
import { Icon } from './Icon';
import { UserRound } from './icons';
import { Text } from './Text';

export function Avatar({
  person: { name, photoUrl },
  size = 44,
}: {
  person: { name: string; photoUrl: string | null };
  size?: number;
}): ReactNode {
  const [initial] = name.toUpperCase();
  const frame = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-accent-soft"
      style={frame}
    >
      {photoUrl ? (
        <Image source={config.apiUrl + photoUrl} accessibilityLabel={name} style={frame} />
      ) : initial ? (
        <Text variant={size > 60 ? 'display' : 'title'} color="accent" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon of={UserRound} color="accent" size={size / 2} />
      )}
    </View>
  );
}
