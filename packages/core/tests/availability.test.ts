import { describe, expect, test } from 'vitest';
import { cheaperCover, freeSlotInside, nearestFreeSlots } from '../src/availability/finders';
import { timelineOf } from '../src/availability/timeline';
import { summarizeDates } from '../src/availability/views';
import { previewDates, weeksBetween } from '../src/booking/series';
import { clockOfMinutes } from '../src/time/calendar';
import { addWeeks, readInstant } from '../src/time/zone';
import {
  NOW,
  TUESDAY,
  agendaOf,
  booked,
  freeTimes,
  minute,
  slotAt,
  slotsOn,
  weekly,
} from './fixtures';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const shifts = [
  { name: 'Morning', start: '08:00', end: '12:00' },
  { name: 'Afternoon', start: '13:00', end: '18:00' },
];

describe('an empty day', () => {
  test('has 18 starts, from 08:00 to 16:30', () => {
    const times = freeTimes(agendaOf());
    expect([times.length, times[0], times.at(-1)]).toEqual([18, '08:00', '16:30']);
  });

  test('offers three hours until 14:30', () => {
    expect(freeTimes(agendaOf(), { quantity: 3 }).at(-1)).toBe('14:30');
  });

  test('can be booked whole, with its cleaning past closing', () => {
    expect(slotsOn(agendaOf(), { unit: 'day' })).toMatchObject([
      {
        available: true,
        localTime: '08:00',
        localEndTime: '18:00',
        slot: { cleaningEnd: minute('18:30') },
      },
    ]);
  });
});

test('cleaning separates bookings on both sides, and each refusal has its reason', () => {
  const agenda = agendaOf({}, { bookings: [booked('14:00', '15:00')] });
  const reasons = ['12:30', '13:00', '13:30', '14:30', '15:00', '15:30', '17:30'].map(
    (time) => slotAt(agenda, time).reason,
  );
  expect(reasons).toEqual([
    undefined,
    'cleaning',
    'taken',
    'taken',
    'cleaning',
    undefined,
    'closed',
  ]);
});

test('a search window must hold a whole free slot', () => {
  const agenda = agendaOf({}, { bookings: [booked('09:00', '10:00')] });
  const inside = (from, to) =>
    freeSlotInside(agenda, {}, { start: minute(from), end: minute(to) }, NOW);
  expect(inside('10:00', '11:00')).toBeUndefined();
  expect(inside('10:30', '11:30').start).toBe(minute('10:30'));
});

test('a period may close at 24:00', () => {
  const agenda = agendaOf({ openingHours: weekly('18:00', '24:00'), cleaningMinutes: 0 });
  expect(slotAt(agenda, '23:00')).toMatchObject({
    available: true,
    end: '2027-03-03T03:00:00.000Z',
    localEndTime: '24:00',
  });
  expect(slotAt(agenda, '23:30').available).toBe(false);
});

test('periods that touch, across midnight too, count as one', () => {
  const agenda = agendaOf({
    openingHours: [
      ...weekly('20:00', '22:00', [2]),
      ...weekly('22:00', '24:00', [2]),
      ...weekly('00:00', '02:00', [3]),
    ],
  });
  expect(freeTimes(agenda, { quantity: 3 })).toEqual([
    '20:00',
    '20:30',
    '21:00',
    '21:30',
    '22:00',
    '22:30',
  ]);
  expect(freeTimes(agenda, { date: '2027-03-03' })).toEqual(['00:00', '00:30']);
});

test('a break closes hours and shifts, and is part of a day', () => {
  const agenda = agendaOf({
    openingHours: [...weekly('14:00', '18:00'), ...weekly('08:00', '12:00')],
    priceShift: 15000,
    shifts,
  });
  expect(slotAt(agenda, '12:30').reason).toBe('closed');
  expect(freeTimes(agenda, { unit: 'shift' })).toEqual(['08:00']);
  expect(slotsOn(agenda, { unit: 'day' })).toMatchObject([
    { localTime: '08:00', localEndTime: '18:00' },
  ]);
});

test('a block over several days closes everything between its ends', () => {
  const agenda = agendaOf(
    { priceShift: 15000, shifts },
    { blocks: [{ start: minute('15:00', '2027-03-01'), end: minute('10:00', '2027-03-03') }] },
  );
  expect(freeTimes(agenda, { date: '2027-03-01' }).at(-1)).toBe('13:30');
  expect(['hour', 'shift', 'day'].flatMap((unit) => freeTimes(agenda, { unit }))).toEqual([]);
  expect(freeTimes(agenda, { date: '2027-03-03' })[0]).toBe('10:00');
});

test("a date's hours come from time away, then its override, then a holiday, then the week", () => {
  const isHoliday = (date) => date === TUESDAY;
  const overrides = [{ date: TUESDAY, periods: [{ open: '10:00', close: '11:30' }] }];
  const away = [{ fromDate: TUESDAY, toDate: TUESDAY }];
  const closing = { closedOnHolidays: true };
  expect(freeTimes(agendaOf({}, { isHoliday }))).toHaveLength(18);
  expect(freeTimes(agendaOf(closing, { isHoliday }))).toEqual([]);
  expect(freeTimes(agendaOf(closing, { isHoliday, overrides }))).toEqual(['10:00']);
  expect(freeTimes(agendaOf(closing, { isHoliday, overrides, away }))).toEqual([]);
});

test('notice holds to the second', () => {
  const first = (now, noticeHours = 1) =>
    freeTimes(agendaOf({ noticeHours }), { now: new Date(now) })[0];
  expect([
    first('2027-03-02T12:00:00Z'),
    first('2027-03-02T12:00:01Z'),
    first('2027-03-01T15:00:00Z', 24),
  ]).toEqual(['10:00', '10:30', '12:00']);
});

test("day 180 is included, counted in the space's zone", () => {
  const agenda = agendaOf({ openingHours: weekly('08:00', '18:00', EVERY_DAY) });
  const lateEvening = new Date('2027-01-02T02:00:00Z');
  expect(freeTimes(agenda, { date: '2027-06-30', now: lateEvening })).toHaveLength(18);
  expect(slotAt(agenda, '08:00', { date: '2027-07-01', now: lateEvening }).reason).toBe('too_far');
});

test('nothing is offered in a unit with no price, or outside the hours a host allows', () => {
  const agenda = agendaOf({ minHours: 2, maxHours: 4, shifts });
  expect([1, 2, 4, 5].map((quantity) => freeTimes(agenda, { quantity }).length > 0)).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(slotAt(agenda, '08:00').localEndTime).toBe('10:00');
  expect(slotsOn(agenda, { unit: 'shift' })).toEqual([]);
});

describe('across a daylight-saving change', () => {
  const zone = 'America/New_York';
  const agenda = agendaOf({
    timezone: zone,
    cleaningMinutes: 0,
    openingHours: weekly('00:00', '04:00', EVERY_DAY),
  });

  test('a skipped time is not offered, and hours are elapsed hours', () => {
    expect(freeTimes(agenda, { date: '2027-03-14' })).toEqual([
      '00:00',
      '00:30',
      '01:00',
      '01:30',
      '03:00',
    ]);
    expect(slotAt(agenda, '01:30', { date: '2027-03-14' }).localEndTime).toBe('03:30');
  });

  test('a time that occurs twice is offered twice', () => {
    expect(
      freeTimes(agenda, { date: '2027-11-07', now: new Date('2027-11-01') }).slice(2, 7),
    ).toEqual(['01:00', '01:30', '01:00', '01:30', '02:00']);
  });

  test('a series keeps its local time, and leaves out a date that lacks it', () => {
    const starts = [0, 1, 2].map((week) =>
      addWeeks(zone, readInstant(zone, '2027-03-07T02:00'), week),
    );
    expect(previewDates(agenda, { unit: 'hour' }, starts, NOW)).toMatchObject([
      { start: '2027-03-07T07:00:00.000Z', available: true },
      { reason: 'closed' },
      { start: '2027-03-21T06:00:00.000Z', available: true },
    ]);
    expect(weeksBetween(zone, [starts[0], starts[2]])).toBe(2);
    expect(() => weeksBetween(zone, starts)).toThrow('invalid_input');
  });
});

test('a calendar tells free, full, closed and past dates apart', () => {
  const days = summarizeDates(
    agendaOf({}, { bookings: [booked('08:00', '18:00')] }),
    { unit: 'hour' },
    { fromDate: '2027-02-19', toDate: TUESDAY },
    NOW,
  );
  expect([days[0], days[1], days.at(-2), days.at(-1)]).toMatchObject([
    { state: 'out_of_range' },
    { state: 'closed' },
    { state: 'free', freeSlots: 18, fromTotal: 5500 },
    { state: 'full', fromTotal: undefined },
  ]);
});

test('a free shift that covers the hours for less is found, and a taken one is not', () => {
  const space = { priceShift: 12000, shifts };
  const coverOf = (agenda, quantity) =>
    cheaperCover(agenda, slotAt(agenda, '13:00', { quantity }).slot, NOW)?.shiftName;
  expect(coverOf(agendaOf(space), 3)).toBe('Afternoon');
  expect(coverOf(agendaOf(space), 2)).toBeUndefined();
  expect(coverOf(agendaOf(space, { bookings: [booked('16:30', '17:30')] }), 3)).toBeUndefined();
});

test('the nearest free times lie on both sides of a taken one', () => {
  const nearest = nearestFreeSlots(
    agendaOf({}, { bookings: [booked('14:00', '15:00')] }),
    { unit: 'hour' },
    minute('14:00'),
    NOW,
  );
  expect(nearest.map((slot) => slot.start)).toEqual(
    ['12:00', '12:30', '15:30', '16:00'].map((time) => minute(time)),
  );
});

test("a host's timeline covers the day with no gaps", () => {
  const entry = (kind, from, to) => ({ kind, start: minute(from), end: minute(to) });
  const segments = timelineOf(agendaOf(), TUESDAY, [
    entry('booking', '09:00', '10:00'),
    entry('cleaning', '10:00', '10:30'),
    { ...entry('block', '16:15', '17:00'), end: minute('09:00', '2027-03-04') },
  ]);
  expect(segments.map(({ kind, end }) => `${kind} ${clockOfMinutes(end)}`)).toEqual([
    'closed 08:00',
    'free 09:00',
    'booking 10:00',
    'cleaning 10:30',
    'free 16:15',
    'block 24:00',
  ]);
});
