import fc from 'fast-check';
import { expect, test } from 'vitest';
import { freeSlotInside, slotsAt } from '../src/availability/finders';
import { isFree } from '../src/availability/slots';
import { dateNear, periods, scheduleNear, units } from './arbitraries';
import { bookableByBruteForce } from './brute-force';
import { slotsOn } from './fixtures';

const PLACES = [
  ['America/Sao_Paulo', '2027-03-02'],
  ['America/Manaus', '2027-03-02'],
  ['America/Sao_Paulo', '2018-11-04'],
  ['America/Sao_Paulo', '2019-02-16'],
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['America/Havana', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Pacific/Chatham', '2027-09-26'],
  ['Asia/Kathmandu', '2027-03-02'],
  ['Pacific/Kiritimati', '2027-03-02'],
];

test.each(PLACES)('core agrees with brute force in %s around %s', (timezone, around) => {
  const midnight = Date.parse(around) / 60_000;
  const range = fc
    .tuple(fc.noBias(fc.integer({ min: -1440, max: 2880 })), fc.integer({ min: 1, max: 300 }))
    .map(([offset, length]) => ({ start: midnight + offset, end: midnight + offset + length }));
  const agendas = fc.record({
    space: scheduleNear(around).map((space) => ({ ...space, timezone })),
    away: fc
      .option(dateNear(around), { freq: 2 })
      .map((date) => (date ? [{ fromDate: date, toDate: date }] : [])),
    overrides: fc.array(fc.record({ date: dateNear(around), periods }), { maxLength: 1 }),
    isHoliday: dateNear(around).map((holiday) => (date) => date === holiday),
    bookings: fc.array(
      range.map((booking) => ({ ...booking, cleaningEnd: booking.end + 30 })),
      { maxLength: 3 },
    ),
    blocks: fc.array(range, { maxLength: 2 }),
  });
  const nows = fc
    .tuple(fc.constantFrom(0, 9, 9, 9, 180), fc.nat(86_400))
    .map(([days, seconds]) => new Date((midnight - days * 1440) * 60_000 + seconds * 1000));

  let offered = 0;
  fc.assert(
    fc.property(
      agendas,
      dateNear(around),
      units,
      fc.integer({ min: 1, max: 4 }),
      nows,
      (agenda, date, unit, quantity, now) => {
        const free = slotsOn(agenda, { date, unit, quantity, now })
          .map(({ slot }) => slot)
          .filter(isFree);
        expect(free.map(({ start, end, price }) => ({ start, end, total: price.total }))).toEqual(
          bookableByBruteForce(agenda, date, unit, quantity, now),
        );
        for (const slot of free) {
          expect(slotsAt(agenda, slot, slot.start, now)).toEqual([slot]);
          expect(freeSlotInside(agenda, slot, slot, now)).toBeDefined();
        }
        offered += free.length;
      },
    ),
    { numRuns: 300 },
  );
  expect(offered).toBeGreaterThan(300);
});
