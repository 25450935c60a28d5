import { z } from 'zod';
import { LIMITS } from '../limits';
import { endpoint } from './endpoint';
import {
  byId,
  cents,
  date,
  id,
  inQuery,
  instant,
  localStamp,
  localTimes,
  month,
  utc,
} from './fields';
import { hourCount, shiftName, unit } from './schedule';

const SLOT_REASONS = ['taken', 'cleaning', 'closed', 'too_soon', 'too_far'] as const;
export type SlotReason = (typeof SLOT_REASONS)[number];

export const slotView = z.object({
  start: utc,
  end: utc,
  ...localTimes,
  unit,
  quantity: z.number(),
  shiftName: z.string().optional(),
  available: z.boolean(),
  reason: z.enum(SLOT_REASONS).optional(),
  total: cents,
});
export type SlotView = z.output<typeof slotView>;

const calendarDay = z.object({
  date: z.string(),
  state: z.enum(['free', 'full', 'closed', 'out_of_range']),
  freeSlots: z.number(),
  fromTotal: cents.optional(),
  holiday: z.string().optional(),
});
export type CalendarDay = z.output<typeof calendarDay>;

const priceLine = z.object({ unitPrice: cents, quantity: z.number(), amount: cents });
export type PriceLine = z.output<typeof priceLine>;

const amounts = { discount: cents, subtotal: cents, fee: cents, total: cents };
export const priced = { lines: z.array(priceLine), ...amounts };

export const freeCancellation = localStamp
  .nullable()
  .describe('The last moment for a free cancellation, at the space. Null once it has passed');

const quote = slotView.extend({
  ...priced,
  freeCancellationUntil: freeCancellation,
  cheaper: slotView.optional().describe('A free shift or day that covers these hours for less'),
});
export type Quote = z.output<typeof quote>;

export const seriesDate = z.object({
  start: utc,
  end: utc.optional(),
  ...localTimes,
  available: z.boolean(),
  reason: z.enum([...SLOT_REASONS, 'holiday']).optional(),
  holiday: z.string().optional(),
  freeCancellationUntil: freeCancellation,
  ...amounts,
});
export type SeriesDate = z.output<typeof seriesDate>;

const kindInQuery = { unit, quantity: inQuery(hourCount).optional() };
export const slotChoice = {
  spaceId: id,
  unit,
  quantity: hourCount.optional(),
  shiftName: shiftName.nullish(),
};
export const everyWeeks = z.literal([1, 2]);

export const availabilityApi = {
  slots: endpoint({
    method: 'GET',
    path: '/spaces/:id/slots',
    access: 'optional',
    summary: "A date's start times, free or not",
    params: byId,
    query: z.object({ date, ...kindInQuery }),
    reply: z.object({ slots: z.array(slotView) }),
  }),
  calendar: endpoint({
    method: 'GET',
    path: '/spaces/:id/calendar',
    access: 'optional',
    summary:
      "Each date's free slots and lowest total. With no month, the first that has a free date",
    params: byId,
    query: z.object({ month: month.optional(), ...kindInQuery }),
    reply: z.object({ month: z.string(), days: z.array(calendarDay) }),
  }),
  quote: endpoint({
    method: 'GET',
    path: '/spaces/:id/quote',
    access: 'optional',
    summary: 'The price of a free slot, or 409 with the nearest free ones',
    params: byId,
    query: z.object({ start: instant, shiftName: shiftName.optional(), ...kindInQuery }),
    reply: quote,
  }),
  previewSeries: endpoint({
    method: 'POST',
    path: '/series/preview',
    access: 'optional',
    summary: 'The dates of a repeating booking, each with its price or why it is left out',
    body: z.object({
      ...slotChoice,
      start: instant,
      everyWeeks,
      count: z.int().min(1).max(LIMITS.seriesDates),
    }),
    reply: z.object({ dates: z.array(seriesDate), total: cents }),
  }),
};
