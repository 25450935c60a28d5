import { integers } from '../collections';
import type { Rate, Unit } from '../contracts/schedule';
import { DAY_MINUTES, clockOfMinutes, dateOfDay, dayOfDate, weekdayOfDay } from '../time/calendar';

const isDated = (rate: Rate): boolean => rate.fromDate !== undefined;

const bandStart = (rate: Rate): string => rate.from ?? '00:00';
const bandEnd = (rate: Rate): string => rate.to ?? '24:00';

/** The rate in force at a local time: a dated one first, then a weekday one. */
export function rateAt(
  rates: readonly Rate[],
  unit: Unit,
  wall: number,
  shiftName?: string,
): Rate | undefined {
  const day = Math.floor(wall / DAY_MINUTES);
  let weekly: Rate | undefined;
  for (const rate of rates) {
    if (rate.unit !== unit || rate.shiftName !== shiftName) continue;
    if (rate.weekdays && !rate.weekdays.includes(weekdayOfDay(day))) continue;
    const clock = clockOfMinutes(wall % DAY_MINUTES);
    if (clock < bandStart(rate) || clock >= bandEnd(rate)) continue;
    if (!rate.fromDate || !rate.toDate) weekly = rate;
    else if (rate.fromDate <= dateOfDay(day) && dateOfDay(day) <= rate.toDate) return rate;
  }
  return weekly;
}

/** The weekdays that occur among the dates two rates have in common. */
function sharedWeekdays(a: Rate, b: Rate): number[] {
  if (!a.fromDate || !a.toDate || !b.fromDate || !b.toDate) return integers(0, 6);
  const first = Math.max(dayOfDate(a.fromDate), dayOfDate(b.fromDate));
  return integers(first, Math.min(dayOfDate(a.toDate), dayOfDate(b.toDate), first + 6)).map(
    weekdayOfDay,
  );
}

/** Whether two rates of one rank would both apply at some moment. */
export function ratesCollide(a: Rate, b: Rate): boolean {
  return (
    a.unit === b.unit &&
    a.shiftName === b.shiftName &&
    isDated(a) === isDated(b) &&
    bandStart(a) < bandEnd(b) &&
    bandStart(b) < bandEnd(a) &&
    sharedWeekdays(a, b).some((weekday) =>
      [a, b].every((rate) => rate.weekdays?.includes(weekday) ?? true),
    )
  );
}
