import { afterEach, describe, expect, test, vi } from 'vitest';
import { TEST_CARDS } from '../../dev/server/test-cards';
import { MANAUS, at, refusal } from '../../test/support/client';
import { useWorld } from './world';

const world = useWorld();
const hold = async (space, fields) =>
  world.guest.book(await world.host.publish(space), at('10:00'), fields);
const minutesIn = (minutes) => `2027-02-22T12:${minutes}:00Z`;
afterEach(() => vi.restoreAllMocks());

test('the quote, the charge and the refund are one amount', async () => {
  const { guest } = world;
  const space = await world.host.publish({ priceHour: 4995 });
  const quote = await guest.get(`/spaces/${space.id}/quote`, {
    unit: 'hour',
    start: at('09:00'),
    quantity: 3,
  });
  expect(quote).toMatchObject({
    subtotal: 14985,
    fee: 1499,
    total: 16484,
    freeCancellationUntil: '2027-03-01T09:00',
  });
  const booking = await guest.bookAndPay(space, quote.start, {
    quantity: 3,
    expectedTotal: quote.total,
    expectedEnd: quote.end,
  });
  expect((await guest.act(booking, 'cancel')).refundAmount).toBe(16484);
  expect(await guest.ledger(booking.paymentIntentId)).toEqual({ charged: 16484, refunded: 16484 });
});

test('the server believes the gateway, and a decline or failure can be retried on the one intent', async () => {
  const { guest } = world;
  const booking = await hold();
  const intents = await Promise.all([1, 2, 3].map(() => guest.act(booking, 'payment-intent')));
  expect(new Set(intents.map(({ id }) => id)).size).toBe(1);
  expect(await guest.confirm(intents[0])).toBe('failed');
  expect(await guest.confirm(await guest.charge(booking, TEST_CARDS.declined))).toBe('declined');
  expect(await guest.confirm(await guest.charge(booking, TEST_CARDS.failed))).toBe('failed');
  expect((await guest.reload(booking)).status).toBe('awaiting_payment');

  await guest.charge(booking);
  expect(await Promise.all(intents.map(guest.confirm))).toEqual([
    'succeeded',
    'succeeded',
    'succeeded',
  ]);
  expect(await guest.messages(booking.threadId)).toHaveLength(2);
  expect(await guest.ledger(intents[0].id)).toEqual({ charged: 5500, refunded: 0 });
});

test('with no gateway, paying says so and nothing is approved', async () => {
  const booking = await hold();
  vi.spyOn(world.context, 'gateway', 'get').mockReturnValue(null);
  expect(await refusal(world.guest.act(booking, 'payment-intent'))).toMatchObject({
    status: 503,
    code: 'payments_not_set_up',
  });
  expect(await world.guest.reload(booking)).toMatchObject({
    status: 'awaiting_payment',
    paymentIntentId: null,
  });
});

describe('an overdue hold', () => {
  test('blocks nobody, and a late charge on it is not kept', async () => {
    const { guest } = world;
    const first = await hold();
    const intent = await guest.act(first, 'payment-intent');
    const rival = await world.visitor.signUp();
    world.clock.heldAt = new Date(minutesIn(16));
    const second = await rival.bookAndPay({ id: first.spaceId }, first.start);

    world.clock.heldAt = new Date(minutesIn(20));
    await guest.post(`/dev/payments/${intent.id}/card`, { number: TEST_CARDS.charged });
    expect((await refusal(guest.confirm(intent))).code).toBe('invalid_transition');
    expect([(await guest.reload(first)).status, (await rival.reload(second)).status]).toEqual([
      'expired',
      'confirmed',
    ]);
    const { charged, refunded } = await guest.ledger(intent.id);
    expect(charged).toBe(refunded);
  });

  test('charged in minute 14, with the confirm lost, is confirmed by the sweep', async () => {
    const booking = await hold();
    await world.guest.setClock(minutesIn(14));
    const intent = await world.guest.charge(booking);
    await world.guest.setClock(minutesIn(16));
    expect((await world.guest.reload(booking)).status).toBe('confirmed');
    expect(await world.guest.ledger(intent.id)).toEqual({ charged: 5500, refunded: 0 });
  });

  test('charged after its deadline is refunded once', async () => {
    const booking = await hold();
    const intent = await world.guest.charge(booking);
    await world.query('update test_gateway.intents set charged_at = $1 where id = $2', [
      minutesIn(15),
      intent.id,
    ]);
    await world.guest.setClock(minutesIn(16));
    expect(await world.guest.ledger(intent.id)).toEqual({ charged: 5500, refunded: 5500 });
    expect(await world.guest.reload(booking)).toMatchObject({
      status: 'expired',
      refundAmount: 5500,
    });
  });

  test("waits for a gateway that is down, and isn't expired over a charge made in time", async () => {
    const booking = await hold();
    await world.guest.charge(booking);
    const outage = vi.spyOn(world.gateway, 'check').mockRejectedValue(new Error('down'));
    await world.guest.setClock(minutesIn(16));
    outage.mockRestore();
    await world.guest.setClock(minutesIn(17));
    expect((await world.guest.reload(booking)).status).toBe('confirmed');
  });

  test('that was never charged has its intent voided', async () => {
    const intent = await world.guest.act(await hold(), 'payment-intent');
    await world.guest.setClock(minutesIn(15));
    expect(
      await world.guest.post(`/dev/payments/${intent.id}/card`, { number: TEST_CARDS.charged }),
    ).toEqual({ state: 'voided' });
  });
});

describe('cancelling', () => {
  test.each([
    ['2027-03-01T14:00:00Z', 11000],
    ['2027-03-01T14:00:01Z', 0],
  ])('in Manaus at %s refunds %i', async (now, refund) => {
    const booking = await world.guest.pay(await hold(MANAUS, { quantity: 2 }));
    await world.guest.setClock(now);
    expect(await world.guest.get(`/bookings/${booking.id}/cancellation`)).toEqual({
      count: 1,
      paid: 11000,
      refund,
    });
    await world.guest.act(booking, 'cancel', { expectedRefund: refund });
    expect((await world.guest.ledger(booking.paymentIntentId)).refunded).toBe(refund);
  });

  test('changes nothing if the refund is no longer the one shown', async () => {
    const booking = await world.guest.pay(await hold());
    await world.guest.setClock('2027-03-02T00:00:00Z');
    expect(
      await refusal(world.guest.act(booking, 'cancel', { expectedRefund: 5500 })),
    ).toMatchObject({ code: 'price_changed', refund: 0 });
    expect((await world.guest.reload(booking)).status).toBe('confirmed');
  });

  test('by the host takes a reason and always refunds in full, until the start', async () => {
    const { host, guest } = world;
    const [booking, started] = [await guest.pay(await hold()), await guest.pay(await hold())];
    await host.setClock('2027-03-02T12:59:00Z');
    expect((await refusal(host.act(booking, 'cancel'))).fields).toHaveProperty('reason');
    expect(await host.act(booking, 'cancel', { reason: 'Flood' })).toMatchObject({
      refundAmount: 5500,
      cancelReason: 'Flood',
      earned: 0,
    });
    await host.setClock('2027-03-02T13:00:00Z');
    expect((await refusal(guest.act(started, 'cancel'))).code).toBe('invalid_transition');
  });

  test('three times at once makes one change, one refund and one message', async () => {
    const { guest } = world;
    const booking = await guest.pay(await hold());
    const results = await Promise.allSettled([1, 2, 3].map(() => guest.act(booking, 'cancel')));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect((await guest.ledger(booking.paymentIntentId)).refunded).toBe(5500);
    expect(
      (await guest.messages(booking.threadId)).filter(({ update }) => update.step === 'cancel'),
    ).toHaveLength(1);
  });

  test('a hold that a charge reached first refunds it', async () => {
    const booking = await hold();
    const intent = await world.guest.charge(booking);
    await world.guest.act(booking, 'cancel');
    await expect
      .poll(() => world.guest.ledger(intent.id))
      .toEqual({ charged: 5500, refunded: 5500 });
  });

  test('leaves a refund owed when its reply is lost, and retrying it pays once', async () => {
    const booking = await world.guest.pay(await hold());
    const refund = world.gateway.refund.bind(world.gateway);
    const outage = vi
      .spyOn(world.gateway, 'refund')
      .mockImplementation((owed) => refund(owed).then(() => Promise.reject(new Error('lost'))));
    const owed = () =>
      world.query('select amount from refunds where booking_id = $1 and made_at is null', [
        booking.id,
      ]);
    await world.guest.act(booking, 'cancel');
    await expect.poll(() => outage.mock.calls.length).toBeGreaterThan(0);
    expect(await owed()).toEqual([{ amount: 5500 }]);
    outage.mockRestore();
    await world.guest.setClock(minutesIn(10));
    expect([await owed(), (await world.guest.ledger(booking.paymentIntentId)).refunded]).toEqual([
      [],
      5500,
    ]);
  });
});
