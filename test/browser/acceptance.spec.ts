import { MANAUS, PASSWORD, at, refusal } from '../support/client';
import { AS_HOST, expect, test } from './phone';

test('1. a new account sees the empty Favorites and My bookings', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.open();
  await phone.tab('Profile');
  await phone.tap('Sign in or sign up');
  await phone.signUp('Ana', 'ana@example.com', PASSWORD);
  await expect(phone.control('Explore', 'heading')).toBeVisible();
  await phone.tab('Favorites');
  await phone.sees('No favorites');
  await phone.tab('Bookings');
  await phone.sees('No bookings yet');
});

test("2. a host creates and publishes a space, and it appears on a guest's Explore", async ({
  newPhone,
  host,
}) => {
  const phone = await newPhone(host);
  await phone.open('/account');
  await phone.tap(/^Switch to hosting/);
  await phone.tap('Add your first space');
  await phone.fill({ Title: 'Sala Jacarandá' });
  await phone.tap('Continue');
  await expect(phone.control('Publish')).toBeDisabled();

  await phone.tap(/^Location/);
  await phone.fill({ Address: 'Rua Galvão Bueno, 100, Liberdade, São Paulo' });
  await phone.sees(/^We found Liberdade, but not the street/);
  await phone.control('Pin of the space', 'group').click({ position: { x: 150, y: 150 } });
  await phone.page
    .getByTitle('Pin of the space')
    .dragTo(phone.control('Pin of the space', 'group'), {
      targetPosition: { x: 260, y: 150 },
      steps: 5,
    });
  await phone.tap('Save');

  await phone.tap(/^Photos/);
  await phone.choosePhotos('Add photos', 'teal', 'orange');
  await expect(phone.control('Photo 2 of 2', 'img')).toBeVisible();
  await phone.tap('Done');

  await phone.tap(/^Weekly hours/);
  await phone.step('Cleaning interval', 4);
  await phone.tap('Save');
  await phone.tap(/^Prices and shifts/);
  await phone.fill({ 'Price per hour': '50' });
  await phone.tap('Save');
  await phone.tap('Publish');
  await phone.sees('Published');

  const space = await host.get(`/spaces/${(await host.list('/me/spaces'))[0].id}`);
  expect(space).toMatchObject({
    priceHour: 5000,
    cleaningMinutes: 30,
    openingHours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, open: '08:00', close: '18:00' })),
  });
  expect(space.lng).toBeGreaterThan(
    (await host.list('/places', { q: 'Liberdade, São Paulo' }))[0].lng + 0.002,
  );

  const guestPhone = await newPhone();
  await guestPhone.open();
  await guestPhone.sees('Near you', 'within 10 km', 'Sala Jacarandá', 'R$ 50');
});

test('3. after a booking of 09:00–10:00, 10:00 is disabled and 10:30 is enabled', async ({
  newPhone,
  host,
  guest,
}) => {
  const space = await host.publish();
  await guest.bookAndPay(space, at('09:00'));
  const phone = await newPhone();
  await phone.openPicker(space);
  await expect(phone.control('09:00, Taken', 'radio')).toBeDisabled();
  await expect(phone.control('10:00, Cleaning', 'radio')).toBeDisabled();
  await expect(phone.control('10:30, R$ 55', 'radio')).toBeEnabled();
});

test('4. Pay stays disabled with only the terms box ticked', async ({ newPhone, host, guest }) => {
  const phone = await newPhone(guest);
  await phone.openPicker(await host.publish());
  await phone.review('09:00');
  await phone.tap(/Terms of Use/, 'checkbox');
  await phone.control('Pay R$ 55.00').click({ force: true });
  await phone.tap('Read: Rental Contract');
  await phone.sees('Version 1.0', '6. Cancellation');
  await phone.tap('Back');
  await expect(phone.control(/Terms of Use/, 'checkbox')).toBeChecked();
  await expect(phone.control('Pay R$ 55.00')).toBeDisabled();
  expect(await guest.list('/bookings')).toEqual([]);
});

test('5. two instant hours at 5000 cost 11000, are confirmed, and post a system message', async ({
  newPhone,
  host,
  guest,
}) => {
  const phone = await newPhone(guest);
  await phone.openPicker(await host.publish());
  await phone.step('Duration', 1);
  await phone.review('09:00');
  await phone.pay('R$ 110.00');
  expect(await guest.list('/bookings')).toMatchObject([{ total: 11000, status: 'confirmed' }]);
  await phone.tap('Chat');
  await phone.tap(/^Booking confirmed: Tue, Mar 2, 09:00–11:00/, 'link');
  await phone.sees('Directions');
});

test('6. the host declines a request, and the guest sees the reason and gets a push', async ({
  newPhone,
  host,
  guest,
}) => {
  const pushes = await guest.phone();
  const [guestPhone, hostPhone] = [await newPhone(guest), await newPhone(host, AS_HOST)];
  await guestPhone.openPicker(await host.publish({ instantBook: false }));
  await hostPhone.open();
  await guestPhone.review('09:00');
  await guestPhone.acceptTerms();
  await guestPhone.tap('Request booking');
  await guestPhone.sees('Pending');

  await hostPhone.sees('1 Pending');
  await hostPhone.tap(/^Gabriel Lima/, 'link');
  await hostPhone.tap('Decline');
  await hostPhone.fill({ Reason: 'The room is being painted' });
  await hostPhone.finish('Decline request');

  await guestPhone.sees('Declined', 'The room is being painted');
  expect(await pushes()).toMatchObject([
    { body: expect.stringContaining('The room is being painted') },
  ]);
});

test('7. two devices confirm one slot, and one sees "That time was just taken"', async ({
  newPhone,
  server,
  host,
  guest,
}) => {
  const space = await host.publish();
  const phones = [await newPhone(guest), await newPhone(await server.visitor.signUp())];
  for (const phone of phones) {
    await phone.openPicker(space);
    await phone.review('09:00');
    await phone.acceptTerms();
  }
  await Promise.all(phones.map((phone) => phone.tap('Pay R$ 55.00')));
  const outcomes = await Promise.all(
    phones.map((phone) =>
      phone.text(/^(That time was just taken|Awaiting payment)$/).textContent(),
    ),
  );
  expect(outcomes.toSorted()).toEqual(['Awaiting payment', 'That time was just taken']);

  const loser = phones[outcomes.indexOf('That time was just taken')];
  await loser.tap(/10:30–11:30/);
  await loser.pay('R$ 55.00');
});

test('8. an unpaid booking expires after 15 minutes and frees its slot', async ({
  newPhone,
  host,
  guest,
}) => {
  const booking = await guest.book(await host.publish(), at('09:00'));
  const phone = await newPhone(guest);
  await phone.open(`/bookings/${booking.id}`);
  await phone.sees('Awaiting payment', /^14:\d\d left$/);
  await guest.setClock('2027-02-22T12:15:00Z');
  await phone.sees('Expired');
  await phone.tap('Book again');
  await expect(phone.control('09:00, R$ 55', 'radio')).toBeChecked();
});

test('9. cancelling 48 hours ahead gives a full refund', async ({ newPhone, host, guest }) => {
  const booking = await guest.bookAndPay(await host.publish(), at('09:00', '2027-02-24'));
  const phone = await newPhone(guest);
  await phone.open('/bookings');
  await phone.tap(/^Sala Ipê/, 'link');
  await phone.tap('Cancel booking');
  await phone.sees('Full refund: R$ 55.00');
  await phone.finish('Cancel booking');
  await phone.sees('Cancelled');
  expect(await guest.ledger(booking.paymentIntentId)).toEqual({ charged: 5500, refunded: 5500 });
  await phone.tap('Back');
  await phone.sees('No bookings yet');
});

test('10. with location denied, Explore starts at the profile city and a typed city works', async ({
  newPhone,
  host,
  guest,
}) => {
  await host.publish({ title: 'Sala Rio Negro', ...MANAUS });
  await host.publish({ title: 'Sala Savassi', lat: -19.935, lng: -43.935 });
  await guest.patch('/me', { city: 'belo horizonte' });
  const phone = await newPhone(guest, { permissions: [] });
  await phone.open();
  await phone.sees('Sala Savassi');
  await phone.tap('Search by place: Belo Horizonte');
  await phone.fill({ 'City, district, address or CEP': 'manaus' });
  await phone.finish(/^Manaus/);
  await phone.sees('Manaus', 'Sala Rio Negro');
  await expect(phone.text('Sala Savassi')).toHaveCount(0);
});

test('11. offline, Send shows the offline message and nothing is sent', async ({
  newPhone,
  host,
  guest,
}) => {
  const phone = await newPhone(guest);
  await phone.open(`/spaces/${(await host.publish()).id}`);
  await phone.tap('Message host');
  await phone.fill({ Message: 'Written offline' });
  await phone.setOffline(true);
  await phone.sees("You're offline");
  await phone.tap('Send');
  await expect(phone.page.getByRole('status')).toHaveText("You're offline");
  await expect(phone.field('Message')).toHaveValue('Written offline');

  const reconnected = phone.page.waitForEvent('websocket');
  await phone.setOffline(false);
  await reconnected;
  await expect(phone.text("You're offline")).toHaveCount(0);
  expect(await guest.messages((await guest.list('/threads'))[0].id)).toEqual([]);
});

test('12. after Delete account, sign-in fails and the favorites are gone', async ({
  newPhone,
  server,
  host,
  guest,
}) => {
  await host.publish();
  const phone = await newPhone(guest);
  await phone.open();
  await phone.tap('Favorite Sala Ipê');
  await phone.tab('Favorites');
  await phone.sees('Sala Ipê');
  await phone.tab('Profile');
  await phone.tap('Delete account');
  await phone.sees('What is erased');
  await phone.tap('Delete account');
  await phone.fill({ Password: PASSWORD });
  await phone.finish('Delete for good');

  await phone.tab('Favorites');
  await phone.tap('Sign in or sign up');
  await phone.fill({ 'E-mail': guest.email, Password: PASSWORD });
  await phone.tap('Sign in');
  await phone.sees('Wrong e-mail or password');
  expect((await refusal(guest.get('/favorites'))).status).toBe(401);
  expect(await server.query('select from favorites')).toEqual([]);
});
