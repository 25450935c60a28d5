import { type Actor, HOLD_STATUSES, type Status, type Step } from '@saleta/core/booking/status';
import type { PriceLine } from '@saleta/core/contracts/availability';
import type { Unit } from '@saleta/core/contracts/schedule';
import { type SQL, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { threads } from './chat';
import { instant } from './columns';
import { spaces } from './spaces';

/** Written as literals, which lets prepared statements use the partial indexes. */
export function statusIn(statuses: readonly Status[]): SQL {
  return sql.raw(`bookings.status in (${statuses.map((status) => `'${status}'`).join(', ')})`);
}

export const series = pgTable('series', {
  id: uuid().primaryKey().defaultRandom(),
  everyWeeks: integer().$type<1 | 2>().notNull(),
  count: integer().notNull(),
  subtotal: bigint({ mode: 'number' }).notNull(),
  total: bigint({ mode: 'number' }).notNull(),
});

/** A booking keeps its own copy of everything that the host may change later. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    spaceId: uuid()
      .notNull()
      .references(() => spaces.id),
    guestId: uuid()
      .notNull()
      .references(() => users.id),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    seriesId: uuid().references(() => series.id),
    /** Its place in its series, from 1. A single booking has 1. */
    position: integer().notNull(),
    status: text().$type<Status>().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    cleaningEnd: instant().notNull(),
    localDate: date().notNull(),
    unit: text().$type<Unit>().notNull(),
    shiftName: text(),
    quantity: integer().notNull(),
    lines: json().$type<PriceLine[]>().notNull(),
    discount: integer().notNull(),
    subtotal: integer().notNull(),
    fee: integer().notNull(),
    total: integer().notNull(),
    refundAmount: integer().notNull(),
    earned: integer().notNull(),
    upcoming: integer().notNull(),
    paidOut: integer().notNull(),
    spaceTitle: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    timezone: text().notNull(),
    termsVersion: text().notNull(),
    contractVersion: text().notNull(),
    /** Whether it began as a request to the host. */
    requested: boolean().notNull(),
    answeredAt: instant(),
    expiresAt: instant(),
    paidAt: instant(),
    remindAt: instant(),
    paymentIntentId: uuid().references(() => paymentIntents.id),
    cancelReason: text(),
    idempotencyKey: text(),
    /** Also when the guest accepted the legal texts. */
    createdAt: instant().notNull(),
  },
  (table) => [
    index('bookings_guest').on(table.guestId, table.start, table.id),
    index('bookings_host').on(table.hostId, table.start, table.id, table.spaceId, table.guestId),
    index('bookings_guest_holds').on(table.guestId).where(statusIn(HOLD_STATUSES)),
    index('bookings_host_holds').on(table.hostId).where(statusIn(HOLD_STATUSES)),
    index('bookings_to_complete')
      .on(table.end)
      .where(statusIn(['confirmed'])),
    index('bookings_to_remind')
      .on(table.remindAt)
      .where(sql`remind_at is not null`),
    index('bookings_series')
      .on(table.seriesId)
      .where(sql`series_id is not null`),
    index('bookings_intent')
      .on(table.paymentIntentId)
      .where(sql`payment_intent_id is not null`),
    index('bookings_requests')
      .on(table.hostId, table.createdAt, table.answeredAt, table.status)
      .where(sql`requested and position = 1`),
    uniqueIndex('bookings_idempotency')
      .on(table.guestId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    check(
      'bookings_amounts',
      sql`total = subtotal + fee and refund_amount between 0 and total and paid_out between 0 and earned`,
    ),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

/** The status graph has no cycle, so a booking takes each step at most once. */
export const bookingSteps = pgTable(
  'booking_steps',
  {
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    step: text().$type<Step>().notNull(),
    actor: text().$type<Actor>().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.step] })],
);

/** `releasing`: its hold ended unpaid, and it still has to be voided or refunded. */
export const paymentIntents = pgTable(
  'payment_intents',
  {
    id: uuid().primaryKey().defaultRandom(),
    guestId: uuid()
      .notNull()
      .references(() => users.id),
    spaceId: uuid()
      .notNull()
      .references(() => spaces.id),
    amount: bigint({ mode: 'number' }).notNull(),
    status: text().$type<'open' | 'charged' | 'releasing' | 'voided'>().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('payment_intents_releasing')
      .on(table.id)
      .where(sql`status = 'releasing'`),
  ],
);
export type IntentRow = typeof paymentIntents.$inferSelect;

/** Owed until `madeAt` is set. */
export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .unique('refunds_booking')
      .references(() => bookings.id),
    intentId: uuid()
      .notNull()
      .references(() => paymentIntents.id),
    amount: integer().notNull(),
    createdAt: instant().notNull(),
    madeAt: instant(),
  },
  (table) => [
    index('refunds_owed')
      .on(table.id)
      .where(sql`made_at is null`),
  ],
);
