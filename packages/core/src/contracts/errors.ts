import { z } from 'zod';
import { seriesDate, slotView } from './availability';
import { bookingRef } from './bookings';
import { cents } from './fields';

const problemDetails = z
  .object({
    fields: z.record(z.string(), z.string()).describe('What is wrong, by the path of each field'),
    alternatives: z.array(slotView).describe('slot_taken: the nearest free times'),
    dates: z.array(seriesDate).describe('slot_taken, for a series: its dates as they stand now'),
    total: cents.describe('price_changed: the new total'),
    refund: cents.describe('price_changed, on cancelling: the new refund'),
    bookings: z.array(bookingRef).describe('The bookings that stand in the way'),
  })
  .partial();
export type ProblemDetails = z.output<typeof problemDetails>;

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  ...problemDetails.shape,
});
export type ErrorReply = z.output<typeof errorReply>;
