import { distanceKm } from '@saleta/core/geo';
import { addDays, clockOfMinutes, isoOf } from '@saleta/core/time/calendar';
import { readInstant } from '@saleta/core/time/zone';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateNear, periods, scheduleNear, units } from '../../packages/core/tests/arbitraries';
import { MANAUS, at, refusal } from '../../test/support/client';
import { useWorld } from './world';

const world = useWorld();

async function everyPage(query) {
  const found = [];
  for (let cursor; cursor !== null;) {
    const page = await world.visitor.get('/spaces', { ...query, cursor });
    found.push(...page.items);
    cursor = page.nextCursor;
  }
  return found;
}

test('results come nearest first, within the radius, with none lost or repeated between pages', async () => {
  const centre = { lat: -25.43, lng: -49.27 };
  const offsets = [0, 0, 0, 0, 0.001, -0.004, 0.007, 0.02, -0.03, 0.05, 0.2, -0.6];
  const spaces = await Promise.all(
    offsets.map((offset, index) =>
      world.host.publish({
        lat: centre.lat + offset,
        lng: centre.lng - offset,
        specialty: index % 2 ? 'studio' : 'other',
        priceDay: index < 3 ? 100 : null,
      }),
    ),
  );
  await world.host.post('/spaces', { title: 'A draft', ...centre });
  const expected = (km) =>
    spaces
      .filter((space) => distanceKm(centre, space) <= km)
      .sort((a, b) => distanceKm(centre, a) - distanceKm(centre, b) || (a.id < b.id ? -1 : 1));
  const ids = (list) => list.map(({ id }) => id);

  expect(ids(await everyPage({ ...centre, limit: 3 }))).toEqual(ids(expected(10)));
  expect(ids(await everyPage({ ...centre, limit: 2, radius: 50, specialty: 'other' }))).toEqual(
    ids(expected(50).filter(({ specialty }) => specialty === 'other')),
  );
  expect(await everyPage({ ...centre, unit: 'day' })).toHaveLength(3);
  expect((await everyPage({ ...centre, radius: 50 })).at(-1).distanceKm).toBeCloseTo(
    distanceKm(centre, spaces[10]),
    6,
  );
});

test('a time with no offset is local to the centre, and cards carry its total', async () => {
  const space = await world.host.publish(MANAUS);
  await world.guest.book(space, at('09:00'));
  expect(await everyPage({ ...MANAUS, from: at('10:00'), to: at('11:00') })).toEqual([]);
  expect(await everyPage({ ...MANAUS, from: at('10:30'), to: at('11:30') })).toMatchObject([
    { id: space.id, slot: { start: '2027-03-02T14:30:00.000Z', total: 5500 } },
  ]);
  expect(
    await everyPage({ ...MANAUS, from: at('14:00'), to: at('17:00'), quantity: 3 }),
  ).toMatchObject([{ slot: { total: 16500 } }]);
});

test.each([
  { radius: 51 },
  { radius: 0.5 },
  { lat: '' },
  { from: at('10:00') },
  { from: at('10:00'), to: at('09:00') },
  { from: at('10:00'), to: at('10:00', '2027-06-01') },
  { cursor: 'nonsense' },
])('%j is refused', async (query) => {
  expect((await refusal(world.visitor.get('/spaces', { ...MANAUS, ...query }))).status).toBe(400);
});

test.each([
  ['a holiday in Recife', { lat: -8.05, lng: -34.9 }, '2027-03-26'],
  ['a clock change in New York', { lat: 40.71, lng: -74 }, '2027-03-14'],
])('picker, calendar, search, quote and booking agree around %s', async (_name, centre, around) => {
  const { host, guest, visitor } = world;
  const time = fc
    .tuple(dateNear(around), fc.noBias(fc.nat(1439)))
    .map(([date, minute]) => `${date}T${clockOfMinutes(minute)}Z`);
  const later = (iso, minutes) => new Date(Date.parse(iso) + minutes * 60_000).toISOString();
  const setups = fc.sample(
    fc.record({
      schedule: scheduleNear(around),
      override: fc.record({ date: dateNear(around), periods }),
      blockAt: time,
      blockMinutes: fc.integer({ min: 1, max: 900 }),
      unit: units,
    }),
    14,
  );

  const spaces = [];
  let booked = 0;
  for (const [index, { schedule, override, blockAt, blockMinutes, unit }] of setups.entries()) {
    const space = await host.publish({
      ...schedule,
      lat: centre.lat + index / 500,
      lng: centre.lng,
      ...(index % 5 === 4 && { timezone: 'Asia/Kathmandu' }),
    });
    spaces.push(space);
    if (index % 3 === 0) await host.put(`/spaces/${space.id}/overrides/${override.date}`, override);
    await host.post(`/spaces/${space.id}/blocks`, {
      start: blockAt,
      end: later(blockAt, blockMinutes),
    });

    const date = addDays(around, (index % 3) - 1);
    const slots = await visitor.slots(space, { date, unit });
    const free = slots.filter((slot) => slot.available);
    const { days } = await visitor.get(`/spaces/${space.id}/calendar`, { month: '2027-03', unit });
    const day = days.find((entry) => entry.date === date);
    expect([day.freeSlots, day.fromTotal ?? Infinity]).toEqual([
      free.length,
      Math.min(...free.map(({ total }) => total)),
    ]);

    const choiceOf = ({ start, quantity, shiftName }) => ({ unit, start, quantity, shiftName });
    const quoteOf = (slot) => visitor.get(`/spaces/${space.id}/quote`, choiceOf(slot));
    for (const slot of free) expect(await quoteOf(slot)).toMatchObject(slot);
    for (const slot of slots.filter((other) => !other.available)) {
      expect([
        (await refusal(quoteOf(slot))).code,
        (await refusal(guest.book(space, slot.start, choiceOf(slot)))).code,
      ]).toEqual(['slot_taken', 'slot_taken']);
    }
    const chosen = free[index % free.length];
    if (chosen)
      booked +=
        (
          await guest.bookAndPay(space, chosen.start, {
            ...choiceOf(chosen),
            expectedTotal: chosen.total,
            expectedEnd: chosen.end,
          })
        ).status === 'confirmed';
  }
  expect(booked).toBeGreaterThan(1);

  const offers = new Map();
  function freeSlots(space, unit, quantity) {
    const key = [space.id, unit, unit === 'hour' && quantity].join();
    if (!offers.has(key))
      offers.set(
        key,
        Promise.all(
          [-2, -1, 0, 1, 2, 3].map((days) =>
            visitor.slots(space, { date: addDays(around, days), unit, quantity }),
          ),
        ),
      );
    return offers.get(key).then((days) => days.flat().filter((slot) => slot.available));
  }

  let matches = 0;
  const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
  const onGrid = time.map((iso) => iso.replace(/\d\dZ/, '00Z'));
  const midnight = dateNear(around).map((date) =>
    isoOf(readInstant(spaces[0].timezone, `${date}T00:00`)),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(time, onGrid, midnight),
      fc.constantFrom(60, 120, 180, 400, 900, 1440),
      optional(units),
      optional(fc.integer({ min: 1, max: 3 })),
      async (from, minutes, unit, quantity) => {
        const to = later(from, minutes);
        const expected = [];
        for (const space of spaces) {
          const slots = (
            await Promise.all(
              (unit ? [unit] : ['hour', 'shift', 'day']).map((each) =>
                freeSlots(space, each, quantity),
              ),
            )
          ).flat();
          if (slots.some((slot) => slot.start >= later(from, 0) && slot.end <= to))
            expected.push(space.id);
        }
        expect(
          (await everyPage({ ...centre, from, to, unit, quantity, limit: 4 })).map(({ id }) => id),
        ).toEqual(expected);
        matches += expected.length;
      },
    ),
    { numRuns: 400 },
  );
  expect(matches).toBeGreaterThan(150);
});
