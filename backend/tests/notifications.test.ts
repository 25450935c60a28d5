import { afterEach, expect, test, vi } from 'vitest';
import { PASSWORD, at } from '../../test/support/client';
import { connect } from '../../test/support/socket';
import { useWorld } from './world';

const world = useWorld();
const headlines = (items) =>
  items.map((item) => (item.subject ?? item.title).split(' · ')[0]).sort();
const bookingMails = async (user) =>
  headlines(await user.mails()).filter((subject) => !subject.includes('Saleta'));
afterEach(() => vi.restoreAllMocks());

async function requestAcceptPayCancel() {
  const booking = await world.guest.book(
    await world.host.publish({ instantBook: false }),
    at('09:00'),
  );
  await world.host.act(booking, 'accept');
  await world.guest.pay(booking);
  return world.guest.act(booking, 'cancel');
}

test('each step is pushed and mailed to whoever should hear of it', async () => {
  const [host, guest] = [await world.host.verified(), await world.guest.verified()];
  const [hostPushes, guestPushes] = [await host.phone(), await guest.phone()];
  const booking = await requestAcceptPayCancel();
  expect(headlines(await hostPushes())).toEqual([
    'Booking cancelled by the guest',
    'Booking confirmed',
    'Booking requested',
  ]);
  expect(headlines(await guestPushes())).toEqual(['Booking confirmed', 'Request accepted']);
  expect((await guestPushes())[0].url).toBe(`/bookings/${booking.id}`);
  expect(await bookingMails(host)).toEqual([
    'Booking cancelled by the guest',
    'Booking confirmed',
    'Booking requested',
  ]);
  expect(await bookingMails(guest)).toEqual([
    'Booking cancelled by the guest',
    'Booking confirmed',
    'Request accepted',
  ]);
});

test('settings are honoured, booking mail waits for a proved address, and security notices always go', async () => {
  const { guest } = world;
  const host = await world.host.verified();
  const off = { push: false, email: false };
  const pushes = await host.phone();
  await host.patch('/me', { notifications: { bookings: off, messages: off, reminders: off } });
  await requestAcceptPayCancel();
  expect([await pushes(), await bookingMails(host), await bookingMails(guest)]).toEqual([
    [],
    [],
    [],
  ]);
  await host.post('/me/password', { currentPassword: PASSWORD, newPassword: 'something else' });
  expect(headlines(await host.mails())).toContain('Your Saleta password was changed');
});

test('every message is pushed, and a conversation is mailed once', async () => {
  const host = await world.host.verified();
  const pushes = await host.phone();
  const thread = await world.guest.post('/threads', { spaceId: (await host.publish()).id });
  const end = await connect(world.guest);
  for (const body of ['Oi', 'Tem vaga?']) end.say(thread.id, body);
  await expect.poll(async () => (await pushes()).length).toBe(2);
  expect((await pushes())[0]).toMatchObject({
    title: 'Gabriel · Sala Ipê',
    url: `/threads/${thread.id}`,
  });
  expect(await bookingMails(host)).toEqual(['Gabriel']);
});

test('a confirmed booking gets one reminder, and a cancelled one none', async () => {
  const { host, guest } = world;
  const space = await host.publish({ cleaningMinutes: 0 });
  await guest.bookAndPay(space, at('10:00'));
  await guest.act(await guest.bookAndPay(space, at('09:00')), 'cancel');
  const pushes = await guest.phone();
  const reminders = async () =>
    headlines(await pushes()).filter((title) => title.startsWith('Reminder'));
  await guest.setClock('2027-03-02T10:59:00Z');
  expect(await reminders()).toEqual([]);
  await Promise.all(['2027-03-02T11:00:00Z', '2027-03-02T11:01:00Z'].map(guest.setClock));
  expect(await reminders()).toEqual(['Reminder: your booking starts at 10:00']);
});

test('a token follows whoever signed in last, and stops with that sign-in', async () => {
  const { host, guest } = world;
  const space = await host.publish({ instantBook: false });
  await host.phone('shared-phone');
  const borrower = await guest.signIn();
  const pushes = await borrower.phone('shared-phone');
  const [first, second] = [
    await guest.book(space, at('09:00')),
    await guest.book(space, at('14:00')),
  ];
  await host.act(first, 'accept');
  expect(headlines(await pushes())).toEqual(['Request accepted']);
  await borrower.post('/auth/signout');
  await host.act(second, 'accept');
  expect(await pushes()).toHaveLength(1);
});

test('a mail and push outage fails no booking, and both are sent once it ends', async () => {
  const host = await world.host.verified();
  const pushes = await host.phone();
  const outages = [world.outbox.mailer, world.outbox.pusher].map((service) =>
    vi.spyOn(service, 'send').mockRejectedValue(new Error('down')),
  );
  expect(
    (await world.guest.book(await host.publish({ instantBook: false }), at('09:00'))).status,
  ).toBe('pending');
  await expect.poll(() => outages.every((outage) => outage.mock.calls.length > 0)).toBe(true);
  vi.restoreAllMocks();
  await expect
    .poll(async () => [await bookingMails(host), headlines(await pushes())])
    .toEqual([['Booking requested'], ['Booking requested']]);
});
