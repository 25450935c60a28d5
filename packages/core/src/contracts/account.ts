import { z } from 'zod';
import { parsePhone } from '../brazil/phone';
import { LIMITS } from '../limits';
import { LANGUAGES } from '../wording/language';
import { bookingRef } from './bookings';
import { endpoint } from './endpoint';
import { byId, cents, line, pageOf, reports, text, utc } from './fields';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, reports('email'));
/** Keyboards differ in how they compose accents, so passwords are compared in one normal form. */
const anyPassword = z.string().normalize().max(LIMITS.maxPassword);
export const password = anyPassword.min(1);
export const newPassword = anyPassword.min(LIMITS.minPassword);
export const code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, reports('code'));

const channels = z.object({ push: z.boolean(), email: z.boolean() });
const notificationSettings = z.object({
  bookings: channels,
  messages: channels,
  reminders: channels,
});
export type NotificationSettings = z.output<typeof notificationSettings>;
export type NotificationKind = keyof NotificationSettings;
export const NOTIFICATION_KINDS = notificationSettings.keyof().options;

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

const blankAsNull = (value: string): string | null => value || null;

export const profileFields = z.object({
  name: line(LIMITS.nameLength),
  phone: line(40)
    .refine((typed) => typed === '' || parsePhone(typed) !== null, reports('phone'))
    .transform(parsePhone)
    .nullable(),
  city: line(120).transform(blankAsNull).nullable(),
  bio: text(LIMITS.bioLength).transform(blankAsNull).nullable(),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEMES),
  isHost: z
    .literal(true)
    .describe('Becomes a host. There is no way back, as guest mode stays open'),
  notifications: notificationSettings,
});

export const user = z.object({
  id: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  phone: z.string().nullable(),
  city: z.string().nullable(),
  bio: z.string().nullable(),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEMES),
  isHost: z.boolean(),
  notifications: notificationSettings,
  createdAt: utc,
});
export type User = z.output<typeof user>;

const session = z.object({
  id: z.string(),
  current: z.boolean(),
  device: z.string().nullable(),
  createdAt: utc,
  lastUsedAt: utc,
});
export type SessionView = z.output<typeof session>;

const deletionCheck = z.object({
  bookings: z.array(bookingRef),
  owed: cents,
  needsPayoutKey: z.boolean(),
});
export type DeletionCheck = z.output<typeof deletionCheck>;

export const accountApi = {
  get: endpoint({
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'The signed-in user',
    reply: user,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Edit the profile or settings',
    body: profileFields.partial(),
    reply: user,
  }),
  setPhoto: endpoint({
    method: 'POST',
    path: '/me/photo',
    access: 'user',
    summary: 'Set the profile photo',
    upload: true,
    reply: user,
  }),
  removePhoto: endpoint({
    method: 'DELETE',
    path: '/me/photo',
    access: 'user',
    summary: 'Remove the profile photo',
    reply: user,
  }),
  resendCode: endpoint({
    method: 'POST',
    path: '/me/email/resend',
    access: 'user',
    summary: 'Mail a new code that proves the address',
  }),
  changeEmail: endpoint({
    method: 'POST',
    path: '/me/email',
    access: 'user',
    summary: 'Mail a code to a new address. Verifying that code makes the change',
    body: z.object({ email, password }),
  }),
  verifyEmail: endpoint({
    method: 'POST',
    path: '/me/email/verify',
    access: 'user',
    summary: 'Prove the address that the last code went to',
    body: z.object({ code }),
    reply: user,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    access: 'user',
    summary: 'Change the password and end the other sign-ins',
    body: z.object({ currentPassword: password, newPassword }),
  }),
  sessions: endpoint({
    method: 'GET',
    path: '/me/sessions',
    access: 'user',
    summary: 'Signed-in devices',
    reply: pageOf(session),
  }),
  endSession: endpoint({
    method: 'DELETE',
    path: '/me/sessions/:id',
    access: 'user',
    summary: 'Sign a device out',
    params: byId,
  }),
  registerDevice: endpoint({
    method: 'POST',
    path: '/device-tokens',
    access: 'user',
    summary: 'Send pushes for this sign-in to a token',
    body: z.object({ token: line(300).min(1), platform: z.enum(['ios', 'android', 'web']) }),
  }),
  exportData: endpoint({
    method: 'GET',
    path: '/me/export',
    access: 'user',
    summary: "All of the user's own data",
    download: 'application/json',
  }),
  deletionCheck: endpoint({
    method: 'GET',
    path: '/me/deletion',
    access: 'user',
    summary: 'What stands in the way of deleting the account',
    reply: deletionCheck,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/me',
    access: 'user',
    summary: 'Delete the account',
    body: z.object({ password }),
  }),
};
