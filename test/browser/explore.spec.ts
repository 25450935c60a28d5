import { SAO_PAULO } from '../support/client';
import { expect, test } from './phone';

test('the map shows price pins, and searches the area it is moved to', async ({
  newPhone,
  host,
}) => {
  await host.publish({ title: 'Sala <i>Sé</i>' });
  await host.publish({ title: 'Sala Distante', priceHour: 8000, lat: SAO_PAULO.lat - 0.12 });
  const phone = await newPhone();
  await phone.open();
  await phone.sees('Sala <i>Sé</i>');
  await phone.tap('Map');
  await phone.tap('R$ 50');
  await phone.sees('Sala <i>Sé</i>');
  await expect(phone.control('R$ 80')).toHaveCount(0);

  for (let times = 0; times < 3; times++) await phone.tap('Zoom out');
  await phone.tap('Search this area');
  await phone.tap('R$ 80');
  await phone.tap(/^Sala Distante/);
  await phone.sees('Check availability');
});

test('a newcomer far from Brazil is offered its cities, and the list filters and pages', async ({
  newPhone,
  host,
}) => {
  await Promise.all(
    Array.from({ length: 23 }, (_, index) =>
      host.publish({
        title: `Sala ${index}`,
        lat: SAO_PAULO.lat - index / 500,
        specialty: index === 7 ? 'studio' : 'clinic_room',
      }),
    ),
  );
  const phone = await newPhone(null, { geolocation: { latitude: 52.5, longitude: 13.4 } });
  await phone.open();
  await phone.sees('No spaces match — widen the area or dates');
  await phone.tap('São Paulo');
  await phone.tap('Studio', 'checkbox');
  await expect(phone.page.getByRole('link', { name: /^Sala/ })).toHaveText([/^Sala 7/]);
  await phone.tap('Day', 'checkbox');
  await phone.tap('Clear filters');
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.text('Sala 22')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a favorite that was taken down says so, and the host's card lists her other spaces", async ({
  newPhone,
  host,
  guest,
}) => {
  const [gone, kept] = [await host.publish({ title: 'Sala Antiga' }), await host.publish()];
  await guest.put(`/favorites/${gone.id}`);
  await host.post(`/spaces/${gone.id}/unpublish`);
  const phone = await newPhone(guest);
  await phone.open('/favorites');
  await phone.sees('No longer available');
  await phone.tap('Unfavorite Sala Antiga');
  await phone.sees('No favorites');

  await phone.open(`/spaces/${kept.id}`);
  await phone.tap(/^Helena Prado/);
  await expect(phone.page.getByRole('button', { name: /^Sala/ })).toHaveText([/^Sala Ipê/]);
});
