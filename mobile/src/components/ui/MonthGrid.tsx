import { integers } from '@saleta/core/collections';
import {
  addMonths,
  datesOfMonth,
  dayOfDate,
  eachDate,
  monthOfDate,
  weekdayOfDay,
} from '@saleta/core/time/calendar';
import { type ReactNode, memo } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import type { ColorName } from '../../theme/tokens';
import { IconButton } from './Button';
import { ChevronLeft, ChevronRight } from './icons';
import { Text } from './Text';
import { Touch } from './Touch';

interface HeaderProps {
  month: string;
  onMonth: (month: string) => void;
  /** The first and last dates that can be reached. */
  min?: string;
  max?: string;
  children?: ReactNode;
}

export function MonthHeader({
  month,
  onMonth,
  min = '2001-01',
  max = '2099-11',
  children,
}: HeaderProps): ReactNode {
  const { t, f } = useWords();
  return (
    <View className="flex-row items-center">
      <Text variant="heading" color="accent" aria-live="polite" className="flex-1 pl-2">
        {f.month(month)}
      </Text>
      {children}
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousMonth')}
        disabled={month <= monthOfDate(min)}
        onPress={() => onMonth(addMonths(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('common.nextMonth')}
        disabled={month >= monthOfDate(max)}
        onPress={() => onMonth(addMonths(month, 1))}
      />
    </View>
  );
}

export interface DayLook {
  /** The small figure under the day's number. */
  figure?: string;
  figureColor?: ColorName;
  /** What a screen reader adds to the date. */
  spoken?: string;
  holiday?: string;
  disabled?: boolean;
  struck?: boolean;
}

interface DayProps extends DayLook {
  date: string;
  selected: boolean;
  isToday: boolean;
  onSelect: (date: string) => void;
}

const Day = memo(function Day({
  date,
  selected,
  isToday,
  onSelect,
  figure,
  figureColor = 'muted',
  spoken,
  holiday,
  disabled,
  struck,
}: DayProps): ReactNode {
  const { f } = useWords();
  const color = selected ? 'white' : holiday ? 'danger' : disabled ? 'outline' : 'ink';
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      aria-label={[f.date(date, 'long'), holiday, spoken].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onSelect(date)}
      className="h-[50px] w-[14.28%] items-center"
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${selected ? 'bg-brand' : isToday ? 'bg-accent-soft' : 'bg-transparent'}`}
      >
        <Text
          variant={disabled ? 'detail' : 'label'}
          color={color}
          maxFontSizeMultiplier={1.2}
          className={struck ? 'line-through' : 'no-underline'}
        >
          {Number(date.slice(8))}
        </Text>
        {holiday !== undefined && (
          <View className="absolute right-0 top-0.5 h-1.5 w-1.5 rounded-full bg-danger" />
        )}
      </View>
      {figure !== undefined && (
        <Text variant="caption" color={figureColor} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {figure}
        </Text>
      )}
    </Touch>
  );
});

interface Props extends HeaderProps {
  today: string;
  selected: string | undefined;
  onSelect: (date: string) => void;
  lookOf: (date: string) => DayLook;
}

/** A month, with a figure under each day and holidays marked. Weeks wholly before `min` are left out. */
export function MonthGrid({ today, selected, onSelect, lookOf, ...header }: Props): ReactNode {
  const { f } = useWords();
  const firstDay = header.min ? dayOfDate(header.min) - weekdayOfDay(dayOfDate(header.min)) : 0;
  const dates = eachDate(datesOfMonth(header.month)).filter((date) => dayOfDate(date) >= firstDay);
  return (
    <View>
      <MonthHeader {...header} />
      <View aria-hidden className="flex-row pb-1.5">
        {integers(0, 6).map((weekday) => (
          <Text
            key={weekday}
            variant="tag"
            color="muted"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {f.weekday(weekday)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={f.month(header.month)} className="flex-row flex-wrap">
        <View style={{ width: `${weekdayOfDay(dayOfDate(dates[0] ?? today)) * 14.28}%` }} />
        {dates.map((date) => (
          <Day
            key={date}
            date={date}
            selected={date === selected}
            isToday={date === today}
            onSelect={onSelect}
            {...lookOf(date)}
          />
        ))}
      </View>
    </View>
  );
}
