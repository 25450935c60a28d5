import { z } from 'zod';
import { LIMITS } from '../limits';
import { ratesCollide } from '../pricing/rates';
import { fold } from '../text';
import type { FieldProblem } from '../wording/field-problems';
import { date, line, onceValid, reports } from './fields';

export const UNITS = ['hour', 'shift', 'day'] as const;
export type Unit = (typeof UNITS)[number];
export const unit = z.enum(UNITS);

const opens = z.string().regex(/^([01]\d|2[0-3]):[03]0$/, reports('half_hour'));
const closes = z.string().regex(/^(([01]\d|2[0-3]):[03]0|24:00)$/, reports('half_hour'));
const weekday = z.int().min(0).max(6).describe('0 is Sunday');
export const hourCount = z.int().min(1).max(LIMITS.maxHours);
export const price = z
  .int()
  .min(1, reports('price_range'))
  .max(LIMITS.maxPrice, reports('price_range'));
export const shiftName = line(40).min(1);

/** Reports `problem` on each item that collides with an earlier one. */
function noPairs<T>(
  collide: (a: T, b: T) => boolean,
  problem: FieldProblem,
): z.core.$ZodCheck<T[]> {
  return z.superRefine((items: T[], context) => {
    items.forEach((item, index) => {
      if (items.slice(0, index).some((earlier) => collide(earlier, item)))
        context.addIssue({ code: 'custom', message: problem, path: [index] });
    });
  }, onceValid);
}

const period = z
  .object({ open: opens, close: closes })
  .refine(({ open, close }) => open < close, reports('ends_before_start', 'close'));
export type Period = z.output<typeof period>;

const periodsCollide = (a: Period, b: Period): boolean => a.open < b.close && b.open < a.close;

export const periods = z
  .array(period)
  .max(LIMITS.periodsPerDay)
  .check(noPairs(periodsCollide, 'periods_overlap'));

const weeklyPeriod = period.safeExtend({ weekday });
export type OpeningHours = z.output<typeof weeklyPeriod>;

export const openingHours = z
  .array(weeklyPeriod)
  .max(7 * LIMITS.periodsPerDay)
  .check(
    noPairs<OpeningHours>(
      (a, b) => a.weekday === b.weekday && periodsCollide(a, b),
      'periods_overlap',
    ),
  );

export const dateOverride = z.object({ date, periods });
export type DateOverride = z.output<typeof dateOverride>;

export const shift = z
  .object({ name: shiftName, start: opens, end: closes, price: price.nullish() })
  .refine(({ start, end }) => start < end, reports('ends_before_start', 'end'));
export type Shift = z.output<typeof shift>;

export const shiftsCollide = (a: Shift, b: Shift): boolean =>
  (fold(a.name) || a.name) === (fold(b.name) || b.name);

const shifts = z
  .array(shift)
  .max(LIMITS.shifts)
  .check(noPairs(shiftsCollide, 'shift_name_repeated'));

export const rate = z
  .object({
    unit,
    price,
    shiftName: shiftName.optional(),
    weekdays: z.array(weekday).min(1).max(7).optional(),
    fromDate: date.optional(),
    toDate: date.optional(),
    from: opens.optional(),
    to: closes.optional(),
  })
  .refine(
    (it) => (it.unit === 'shift') === (it.shiftName !== undefined),
    reports('rate_shift', 'shiftName'),
  )
  .refine((it) => it.unit === 'hour' || (!it.from && !it.to), reports('rate_band', 'from'))
  .refine((it) => (it.from ?? '00:00') < (it.to ?? '24:00'), reports('ends_before_start', 'to'))
  .refine(
    (it) => it.fromDate !== undefined || it.toDate === undefined,
    reports('required', 'fromDate'),
  )
  .refine(
    (it) => it.toDate !== undefined || it.fromDate === undefined,
    reports('required', 'toDate'),
  )
  .refine(
    (it) => !it.fromDate || !it.toDate || it.fromDate <= it.toDate,
    reports('ends_before_start', 'toDate'),
  );
export type Rate = z.output<typeof rate>;

export const rates = z.array(rate).max(LIMITS.rates).check(noPairs(ratesCollide, 'rates_overlap'));

const longBookingDiscount = z.object({
  fromHours: hourCount.min(2),
  percent: z.int().min(1).max(LIMITS.maxDiscountPercent),
});

export const prices = z.object({
  priceHour: price.nullable(),
  priceShift: price.nullable(),
  priceDay: price.nullable(),
  shifts,
  rates,
  longBookingDiscount: longBookingDiscount.nullable(),
});
export type Prices = z.output<typeof prices>;

export const hourRules = z.object({
  openingHours,
  closedOnHolidays: z.boolean(),
  cleaningMinutes: z.int().min(0).max(LIMITS.maxCleaningMinutes),
  minHours: hourCount,
  maxHours: hourCount,
  noticeHours: z.int().min(LIMITS.minNoticeHours).max(LIMITS.maxNoticeHours),
});
export type HourRules = z.output<typeof hourRules>;

/** The part of a space that decides when it is free and what it costs. */
export type Schedule = Prices & HourRules & { timezone: string };
