import ICAL from 'ical.js';
import { MANAUS, PASSWORD, SHIFTS, at, weekly } from '../support/client';
import { AS_HOST, expect, test } from './phone';

test('a visitor filters by time, books hours across a rate band, signs up midway and retries a declined card', async ({
  newPhone,
  host,
}) => {
  await host.publish({
    title: 'Sala Noturna',
    openingHours: weekly('08:00', '22:00'),
    rates: [{ unit: 'hour', price: 7000, from: '17:00' }],
    longBookingDiscount: { fromHours: 3, percent: 10 },
  });
  await host.publish({ title: 'Sala Diurna' });
  const phone = await newPhone();
  await phone.open();
  await phone.sees('Sala Diurna');
  await phone.tap('Any date');
  await phone.tap('Next month');
  await phone.tap('Tuesday, March 2', 'radio');
  await phone.tap('At a set time', 'switch');
  await phone.fill({ Start: '16:00' });
  await phone.step('Duration', 2);
  await phone.finish('Show spaces');
  await phone.sees('R$ 188.10', 'total, 16:00–19:00');
  await expect(phone.text('Sala Diurna')).toHaveCount(0);

  await phone.tap(/^Sala Noturna/, 'link');
  await phone.tap('Check availability');
  await expect(phone.page.getByRole('tab')).toHaveText(['Hour']);
  await phone.review();
  await phone.sees(
    '1 hour × R$ 50.00',
    '2 hours × R$ 70.00',
    '−R$ 19.00',
    'R$ 17.10',
    /^Free cancellation until Mar 1, 16:00/,
  );
  await phone.acceptTerms();
  await phone.tap('Pay R$ 188.10');
  await phone.signUp('Ana', 'ana@example.com', PASSWORD);
  await phone.tap('Pay R$ 188.10');

  await phone.tap('Declined', 'checkbox');
  await phone.tap('Pay R$ 188.10');
  await phone.sees('Your card was declined. Try another one.');
  await phone.tap('Approved', 'checkbox');
  await phone.finish('Pay R$ 188.10');
  await phone.sees('Confirmed');
});

test('hours that a shift covers for less switch to it in one tap', async ({
  newPhone,
  host,
  guest,
}) => {
  const phone = await newPhone(guest);
  await phone.openPicker(await host.publish({ priceShift: 15000, shifts: SHIFTS }));
  await phone.step('Duration', 3);
  await phone.tap('13:00, R$ 220', 'radio');
  await phone.sees('Afternoon (13:00–18:00) covers this for R$ 22 less');
  await phone.tap('Switch');
  await phone.sees('R$ 198.00');
  await phone.review();
  await phone.pay('R$ 198.00');
  expect(await guest.list('/bookings')).toMatchObject([{ unit: 'shift', shiftName: 'Afternoon' }]);
});

test("a day booked from Tokyo is shown and kept in the space's time", async ({
  newPhone,
  host,
  guest,
}) => {
  const phone = await newPhone(guest, { timezoneId: 'Asia/Tokyo' });
  await phone.openPicker(await host.publish({ ...MANAUS, priceDay: 30000 }), 'Day');
  await phone.sees('Times are in Manaus time (GMT−4)', 'Tue, Mar 2 · 08:00–18:00');
  await phone.review();
  await phone.pay('R$ 330.00');
  await phone.sees('08:00–18:00', 'Tuesday, March 2', 'Times are in Manaus time (GMT−4)');
  expect(await guest.list('/bookings')).toMatchObject([
    { start: '2027-03-02T12:00:00.000Z', end: '2027-03-02T22:00:00.000Z' },
  ]);
});

test('a changed price and a newer legal text are shown and accepted again', async ({
  newPhone,
  server,
  host,
  guest,
}) => {
  const space = await host.publish();
  const phone = await newPhone(guest);
  await phone.openPicker(space);
  await phone.review('09:00');
  await phone.acceptTerms();
  await host.patch(`/spaces/${space.id}`, { priceHour: 6000 });
  await phone.tap('Pay R$ 55.00');
  await phone.sees(/^The amount or the time has changed/);

  await phone.acceptTerms();
  await server.query(
    `insert into legal_docs (kind, version, bodies, published_at) select kind, '2.0', bodies, now() from legal_docs where kind = 'terms'`,
  );
  await phone.tap('Pay R$ 66.00');
  await phone.sees(/^The terms were updated/, 'Version 2.0');
  await expect(phone.control('Pay R$ 66.00')).toBeDisabled();
  expect(await guest.list('/bookings')).toEqual([]);
  await phone.tap(/Terms of Use/, 'checkbox');
  await phone.tap('Pay R$ 66.00');
  await phone.sees('Awaiting payment');
});

test('twelve Tuesday afternoons, across a holiday and a taken date, are paid once, and one is cancelled', async ({
  newPhone,
  server,
  host,
  guest,
}) => {
  await guest.setClock('2027-08-30T12:00:00Z');
  const space = await host.publish({
    instantBook: false,
    closedOnHolidays: true,
    priceShift: 15000,
    shifts: SHIFTS,
  });
  await (await server.visitor.signUp()).book(space, at('15:00', '2027-09-21'));
  const [phone, hostPhone] = [await newPhone(guest), await newPhone(host, AS_HOST)];
  await phone.open(`/spaces/${space.id}`);
  await phone.tap('Check availability');
  await phone.tap('Shift', 'tab');
  await phone.tap(/^Tuesday, August 31/, 'radio');
  await phone.tap('Repeat', 'checkbox');
  await phone.step('Dates', 13);
  await phone.review('Afternoon');

  // Of seventeen Tuesdays, three are holidays, one is taken and the guest leaves out one more.
  await expect(phone.control('Tue, Sep 7 Independence Day Holiday', 'checkbox')).toBeDisabled();
  await expect(phone.control('Tue, Sep 21 Taken', 'checkbox')).toBeDisabled();
  await phone.tap(/^Tue, Dec 21/, 'checkbox');
  await phone.sees('12 dates', 'R$ 2,376.00');
  await phone.acceptTerms();
  await phone.tap('Request booking');

  await hostPhone.open();
  await hostPhone.tap(/^Gabriel Lima.*12 dates.*2,160\.00/, 'link');
  await hostPhone.tap('Accept');
  await phone.tap('Pay R$ 2,376.00');
  await phone.finish('Pay R$ 2,376.00');

  await phone.tap('Tue, Sep 14 Confirmed');
  await phone.sees('Weekly · Date 2 of 12');
  await phone.tap('Cancel booking');
  await phone.sees('Full refund: R$ 198.00');
  await phone.finish('Cancel booking');
  await phone.sees('Cancelled', 'Refund');
  const standing = await guest.list('/bookings', { tab: 'upcoming' });
  expect(standing).toHaveLength(11);
  expect(await guest.ledger(standing[0].paymentIntentId)).toEqual({
    charged: 237600,
    refunded: 19800,
  });

  await phone.tap('Tue, Aug 31 Confirmed');
  expect(
    new ICAL.Component(ICAL.parse(await phone.download('Add to calendar'))).getAllSubcomponents(
      'vevent',
    ),
  ).toHaveLength(11);
  await phone.tap('Extend');
  await phone.sees('Tue, Dec 21 · 13:00–18:00');
});
