import { accountApi } from '@saleta/core/contracts/account';
import { authApi } from '@saleta/core/contracts/auth';
import { availabilityApi } from '@saleta/core/contracts/availability';
import { bookingsApi } from '@saleta/core/contracts/bookings';
import { chatApi } from '@saleta/core/contracts/chat';
import { closuresApi } from '@saleta/core/contracts/closures';
import { earningsApi } from '@saleta/core/contracts/earnings';
import { hostingApi } from '@saleta/core/contracts/hosting';
import { legalApi } from '@saleta/core/contracts/legal';
import { paymentsApi } from '@saleta/core/contracts/payments';
import { searchApi } from '@saleta/core/contracts/search';
import { favoritesApi, spacesApi } from '@saleta/core/contracts/spaces';
import { expect, test } from 'vitest';
import { LEGAL, PASSWORD, SAO_PAULO, TUESDAY, at, photo } from '../../test/support/client';
import { connect } from '../../test/support/socket';
import { useWorld } from './world';

const world = useWorld();

const OPEN_TO_VISITORS = [
  'GET /health',
  'GET /holidays',
  'GET /hosts/{id}',
  'GET /legal/{kind}',
  'GET /media/{key}',
  'GET /places',
  'GET /places/busiest',
  'GET /places/nearby',
  'GET /spaces',
  'GET /spaces/{id}',
  'GET /spaces/{id}/calendar',
  'GET /spaces/{id}/quote',
  'GET /spaces/{id}/slots',
  'POST /auth/refresh',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
  'POST /auth/revoke',
  'POST /auth/signin',
  'POST /auth/signup',
  'POST /series/preview',
];

const AWKWARD = [
  null,
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  "'; --%_\\",
  'x'.repeat(3000),
  '__proto__',
  -1,
  0,
  1.5,
  2 ** 31,
  1e308,
  true,
  [],
  [null],
  {},
  '2027-02-30',
  '2000-01-01',
  '2099-12-31',
  '0000-01',
  '2099-12',
  '2000-01-01T00:00:00+14:00',
  '2099-12-31T23:30',
  '9999-12-31T23:59:59Z',
  '24:00',
  '1.5_00000000-0000-0000-0000-000000000000',
  '00000000-0000-0000-0000-000000000000',
];

/** Every route that the server mounted, from the API reference that it makes of them. */
async function routeTable() {
  const { paths } = await world.visitor.get('/docs/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
      path,
      method: method.toUpperCase(),
      name: `${method.toUpperCase()} ${path}`,
      parameters,
      schema: requestBody?.content['application/json']?.schema,
      upload: Boolean(requestBody?.content['multipart/form-data']),
    })),
  );
}

/** A host's and a guest's belongings, and a valid request for any route that acts on them. */
async function scene() {
  const [host, guest] = await Promise.all([
    world.visitor.signUp().then((user) => user.verified()),
    world.visitor.signUp(),
  ]);
  const space = await host.publish();
  const series = await guest.bookSeries(space, [at('09:00'), at('09:00', '2027-03-09')]);
  const [booking] = series.bookings;
  const ids = {
    spaces: space.id,
    favorites: space.id,
    hosts: host.id,
    series: series.id,
    bookings: booking.id,
    threads: booking.threadId,
    media: space.photos[0],
    'payment-intents': (await guest.act(booking, 'payment-intent')).id,
    blocks: (
      await host.post(`/spaces/${space.id}/blocks`, { start: at('16:00'), end: at('17:00') })
    ).id,
    away: (await host.post('/me/away', { fromDate: '2027-06-01', toDate: '2027-06-02' })).id,
    sessions: (await (await host.signIn()).list('/me/sessions'))[0].id,
  };
  const known = {
    ...LEGAL,
    ...SAO_PAULO,
    spaceId: space.id,
    spaceIds: [space.id],
    guestId: guest.id,
    photos: space.photos,
    email: host.email,
    password: PASSWORD,
    currentPassword: PASSWORD,
    newPassword: PASSWORD,
    code: '123456',
    date: TUESDAY,
    fromDate: '2027-07-01',
    toDate: '2027-07-02',
    repeatWeeklyUntil: '2027-03-09',
    month: '2027-03',
    start: at('13:00'),
    end: at('14:00'),
    from: at('08:00'),
    to: at('18:00'),
    starts: [at('13:00')],
    open: '08:00',
    close: '18:00',
    timezone: 'America/Sao_Paulo',
    phone: '11912345678',
    taxId: '52998224725',
    key: '52998224725',
    version: '1.0',
    shifts: [{ name: 'Morning', start: '08:00', end: '12:00', price: 100 }],
    rates: [
      {
        unit: 'hour',
        price: 100,
        weekdays: [1],
        from: '08:00',
        to: '09:00',
        fromDate: TUESDAY,
        toDate: TUESDAY,
      },
    ],
    cursor: undefined,
    after: undefined,
    expectedTotal: undefined,
    expectedEnd: undefined,
    expectedRefund: undefined,
  };
  function example(name, schema) {
    if (name in known) return known[name];
    if (schema.anyOf) return example(name, schema.anyOf[0]);
    if (schema.properties)
      return Object.fromEntries(
        Object.entries(schema.properties).map(([key, part]) => [key, example(key, part)]),
      );
    return (
      schema.const ??
      schema.enum?.[0] ??
      { array: schema.items && [example('', schema.items)], string: 'text', boolean: true }[
        schema.type
      ] ??
      Math.max(schema.minimum ?? 1, 1)
    );
  }
  function requestFor({ path, parameters, schema }) {
    const part = (place) =>
      Object.fromEntries(
        parameters
          .filter((parameter) => parameter.in === place)
          .map(({ name, schema: shape }) => [
            name,
            ids[new RegExp(`([\\w-]+)/\\{${name}\\}`).exec(path)?.[1]] ?? example(name, shape),
          ]),
      );
    return { params: part('path'), query: part('query'), body: schema && example('', schema) };
  }
  return { host, guest, space, booking, requestFor };
}

async function send(user, route, { params, query, body }) {
  const inUrl = (value) =>
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(inUrl(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, inUrl(value)]],
    ),
  );
  const form = new FormData();
  if (route.upload) form.append('file', new Blob([await photo().toBuffer()]), 'photo.jpg');
  const response = await user.send(route.method, `${path}?${search}`, route.upload ? form : body);
  return { status: response.status, text: await response.text() };
}

/** The value with one of its parts, at any depth, replaced by something awkward. */
function* spoiled(value) {
  if (value === null || typeof value !== 'object') return;
  for (const key of Object.keys(value)) {
    for (const part of [...AWKWARD, ...spoiled(value[key])])
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: part });
  }
}

test('every endpoint in the contracts is mounted, and nothing else', async () => {
  const declared = [
    accountApi,
    authApi,
    availabilityApi,
    bookingsApi,
    chatApi,
    closuresApi,
    earningsApi,
    favoritesApi,
    hostingApi,
    legalApi,
    paymentsApi,
    searchApi,
    spacesApi,
  ]
    .flatMap(Object.values)
    .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);
  expect((await routeTable()).map(({ name }) => name).sort()).toEqual(
    [...declared, 'GET /health'].sort(),
  );
});

test('a visitor is refused everywhere but the listed routes', async () => {
  const { requestFor } = await scene();
  const open = [];
  for (const route of await routeTable()) {
    const { text } = await send(world.visitor, route, requestFor(route));
    if (!text.includes('"unauthenticated"') || route.name === 'POST /auth/refresh')
      open.push(route.name);
  }
  expect(open.sort()).toEqual(OPEN_TO_VISITORS);
});

test("a stranger is refused on every route that names someone else's thing, where an owner is not", async () => {
  const stranger = await world.visitor.signUp();
  const routes = (await routeTable()).filter(
    ({ name, path }) => path.includes('{id}') && !OPEN_TO_VISITORS.includes(name),
  );
  expect(routes.length).toBeGreaterThan(25);
  for (const route of routes) {
    const { host, guest, requestFor } = await scene();
    expect([403, 404], route.name).toContain(
      (await send(stranger, route, requestFor(route))).status,
    );
    expect([200, 204, 409], route.name).toContain(
      (await send(route.path.includes('payment') ? guest : host, route, requestFor(route))).status,
    );
  }
});

test('a space that is not published shows nothing to others', async () => {
  const { host, guest, space, requestFor } = await scene();
  await host.post(`/spaces/${space.id}/unpublish`);
  for (const route of await routeTable()) {
    const request = requestFor(route);
    const namesIt =
      route.path.startsWith('/spaces/{id}') ||
      request.body?.spaceId ||
      route.name === 'PUT /favorites/{spaceId}';
    if (namesIt) expect((await send(guest, route, request)).status, route.name).toBe(404);
  }
});

test('bad input made from the schemas never gives a 500', { timeout: 300_000 }, async () => {
  const failures = [];
  let sent = 0;
  for (const route of (await routeTable()).filter(
    ({ parameters, schema }) => parameters.length > 0 || schema,
  )) {
    const { host, guest, requestFor } = await scene();
    const user = /^POST \/(bookings|series|threads)$|payment/.test(route.name) ? guest : host;
    const valid = requestFor(route);
    const requests = ['params', 'query', 'body'].flatMap((part) =>
      [...spoiled(valid[part]), ...(part === 'body' && valid.body ? AWKWARD : [])].map((bad) => ({
        ...valid,
        [part]: bad,
      })),
    );
    for (const request of requests) {
      const { status, text } = await send(user, route, request);
      if (status === 429) await world.query('delete from attempt_counts');
      if (status >= 500 || (status >= 400 && !JSON.parse(text).code))
        failures.push(`${route.name} ${status} ${JSON.stringify(request).slice(0, 400)}`);
      sent++;
    }
  }
  expect(failures).toEqual([]);
  expect(sent).toBeGreaterThan(5000);
});

test("bad socket frames, and a stranger's, get an error frame and store nothing", async () => {
  const { guest, booking } = await scene();
  const stranger = await connect(await world.visitor.signUp());
  const frames = [
    '{',
    '',
    Buffer.from([0xff, 0]),
    ...[
      ...AWKWARD,
      ...spoiled({ type: 'send', threadId: booking.threadId, body: 'hi', clientId: 'c' }),
    ].map((frame) => JSON.stringify(frame)),
  ];
  for (const frame of frames) stranger.socket.send(frame);
  await expect.poll(() => stranger.ofType('error').length).toBe(frames.length);
  expect(new Set(stranger.ofType('error').map(({ code }) => code))).toEqual(
    new Set(['invalid_input', 'not_found']),
  );

  const member = await connect(guest);
  for (const body of ['a\u0000b', '\ud800', ' ', 'x'.repeat(2001)])
    member.say(booking.threadId, body, 'mine');
  await expect
    .poll(() => member.ofType('error'))
    .toMatchObject(Array(4).fill({ code: 'invalid_input', clientId: 'mine' }));
  expect(await guest.messages(booking.threadId)).toHaveLength(1);
  member.socket.send('x'.repeat(20_000));
  expect(await member.closed).toBe(1009);
  await expect(connect(world.visitor)).rejects.toThrow('401');
});
