import { endpoint } from '@saleta/core/contracts/endpoint';
import { z } from 'zod';
import type { Context } from '../context';
import type { Serve } from './serve';

export const health = endpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answers after one round trip to the database',
  reply: z.object({ ok: z.boolean() }),
});

export function healthRoutes(serve: Serve, { db }: Context): void {
  serve(health, async () => {
    await db.$client.query('select 1');
    return { ok: true };
  });
}
