import { afterAll, beforeAll, expect, test } from 'vitest';
import { at, refusal } from '../../test/support/client';
import { startServer } from '../../test/support/server';
import { connect } from '../../test/support/socket';
import { useWorld } from './world';

const world = useWorld();
let second;
beforeAll(async () => {
  second = await startServer({ DATABASE_URL: world.databaseUrl }, { clock: world.clock });
});
afterAll(() => second.stop());

const openThread = async () =>
  world.guest.post('/threads', { spaceId: (await world.host.publish()).id });

test('a guest and a space have one thread, which the host sees once something is said', async () => {
  const { host, guest } = world;
  const space = await host.publish();
  const [first, again] = await Promise.all(
    [1, 2].map(() => guest.post('/threads', { spaceId: space.id })),
  );
  expect([again.id, await host.list('/threads')]).toEqual([first.id, []]);
  expect((await guest.book(space, at('09:00'))).threadId).toBe(first.id);
  expect(await host.list('/threads')).toMatchObject([
    { id: first.id, other: { name: 'Gabriel' }, unread: { [host.id]: 1 } },
  ]);
  expect((await refusal(host.post('/threads', { spaceId: space.id }))).code).toBe('own_space');
});

test('messages cross servers in order, and unread counts follow', async () => {
  const { host, guest } = world;
  const thread = await openThread();
  const [guestEnd, hostEnd] = [await connect(guest), await connect(host, second.origin)];
  for (let index = 0; index < 20; index++) {
    guestEnd.say(thread.id, `guest ${index}`);
    hostEnd.say(thread.id, `host ${index}`);
  }
  await expect
    .poll(() => [guestEnd.bodies().length, hostEnd.ofType('unread').length])
    .toEqual([40, 40]);
  const stored = await guest.messages(thread.id);
  expect(stored.map(({ seq }) => seq)).toEqual(Array.from({ length: 40 }, (_, index) => index + 1));
  expect([guestEnd.bodies(), hostEnd.bodies()]).toEqual(
    [stored, stored].map((list) => list.map(({ body }) => body)),
  );
  expect(hostEnd.bodies().filter((body) => body.startsWith('guest'))).toEqual(
    Array.from({ length: 20 }, (_, index) => `guest ${index}`),
  );

  expect(await host.get('/me/unread')).toEqual({ count: 20 });
  await host.post(`/threads/${thread.id}/read`);
  await expect
    .poll(() => hostEnd.ofType('unread').at(-1))
    .toEqual({ type: 'unread', threadId: thread.id, count: 0 });
});

test('a repeated clientId is stored once and acknowledged again', async () => {
  const thread = await openThread();
  const ends = [await connect(world.guest), await connect(world.guest, second.origin)];
  const long = '😀'.repeat(1000);
  for (const end of [...ends, ends[0]]) end.say(thread.id, long, 'same');
  await expect.poll(() => ends[0].bodies().length + ends[1].bodies().length).toBe(4);
  expect(await world.host.messages(thread.id)).toMatchObject([
    { body: long, senderId: world.guest.id },
  ]);
});

test('history pages backwards, and `after` catches up forwards', async () => {
  const { guest } = world;
  const thread = await openThread();
  const end = await connect(guest);
  for (const body of 'abcde') end.say(thread.id, body);
  await expect.poll(() => end.bodies().length).toBe(5);
  const page = (query) => guest.get(`/threads/${thread.id}/messages`, { limit: 2, ...query });
  const text = ({ items }) => items.map(({ body }) => body).join('');

  const latest = await page();
  expect([text(latest), text(await page({ cursor: latest.nextCursor }))]).toEqual(['de', 'bc']);
  const after = end.ofType('message')[1].message.id;
  const next = await page({ after });
  expect([text(next), text(await page({ after, cursor: next.nextCursor }))]).toEqual(['cd', 'e']);
});

test("system messages come in each reader's language", async () => {
  const { host, guest } = world;
  await host.patch('/me', { language: 'pt-BR' });
  const hostEnd = await connect(host);
  const booking = await guest.book(await host.publish({ instantBook: false }), at('09:00'));
  await expect.poll(hostEnd.bodies).toEqual(['Reserva solicitada: ter, 2 de mar, 09:00–10:00.']);
  expect((await guest.messages(booking.threadId))[0].body).toBe(
    'Booking requested: Tue, Mar 2, 09:00–10:00.',
  );
});

test('ending a sign-in closes its socket on any server, and no other', async () => {
  const { guest } = world;
  const thread = await openThread();
  const tablet = await guest.signIn();
  const [kept, ended] = [await connect(guest), await connect(tablet, second.origin)];
  await tablet.post('/auth/signout');
  expect(await ended.closed).toBe(4401);
  await expect(connect(tablet)).rejects.toThrow('401');
  kept.say(thread.id, 'still here');
  await expect.poll(kept.bodies).toEqual(['still here']);
});

test('a server that loses its LISTEN connection has its clients reconnect, and recovers', async () => {
  const thread = await openThread();
  const before = await connect(world.host, second.origin);
  await world.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen saleta_live'`,
  );
  expect(await before.closed).toBe(1012);

  let after;
  await expect.poll(async () => (after = await connect(world.host, second.origin))).toBeDefined();
  after.say(thread.id, 'back');
  await expect.poll(after.bodies).toEqual(['back']);
});
