import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from '../../theme/tokens';
import type { Heart } from './icons';

export type Glyph = typeof Heart;

interface Props {
  of: Glyph;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** Always decoration: whatever holds it carries the label. */
export function Icon({ of: Drawing, color = 'muted', size = 20, filled }: Props): ReactNode {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <Drawing color={value} size={size} fill={filled ? value : 'none'} />
    </View>
  );
}

/** An icon on a tinted square. */
export function IconTile({ of, danger }: { of: Glyph; danger?: boolean }): ReactNode {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${danger ? 'bg-danger-soft' : 'bg-accent-soft'}`}
    >
      <Icon of={of} color={danger ? 'danger' : 'accent'} />
    </View>
  );
}
