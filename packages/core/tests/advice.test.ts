import { expect, test } from 'vitest';
import { adviseOnHours, adviseOnShift, hoursWidenedFor } from '../src/availability/advice';
import { agendaOf, freeTimes, minute, slotsOn, weekly } from './fixtures';

test.each([0, 15, 30, 45, 120])(
  'with %i minutes of cleaning, the stated last end is that of the last slot',
  (cleaningMinutes) => {
    const agenda = agendaOf({ cleaningMinutes });
    expect(adviseOnHours(agenda.space, 2)[0].lastEnd).toBe(
      slotsOn(agenda).findLast((slot) => slot.available).localEndTime,
    );
  },
);

test('a period too short for the minimum has no last end', () => {
  expect(
    adviseOnHours(agendaOf({ openingHours: weekly('08:00', '10:00'), minHours: 2 }).space, 2),
  ).toEqual([{ open: '08:00', close: '10:00', lastEnd: null }]);
});

test('either fix makes a shift outside the hours bookable', () => {
  const shift = { name: 'Late', start: '16:00', end: '20:00' };
  const { space } = agendaOf({ priceShift: 100, shifts: [shift] });
  const [advice] = adviseOnShift(space, shift);
  expect(advice).toEqual({
    kind: 'outside_hours',
    weekdays: [1, 2, 3, 4, 5],
    fix: { start: '16:00', end: '18:00' },
  });
  for (const fix of [
    { shifts: [{ ...shift, ...advice.fix }] },
    { openingHours: hoursWidenedFor(space.openingHours, shift, advice.weekdays) },
  ]) {
    expect(freeTimes(agendaOf({ ...space, ...fix }), { unit: 'shift' })).toEqual(['16:00']);
  }
});

test('when cleaning makes two shifts exclude each other, the fix frees the second', () => {
  const shifts = [
    { name: 'Morning', start: '08:00', end: '13:00' },
    { name: 'Afternoon', start: '13:00', end: '18:00' },
  ];
  const { space } = agendaOf({ priceShift: 100, shifts, cleaningMinutes: 20 });
  expect(adviseOnShift(space, shifts[0])).toEqual([
    { kind: 'cleaning_clash', other: 'Afternoon', fix: { start: '08:00', end: '12:30' } },
  ]);
  const afterMorningUntil = (end) =>
    freeTimes(
      agendaOf(space, {
        bookings: [{ start: minute('08:00'), end: minute(end), cleaningEnd: minute(end) + 20 }],
      }),
      { unit: 'shift' },
    );
  expect([afterMorningUntil('13:00'), afterMorningUntil('12:30')]).toEqual([[], ['13:00']]);
});
