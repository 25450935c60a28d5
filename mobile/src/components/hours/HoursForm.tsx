import { nextStartAfter } from '@saleta/core/availability/advice';
import { integers } from '@saleta/core/collections';
import { type Period, hourRules } from '@saleta/core/contracts/schedule';
import { LIMITS } from '@saleta/core/limits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHolidays } from '../../hooks/closures';
import { useSchemaForm } from '../../hooks/form';
import { useUpdateSpace } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { FormScreen } from '../chrome/FormScreen';
import type { EditorProps } from '../editor/editor-screen';
import { WEEK } from '../spaces/catalog';
import { ZoneNote } from '../spaces/ZoneNote';
import { Group, Section } from '../ui/Card';
import { CalendarOff } from '../ui/icons';
import { Notice } from '../ui/Notice';
import { Line, Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Toggle } from '../ui/Toggle';
import { USUAL_PERIOD } from './PeriodsEditor';
import { WORKDAYS, WeekdayCard } from './WeekdayCard';

const CLEANING_STEPS = [0, 10, 15, 20, 30, 45, 60, 90, LIMITS.maxCleaningMinutes];
const NOTICE_STEPS = [
  LIMITS.minNoticeHours,
  2,
  3,
  4,
  6,
  12,
  24,
  48,
  72,
  168,
  336,
  LIMITS.maxNoticeHours,
];

export function HoursForm({ space }: EditorProps): ReactNode {
  const { t, f } = useWords();
  const update = useUpdateSpace();
  const holidays = useHolidays().data;
  const form = useSchemaForm(hourRules, {
    ...hourRules.parse(space),
    ...(space.openingHours.length === 0 && {
      openingHours: WORKDAYS.map((weekday) => ({ weekday, ...USUAL_PERIOD })),
    }),
  });
  const rules = form.values;
  const hours = (count: number): string => t('common.hours', { count });
  const notice = (count: number): string =>
    count % 24 === 0 ? t('common.days', { count: count / 24 }) : hours(count);

  function setDays(weekdays: number[], periods: Period[]): void {
    const kept = rules.openingHours.filter(({ weekday }) => !weekdays.includes(weekday));
    const given = weekdays.flatMap((weekday) =>
      periods.map(({ open, close }) => ({ weekday, open, close })),
    );
    form.field('openingHours').onChange([...kept, ...given].sort((a, b) => a.weekday - b.weekday));
  }

  return (
    <FormScreen
      title={t('editor.hours')}
      subtitle={space.title}
      form={form}
      onSave={(body) => update({ params: { id: space.id }, body })}
    >
      <ZoneNote {...space} date={space.today} />
      <Group>
        {WEEK.map((weekday) => (
          <WeekdayCard key={weekday} weekday={weekday} rules={rules} onChange={setDays} />
        ))}
      </Group>
      <Section title={t('hours.rules')}>
        <Group>
          <Stepper
            label={t('hours.cleaning')}
            steps={CLEANING_STEPS}
            format={(minutes) => `${minutes} min`}
            {...form.field('cleaningMinutes')}
          />
          <Stepper
            label={t('hours.minHours')}
            steps={integers(1, rules.maxHours)}
            format={hours}
            {...form.field('minHours')}
          />
          <Stepper
            label={t('hours.maxHours')}
            steps={integers(rules.minHours, LIMITS.maxHours)}
            format={hours}
            {...form.field('maxHours')}
          />
          <Stepper
            label={t('hours.notice')}
            steps={NOTICE_STEPS}
            format={notice}
            {...form.field('noticeHours')}
          />
        </Group>
        <Notice
          text={t('hours.meaning', {
            min: rules.minHours,
            max: hours(rules.maxHours),
            notice: notice(rules.noticeHours),
            next: nextStartAfter('10:00', rules.cleaningMinutes),
          })}
        />
      </Section>
      <Group>
        <Toggle label={t('hours.holidays')} {...form.field('closedOnHolidays')} />
        {rules.closedOnHolidays && holidays && (
          <View className="gap-2 py-3">
            {holidays.map(({ date, name }) => (
              <Line key={date} label={name} value={f.date(date)} />
            ))}
          </View>
        )}
        <Row
          icon={CalendarOff}
          title={t('editor.closures')}
          onPress={() => router.push(`/host/spaces/${space.id}/closures`)}
        />
      </Group>
    </FormScreen>
  );
}
