import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rates } from '../src/contracts/schedule';
import { formatAmount, formatMoney, parseMoney } from '../src/money';
import { pricesOnDate } from '../src/pricing/week-preview';
import { TUESDAY, agendaOf, slotAt, slotsOn, weekly } from './fixtures';

const subtotals = (agenda, query) => slotsOn(agenda, query).map((slot) => slot.subtotal);

test('the fee is rounded half up, once', () => {
  expect(slotAt(agendaOf({ priceHour: 4995 }), '09:00', { quantity: 3 })).toMatchObject({
    subtotal: 14985,
    fee: 1499,
    total: 16484,
  });
});

describe('an evening band', () => {
  const evenings = {
    openingHours: weekly('08:00', '22:00'),
    rates: [{ unit: 'hour', price: 7000, from: '17:00', to: '22:00' }],
  };

  test('prices each hour as it starts', () => {
    expect(slotAt(agendaOf(evenings), '16:00', { quantity: 3 })).toMatchObject({
      lines: [
        { unitPrice: 5000, quantity: 1 },
        { unitPrice: 7000, quantity: 2 },
      ],
      subtotal: 19000,
      total: 20900,
    });
    expect(slotAt(agendaOf(evenings), '16:30').subtotal).toBe(5000);
  });

  test('is discounted before the fee, from the stated hours on', () => {
    const agenda = agendaOf({ ...evenings, longBookingDiscount: { fromHours: 3, percent: 10 } });
    expect(slotAt(agenda, '16:00', { quantity: 3 })).toMatchObject({
      discount: 1900,
      subtotal: 17100,
      total: 18810,
    });
    expect(slotAt(agenda, '16:00', { quantity: 2 }).discount).toBe(0);
  });

  test("shows in the host's preview", () => {
    const { space } = agendaOf(evenings);
    expect(pricesOnDate(space, space.openingHours.slice(0, 1), 'hour', TUESDAY)).toMatchObject([
      { from: '08:00', price: { total: 5500 } },
      { from: '17:00', price: { total: 7700 } },
    ]);
  });
});

test("a weekday rate beats a shift's own price, which beats the base price", () => {
  const agenda = agendaOf({
    priceShift: 15000,
    shifts: [
      { name: 'Morning', start: '08:00', end: '12:00' },
      { name: 'Afternoon', start: '13:00', end: '18:00', price: 18000 },
    ],
    rates: [{ unit: 'shift', shiftName: 'Afternoon', weekdays: [5], price: 12000 }],
  });
  expect(subtotals(agenda, { unit: 'shift' })).toEqual([15000, 18000]);
  expect(subtotals(agenda, { unit: 'shift', date: '2027-03-05' })).toEqual([15000, 12000]);
});

test('a dated rate beats a weekday rate', () => {
  const agenda = agendaOf({
    rates: [
      { unit: 'day', weekdays: [2], price: 25000 },
      { unit: 'day', fromDate: '2027-03-01', toDate: '2027-03-05', price: 40000 },
    ],
  });
  expect(
    [TUESDAY, '2027-03-09', '2027-03-10'].flatMap((date) =>
      subtotals(agenda, { unit: 'day', date }),
    ),
  ).toEqual([40000, 25000, 30000]);
});

test.each([
  [{ weekdays: [1, 2] }, { weekdays: [2, 3] }, false],
  [{ weekdays: [1] }, { weekdays: [2] }, true],
  [{ from: '08:00', to: '12:00' }, { from: '12:00' }, true],
  [{ from: '08:00', to: '12:30' }, { from: '12:00' }, false],
  [{ weekdays: [2] }, { fromDate: TUESDAY, toDate: TUESDAY }, true],
  [{ fromDate: '2027-03-01', toDate: TUESDAY }, { fromDate: TUESDAY, toDate: '2027-03-09' }, false],
  [
    { fromDate: '2027-03-01', toDate: TUESDAY },
    { fromDate: TUESDAY, toDate: '2027-03-09', weekdays: [5] },
    true,
  ],
])('rates %j and %j can coexist: %s', (a, b, allowed) => {
  expect(
    rates.safeParse([a, b].map((rate) => ({ unit: 'hour', price: 100, ...rate }))).success,
  ).toBe(allowed);
});

describe('typed money', () => {
  test.each([
    ['50', 5000],
    ['19,99', 1999],
    ['19.99', 1999],
    ['R$ 1.250,50', 125050],
    ['1,250.50', 125050],
    ['1.250', 125000],
    [' r$50,5 ', 5050],
    ['1 250,50', 125050],
    ['50 reais', 5000],
    [',5', 50],
  ])('%s is %i', (typed, cents) => {
    expect(parseMoney(typed)).toEqual({ cents });
  });

  test.each(['', 'R$', 'abc', '-5', '1.2.3', '12,3456', '1e3', '0.500'])(
    '%j is refused',
    (typed) => {
      expect(parseMoney(typed)).toEqual({ problem: 'money_invalid' });
    },
  );

  test('a lone comma before three digits is called ambiguous', () => {
    expect(parseMoney('1,250')).toEqual({ problem: 'money_ambiguous' });
  });

  test('reads back whatever was shown', () => {
    fc.assert(
      fc.property(fc.nat(1e9), fc.constantFrom('en', 'pt-BR'), (cents, language) => {
        expect(
          [formatAmount, formatMoney].map((format) => parseMoney(format(cents, language))),
        ).toEqual([{ cents }, { cents }]);
      }),
    );
  });
});
