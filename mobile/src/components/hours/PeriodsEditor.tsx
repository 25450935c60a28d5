import type { Period } from '@saleta/core/contracts/schedule';
import { LIMITS } from '@saleta/core/limits';
import { DAY_MINUTES, clockOfMinutes, minutesOfClock } from '@saleta/core/time/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { Button, IconButton } from '../ui/Button';
import { Plus, X } from '../ui/icons';
import { TimeRangeFields } from '../ui/RangeFields';

export const USUAL_PERIOD: Period = { open: '08:00', close: '18:00' };

/** Four hours, from an hour after the last period closes. */
function periodAfter(periods: Period[]): Period {
  const opens = Math.min(minutesOfClock(periods.at(-1)?.close ?? '07:00') + 60, DAY_MINUTES - 60);
  return { open: clockOfMinutes(opens), close: clockOfMinutes(Math.min(opens + 240, DAY_MINUTES)) };
}

interface Props {
  /** The day, for screen readers. */
  name: string;
  periods: Period[];
  onChange: (periods: Period[]) => void;
  /** Beside the button that adds a period. */
  children?: ReactNode;
}

export function PeriodsEditor({ name, periods, onChange, children }: Props): ReactNode {
  const { t } = useWords();
  return (
    <View className="gap-2">
      {periods.map((period, index) => {
        const spoken = t('hours.period', { name, position: index + 1 });
        const edit = (changes: Partial<Period>): void =>
          onChange(periods.map((other, at) => (at === index ? { ...other, ...changes } : other)));
        return (
          <View key={index} className="flex-row items-center">
            <View className="flex-1">
              <TimeRangeFields
                name={spoken}
                from={{ value: period.open, onChange: (open) => edit({ open }) }}
                to={{ value: period.close, onChange: (close) => edit({ close }) }}
              />
            </View>
            {periods.length > 1 && (
              <IconButton
                icon={X}
                color="muted"
                label={t('hours.removePeriod', { name: spoken })}
                onPress={() => onChange(periods.filter((_, at) => at !== index))}
                className="-mr-2"
              />
            )}
          </View>
        );
      })}
      <View className="-mx-2 -mt-1 flex-row flex-wrap justify-between">
        <Button
          kind="link"
          icon={Plus}
          label={t('hours.addPeriod')}
          disabled={periods.length >= LIMITS.periodsPerDay}
          onPress={() => onChange([...periods, periodAfter(periods)])}
        />
        {children}
      </View>
    </View>
  );
}
