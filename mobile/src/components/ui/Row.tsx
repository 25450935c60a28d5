import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { type Glyph, Icon, IconTile } from './Icon';
import { ChevronRight } from './icons';
import { Hint, Text } from './Text';
import { Touch } from './Touch';
import { useTask } from './use-task';

interface Props {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  danger?: boolean;
  /** Shown before the text, in place of an icon. */
  lead?: ReactNode;
  /** Shown after the text. */
  children?: ReactNode;
  onPress?: () => unknown;
}

const ROW = 'min-h-14 flex-row items-center gap-3 py-3';

export function Row({ title, detail, icon, danger, lead, children, onPress }: Props): ReactNode {
  const [busy, run] = useTask();
  const content = (
    <>
      {icon ? <IconTile of={icon} danger={danger} /> : lead}
      <View className="flex-1">
        <Text color={danger ? 'danger' : 'ink'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && <Hint numberOfLines={3}>{detail}</Hint>}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touch
      onPress={() => run(onPress)}
      aria-busy={busy}
      className={`${ROW} ${busy ? 'opacity-50' : 'opacity-100'}`}
    >
      {content}
      <Icon of={ChevronRight} size={18} />
    </Touch>
  );
}

/** A label and its amount, as on a receipt. */
export function Line({
  label,
  value,
  strong,
  color,
}: {
  label: string;
  value: string;
  strong?: boolean;
  color?: ColorName;
}): ReactNode {
  return (
    <View className="flex-row items-baseline justify-between gap-3">
      <Text
        variant={strong ? 'heading' : 'detail'}
        color={strong ? 'ink' : 'muted'}
        className="shrink"
      >
        {label}
      </Text>
      <Text variant={strong ? 'title' : 'label'} color={color}>
        {value}
      </Text>
    </View>
  );
}

/** A short fact with its icon. */
export function Fact({
  icon,
  children,
  color = 'muted',
}: {
  icon: Glyph;
  children: string;
  color?: ColorName;
}): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon of={icon} size={16} color={color} />
      </View>
      <Hint color={color} className="shrink">
        {children}
      </Hint>
    </View>
  );
}
