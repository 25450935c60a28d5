import { readdir } from 'node:fs/promises';
import axe from 'axe-core';
import { PASSWORD, SHIFTS, at } from '../support/client';
import { expect, test } from './phone';

const LOOKS = [
  { width: 360, language: 'pt-BR', theme: 'dark' },
  { width: 390, language: 'en', theme: 'light' },
];

/** Each screen's address, and after it the buttons that open its sheets, in English and Portuguese. */
async function tour({ host, guest }) {
  await host.verified();
  await host.patch('/me', {
    name: 'Maria Aparecida de Albuquerque Vasconcelos e Silva',
    bio: 'Psicóloga clínica. '.repeat(8),
  });
  await host.put('/me/payout-key', { kind: 'email', key: host.email, password: PASSWORD });
  const space = await host.publish({
    title: 'Consultório de psicologia com sala de espera e estacionamento na Consolação',
    description: 'Sala silenciosa. '.repeat(12),
    facilities: ['wifi', 'soundproofing', 'Brinquedoteca equipada'],
    instantBook: false,
    closedOnHolidays: true,
    priceHour: 125050,
    priceShift: 450000,
    priceDay: 900000,
    shifts: SHIFTS,
    rates: [{ unit: 'hour', price: 7000, from: '16:00' }],
    longBookingDiscount: { fromHours: 2, percent: 10 },
  });
  const paid = await guest.pay(
    await host.act(await guest.book(space, at('11:00', '2027-02-22'), { quantity: 2 }), 'accept'),
  );
  const [request] = (
    await guest.bookSeries(space, [at('15:00', '2027-02-22'), at('15:00', '2027-03-01')])
  ).bookings;
  await host.post(`/spaces/${space.id}/blocks`, {
    start: at('17:00', '2027-02-22'),
    end: at('18:00', '2027-02-22'),
    reason: 'Manutenção',
    repeatWeeklyUntil: '2027-03-01',
  });
  await host.post('/me/away', { fromDate: '2027-03-01', toDate: '2027-03-01' });
  await guest.put(`/favorites/${space.id}`);
  const review = `/review?spaceId=${space.id}&unit=hour&quantity=2&start=2027-03-19T12:00:00Z`;
  const editor = `/host/spaces/${space.id}`;

  return {
    visitor: [['/sign-in', /^(Forgot|Esqueceu)/], ['/account'], ['/nowhere']],
    guest: [
      ['/', /^(Search by place|Buscar por lugar)/, /^(Any date|Qualquer data)$/, /^(Map|Mapa)$/],
      ['/favorites'],
      ['/bookings'],
      ['/inbox'],
      ['/account', /^(Theme|Tema)/],
      [`/spaces/${space.id}`, /^(Check availability|Ver disponibilidade)$/],
      [`/hosts/${host.id}`],
      [review],
      [`${review}&everyWeeks=1&count=3`],
      ['/legal/terms'],
      [`/bookings/${paid.id}`, /^(Cancel booking|Cancelar reserva)$/],
      [`/threads/${paid.threadId}`],
      ...[
        'profile',
        'confirm-email',
        'email',
        'password',
        'devices',
        'notifications',
        'delete',
      ].map((name) => [`/settings/${name}`]),
    ],
    host: [
      ['/dashboard', /^(Create|Criar)$/],
      ['/calendar', /Manutenção/],
      ['/account'],
      [`/bookings/${request.id}`, /^(Decline|Recusar)$/],
      ...['bookings', 'earnings', 'payouts', 'payout-key', 'business', 'away', 'spaces/new'].map(
        (name) => [`/host/${name}`],
      ),
      [editor],
      [`${editor}/details`],
      [`${editor}/location`, /^(Time zone|Fuso)/],
      [`${editor}/photos`],
      [`${editor}/hours`],
      [`${editor}/closures`, /^(Add a special|Adicionar data)/],
      [`${editor}/prices`, /^Morning/, /^(Add a rate|Adicionar tarifa)$/],
    ],
  };
}

async function faultsOn(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  const faults = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  const raw = /undefined|NaN|\{\{|\d{4}-\d\d-\d\dT|[0-9a-f]{8}-[0-9a-f]{4}-|\b[a-z]+_[a-z]+\b/.exec(
    await page.locator('body').innerText(),
  );
  if (raw) faults.push(`raw text: ${raw[0]}`);
  if (await page.locator('html').evaluate((html) => html.scrollWidth > html.clientWidth))
    faults.push('the page is wider than the window');
  return faults;
}

for (const { width, ...preferences } of LOOKS) {
  for (const role of ['visitor', 'guest', 'host']) {
    test(`every ${role} screen loads from its address and passes axe: ${preferences.language}, ${preferences.theme}, ${width} px`, async ({
      newPhone,
      host,
      guest,
    }, testInfo) => {
      test.slow();
      const stops = (await tour({ host, guest }))[role];
      const phone = await newPhone({ host, guest }[role], {
        viewport: { width, height: 780 },
        reducedMotion: 'reduce',
        preferences: { ...preferences, mode: role === 'host' ? 'host' : 'guest' },
      });
      let shots = 0;
      async function inspect(name) {
        await expect.soft
          .poll(() => faultsOn(phone.page), { message: name, timeout: 10_000 })
          .toEqual([]);
        await phone.page.screenshot({
          path: testInfo.outputPath(`${String(++shots).padStart(2, '0')}.png`),
        });
      }

      for (const [address, ...buttons] of stops) {
        await phone.open(address);
        await expect(phone.page.getByRole('heading', { level: 1 })).toBeVisible();
        await inspect(address);
        for (const button of buttons) {
          await phone.tap(button);
          await expect(phone.page.locator('[role=dialog], .saleta-map').last()).toBeInViewport();
          await inspect(`${address} ${button}`);
          await phone.page.keyboard.press('Escape');
          await phone.sheetClosed();
        }
      }
    });
  }
}

test('the tour leaves no screen out', async ({ host, guest }) => {
  const visited = Object.values(await tour({ host, guest }))
    .flat()
    .map(([address]) => address.split('?')[0]);
  const files = await readdir(new URL('../../mobile/src/app', import.meta.url), {
    recursive: true,
  });
  const routes = files
    .filter((file) => /(^|\/)[^_+/][^/]*\.tsx$/.test(file))
    .map((file) => file.replace(/\(tabs\)\/|\/?(index)?\.tsx$/g, '').replace(/\[\w+\]/g, '[^/]+'));
  expect(routes.length).toBeGreaterThan(30);
  expect(
    routes.filter((route) => !visited.some((address) => new RegExp(`^/${route}$`).test(address))),
  ).toEqual([]);
});
