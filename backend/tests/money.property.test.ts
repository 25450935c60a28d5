import { addDays } from '@saleta/core/time/calendar';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { NOW, at, weekly } from '../../test/support/client';
import { useWorld } from './world';

const world = useWorld();
const MONTHS = [
  '2027-02',
  '2027-03',
  '2027-04',
  '2027-05',
  '2027-06',
  '2027-07',
  '2027-08',
  '2027-09',
];
const sum = (items, figure) => items.reduce((total, item) => total + figure(item), 0);

const which = fc.nat(50);
const action = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('book'),
      space: fc.nat(1),
      days: fc.nat(3),
      hour: fc.integer({ min: 10, max: 19 }),
      quantity: fc.integer({ min: 1, max: 3 }),
      dates: fc.constantFrom(1, 1, 3),
      payNow: fc.boolean(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constantFrom('accept', 'decline', 'pay', 'charge'), which }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('cancel'),
      which,
      by: fc.constantFrom('guest', 'guest', 'host'),
      scope: fc.constantFrom('one', 'following'),
    }),
  },
  fc.record({ kind: fc.constant('wait'), minutes: fc.constantFrom(14, 16, 900, 1500, 9000) }),
);

test("charges less refunds, made or owed, equal the host's earnings plus fees, to the cent", async () => {
  // A third of refunds never go through, and so stay owed.
  const refund = world.gateway.refund.bind(world.gateway);
  vi.spyOn(world.gateway, 'refund').mockImplementation((owed) =>
    owed.amount % 3 === 0 ? Promise.reject(new Error('down')) : refund(owed),
  );
  const seen = { charged: 0, refunded: 0, owed: 0, earned: 0, series: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.array(action, { minLength: 10, maxLength: 20 }),
      fc.integer({ min: 101, max: 9999 }),
      async (actions, priceHour) => {
        world.clock.heldAt = new Date(NOW);
        const [host, guest] = await Promise.all([world.visitor.signUp(), world.visitor.signUp()]);
        const settings = {
          priceHour,
          openingHours: weekly('08:00', '24:00', [0, 1, 2, 3, 4, 5, 6]),
          longBookingDiscount: { fromHours: 2, percent: 7 },
        };
        const spaces = [
          await host.publish(settings),
          await host.publish({ ...settings, instantBook: false }),
        ];
        const made = [];

        const steps = {
          async book({ space, days, hour, quantity, dates, payNow }) {
            const starts = Array.from({ length: dates }, (_, week) =>
              at(`${hour}:00`, addDays(world.clock.now().toISOString(), days + week * 7)),
            );
            const held =
              dates > 1
                ? (await guest.bookSeries(spaces[space], starts, { quantity })).bookings
                : [await guest.book(spaces[space], starts[0], { quantity })];
            made.push(...held);
            if (payNow && space === 1) await host.act(held[0], 'accept');
            if (payNow) await guest.pay(held[0]);
          },
          accept: (_, booking) => host.act(booking, 'accept'),
          decline: (_, booking) => host.act(booking, 'decline', { reason: 'No' }),
          pay: (_, booking) => guest.pay(booking),
          charge: (_, booking) => guest.charge(booking),
          cancel: ({ by, scope }, booking) =>
            ({ guest, host })[by].act(booking, 'cancel', { scope, reason: 'Plans changed' }),
          wait: ({ minutes }) =>
            guest.setClock(new Date(world.clock.now().getTime() + minutes * 60_000).toISOString()),
        };
        for (const step of [...actions, { kind: 'wait', minutes: 16 }]) {
          if (step.which !== undefined && made.length === 0) continue;
          await steps[step.kind](step, made[step.which % made.length]).catch((error) =>
            expect(error.reply?.status, error.message).toBe(409),
          );
        }

        const bookings = await guest.list('/bookings', { limit: 100 });
        const ledgers = await Promise.all(
          [...new Set(bookings.map(({ paymentIntentId }) => paymentIntentId))]
            .filter(Boolean)
            .map(guest.ledger),
        );
        const [{ owed }] = await world.query(
          'select coalesce(sum(amount), 0)::int as owed from refunds where made_at is null and booking_id = any($1)',
          [bookings.map(({ id }) => id)],
        );
        const months = await Promise.all(
          MONTHS.map((month) => host.get('/me/earnings', { month })),
        );
        const [charged, refunded, earned] = [
          sum(ledgers, (it) => it.charged),
          sum(ledgers, (it) => it.refunded),
          sum(months, (it) => it.earned),
        ];
        const fees = sum(bookings, (booking) =>
          booking.paidAt && !booking.refundAmount ? booking.fee : 0,
        );

        expect(charged - refunded - owed).toBe(earned + sum(months, (it) => it.upcoming) + fees);
        expect(ledgers.filter((ledger) => ledger.refunded > ledger.charged)).toEqual([]);
        expect(months[0].balance).toBe(earned);
        const rows = parse(await host.get('/me/statement.csv', { month: MONTHS[0] }), {
          delimiter: ';',
          columns: true,
        });
        expect(sum(rows, (row) => Number(row['Earned (R$)'].replace(',', '')))).toBe(
          months[0].earned,
        );
        for (const [key, value] of Object.entries({
          charged,
          refunded,
          owed,
          earned,
          series: sum(bookings, (it) => Boolean(it.seriesId && it.paidAt)),
        }))
          seen[key] += value;
      },
    ),
    { numRuns: 30 },
  );
  expect(
    Object.values(seen).every((value) => value > 0),
    JSON.stringify(seen),
  ).toBe(true);
});
