import { DAY_MS } from '../time/calendar';
import { localStampOf } from '../time/zone';
import type { Actor, Status } from './status';

/** The last moment, itself included, at which a guest cancels for a full refund. */
const freeCancellationUntil = (start: Date): Date => new Date(start.getTime() - DAY_MS);

/** That moment on the space's clocks, or null once it has passed. */
export function freeCancellationLabel(zone: string, start: Date, now: Date): string | null {
  const until = freeCancellationUntil(start);
  return now <= until ? localStampOf(zone, until) : null;
}

/** What cancelling returns to the guest: everything, the fee included, or nothing. */
export function refundFor(
  booking: { status: Status; start: Date; total: number },
  by: Actor,
  now: Date,
): number {
  if (booking.status !== 'confirmed') return 0;
  return by !== 'guest' || now <= freeCancellationUntil(booking.start) ? booking.total : 0;
}

export interface HostShare {
  earned: number;
  upcoming: number;
}

/** The host earns the subtotal of a completed booking, and of a paid one cancelled with no refund. */
export function hostShare(booking: {
  status: Status;
  subtotal: number;
  paidAt: Date | null;
  refundAmount: number;
}): HostShare {
  const kept = booking.paidAt && booking.refundAmount === 0 ? booking.subtotal : 0;
  return booking.status === 'confirmed'
    ? { earned: 0, upcoming: kept }
    : { earned: kept, upcoming: 0 };
}
