import type { ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../../theme/tokens';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  onPress: () => void;
  /** Given for a chip that is a choice. */
  selected?: boolean;
  /** For a chip that opens something, and has a value set. */
  active?: boolean;
  icon?: Glyph;
  /** Shares a row equally with its neighbours. */
  narrow?: boolean;
}

export function Chip({ label, onPress, selected, active, icon, narrow }: Props): ReactNode {
  const lit = selected ?? active;
  return (
    <Touch
      onPress={onPress}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className={`min-h-11 min-w-11 max-w-72 flex-row items-center justify-center gap-1.5 rounded-full border ${narrow ? 'flex-1' : 'px-3.5'} ${lit ? 'border-accent bg-accent-soft' : 'border-line bg-card'}`}
    >
      {icon && <Icon of={icon} size={16} color={lit ? 'accent' : 'muted'} />}
      <Text variant="label" color={lit ? 'accent' : 'ink'} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Touch>
  );
}

export const Chips = ({ children }: { children: ReactNode }): ReactNode => (
  <View className="flex-row flex-wrap gap-2">{children}</View>
);

/** One line of chips that scrolls out to the screen's edges. In a wide window, where a mouse can't swipe, they wrap. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  if (useWindowDimensions().width > COLUMN_WIDTH) return <Chips>{children}</Chips>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
