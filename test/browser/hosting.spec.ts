import { parse } from 'csv-parse/sync';
import { PASSWORD, at } from '../support/client';
import { AS_HOST, expect, test } from './phone';

test('a clinic owner describes her week and prices, and copies them to another room', async ({
  newPhone,
  host,
  guest,
}) => {
  const [first, second] = [
    await host.publish({ title: 'Sala 1' }),
    await host.publish({ title: 'Sala 2' }),
  ];
  const phone = await newPhone(host, AS_HOST);
  await phone.open(`/host/spaces/${first.id}`);

  await phone.tap(/^Weekly hours/);
  await phone.fill({ 'Monday, period 1: To': '12:00' });
  await phone.control('Monday', 'group').getByRole('button', { name: 'Add a period' }).click();
  await phone.fill({ 'Monday, period 2: From': '11:00' });
  await phone.sees('Two periods on the same day overlap');
  await phone.fill({ 'Monday, period 2: From': '13:00', 'Monday, period 2: To': '24:00' });
  await phone.sees(/^The last hourly booking must end by 23:30/);
  await phone.control('Monday', 'group').getByRole('button', { name: 'Copy to…' }).click();
  await phone.finish('Copy');
  await phone.tap('Close on national holidays', 'switch');
  await phone.sees('Good Friday');
  await phone.tap('Back');
  await phone.finish('Keep editing');
  await phone.tap('Save');

  await phone.tap(/^Prices and shifts/);
  await phone.fill({ 'Price per shift': '150', 'Price per day': '1,250' });
  await phone.tap('Save');
  await phone.sees(/^That comma could mean cents or thousands/);
  await phone.fill({ 'Price per day': 'R$ 1.250,50' });
  await phone.tap('Save');
  await phone.sees(/^A shift price needs a shift/);
  await expect(phone.field('Price per day')).toHaveValue('1,250.50');
  for (const preset of ['Morning', 'Afternoon', 'Evening']) await phone.tap(preset);
  await phone.sees(/^Cleaning after Afternoon runs into Evening/);
  await phone.tap('Change to 13:00–17:30');
  await phone.tap(/^Evening 18:00/);
  await phone.fill({ Name: 'Night', 'Its own price': '180' });
  await phone.finish('Done');

  await phone.tap('Add a rate');
  await phone.fill({ Price: '70' });
  await phone.tap('Only at certain hours', 'switch');
  await phone.finish('Done');
  await phone.tap('Add a rate');
  await phone.fill({ Price: '60' });
  await phone.tap('Done');
  await phone.sees(/^Another rate already covers/);
  await phone.finish('Close');
  await phone.tap('Discount for long bookings', 'switch');
  await expect(phone.control('Tuesday, February 23', 'group')).toContainText(
    'from 18:00R$ 77.00R$ 70.00',
  );
  await phone.tap('Save');

  await phone.tap('Copy to my other spaces');
  await phone.tap('Sala 2', 'checkbox');
  await phone.finish('Copy');
  expect(
    (await guest.slots(second, { unit: 'shift' })).map(({ shiftName, localEndTime, total }) => [
      shiftName,
      localEndTime,
      total,
    ]),
  ).toEqual([
    ['Morning', '12:00', 16500],
    ['Afternoon', '17:30', 16500],
    ['Night', '22:00', 19800],
  ]);
  expect(
    await guest.get(`/spaces/${second.id}/quote`, {
      unit: 'hour',
      start: at('17:00'),
      quantity: 3,
    }),
  ).toMatchObject({ total: 18810 });
  expect(await guest.freeTimes(second, { date: '2027-03-26' })).toEqual([]);

  await phone.tap('Special dates and blocks');
  await phone.tap('Add a special date');
  await phone.fill({ Date: '2027-03-03' });
  await phone.finish('Save');
  await expect(phone.control('Wednesday, March 3 Closed')).toBeVisible();
});

test('the calendar blocks free time for a standing tenant, and links to a booking in the way', async ({
  newPhone,
  host,
  guest,
}) => {
  const space = await host.publish();
  await guest.bookAndPay(space, at('14:00'));
  const phone = await newPhone(host, AS_HOST);
  await phone.open('/calendar');
  await phone.tap('Tuesday, February 23', 'radio');
  await phone.tap('Sala Ipê, Free, 08:00–09:00');
  await phone.fill({ To: '14:15', 'Reason (optional)': 'Dr. Souza' });
  await phone.tap('Repeat every week', 'switch');
  await phone.tap('Save');
  await phone.sees('There is a booking in that time');
  await phone.finish(/^Tue, Mar 2 · 14:00–15:00/);
  await phone.sees('You earn', 'This guest has no earlier bookings with you.');
  await phone.tap('Back');
  await expect(phone.field('Reason (optional)')).toHaveValue('Dr. Souza');
  await phone.fill({ To: '12:00' });
  await phone.finish('Save');

  await phone.tap('Next month');
  await phone.tap('Tuesday, March 2, 1 h booked', 'radio');
  await expect(phone.control('Sala Ipê, Booking, Gabriel Lima, 14:00–15:00')).toBeVisible();
  await phone.tap('Sala Ipê, Blocked, Dr. Souza, 08:00–12:00');
  await phone.finish('Remove');
  expect([
    (await guest.freeTimes(space))[0],
    (await guest.freeTimes(space, { date: '2027-03-09' }))[0],
  ]).toEqual(['08:00', '12:00']);
});

test('a failed photo is retried with the draft kept, and spaces are duplicated and deleted', async ({
  newPhone,
  host,
  guest,
}) => {
  const space = await host.publish();
  await guest.book(space, at('09:00'));
  const phone = await newPhone(host, AS_HOST);
  await phone.open();
  await phone.tap('Sala Ipê Published');
  await phone.tap(/^Photos/);
  await phone.page.route('**/spaces/*/photos', (route) => route.abort(), { times: 1 });
  await phone.choosePhotos('Add photos', 'teal');
  await phone.sees("This photo wasn't uploaded");
  await phone.tap('Try again');
  await phone.tap('Move photo 2 earlier');
  await expect
    .poll(async () => (await host.get(`/spaces/${space.id}`)).photos.indexOf(space.photos[0]))
    .toBe(1);
  await phone.tap('Done');

  await phone.tap('Delete space');
  await phone.sees('Delete this space?');
  await phone.tap('Delete space');
  await phone.sees('There are bookings still to come');
  await phone.finish('Not now');
  await phone.tap('Duplicate');
  await phone.sees('Sala Ipê (copy)', 'Draft');
  await phone.tap('Delete space');
  await phone.finish('Delete space');
  await phone.sees('My spaces');
  await expect(phone.text('Sala Ipê (copy)')).toHaveCount(0);
});

test('a new host goes from sign-up to a statement that matches her bookings', async ({
  newPhone,
  server,
  guest,
}) => {
  const phone = await newPhone();
  await phone.open('/sign-in');
  await phone.signUp('Marta Reis', 'marta@example.com', PASSWORD);
  await phone.tab('Profile');
  await phone.tap(/^Switch to hosting/);
  await phone.sees('Hi, Marta', 'Add your first space');
  const host = await server.visitor.signIn('marta@example.com');

  await phone.tap('Add your name and phone');
  await phone.fill({ Phone: '11 91234 5678', City: 'campin' });
  await phone.tap('Campinas SP');
  await phone.choosePhotos('Change photo', 'teal');
  await expect(phone.control('Remove photo')).toBeVisible();
  await phone.tap('Save');
  await phone.tap('Add business details');
  await phone.fill({ Code: await host.lastCode() });
  await phone.tap('Confirm');
  await phone.tap('Company', 'tab');
  await phone.fill({ 'Legal name': 'Clínica Reis Ltda', CNPJ: '12.abc.345/01de-36' });
  await phone.tap('Save');
  await phone.sees(/^That isn't a valid CNPJ/);
  await phone.fill({ CNPJ: '12.abc.345/01de-35' });
  await phone.tap('Save');
  await phone.tap('Add a Pix key');
  await phone.tap('Phone', 'checkbox');
  await phone.fill({ 'Pix key': '(11) 91234-5678', Password: PASSWORD });
  await phone.tap('Save');
  await expect(phone.text('Done')).toHaveCount(3);

  const space = await host.publish({ priceHour: 4995 });
  const book = (date, quantity) =>
    guest.bookAndPay(space, at('09:00', `2027-03-${date}`), { quantity });
  const [, lateCancelled, refunded] = [
    await book('02', 3),
    await book('04', 1),
    await book('10', 1),
    await book('16', 2),
  ];
  await guest.setClock('2027-03-03T20:00:00Z');
  for (const booking of [lateCancelled, refunded]) await guest.act(booking, 'cancel');

  await phone.open();
  await phone.tap(/^Earned in March 2027 R\$\s199\.80 Upcoming R\$\s99\.90/, 'link');
  const rows = parse(await phone.download('Share statement (CSV)'), {
    bom: true,
    delimiter: ';',
    from: 2,
  });
  expect(rows.map((row) => [row[0], ...row.slice(4, 8)])).toEqual([
    ['02/03/2027', 'Gabriel Lima', 'Completed', '149,85', '0,00'],
    ['04/03/2027', 'Gabriel Lima', 'Cancelled with no refund', '49,95', '0,00'],
    ['16/03/2027', 'Gabriel Lima', 'Confirmed', '0,00', '99,90'],
  ]);
  await phone.tap('Still owed R$ 199.80', 'link');
  await expect(phone.page.getByRole('link', { name: /Gabriel Lima/ })).toHaveText([
    /149\.85/,
    /49\.95/,
  ]);
});
