import { addDays } from '@saleta/core/time/calendar';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { TUESDAY, at, refusal } from '../../test/support/client';
import { useWorld } from './world';

const world = useWorld();
const tuesdays = (count, time = '14:00') =>
  Array.from({ length: count }, (_, week) => at(time, addDays(TUESDAY, week * 7)));
const statusesOf = async (series) =>
  (await world.guest.get(`/series/${series.id}`)).bookings.map(({ status }) => status);

test('a preview prices each date, and says why others are left out', async () => {
  const { host, guest } = world;
  const space = await host.publish({
    closedOnHolidays: true,
    rates: [{ unit: 'hour', price: 4995, fromDate: '2027-05-05', toDate: '2027-05-05' }],
  });
  await guest.book(space, at('14:00', '2027-04-14'));
  await host.put(`/spaces/${space.id}/overrides/2027-04-28`, { periods: [] });
  const preview = (fields) =>
    world.visitor.post('/series/preview', {
      spaceId: space.id,
      unit: 'hour',
      quantity: 1,
      start: at('14:00', '2027-04-07'),
      everyWeeks: 1,
      count: 5,
      ...fields,
    });
  const { dates, total } = await preview();
  expect(dates.map((date) => date.reason ?? date.total)).toEqual([
    5500,
    'taken',
    'holiday',
    'closed',
    5495,
  ]);
  expect(total).toBe(10995);
  expect((await preview({ everyWeeks: 2, count: 11 })).dates.slice(-2)).toMatchObject([
    { date: '2027-08-11', available: true },
    { reason: 'too_far' },
  ]);
});

test('a series takes one acceptance and one payment, with one message and push a step', async () => {
  const { host, guest } = world;
  const [hostPushes, guestPushes] = [await host.phone(), await guest.phone()];
  const series = await guest.bookSeries(
    await host.publish({ instantBook: false, priceHour: 4995 }),
    tuesdays(4),
    { expectedTotal: 4 * 5495 },
  );
  await host.act(series.bookings[2], 'accept');
  const intents = await Promise.all(
    series.bookings.map((booking) => guest.act(booking, 'payment-intent')),
  );
  expect(intents).toEqual(Array(4).fill({ id: intents[0].id, amount: 21980 }));
  await guest.pay(series.bookings[3]);
  expect(await statusesOf(series)).toEqual(Array(4).fill('confirmed'));
  expect(
    (await guest.messages(series.bookings[0].threadId)).map(
      ({ update }) => `${update.step} ${update.count}`,
    ),
  ).toEqual(['request 4', 'accept 4', 'pay 4']);
  expect([(await hostPushes()).length, (await guestPushes()).length]).toEqual([2, 2]);
  expect(series.nextDate).toBe('2027-03-30');
});

test('a clash holds nothing and marks its date', async () => {
  const space = await world.host.publish();
  await (await world.visitor.signUp()).book(space, tuesdays(3)[2]);
  expect(await refusal(world.guest.bookSeries(space, tuesdays(3)))).toMatchObject({
    code: 'slot_taken',
    dates: [{ available: true }, { available: true }, { reason: 'taken' }],
  });
  expect(await world.guest.list('/bookings')).toEqual([]);
});

test('a series that races single bookings never leaves a part of itself', async () => {
  const rivals = await Promise.all([1, 2, 3].map(() => world.visitor.signUp()));
  for (let round = 0; round < 8; round++) {
    const [space, guest] = [await world.host.publish(), await world.visitor.signUp()];
    const calls = rivals.map(
      (rival, index) => () => rival.book(space, tuesdays(12, '14:30')[index * 4 + 3]),
    );
    calls.splice(round % 4, 0, () => guest.bookSeries(space, tuesdays(12)));
    await Promise.allSettled(calls.map((call) => call()));
    const held = await world.host.list('/bookings', { role: 'host', spaceId: space.id });
    expect([
      [12, 12],
      [0, 3],
    ]).toContainEqual([held.filter(({ seriesId }) => seriesId).length, held.length]);
  }
});

test.each([
  [[...tuesdays(2), tuesdays(1)[0]]],
  [[at('14:00'), at('15:00', '2027-03-09')]],
  [[at('14:00'), at('14:00', '2027-03-10')]],
])('%j is not a series', async (starts) => {
  expect(
    (await refusal(world.guest.bookSeries(await world.host.publish(), starts))).fields,
  ).toHaveProperty('starts');
});

test('a series counts as one hold, and a guest may hold two', async () => {
  const space = await world.host.publish();
  for (const time of ['08:00', '10:00']) await world.guest.bookSeries(space, tuesdays(12, time));
  expect((await refusal(world.guest.bookSeries(space, tuesdays(2)))).code).toBe('too_many_holds');
  expect((await world.guest.book(space, at('14:00'))).status).toBe('awaiting_payment');
});

test("an unpaid series is cancelled whole, and expires whole by its first date's deadline", async () => {
  const space = await world.host.publish({ instantBook: false });
  const cancelled = await world.guest.bookSeries(space, tuesdays(3));
  await world.guest.act(cancelled.bookings[1], 'cancel', { scope: 'one' });
  expect(await statusesOf(cancelled)).toEqual(Array(3).fill('cancelled'));

  await world.guest.setClock('2027-03-02T12:00:00Z');
  const expired = await world.guest.bookSeries(space, tuesdays(3));
  world.clock.heldAt = new Date('2027-03-02T16:45:00Z');
  await world.guest.book(space, tuesdays(3)[2]);
  expect(
    await world.query('select distinct status from bookings where series_id = $1', [expired.id]),
  ).toEqual([{ status: 'expired' }]);
});

test('a paid series is cancelled by date or from a date, each by the usual refund rule', async () => {
  const { host, guest } = world;
  const series = await guest.bookSeries(await host.publish(), tuesdays(5));
  const { paymentIntentId } = await guest.pay(series.bookings[0]);
  await guest.act(series.bookings[3], 'cancel');
  await guest.setClock('2027-03-09T12:00:00Z');
  expect(
    await guest.get(`/bookings/${series.bookings[1].id}/cancellation`, { scope: 'following' }),
  ).toEqual({ count: 3, paid: 16500, refund: 11000 });
  await guest.act(series.bookings[1], 'cancel', { scope: 'following', expectedRefund: 11000 });
  expect(await statusesOf(series)).toEqual(['completed', ...Array(4).fill('cancelled')]);
  expect(await guest.ledger(paymentIntentId)).toEqual({ charged: 27500, refunded: 16500 });
  expect(await host.get('/me/earnings')).toMatchObject({ earned: 10000, upcoming: 0 });
});

test('calendar files read back in another parser, awkward text included', async () => {
  const { host, guest } = world;
  const title = 'Sala; Ipê, "A\\B" END:VEVENT';
  const series = await guest.bookSeries(await host.publish({ title }), tuesdays(3));
  await guest.pay(series.bookings[0]);
  await guest.act(series.bookings[1], 'cancel');
  const eventsIn = async (path) =>
    new ICAL.Component(ICAL.parse(await guest.get(path)))
      .getAllSubcomponents('vevent')
      .map((part) => new ICAL.Event(part))
      .map((event) => ({
        id: event.uid,
        spaceTitle: event.summary,
        address: event.location,
        start: event.startDate.toJSDate().toISOString(),
        end: event.endDate.toJSDate().toISOString(),
      }));
  const inSeries = await eventsIn(`/series/${series.id}/calendar.ics`);
  expect(inSeries).toHaveLength(2);
  expect([series.bookings[0], series.bookings[2]]).toMatchObject(inSeries);
  expect(await eventsIn(`/bookings/${series.bookings[0].id}/calendar.ics`)).toEqual(
    inSeries.slice(0, 1),
  );
});
