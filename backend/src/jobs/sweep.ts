import type { Context } from '../context';
import { forgetStaleSignIns } from '../services/accounts/housekeeping';
import { settleDueBookings } from '../services/bookings/deadlines';
import { sendReminders } from '../services/notifications/reminders';
import { retryOwedPayments } from '../services/payments/refunds';

/** Runs every minute, and is safe to run twice at once. */
export async function sweep(context: Context): Promise<void> {
  await settleDueBookings(context);
  await sendReminders(context);
  await retryOwedPayments(context);
  await forgetStaleSignIns(context);
}
