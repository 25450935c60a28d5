import { randomUUID } from 'node:crypto';
import type { Actor } from '@saleta/core/booking/status';
import { sql } from 'drizzle-orm';
import type { Tx } from '../../db/client';
import { arg, found, statement } from '../../db/statements';
import type { MessageRow } from '../../db/tables/chat';
import { addJobSql } from '../../jobs/queue';
import { broadcastSql } from '../live/events';

const findOrInsertThread = statement<{ id: string }>(
  'ensure_thread',
  sql`
  with existing as (select id from threads where guest_id = ${arg('guestId')} and space_id = ${arg('spaceId')}),
  inserted as (
    insert into threads (space_id, guest_id, host_id, last_message_at)
    select ${arg('spaceId')}, ${arg('guestId')}, ${arg('hostId')}, ${arg('now')} where not exists (table existing)
    returning id)
  table existing union all table inserted`,
);

/** The id of a guest's one thread about a space. The caller holds the guest's lock. */
export async function ensureThread(
  tx: Tx,
  space: { id: string; hostId: string },
  guestId: string,
  now: Date,
): Promise<string> {
  return found(
    await findOrInsertThread(tx, { spaceId: space.id, hostId: space.hostId, guestId, now }),
  ).id;
}

const insertMessage = statement(
  'append_message',
  sql`
  with thread as (
    update threads set
      last_seq = last_seq + 1,
      last_message_at = ${arg('createdAt')},
      guest_unread = guest_unread + (${arg('author')} <> 'guest')::int,
      host_unread = host_unread + (${arg('author')} <> 'host')::int
    where id = ${arg('threadId')}
    returning *),
  message as (
    insert into messages (id, thread_id, seq, sender_id, client_id, body, booking_id, "update", created_at)
    select ${arg('id')}, id, last_seq, ${arg('senderId')}, ${arg('clientId')}, ${arg('body')}, ${arg('bookingId')}, ${arg('update')}, last_message_at from thread
    returning id)
  select
    ${broadcastSql(sql`json_build_object('type', 'message', 'messageId', message.id, 'threadId', thread.id,
      'unread', json_build_object(guest_id, guest_unread, host_id, host_unread))`)},
    ${addJobSql(sql`'announce-message'`, sql`json_build_object('messageId', message.id)`)}
  from thread, message`,
);

type NewMessage = Pick<MessageRow, 'threadId' | 'createdAt'> &
  Partial<Pick<MessageRow, 'senderId' | 'clientId' | 'body' | 'bookingId' | 'update'>> & {
    author: Actor;
  };

/**
 * Numbers a message under its thread's row lock, so that the numbers have no gaps and commit in
 * order. It also tells every server process, and queues the push and mail.
 */
export async function appendMessage(tx: Tx, message: NewMessage): Promise<void> {
  await insertMessage(tx, {
    id: randomUUID(),
    senderId: null,
    clientId: null,
    body: '',
    bookingId: null,
    update: null,
    ...message,
  });
}
