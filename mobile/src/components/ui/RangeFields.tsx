import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { FieldError } from './Field';
import { DateField, TimeField } from './MomentFields';

interface End {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

interface Range {
  from: End;
  to: End;
}

function Pair({ from, to, children }: Range & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">{children}</View>
      <FieldError error={from.error ?? to.error} />
    </View>
  );
}

/** Moving the first day past the last takes the last along. */
export function DateRangeFields({ from, to, min }: Range & { min?: string }): ReactNode {
  const { t } = useWords();
  function moveFirst(date: string): void {
    if (date > to.value) to.onChange(date);
    from.onChange(date);
  }
  return (
    <Pair from={from} to={to}>
      <DateField
        className="flex-1"
        label={t('common.firstDay')}
        value={from.value}
        onChange={moveFirst}
        min={min}
      />
      <DateField
        className="flex-1"
        label={t('common.lastDay')}
        value={to.value}
        onChange={to.onChange}
        min={from.value}
      />
    </Pair>
  );
}

/** With `name`, the labels are hidden and read out after it. */
export function TimeRangeFields({
  from,
  to,
  anyMinute,
  name,
}: Range & { anyMinute?: boolean; name?: string }): ReactNode {
  const { t } = useWords();
  const labelled = (label: string): { label: string; labelHidden: boolean } => ({
    label: name ? `${name}: ${label}` : label,
    labelHidden: name !== undefined,
  });
  return (
    <Pair from={from} to={to}>
      <TimeField
        className="flex-1"
        {...labelled(t('common.from'))}
        value={from.value}
        onChange={from.onChange}
        anyMinute={anyMinute}
      />
      <TimeField
        className="flex-1"
        {...labelled(t('common.to'))}
        value={to.value}
        onChange={to.onChange}
        anyMinute={anyMinute}
        isEnd
      />
    </Pair>
  );
}
