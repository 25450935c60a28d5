import type { CalendarDay, SlotView } from '@saleta/core/contracts/availability';
import type { Unit } from '@saleta/core/contracts/schedule';
import type { Space } from '@saleta/core/contracts/spaces';
import { LIMITS } from '@saleta/core/limits';
import { unitToShow, unitsOnSale } from '@saleta/core/pricing/price';
import { addDays, dayOfDate, monthOfDate } from '@saleta/core/time/calendar';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { PickerStart } from '../lib/booking-links';
import { type Kind, type Repeat, useCalendar, useSlots } from './availability';

type Wishes = PickerStart & { month?: string; utcOffset?: number };

export interface Picking {
  units: Unit[];
  kind: Kind;
  lastDate: string;
  calendar: UseQueryResult<{ month: string; days: CalendarDay[] }>;
  date: string | undefined;
  slots: UseQueryResult<{ slots: SlotView[] }>;
  /** The chosen time, if it is free on the chosen date. */
  slot: SlotView | undefined;
  repeat: Repeat | null;
  /** How many dates fit before the booking horizon. */
  mostDates: (everyWeeks: number) => number;
  wish: (changes: Wishes) => void;
  pickDate: (date: string) => void;
  pickSlot: (slot: SlotView) => void;
}

const within = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

/** Keeps what the guest has asked for, and derives from it what the space can give. */
export function usePicking(space: Space, start: PickerStart): Picking {
  const lastDate = addDays(space.today, LIMITS.horizonDays);
  const [wishes, setWishes] = useState<Wishes>(() => {
    const date =
      start.date && start.date >= space.today && start.date <= lastDate ? start.date : undefined;
    return { ...start, date, month: date && monthOfDate(date) };
  });
  const wish = useCallback(
    (changes: Wishes) => setWishes((before) => ({ ...before, ...changes })),
    [],
  );
  const pickDate = useCallback(
    (date: string) => wish({ date, month: monthOfDate(date), utcOffset: undefined }),
    [wish],
  );

  const units = unitsOnSale(space);
  const unit = unitToShow(space, wishes.unit) ?? 'hour';
  const kind = {
    unit,
    quantity: unit === 'hour' ? within(wishes.quantity ?? 1, space.minHours, space.maxHours) : 1,
  };
  const calendar = useCalendar(space.id, kind, wishes.month);
  const date = wishes.date ?? calendar.data?.days.find((day) => day.state === 'free')?.date;
  const slots = useSlots(space.id, kind, date);

  const isWished = (slot: SlotView): boolean =>
    unit === 'day' ||
    (slot.localTime === wishes.time &&
      slot.utcOffset === (wishes.utcOffset ?? slot.utcOffset) &&
      (unit === 'hour' || slot.shiftName === (wishes.shiftName ?? slot.shiftName)));
  const slot = slots.isPlaceholderData
    ? undefined
    : slots.data?.slots.find((offered) => offered.available && isWished(offered));

  const mostDates = (everyWeeks: number): number =>
    Math.floor((dayOfDate(lastDate) - dayOfDate(date ?? space.today)) / (7 * everyWeeks)) + 1;
  const { everyWeeks } = wishes;
  const repeat =
    everyWeeks && mostDates(everyWeeks) > 1
      ? { everyWeeks, count: within(wishes.count ?? 4, 2, mostDates(everyWeeks)) }
      : null;

  function pickSlot(picked: SlotView): void {
    pickDate(picked.date);
    wish({
      unit: picked.unit,
      time: picked.localTime,
      utcOffset: picked.utcOffset,
      shiftName: picked.shiftName,
    });
  }

  return {
    units,
    kind,
    lastDate,
    calendar,
    date,
    slots,
    slot,
    repeat,
    mostDates,
    wish,
    pickDate,
    pickSlot,
  };
}
