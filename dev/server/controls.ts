import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '@saleta/backend/context';
import { sweep } from '@saleta/backend/jobs/sweep';
import { parseInput } from '@saleta/backend/middleware/schemas';
import { byId } from '@saleta/core/contracts/fields';
import { z } from 'zod';
import type { DevServer } from './create';

/** Waits, for three seconds at most, until the queue has run every job that is due. */
export async function jobsDone({ db }: Context): Promise<void> {
  const giveUpAt = Date.now() + 3000;
  while (Date.now() < giveUpAt) {
    const { rowCount } = await db.$client.query(
      'select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1',
    );
    if (!rowCount) return;
    await sleep(10);
  }
}

const clockBody = z.object({ now: z.iso.datetime({ offset: true }).nullable() });
const cardBody = z.object({ number: z.string().max(40) });

export function addDevControls({ app, context, clock, gateway, outbox }: DevServer): void {
  const hidden = { schema: { hide: true } };
  async function afterJobs<T>(read: () => T | Promise<T>): Promise<T> {
    await jobsDone(context);
    return read();
  }

  app.post('/dev/clock', hidden, async ({ body }) => {
    const { now } = parseInput(clockBody, body);
    clock.heldAt = now ? new Date(now) : null;
    await sweep(context);
    return afterJobs(() => ({ now: clock.now() }));
  });
  app.post('/dev/payments/:id/card', hidden, async ({ params, body }) => ({
    state: await gateway.presentCard(
      parseInput(byId, params).id,
      parseInput(cardBody, body).number,
    ),
  }));
  app.get('/dev/payments/:id', hidden, ({ params }) =>
    afterJobs(() => gateway.ledgerOf(parseInput(byId, params).id)),
  );
  app.get('/dev/mail', hidden, () => afterJobs(() => ({ items: outbox.mails })));
  app.get('/dev/pushes', hidden, () => afterJobs(() => ({ items: outbox.pushes })));
}
