import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Db } from '../db/client';
import { arg, statement } from '../db/statements';
import type { Mail } from '../lib/mail';
import type { Push } from '../lib/push';

export interface Jobs {
  sweep: unknown;
  'announce-message': { messageId: string };
  'send-code': { codeId: string };
  'send-mail': Mail;
  'send-push': Omit<Push, 'token'> & { userId: string };
  'check-push-receipts': { receipts: Record<string, string> };
  'release-intent': { intentId: string };
  'make-refund': { refundId: string };
  'remove-photos': { keys: string[] };
}

/** With the queue's exponential backoff, this many tries span about nine hours. */
const MAX_TRIES = 11;

/** The call that adds a job, for a statement that does more besides. */
export function addJobSql(name: SQLWrapper, payload: SQLWrapper, runAt: SQL = sql`null`): SQL {
  return sql`(graphile_worker.add_job(${name}, ${payload}, run_at => ${runAt}, max_attempts => ${sql.raw(String(MAX_TRIES))})).id`;
}

const addJob = statement(
  'add_job',
  sql`select ${addJobSql(arg('name'), arg('payload'), sql`now() + make_interval(mins => ${arg('minutes')})`)}`,
);

/** Queues a job. Inside a transaction, the job exists only if that commits. */
export async function enqueue<Name extends keyof Jobs>(
  db: Db,
  name: Name,
  payload: Jobs[Name],
  afterMinutes = 0,
): Promise<void> {
  await addJob(db, { name, payload: JSON.stringify(payload), minutes: afterMinutes });
}
