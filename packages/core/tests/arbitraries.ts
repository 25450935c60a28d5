import fc from 'fast-check';
import { ratesCollide } from '../src/pricing/rates';
import { addDays, clockOfMinutes } from '../src/time/calendar';

const clock = (halfHours) => clockOfMinutes(halfHours * 30);
const halfHour = fc.oneof(
  { weight: 4, arbitrary: fc.noBias(fc.nat(48)) },
  fc.nat(8),
  fc.constantFrom(0, 48),
);
const span = fc
  .uniqueArray(halfHour, { minLength: 2, maxLength: 2 })
  .map((ends) => ends.sort((a, b) => a - b).map(clock));
const price = fc.integer({ min: 1, max: 99_999 });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

export const units = fc.constantFrom('hour', 'hour', 'shift', 'day');

/** Up to three periods, which may touch. */
export const periods = fc
  .tuple(fc.uniqueArray(halfHour, { minLength: 1, maxLength: 4 }), fc.boolean())
  .map(([cuts, withBreak]) =>
    cuts
      .sort((a, b) => a - b)
      .slice(1)
      .map((cut, index) => ({ open: clock(cuts[index]), close: clock(cut) }))
      .filter((_, index) => !(withBreak && index === 1)),
  );

export const dateNear = (date) =>
  fc.integer({ min: -1, max: 1 }).map((days) => addDays(date, days));

const rateNear = (date) =>
  fc
    .record({
      unit: units,
      price,
      band: maybe(span),
      fromDate: maybe(dateNear(date)),
      weekdays: maybe(fc.uniqueArray(fc.nat(6), { minLength: 1 })),
    })
    .map(({ band, ...rate }) => ({
      ...rate,
      toDate: rate.fromDate && addDays(rate.fromDate, 1),
      ...(rate.unit === 'shift' && { shiftName: 'shift 0' }),
      ...(rate.unit === 'hour' && band && { from: band[0], to: band[1] }),
    }));

/** A valid schedule whose dated rates fall around `date`. */
export const scheduleNear = (date) =>
  fc.record({
    openingHours: fc
      .array(periods, { minLength: 7, maxLength: 7 })
      .map((days) => days.flatMap((day, weekday) => day.map((period) => ({ weekday, ...period })))),
    closedOnHolidays: fc.boolean(),
    cleaningMinutes: fc.constantFrom(0, 10, 30, 45, 120),
    minHours: fc.constantFrom(1, 1, 2),
    maxHours: fc.constantFrom(3, 12),
    noticeHours: fc.constantFrom(1, 1, 5),
    priceHour: price,
    priceShift: price,
    priceDay: price,
    shifts: fc.array(fc.tuple(span, maybe(price)), { minLength: 1, maxLength: 4 }).map((shifts) =>
      shifts.map(([[start, end], own], index) => ({
        name: `shift ${index}`,
        start,
        end,
        price: own,
      })),
    ),
    rates: fc
      .array(rateNear(date), { maxLength: 5 })
      .map((rates) =>
        rates.filter(
          (rate, index) => !rates.slice(0, index).some((other) => ratesCollide(rate, other)),
        ),
      ),
    longBookingDiscount: fc.option(
      fc.record({ fromHours: fc.constantFrom(2, 3), percent: fc.integer({ min: 1, max: 90 }) }),
    ),
  });
