import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/calendar';
import type { Status } from './status';

const PAYMENT_WINDOW_MS = 15 * MINUTE_MS;

/**
 * When a booking that enters `status` now expires. A request leaves room to pay before the start.
 * A series passes its first date's start.
 */
export function deadlineFor(status: Status, start: Date, now: Date): Date | null {
  if (status === 'awaiting_payment') return new Date(now.getTime() + PAYMENT_WINDOW_MS);
  if (status !== 'pending') return null;
  return new Date(Math.min(now.getTime() + DAY_MS, start.getTime() - PAYMENT_WINDOW_MS));
}

/** Two hours ahead, or half an hour for a booking confirmed later than that. */
export function reminderTime(start: Date, confirmedAt: Date): Date {
  const usual = new Date(start.getTime() - 2 * HOUR_MS);
  return usual > confirmedAt ? usual : new Date(start.getTime() - 30 * MINUTE_MS);
}
