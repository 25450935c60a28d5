import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { MANAUS, PASSWORD, TUESDAY, at, refusal, weekly } from '../../test/support/client';
import { operator } from './operator';
import { useWorld } from './world';

const world = useWorld();
const CPF = { kind: 'cpf', key: '529.982.247-25', password: PASSWORD };

test('business details and a payout key wait for a proved address, and are checked', async () => {
  const { host } = world;
  const company = { kind: 'company', legalName: 'Clínica Ipê Ltda', taxId: '12.abc.345/01de-35' };
  for (const call of [
    () => host.put('/me/business', company),
    () => host.put('/me/payout-key', CPF),
  ])
    expect(await refusal(call())).toMatchObject({ status: 403, code: 'email_unverified' });
  await host.verified();
  expect(
    (await refusal(host.put('/me/business', { ...company, kind: 'individual' }))).fields.taxId,
  ).toContain('CPF');
  await host.put('/me/business', company);
  expect(await host.get('/me/business')).toEqual({ ...company, taxId: '12ABC34501DE35' });

  expect((await refusal(host.put('/me/payout-key', { ...CPF, password: 'guess' }))).code).toBe(
    'wrong_password',
  );
  await host.put('/me/payout-key', CPF);
  expect(await host.get('/me/payout-key')).toEqual({ kind: 'cpf', masked: '•••.982.•••-25' });
  expect((await host.mails()).at(-1).text).toContain('•••.982.•••-25');
});

test('the public card measures real requests, and carries nothing private', async () => {
  const { guest, visitor } = world;
  const host = await world.host.verified();
  await host.patch('/me', { phone: '11912345678', bio: 'Psicóloga' });
  await host.put('/me/payout-key', CPF);
  const space = await host.publish({ instantBook: false });
  await host.post('/spaces', { title: 'A draft' });
  expect(await visitor.get(`/hosts/${host.id}`)).toMatchObject({
    name: 'Helena',
    bio: 'Psicóloga',
    response: null,
    spaces: [{ id: space.id }],
  });

  const [answered, , withdrawn] = [
    await guest.book(space, at('09:00')),
    await guest.book(space, at('11:00')),
    await guest.book(space, at('14:00')),
  ];
  await guest.act(withdrawn, 'cancel');
  await host.setClock('2027-02-22T12:40:00Z');
  await host.act(answered, 'accept');
  await host.setClock('2027-02-24T00:00:00Z');
  const card = await visitor.get(`/hosts/${host.id}`);
  expect(card.response).toEqual({ rate: 0.5, minutes: 40 });
  const seenByGuests = JSON.stringify([
    card,
    await guest.get(`/spaces/${space.id}`),
    await guest.reload(answered),
    await guest.list('/threads'),
    await guest.get('/me/export'),
  ]);
  for (const secret of [host.email, '11912345678', '52998224725'])
    expect(seenByGuests).not.toContain(secret);
  expect((await refusal(visitor.get(`/hosts/${guest.id}`))).status).toBe(404);
});

test("the dashboard and calendar show a host's day", async () => {
  const { host, guest } = world;
  const [instant, byRequest] = [
    await host.publish({ title: 'A' }),
    await host.publish({ title: 'B', instantBook: false }),
  ];
  const [today, next] = [
    await guest.bookAndPay(instant, at('14:00'), { quantity: 2 }),
    await guest.bookAndPay(instant, at('09:00', '2027-03-04')),
  ];
  await host.post(`/spaces/${byRequest.id}/blocks`, {
    start: at('08:00'),
    end: at('09:15'),
    reason: 'Repairs',
  });
  await host.setClock('2027-03-02T12:00:00Z');
  const series = await guest.bookSeries(byRequest, [at('11:00'), at('11:00', '2027-03-09')]);

  expect(await host.get('/me/dashboard')).toMatchObject({
    earned: 0,
    upcoming: 15000,
    occupancy: 3 / (2 * 23 * 10),
    requestCount: 1,
    requests: [{ id: series.bookings[0].id, secondsLeft: 105 * 60 }],
    today: [{ id: today.id }],
    next: [{ id: next.id }],
    checklist: { profile: false, space: true, business: false, payoutKey: false },
  });
  expect(
    (await host.get('/me/calendar')).days
      .filter((day) => day.bookedMinutes)
      .map((day) => day.bookedMinutes),
  ).toEqual([180, 60, 60]);
  const { lanes } = await host.get(`/me/calendar/${TUESDAY}`);
  expect(lanes.map(({ segments }) => segments.map(({ kind }) => kind).join(' '))).toEqual([
    'closed free booking cleaning free closed',
    'closed block free hold cleaning free closed',
  ]);
});

test('a crowded day says that it has more, and hides no later booking', async () => {
  const { host, guest } = world;
  const spaces = await Promise.all([1, 2, 3].map(() => host.publish({ cleaningMinutes: 0 })));
  const later = await guest.bookAndPay(spaces[0], at('09:00'));
  for (const space of spaces)
    for (let hour = 11; hour < 18; hour++)
      await guest.bookAndPay(space, at(`${hour}:00`, '2027-02-22'));

  const { today, moreToday, next } = await host.get('/me/dashboard');
  expect([today.length, moreToday, next.map(({ id }) => id)]).toEqual([20, true, [later.id]]);
  await host.setClock('2027-02-22T15:00:00Z');
  const atNoon = await host.get('/me/dashboard');
  expect([atNoon.today.length, atNoon.moreToday, atNoon.next.length]).toEqual([18, false, 1]);
});

test("a booking belongs to the month of its start in its space's zone", async () => {
  const { host, guest } = world;
  await guest.bookAndPay(
    await host.publish({ ...MANAUS, openingHours: weekly('08:00', '24:00') }),
    at('22:00', '2027-03-31'),
  );
  const march = await host.get('/me/earnings', { month: '2027-03' });
  expect([march.upcoming, (await host.get('/me/earnings', { month: '2027-04' })).upcoming]).toEqual(
    [5000, 0],
  );
  expect(march.months).toHaveLength(12);
  expect(march.months.filter((month) => month.upcoming)).toEqual([
    { month: '2027-03', earned: 0, upcoming: 5000 },
  ]);
  expect(
    await host.list('/bookings', { role: 'host', month: '2027-03', figure: 'upcoming' }),
  ).toHaveLength(1);
});

test.each(['=HYPERLINK("x";"y")', '+55 Ana', '-1', '@Ana'])(
  'the statement opens in a Brazilian Excel, where %s stays text',
  async (name) => {
    const { host, guest } = world;
    await guest.patch('/me', { name });
    await host.patch('/me', { language: 'pt-BR' });
    const space = await host.publish({ priceHour: 125050 });
    const booking = await guest.bookAndPay(space, at('09:00'));
    await guest.act(await guest.bookAndPay(space, at('14:00')), 'cancel');
    await host.setClock('2027-03-03T00:00:00Z');

    const bytes = Buffer.from(
      await (await host.send('GET', '/me/statement.csv?month=2027-03')).arrayBuffer(),
    );
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    const [heading, ...rows] = parse(bytes, { bom: true, delimiter: ';' });
    expect(heading).toContain('Situação');
    expect(rows).toEqual([
      [
        '02/03/2027',
        '09:00',
        '10:00',
        'Sala Ipê',
        `'${name}`,
        'Concluída',
        '1250,50',
        '0,00',
        '0,00',
        booking.id,
      ],
    ]);
  },
);

describe('payouts', () => {
  const record = (amount, reference) =>
    operator(
      world,
      'record-payout',
      '--host',
      world.host.id,
      '--amount',
      amount,
      '--reference',
      reference,
    );
  const owedRow = async () =>
    (await operator(world, 'payouts-owed')).output
      .split('\r\n')
      .find((row) => row.startsWith(world.host.id));

  async function earn() {
    const space = await world.host.publish();
    for (const date of ['2027-02-23', TUESDAY])
      await world.guest.bookAndPay(space, at('09:00', date));
    await world.host.setClock('2027-03-03T00:00:00Z');
  }

  test('are recorded once per reference, oldest bookings first, and never above what is owed', async () => {
    const host = await world.host.verified();
    await host.put('/me/payout-key', CPF);
    await earn();
    expect(await owedRow()).toContain(';100,00;cpf;529.982.247-25;');
    expect(await record('70,00', 'e2e-1')).toMatchObject({
      code: 0,
      output: expect.stringContaining('Recorded'),
    });
    expect(await record('70', ' E2E-1 ')).toMatchObject({
      code: 0,
      output: expect.stringContaining('Already recorded'),
    });
    expect(await record('10', 'E2E-1')).toMatchObject({
      code: 1,
      output: expect.stringContaining('already records'),
    });
    expect(await record('30,01', 'E2E-2')).toMatchObject({
      code: 1,
      output: expect.stringContaining('at most'),
    });

    expect(await host.list('/me/payouts')).toMatchObject([{ amount: 7000, reference: 'E2E-1' }]);
    expect(await host.get('/me/earnings', { month: '2027-02' })).toMatchObject({
      earned: 5000,
      paidOut: 5000,
      owed: 0,
      balance: 3000,
    });
    expect(await host.get('/me/earnings')).toMatchObject({
      earned: 5000,
      paidOut: 2000,
      owed: 3000,
    });
    expect(await host.list('/bookings', { role: 'host', figure: 'owed' })).toMatchObject([
      { date: TUESDAY },
    ]);
  });

  test('stay payable after the account is deleted, and the key goes with the last one', async () => {
    const host = await world.host.verified();
    await earn();
    expect((await refusal(host.delete('/me', { password: PASSWORD }))).code).toBe(
      'payout_key_needed',
    );
    await host.put('/me/payout-key', CPF);
    await host.delete('/me', { password: PASSWORD });
    expect(await owedRow()).toContain(';;;100,00;cpf;529.982.247-25;');
    await record('100', 'E2E-LAST');
    expect(await world.query('select from payout_keys where user_id = $1', [host.id])).toEqual([]);
  });
});
