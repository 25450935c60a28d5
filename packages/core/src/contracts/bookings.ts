import { z } from 'zod';
import { ACTORS, STATUSES, STEPS, TABS } from '../booking/status';
import { LIMITS } from '../limits';
import { everyWeeks, freeCancellation, priced, slotChoice } from './availability';
import { endpoint } from './endpoint';
import {
  byId,
  cents,
  id,
  instant,
  line,
  localStamp,
  localTimes,
  month,
  pageOf,
  paging,
  person,
  reason,
  utc,
} from './fields';
import { legalVersion } from './legal';
import { unit } from './schedule';

const status = z.enum(STATUSES);

/** Enough to name a booking and link to it. */
export const bookingRef = z.object({ id: z.string(), spaceTitle: z.string(), ...localTimes });
export type BookingRef = z.output<typeof bookingRef>;

const timelineEntry = z.object({
  step: z.enum(STEPS),
  status,
  actor: z.enum(ACTORS),
  at: utc,
  localAt: localStamp,
});

export const booking = bookingRef.extend({
  spaceId: z.string(),
  guestId: z.string(),
  hostId: z.string(),
  threadId: z.string(),
  guest: person,
  host: person,
  spacePhoto: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
  unit,
  shiftName: z.string().nullable(),
  quantity: z.number(),
  start: utc,
  end: utc,
  cleaningEnd: utc,
  ...priced,
  status,
  timeline: z.array(timelineEntry),
  expiresAt: utc.nullable(),
  secondsLeft: z.number().nullable().describe("Until a hold expires, by the server's clock"),
  canCancel: z.boolean(),
  freeCancellationUntil: freeCancellation,
  cancelReason: z.string().nullable(),
  paymentIntentId: z.string().nullable(),
  paidAt: utc.nullable(),
  refundAmount: cents,
  earned: cents.describe('What the host has earned from it'),
  upcoming: cents.describe('What the host earns once it is completed'),
  paidOut: cents
    .optional()
    .describe('How much of what she earned has been transferred. Only the host sees it'),
  termsVersion: z.string(),
  contractVersion: z.string(),
  acceptedAt: utc,
  seriesId: z.string().nullable(),
  series: z
    .object({ position: z.number(), count: z.number(), everyWeeks, subtotal: cents, total: cents })
    .nullable(),
  createdAt: utc,
});
export type Booking = z.output<typeof booking>;

const series = z.object({
  id: z.string(),
  bookings: z.array(booking),
  total: cents,
  nextDate: z.string().describe('Where a series that extends this one begins'),
  extendFrom: z
    .string()
    .nullable()
    .describe('When that date comes within the booking horizon, if it is not yet'),
});
export type Series = z.output<typeof series>;

const order = z.object({
  ...slotChoice,
  termsVersion: legalVersion,
  contractVersion: legalVersion,
  expectedTotal: cents.optional(),
  expectedEnd: instant.optional(),
});
export type OrderBody = z.output<typeof order>;

const idempotent = z.looseObject({ 'idempotency-key': line(200).min(1).optional() });

export const FIGURES = ['earned', 'upcoming', 'paidOut', 'owed'] as const;
export type Figure = (typeof FIGURES)[number];

const bookingFilter = z.object({
  role: z.enum(['guest', 'host']).default('guest'),
  tab: z.enum(TABS).optional(),
  spaceId: id.optional(),
  guestId: id.optional(),
  month: month.optional(),
  figure: z.enum(FIGURES).optional().describe('Only the bookings behind this earnings figure'),
  ...paging,
});
export type BookingFilter = z.output<typeof bookingFilter>;

const cancelScope = z
  .enum(['one', 'following'])
  .default('one')
  .describe(
    'In a paid series: this date, or this and the later ones. An unpaid series is cancelled whole',
  );
export type CancelScope = z.output<typeof cancelScope>;

export const bookingsApi = {
  create: endpoint({
    method: 'POST',
    path: '/bookings',
    access: 'user',
    summary: 'Hold or request a slot',
    headers: idempotent,
    body: order.extend({ start: instant }),
    reply: booking,
  }),
  createSeries: endpoint({
    method: 'POST',
    path: '/series',
    access: 'user',
    summary: 'Hold or request the dates of a repeating booking, all or none',
    headers: idempotent,
    body: order.extend({
      starts: z.array(instant).min(1).max(LIMITS.seriesDates),
      everyWeeks: everyWeeks.optional(),
    }),
    reply: series,
  }),
  series: endpoint({
    method: 'GET',
    path: '/series/:id',
    access: 'user',
    summary: 'A series and its bookings',
    params: byId,
    reply: series,
  }),
  list: endpoint({
    method: 'GET',
    path: '/bookings',
    access: 'user',
    summary: "The user's bookings, as guest or as host",
    query: bookingFilter,
    reply: pageOf(booking),
  }),
  get: endpoint({
    method: 'GET',
    path: '/bookings/:id',
    access: 'user',
    summary: 'One booking',
    params: byId,
    reply: booking,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/bookings/:id/accept',
    access: 'user',
    summary: 'Accept a request, or the whole series it belongs to',
    params: byId,
    reply: booking,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/bookings/:id/decline',
    access: 'user',
    summary: 'Decline a request, or the whole series it belongs to',
    params: byId,
    body: z.object({ reason: reason.min(1) }),
    reply: booking,
  }),
  cancellation: endpoint({
    method: 'GET',
    path: '/bookings/:id/cancellation',
    access: 'user',
    summary: 'What cancelling now would cancel and refund',
    params: byId,
    query: z.object({ scope: cancelScope }),
    reply: z.object({ count: z.number(), paid: cents, refund: cents }),
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/bookings/:id/cancel',
    access: 'user',
    summary: 'Cancel. A host gives a reason',
    params: byId,
    body: z.object({
      reason: reason.nullish(),
      expectedRefund: cents.optional(),
      scope: cancelScope,
    }),
    reply: booking,
  }),
  calendarFile: endpoint({
    method: 'GET',
    path: '/bookings/:id/calendar.ics',
    access: 'user',
    summary: 'A calendar file for one booking',
    params: byId,
    download: 'text/calendar',
  }),
  seriesCalendarFile: endpoint({
    method: 'GET',
    path: '/series/:id/calendar.ics',
    access: 'user',
    summary: 'A calendar file for a series',
    params: byId,
    download: 'text/calendar',
  }),
};
