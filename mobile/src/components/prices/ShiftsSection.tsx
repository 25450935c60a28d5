import { adviseOnShift, hoursWidenedFor } from '@saleta/core/availability/advice';
import type { OpeningHours, Shift } from '@saleta/core/contracts/schedule';
import type { Space } from '@saleta/core/contracts/spaces';
import { LIMITS } from '@saleta/core/limits';
import { type ReactNode, useState } from 'react';
import { useWords } from '../../i18n/use-words';
import { Group, Section } from '../ui/Card';
import { Chip, Chips } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { Plus } from '../ui/icons';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { type PriceForm, withItem } from './price-form';
import { ShiftSheet } from './ShiftSheet';

const PRESETS = [
  ['morning', '08:00', '12:00'],
  ['afternoon', '13:00', '18:00'],
  ['evening', '18:00', '22:00'],
] as const;

export function ShiftsSection({
  form,
  draft,
  onHours,
}: {
  form: PriceForm;
  draft: Space;
  onHours: (hours: OpeningHours[]) => void;
}): ReactNode {
  const { t, f } = useWords();
  const [editing, setEditing] = useState<number>();
  const { shifts, rates } = draft;

  /** A shift's rates follow it when it is renamed, and go with it when it is removed. */
  function put(index: number, shift: Shift | null): void {
    const before = shifts[index]?.name;
    form
      .field('rates')
      .onChange(
        rates.flatMap((rate) =>
          before && rate.shiftName === before
            ? shift
              ? { ...rate, shiftName: shift.name }
              : []
            : rate,
        ),
      );
    form
      .field('shifts')
      .onChange(withItem(shifts, index, shift).sort((a, b) => a.start.localeCompare(b.start)));
    setEditing(undefined);
  }
  const presets = PRESETS.map(([key, start, end]) => ({
    name: t(`shifts.${key}`),
    start,
    end,
  })).filter(
    (preset) => !shifts.some(({ name, start }) => name === preset.name || start === preset.start),
  );

  return (
    <Section title={t('shifts.title')}>
      <Group>
        {shifts.map(({ name, start, end, price }, index) => (
          <Row key={name} title={name} detail={`${start}–${end}`} onPress={() => setEditing(index)}>
            {draft.priceShift !== null && (
              <Text variant="label">{f.money(price ?? draft.priceShift)}</Text>
            )}
          </Row>
        ))}
      </Group>
      {shifts.length > 0 && draft.priceShift === null && (
        <Notice tone="warn" text={t('shifts.needPrice')} />
      )}
      {shifts.flatMap((shift, index) =>
        adviseOnShift(draft, shift).map(({ fix, ...advice }, position) => (
          <Notice
            key={`${shift.name} ${position}`}
            tone={fix ? 'warn' : 'info'}
            text={
              advice.kind === 'outside_hours'
                ? t('shifts.outside', { name: shift.name, days: f.weekdays(advice.weekdays) })
                : t('shifts.clash', { name: shift.name, other: advice.other })
            }
          >
            <Chips>
              {fix && (
                <Chip
                  label={t('shifts.fix', { ...fix })}
                  onPress={() => put(index, { ...shift, ...fix })}
                />
              )}
              {advice.kind === 'outside_hours' && (
                <Chip
                  label={t('shifts.widen')}
                  onPress={() =>
                    onHours(hoursWidenedFor(draft.openingHours, shift, advice.weekdays))
                  }
                />
              )}
            </Chips>
          </Notice>
        )),
      )}
      <FieldError error={form.field('shifts').error} />
      {shifts.length < LIMITS.shifts && (
        <Chips>
          {presets.map((preset) => (
            <Chip
              key={preset.name}
              icon={Plus}
              label={preset.name}
              onPress={() => put(shifts.length, preset)}
            />
          ))}
          <Chip icon={Plus} label={t('shifts.custom')} onPress={() => setEditing(shifts.length)} />
        </Chips>
      )}
      {editing !== undefined && (
        <ShiftSheet
          shift={shifts[editing]}
          others={withItem(shifts, editing, null)}
          onDone={(shift) => put(editing, shift)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
