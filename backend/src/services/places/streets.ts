import { uniqueBy } from '@saleta/core/collections';
import type { Place } from '@saleta/core/contracts/search';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/client';
import { type Statement, arg, statement } from '../../db/statements';
import { isStreetKind, streetReading } from './address-text';
import { MAX_SUGGESTIONS } from './towns';
import { queryOf, titleCase, withoutConnectives, wordsOf } from './words';

/** The word that stands for a municipality among a street's searchable words. */
export const municipalityWord = (code: number): string => `m${code}`;

interface Row {
  name: string;
  district: string;
  city: string | null;
  state: string | null;
  number: number;
  lat: number;
  lng: number;
}

/** Each matching stretch of street, with its house whose number is nearest to the one asked for. */
function streetFinder(name: string, matching: SQL): Statement<Row> {
  return statement<Row>(
    name,
    sql`
    select street.name, street.district, town.name as city, town.state, house.number, house.lat, house.lng
    from (select * from (select * from streets where ${matching} limit 2000) matches order by length(words) limit 60) street
    cross join lateral (
      select * from street_numbers where street_id = street.id order by number = 0, abs(number - ${arg('number')}) limit 1) house
    left join lateral (
      select name, state from places where municipality = street.municipality order by weight desc limit 1) town on true`,
  );
}

const byWords = sql`to_tsvector('simple', words) @@ to_tsquery('simple', ${arg('query')})`;
const findByWords = streetFinder('streets_by_words', byWords);
const findByCepAndWords = streetFinder(
  'streets_by_cep_and_words',
  sql`cep = ${arg('cep')} and ${byWords}`,
);
const findByCep = streetFinder('streets_by_cep', sql`cep = ${arg('cep')}`);

/** House numbers count metres along most Brazilian streets, so one this close is next door. */
const NEXT_DOOR = 30;

function viewOfStreet(row: Row, number: number | undefined): Place {
  const street = number ? `${titleCase(row.name)}, ${number}` : titleCase(row.name);
  return {
    name: row.district ? `${street} – ${titleCase(row.district)}` : street,
    city: row.city,
    state: row.state ?? '',
    lat: row.lat,
    lng: row.lng,
    precision:
      number && row.number > 0 && Math.abs(row.number - number) <= NEXT_DOOR ? 'address' : 'street',
  };
}

/** Names with the fewest words that weren't typed come first, then the nearest number, then the district. */
function ranked(rows: Row[], typed: string[], number: number | undefined): Place[] {
  const untyped = (text: string): number =>
    withoutConnectives(wordsOf(text)).filter((word) => !typed.includes(word)).length;
  const gap = (row: Row): number =>
    number ? (row.number > 0 ? Math.abs(row.number - number) : 1e9) : 0;
  const views = rows
    .toSorted(
      (a, b) =>
        untyped(a.name) - untyped(b.name) ||
        gap(a) - gap(b) ||
        untyped(a.district) - untyped(b.district),
    )
    .map((row) => viewOfStreet(row, number));
  return uniqueBy(views, ({ name, city }) => JSON.stringify([name, city])).slice(
    0,
    MAX_SUGGESTIONS,
  );
}

/** Streets by name: in a CEP, in some municipalities, or anywhere. People mix up "rua" and "avenida", so that word only ranks. */
export async function streetsMatching(
  db: Db,
  words: string[],
  { cep, municipalities = [] }: { cep?: string; municipalities?: number[] },
): Promise<Place[]> {
  const { name, number } = streetReading(words);
  const needed = withoutConnectives(name).filter((word, index) => index > 0 || !isStreetKind(word));
  if (needed.length === 0) return [];
  const within =
    municipalities.length > 0 ? `(${municipalities.map(municipalityWord).join(' | ')}) & ` : '';
  return ranked(
    await (cep ? findByCepAndWords : findByWords)(db, {
      cep,
      query: within + queryOf(needed),
      number: number ?? 0,
    }),
    words,
    number,
  );
}

/** A CEP names one street or, in a small town, all of them, and then it says no more than the town. */
export async function placesOfCep(db: Db, cep: string, words: string[]): Promise<Place[]> {
  const number = Number(words.find((word) => /^\d{1,6}$/.test(word))) || undefined;
  const rows = await findByCep(db, { cep, number: number ?? 0 });
  const [first] = rows;
  if (!first) return [];
  if (!cep.endsWith('000') || new Set(rows.map((row) => row.name)).size === 1)
    return ranked(rows, words, number);
  const middle = (key: 'lat' | 'lng'): number =>
    rows.map((row) => row[key]).sort((a, b) => a - b)[rows.length >> 1] ?? first[key];
  return [
    {
      name: first.city ?? titleCase(first.district),
      city: null,
      state: first.state ?? '',
      lat: middle('lat'),
      lng: middle('lng'),
      precision: 'city',
    },
  ];
}
