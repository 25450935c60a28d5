import { Children, Fragment, type ReactNode, isValidElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/tokens';
import { Hint, Text } from './Text';

export const CARD = 'rounded-card border border-line bg-card';

export function Card({
  children,
  className = 'gap-3 p-4',
}: {
  children: ReactNode;
  className?: string;
}): ReactNode {
  return (
    <View className={`${CARD} ${className}`} style={SHADOWS.card}>
      {children}
    </View>
  );
}

export const Divider = (): ReactNode => <View className="h-px bg-line" />;

/** A card of rows with lines between them. */
export function Group({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card className="px-4">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  hint?: string;
  /** Shown at the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, aside, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="heading" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {aside && <View className="-my-2">{aside}</View>}
      </View>
      {hint !== undefined && <Hint>{hint}</Hint>}
      {children}
    </View>
  );
}
