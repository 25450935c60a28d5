import { afterAll, beforeAll, expect, test } from 'vitest';
import { throwawayDatabase } from '../../dev/server/database';
import { Client, PASSWORD, refusal } from '../../test/support/client';
import { startServer } from '../../test/support/server';
import { connect } from '../../test/support/socket';
import { migrate } from '../src/db/migrate';
import { createLog } from '../src/lib/log';
import { readSettings } from '../src/settings';
import { useWorld } from './world';

const logged = [];
const world = useWorld({}, { log: createLog('debug', { write: (line) => logged.push(line) }) });
let limited;
beforeAll(async () => {
  limited = await Promise.all(
    [1, 2].map(() =>
      startServer(
        { DATABASE_URL: world.databaseUrl, ADDRESS_LIMITS: 'on' },
        { clock: world.clock, mailer: world.outbox.mailer },
      ),
    ),
  );
});
afterAll(() => Promise.all(limited.map((server) => server.stop())));

const statusesOf = async (count, call) => {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      call(limited[index % 2].visitor, { 'x-forwarded-for': `203.0.113.${index}` }, index),
    ),
  );
  return replies.map(({ status }) => status).sort();
};

test('password tries are limited across servers, whatever address is claimed, and the limit lifts', async () => {
  const { email } = world.guest;
  expect(
    await statusesOf(14, (visitor, headers) =>
      visitor.send('POST', '/auth/signin', { email, password: 'guess' }, headers),
    ),
  ).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
  world.clock.heldAt = new Date('2027-02-22T12:15:00Z');
  expect((await world.guest.signIn()).email).toBe(email);
});

test('code requests are limited across servers', async () => {
  expect(
    await statusesOf(7, (visitor, headers) =>
      visitor.send('POST', '/auth/reset', { email: world.guest.email }, headers),
    ),
  ).toEqual([...Array(5).fill(204), 429, 429]);
});

test("one address's tries on many accounts are limited, and a forwarded-for header doesn't hide it", async () => {
  await world.query('delete from attempt_counts');
  const statuses = await statusesOf(105, (visitor, headers, index) =>
    visitor.send('POST', '/auth/reset', { email: `a${index}@example.com` }, headers),
  );
  expect(statuses.filter((status) => status === 429)).toHaveLength(5);
});

test('oversized, malformed and empty bodies get plain answers', async () => {
  const patch = async (body, type = 'application/json') =>
    (
      await fetch(`${world.origin}/me`, {
        method: 'PATCH',
        body,
        headers: { 'content-type': type, authorization: `Bearer ${world.guest.token}` },
      })
    ).status;
  expect([
    await patch(`{"bio":"${'x'.repeat(300_000)}"}`),
    await patch('{"name":'),
    await patch('<a/>', 'text/xml'),
    await patch(''),
  ]).toEqual([413, 400, 400, 200]);
  expect(await refusal(world.visitor.get('/spaces/%E0%A4%A'))).toMatchObject({
    status: 400,
    code: 'invalid_input',
  });
  expect((await refusal(world.guest.post('/me/photo', {}))).fields).toHaveProperty('file');
});

test('logs and error replies hold no secret, even when a query fails', async () => {
  const { host } = world;
  const code = await host.lastCode();
  await host.verified();
  await connect(host);
  await world.query(
    'alter table payout_keys add constraint broken check (false) not valid; alter table businesses add constraint broken check (false) not valid',
  );
  const replies = [
    await refusal(
      host.put('/me/payout-key', { kind: 'email', key: 'pix-key@example.com', password: PASSWORD }),
    ),
    await refusal(
      host.put('/me/business', { kind: 'individual', legalName: 'Helena', taxId: '52998224725' }),
    ),
    await refusal(new Client(world.origin, { token: `${host.token}x` }).get('/me')),
    await refusal(host.get('/nowhere', { token: host.token })),
  ];
  expect(replies.map(({ status }) => status)).toEqual([500, 500, 401, 404]);
  const written = logged.join('') + JSON.stringify(replies);
  expect(written).toContain('"constraint":"broken"');
  for (const secret of [
    host.token,
    host.refreshToken,
    PASSWORD,
    ` ${code}`,
    `"${code}"`,
    'pix-key@',
    '52998224725',
  ])
    expect(written).not.toContain(secret);
});

test('settings have no default secret, and every fault is named at once', () => {
  expect(() =>
    readSettings({ DATABASE_URL: 'mysql://x', AUTH_SECRET: ' ', TRUSTED_PROXIES: 'true' }),
  ).toThrow(/DATABASE_URL[^]*AUTH_SECRET: is not set[^]*SMTP_URL[^]*TRUSTED_PROXIES/);
});

test('servers that start together on an empty database migrate it once', async ({
  onTestFinished,
}) => {
  const database = await throwawayDatabase();
  onTestFinished(database.drop);
  await Promise.all([1, 2, 3].map(() => migrate(database.url)));
  const server = await startServer({ DATABASE_URL: database.url });
  const counts = await server.query(
    `select (select count(*) from legal_docs) as legal, (select count(*) from places where key = 'manaus') as manaus`,
  );
  await server.stop();
  expect(counts).toEqual([{ legal: '2', manaus: '1' }]);
});
