import { integers } from '../collections';

/**
 * Calendar arithmetic with no time zone. A "day" counts days since 1970-01-01, a "date" is
 * `YYYY-MM-DD`, a "month" is `YYYY-MM` and a "clock" is `HH:mm`.
 */
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 1440;

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const numberAt = (text: string, at: number): number =>
  (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;

export function dayOfDate(date: string): number {
  const year = numberAt(date, 0) * 100 + numberAt(date, 2);
  return Date.UTC(year, numberAt(date, 5) - 1, numberAt(date, 8)) / DAY_MS;
}

const dates = new Map<number, string>();

export function dateOfDay(day: number): string {
  let date = dates.get(day);
  if (date === undefined)
    dates.set(day, (date = new Date(day * DAY_MS).toISOString().slice(0, 10)));
  return date;
}

/** 0 is Sunday. */
export const weekdayOfDay = (day: number): number => (day + 4) % 7;

export const addDays = (date: string, days: number): string => dateOfDay(dayOfDate(date) + days);

export const monthOfDate = (date: string): string => date.slice(0, 7);

export function addMonths(month: string, months: number): string {
  const index = Number(month.slice(0, 4)) * 12 + numberAt(month, 5) - 1 + months;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

/** Both ends are included. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function datesOfMonth(month: string): DateRange {
  return { fromDate: `${month}-01`, toDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function eachDate({ fromDate, toDate }: DateRange): string[] {
  return integers(dayOfDate(fromDate), dayOfDate(toDate)).map(dateOfDay);
}

export const includesDate = (range: DateRange, date: string): boolean =>
  range.fromDate <= date && date <= range.toDate;

export const minutesOfClock = (clock: string): number =>
  numberAt(clock, 0) * 60 + numberAt(clock, 3);

const clocks: string[] = new Array<string>(DAY_MINUTES + 1);

/** 1440 gives `24:00`. */
export function clockOfMinutes(minutes: number): string {
  return (clocks[minutes] ??= `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`);
}

/** Instants in the rules are whole minutes since the epoch. */
export const minuteOf = (instant: Date): number => Math.floor(instant.getTime() / MINUTE_MS);

export const instantOf = (minute: number): Date => new Date(minute * MINUTE_MS);

/** `YYYY-MM-DDTHH:mm` for minutes since the epoch. */
export function stampOf(minute: number): string {
  return `${dateOfDay(Math.floor(minute / DAY_MINUTES))}T${clockOfMinutes(minute % DAY_MINUTES)}`;
}

export const isoOf = (minute: number): string => `${stampOf(minute)}:00.000Z`;
