import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { IconButton } from './Button';
import { FieldError } from './Field';
import { Minus, Plus } from './icons';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  /** The values that it steps through, in order. */
  steps: readonly number[];
  onChange: (value: number) => void;
  format?: (value: number) => string;
  error?: string;
}

export function Stepper({
  label,
  value,
  steps,
  onChange,
  format = String,
  error,
}: Props): ReactNode {
  const { t } = useWords();
  const lower = steps.filter((step) => step < value).at(-1);
  const higher = steps.find((step) => step > value);
  return (
    <View className="py-1.5">
      <View className="flex-row items-center">
        <Text className="flex-1 pr-2">{label}</Text>
        <IconButton
          icon={Minus}
          label={t('common.less', { label })}
          disabled={lower === undefined}
          onPress={() => onChange(lower ?? value)}
          className="border border-line bg-card"
        />
        <Text variant="heading" aria-live="polite" className="min-w-[76px] px-1 text-center">
          {format(value)}
        </Text>
        <IconButton
          icon={Plus}
          label={t('common.more', { label })}
          disabled={higher === undefined}
          onPress={() => onChange(higher ?? value)}
          className="border border-line bg-card"
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}
