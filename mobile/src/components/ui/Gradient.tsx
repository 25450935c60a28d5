import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GRADIENT } from '../../theme/tokens';

/** Fills its parent, behind white content. */
export function Gradient({ radius }: { radius: number }): ReactNode {
  return (
    <LinearGradient
      colors={GRADIENT}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
