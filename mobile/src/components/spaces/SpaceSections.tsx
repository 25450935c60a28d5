import { periodsOfWeekday } from '@saleta/core/availability/opening';
import type { Period } from '@saleta/core/contracts/schedule';
import type { Space } from '@saleta/core/contracts/spaces';
import { FEE_PERCENT, basePrice, unitsOnSale } from '@saleta/core/pricing/price';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { Card, Section } from '../ui/Card';
import { CalendarOff, Check, Tag } from '../ui/icons';
import { Fact, Line } from '../ui/Row';
import { Hint, Text } from '../ui/Text';
import { FACILITY_ICONS, WEEK, isKnownFacility } from './catalog';
import { ZoneNote } from './ZoneNote';

export function PricesSection({ space }: { space: Space }): ReactNode {
  const { t, f } = useWords();
  const varies = space.rates.length > 0 || space.shifts.some((shift) => shift.price);
  return (
    <Section title={t('space.prices')}>
      <View className="flex-row flex-wrap gap-2">
        {unitsOnSale(space).map((unit) => (
          <Card key={unit} className="flex-auto items-center px-2 py-3">
            <Text variant="title">{f.price(basePrice(space, unit) ?? 0)}</Text>
            <Hint>{t(`perUnit.${unit}`)}</Hint>
          </Card>
        ))}
      </View>
      {space.longBookingDiscount && space.priceHour !== null && (
        <Fact icon={Tag} color="good">
          {t('space.discount', { ...space.longBookingDiscount })}
        </Fact>
      )}
      <Hint variant="caption">
        {t('space.feeNote', { percent: FEE_PERCENT })} {varies && t('space.pricesVary')}
      </Hint>
    </Section>
  );
}

export function FacilitiesSection({ facilities }: { facilities: string[] }): ReactNode {
  const { t } = useWords();
  if (facilities.length === 0) return null;
  return (
    <Section title={t('space.facilities')}>
      <Card className="flex-row flex-wrap gap-y-3 p-4">
        {facilities.map((name) => (
          <View key={name} className="w-1/2 pr-2">
            <Fact color="ink" icon={isKnownFacility(name) ? FACILITY_ICONS[name] : Check}>
              {isKnownFacility(name) ? t(`facility.${name}`) : name}
            </Fact>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export const periodsText = (periods: readonly Period[], between = ', '): string =>
  periods
    .map(({ open, close }) => `${open}–${close}`)
    .sort()
    .join(between);

export function HoursSection({ space }: { space: Space }): ReactNode {
  const { t, f } = useWords();
  const runs: { first: number; last: number; hours: string }[] = [];
  for (const weekday of WEEK) {
    const hours =
      periodsText(periodsOfWeekday(space.openingHours, weekday), '\n') || t('common.closed');
    const run = runs.at(-1);
    if (run?.hours === hours) run.last = weekday;
    else runs.push({ first: weekday, last: weekday, hours });
  }
  return (
    <Section title={t('space.hours')}>
      <Card>
        {runs.map(({ first, last, hours }) => (
          <Line
            key={first}
            label={
              first === last
                ? f.weekday(first, 'weekday')
                : `${f.weekday(first)} – ${f.weekday(last)}`
            }
            value={hours}
          />
        ))}
        {space.closedOnHolidays && <Fact icon={CalendarOff}>{t('space.closedOnHolidays')}</Fact>}
        <ZoneNote {...space} date={space.today} />
      </Card>
    </Section>
  );
}
