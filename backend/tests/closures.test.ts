import { expect, test } from 'vitest';
import { TUESDAY, at, refusal } from '../../test/support/client';
import { useWorld } from './world';

const world = useWorld();
const blocksOf = (space) => `/spaces/${space.id}/blocks`;

test('a block over a live booking or its cleaning is refused by name, when created and when edited', async () => {
  const { host, guest } = world;
  const space = await host.publish();
  const booking = await guest.book(space, at('14:00'));
  const named = { status: 409, bookings: [{ id: booking.id, localTime: '14:00' }] };
  expect(
    await refusal(host.post(blocksOf(space), { start: at('15:29'), end: at('16:00') })),
  ).toMatchObject(named);
  expect(
    await refusal(
      host.post(blocksOf(space), {
        start: at('14:00', '2027-02-23'),
        end: at('15:00', '2027-02-23'),
        repeatWeeklyUntil: TUESDAY,
      }),
    ),
  ).toMatchObject(named);
  const touching = await host.post(blocksOf(space), { start: at('15:30'), end: at('16:10') });
  expect(
    await refusal(host.patch(`${blocksOf(space)}/${touching.id}`, { start: at('14:30') })),
  ).toMatchObject(named);
  expect(await host.list(blocksOf(space))).toEqual([touching]);
});

test('a block expires the overdue hold in its way, and no other', async () => {
  const { host, guest } = world;
  const space = await host.publish();
  const [inTheWay, other] = [
    await guest.book(space, at('09:00')),
    await guest.book(space, at('14:00')),
  ];
  await guest.charge(other);
  world.clock.heldAt = new Date('2027-02-22T12:16:00Z');
  await host.post(blocksOf(space), { start: at('09:00'), end: at('10:00') });
  expect((await guest.reload(inTheWay)).timeline.at(-1).status).toBe('expired');
  await guest.setClock('2027-02-22T12:17:00Z');
  expect((await guest.reload(other)).status).toBe('confirmed');
});

test('a weekly block is edited and removed by date or whole, and guests never see its reason', async () => {
  const { host, guest } = world;
  const space = await host.publish();
  await host.post(blocksOf(space), {
    start: at('08:00'),
    end: at('12:00'),
    reason: 'Dr. Tenant',
    repeatWeeklyUntil: '2027-03-23',
  });
  const [first, second, third] = await host.list(blocksOf(space));
  const listed = async () =>
    (await host.list(blocksOf(space))).map(({ localEnd }) => localEnd.slice(5));
  expect((await guest.freeTimes(space, { date: '2027-03-23' }))[0]).toBe('12:00');
  expect(
    JSON.stringify([await guest.slots(space), await guest.get(`/spaces/${space.id}`)]),
  ).not.toContain('Tenant');

  await host.delete(`${blocksOf(space)}/${second.id}`);
  await host.patch(`${blocksOf(space)}/${first.id}`, { end: at('10:00') });
  expect(await listed()).toEqual(['03-02T10:00', '03-16T12:00', '03-23T12:00']);
  await host.patch(`${blocksOf(space)}/${third.id}`, {
    end: at('13:15', '2027-03-16'),
    scope: 'all',
  });
  expect(await listed()).toEqual(['03-02T13:15', '03-16T13:15', '03-23T13:15']);
  await host.delete(`${blocksOf(space)}/${third.id}?scope=all`);
  expect(await listed()).toEqual([]);
});

test("a date's special hours replace the week's until they are removed", async () => {
  const { host, guest } = world;
  const space = await host.publish();
  const path = `/spaces/${space.id}/overrides/${TUESDAY}`;
  await host.put(path, { periods: [{ open: '20:00', close: '21:30' }] });
  expect(await guest.freeTimes(space)).toEqual(['20:00']);
  await host.put(path, { periods: [] });
  expect((await refusal(guest.book(space, at('09:00')))).code).toBe('slot_taken');
  await host.delete(path);
  expect(await guest.freeTimes(space)).toHaveLength(18);
});

test('national holidays are named, and close only the spaces that ask for it', async () => {
  const { host, visitor } = world;
  const tiradentes = async (closedOnHolidays) =>
    (
      await visitor.get(`/spaces/${(await host.publish({ closedOnHolidays })).id}/calendar`, {
        month: '2027-04',
        unit: 'hour',
      })
    ).days[20];
  expect(await tiradentes(true)).toEqual({
    date: '2027-04-21',
    state: 'closed',
    freeSlots: 0,
    holiday: 'Tiradentes’ Day',
  });
  expect(await tiradentes(false)).toMatchObject({ freeSlots: 18, holiday: 'Tiradentes’ Day' });
  expect((await visitor.get('/holidays', {}, { 'accept-language': 'pt-BR' })).items[0]).toEqual({
    date: '2027-03-26',
    name: 'Sexta-Feira Santa',
  });
});

test('time away closes every space, shows the bookings that stand, and can be undone', async () => {
  const { host, guest } = world;
  const spaces = [await host.publish(), await host.publish()];
  const booking = await guest.bookAndPay(spaces[0], at('09:00'));
  const away = await host.post('/me/away', { fromDate: '2027-02-22', toDate: '2027-03-31' });
  expect(away.bookings).toMatchObject([{ id: booking.id }]);
  expect([await guest.freeTimes(spaces[0]), await guest.freeTimes(spaces[1])]).toEqual([[], []]);
  expect((await guest.get(`/spaces/${spaces[1].id}/calendar`, { unit: 'hour' })).month).toBe(
    '2027-04',
  );
  expect((await guest.reload(booking)).status).toBe('confirmed');
  await host.delete(`/me/away/${away.id}`);
  expect(await guest.freeTimes(spaces[1])).toHaveLength(18);
});
