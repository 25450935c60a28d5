import type { FieldFrame } from './Field';

export interface DateFieldProps extends FieldFrame {
  /** `YYYY-MM-DD`. */
  value: string;
  onChange: (date: string) => void;
  min?: string;
}

export interface TimeFieldProps extends FieldFrame {
  /** `HH:mm`. */
  value: string;
  onChange: (clock: string) => void;
  /** Otherwise it keeps to the half hour. */
  anyMinute?: boolean;
  /** At the end of something, midnight is `24:00`. */
  isEnd?: boolean;
}

export const asEnd = (clock: string, isEnd: boolean | undefined): string =>
  isEnd && clock === '00:00' ? '24:00' : clock;
