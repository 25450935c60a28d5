import { at, refusal } from '../support/client';
import { connect } from '../support/socket';
import { expect, test } from './phone';

test('a cold start offline shows the last results and bookings, and an offline sign-out arrives later', async ({
  newPhone,
  host,
  guest,
}) => {
  const booking = await guest.bookAndPay(await host.publish(), at('09:00'));
  const phone = await newPhone(guest);
  await phone.open();
  await phone.sees('Sala Ipê');
  await phone.tab('Bookings');
  await expect.poll(phone.stored).toContain(booking.id);
  expect(await phone.stored()).not.toContain(guest.email);

  // A phone has the app installed. A browser needs its files handed to it.
  await phone.page.route('**/app/**', async (route) => {
    const file = await fetch(route.request().url());
    await route.fulfill({
      contentType: file.headers.get('content-type'),
      body: Buffer.from(await file.arrayBuffer()),
    });
  });
  await phone.setOffline(true);
  await phone.page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { configurable: true, value: false }),
  );
  await phone.open();
  await phone.sees("You're offline", 'Sala Ipê', 'per hour');
  await phone.tab('Bookings');
  await phone.tap(/^Sala Ipê/, 'link');
  await phone.sees('Praça da Sé, 100, São Paulo');
  await expect(phone.control("You're offline")).toBeDisabled();
  await phone.tap('Back');

  await phone.tab('Profile');
  await phone.tap('Sign out');
  await expect.poll(phone.stored).not.toContain(booking.id);
  expect((await guest.get('/me')).id).toBe(guest.id);
  await phone.setOffline(false);
  await phone.page.evaluate(() => delete navigator.onLine && dispatchEvent(new Event('online')));
  await expect(async () => expect((await refusal(guest.get('/me'))).status).toBe(401)).toPass();
});

test('a slow call shows a skeleton, times out at 15 seconds and can be retried', async ({
  newPhone,
  host,
}) => {
  const space = await host.publish();
  const phone = await newPhone();
  await phone.page.route(`${phone.origin}/spaces/${space.id}`, () => undefined, { times: 1 });
  await phone.open(`/spaces/${space.id}`);
  await expect(phone.control('Loading', 'progressbar')).toBeVisible();
  await phone.page.clock.fastForward(15_000);
  await phone.sees('This is taking too long. Try again');
  await phone.tap('Try again');
  await phone.sees('Sala Ipê');
});

test('chat catches up after a drop, keeps a failed send to retry, and pages its history', async ({
  newPhone,
  host,
  guest,
}) => {
  const thread = await guest.post('/threads', { spaceId: (await host.publish()).id });
  const hostEnd = await connect(host);
  for (let index = 1; index <= 55; index++) hostEnd.say(thread.id, `old ${index}`);
  await expect.poll(() => hostEnd.bodies().length).toBe(55);

  const phone = await newPhone(guest);
  const line = { cut: false, socket: null };
  await phone.page.routeWebSocket(/\/ws/, (socket) =>
    line.cut ? socket.close() : (line.socket = socket).connectToServer(),
  );
  await phone.open('/inbox');
  await phone.tap(/^Helena Prado.*old 55 55$/, 'link');
  await expect(phone.text('old 55')).toBeInViewport();
  await expect.poll(() => guest.get('/me/unread')).toEqual({ count: 0 });

  line.cut = true;
  await line.socket.close();
  hostEnd.say(thread.id, 'new <b>1</b>');
  hostEnd.say(thread.id, 'new 2');
  await phone.fill({ Message: 'new 3' });
  await phone.tap('Send');
  await phone.sees('Not sent. Tap to retry');
  line.cut = false;
  await phone.sees('new 2');
  expect(hostEnd.bodies()).not.toContain('new 3');
  await phone.tap(/Not sent/);
  await expect.poll(() => hostEnd.bodies().slice(55)).toEqual(['new <b>1</b>', 'new 2', 'new 3']);
  const fromTheTop = () =>
    phone
      .text(/^new /)
      .evaluateAll((all) =>
        all
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((element) => element.textContent),
      );
  await expect.poll(fromTheTop).toEqual(['new <b>1</b>', 'new 2', 'new 3']);
  await expect(phone.text('new 3')).toBeInViewport();

  await phone.tap('Earlier messages');
  await expect(async () => {
    await phone.page.mouse.wheel(0, -5000);
    await expect(phone.text('old 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
