/** The rules, the slow and obvious way: a walk through time that asks Intl. It shares no code with core. */
const STEP = 15;
const DAY = 1440;
const readings = new Map();
const formats = new Map();

function clocksAt(zone, minute) {
  if (!formats.has(zone))
    formats.set(
      zone,
      new Intl.DateTimeFormat('sv', { timeZone: zone, dateStyle: 'short', timeStyle: 'short' }),
    );
  if (!readings.has(zone + minute))
    readings.set(zone + minute, formats.get(zone).format(minute * 60_000));
  return readings.get(zone + minute);
}

const walkAround = (date) =>
  Array.from(
    { length: (3 * DAY) / STEP },
    (_, index) => Date.parse(date) / 60_000 - DAY + index * STEP,
  );
const weekdayOf = (date) => new Date(date).getUTCDay();
const dayAfter = (date) => new Date(Date.parse(date) + DAY * 60_000).toISOString().slice(0, 10);
const reached = (zone, date, clock) =>
  walkAround(date).find((minute) => clocksAt(zone, minute) >= `${date} ${clock}`);

function periodsOn({ space, away, overrides, isHoliday }, date) {
  const override = overrides.find((entry) => entry.date === date);
  let periods = space.openingHours.filter(({ weekday }) => weekday === weekdayOf(date));
  if (space.closedOnHolidays && isHoliday(date)) periods = [];
  if (override) periods = override.periods;
  if (away.some(({ fromDate, toDate }) => fromDate <= date && date <= toDate)) periods = [];
  return periods
    .map(({ open, close }) => [
      reached(space.timezone, date, open),
      reached(space.timezone, date, close),
    ])
    .filter(([from, to]) => from < to);
}

function allOpen(periods, from, to) {
  for (let minute = from; minute < to; minute++)
    if (!periods.some(([open, close]) => open <= minute && minute < close)) return false;
  return from < to;
}

function unitPrice(space, unit, minute, shift) {
  const [date, clock] = clocksAt(space.timezone, minute).split(' ');
  const applying = space.rates.filter(
    (rate) =>
      rate.unit === unit &&
      rate.shiftName === shift?.name &&
      (rate.weekdays ?? [weekdayOf(date)]).includes(weekdayOf(date)) &&
      (rate.from ?? '') <= clock &&
      clock < (rate.to ?? '25'),
  );
  const dated = applying.find((rate) => rate.fromDate <= date && date <= rate.toDate);
  return (
    (dated ?? applying.find((rate) => !rate.fromDate))?.price ??
    shift?.price ??
    { hour: space.priceHour, shift: space.priceShift, day: space.priceDay }[unit]
  );
}

function totalOf(space, unit, start, quantity, shift) {
  let subtotal = 0;
  for (let hour = 0; hour < quantity; hour++)
    subtotal += unitPrice(space, unit, start + hour * 60, shift);
  if (unit === 'hour' && quantity >= space.longBookingDiscount?.fromHours)
    subtotal -= Math.round((subtotal * space.longBookingDiscount.percent) / 100);
  return subtotal + Math.round(subtotal / 10);
}

export function bookableByBruteForce(agenda, date, unit, hours, now) {
  const { space } = agenda;
  const zone = space.timezone;
  const today = periodsOn(agenda, date);
  let times = [];
  if (unit === 'hour' && hours >= space.minHours && hours <= space.maxHours) {
    const open = [...today, ...periodsOn(agenda, dayAfter(date))];
    times = walkAround(date)
      .filter(
        (start) =>
          new RegExp(`^${date} ..:[03]0`).test(clocksAt(zone, start)) &&
          allOpen(open, start, start + hours * 60 + space.cleaningMinutes),
      )
      .map((start) => ({ start, end: start + hours * 60 }));
  } else if (unit === 'shift') {
    times = space.shifts
      .map((shift) => ({
        shift,
        start: reached(zone, date, shift.start),
        end: reached(zone, date, shift.end),
      }))
      .filter(({ start, end }) => allOpen(today, start, end));
  } else if (unit === 'day' && today.length > 0) {
    times = [{ start: Math.min(...today.flat()), end: Math.max(...today.flat()) }];
  }

  const busy = [
    ...agenda.bookings.map(({ start, cleaningEnd }) => [start, cleaningEnd]),
    ...agenda.blocks.map(({ start, end }) => [start, end]),
  ];
  const daysAhead =
    (Date.parse(date) - Date.parse(clocksAt(zone, now.getTime() / 60_000).slice(0, 10))) /
    86_400_000;
  return times
    .filter(
      ({ start }) =>
        start * 60_000 >= now.getTime() + space.noticeHours * 3_600_000 && daysAhead <= 180,
    )
    .filter(({ start, end }) =>
      busy.every(
        ([from, to]) => Math.max(from, start) >= Math.min(to, end + space.cleaningMinutes),
      ),
    )
    .map(({ start, end, shift }) => ({
      start,
      end,
      total: totalOf(space, unit, start, unit === 'hour' ? hours : 1, shift),
    }))
    .sort((a, b) => a.start - b.start);
}
