import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Tx } from '../../db/client';
import { arg, statement } from '../../db/statements';

export const LIVE_CHANNEL = 'saleta_live';

/** What server processes tell each other. NOTIFY carries little, so a message travels as its id. */
export type LiveEvent =
  | { type: 'message'; threadId: string; messageId: string; unread: Record<string, number> }
  | { type: 'read'; threadId: string; unread: Record<string, number> }
  | { type: 'signed-out'; userId: string; sessionId: string };

export const broadcastSql = (event: SQLWrapper): SQL =>
  sql`pg_notify(${LIVE_CHANNEL}, ${event}::text)`;

const notify = statement('broadcast', sql`select ${broadcastSql(arg('event'))}`);

/** Every process hears the event when the transaction commits, in commit order. */
export async function broadcast(tx: Tx, event: LiveEvent): Promise<void> {
  await notify(tx, { event: JSON.stringify(event) });
}
