import { type NodePgDatabase, drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type PoolDb = NodePgDatabase & { $client: pg.Pool };
/** A connection inside a transaction. */
export type Tx = NodePgDatabase & { $client: pg.PoolClient };
export type Db = PoolDb | Tx;

export function openPool(connectionString: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    // Queries that a transaction starts together share a round trip, and still run in order.
    pipeline: true,
    options: '-c jit=off',
  });
  // A dropped connection fails the query that was using it, and the pool replaces it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export const openDatabase = (url: string): PoolDb =>
  drizzle(openPool(url, 16), { casing: 'snake_case' });

const byConnection = new WeakMap<pg.PoolClient, Tx>();

/**
 * Runs `work` in a transaction. Unlike Drizzle's own, it keeps one handle per connection, so that
 * statements prepared in one transaction serve the next.
 */
export async function transaction<T>(db: PoolDb, work: (tx: Tx) => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  const tx = byConnection.get(client) ?? drizzle(client, { casing: 'snake_case' });
  byConnection.set(client, tx);
  let broken = false;
  try {
    await client.query('begin');
    const result = await work(tx);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
