import type { Message, SendFrame } from '@saleta/core/contracts/chat';
import type { Page } from '@saleta/core/contracts/fields';
import { invalidField } from '@saleta/core/problem';
import { updateText } from '@saleta/core/wording/booking-updates';
import type { Language } from '@saleta/core/wording/language';
import { and, asc, desc, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Db, transaction } from '../../db/client';
import { type Paging, readCursor, toPage } from '../../db/paging';
import { arg, found, prepared } from '../../db/statements';
import { type MessageRow, type ThreadRow, messages, threads } from '../../db/tables/chat';
import { lockAccount } from '../accounts/users';
import { appendMessage } from './append';

export interface Reader {
  id: string;
  language: Language;
}

export const ofMember = or(eq(threads.guestId, arg('userId')), eq(threads.hostId, arg('userId')));

export function viewOfMessage(row: MessageRow, language: Language): Message {
  return {
    ...row,
    senderId: row.senderId ?? (row.update ? 'system' : 'deleted'),
    body: row.update ? updateText(row.update, language) : row.body,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function readMessage(db: Db, id: string): Promise<MessageRow | undefined> {
  return (
    await prepared(db, 'get_message', () =>
      db
        .select()
        .from(messages)
        .where(eq(messages.id, arg('id'))),
    ).execute({ id })
  )[0];
}

export async function readOwnThread(db: Db, userId: string, id: string): Promise<ThreadRow> {
  return found(
    await prepared(db, 'get_own_thread', () =>
      db
        .select()
        .from(threads)
        .where(and(eq(threads.id, arg('id')), ofMember)),
    ).execute({ id, userId }),
  );
}

/** Stores a message, which then reaches sockets through the hub. A repeat gives the stored one instead. */
export function sendMessage(
  { db, clock }: Context,
  sender: Reader,
  { threadId, body, clientId }: SendFrame,
): Promise<Message | null> {
  return transaction(db, async (tx) => {
    await lockAccount(tx, sender.id);
    const thread = await readOwnThread(tx, sender.id, threadId);
    const [stored] = await prepared(tx, 'message_by_client_id', () =>
      tx
        .select()
        .from(messages)
        .where(
          and(
            eq(messages.senderId, arg('senderId')),
            eq(messages.threadId, arg('threadId')),
            eq(messages.clientId, arg('clientId')),
          ),
        ),
    ).execute({ senderId: sender.id, threadId, clientId });
    if (stored) return viewOfMessage(stored, sender.language);

    await appendMessage(tx, {
      threadId,
      body,
      clientId,
      senderId: sender.id,
      author: thread.guestId === sender.id ? 'guest' : 'host',
      createdAt: clock.now(),
    });
    return null;
  });
}

export async function listMessages(
  { db }: Context,
  reader: Reader,
  threadId: string,
  { after, cursor, limit }: Paging & { after?: string },
): Promise<Page<Message>> {
  await readOwnThread(db, reader.id, threadId);
  const direction = after ? 'ascending' : 'descending';
  let [seq] = readCursor(cursor, direction);
  if (after && !cursor) {
    const anchor = await readMessage(db, after);
    if (anchor?.threadId !== threadId) throw invalidField('after', 'invalid');
    seq = anchor.seq;
  }

  const rows = await prepared(db, `messages_${direction}`, () =>
    db
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.threadId, arg('threadId')),
          sql`${messages.seq} ${after ? sql`>` : sql`<`} ${arg('seq')}::bigint`,
        ),
      )
      .orderBy((after ? asc : desc)(messages.seq))
      .limit(arg('take')),
  ).execute({ threadId, seq, take: limit + 1 });
  const page = toPage(
    rows,
    limit,
    (row) => [row.seq, row.id],
    (row) => viewOfMessage(row, reader.language),
  );
  return after ? page : { ...page, items: page.items.reverse() };
}
