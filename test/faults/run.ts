/** Two server processes on one throwaway database, on loopback, under traffic and faults for about a minute. */
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { throwawayDatabase } from '../../dev/server/database';
import { spawnServer } from '../../dev/server/server-process';
import { Client, weekly } from '../support/client';
import { connect } from '../support/socket';
import { invariantsOf } from './invariants';
import { acknowledged, keepBooking, keepChatting } from './traffic';

async function eventually(holds) {
  for (let tries = 0; tries < 600; tries++) {
    if (await holds()) return;
    await sleep(100);
  }
  assert.fail(`Still false after a minute: ${holds}`);
}

await test('two servers keep their promises under faults', { timeout: 300_000 }, async (t) => {
  const database = await throwawayDatabase();
  const env = {
    DATABASE_URL: database.url,
    MEDIA_DIR: mkdtempSync(join(tmpdir(), 'saleta-faults-')),
    LOG_LEVEL: 'silent',
  };
  const launch = (PORT) =>
    spawnServer([process.execPath, '--import', 'tsx', 'test/faults/faulty-server.ts'], {
      ...env,
      PORT,
    });
  const servers = await Promise.all([launch(), launch()]);
  const origins = servers.map(({ origin }) => origin);
  const sql = new pg.Client(database.url);
  await sql.connect();
  t.after(async () => {
    await Promise.all([sql.end(), ...servers.map((server) => server.stop('SIGKILL'))]);
    await database.drop();
    rmSync(env.MEDIA_DIR, { recursive: true });
  });

  const onBoth = (path, body) =>
    Promise.all(origins.map((origin) => new Client(origin).post(path, body)));
  const [host, ...guests] = await Promise.all(
    Array.from({ length: 25 }, () => new Client(origins[0]).signUp()),
  );
  await sql.query('update users set email_verified = true');
  await host.phone();
  const spaces = await Promise.all(
    [true, true, false].map((instantBook) =>
      host.publish({ instantBook, openingHours: weekly('08:00', '22:00', [0, 1, 2, 3, 4, 5, 6]) }),
    ),
  );

  const dropConnections = () =>
    sql.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
  async function killAndRestart(index) {
    await servers[index].stop('SIGKILL');
    servers[index] = await launch(servers[index].port);
  }

  const done = new AbortController();
  const traffic = guests.map((guest, index) =>
    (index < 4 ? keepChatting : keepBooking)({ guest, host, spaces, origins }, done.signal),
  );
  try {
    for (const fault of [
      dropConnections,
      () => killAndRestart(0),
      dropConnections,
      () => killAndRestart(1),
      dropConnections,
      dropConnections,
    ]) {
      await onBoth('/faults', { on: true });
      await sleep(4000);
      await fault();
    }
  } finally {
    done.abort();
  }
  await onBoth('/faults', { on: false });
  await Promise.all(traffic);
  await onBoth('/dev/clock', { now: new Date(Date.now() + 25 * 3_600_000).toISOString() });

  const { refusals, ...confirmed } = acknowledged;
  t.diagnostic(
    `acknowledged: ${Object.entries(confirmed)
      .map(([name, items]) => `${items.length} ${name}`)
      .join(', ')}; refusals: ${JSON.stringify(refusals)}`,
  );
  await t.test('there was traffic of every kind, faults were felt, and none gave a 500', () => {
    for (const items of Object.values(confirmed)) assert.ok(items.length >= 10);
    assert.ok(refusals[503] > 0 && refusals['no reply'] > 0);
    assert.equal(refusals[500], undefined);
  });
  for (const [name, query] of Object.entries(invariantsOf(acknowledged)))
    await t.test(name, async () => assert.deepEqual((await sql.query(...query)).rows, []));

  for (const [index, origin] of origins.entries()) {
    await t.test(`server ${index + 1} hears the other and works the queue again`, async () => {
      const [thread] = await guests[0].list('/threads');
      const [listener, speaker] = [
        await connect(host, origin),
        await connect(guests[0], origins[1 - index]),
      ];
      await eventually(async () => {
        speaker.say(thread.id, origin);
        return (
          listener.bodies().includes(origin) &&
          (await new Client(origin).list('/dev/pushes')).some(({ body }) => body === origin)
        );
      });
      for (const { socket } of [listener, speaker]) socket.close();
    });
  }
});
