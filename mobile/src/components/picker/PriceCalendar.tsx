import type { CalendarDay } from '@saleta/core/contracts/availability';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { type DayLook, MonthGrid } from '../ui/MonthGrid';
import { Hint } from '../ui/Text';
import type { PickerProps } from './PickerSheet';

export function PriceCalendar({
  month,
  days,
  space,
  picking,
}: PickerProps & { month: string; days: CalendarDay[] }): ReactNode {
  const { t, f } = useWords();

  function lookOf(date: string): DayLook {
    const { state, fromTotal = 0, holiday } = days.find((day) => day.date === date) ?? {};
    if (state === 'free')
      return {
        holiday,
        figure: String(Math.ceil(fromTotal / 100)),
        figureColor: 'good',
        spoken: t('picker.from', { price: f.money(fromTotal) }),
      };
    if (state === 'full')
      return {
        holiday,
        disabled: true,
        struck: true,
        figure: t('picker.full'),
        spoken: t('picker.full'),
      };
    const closed = state === 'closed' && date >= space.today && date <= picking.lastDate;
    return {
      holiday,
      disabled: true,
      ...(closed && { figure: '–', figureColor: 'outline', spoken: t('common.closed') }),
    };
  }

  return (
    <View>
      <MonthGrid
        month={month}
        onMonth={(next) => picking.wish({ month: next, date: undefined })}
        min={space.today}
        max={picking.lastDate}
        today={space.today}
        selected={picking.date}
        onSelect={picking.pickDate}
        lookOf={lookOf}
      />
      <Hint variant="caption">{t('picker.legend')}</Hint>
      {days.map(
        ({ date, holiday }) =>
          holiday &&
          date >= space.today && (
            <Hint
              key={date}
              variant="caption"
              color="danger"
            >{`${f.date(date, 'dayMonth')}: ${holiday}`}</Hint>
          ),
      )}
    </View>
  );
}
