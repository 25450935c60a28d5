import zoneAt from '@photostructure/tz-lookup';
import { freeSlotInside } from '@saleta/core/availability/finders';
import { viewOfSlot } from '@saleta/core/availability/views';
import { type Page, wholeList } from '@saleta/core/contracts/fields';
import type { SearchQuery, SearchResult } from '@saleta/core/contracts/search';
import { LIMITS } from '@saleta/core/limits';
import { invalidField } from '@saleta/core/problem';
import { DAY_MINUTES, minuteOf } from '@saleta/core/time/calendar';
import type { Range } from '@saleta/core/time/ranges';
import { readInstant } from '@saleta/core/time/zone';
import type { Context } from '../../context';
import { type Position, readCursor, toPage } from '../../db/paging';
import { agendaOf } from '../availability/agendas';
import { type Candidate, candidateReader } from './candidates';

const FIRST_RING_KM = 0.8;
const LARGEST_BATCH = 500;

/** The searched time, cut down to what anyone could still book. */
function windowOf({ from, to }: SearchQuery, zone: string, now: Date): Range | null {
  if (!from || !to) return null;
  const [start, end] = [readInstant(zone, from), readInstant(zone, to)];
  if (end <= start) throw invalidField('to', 'ends_before_start');
  if (end - start > LIMITS.searchWindowDays * DAY_MINUTES)
    throw invalidField('to', 'too_many_days', LIMITS.searchWindowDays);
  return {
    start: Math.max(Math.ceil(start), minuteOf(now) + LIMITS.minNoticeHours * 60),
    end: Math.min(Math.floor(end), minuteOf(now) + (LIMITS.horizonDays + 2) * DAY_MINUTES),
  };
}

function resultFor(
  candidate: Candidate,
  query: SearchQuery,
  window: Range | null,
  now: Date,
): SearchResult | undefined {
  if (!window || !('booked' in candidate)) return candidate;
  const slot = freeSlotInside(agendaOf(candidate), query, window, now);
  return slot && Object.assign(candidate, { slot: viewOfSlot(candidate.timezone, slot) });
}

const positionOf = ({ distanceKm, id }: Candidate): Position => [distanceKm, id];

/** Walks outward from the centre in widening rings, and stops as soon as core has accepted a page. */
export async function searchSpaces(
  { db, clock }: Context,
  query: SearchQuery,
): Promise<Page<SearchResult>> {
  const now = clock.now();
  const zone = zoneAt(query.lat, query.lng);
  const window = windowOf(query, zone, now);
  let after = readCursor(query.cursor, 'ascending');
  if (window && window.end <= window.start) return wholeList([]);

  const readCandidates = candidateReader(db, query, zone, window, now);
  const results: SearchResult[] = [];
  let outerKm = Math.min(after[0] + FIRST_RING_KM, query.radius);
  let refused = 0;

  while (results.length <= query.limit) {
    // The more candidates core has refused, the more are read at once.
    const take = Math.min(
      query.limit + 1 - results.length + (window ? 2 + 2 * refused : 0),
      LARGEST_BATCH,
    );
    const candidates = await readCandidates(after, outerKm, take);
    for (const candidate of candidates) {
      const result = resultFor(candidate, query, window, now);
      if (result) results.push(result);
      else refused++;
      after = positionOf(candidate);
    }
    if (candidates.length === take) continue;
    if (outerKm >= query.radius) break;
    // The area that should hold a page, going by what this ring held, with room to spare.
    const growth = 1.4 * Math.sqrt((query.limit + 1) / (results.length + 0.25));
    outerKm = Math.min(outerKm * growth, query.radius);
  }
  return toPage(results, query.limit, positionOf, (result) => result);
}
