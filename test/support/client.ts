import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { TEST_CARDS } from '../../dev/server/test-cards';

import { STANDARD_SPACE, TUESDAY } from './standard-space';

export { NOW, SAO_PAULO, TUESDAY, weekly } from './standard-space';

export const PASSWORD = 'correct horse';

export const MANAUS = { lat: -3.119, lng: -60.0217 };
export const LEGAL = { termsVersion: '1.0', contractVersion: '1.0' };
export const SHIFTS = [
  { name: 'Morning', start: '08:00', end: '12:00' },
  { name: 'Afternoon', start: '13:00', end: '18:00', price: 18000 },
];

export const at = (time, date = TUESDAY) => `${date}T${time}`;

export const photo = (background = '#a9bba2', width = 320, height = 240) =>
  sharp({ create: { width, height, channels: 3, background } }).jpeg();

/** The refusal that a call meets, as `{ status, code, … }`. */
export const refusal = (call) =>
  call.then(
    () => Promise.reject(new Error('The call was not refused')),
    (error) => error.reply ?? Promise.reject(error),
  );

/** A visitor or a user, speaking plain HTTP to a server. Calls throw unless they succeed. */
export class Client {
  constructor(origin, session = {}) {
    Object.assign(
      this,
      { origin },
      session,
      session.user && { id: session.user.id, email: session.user.email },
    );
  }

  send(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.origin + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
  }

  async call(method, path, body, headers) {
    const response = await this.send(method, path, body, headers);
    const reply = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : await response.text();
    if (response.ok) return reply;
    throw Object.assign(
      new Error(`${method} ${path}: ${response.status} ${JSON.stringify(reply)}`),
      { reply: { ...reply, status: response.status } },
    );
  }

  get(path, query = {}, headers) {
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined),
    );
    return this.call('GET', search.size > 0 ? `${path}?${search}` : path, undefined, headers);
  }
  post = (path, body, headers) => this.call('POST', path, body, headers);
  put = (path, body) => this.call('PUT', path, body);
  patch = (path, body) => this.call('PATCH', path, body);
  delete = (path, body) => this.call('DELETE', path, body);
  list = async (path, query) => (await this.get(path, query)).items;

  upload(path, bytes) {
    const form = new FormData();
    form.append('file', new Blob([bytes]), 'photo.jpg');
    return this.post(path, form);
  }

  setClock = (now) => this.post('/dev/clock', { now });
  ledger = (intentId) => this.get(`/dev/payments/${intentId}`);
  mails = async (to = this.email) =>
    (await this.list('/dev/mail')).filter((mail) => mail.to === to);
  lastCode = async (to) =>
    (await this.mails(to)).map(({ text }) => /\b\d{6}\b/.exec(text)?.[0]).findLast(Boolean);

  async signUp(profile = {}) {
    return new Client(
      this.origin,
      await this.post('/auth/signup', {
        email: `u${randomUUID().slice(0, 13)}@example.com`,
        password: PASSWORD,
        ...profile,
      }),
    );
  }

  async signIn(email = this.email, password = PASSWORD, headers) {
    return new Client(this.origin, await this.post('/auth/signin', { email, password }, headers));
  }

  async verified() {
    await this.post('/me/email/verify', { code: await this.lastCode() });
    return this;
  }

  /** Registers a push token, and gives a function that lists what it has received. */
  async phone(token = `ExponentPushToken[${randomUUID()}]`) {
    await this.post('/device-tokens', { token, platform: 'ios' });
    return async () => (await this.list('/dev/pushes')).filter((push) => push.token === token);
  }

  /** Publishes the standard space, with any changes. */
  async publish(changes) {
    const { openingHours, ...fields } = { ...STANDARD_SPACE, ...changes };
    const { id } = await this.post('/spaces', fields);
    await this.put(`/spaces/${id}/opening-hours`, { hours: openingHours });
    await this.upload(`/spaces/${id}/photos`, await photo().toBuffer());
    return this.post(`/spaces/${id}/publish`);
  }

  slots = async (space, query) =>
    (await this.get(`/spaces/${space.id}/slots`, { date: TUESDAY, unit: 'hour', ...query })).slots;
  freeTimes = async (space, query) =>
    (await this.slots(space, query)).filter((slot) => slot.available).map((slot) => slot.localTime);
  book = (space, start, fields, headers) =>
    this.post(
      '/bookings',
      { spaceId: space.id, unit: 'hour', quantity: 1, start, ...LEGAL, ...fields },
      headers,
    );
  bookSeries = (space, starts, fields, headers) =>
    this.post(
      '/series',
      { spaceId: space.id, unit: 'hour', quantity: 1, starts, ...LEGAL, ...fields },
      headers,
    );
  act = (booking, action, body) => this.post(`/bookings/${booking.id}/${action}`, body);
  reload = (booking) => this.get(`/bookings/${booking.id}`);
  messages = (threadId, query) => this.list(`/threads/${threadId}/messages`, query);

  /** Presents a card without confirming, as when the phone's confirm is lost. */
  async charge(booking, number = TEST_CARDS.charged) {
    const intent = await this.act(booking, 'payment-intent');
    await this.post(`/dev/payments/${intent.id}/card`, { number });
    return intent;
  }

  confirm = async (intent) => (await this.post(`/payment-intents/${intent.id}/confirm`)).status;

  async pay(booking) {
    await this.confirm(await this.charge(booking));
    return this.reload(booking);
  }

  bookAndPay = async (space, start, fields) => this.pay(await this.book(space, start, fields));
}
