import type { SearchQuery } from '@saleta/core/contracts/search';
import type { SpaceCard } from '@saleta/core/contracts/spaces';
import { EARTH_RADIUS_KM, boxAround } from '@saleta/core/geo';
import type { Range } from '@saleta/core/time/ranges';
import { type SQL, and, sql } from 'drizzle-orm';
import type { Db } from '../../db/client';
import type { Position } from '../../db/paging';
import { type Statement, arg, selection } from '../../db/statements';
import { type AgendaRow, agendaArgs, agendaColumns } from '../availability/agendas';
import { cardColumns } from '../spaces/reading';
import { mayBeFree, mayBeOpen, notAmongTheBlocked, prefilterArgs, sells } from './prefilters';

export type Candidate = (SpaceCard | AgendaRow) & { distanceKm: number };

/** Beyond this a ring may hold thousands of spaces. */
const WIDE_KM = 5;

const distance = sql`${sql.raw(String(2 * EARTH_RADIUS_KM))} * asin(sqrt(
  sin(radians(lat - ${arg('lat')}) / 2) ^ 2 + ${arg('cosLat')} * cos(radians(lat)) * sin(radians(lng - ${arg('lng')}) / 2) ^ 2))`;

/** Each `offset 0` fixes an order of work: the cheap tests, the distance, the sort, and last the look-ups. */
function nearestSql({ specialty, unit }: SearchQuery, timed: boolean, wide: boolean): SQL {
  const early = [
    sql`status = 'published' and lat between ${arg('south')} and ${arg('north')} and lng between ${arg('west')} and ${arg('east')}`,
    specialty && sql`specialty = ${arg('specialty')}`,
    unit && sells(unit),
  ];
  if (timed)
    early.push(
      wide ? sql`case when ${notAmongTheBlocked} then ${mayBeOpen(unit)} end` : mayBeOpen(unit),
    );
  return sql`
    select id, km from (
      select * from (select id, timezone, open_mask, ${distance} as km from spaces where ${and(...early)} offset 0) in_box
      where km <= ${arg('outerKm')} and (km, id) > (${arg('afterKm')}, ${arg('afterId')})
      order by km, id offset 0
    ) spaces
    where ${timed ? mayBeFree(unit) : sql`true`} order by km, id limit ${arg('take')}`;
}

const statements = new Map<string, Statement<Candidate>>();

/** One prepared statement for each shape of search. */
function nearest(query: SearchQuery, timed: boolean, wide: boolean): Statement<Candidate> {
  const name = ['nearest', Boolean(query.specialty), query.unit, timed, wide].join('_');
  let read = statements.get(name);
  if (!read) {
    const fields = { ...(timed ? agendaColumns : cardColumns), distanceKm: sql<number>`km` };
    const from = sql`(${nearestSql(query, timed, wide)}) nearest join spaces using (id) order by km, nearest.id`;
    statements.set(name, (read = selection(name, fields, from)));
  }
  return read;
}

/** Gives a function that reads the nearest spaces worth asking core about, beyond a position and within a distance. */
export function candidateReader(
  db: Db,
  query: SearchQuery,
  zone: string,
  window: Range | null,
  now: Date,
): (after: Position, outerKm: number, take: number) => Promise<Candidate[]> {
  const { lat, lng, specialty } = query;
  const args = {
    ...(window && agendaArgs(window, now)),
    ...(window && prefilterArgs(query, zone, window)),
    lat,
    lng,
    cosLat: Math.cos((lat * Math.PI) / 180),
    specialty,
  };
  return ([afterKm, afterId], outerKm, take) => {
    const read = nearest(query, window !== null, outerKm > WIDE_KM);
    return read(db, { ...args, ...boxAround(query, outerKm), afterKm, afterId, outerKm, take });
  };
}
