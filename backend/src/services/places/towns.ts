import { leastBy, uniqueBy } from '@saleta/core/collections';
import type { Place } from '@saleta/core/contracts/search';
import { type Point, boxAround, distanceKm } from '@saleta/core/geo';
import { desc, sql } from 'drizzle-orm';
import type { Db } from '../../db/client';
import { arg, prepared, statement } from '../../db/statements';
import { type PlaceRow, places } from '../../db/tables/reference';
import { queryOf, withoutConnectives } from './words';

export const MAX_SUGGESTIONS = 8;

const NICKNAMES = new Map(
  Object.entries({
    sp: 'sao paulo',
    sampa: 'sao paulo',
    rj: 'rio de janeiro',
    bh: 'belo horizonte',
    poa: 'porto alegre',
    bsb: 'brasilia',
    floripa: 'florianopolis',
  }),
);

export function viewOfTown({ name, city, state, lat, lng }: PlaceRow): Place {
  return { name, city, state, lat, lng, precision: city ? 'district' : 'city' };
}

/** Cities and districts for some typed words. Those whose name comes first in them lead, by size. */
export async function townsMatching(db: Db, words: string[]): Promise<PlaceRow[]> {
  const typed = words.join(' ');
  const rows = await prepared(db, 'towns_matching', () =>
    db
      .select()
      .from(places)
      .where(
        sql`to_tsvector('simple', words) @@ to_tsquery('simple', ${arg('query')}) or key = ${arg('nickname')}`,
      )
      .orderBy(
        sql`(starts_with(key, ${arg('typed')}) or starts_with(${arg('typed')}, key || ' ') or key = ${arg('nickname')}) desc`,
        // A name typed in full is worth a hundredfold, so that a small town isn't buried under longer names.
        sql`(weight + 1000)::bigint * case when key = ${arg('typed')} then 100 else 1 end desc`,
        places.name,
      )
      .limit(MAX_SUGGESTIONS),
  ).execute({
    typed,
    query: queryOf([...withoutConnectives(words.slice(0, -1)), ...words.slice(-1)]),
    nickname: NICKNAMES.get(typed) ?? '',
  });
  // A town that matches only by its city's or state's name is noise, unless nothing else matches.
  const named = rows.filter(
    ({ key }) => key === NICKNAMES.get(typed) || key.includes(typed) || typed.includes(key),
  );
  return named.length > 0 ? named : rows;
}

/** The towns whose whole name is one of `keys`, the largest first. */
export function townsNamed(db: Db, keys: string[]): Promise<PlaceRow[]> {
  return prepared(db, 'towns_named', () =>
    db
      .select()
      .from(places)
      .where(sql`key = any(${arg('keys')})`)
      .orderBy(desc(places.weight)),
  ).execute({ keys });
}

function townsWithin(db: Db, centre: Point, km: number): Promise<PlaceRow[]> {
  return prepared(db, 'towns_within', () =>
    db
      .select()
      .from(places)
      .where(
        sql`lat between ${arg('south')} and ${arg('north')} and lng between ${arg('west')} and ${arg('east')}`,
      ),
  ).execute({ ...boxAround(centre, km) });
}

export async function townsNear(db: Db, centre: Point): Promise<Place[]> {
  const towns = (await townsWithin(db, centre, 60)).map((town) => ({
    town,
    km: distanceKm(centre, town),
  }));
  return towns
    .sort((a, b) => a.km - b.km)
    .slice(0, 40)
    .map(({ town }) => viewOfTown(town));
}

/** Ids are random, so the first few hundred spaces are a fair sample however many there are. */
const readClusters = statement<Point>(
  'space_clusters',
  sql`
  select avg(lat) as lat, avg(lng) as lng
  from (select lat, lng from spaces where status = 'published' order by id limit 300) sample
  group by round(lat * 2), round(lng * 2) order by count(*) desc limit 6`,
);

export async function busiestCities(db: Db): Promise<Place[]> {
  const around = await Promise.all(
    (await readClusters(db, {})).map((cluster) => townsWithin(db, cluster, 15)),
  );
  const cities = around.flatMap((towns) => leastBy(towns, ({ weight }) => -weight) ?? []);
  return uniqueBy(cities, ({ id }) => id).map(viewOfTown);
}
