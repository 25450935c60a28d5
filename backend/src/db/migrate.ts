import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { LEGAL_KINDS } from '@saleta/core/contracts/legal';
import { sql } from 'drizzle-orm';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { type Tx, openDatabase, transaction } from './client';
import { readGazetteer } from './gazetteer';
import { legalDocs, places } from './tables/reference';

const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

async function loadLegalTexts(tx: Tx): Promise<void> {
  for (const kind of LEGAL_KINDS) {
    const read = (language: string): Promise<string> =>
      readFile(beside(`legal/${kind}.${language}.md`), 'utf8');
    const bodies = { en: await read('en'), 'pt-BR': await read('pt-BR') };
    await tx.insert(legalDocs).values({ kind, version: '1.0', bodies, publishedAt: new Date() });
  }
}

async function loadPlaces(tx: Tx): Promise<void> {
  const rows = readGazetteer();
  while (rows.length > 0) await tx.insert(places).values(rows.splice(0, 1000));
}

/** Brings a database up to date. Processes that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl);
  try {
    await transaction(db, async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('saleta.migrate'))`);
      await applyMigrations(db, { migrationsFolder: beside('migrations') });
      await runMigrations({ pgPool: db.$client, logger: new Logger(() => () => undefined) });
      if ((await tx.$count(legalDocs)) === 0) await loadLegalTexts(tx);
      if ((await tx.$count(places)) === 0) await loadPlaces(tx);
    });
  } finally {
    await db.$client.end();
  }
}
