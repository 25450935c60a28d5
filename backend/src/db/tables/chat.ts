import type { BookingUpdate } from '@saleta/core/contracts/chat';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';
import { spaces } from './spaces';

export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    spaceId: uuid()
      .notNull()
      .references(() => spaces.id),
    guestId: uuid()
      .notNull()
      .references(() => users.id),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
    guestUnread: integer().notNull().default(0),
    hostUnread: integer().notNull().default(0),
  },
  (table) => [
    unique('threads_guest_space').on(table.guestId, table.spaceId),
    index('threads_host').on(table.hostId, table.lastMessageAt, table.id),
    index('threads_host_unread')
      .on(table.hostId)
      .where(sql`host_unread > 0`),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;

/** With no sender it is a system message if it has an `update`, and otherwise a deleted user's. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    seq: integer().notNull(),
    senderId: uuid().references(() => users.id),
    clientId: text(),
    body: text().notNull(),
    bookingId: uuid(),
    update: jsonb().$type<BookingUpdate>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('messages_thread_seq').on(table.threadId, table.seq),
    uniqueIndex('messages_client_id')
      .on(table.senderId, table.threadId, table.clientId)
      .where(sql`sender_id is not null`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
