import { z } from 'zod';
import { ACTORS, STEPS } from '../booking/status';
import { LIMITS } from '../limits';
import { endpoint } from './endpoint';
import type { ErrorReply } from './errors';
import { byId, cents, id, line, localTimes, pageOf, paging, person, text, utc } from './fields';

/** The facts of a status change, kept so that each reader gets it in their own language. */
const bookingUpdate = z.object({
  step: z.enum(STEPS),
  actor: z.enum(ACTORS),
  ...localTimes,
  count: z.number(),
  refund: cents,
  reason: z.string().nullable(),
});
export type BookingUpdate = z.output<typeof bookingUpdate>;

const message = z.object({
  id: z.string(),
  threadId: z.string(),
  seq: z.number().describe('Counts from 1 in each thread, with no gaps'),
  senderId: z.string().describe('A user id, "system" or "deleted"'),
  clientId: z.string().nullable(),
  body: z.string(),
  bookingId: z.string().nullable(),
  update: bookingUpdate.nullable(),
  createdAt: utc,
});
export type Message = z.output<typeof message>;

const thread = z.object({
  id: z.string(),
  spaceId: z.string(),
  guestId: z.string(),
  hostId: z.string(),
  spaceTitle: z.string(),
  other: person,
  lastMessage: message.nullable(),
  lastMessageAt: utc,
  unread: z
    .record(z.string(), z.number())
    .describe("By user id. Only the caller's own count is given"),
});
export type Thread = z.output<typeof thread>;

export const sendFrame = z.object({
  type: z.literal('send'),
  threadId: id,
  body: text(LIMITS.longTextLength).min(1),
  clientId: line(100).min(1).optional(),
});
export type SendFrame = z.output<typeof sendFrame>;

export type ServerFrame =
  | { type: 'message'; message: Message }
  | { type: 'unread'; threadId: string; count: number }
  | ({ type: 'error'; clientId?: string | undefined } & ErrorReply);

/** The close code for a socket whose sign-in has ended. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

export const chatApi = {
  open: endpoint({
    method: 'POST',
    path: '/threads',
    access: 'user',
    summary: "The guest's one thread about a space",
    body: z.object({ spaceId: id }),
    reply: thread,
  }),
  list: endpoint({
    method: 'GET',
    path: '/threads',
    access: 'user',
    summary: 'Threads, the latest first',
    query: z.object(paging),
    reply: pageOf(thread),
  }),
  get: endpoint({
    method: 'GET',
    path: '/threads/:id',
    access: 'user',
    summary: 'One thread',
    params: byId,
    reply: thread,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/threads/:id/messages',
    access: 'user',
    summary:
      'A page of messages, in order. With `after` the pages go forward from that message; without, back from the latest',
    params: byId,
    query: z.object({ after: id.optional(), ...paging, limit: paging.limit.unwrap().default(50) }),
    reply: pageOf(message),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/threads/:id/read',
    access: 'user',
    summary: 'Clear the unread count',
    params: byId,
  }),
  unread: endpoint({
    method: 'GET',
    path: '/me/unread',
    access: 'user',
    summary: 'Unread messages in all threads',
    reply: z.object({ count: z.number() }),
  }),
};
