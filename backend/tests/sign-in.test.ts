import { describe, expect, test } from 'vitest';
import { Client, PASSWORD, refusal } from '../../test/support/client';
import { useWorld } from './world';

const world = useWorld();
const refresh = (refreshToken) => world.visitor.post('/auth/refresh', { refreshToken });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('e-mail ignores case and outer spaces, and passwords are stored as Argon2id', async () => {
  const ana = await world.visitor.signUp({ email: '  Ana@Example.COM ' });
  expect((await world.visitor.signIn('ANA@example.com ')).id).toBe(ana.id);
  expect(await refusal(world.visitor.signUp({ email: 'ana@example.com' }))).toMatchObject({
    status: 409,
    code: 'email_taken',
  });
  expect(
    (await world.query('select password_hash from users where id = $1', [ana.id]))[0].password_hash,
  ).toMatch(/^\$argon2id\$/);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const answer = await refusal(world.guest.signIn(undefined, 'not the one'));
  expect(answer).toMatchObject({ status: 401, code: 'wrong_credentials' });
  expect(await refusal(world.visitor.signIn('nobody@example.com'))).toEqual(answer);
});

test('bad input names its fields, in the language asked for', async () => {
  const reply = await refusal(
    world.visitor.post(
      '/auth/signup',
      { email: 'x', password: 'short' },
      { 'accept-language': 'pt-BR' },
    ),
  );
  expect(reply).toMatchObject({
    status: 400,
    fields: { email: expect.stringContaining('e-mail'), password: 'Use pelo menos 8 caracteres' },
  });
});

describe('refresh tokens', () => {
  test('survive parallel calls and a lost reply, and die once a successor is used', async () => {
    const first = world.guest.refreshToken;
    const parallel = await Promise.all([refresh(first), refresh(first), refresh(first)]);
    for (const session of parallel)
      expect((await new Client(world.origin, session).get('/me')).id).toBe(world.guest.id);
    const third = await refresh(parallel[1].refreshToken);
    expect((await refusal(refresh(first))).status).toBe(401);
    expect((await refresh(third.refreshToken)).user.id).toBe(world.guest.id);
  });

  test.each([
    ['signing out', (user) => user.post('/auth/signout')],
    [
      'a sign-out sent later',
      (user) => world.visitor.post('/auth/revoke', { refreshToken: user.refreshToken }),
    ],
  ])('%s revokes both tokens at once', async (_name, signOut) => {
    await signOut(world.guest);
    expect([
      (await refusal(world.guest.get('/me'))).status,
      (await refusal(refresh(world.guest.refreshToken))).status,
    ]).toEqual([401, 401]);
  });
});

describe('a reset code', () => {
  async function mailedCode() {
    await world.visitor.post('/auth/reset', { email: world.guest.email });
    return /\d{6}/.exec(
      (await world.guest.mails()).findLast(({ subject }) => subject.startsWith('Reset')).text,
    )[0];
  }
  const reset = (code, email = world.guest.email) =>
    world.visitor.post('/auth/reset/confirm', { email, code, password: 'a new password' });
  const isRefused = async (call) =>
    expect(await refusal(call)).toMatchObject({ status: 400, code: 'invalid_code' });

  test('works once, typed with a space, and ends every sign-in', async () => {
    const code = await mailedCode();
    await reset(`${code.slice(0, 3)} ${code.slice(3)}`);
    expect((await refusal(world.guest.get('/me'))).status).toBe(401);
    expect((await world.guest.signIn(undefined, 'a new password')).id).toBe(world.guest.id);
    await isRefused(reset(code));
  });

  test('expires', async () => {
    const code = await mailedCode();
    world.clock.heldAt = new Date('2027-02-22T12:30:00Z');
    await isRefused(reset(code));
  });

  test('is void after five wrong tries, even in parallel', async () => {
    const code = await mailedCode();
    await Promise.all(Array.from({ length: 5 }, () => isRefused(reset(wrong(code)))));
    await isRefused(reset(code));
  });

  test('is void once the password changes', async () => {
    const code = await mailedCode();
    await world.guest.post('/me/password', {
      currentPassword: PASSWORD,
      newPassword: 'something else',
    });
    await isRefused(reset(code));
  });

  test('is void once the address changes', async () => {
    const code = await mailedCode();
    const email = `new.${world.guest.email}`;
    await world.guest.post('/me/email', { email, password: PASSWORD });
    await world.guest.post('/me/email/verify', { code: await world.guest.lastCode(email) });
    await isRefused(reset(code));
    await isRefused(reset(code, email));
  });

  test('is not mailed to an unknown address, which gets the same answer', async () => {
    expect(
      (await world.visitor.send('POST', '/auth/reset', { email: 'ghost@example.com' })).status,
    ).toBe(204);
    expect(await world.visitor.mails('ghost@example.com')).toEqual([]);
  });
});

test('changing the password ends the other sign-ins and sends a notice', async () => {
  const { guest } = world;
  const tablet = await guest.signIn();
  expect(
    (
      await refusal(
        guest.post('/me/password', { currentPassword: 'guess', newPassword: 'something else' }),
      )
    ).code,
  ).toBe('wrong_password');
  await guest.post('/me/password', { currentPassword: PASSWORD, newPassword: 'something else' });
  expect((await refusal(tablet.get('/me'))).status).toBe(401);
  expect(await guest.list('/me/sessions')).toMatchObject([{ current: true }]);
  expect((await guest.mails()).map(({ subject }) => subject)).toContain(
    'Your Saleta password was changed',
  );
});

test('a new address takes effect only with its code, and the old one is told', async () => {
  const { guest, host } = world;
  expect(
    (await refusal(guest.post('/me/email', { email: host.email, password: PASSWORD }))).code,
  ).toBe('email_taken');
  await guest.post('/me/email', { email: 'moved@example.com', password: PASSWORD });
  expect((await guest.get('/me')).email).toBe(guest.email);
  expect(
    await guest.post('/me/email/verify', { code: await guest.lastCode('moved@example.com') }),
  ).toMatchObject({ email: 'moved@example.com', emailVerified: true });
  expect((await guest.mails()).at(-1).text).toContain('moved@example.com');
});

test('a code can be sent again, and replaces the first', async () => {
  const { guest } = world;
  const first = await guest.lastCode();
  await guest.post('/me/email/resend');
  expect((await refusal(guest.post('/me/email/verify', { code: first }))).code).toBe(
    'invalid_code',
  );
  expect((await (await guest.verified()).get('/me')).emailVerified).toBe(true);
});

test('devices show their last use, and only their owner can end one', async () => {
  const { guest, host } = world;
  const tablet = await guest.signIn(undefined, undefined, { 'x-device': 'iPad' });
  world.clock.heldAt = new Date('2027-02-23T08:00:00Z');
  await tablet.get('/me');
  const listed = (await guest.list('/me/sessions')).find((session) => !session.current);
  expect(listed).toMatchObject({ device: 'iPad', lastUsedAt: '2027-02-23T08:00:00.000Z' });
  expect((await refusal(host.delete(`/me/sessions/${listed.id}`))).status).toBe(404);
  await guest.delete(`/me/sessions/${listed.id}`);
  expect((await refusal(tablet.get('/me'))).status).toBe(401);
});

test('a profile is tidied as it is saved, and an edit touches only its fields', async () => {
  const { guest } = world;
  await guest.patch('/me', {
    name: '  Ana   Lúcia ',
    phone: '(11) 91234-5678',
    city: ' ',
    theme: 'dark',
    emailVerified: true,
  });
  expect(await guest.patch('/me', {})).toMatchObject({
    name: 'Ana Lúcia',
    phone: '+5511912345678',
    city: null,
    theme: 'dark',
    emailVerified: false,
  });
  expect((await refusal(guest.patch('/me', { phone: '91234-5678' }))).fields.phone).toContain(
    'area code',
  );
});
