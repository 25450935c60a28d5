/** Builds the working tree as an operator would, outside the checkout, and uses what comes out. */
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { chromium } from '@playwright/test';
import pg from 'pg';
import { throwawayDatabase } from '../../dev/server/database';
import { startMailSink } from '../../dev/server/mail-sink';
import { LOGINS, PASSWORD } from '../../dev/server/seed/people';
import { spawnServer } from '../../dev/server/server-process';
import { TEST_CARDS } from '../../dev/server/test-cards';
import { chromiumOptions } from '../../dev/server/chromium';
import { Client, refusal, weekly } from '../support/client';

const clone = mkdtempSync(join(tmpdir(), 'saleta-release-'));
const database = await throwawayDatabase();
const mail = await startMailSink();
after(async () => {
  mail.close();
  await database.drop();
  rmSync(clone, { recursive: true });
});

const settings = {
  DATABASE_URL: database.url,
  AUTH_SECRET: crypto.randomUUID(),
  SMTP_URL: mail.url,
  MAIL_FROM: 'saleta@example.com',
  MEDIA_DIR: join(clone, 'media'),
};
const EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function npm(args, env) {
  const { status, stdout, stderr } = spawnSync('npm', args, {
    cwd: clone,
    env: { ...process.env, ...EXPO, ...env },
    encoding: 'utf8',
  });
  assert.equal(status, 0, stdout + stderr);
}

async function holdABooking(origin) {
  const visitor = new Client(origin);
  const [host, guest] = [await visitor.signUp(), await visitor.signUp()];
  const space = await host.publish({
    openingHours: weekly('08:00', '18:00', [0, 1, 2, 3, 4, 5, 6]),
  });
  const date = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  return { guest, space, booking: await guest.book(space, `${date}T09:00`) };
}

test('a clone installs, and builds the server, the web app and both phone bundles', () => {
  const tracked = execFileSync(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard'],
    { encoding: 'utf8' },
  ).split('\0');
  for (const file of tracked.filter((name) => existsSync(name))) cpSync(file, join(clone, file));
  npm(['ci']);
  npm(['run', 'build']);
  const exportPhones = [
    'exec',
    '-w',
    '@saleta/mobile',
    '--',
    'expo',
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--no-bytecode',
    '--output-dir',
    'phones',
  ];
  npm(exportPhones, { SALETA_API_URL: 'https://api.example.com' });
});

test('no production bundle holds a stand-in or a test login', () => {
  const traces = [
    ...Object.values(TEST_CARDS),
    ...Object.values(LOGINS),
    PASSWORD,
    '/dev/clock',
    '/dev/payments',
    'test_gateway',
    'Test card',
  ];
  for (const folder of [
    'backend/dist',
    'mobile/dist',
    'mobile/phones/_expo/static/js/android',
    'mobile/phones/_expo/static/js/ios',
  ]) {
    const scripts = readdirSync(join(clone, folder), { recursive: true }).filter((name) =>
      name.endsWith('.js'),
    );
    const code = scripts.map((name) => readFileSync(join(clone, folder, name), 'utf8')).join();
    assert.ok(code.includes('That time was just taken'), `${folder} holds the product`);
    assert.deepEqual(
      traces.filter((trace) => code.includes(trace)),
      [],
      folder,
    );
  }
});

test('with dev/ and the dev dependencies gone, it refuses to start without its settings', () => {
  npm(['prune', '--omit=dev']);
  cpSync('test/release/entry.mjs', join(clone, 'entry.mjs'));
  for (const folder of ['dev', 'test', 'bench']) rmSync(join(clone, folder), { recursive: true });
  const { status, stderr } = spawnSync('npm', ['start'], {
    cwd: clone,
    env: { ...process.env, ...settings, AUTH_SECRET: '' },
    encoding: 'utf8',
  });
  assert.equal(status, 1);
  assert.match(stderr, /AUTH_SECRET: is not set/);
});

test('npm start serves the API, its docs and any screen, and approves no payment', async (t) => {
  const server = await spawnServer(['npm', 'start'], settings, clone);
  const browser = await chromium.launch(chromiumOptions());
  t.after(() => browser.close().then(() => server.stop()));
  const { guest, space, booking } = await holdABooking(server.origin);
  assert.equal((await refusal(guest.act(booking, 'payment-intent'))).code, 'payments_not_set_up');

  const page = await browser.newPage();
  const elsewhere = [];
  await page.route(
    (url) => url.origin !== server.origin,
    (route) => elsewhere.push(route.request().url()) && route.abort(),
  );
  await page.goto(`${server.origin}/app/spaces/${space.id}`);
  await page.getByRole('heading', { name: space.title }).waitFor();
  await page.goto(`${server.origin}/docs`);
  await page.getByRole('heading', { name: 'Saleta API' }).waitFor();
  assert.deepEqual(elsewhere, []);
  npm(['run', 'operator', '--', 'payouts-owed'], settings);
});

test("an operator's entry hands a gateway in, a booking is paid, and shutdown drains", async () => {
  const server = await spawnServer([process.execPath, 'entry.mjs'], settings, clone);
  const { guest, space, booking } = await holdABooking(server.origin);
  const intent = await guest.act(booking, 'payment-intent');

  // Holding the space's lock keeps the confirmation under way while the signal arrives.
  const holder = new pg.Client(database.url);
  await holder.connect();
  await holder.query('begin');
  await holder.query('select from spaces where id = $1 for update', [space.id]);
  const confirming = guest.confirm(intent);
  while ((await holder.query('select from pg_locks where not granted')).rowCount === 0)
    await sleep(20);
  const stopping = server.stop('SIGTERM');
  await sleep(500);
  await holder.end();
  assert.deepEqual([await confirming, await stopping], ['succeeded', 0]);
});
