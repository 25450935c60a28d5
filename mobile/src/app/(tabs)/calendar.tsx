import { type ReactNode, useState } from 'react';
import { Screen } from '../../components/chrome/Screen';
import { DayTimeline } from '../../components/hosting/DayTimeline';
import { Button } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { type DayLook, MonthGrid } from '../../components/ui/MonthGrid';
import { Hint } from '../../components/ui/Text';
import { useHostMonth } from '../../hooks/hosting';
import { useWords } from '../../i18n/use-words';

export default function HostCalendar(): ReactNode {
  const { t, f } = useWords();
  const [chosen, setChosen] = useState<string>();
  const calendar = useHostMonth(chosen?.slice(0, 7));

  function lookOf(date: string): DayLook {
    const {
      bookedMinutes = 0,
      away,
      holiday,
    } = calendar.data?.days.find((day) => day.date === date) ?? {};
    if (bookedMinutes > 0)
      return {
        holiday,
        figure: `${f.decimal(bookedMinutes / 60)}h`,
        figureColor: 'accent',
        spoken: t('hostCalendar.booked', { duration: f.duration(bookedMinutes) }),
      };
    return {
      holiday,
      ...(away && { figure: t('hostCalendar.away'), spoken: t('hostCalendar.away') }),
    };
  }

  return (
    <Screen title={t('tabs.calendar')} onRefresh={calendar.refetch}>
      <Loaded query={calendar} rows={2} height={340}>
        {({ month, today }) => {
          const date = chosen ?? today;
          return (
            <>
              <Card className="px-2 pb-3 pt-1">
                <MonthGrid
                  month={month}
                  onMonth={(next) => setChosen(today.startsWith(next) ? today : `${next}-01`)}
                  today={today}
                  selected={date}
                  onSelect={setChosen}
                  lookOf={lookOf}
                >
                  {date !== today && (
                    <Button
                      kind="link"
                      label={t('common.today')}
                      onPress={() => setChosen(today)}
                      className="-my-1"
                    />
                  )}
                </MonthGrid>
                <Hint variant="caption" className="px-2">
                  {t('hostCalendar.legend')}
                </Hint>
              </Card>
              <Section title={f.date(date, 'long')} hint={lookOf(date).holiday}>
                <DayTimeline date={date} today={today} />
              </Section>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
