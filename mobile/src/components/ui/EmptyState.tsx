import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Hint, Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-accent-soft">
        <Icon of={icon} color="accent" size={34} />
      </View>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      {body !== undefined && <Hint className="max-w-80 text-center">{body}</Hint>}
      {children && <View className="mt-3 max-w-full items-center gap-3">{children}</View>}
    </View>
  );
}
