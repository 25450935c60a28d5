import { expect, onTestFinished, test } from 'vitest';
import { MANAUS, SAO_PAULO } from '../../test/support/client';
import { startServer } from '../../test/support/server';
import { LOGINS, PASSWORD } from '../server/seed/people';
import { seedOnce } from '../server/seed/seed';

test('the sample data gives both logins something to see, and is added once', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  await seedOnce(server);
  await seedOnce(server);

  const { visitor } = server;
  expect(await server.query(`select from spaces where status = 'published'`)).toHaveLength(40);
  for (const city of [SAO_PAULO, MANAUS])
    expect(await visitor.list('/spaces', city)).not.toEqual([]);
  const guest = await visitor.signIn(LOGINS.guest, PASSWORD);
  for (const tab of ['upcoming', 'past'])
    expect(await guest.list('/bookings', { tab })).not.toEqual([]);
  const host = await visitor.signIn(LOGINS.host, PASSWORD);
  expect((await host.get('/me/dashboard')).requestCount).toBeGreaterThan(0);
  expect(await host.list('/me/payouts')).toHaveLength(1);
}, 300_000);
