import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export const TONES = {
  muted: 'bg-page',
  accent: 'bg-accent-soft',
  good: 'bg-good-soft',
  warn: 'bg-warn-soft',
  danger: 'bg-danger-soft',
  info: 'bg-info-soft',
};
export type Tone = keyof typeof TONES;

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TONES[tone]}`}>
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

/** A number of things that wait. Nothing shows at zero. */
export function Count({ value }: { value: number }): ReactNode {
  if (value === 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-brand px-1.5">
      <Text variant="tag" color="white">
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}
