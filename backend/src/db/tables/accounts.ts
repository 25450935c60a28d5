import type { PixKind } from '@saleta/core/brazil/pix';
import type { NotificationSettings, ThemeChoice } from '@saleta/core/contracts/account';
import type { Business } from '@saleta/core/contracts/earnings';
import type { Language } from '@saleta/core/wording/language';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

const BOTH_ON = { push: true, email: true };

/** A deleted user's row stays, emptied, so that bookings and threads keep their amounts and order. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  emailVerified: boolean().notNull().default(false),
  passwordHash: text(),
  name: text().notNull().default(''),
  photoKey: uuid(),
  phone: text(),
  city: text(),
  bio: text(),
  language: text().$type<Language>().notNull(),
  theme: text().$type<ThemeChoice>().notNull().default('system'),
  isHost: boolean().notNull().default(false),
  notifications: jsonb()
    .$type<NotificationSettings>()
    .notNull()
    .default({ bookings: BOTH_ON, messages: BOTH_ON, reminders: BOTH_ON }),
  createdAt: instant().notNull(),
  deletedAt: instant(),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    device: text(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    generation: integer().notNull(),
  },
  (table) => [index('refresh_tokens_session').on(table.sessionId)],
);

/** Tied to a sign-in, so that ending the sign-in stops its pushes. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().notNull(),
  },
  (table) => [
    index('device_tokens_user').on(table.userId),
    index('device_tokens_session').on(table.sessionId),
  ],
);

export type CodePurpose = 'verify' | 'reset';

/** The digits are derived from the random id and the server's secret, and are stored nowhere. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text().$type<CodePurpose>().notNull(),
    email: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [unique('email_codes_user_purpose').on(table.userId, table.purpose)],
);

export const attemptCounts = pgTable('attempt_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});

export const businesses = pgTable('businesses', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  kind: text().$type<Business['kind']>().notNull(),
  legalName: text().notNull(),
  taxId: text().notNull(),
});

export const payoutKeys = pgTable('payout_keys', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  kind: text().$type<PixKind>().notNull(),
  key: text().notNull(),
  changedAt: instant().notNull(),
});

export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey().defaultRandom(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    amount: bigint({ mode: 'number' }).notNull(),
    reference: text().notNull().unique(),
    paidAt: instant().notNull(),
  },
  (table) => [index('payouts_host').on(table.hostId, table.paidAt)],
);
