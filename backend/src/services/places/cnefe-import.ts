import { sql } from 'drizzle-orm';
import type { PoolDb } from '../../db/client';
import { arg, statement } from '../../db/statements';
import { OperatorError } from '../../settings';
import { type CnefeAddress, readCnefe } from './cnefe-file';
import { municipalityWord } from './streets';
import { wordsOf } from './words';

const BATCH_ROWS = 5000;
const PROGRESS_ROWS = 50_000;

const storeStreets = statement(
  'store_streets',
  sql`
  with given as (
    select * from json_to_recordset(${arg('streets')}) as given(municipality int, cep text, name text, district text, words text, houses json)),
  stored as (
    insert into streets (municipality, cep, name, district, words) select municipality, cep, name, district, words from given
    on conflict (cep, municipality, name, district) do update set words = excluded.words
    returning id, municipality, cep, name, district)
  insert into street_numbers (street_id, number, lat, lng)
  select stored.id, house.key::int, (house.value->>0)::float8, (house.value->>1)::float8
  from stored join given using (municipality, cep, name, district), json_each(given.houses) house
  on conflict (street_id, number) do update set lat = excluded.lat, lng = excluded.lng
    where (street_numbers.lat, street_numbers.lng) <> (excluded.lat, excluded.lng)`,
);

type Street = Pick<CnefeAddress, 'municipality' | 'cep' | 'name' | 'district'> & {
  words: string;
  houses: Map<number, [lat: number, lng: number]>;
};

/** One point for each house number. The last in the file wins, so a second run ends the same. */
async function storeBatch(db: PoolDb, batch: CnefeAddress[]): Promise<void> {
  const streets = new Map<string, Street>();
  for (const { municipality, cep, name, district, number, lat, lng } of batch) {
    const key = [municipality, cep, name, district].join(';');
    let street = streets.get(key);
    if (!street) {
      const words = [municipalityWord(municipality), ...wordsOf(name), ...wordsOf(district)].join(
        ' ',
      );
      streets.set(key, (street = { municipality, cep, name, district, words, houses: new Map() }));
    }
    street.houses.set(number, [lat, lng]);
  }
  await storeStreets(db, {
    streets: JSON.stringify(
      [...streets.values()].map((street) => ({
        ...street,
        houses: Object.fromEntries(street.houses),
      })),
    ),
  });
}

export async function importCnefe(
  db: PoolDb,
  path: string,
  onProgress: (rows: number) => void,
): Promise<{ imported: number; skipped: number }> {
  const batch: CnefeAddress[] = [];
  let rows = 0;
  let skipped = 0;
  for await (const address of readCnefe(path)) {
    if (address) batch.push(address);
    else skipped++;
    if (batch.length === BATCH_ROWS) await storeBatch(db, batch.splice(0));
    if (++rows % PROGRESS_ROWS === 0) onProgress(rows);
  }
  if (rows === 0) throw new OperatorError(`${path} has no addresses.`);
  await storeBatch(db, batch);
  await db.execute(sql`vacuum analyze streets, street_numbers`);
  return { imported: rows - skipped, skipped };
}
