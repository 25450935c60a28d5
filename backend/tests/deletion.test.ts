import { expect, test } from 'vitest';
import { PASSWORD, at, photo, refusal } from '../../test/support/client';
import { connect } from '../../test/support/socket';
import { useWorld } from './world';

const world = useWorld();
const deleteAccount = (user, password = PASSWORD) => user.delete('/me', { password });

test('a confirmed booking that has not ended blocks deletion, for guest and host', async () => {
  const { host, guest } = world;
  const booking = await guest.bookAndPay(await host.publish(), at('09:00'));
  await guest.setClock('2027-03-02T12:59:00Z');
  for (const user of [guest, host]) {
    expect((await user.get('/me/deletion')).bookings).toMatchObject([{ id: booking.id }]);
    expect(await refusal(deleteAccount(user))).toMatchObject({
      status: 409,
      code: 'has_future_bookings',
    });
  }
  expect((await refusal(deleteAccount(guest, 'guess'))).code).toBe('wrong_password');
});

test("a guest's deletion erases her, cancels her holds, and keeps amounts under no name", async () => {
  const { host, visitor } = world;
  const guest = await visitor.signUp({ name: 'Zuleica Xavier' });
  const space = await host.publish();
  await guest.patch('/me', { phone: '21998765432', city: 'Niterói' });
  const { photoUrl } = await guest.upload('/me/photo', await photo().toBuffer());
  await guest.put(`/favorites/${space.id}`);
  await guest.phone('zuleicas-phone');
  const past = await guest.bookAndPay(space, at('09:00'));
  const socket = await connect(guest);
  socket.say(past.threadId, 'Obrigada');
  await expect.poll(socket.bodies).toContain('Obrigada');
  await guest.setClock('2027-03-03T12:00:00Z');
  const held = await guest.book(space, at('09:00', '2027-03-09'));

  await deleteAccount(guest);
  expect([
    await socket.closed,
    (await refusal(guest.get('/me'))).status,
    (await refusal(guest.signIn())).status,
  ]).toEqual([4401, 401, 401]);
  expect(await host.reload(past)).toMatchObject({
    total: 5500,
    earned: 5000,
    guest: { name: '', deleted: true },
  });
  expect((await host.reload(held)).status).toBe('cancelled');
  expect(await host.messages(past.threadId)).toContainEqual(
    expect.objectContaining({ body: 'Obrigada', senderId: 'deleted' }),
  );
  await expect.poll(async () => (await visitor.send('GET', photoUrl)).status).toBe(404);
  expect(await world.query('select from favorites where user_id = $1', [guest.id])).toEqual([]);

  const tables = await world.query(
    `select query_to_xml('table ' || tablename, true, false, '')::text as rows from pg_tables where schemaname = 'public' and tablename <> 'places'`,
  );
  for (const trace of ['Zuleica', guest.email, '21998765432', 'Niterói', 'zuleicas-phone'])
    expect(JSON.stringify(tables)).not.toContain(trace);
  expect(await (await visitor.signUp({ email: guest.email })).list('/bookings')).toEqual([]);
});

test("a host's deletion takes her spaces and photos down, and cancels the requests for them", async () => {
  const { host, guest, visitor } = world;
  const space = await host.publish({ instantBook: false });
  const request = await guest.book(space, at('09:00'));
  await deleteAccount(host);
  expect([
    (await refusal(visitor.get(`/spaces/${space.id}`))).status,
    (await refusal(visitor.get(`/hosts/${host.id}`))).status,
  ]).toEqual([404, 404]);
  expect((await guest.reload(request)).status).toBe('cancelled');
  await expect
    .poll(async () => (await visitor.send('GET', `/media/${space.photos[0]}`)).status)
    .toBe(404);
});

test.each(['guest', 'host'])(
  "the %s's deletion can't race a payment or a booking",
  async (side) => {
    for (let round = 0; round < 6; round++) {
      const people = { guest: await world.visitor.signUp(), host: await world.visitor.signUp() };
      const space = await people.host.publish();
      const intent = await people.guest.charge(await people.guest.book(space, at('09:00')));
      const late = new Promise((resolve) => setTimeout(resolve, round * 12));
      const results = await Promise.allSettled([
        deleteAccount(people[side]),
        late.then(() => people.guest.confirm(intent)),
        late.then(() => people.guest.book(space, at('14:00'))),
      ]);
      for (const { reason } of results) expect(reason?.reply.status ?? 200).toBeLessThan(500);

      const statuses = (
        await world.query('select status from bookings where space_id = $1 order by start', [
          space.id,
        ])
      ).map(({ status }) => status);
      const deleted = results[0].status === 'fulfilled';
      expect(deleted ? [...new Set(statuses)] : statuses.slice(0, 1)).toEqual([
        deleted ? 'cancelled' : 'confirmed',
      ]);
      await expect
        .poll(async () => (await world.visitor.ledger(intent.id)).refunded)
        .toBe(deleted ? 5500 : 0);
    }
  },
);

test("the data download has the user's own data and nobody else's", async () => {
  const { host, guest } = world;
  const space = await host.publish();
  const booking = await guest.bookAndPay(space, at('09:00'));
  const [hostEnd, guestEnd] = [await connect(host), await connect(guest)];
  hostEnd.say(booking.threadId, 'from the host');
  guestEnd.say(booking.threadId, 'from the guest');
  await expect
    .poll(hostEnd.bodies)
    .toEqual(expect.arrayContaining(['from the host', 'from the guest']));

  const data = await host.get('/me/export');
  expect(data).toMatchObject({
    profile: { email: host.email },
    spaces: [{ id: space.id }],
    bookings: [{ id: booking.id, total: 5500 }],
    messages: [{ body: 'from the host' }],
  });
  for (const foreign of [guest.email, 'from the guest', 'argon2'])
    expect(JSON.stringify(data)).not.toContain(foreign);
});
