import type { Block } from '@saleta/core/contracts/closures';
import { date, reason, reports } from '@saleta/core/contracts/fields';
import {
  DAY_MINUTES,
  addDays,
  dayOfDate,
  minutesOfClock,
  stampOf,
} from '@saleta/core/time/calendar';
import { z } from 'zod';

interface Span {
  fromDate: string;
  from: string;
  toDate: string;
  to: string;
}

/** A block as a person would say it: one that ends at midnight ends at 24:00 of the day before. */
export function spanOfBlock({ localStart, localEnd }: Block): Span {
  const [toDate, to] = [localEnd.slice(0, 10), localEnd.slice(11)];
  return {
    fromDate: localStart.slice(0, 10),
    from: localStart.slice(11),
    ...(to === '00:00' ? { toDate: addDays(toDate, -1), to: '24:00' } : { toDate, to }),
  };
}

const stamp = (day: string, clock: string): string =>
  stampOf(dayOfDate(day) * DAY_MINUTES + minutesOfClock(clock));

export const blockForm = z
  .object({
    fromDate: date,
    toDate: date,
    from: z.string(),
    to: z.string(),
    allDay: z.boolean(),
    weekly: z.boolean(),
    repeatWeeklyUntil: date,
    reason,
    scope: z.enum(['one', 'all']),
  })
  .transform((form) => ({
    start: stamp(form.fromDate, form.allDay ? '00:00' : form.from),
    end: stamp(form.toDate, form.allDay ? '24:00' : form.to),
    reason: form.reason,
    scope: form.scope,
    repeatWeeklyUntil: form.weekly ? form.repeatWeeklyUntil : null,
  }))
  .refine(({ start, end }) => start < end, reports('ends_before_start', 'to'));
