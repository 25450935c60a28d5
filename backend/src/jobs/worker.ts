import { Logger, type Task, run } from 'graphile-worker';
import type { Context } from '../context';
import { openPool } from '../db/client';
import { inTime } from '../lib/time-limit';
import { mailCode } from '../services/accounts/codes';
import { announceMessage } from '../services/notifications/announce';
import { checkPushReceipts, sendPush } from '../services/notifications/devices';
import { makeRefund, releaseIntent } from '../services/payments/refunds';
import { removePhotos } from '../services/photos/photos';
import type { Jobs } from './queue';
import { sweep } from './sweep';

const HANDLERS: { [Name in keyof Jobs]: (context: Context, payload: Jobs[Name]) => Promise<void> } =
  {
    sweep,
    'announce-message': announceMessage,
    'send-code': mailCode,
    'send-mail': ({ mailer }, mail) => inTime(mailer.send(mail)),
    'send-push': sendPush,
    'check-push-receipts': checkPushReceipts,
    'release-intent': releaseIntent,
    'make-refund': makeRefund,
    'remove-photos': removePhotos,
  };

/** Starts working the PostgreSQL job queue, and gives the function that stops. */
export async function startWorker(context: Context): Promise<() => Promise<void>> {
  const tasks = Object.entries(HANDLERS).map(([job, handle]): [string, Task] => [
    job,
    (payload) =>
      handle(context, payload as never).catch((err: unknown) => {
        context.log.warn({ err, job }, 'A job failed and will be tried again');
        // The queue stores what it is thrown, and a database error quotes its values.
        throw new Error('See the log');
      }),
  ]);
  const pgPool = openPool(context.settings.DATABASE_URL, 8);
  const runner = await run({
    pgPool,
    concurrency: 8,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => context.log.debug(message)),
    taskList: Object.fromEntries(tasks),
    crontab: '* * * * * sweep ?max=1',
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
