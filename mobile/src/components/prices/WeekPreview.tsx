import { hoursOn } from '@saleta/core/availability/opening';
import type { Unit } from '@saleta/core/contracts/schedule';
import type { Space } from '@saleta/core/contracts/spaces';
import { unitToShow, unitsOnSale } from '@saleta/core/pricing/price';
import { pricesOnDate } from '@saleta/core/pricing/week-preview';
import { addDays, dayOfDate, eachDate } from '@saleta/core/time/calendar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useHolidays, useOverrides, useTimeAway } from '../../hooks/closures';
import { useWords } from '../../i18n/use-words';
import { Group, Section } from '../ui/Card';
import { Segmented } from '../ui/Segmented';
import { Hint, Text } from '../ui/Text';

const COLUMN = 'w-[86px] text-right';

/** The coming week's prices as the form stands, from the same rules that price bookings. */
export function WeekPreview({ draft }: { draft: Space }): ReactNode {
  const { t, f } = useWords();
  const [wanted, setWanted] = useState<Unit>();
  const holidays = useHolidays().data ?? [];
  const rules = {
    space: draft,
    away: useTimeAway().data ?? [],
    overrides: useOverrides(draft.id).data ?? [],
    isHoliday: (date: string) => holidays.some((holiday) => holiday.date === date),
  };
  const units = unitsOnSale(draft);
  const unit = unitToShow(draft, wanted);
  if (!unit) return null;
  if (draft.openingHours.length === 0)
    return (
      <Section title={t('prices.preview')}>
        <Hint>{t('prices.needsHours')}</Hint>
      </Section>
    );

  return (
    <Section title={t('prices.preview')}>
      {units.length > 1 && (
        <Segmented
          options={units}
          value={unit}
          labelOf={(option) => t(`unit.${option}`)}
          onChange={setWanted}
        />
      )}
      <Group>
        <View className="flex-row justify-end py-2">
          <Hint variant="tag" className={COLUMN}>
            {t('prices.guestPays')}
          </Hint>
          <Hint variant="tag" className={COLUMN}>
            {t('booking.youEarn')}
          </Hint>
        </View>
        {eachDate({ fromDate: draft.today, toDate: addDays(draft.today, 6) }).map((date) => {
          const points = pricesOnDate(draft, hoursOn(rules, dayOfDate(date)).periods, unit, date);
          return (
            <View
              key={date}
              role="group"
              aria-label={f.date(date, 'long')}
              className="flex-row py-2"
            >
              <Text variant="label" className="w-10">
                {f.date(date, 'weekdayShort')}
              </Text>
              <View className="flex-1 gap-1">
                {points.length === 0 && <Hint>{t('common.closed')}</Hint>}
                {points.map(({ from, shiftName, price }) => (
                  <View key={shiftName ?? from} className="flex-row items-center">
                    <Hint variant="caption" numberOfLines={1} className="flex-1">
                      {shiftName ?? (points.length > 1 && t('prices.fromTime', { time: from }))}
                    </Hint>
                    <Hint className={COLUMN}>{f.money(price.total)}</Hint>
                    <Text variant="label" className={COLUMN}>
                      {f.money(price.subtotal)}
                    </Text>
                  </View>
                ))}
              </View>
            </View>
          );
        })}
      </Group>
    </Section>
  );
}
