import { STATUS_GRAPH, type Side } from '@saleta/core/booking/status';
import type { BookingUpdate } from '@saleta/core/contracts/chat';
import { updateHeadline, updateText } from '@saleta/core/wording/booking-updates';
import { say } from '@saleta/core/wording/language';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';

import { arg, found, prepared } from '../../db/statements';
import { type MessageRow, messages, threads } from '../../db/tables/chat';
import { type Job, enqueueAll } from '../../jobs/queue';
import { type Notice, deliveriesOf } from './notify';

const columns = {
  message: messages,
  guest: threads.guestId,
  host: threads.hostId,
  spaceTitle: sql<string>`(select title from spaces where id = threads.space_id)`,
  senderName: sql<string | null>`(select name from users where id = messages.sender_id)`,
  /** A conversation under way brings one e-mail, at its start, and not one a message. */
  continuesRun: sql<boolean>`exists (
    select from messages previous
    where previous.thread_id = messages.thread_id and previous.seq = messages.seq - 1
      and previous.sender_id is not null and previous.created_at > messages.created_at - interval '30 minutes')`,
};

interface Announced {
  message: MessageRow;
  spaceTitle: string;
  senderName: string | null;
  continuesRun: boolean;
}

function updateNotice(
  { message, spaceTitle }: Announced,
  update: BookingUpdate,
  side: Side,
): Notice {
  return {
    kind: 'bookings',
    url: `/bookings/${message.bookingId}`,
    push: update.actor !== side,
    email: STATUS_GRAPH[update.step].mails.includes(side),
    word: (language) => ({
      title: `${updateHeadline(update, language)} · ${spaceTitle}`,
      body: updateText(update, language),
    }),
  };
}

function chatNotice({ message, spaceTitle, senderName, continuesRun }: Announced): Notice {
  return {
    kind: 'messages',
    url: `/threads/${message.threadId}`,
    push: true,
    email: !continuesRun,
    word: (language) => ({
      title: `${senderName || say(['New message', 'Nova mensagem'], language)} · ${spaceTitle}`,
      body: message.body,
    }),
  };
}

/** Decides who hears of a new message or status change, and queues each push and mail by itself. */
export async function announceMessage(
  { db }: Context,
  { messageId }: { messageId: string },
): Promise<void> {
  const row = found(
    await prepared(db, 'message_to_announce', () =>
      db
        .select(columns)
        .from(messages)
        .innerJoin(threads, eq(threads.id, messages.threadId))
        .where(eq(messages.id, arg('messageId'))),
    ).execute({ messageId }),
  );
  const { update, senderId } = row.message;
  const jobs: Job[] = [];
  for (const side of ['guest', 'host'] as const) {
    const notice = update ? updateNotice(row, update, side) : chatNotice(row);
    if (update || (senderId && senderId !== row[side]))
      jobs.push(...(await deliveriesOf(db, row[side], notice)));
  }
  await enqueueAll(db, jobs);
}
