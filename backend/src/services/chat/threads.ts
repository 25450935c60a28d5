import type { Thread } from '@saleta/core/contracts/chat';
import type { Page } from '@saleta/core/contracts/fields';
import { Problem } from '@saleta/core/problem';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { transaction } from '../../db/client';
import { type Paging, keyset, keysetArgs, toPage } from '../../db/paging';
import { arg, found, prepared, total } from '../../db/statements';
import { type MessageRow, type ThreadRow, messages, threads } from '../../db/tables/chat';
import { type PersonFacts, lockAccount, personFacts, viewOfPerson } from '../accounts/users';
import { broadcast } from '../live/events';
import { assertVisible, readSpace } from '../spaces/access';
import { ensureThread } from './append';
import { type Reader, ofMember, readOwnThread, viewOfMessage } from './messages';

const ownUnread = sql<number>`case when threads.guest_id = ${arg('userId')} then guest_unread else host_unread end`;
const columns = {
  thread: threads,
  last: messages,
  unread: ownUnread,
  spaceTitle: sql<string>`(select title from spaces where id = threads.space_id)`,
  other: personFacts(
    sql`case when threads.guest_id = ${arg('userId')} then threads.host_id else threads.guest_id end`,
  ),
};
const isLastMessage = and(eq(messages.threadId, threads.id), eq(messages.seq, threads.lastSeq));

interface Row {
  thread: ThreadRow;
  last: MessageRow | null;
  unread: number;
  spaceTitle: string;
  other: PersonFacts;
}

function viewOfThread({ thread, last, unread, spaceTitle, other }: Row, reader: Reader): Thread {
  return {
    ...thread,
    spaceTitle,
    other: viewOfPerson(other),
    lastMessage: last && viewOfMessage(last, reader.language),
    lastMessageAt: thread.lastMessageAt.toISOString(),
    unread: { [reader.id]: unread },
  };
}

export async function getThread({ db }: Context, reader: Reader, id: string): Promise<Thread> {
  const rows = await prepared(db, 'get_thread', () =>
    db
      .select(columns)
      .from(threads)
      .leftJoin(messages, isLastMessage)
      .where(and(eq(threads.id, arg('id')), ofMember)),
  ).execute({ id, userId: reader.id });
  return viewOfThread(found(rows), reader);
}

const latestFirst = keyset(threads.lastMessageAt, threads.id, 'descending');
const order = sql.join(latestFirst.order, sql`, `);

/** A page from each side, each read in index order. A host sees a thread once something is said in it. */
const pageIds = sql`array(select id from (
  (select id, last_message_at from threads where guest_id = ${arg('userId')} and ${latestFirst.after} order by ${order} limit ${arg('take')})
  union all
  (select id, last_message_at from threads where host_id = ${arg('userId')} and last_seq > 0 and ${latestFirst.after} order by ${order} limit ${arg('take')})
) threads order by ${order} limit ${arg('take')})`;

export async function listThreads(
  { db }: Context,
  reader: Reader,
  paging: Paging,
): Promise<Page<Thread>> {
  const rows = await prepared(db, 'list_threads', () =>
    db
      .select(columns)
      .from(threads)
      .leftJoin(messages, isLastMessage)
      .where(sql`${threads.id} = any(${pageIds})`)
      .orderBy(order),
  ).execute({ userId: reader.id, ...keysetArgs(paging, 'descending') });
  return toPage(
    rows,
    paging.limit,
    ({ thread }) => [thread.lastMessageAt.getTime(), thread.id],
    (row) => viewOfThread(row, reader),
  );
}

export async function openThread(
  context: Context,
  guest: Reader,
  spaceId: string,
): Promise<Thread> {
  const id = await transaction(context.db, async (tx) => {
    await lockAccount(tx, guest.id);
    const space = await readSpace(tx, spaceId);
    assertVisible(space, guest.id);
    if (space.hostId === guest.id) throw new Problem('own_space');
    return ensureThread(tx, space, guest.id, context.clock.now());
  });
  return getThread(context, guest, id);
}

export function markRead({ db }: Context, userId: string, threadId: string): Promise<void> {
  return transaction(db, async (tx) => {
    const { guestId } = await readOwnThread(tx, userId, threadId);
    await tx
      .update(threads)
      .set(guestId === userId ? { guestUnread: 0 } : { hostUnread: 0 })
      .where(eq(threads.id, threadId));
    await broadcast(tx, { type: 'read', threadId, unread: { [userId]: 0 } });
  });
}

export async function unreadCount({ db }: Context, userId: string): Promise<{ count: number }> {
  return found(
    await prepared(db, 'unread_count', () =>
      db
        .select({ count: total(ownUnread) })
        .from(threads)
        .where(
          sql`guest_id = ${arg('userId')} or (host_id = ${arg('userId')} and host_unread > 0)`,
        ),
    ).execute({ userId }),
  );
}
