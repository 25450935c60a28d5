import { randomUUID } from 'node:crypto';
import { availabilityApi } from '@saleta/core/contracts/availability';
import { bookingsApi } from '@saleta/core/contracts/bookings';
import { legalApi } from '@saleta/core/contracts/legal';
import { searchApi } from '@saleta/core/contracts/search';
import { favoritesApi } from '@saleta/core/contracts/spaces';
import { beforeEach, describe, expect, test } from 'vitest';
import { createHttpApi } from '../../mobile/src/services/http-api';
import { MemoryApi } from '../fakes/memory-api';
import { LEGAL, at } from '../support/client';
import { startServer } from '../support/server';
import { NOW, SAO_PAULO, STANDARD_SPACE, TUESDAY } from '../support/standard-space';

const BACKENDS = {
  'the in-memory fake'() {
    const memory = new MemoryApi(NOW);
    const hostId = randomUUID();
    return {
      host: memory.as(hostId),
      guest: memory.as(randomUUID()),
      visitor: memory.as(),
      publish: (fields) => memory.addSpace(hostId, { ...STANDARD_SPACE, ...fields }),
      setClock: (now) => (memory.now = new Date(now)),
    };
  },
  async "the real server, through the app's client"() {
    const server = await startServer();
    await server.visitor.setClock(NOW);
    const [host, guest] = [await server.visitor.signUp(), await server.visitor.signUp()];
    const apiOf = (user) =>
      createHttpApi({
        baseUrl: server.origin,
        headers: () => ({}),
        getSession: () => user && { ...user, userId: user.id },
        setSession() {},
      });
    return {
      host: apiOf(host),
      guest: apiOf(guest),
      visitor: apiOf(null),
      publish: (fields) => host.publish(fields),
      setClock: server.visitor.setClock,
      stop: server.stop,
    };
  },
};

describe.each(Object.keys(BACKENDS))('%s', (name) => {
  let host, guest, visitor, publish, setClock;
  beforeEach(async () => {
    const backend = await BACKENDS[name]();
    ({ host, guest, visitor, publish, setClock } = backend);
    return backend.stop;
  });

  const book = (api, space, time, fields, headers = {}) =>
    api.call(bookingsApi.create, {
      headers,
      body: { spaceId: space.id, unit: 'hour', start: at(time), ...LEGAL, ...fields },
    });
  const act = (api, action, { id }, body) =>
    api.call(bookingsApi[action], { params: { id }, body });
  const isRefused = (call, code) => expect(call).rejects.toMatchObject({ code });

  test('a booking is priced, and takes its time and cleaning from slots and search', async () => {
    const space = await publish();
    expect(await book(guest, space, '09:00', { quantity: 2 })).toMatchObject({
      status: 'awaiting_payment',
      total: 11000,
      cleaningEnd: '2027-03-02T14:30:00.000Z',
      secondsLeft: 900,
    });
    const { slots } = await visitor.call(availabilityApi.slots, {
      params: { id: space.id },
      query: { date: TUESDAY, unit: 'hour' },
    });
    expect(slots.slice(5, 8).map(({ localTime, reason }) => [localTime, reason])).toEqual([
      ['10:30', 'taken'],
      ['11:00', 'cleaning'],
      ['11:30', undefined],
    ]);
    const found = async (from, to) =>
      (
        await visitor.call(searchApi.spaces, {
          query: { ...SAO_PAULO, from: at(from), to: at(to) },
        })
      ).items.length;
    expect([await found('11:00', '12:00'), await found('11:30', '12:30')]).toEqual([0, 1]);
  });

  test('conflicts are refused by code, and a repeated key is not one', async () => {
    const space = await publish();
    const first = await book(guest, space, '09:00', {}, { 'idempotency-key': 'k' });
    expect((await book(guest, space, '09:00', {}, { 'idempotency-key': 'k' })).id).toBe(first.id);
    await expect(book(guest, space, '10:00')).rejects.toMatchObject({
      code: 'slot_taken',
      details: { alternatives: { 0: { localTime: '10:30' } } },
    });
    await isRefused(book(guest, space, '14:00', { expectedTotal: 1 }), 'price_changed');
    await isRefused(book(guest, space, '14:00', { termsVersion: '0' }), 'legal_outdated');
    await isRefused(book(guest, space, '14:10'), 'invalid_input');
    await isRefused(book(host, space, '14:00'), 'own_space');
    await isRefused(book(visitor, space, '14:00'), 'unauthenticated');
  });

  test('requests are accepted, declined, cancelled and expired along the status graph', async () => {
    const space = await publish({ instantBook: false });
    const [accepted, declined, ignored] = [
      await book(guest, space, '09:00'),
      await book(guest, space, '11:00'),
      await book(guest, space, '14:00'),
    ];
    await isRefused(act(guest, 'accept', accepted), 'forbidden');
    expect((await act(host, 'accept', accepted)).status).toBe('awaiting_payment');
    expect(await act(guest, 'cancel', accepted, {})).toMatchObject({
      status: 'cancelled',
      refundAmount: 0,
      timeline: { length: 3 },
    });
    expect(await act(host, 'decline', declined, { reason: 'Painting' })).toMatchObject({
      status: 'declined',
      cancelReason: 'Painting',
    });
    await setClock('2027-02-23T12:00:00Z');
    for (const booking of [declined, ignored])
      await isRefused(act(host, 'accept', booking), 'invalid_transition');
    expect((await book(guest, space, '14:00')).status).toBe('pending');
  });

  test('favorites are kept for each user, and legal texts have versions', async () => {
    const params = { spaceId: (await publish()).id };
    const count = async (api) => (await api.call(favoritesApi.list, { query: {} })).items.length;
    for (const api of [guest, guest]) await api.call(favoritesApi.add, { params });
    expect([await count(guest), await count(host)]).toEqual([1, 0]);
    await guest.call(favoritesApi.remove, { params });
    expect(await count(guest)).toBe(0);
    expect(
      await visitor.call(legalApi.get, { params: { kind: 'terms' }, query: {} }),
    ).toMatchObject({ kind: 'terms', version: '1.0' });
  });
});
