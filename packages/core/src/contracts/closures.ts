import { z } from 'zod';
import { LIMITS } from '../limits';
import { dayOfDate } from '../time/calendar';
import { fieldProblem } from '../wording/field-problems';
import { bookingRef } from './bookings';
import { endpoint } from './endpoint';
import {
  byId,
  date,
  id,
  instant,
  localStamp,
  onceValid,
  pageOf,
  paging,
  reason,
  reports,
  utc,
} from './fields';
import { dateOverride, periods } from './schedule';

export const block = z.object({
  id: z.string(),
  spaceId: z.string(),
  start: utc,
  end: utc,
  localStart: localStamp,
  localEnd: localStamp,
  reason: z.string().nullable(),
  groupId: z.string().describe('Shared by the dates of a weekly block'),
  repeatWeeklyUntil: z.string().nullable(),
});
export type Block = z.output<typeof block>;

const blockFields = z.object({ start: instant, end: instant, reason: reason.nullish() });
const blockScope = z
  .enum(['one', 'all'])
  .default('one')
  .describe('This date, or every date of a weekly block');
export type BlockScope = z.output<typeof blockScope>;
const byBlock = z.object({ id, blockId: id });
const byDate = z.object({ id, date });

const awayDates = z
  .object({ fromDate: date, toDate: date })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, reports('ends_before_start', 'toDate'))
  .refine(({ fromDate, toDate }) => dayOfDate(toDate) - dayOfDate(fromDate) < LIMITS.closureDays, {
    error: fieldProblem('too_many_days', LIMITS.closureDays),
    path: ['toDate'],
    ...onceValid,
  });

const timeAway = z.object({
  id: z.string(),
  fromDate: z.string(),
  toDate: z.string(),
  bookings: z.array(bookingRef).describe('Bookings on those dates, which stand'),
});
export type TimeAway = z.output<typeof timeAway>;

const holiday = z.object({ date: z.string(), name: z.string() });
export type Holiday = z.output<typeof holiday>;

export const closuresApi = {
  holidays: endpoint({
    method: 'GET',
    path: '/holidays',
    access: 'public',
    summary: "Brazil's national holidays in the coming year",
    reply: pageOf(holiday),
  }),
  overrides: endpoint({
    method: 'GET',
    path: '/spaces/:id/overrides',
    access: 'user',
    summary: 'Coming dates with special hours',
    params: byId,
    reply: pageOf(dateOverride),
  }),
  setOverride: endpoint({
    method: 'PUT',
    path: '/spaces/:id/overrides/:date',
    access: 'user',
    summary: "Set one date's hours. No periods means closed",
    params: byDate,
    body: z.object({ periods }),
    reply: dateOverride,
  }),
  removeOverride: endpoint({
    method: 'DELETE',
    path: '/spaces/:id/overrides/:date',
    access: 'user',
    summary: 'Return a date to its usual hours',
    params: byDate,
  }),
  blocks: endpoint({
    method: 'GET',
    path: '/spaces/:id/blocks',
    access: 'user',
    summary: "Blocks that haven't ended, soonest first",
    params: byId,
    query: z.object(paging),
    reply: pageOf(block),
  }),
  addBlock: endpoint({
    method: 'POST',
    path: '/spaces/:id/blocks',
    access: 'user',
    summary: 'Block time, once or weekly. Answers with the first date',
    params: byId,
    body: blockFields.extend({ repeatWeeklyUntil: date.nullish() }),
    reply: block,
  }),
  updateBlock: endpoint({
    method: 'PATCH',
    path: '/spaces/:id/blocks/:blockId',
    access: 'user',
    summary: 'Edit a block',
    params: byBlock,
    body: blockFields.partial().extend({ scope: blockScope }),
    reply: block,
  }),
  removeBlock: endpoint({
    method: 'DELETE',
    path: '/spaces/:id/blocks/:blockId',
    access: 'user',
    summary: 'Remove a block',
    params: byBlock,
    query: z.object({ scope: blockScope }),
  }),
  away: endpoint({
    method: 'GET',
    path: '/me/away',
    access: 'user',
    summary: "The host's coming time away",
    reply: pageOf(timeAway),
  }),
  addAway: endpoint({
    method: 'POST',
    path: '/me/away',
    access: 'user',
    summary: "Close all of the host's spaces for some dates",
    body: awayDates,
    reply: timeAway,
  }),
  removeAway: endpoint({
    method: 'DELETE',
    path: '/me/away/:id',
    access: 'user',
    summary: 'Undo time away',
    params: byId,
  }),
};
