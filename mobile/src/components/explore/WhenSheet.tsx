import { integers } from '@saleta/core/collections';
import { LIMITS } from '@saleta/core/limits';
import { addDays, monthOfDate } from '@saleta/core/time/calendar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useHolidays } from '../../hooks/closures';
import type { When } from '../../hooks/search';
import { deviceToday } from '../../i18n/formats';
import { useWords } from '../../i18n/use-words';
import { Sheet } from '../chrome/Sheet';
import { Button } from '../ui/Button';
import { TimeField } from '../ui/MomentFields';
import { MonthGrid } from '../ui/MonthGrid';
import { Stepper } from '../ui/Stepper';
import { Toggle } from '../ui/Toggle';

interface Props {
  when: When | undefined;
  hourly: boolean;
  onChoose: (when: When | undefined) => void;
  onClose: () => void;
}

export function WhenSheet({ when, hourly, onChoose, onClose }: Props): ReactNode {
  const { t } = useWords();
  const [today] = useState(deviceToday);
  const last = addDays(today, LIMITS.horizonDays);
  const [draft, setDraft] = useState<When>(when ?? { date: today });
  const [month, setMonth] = useState(monthOfDate(draft.date));
  const holidays = useHolidays().data;

  function finish(chosen: When | undefined): void {
    onChoose(chosen);
    onClose();
  }
  const buttons = (
    <View className="flex-row gap-3">
      <Button kind="secondary" label={t('explore.anyDate')} onPress={() => finish(undefined)} />
      <Button className="flex-1" label={t('explore.show')} onPress={() => finish(draft)} />
    </View>
  );

  return (
    <Sheet title={t('explore.when')} onClose={onClose}>
      <MonthGrid
        month={month}
        onMonth={setMonth}
        min={today}
        max={last}
        today={today}
        selected={draft.date}
        onSelect={(date) => setDraft({ ...draft, date })}
        lookOf={(date) => ({
          disabled: date < today || date > last,
          holiday: holidays?.find((holiday) => holiday.date === date)?.name,
        })}
      />
      <Toggle
        label={t('explore.setTime')}
        value={draft.from !== undefined}
        onChange={(on) =>
          setDraft(on ? { ...draft, from: '09:00', hours: hourly ? 1 : 5 } : { date: draft.date })
        }
      />
      {draft.from !== undefined && (
        <>
          <TimeField
            label={t('explore.start')}
            hint={hourly ? undefined : t('explore.fitsInside')}
            value={draft.from}
            onChange={(from) => setDraft({ ...draft, from })}
          />
          <Stepper
            label={t('explore.duration')}
            value={draft.hours ?? 1}
            steps={integers(1, LIMITS.maxHours)}
            format={(count) => t('common.hours', { count })}
            onChange={(hours) => setDraft({ ...draft, hours })}
          />
        </>
      )}
      {buttons}
    </Sheet>
  );
}
