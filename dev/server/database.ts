import { randomBytes } from 'node:crypto';
import { OperatorError } from '@saleta/backend/settings';
import pg from 'pg';

const given = new URL(process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432');

/** The address of a database on the same server as DATABASE_URL. */
export function urlOf(database: string): string {
  const url = new URL(given);
  url.pathname = database;
  return url.href;
}

export const DEV_DATABASE = decodeURIComponent(given.pathname.slice(1)) || 'saleta_dev';

async function asAdmin(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Can't reach PostgreSQL at ${given.host} as "${given.username}" (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/saleta_dev`,
    );
  });
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string, template = 'template1'): Promise<string> {
  await asAdmin(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(
        `create database ${client.escapeIdentifier(name)} template ${client.escapeIdentifier(template)}`,
      );
  });
  return urlOf(name);
}

export interface Throwaway {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function throwawayDatabase(template?: string): Promise<Throwaway> {
  const name = `saleta_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name, template),
    drop: () => asAdmin((client) => client.query(`drop database ${name} with (force)`)),
  };
}
