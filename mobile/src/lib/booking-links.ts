import type { SlotView } from '@saleta/core/contracts/availability';
import type { Booking } from '@saleta/core/contracts/bookings';
import { date, id, instant } from '@saleta/core/contracts/fields';
import { unit } from '@saleta/core/contracts/schedule';
import type { Href } from 'expo-router';
import { z } from 'zod';
import type { Choice, Repeat } from '../hooks/availability';

/** The choices that travel between screens in their addresses, so that a reload or a sign-in keeps them. */
const count = z.coerce.number().int().min(1);
const everyWeeks = count.pipe(z.literal([1, 2]));

/** Where the picker starts. With `pick`, it opens at once. */
export const pickerStart = z
  .object({
    pick: z.string(),
    unit,
    quantity: count,
    date,
    time: z.string(),
    shiftName: z.string(),
    everyWeeks,
    count,
  })
  .partial()
  .catch({});
export type PickerStart = z.output<typeof pickerStart>;

export const reviewParams = z
  .object({
    spaceId: id,
    unit,
    quantity: count,
    start: instant,
    shiftName: z.string().optional(),
    everyWeeks: everyWeeks.optional(),
    count: count.optional(),
  })
  .transform(({ everyWeeks: weeks, count: dates, ...choice }) => ({
    choice,
    repeat: weeks && dates ? { everyWeeks: weeks, count: dates } : null,
  }));

const given = (params: object): Record<string, string> =>
  Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  );

export const spaceLink = (spaceId: string, start: PickerStart = {}): Href => ({
  pathname: `/spaces/${spaceId}`,
  params: given(start),
});

export const choiceOf = (spaceId: string, slot: SlotView): Choice => ({
  spaceId,
  unit: slot.unit,
  quantity: slot.quantity,
  start: slot.start,
  shiftName: slot.shiftName,
});

export const reviewLink = (choice: Choice, repeat: Repeat | null): Href => ({
  pathname: '/review',
  params: given({ ...choice, ...repeat }),
});

/** Opens the picker on a booking's unit, time and rhythm: on `from`, or on the first free date. */
export function bookAgainLink({ spaceId, series, ...booking }: Booking, from: string): Href {
  return spaceLink(spaceId, {
    pick: '1',
    unit: booking.unit,
    quantity: booking.quantity,
    date: from,
    time: booking.localTime,
    shiftName: booking.shiftName ?? undefined,
    everyWeeks: series?.everyWeeks,
    count: series?.count,
  });
}
