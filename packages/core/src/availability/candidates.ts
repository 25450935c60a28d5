import type { Shift, Unit } from '../contracts/schedule';
import { LIMITS } from '../limits';
import { DAY_MINUTES, minutesOfClock } from '../time/calendar';
import { type Range, covers, joinRanges } from '../time/ranges';
import { wallOf } from '../time/zone';
import type { Agenda } from './agenda';
import { openRanges, placeOnDay } from './opening';

/** A time that a date could offer, before bookings, blocks and the clock have their say. */
export interface Candidate extends Range {
  shift: Shift | null;
  /** What doesn't fit inside opening hours: the time itself, or only the cleaning after it. */
  misfit: 'closed' | 'cleaning' | null;
}

export const shiftRange = (shift: Pick<Shift, 'start' | 'end'>): Range => ({
  start: minutesOfClock(shift.start),
  end: minutesOfClock(shift.end),
});

function hourCandidates(agenda: Agenda, open: Range[], starts: Range, hours: number): Candidate[] {
  const { timezone, cleaningMinutes } = agenda.space;
  const step = LIMITS.gridMinutes;
  const first = starts.start + ((step - (wallOf(timezone, starts.start) % step)) % step);
  const candidates: Candidate[] = [];
  for (let start = first; start < starts.end; start += step) {
    const end = start + hours * 60;
    let closesAt = start;
    for (const range of open) if (range.start <= start) closesAt = range.end;
    const misfit = end > closesAt ? 'closed' : end + cleaningMinutes > closesAt ? 'cleaning' : null;
    candidates.push({ start, end, shift: null, misfit });
  }
  return candidates;
}

function shiftCandidates({ space }: Agenda, open: Range[], day: number): Candidate[] {
  return space.shifts
    .map((shift): Candidate => {
      const { start, end } = placeOnDay(space.timezone, day, shiftRange(shift));
      const fits = start < end && open.some((period) => covers(period, { start, end }));
      return { start, end, shift, misfit: fits ? null : 'closed' };
    })
    .sort((a, b) => a.start - b.start);
}

/** Cuts one date's opening hours into the unit's times, keeping those that start within `starts`. */
export function candidatesOn(
  agenda: Agenda,
  day: number,
  unit: Unit,
  quantity: number,
  starts: Range,
): Candidate[] {
  const today = openRanges(agenda, day);
  const opens = today[0]?.start;
  const closes = today[today.length - 1]?.end;
  if (opens === undefined || closes === undefined) return [];

  if (unit === 'hour') {
    const reachesMidnight = wallOf(agenda.space.timezone, closes) >= (day + 1) * DAY_MINUTES;
    const open = joinRanges(reachesMidnight ? [...today, ...openRanges(agenda, day + 1)] : today);
    const within = {
      start: Math.max(opens, Math.ceil(starts.start)),
      end: Math.min(closes, starts.end),
    };
    return hourCandidates(agenda, open, within, quantity);
  }
  // The host fixed these times, so the cleaning after them may run past closing.
  const fixed: Candidate[] =
    unit === 'shift'
      ? shiftCandidates(agenda, joinRanges(today), day)
      : [{ start: opens, end: closes, shift: null, misfit: null }];
  return fixed.filter(({ start }) => starts.start <= start && start < starts.end);
}
