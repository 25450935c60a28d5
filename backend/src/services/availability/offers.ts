import type { Agenda } from '@saleta/core/availability/agenda';
import {
  type SlotChoice,
  cheaperCover,
  coveringStarts,
  nearbyStarts,
  nearestFreeSlots,
} from '@saleta/core/availability/finders';
import { type SlotKind, isFree, listSlots } from '@saleta/core/availability/slots';
import { summarizeDates, viewOfSlot } from '@saleta/core/availability/views';
import { assertOnSale, chosenSlot, readStart } from '@saleta/core/booking/order';
import { freeCancellationLabel } from '@saleta/core/booking/refunds';
import { previewDates } from '@saleta/core/booking/series';
import { integers, sumOf } from '@saleta/core/collections';
import type { CalendarDay, Quote, SeriesDate, SlotView } from '@saleta/core/contracts/availability';
import { LIMITS } from '@saleta/core/limits';
import { Problem } from '@saleta/core/problem';
import {
  DAY_MINUTES,
  addDays,
  addMonths,
  datesOfMonth,
  instantOf,
  monthOfDate,
} from '@saleta/core/time/calendar';
import type { Range } from '@saleta/core/time/ranges';
import { addWeeks, localDateOf, rangeOfDates, readInstant } from '@saleta/core/time/zone';
import type { Language } from '@saleta/core/wording/language';
import type { Context } from '../../context';
import type { Db } from '../../db/client';
import { holidayOn } from '../../lib/holidays';
import { assertVisible, readSpace } from '../spaces/access';
import { loadAgenda } from './agendas';

interface Viewing {
  spaceId: string;
  viewerId: string | undefined;
}

/** `inUtc` is the stretch as if the space were in UTC. A day more each way covers any zone. */
async function agendaAround(
  { db, clock }: Context,
  { spaceId, viewerId }: Viewing,
  inUtc: Range,
): Promise<Agenda> {
  const agenda = await loadAgenda(
    db,
    spaceId,
    { start: inUtc.start - DAY_MINUTES, end: inUtc.end + DAY_MINUTES },
    clock.now(),
  );
  assertVisible(agenda.space, viewerId);
  return agenda;
}

export async function slotsOf(
  context: Context,
  viewing: Viewing,
  query: SlotKind & { date: string },
): Promise<{ slots: SlotView[] }> {
  const dates = { fromDate: query.date, toDate: query.date };
  const agenda = await agendaAround(context, viewing, rangeOfDates('UTC', dates));
  const zone = agenda.space.timezone;
  return {
    slots: listSlots(agenda, query, rangeOfDates(zone, dates), context.clock.now()).map((slot) =>
      viewOfSlot(zone, slot),
    ),
  };
}

interface Month {
  month: string;
  days: CalendarDay[];
}

export async function calendarOf(
  context: Context,
  viewing: Viewing,
  query: SlotKind & { month?: string },
  language: Language,
): Promise<Month> {
  const now = context.clock.now();
  async function summarize(month: string): Promise<Month> {
    const dates = datesOfMonth(month);
    const agenda = await agendaAround(context, viewing, rangeOfDates('UTC', dates));
    return {
      month,
      days: summarizeDates(agenda, query, dates, now).map((day) =>
        Object.assign(day, { holiday: holidayOn(day.date, language) }),
      ),
    };
  }
  if (query.month) return summarize(query.month);

  const today = localDateOf((await readSpace(context.db, viewing.spaceId)).timezone, now);
  for (
    let month = monthOfDate(today);
    month <= monthOfDate(addDays(today, LIMITS.horizonDays));
    month = addMonths(month, 1)
  ) {
    const summary = await summarize(month);
    if (summary.days.some((day) => day.freeSlots > 0)) return summary;
  }
  return summarize(monthOfDate(today));
}

/** The refusal of a time that isn't free, with the nearest ones that are. */
export async function slotTaken(
  db: Db,
  spaceId: string,
  kind: SlotKind,
  start: number,
  now: Date,
): Promise<Problem> {
  const agenda = await loadAgenda(db, spaceId, nearbyStarts(start), now);
  return new Problem('slot_taken', {
    alternatives: nearestFreeSlots(agenda, kind, start, now).map((slot) =>
      viewOfSlot(agenda.space.timezone, slot),
    ),
  });
}

export async function quoteOf(
  context: Context,
  viewing: Viewing,
  query: SlotChoice & { start: string },
): Promise<Quote> {
  const now = context.clock.now();
  const agenda = await agendaAround(
    context,
    viewing,
    coveringStarts(readInstant('UTC', query.start)),
  );
  const zone = agenda.space.timezone;
  assertOnSale(agenda.space, query);
  const start = readStart(zone, query.start);
  const slot = chosenSlot(agenda, query, start, now);
  if (!slot || !isFree(slot)) throw await slotTaken(context.db, viewing.spaceId, query, start, now);

  const cheaper = cheaperCover(agenda, slot, now);
  return {
    ...viewOfSlot(zone, slot),
    ...slot.price,
    freeCancellationUntil: freeCancellationLabel(zone, instantOf(start), now),
    cheaper: cheaper && viewOfSlot(zone, cheaper),
  };
}

export async function previewSeries(
  context: Context,
  viewing: Viewing,
  body: SlotChoice & { start: string; everyWeeks: number; count: number },
  language: Language,
): Promise<{ dates: SeriesDate[]; total: number }> {
  const inUtc = readInstant('UTC', body.start);
  const agenda = await agendaAround(context, viewing, {
    start: inUtc,
    end: addWeeks('UTC', inUtc, body.everyWeeks * (body.count - 1)),
  });
  const zone = agenda.space.timezone;
  assertOnSale(agenda.space, body);
  const first = readStart(zone, body.start);
  const starts = integers(0, body.count - 1).map((index) =>
    addWeeks(zone, first, index * body.everyWeeks),
  );
  const dates = previewDates(agenda, body, starts, context.clock.now()).map((date) => ({
    ...date,
    holiday: holidayOn(date.date, language),
  }));
  return { dates, total: sumOf(dates, ({ available, total }) => (available ? total : 0)) };
}
