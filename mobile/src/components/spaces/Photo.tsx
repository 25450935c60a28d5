import { type PhotoSize, photoPath } from '@saleta/core/contracts/spaces';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { config } from '../../lib/config';
import { Icon } from '../ui/Icon';
import { DoorOpen } from '../ui/icons';

interface Props {
  photo: string | null | undefined;
  size?: PhotoSize;
  /** Without one it is decoration. */
  label?: string;
  className: string;
}

/** A space's photo, over a placeholder that shows while it loads or if there is none. */
export function Photo({ photo, size = 'card', label, className }: Props): ReactNode {
  return (
    <View
      aria-hidden={!label}
      className={`items-center justify-center overflow-hidden bg-line ${className}`}
    >
      <Icon of={DoorOpen} color="outline" size={24} />
      {photo ? (
        <Image
          source={config.apiUrl + photoPath(photo, size)}
          recyclingKey={photo}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export const Thumbnail = ({ photo }: Pick<Props, 'photo'>): ReactNode => (
  <Photo photo={photo} className="h-14 w-14 rounded-input" />
);
