import type { Language } from './wording/language';

/** `percent` of `cents`, rounded half up in integers. */
export const percentOf = (cents: number, percent: number): number =>
  Math.floor((cents * percent + 50) / 100);

export type MoneyReading = { cents: number } | { problem: 'money_invalid' | 'money_ambiguous' };

const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const DOT_GROUPS = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/;
const COMMA_GROUPS = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/**
 * Reads an amount as people type it. `1.250` is how Brazil writes a thousand and more, but `1,250`
 * could be that or a slip for `1,25`, so it is refused.
 */
export function parseMoney(typed: string): MoneyReading {
  const text = typed.replace(/\s/g, '').replace(/^(r?\$|brl)|(reais|real)$/gi, '');
  if (/^\d{1,3},\d{3}$/.test(text)) return { problem: 'money_ambiguous' };
  const match = PLAIN.exec(text) ?? DOT_GROUPS.exec(text) ?? COMMA_GROUPS.exec(text);
  if (!match || !/\d/.test(text)) return { problem: 'money_invalid' };
  const [, whole = '', fraction = ''] = match;
  return { cents: Number(whole.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0')) };
}

/** `1.250,50` or `1,250.50`, with no currency sign. */
export function formatAmount(cents: number, language: Language): string {
  const [group, point] = language === 'en' ? ([',', '.'] as const) : (['.', ','] as const);
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const whole = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group);
  return `${cents < 0 ? '-' : ''}${whole}${point}${digits.slice(-2)}`;
}

export function formatMoney(cents: number, language: Language): string {
  return `${cents < 0 ? '−' : ''}R$\u00a0${formatAmount(Math.abs(cents), language)}`;
}
