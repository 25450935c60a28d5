import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from './Badge';
import { type Glyph, Icon } from './Icon';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from './icons';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, Glyph>> = {
  good: CircleCheck,
  warn: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  text?: string | null;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon = ICONS[tone] ?? Info,
  title,
  text,
  children,
}: Props): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`gap-3 rounded-input p-3.5 ${TONES[tone]}`}
    >
      <View className="flex-row gap-2.5">
        <Icon of={icon} color={tone} />
        <View className="flex-1 gap-0.5">
          {title !== undefined && (
            <Text variant="heading" color={tone}>
              {title}
            </Text>
          )}
          {Boolean(text) && <Text variant="detail">{text}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}
