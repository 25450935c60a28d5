import { integers } from '@saleta/core/collections';
import { addDays } from '@saleta/core/time/calendar';
import type { ReactNode } from 'react';
import type { Picking } from '../../hooks/picker';
import { useWords } from '../../i18n/use-words';
import { Section } from '../ui/Card';
import { Segmented } from '../ui/Segmented';
import { Stepper } from '../ui/Stepper';
import { Hint } from '../ui/Text';

export function RepeatChoice({
  picking: { date, repeat, mostDates, wish },
}: {
  picking: Picking;
}): ReactNode {
  const { t, f } = useWords();
  const rhythms = ([0, 1, 2] as const).filter((weeks) => weeks === 0 || mostDates(weeks) > 1);
  if (!date || rhythms.length === 1) return null;
  return (
    <Section title={t('picker.repeat')}>
      <Segmented
        options={rhythms}
        value={repeat?.everyWeeks ?? 0}
        labelOf={(weeks) => t(`picker.every${weeks}`)}
        onChange={(weeks) => wish({ everyWeeks: weeks || undefined })}
      />
      {repeat && (
        <>
          <Stepper
            label={t('picker.dates')}
            value={repeat.count}
            steps={integers(2, mostDates(repeat.everyWeeks))}
            onChange={(count) => wish({ count })}
          />
          <Hint>
            {t('picker.until', {
              date: f.dateInline(addDays(date, 7 * repeat.everyWeeks * (repeat.count - 1))),
            })}
          </Hint>
        </>
      )}
    </Section>
  );
}
