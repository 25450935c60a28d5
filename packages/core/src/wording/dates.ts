import dayjs from 'dayjs';
import ptBr from 'dayjs/locale/pt-br.js';
import { type Language, type Phrase, say } from './language';

const PATTERNS = {
  dayMonth: ['MMM D', 'D [de] MMM'],
  short: ['ddd, MMM D', 'ddd, D [de] MMM'],
  long: ['dddd, MMMM D', 'dddd, D [de] MMMM'],
  withYear: ['MMM D, YYYY', 'D [de] MMM [de] YYYY'],
  month: ['MMMM YYYY', 'MMMM [de] YYYY'],
  monthShort: ['MMM', 'MMM'],
  weekday: ['dddd', 'dddd'],
  weekdayShort: ['ddd', 'ddd'],
} as const satisfies Record<string, Phrase>;

export type DateStyle = keyof typeof PATTERNS;

/** Words a `YYYY-MM-DD`. It is read as noon, so the device's own zone can't move it to another day. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  return dayjs(`${date}T12:00`)
    .locale(language === 'en' ? 'en' : ptBr)
    .format(say(PATTERNS[style], language));
}
