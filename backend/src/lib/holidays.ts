import type { Holiday } from '@saleta/core/contracts/closures';
import { type DateRange, eachDate } from '@saleta/core/time/calendar';
import type { Language } from '@saleta/core/wording/language';
import Holidays from 'date-holidays';

const brazil = new Holidays('BR', { types: ['public'] });
const namesByYear = new Map<string, Map<string, string>>();

/** The name of the national holiday on a date, if there is one. */
export function holidayOn(date: string, language: Language): string | undefined {
  const year = date.slice(0, 4);
  let names = namesByYear.get(year + language);
  if (!names) {
    names = new Map(
      brazil
        .getHolidays(Number(year), language.slice(0, 2))
        .map((holiday) => [holiday.date.slice(0, 10), holiday.name]),
    );
    namesByYear.set(year + language, names);
  }
  return names.get(date);
}

export const isHoliday = (date: string): boolean => holidayOn(date, 'pt-BR') !== undefined;

export function holidaysIn(dates: DateRange, language: Language): Holiday[] {
  return eachDate(dates).flatMap((date) => {
    const name = holidayOn(date, language);
    return name ? { date, name } : [];
  });
}
