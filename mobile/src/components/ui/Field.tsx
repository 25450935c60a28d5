import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint, Text } from './Text';

export interface FieldFrame {
  label: string;
  /** The label is still read out. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export const inputBox = (error: string | undefined, focused = false): string =>
  `min-h-12 flex-row items-center rounded-input border bg-card ${error ? 'border-danger' : focused ? 'border-accent' : 'border-outline'}`;

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  return error ? (
    <Text variant="detail" color="danger" role="alert">
      {error}
    </Text>
  ) : null;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  labelHidden,
  hint,
  error,
  className = '',
  children,
}: FieldFrame & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!labelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <FieldError error={error} />
      ) : (
        hint !== undefined && <Hint variant="caption">{hint}</Hint>
      )}
    </View>
  );
}
