import { integers, sumOf } from '../collections';
import type { Segment } from '../contracts/hosting';
import { DAY_MINUTES, type DateRange, dayOfDate, minutesOfClock } from '../time/calendar';
import { wallOf } from '../time/zone';
import type { OpeningRules } from './agenda';
import { clockRanges, hoursOn } from './opening';

/**
 * One space's date from 00:00 to 24:00, as segments in minutes of the day with no gaps. `busy` comes
 * in instants, and where its entries overlap the earlier one in the list shows.
 */
export function timelineOf(rules: OpeningRules, date: string, busy: readonly Segment[]): Segment[] {
  const day = dayOfDate(date);
  const onDay = (minute: number): number =>
    Math.min(Math.max(wallOf(rules.space.timezone, minute) - day * DAY_MINUTES, 0), DAY_MINUTES);
  const closed: Segment = { kind: 'closed', start: 0, end: DAY_MINUTES };
  const layers: Segment[] = [
    ...busy.map((entry) => ({ ...entry, start: onDay(entry.start), end: onDay(entry.end) })),
    ...clockRanges(hoursOn(rules, day).periods).map((range): Segment => ({
      kind: 'free',
      ...range,
    })),
    closed,
  ];
  const edges = [...new Set(layers.flatMap(({ start, end }) => [start, end]))]
    .filter((edge) => edge < DAY_MINUTES)
    .sort((a, b) => a - b);
  return edges
    .map((edge) => ({
      edge,
      layer: layers.find(({ start, end }) => start <= edge && edge < end) ?? closed,
    }))
    .filter(({ layer }, index, all) => layer !== all[index - 1]?.layer)
    .map(({ edge, layer }, index, all) => ({
      ...layer,
      start: edge,
      end: all[index + 1]?.edge ?? DAY_MINUTES,
    }));
}

/** How long a space is open over some dates: what its occupancy is measured against. */
export function openMinutes(rules: OpeningRules, { fromDate, toDate }: DateRange): number {
  return sumOf(integers(dayOfDate(fromDate), dayOfDate(toDate)), (day) =>
    sumOf(
      hoursOn(rules, day).periods,
      ({ open, close }) => minutesOfClock(close) - minutesOfClock(open),
    ),
  );
}
