import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startMailSink } from '../../dev/server/mail-sink';
import { NOW, at } from '../../test/support/client';

const smtp = await startMailSink();

/** Expo's push API. A token named "gone" fails in its ticket, and one named "stale" in its receipt. */
const batches = [];
const DEAD = {
  status: 'error',
  message: 'not registered',
  details: { error: 'DeviceNotRegistered' },
};
const expo = createServer(async (request, response) => {
  const body = await json(
    request.headers['content-encoding'] ? request.pipe(createGunzip()) : request,
  );
  if (!body.ids) batches.push(body);
  const data = body.ids
    ? Object.fromEntries(body.ids.map((id) => [id, id.includes('stale') ? DEAD : { status: 'ok' }]))
    : body.map(({ to }) => (to.includes('gone') ? DEAD : { status: 'ok', id: `receipt-${to}` }));
  response.setHeader('content-type', 'application/json').end(JSON.stringify({ data }));
});
await once(expo.listen(0, '127.0.0.1'), 'listening');

// Expo's SDK reads its address when it is first imported.
process.env.EXPO_BASE_URL = `http://127.0.0.1:${expo.address().port}`;
const { expoPusher } = await import('../src/lib/push');
const { smtpMailer } = await import('../src/lib/mail');
const { startServer } = await import('../../test/support/server');

const pusher = expoPusher(undefined);
const server = await startServer(
  {},
  {
    pusher,
    mailer: smtpMailer(smtp.url, 'Saleta <oi@example.com>'),
  },
);
server.clock.heldAt = new Date(NOW);

afterAll(async () => {
  await server.stop();
  smtp.close();
  expo.close();
});

test('a reset code travels over SMTP, accents intact, and works', async () => {
  const { email } = await server.visitor.signUp({ language: 'pt-BR' });
  await server.visitor.post('/auth/reset', { email });
  const resetMail = () =>
    smtp.received.find(({ subject }) => subject === 'Redefina sua senha do Saleta');
  await expect
    .poll(resetMail)
    .toMatchObject({ to: { text: email }, from: { value: [{ address: 'oi@example.com' }] } });
  const [, code] = /código de redefinição é (\d{6})/.exec(resetMail().text);
  await server.visitor.post('/auth/reset/confirm', { email, code, password: 'uma senha nova' });
  expect((await server.visitor.signIn(email, 'uma senha nova')).email).toBe(email);
});

test("pushes go through Expo's SDK, and dead tokens are dropped by ticket and by receipt", async () => {
  const [host, guest] = [await server.visitor.signUp(), await server.visitor.signUp()];
  for (const name of ['good', 'gone', 'stale']) await host.phone(`ExponentPushToken[${name}]`);
  const tokens = async () =>
    (await server.query('select token from device_tokens order by token')).map(({ token }) =>
      token.slice(18, -1),
    );
  const booking = await guest.book(await host.publish(), at('09:00'));

  await expect.poll(tokens).toEqual(['good', 'stale']);
  expect(batches[0][0]).toMatchObject({
    title: expect.stringContaining('Sala Ipê'),
    data: { url: `/bookings/${booking.id}` },
  });
  const bringForward = `select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where task_identifier = 'check-push-receipts'), run_at => now())`;
  await expect.poll(() => server.query(bringForward)).toHaveLength(1);
  await expect.poll(tokens).toEqual(['good']);
});

test('Expo gets at most 100 pushes a request', async () => {
  batches.length = 0;
  await pusher.send(
    Array.from({ length: 130 }, (_, index) => ({
      token: `ExponentPushToken[${index}]`,
      title: 'a',
      body: 'b',
      url: '/',
    })),
  );
  expect(batches.map((batch) => batch.length)).toEqual([100, 30]);
});
