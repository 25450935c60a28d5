import type { Person } from '@saleta/core/contracts/fields';
import { formatAmount, formatMoney } from '@saleta/core/money';
import { Problem } from '@saleta/core/problem';
import { addDays, minuteOf, stampOf } from '@saleta/core/time/calendar';
import { type DateStyle, formatDate } from '@saleta/core/wording/dates';
import { fieldText } from '@saleta/core/wording/field-problems';
import type { Language } from '@saleta/core/wording/language';
import { problemText } from '@saleta/core/wording/problems';
import type { TFunction } from 'i18next';

const A_SUNDAY = '2023-01-01';
const ZONE_NAMES: Record<string, string> = {
  Sao_Paulo: 'Brasília',
  Belem: 'Belém',
  Cuiaba: 'Cuiabá',
  Maceio: 'Maceió',
  Araguaina: 'Araguaína',
  Eirunepe: 'Eirunepé',
};

const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** `YYYY-MM-DDTHH:mm` on this device's clock, for what isn't tied to a space. */
export const deviceStamp = (instant = new Date()): string =>
  stampOf(minuteOf(instant) - instant.getTimezoneOffset());

export const deviceToday = (): string => deviceStamp().slice(0, 10);

/** Turns the server's values into what a person reads. */
export class Formats {
  constructor(
    private readonly language: Language,
    private readonly t: TFunction,
  ) {}

  money = (cents: number): string => formatMoney(cents, this.language);

  /** Leaves out the cents of a whole amount. */
  price = (cents: number): string => this.money(cents).replace(/[.,]00$/, '');

  /** What a money field shows. */
  typedMoney = (cents: number | null | undefined): string =>
    typeof cents === 'number' ? formatAmount(cents, this.language) : '';

  /** For the middle of a sentence. */
  dateInline = (date: string, style: DateStyle = 'short'): string =>
    formatDate(date.slice(0, 10), style, this.language);

  date = (date: string, style: DateStyle = 'short'): string =>
    capitalized(this.dateInline(date, style));

  dates = (from: string, to: string): string =>
    from === to ? this.date(from) : `${this.date(from, 'dayMonth')} – ${this.date(to, 'dayMonth')}`;

  month = (month: string, style: DateStyle = 'month'): string => this.date(`${month}-01`, style);

  weekday = (weekday: number, style: DateStyle = 'weekdayShort'): string =>
    this.date(addDays(A_SUNDAY, weekday), style);

  weekdays = (weekdays: readonly number[]): string =>
    [...weekdays]
      .sort()
      .map((weekday) => this.weekday(weekday))
      .join(', ');

  stamp = (stamp: string): string =>
    `${this.dateInline(stamp, 'dayMonth')}, ${stamp.slice(11, 16)}`;

  times = (slot: { localTime: string; localEndTime: string }): string =>
    `${slot.localTime}–${slot.localEndTime}`;

  when = (slot: { date: string; localTime: string; localEndTime: string }): string =>
    `${this.date(slot.date)} · ${this.times(slot)}`;

  /** The time if it was today, and otherwise the date. */
  recently = (iso: string): string => {
    const stamp = deviceStamp(new Date(iso));
    return stamp.startsWith(deviceToday()) ? stamp.slice(11) : this.date(stamp, 'dayMonth');
  };

  decimal = (value: number): string =>
    String(Math.round(value * 10) / 10).replace('.', this.language === 'en' ? '.' : ',');

  duration = (minutes: number): string =>
    [
      minutes >= 60 && `${Math.floor(minutes / 60)} h`,
      (minutes % 60 > 0 || minutes === 0) && `${minutes % 60} min`,
    ]
      .filter(Boolean)
      .join(' ');

  distance = (km: number): string =>
    km < 0.975 ? `${Math.max(50, Math.round(km * 20) * 50)} m` : `${this.decimal(km)} km`;

  percent = (share: number): string =>
    `${share < 0.1 ? this.decimal(share * 100) : Math.round(share * 100)}%`;

  name = ({ name, deleted }: Pick<Person, 'name'> & Partial<Person>): string =>
    name || this.t(deleted ? 'common.deletedUser' : 'common.unnamedUser');

  title = ({ title }: { title: string }): string => title || this.t('common.untitled');

  zone = (timezone: string): string => {
    const city = timezone.split('/').at(-1) ?? timezone;
    return ZONE_NAMES[city] ?? city.replaceAll('_', ' ');
  };

  problem = (error: unknown): string => {
    const { code, details } = error instanceof Problem ? error : new Problem('internal');
    const [cause] = code === 'invalid_input' ? Object.values(details.fields ?? {}) : [];
    return cause ? fieldText(cause, this.language) : problemText(code, this.language);
  };
}
