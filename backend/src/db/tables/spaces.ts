import { WEEK_MASK_BITS } from '@saleta/core/availability/week-mask';
import type { OpeningHours, Period, Prices, Rate, Shift } from '@saleta/core/contracts/schedule';
import type { SpaceStatus, Specialty } from '@saleta/core/contracts/spaces';
import { sql } from 'drizzle-orm';
import {
  bit,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, minuteRange } from './columns';

export const DEFAULT_ZONE = 'America/Sao_Paulo';

/** Hours, shifts and rates are always read and replaced whole, so they live in the row. */
export const spaces = pgTable(
  'spaces',
  {
    id: uuid().primaryKey().defaultRandom(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    status: text().$type<SpaceStatus>().notNull().default('draft'),
    title: text().notNull().default(''),
    specialty: text().$type<Specialty>().notNull().default('other'),
    description: text().notNull().default(''),
    facilities: json().$type<string[]>().notNull().default([]),
    address: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    geohash: text(),
    timezone: text().notNull().default(DEFAULT_ZONE),
    photos: json().$type<string[]>().notNull().default([]),
    capacity: integer().notNull().default(1),
    instantBook: boolean().notNull().default(false),
    priceHour: integer(),
    priceShift: integer(),
    priceDay: integer(),
    shifts: json().$type<Shift[]>().notNull().default([]),
    /** The shifts' times, for search. */
    shiftTimes: minuteRange().array().notNull().default([]),
    rates: json().$type<Rate[]>().notNull().default([]),
    longBookingDiscount: json().$type<Prices['longBookingDiscount']>(),
    openingHours: json().$type<OpeningHours[]>().notNull().default([]),
    openMask: bit({ dimensions: WEEK_MASK_BITS })
      .notNull()
      .default(sql.raw(`0::bit(${WEEK_MASK_BITS})`)),
    closedOnHolidays: boolean().notNull().default(false),
    cleaningMinutes: integer().notNull().default(0),
    minHours: integer().notNull().default(1),
    maxHours: integer().notNull().default(12),
    noticeHours: integer().notNull().default(1),
    ratingCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [index('spaces_host').on(table.hostId, table.createdAt)],
);
export type SpaceRow = typeof spaces.$inferSelect;

export const dateOverrides = pgTable(
  'date_overrides',
  {
    spaceId: uuid()
      .notNull()
      .references(() => spaces.id),
    date: date().notNull(),
    periods: jsonb().$type<Period[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.spaceId, table.date] }),
    index('date_overrides_open')
      .on(table.date, table.spaceId)
      .where(sql`periods <> '[]'`),
  ],
);

export const timeAway = pgTable(
  'time_away',
  {
    id: uuid().primaryKey().defaultRandom(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    fromDate: date().notNull(),
    toDate: date().notNull(),
  },
  (table) => [index('time_away_host').on(table.hostId, table.toDate)],
);

/** A weekly block is one row a date. `week` counts from its first date. */
export const blocks = pgTable(
  'blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    spaceId: uuid()
      .notNull()
      .references(() => spaces.id),
    groupId: uuid().notNull(),
    week: integer().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    reason: text(),
    repeatWeeklyUntil: date(),
  },
  (table) => [
    index('blocks_space').on(table.spaceId, table.end, table.start),
    index('blocks_time').on(table.end, table.start, table.spaceId),
  ],
);
export type BlockRow = typeof blocks.$inferSelect;

export const favorites = pgTable(
  'favorites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    spaceId: uuid()
      .notNull()
      .references(() => spaces.id),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.spaceId] })],
);
