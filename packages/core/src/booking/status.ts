export const STATUSES = [
  'pending',
  'awaiting_payment',
  'confirmed',
  'declined',
  'cancelled',
  'expired',
  'completed',
] as const;
export type Status = (typeof STATUSES)[number];

export const ACTORS = ['guest', 'host', 'system'] as const;
export type Actor = (typeof ACTORS)[number];
export type Side = Exclude<Actor, 'system'>;

export const STEPS = [
  'request',
  'hold',
  'accept',
  'decline',
  'pay',
  'cancel',
  'expire',
  'complete',
] as const;
export type Step = (typeof STEPS)[number];

/** Unpaid, and keeping its time until a deadline. */
export const HOLD_STATUSES = ['pending', 'awaiting_payment'] as const;
/** Keeping its time from others. */
export const LIVE_STATUSES = [...HOLD_STATUSES, 'confirmed'] as const;

interface Edge {
  /** Empty for the steps that create a booking. */
  from: readonly Status[];
  to: Status;
  by: readonly Actor[];
  /** Who hears of it by e-mail. A push goes to each side that didn't take the step. */
  mails: readonly Side[];
}

export const STATUS_GRAPH: Record<Step, Edge> = {
  request: { from: [], to: 'pending', by: ['guest'], mails: ['host'] },
  hold: { from: [], to: 'awaiting_payment', by: ['guest'], mails: [] },
  accept: { from: ['pending'], to: 'awaiting_payment', by: ['host'], mails: ['guest'] },
  decline: { from: ['pending'], to: 'declined', by: ['host'], mails: ['guest'] },
  pay: { from: ['awaiting_payment'], to: 'confirmed', by: ['system'], mails: ['guest', 'host'] },
  cancel: { from: LIVE_STATUSES, to: 'cancelled', by: ['guest', 'host'], mails: ['guest', 'host'] },
  expire: { from: HOLD_STATUSES, to: 'expired', by: ['system'], mails: [] },
  complete: { from: ['confirmed'], to: 'completed', by: ['system'], mails: [] },
};

export const isHold = (status: Status): boolean => HOLD_STATUSES.some((hold) => hold === status);

export interface Timed {
  status: Status;
  start: Date;
  end: Date;
  expiresAt: Date | null;
}

/** The status by the clock, which holds even when the sweep that records it is late. */
export function statusAt({ status, end, expiresAt }: Timed, now: Date): Status {
  if (isHold(status) && expiresAt && expiresAt <= now) return 'expired';
  return status === 'confirmed' && end <= now ? 'completed' : status;
}

/** Whether a guest or host may take a step now. Nobody may once the booking has started. */
export function mayTake(step: Step, side: Side, booking: Timed, now: Date): boolean {
  const { from, by } = STATUS_GRAPH[step];
  return by.includes(side) && from.includes(statusAt(booking, now)) && now < booking.start;
}

export const TABS = ['upcoming', 'pending', 'past', 'cancelled'] as const;
export type Tab = (typeof TABS)[number];
