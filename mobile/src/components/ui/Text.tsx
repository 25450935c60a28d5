import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { type ColorName, useColors } from '../../theme/tokens';

const VARIANTS = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={{ ...VARIANTS[variant], color: useColors()[color], fontVariant: ['tabular-nums'] }}
      {...props}
    />
  );
}

/** Secondary text. */
export const Hint = (props: Props): ReactNode => <Text variant="detail" color="muted" {...props} />;
