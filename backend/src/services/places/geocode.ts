import type { Place } from '@saleta/core/contracts/search';
import type { Db } from '../../db/client';
import type { PlaceRow } from '../../db/tables/reference';
import { cityReadings, isStreetKind, readTyped } from './address-text';
import { placesOfCep, streetsMatching } from './streets';
import { townsMatching, townsNamed, viewOfTown } from './towns';

interface Located {
  towns: PlaceRow[];
  rest: string[];
}

/** The readings of the last words that name real towns, likelier ones first. */
async function townsAtEnd(db: Db, words: string[]): Promise<Located[]> {
  const readings = cityReadings(words);
  const named = await townsNamed(
    db,
    readings.map(({ key }) => key),
  );
  return readings
    .map(({ key, state, rest }) => ({
      rest,
      towns: named.filter((town) => town.key === key && town.state === (state ?? town.state)),
    }))
    .filter(({ towns, rest }) => towns.length > 0 && !rest.every(isStreetKind));
}

/** For an address whose street is unknown: its district if that is named too, then its city. */
async function surroundings(db: Db, { towns, rest }: Located): Promise<Place[]> {
  const named = (await townsAtEnd(db, rest)).flatMap((reading) => reading.towns);
  const districts = named.filter(
    (district) =>
      district.city && towns.some((town) => town.municipality === district.municipality),
  );
  return [...districts, ...towns].map(viewOfTown);
}

/** Geocodes whatever was typed, best first: a city, a district, a street address or a CEP. */
export async function geocode(db: Db, typed: string): Promise<Place[]> {
  const { cep, words } = readTyped(typed);
  const inCep = cep ? await streetsMatching(db, words, { cep }) : [];
  if (inCep.length > 0) return inCep;
  const towns = words.length > 0 && !cep ? await townsMatching(db, words) : [];
  if (towns.length > 0) return towns.map(viewOfTown);

  const located = await townsAtEnd(db, words);
  for (const { towns: cities, rest } of located) {
    const streets = await streetsMatching(db, rest, {
      municipalities: cities.map((city) => city.municipality ?? 0),
    });
    if (streets.length > 0) return streets;
  }
  const ofCep = cep ? await placesOfCep(db, cep, words) : [];
  if (ofCep.length > 0) return ofCep;

  // Many streets end in a town's name, so with no house number before it that may be no town at all.
  const [town] = located;
  const townIsCertain = town?.rest.some((word) => /^\d/.test(word));
  const anywhere = townIsCertain ? [] : await streetsMatching(db, words, {});
  if (anywhere.length > 0) return anywhere;
  if (town) return surroundings(db, town);
  return cep && words.length > 0 ? (await townsMatching(db, words)).map(viewOfTown) : [];
}
