import { describe, expect, test } from 'vitest';
import { SHIFTS, at, refusal } from '../../test/support/client';
import { useWorld } from './world';

const world = useWorld();
const outcomes = async (calls) =>
  (await Promise.allSettled(calls))
    .map(({ reason }) => (reason ? `${reason.reply?.status} ${reason.reply?.code}` : 'ok'))
    .sort();

test('cleaning is enforced by the server, which offers the nearest free times', async () => {
  const { host, guest } = world;
  const space = await host.publish();
  await guest.book(space, at('14:00'));
  for (const time of ['13:00', '15:00', '17:00', '07:00'])
    expect(await refusal(guest.book(space, at(time)))).toMatchObject({
      status: 409,
      code: 'slot_taken',
      message: 'That time was just taken',
    });
  expect(
    (await refusal(guest.book(space, at('14:00')))).alternatives.map((slot) => slot.localTime),
  ).toEqual(['12:00', '12:30', '15:30', '16:00']);
  expect(await outcomes(['12:30', '15:30'].map((time) => guest.book(space, at(time))))).toEqual([
    'ok',
    'ok',
  ]);
});

describe('races', () => {
  test('two guests post 09:00 and 10:00 at once, and one gets it', async () => {
    const space = await world.host.publish();
    const other = await world.visitor.signUp();
    expect(
      await outcomes([world.guest.book(space, at('09:00')), other.book(space, at('10:00'))]),
    ).toEqual(['409 slot_taken', 'ok']);
  });

  test('200 requests for overlapping times give one booking and 199 clean 409s', async () => {
    const space = await world.host.publish();
    const guests = await Promise.all(Array.from({ length: 40 }, () => world.visitor.signUp()));
    const results = await outcomes(
      Array.from({ length: 200 }, (_, index) =>
        guests[index % 40].book(space, at(['09:00', '09:30', '10:00'][index % 3])),
      ),
    );
    expect(results).toEqual([...Array(199).fill('409 slot_taken'), 'ok']);
  });

  test('the database refuses an overlap by itself', async () => {
    const space = await world.host.publish();
    const [first, second] = [
      await world.guest.book(space, at('09:00')),
      await world.guest.book(space, at('14:00')),
    ];
    await expect(
      world.query('update bookings set start = $1 where id = $2', [first.end, second.id]),
    ).rejects.toMatchObject({ code: '23P01' });
  });

  test("a repeated Idempotency-Key gives the guest's first booking", async () => {
    const space = await world.host.publish();
    const key = { 'idempotency-key': 'once' };
    const repeats = await Promise.all(
      [1, 2, 3].map(() => world.guest.book(space, at('09:00'), {}, key)),
    );
    expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
    expect((await (await world.visitor.signUp()).book(space, at('14:00'), {}, key)).id).not.toBe(
      repeats[0].id,
    );
  });
});

test.each([
  [{ start: at('09:15') }, 400, 'invalid_input'],
  [{ start: at('09:00:30') }, 400, 'invalid_input'],
  [{ quantity: 13 }, 400, 'invalid_input'],
  [{ quantity: 5 }, 400, 'invalid_input'],
  [{ unit: 'day' }, 400, 'invalid_input'],
  [{ contractVersion: undefined }, 400, 'invalid_input'],
  [{ termsVersion: '0.9' }, 409, 'legal_outdated'],
  [{ expectedTotal: 5000 }, 409, 'price_changed'],
  [{ expectedEnd: at('11:00') }, 409, 'price_changed'],
  [{ start: at('09:30', '2027-02-22') }, 409, 'slot_taken'],
  [{ start: at('09:00', '2027-08-23') }, 409, 'slot_taken'],
])('%j gets %i %s and books nothing', async (fields, status, code) => {
  const space = await world.host.publish({ maxHours: 4 });
  expect(await refusal(world.guest.book(space, at('09:00'), fields))).toMatchObject({
    status,
    code,
  });
  expect(await world.guest.list('/bookings')).toEqual([]);
});

test("hosts can't book their own space", async () => {
  expect(await refusal(world.host.book(await world.host.publish(), at('09:00')))).toMatchObject({
    status: 403,
    code: 'own_space',
  });
});

test('two shifts with one start must be told apart by name', async () => {
  const space = await world.host.publish({
    priceShift: 15000,
    shifts: [...SHIFTS, { name: 'Long morning', start: '08:00', end: '14:00' }],
  });
  expect(
    (await refusal(world.guest.book(space, at('08:00'), { unit: 'shift' }))).fields,
  ).toHaveProperty('shiftName');
  expect(
    (await world.guest.book(space, at('08:00'), { unit: 'shift', shiftName: 'Long morning' }))
      .localEndTime,
  ).toBe('14:00');
});

test('a booking keeps its prices, times, cleaning, address and zone', async () => {
  const { host, guest } = world;
  const space = await host.publish();
  const booking = await guest.bookAndPay(space, at('09:00'));
  await host.patch(`/spaces/${space.id}`, {
    priceHour: 9900,
    cleaningMinutes: 0,
    address: 'Elsewhere',
    timezone: 'America/Manaus',
  });
  expect(await guest.reload(booking)).toEqual(booking);
});

test('a guest holds at most ten unpaid bookings, even in parallel', async () => {
  const space = await world.host.publish({ cleaningMinutes: 0 });
  const starts = ['2027-03-02', '2027-03-03'].flatMap((date) =>
    [10, 11, 12, 13, 14, 15].map((hour) => at(`${hour}:00`, date)),
  );
  expect(await outcomes(starts.map((start) => world.guest.book(space, start)))).toEqual([
    '409 too_many_holds',
    '409 too_many_holds',
    ...Array(10).fill('ok'),
  ]);
});

describe('a request', () => {
  const request = async (time = '11:00') =>
    world.guest.book(await world.host.publish({ instantBook: false }), at(time));

  test('is accepted by the host alone, then paid, then completed, with a message for each step', async () => {
    const { host, guest } = world;
    const booking = await request();
    expect((await refusal(guest.act(booking, 'accept'))).status).toBe(403);
    expect((await refusal(guest.act(booking, 'payment-intent'))).code).toBe('invalid_transition');
    expect(await host.act(booking, 'accept')).toMatchObject({
      status: 'awaiting_payment',
      secondsLeft: 900,
    });
    await guest.pay(booking);
    await guest.setClock('2027-03-02T15:00:00Z');
    expect((await guest.reload(booking)).timeline.map(({ status }) => status)).toEqual([
      'pending',
      'awaiting_payment',
      'confirmed',
      'completed',
    ]);
    expect(await guest.messages(booking.threadId)).toMatchObject(
      Array(4).fill({ senderId: 'system', bookingId: booking.id }),
    );
  });

  test('is declined only with a reason, which frees the time', async () => {
    const booking = await request();
    expect((await refusal(world.host.act(booking, 'decline', { reason: '  ' }))).status).toBe(400);
    expect(await world.host.act(booking, 'decline', { reason: 'Painting' })).toMatchObject({
      status: 'declined',
      cancelReason: 'Painting',
    });
    expect(await world.guest.freeTimes({ id: booking.spaceId })).toHaveLength(18);
  });

  test('expires after 24 hours', async () => {
    const booking = await request();
    await world.guest.setClock('2027-02-23T11:59:59Z');
    expect((await world.guest.reload(booking)).status).toBe('pending');
    await world.guest.setClock('2027-02-23T12:00:00Z');
    expect((await world.guest.reload(booking)).timeline.at(-1).status).toBe('expired');
  });

  test("made at 09:00 for 11:00 can't be accepted from 10:45, even before the sweep", async () => {
    world.clock.heldAt = new Date('2027-03-02T12:00:00Z');
    const booking = await request();
    expect(booking.expiresAt).toBe('2027-03-02T13:45:00.000Z');
    for (const now of ['2027-03-02T13:45:00Z', '2027-03-02T14:05:00Z']) {
      world.clock.heldAt = new Date(now);
      expect(await refusal(world.host.act(booking, 'accept'))).toMatchObject({
        status: 409,
        code: 'invalid_transition',
      });
    }
  });
});

test('each booking is in exactly one tab, by the clock, and lists are paged', async () => {
  const { host, guest } = world;
  const space = await host.publish({ cleaningMinutes: 0 });
  const [past, running, later] = [
    await guest.bookAndPay(space, at('08:00')),
    await guest.bookAndPay(space, at('09:00')),
    await guest.bookAndPay(space, at('12:00')),
  ];
  const expired = await guest.book(space, at('14:00'));
  world.clock.heldAt = new Date('2027-03-02T12:30:00Z');
  const held = await guest.book(space, at('16:00'));
  const ids = async (tab) => (await guest.list('/bookings', { tab })).map(({ id }) => id);
  expect(await Promise.all(['upcoming', 'pending', 'past', 'cancelled'].map(ids))).toEqual([
    [running.id, later.id],
    [held.id],
    [past.id],
    [expired.id],
  ]);

  const first = await host.get('/bookings', { role: 'host', limit: 3 });
  const second = await host.get('/bookings', { role: 'host', limit: 3, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ localTime }) => localTime)).toEqual([
    '16:00',
    '14:00',
    '12:00',
    '09:00',
    '08:00',
  ]);
  expect(second.nextCursor).toBeNull();
});
