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

const addJobs = statement(
  'add_jobs',
  sql`select ${addJobSql(sql`name`, sql`payload`, sql`now() + make_interval(mins => ${arg('minutes')})`)}
    from json_to_recordset(${arg('jobs')}) as job(name text, payload json)`,
);

export type Job = { [Name in keyof Jobs]: { name: Name; payload: Jobs[Name] } }[keyof Jobs];

/** Queues jobs, all or none. Inside a transaction, they exist only if that commits. */
export async function enqueueAll(db: Db, jobs: Job[], afterMinutes = 0): Promise<void> {
  if (jobs.length > 0) await addJobs(db, { jobs: JSON.stringify(jobs), minutes: afterMinutes });
}

export function enqueue<Name extends keyof Jobs>(
  db: Db,
  name: Name,
  payload: Jobs[Name],
  afterMinutes?: number,
): Promise<void> {
  return enqueueAll(db, [{ name, payload } as Job], afterMinutes);
}
