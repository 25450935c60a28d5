import { LONGEST_SLOT_MINUTES } from '@saleta/core/availability/slots';
import { maskOfWindow } from '@saleta/core/availability/week-mask';
import type { SearchQuery } from '@saleta/core/contracts/search';
import { EARTH_RADIUS_KM, boxAround } from '@saleta/core/geo';
import { LIMITS } from '@saleta/core/limits';
import { DAY_MINUTES, dateOfDay, eachDate, isoOf } from '@saleta/core/time/calendar';
import type { Range } from '@saleta/core/time/ranges';
import { localDayOf } from '@saleta/core/time/zone';
import { type SQL, and, sql } from 'drizzle-orm';
import type { Db } from '../../db/client';
import type { Position } from '../../db/paging';
import { arg, prepared } from '../../db/statements';
import { spaces } from '../../db/tables/spaces';
import { isHoliday } from '../../lib/holidays';
import { liveAt } from '../bookings/reading';

/**
 * Finds the spaces worth asking core about. Each condition here may drop only a space that core
 * would refuse; a property test holds it to that.
 */
const distance = sql<number>`${sql.raw(String(2 * EARTH_RADIUS_KM))} * asin(sqrt(
  sin(radians(lat - ${arg('lat')}) / 2) ^ 2 + ${arg('cosLat')} * cos(radians(lat)) * sin(radians(lng - ${arg('lng')}) / 2) ^ 2))`;

const inRing = sql`status = 'published'
  and lat between ${arg('south')} and ${arg('north')} and lng between ${arg('west')} and ${arg('east')}
  and ${distance} <= ${arg('outerKm')} and (${distance}, id) > (${arg('afterKm')}, ${arg('afterId')})`;

/** Its week has enough open half hours in the window, or a date in the window has special hours. */
const mayBeOpen = sql`(timezone <> ${arg('zone')}
  or (bit_count(open_mask & ${arg('mask')}::bit(336)) >= ${arg('halfHours')} and not (closed_on_holidays and ${arg('allHolidays')}))
  or id in (select space_id from date_overrides where date between ${arg('fromDate')} and ${arg('toDate')} and periods <> '[]'))`;

/** A range that starts before the earliest slot ends, and ends after the latest starts, meets them all. */
const mayBeFree = sql`not exists (
    select from blocks where space_id = spaces.id and start < ${arg('earliestEnd')} and "end" > ${arg('latestStart')})
  and not exists (
    select from bookings where space_id = spaces.id and ${liveAt(arg('now'))}
      and start < ${arg('earliestEnd')} and cleaning_end > ${arg('latestStart')} and cleaning_end < ${arg('lastEnd')})`;

function timeArgs(
  { unit, quantity = 1 }: SearchQuery,
  zone: string,
  window: Range,
  now: Date,
): Record<string, unknown> {
  const shortest = unit === 'hour' ? quantity * 60 : LIMITS.gridMinutes;
  const dates = {
    fromDate: dateOfDay(localDayOf(zone, window.start)),
    toDate: dateOfDay(localDayOf(zone, window.end - 1)),
  };
  const mask = window.end - window.start < 7 * DAY_MINUTES ? maskOfWindow(zone, window) : null;
  return {
    ...dates,
    now: now.toISOString(),
    // With no mask, no space counts as being in the zone, and all of them pass.
    zone: mask ? zone : '',
    mask,
    halfHours: shortest / LIMITS.gridMinutes,
    allHolidays: eachDate(dates).every(isHoliday),
    earliestEnd: isoOf(window.start + shortest),
    latestStart: isoOf(window.end - shortest),
    lastEnd: isoOf(window.start + shortest + LONGEST_SLOT_MINUTES),
  };
}

export interface Candidate {
  id: string;
  distanceKm: number;
}

export type CandidateReader = (
  after: Position,
  outerKm: number,
  take: number,
) => Promise<Candidate[]>;

/** Gives a function that reads the nearest candidates beyond a position and within a distance. */
export function candidateReader(
  db: Db,
  query: SearchQuery,
  zone: string,
  window: Range | null,
  now: Date,
): CandidateReader {
  const { lat, lng, specialty, unit } = query;
  const read = prepared(
    db,
    ['candidates', specialty && 'specialty', unit, window && 'timed'].join('_'),
    () => {
      const conditions: (SQL | undefined)[] = [
        inRing,
        specialty && sql`specialty = ${arg('specialty')}`,
        unit && sql.raw(`price_${unit} is not null`),
      ];
      if (window) conditions.push(mayBeOpen, mayBeFree);
      return db
        .select({ id: spaces.id, distanceKm: distance })
        .from(spaces)
        .where(and(...conditions))
        .orderBy(sql`2, 1`)
        .limit(arg('take'));
    },
  );
  const args = {
    lat,
    lng,
    cosLat: Math.cos((lat * Math.PI) / 180),
    specialty,
    ...(window && timeArgs(query, zone, window, now)),
  };
  return ([afterKm, afterId], outerKm, take) =>
    read.execute({ ...args, ...boxAround(query, outerKm), afterKm, afterId, outerKm, take });
}
