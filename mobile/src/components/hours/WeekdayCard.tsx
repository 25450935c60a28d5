import { adviseOnHours } from '@saleta/core/availability/advice';
import { periodsOfWeekday } from '@saleta/core/availability/opening';
import { toggled } from '@saleta/core/collections';
import {
  type HourRules,
  type Period,
  periods as validPeriods,
} from '@saleta/core/contracts/schedule';
import { fieldText, reportIssue } from '@saleta/core/wording/field-problems';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { Sheet } from '../chrome/Sheet';
import { WEEK } from '../spaces/catalog';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { Copy } from '../ui/icons';
import { Hint } from '../ui/Text';
import { Checkbox, Toggle } from '../ui/Toggle';
import { PeriodsEditor, USUAL_PERIOD } from './PeriodsEditor';

interface Props {
  weekday: number;
  rules: HourRules;
  /** Gives some weekdays these periods. */
  onChange: (weekdays: number[], periods: Period[]) => void;
}

export const WORKDAYS = WEEK.slice(0, 5);

export function WeekdayCard({ weekday, rules, onChange }: Props): ReactNode {
  const { t, f, language } = useWords();
  const [copyTo, setCopyTo] = useState<number[]>();
  const name = f.weekday(weekday, 'weekday');
  const periods = periodsOfWeekday(rules.openingHours, weekday);
  const problem = validPeriods.safeParse(periods, { error: reportIssue }).error?.issues[0]?.message;
  const others = WEEK.filter((other) => other !== weekday);
  const advice = problem
    ? []
    : adviseOnHours(rules, weekday).filter(({ lastEnd, close }) => lastEnd !== close);
  const saidAbove =
    weekday !== WEEK[0] &&
    JSON.stringify(advice) === JSON.stringify(adviseOnHours(rules, (weekday + 6) % 7));

  function copy(weekdays: number[]): void {
    onChange(weekdays, periods);
    setCopyTo(undefined);
  }

  return (
    <View role="group" aria-label={name}>
      <Toggle
        label={name}
        detail={periods.length > 0 ? undefined : t('common.closed')}
        value={periods.length > 0}
        onChange={(open) => onChange([weekday], open ? [USUAL_PERIOD] : [])}
      />
      {periods.length > 0 && (
        <PeriodsEditor
          name={name}
          periods={periods}
          onChange={(edited) => onChange([weekday], edited)}
        >
          <Button
            kind="link"
            icon={Copy}
            label={t('hours.copyDay')}
            onPress={() =>
              setCopyTo(
                others.filter((other) => WORKDAYS.includes(other) === WORKDAYS.includes(weekday)),
              )
            }
          />
        </PeriodsEditor>
      )}
      {problem !== undefined && (
        <View className="pb-3">
          <FieldError error={fieldText(problem, language)} />
        </View>
      )}
      {!saidAbove &&
        advice.map(({ open, close, lastEnd }) => (
          <Hint key={open} variant="caption" color={lastEnd ? 'muted' : 'warn'} className="pb-3">
            {lastEnd
              ? t('hours.lastEnd', { lastEnd, close })
              : t('hours.nothingFits', { open, close })}
          </Hint>
        ))}
      {copyTo && (
        <Sheet title={t('hours.copyTitle', { day: name })} onClose={() => setCopyTo(undefined)}>
          <View>
            {others.map((other) => (
              <Checkbox
                key={other}
                label={f.weekday(other, 'weekday')}
                value={copyTo.includes(other)}
                onChange={() => setCopyTo(toggled(copyTo, other))}
              />
            ))}
          </View>
          <Button
            label={t('editor.copyAction')}
            disabled={copyTo.length === 0}
            onPress={() => copy(copyTo)}
          />
        </Sheet>
      )}
    </View>
  );
}
