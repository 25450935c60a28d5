import { PASSWORD, at, refusal } from '../support/client';
import { expect, test } from './phone';

test('a user goes through each security screen, and on to deletion', async ({
  newPhone,
  host,
  guest,
}) => {
  await guest.bookAndPay(await host.publish(), at('09:00'));
  const [tablet, laptop] = [
    await guest.signIn(undefined, undefined, { 'x-device': 'iPad' }),
    await guest.signIn(),
  ];
  const phone = await newPhone(guest);
  await phone.open('/account');

  await phone.tap(/^Confirm your e-mail/);
  await phone.tap('Send the code again');
  await phone.sees('Code sent');
  await phone.fill({ Code: await guest.lastCode() });
  await phone.tap('Confirm');

  await phone.tap('Signed-in devices');
  await phone.tap('Sign out iPad');
  await expect(phone.text('iPad')).toHaveCount(0);
  expect((await refusal(tablet.get('/me'))).status).toBe(401);
  await phone.tap('Back');

  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'a wrong guess', 'New password': 'a better one' });
  await phone.tap('Save');
  await phone.sees("That isn't your current password");
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Save');
  await phone.tap('Change e-mail');
  expect((await refusal(laptop.get('/me'))).status).toBe(401);

  await phone.fill({ 'New e-mail': ' Novo@Example.com', Password: 'a better one' });
  await phone.tap('Send code');
  await phone.sees(/sent to novo@example.com/);
  await phone.fill({ Code: await guest.lastCode('novo@example.com') });
  await phone.tap('Confirm');
  await phone.sees('novo@example.com');

  await phone.tap('Notifications');
  await phone.tap('Messages: E-mail', 'switch');
  await expect(phone.control('Messages: E-mail', 'switch')).not.toBeChecked();
  await phone.tap('Back');
  expect(JSON.parse(await phone.download('Download my data')).profile).toMatchObject({
    email: 'novo@example.com',
    notifications: { messages: { email: false, push: true } },
  });

  await phone.tap('Delete account');
  await phone.sees('You have confirmed bookings');
  await expect(phone.control('Delete account')).toBeDisabled();
  await phone.tap(/^Tue, Mar 2/);
  await phone.tap('Cancel booking');
  await phone.finish('Cancel booking');
  await phone.tap('Back');
  await phone.tap('Delete account');
  await phone.fill({ Password: 'a better one' });
  await phone.finish('Delete for good');
  await phone.sees('Your account was deleted');
  expect((await refusal(guest.get('/me'))).status).toBe(401);
});

test('a forgotten password is reset with a mailed code', async ({ newPhone, guest }) => {
  const phone = await newPhone();
  await phone.open('/bookings');
  await phone.tap('Sign in or sign up');
  await phone.fill({ 'E-mail': guest.email.toUpperCase() });
  await phone.tap('Forgot your password?');
  await phone.tap('Send code');
  await phone.sees(/a 6-digit code is on its way/);
  await phone.field('Code').pressSequentially(await guest.lastCode());
  await phone.field('New password').pressSequentially('a better one');
  await phone.finish('Save and sign in');
  await phone.sees('No bookings yet');
  expect((await guest.signIn(undefined, 'a better one')).id).toBe(guest.id);
});

test('an expired token is renewed unseen, and a sign-in ended elsewhere wipes the device', async ({
  newPhone,
  host,
  guest,
}) => {
  const booking = await guest.bookAndPay(await host.publish(), at('09:00'));
  const phone = await newPhone({ ...guest, token: 'expired' });
  await phone.open('/bookings');
  await phone.sees('Confirmed');
  await expect.poll(phone.stored).toContain(booking.id);

  await (
    await guest.signIn()
  ).post('/me/password', { currentPassword: PASSWORD, newPassword: 'a better one' });
  await phone.sees('Sign in to Saleta');
  await expect.poll(phone.stored).not.toContain(guest.id);
});

test('language and theme apply at once, and follow the account', async ({ newPhone, guest }) => {
  const phone = await newPhone(guest);
  await phone.open('/account');
  await phone.tap(/^Theme/);
  await phone.finish('Dark', 'radio');
  await phone.tap(/^Language/);
  await phone.finish('Português (Brasil)', 'radio');
  await phone.page.reload();
  await phone.sees('Preferências');
  await expect(phone.page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 23, 42)');
  expect(await guest.get('/me')).toMatchObject({ language: 'pt-BR', theme: 'dark' });
});
