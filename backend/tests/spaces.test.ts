import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MANAUS, SHIFTS, at, photo, refusal, weekly } from '../../test/support/client';
import { useWorld } from './world';

const world = useWorld();
const fetchPhoto = (key, size = 'full') => world.visitor.send('GET', `/media/${key}?size=${size}`);

test('a draft is private, lists what it lacks, and makes its owner a host', async () => {
  const { host, guest } = world;
  const draft = await host.post('/spaces', { title: 'Sala' });
  expect(draft).toMatchObject({
    status: 'draft',
    missing: ['location', 'photos', 'openingHours', 'price'],
  });
  expect((await host.get('/me')).isHost).toBe(true);
  expect((await refusal(guest.get(`/spaces/${draft.id}`))).status).toBe(404);
  expect(Object.keys((await refusal(host.post(`/spaces/${draft.id}/publish`))).fields)).toEqual(
    draft.missing,
  );
});

test.each([
  { priceHour: null },
  { photos: [] },
  { openingHours: [] },
  { lat: null, lng: null },
  { priceShift: 15000 },
])('a published space refuses %j', async (changes) => {
  const space = await world.host.publish();
  expect((await refusal(world.host.patch(`/spaces/${space.id}`, changes))).code).toBe(
    'not_publishable',
  );
  expect(await world.host.get(`/spaces/${space.id}`)).toEqual(space);
});

test.each([
  [
    { openingHours: [...weekly('08:00', '12:00'), ...weekly('11:00', '13:00', [1])] },
    'openingHours.5',
  ],
  [{ openingHours: weekly('08:15', '12:00', [1]) }, 'openingHours.0.open'],
  [{ shifts: [SHIFTS[0], { ...SHIFTS[1], name: ' morning ' }] }, 'shifts.1'],
  [{ rates: [{ unit: 'shift', shiftName: 'Night', price: 1 }] }, 'rates'],
  [{ minHours: 5, maxHours: 4 }, 'minHours'],
  [{ timezone: 'Mars/Olympus' }, 'timezone'],
  [{ title: 'a\u0000b' }, 'title'],
  [{ cleaningMinutes: 121 }, 'cleaningMinutes'],
])('%j is refused at %s', async (fields, path) => {
  expect(Object.keys((await refusal(world.host.post('/spaces', fields))).fields)).toEqual([path]);
  expect(await world.host.list('/me/spaces')).toEqual([]);
});

test('the zone follows the pin, and a correction outlives a small move', async () => {
  const space = await world.host.publish(MANAUS);
  const zoneAfter = async (changes) =>
    (await world.host.patch(`/spaces/${space.id}`, changes)).timezone;
  expect(space).toMatchObject({
    timezone: 'America/Manaus',
    geohash: expect.stringMatching(/^6xm/),
  });
  expect(await zoneAfter({ timezone: 'america/belem' })).toBe('America/Belem');
  expect(await zoneAfter({ lat: MANAUS.lat + 0.001 })).toBe('America/Belem');
  expect(await zoneAfter({ lat: -9.97, lng: -67.81 })).toBe('America/Rio_Branco');
});

describe('photos', () => {
  test('are turned upright, cropped to 4:3, stripped and served in two sizes', async () => {
    const { id } = await world.host.post('/spaces', {});
    // Red on the left of the stored pixels is red at the top once the camera's rotation is honoured.
    const sideways = await photo('#0000ff', 2400, 2000)
      .composite([{ input: await photo('#ff0000', 1200, 2000).toBuffer(), left: 0, top: 0 }])
      .withExif({ IFD0: { Copyright: 'secret' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { key } = await world.host.upload(`/spaces/${id}/photos`, sideways);
    const [full, card] = await Promise.all(
      ['full', 'card'].map(async (size) =>
        sharp(await (await fetchPhoto(key, size)).arrayBuffer()),
      ),
    );
    expect(await card.metadata()).toMatchObject({ width: 720, height: 540 });
    expect(await full.metadata()).toMatchObject({ width: 1600, height: 1200 });
    expect((await full.metadata()).exif).toBeUndefined();
    const [red, , blue] = await full
      .extract({ left: 1500, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red - blue).toBeGreaterThan(200);
  });

  test.each([
    ['text', async () => Buffer.from('hello'), 'photo_unreadable'],
    ['an empty file', async () => Buffer.alloc(0), 'photo_unreadable'],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'photo_unreadable',
    ],
    [
      'half a JPEG',
      async () => (await photo('#123456', 2000, 1500).toBuffer()).subarray(0, 3000),
      'photo_unreadable',
    ],
    ['too many bytes', async () => Buffer.alloc(16 * 1024 * 1024), 'photo_too_large'],
    ['too many pixels', () => photo('#fff', 9000, 8000).toBuffer(), 'photo_too_large'],
  ])('%s is refused', async (_name, bytes, code) => {
    const { id } = await world.host.post('/spaces', {});
    expect((await refusal(world.host.upload(`/spaces/${id}/photos`, await bytes()))).code).toBe(
      code,
    );
  });

  test('stop at 15 even in parallel, and a refused one leaves no file', async () => {
    const { id } = await world.host.post('/spaces', {});
    const files = async () =>
      (await readdir(world.mediaDir, { recursive: true })).filter((name) => name.endsWith('.webp'))
        .length;
    const [before, bytes] = [await files(), await photo().toBuffer()];
    await Promise.allSettled(
      Array.from({ length: 18 }, () => world.host.upload(`/spaces/${id}/photos`, bytes)),
    );
    expect((await world.host.get(`/spaces/${id}`)).photos).toHaveLength(15);
    expect((await files()) - before).toBe(30);
  });

  test('can be reordered and removed, but not taken from another space', async () => {
    const { host } = world;
    const [space, other] = [await host.publish(), await host.publish()];
    const { key } = await host.upload(`/spaces/${space.id}/photos`, await photo().toBuffer());
    expect(
      (await host.patch(`/spaces/${space.id}`, { photos: [key, ...space.photos] })).photos[0],
    ).toBe(key);
    expect(
      (await refusal(host.patch(`/spaces/${space.id}`, { photos: other.photos }))).status,
    ).toBe(400);
    expect((await refusal(host.post('/spaces', { photos: other.photos }))).status).toBe(400);
    await host.patch(`/spaces/${space.id}`, { photos: [key] });
    await expect.poll(async () => (await fetchPhoto(space.photos[0])).status).toBe(404);
  });
});

test('a duplicate is a draft with photos of its own', async () => {
  const { host } = world;
  const space = await host.publish({ priceShift: 15000, shifts: SHIFTS });
  const copy = await host.post(`/spaces/${space.id}/duplicate`);
  expect(copy).toMatchObject({
    status: 'draft',
    title: 'Sala Ipê (copy)',
    shifts: SHIFTS,
    openingHours: space.openingHours,
    missing: [],
  });
  await host.delete(`/spaces/${space.id}`);
  await expect.poll(async () => (await fetchPhoto(space.photos[0])).status).toBe(404);
  expect((await fetchPhoto(copy.photos[0])).status).toBe(200);
});

test("hours and prices are copied to all of a host's chosen spaces or to none", async () => {
  const { host, guest } = world;
  const source = await host.publish({ priceHour: 9000, openingHours: weekly('07:00', '24:00') });
  const [own, foreign] = [await host.publish({ title: 'Sala 2' }), await guest.publish()];
  const copy = (spaceIds, parts) =>
    host.post(`/spaces/${source.id}/copy-settings`, { spaceIds, parts });
  expect((await refusal(copy([own.id, foreign.id], ['prices']))).status).toBe(403);
  await copy([own.id], ['hours']);
  expect(await host.get(`/spaces/${own.id}`)).toMatchObject({
    title: 'Sala 2',
    priceHour: 5000,
    openingHours: source.openingHours,
  });
});

test('a space with future bookings can be unpublished but not deleted, and its past survives it', async () => {
  const { host, guest } = world;
  const space = await host.publish();
  const booking = await guest.bookAndPay(space, at('09:00'));
  expect(await refusal(host.delete(`/spaces/${space.id}`))).toMatchObject({
    status: 409,
    code: 'has_future_bookings',
    bookings: [{ id: booking.id }],
  });
  await host.post(`/spaces/${space.id}/unpublish`);
  expect((await refusal(guest.book(space, at('14:00')))).status).toBe(404);

  world.clock.heldAt = new Date('2027-03-03T00:00:00Z');
  await host.delete(`/spaces/${space.id}`);
  expect((await refusal(host.get(`/spaces/${space.id}`))).status).toBe(404);
  expect(await guest.reload(booking)).toMatchObject({
    status: 'completed',
    address: space.address,
  });
  expect(await host.get('/me/earnings', { month: '2027-03' })).toMatchObject({
    earned: 5000,
    spaces: [{ title: 'Sala Ipê' }],
  });
});

test('favorites are saved once, and one taken down says so', async () => {
  const { host, guest } = world;
  const space = await host.publish();
  await Promise.all([1, 2].map(() => guest.put(`/favorites/${space.id}`)));
  await host.post(`/spaces/${space.id}/unpublish`);
  expect(await guest.list('/favorites')).toMatchObject([
    { id: space.id, title: 'Sala Ipê', status: 'unpublished', address: '' },
  ]);
  await guest.delete(`/favorites/${space.id}`);
  expect(await guest.list('/me/favorite-ids')).toEqual([]);
});
