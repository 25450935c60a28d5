import { z } from 'zod';
import { code, email, newPassword, password, profileFields, user } from './account';
import { endpoint } from './endpoint';

const signedIn = z.object({ token: z.string(), refreshToken: z.string(), user });
export type SignedIn = z.output<typeof signedIn>;

const byRefreshToken = z.object({ refreshToken: z.string().min(1).max(200) });

export const authApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create an account, sign in, and mail a code that proves the address',
    body: z.object({
      email,
      password: newPassword,
      name: profileFields.shape.name.optional(),
      language: profileFields.shape.language.optional(),
      theme: profileFields.shape.theme.optional(),
    }),
    reply: signedIn,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    summary: 'Sign in',
    body: z.object({ email, password }),
    reply: signedIn,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token for new tokens. It works until its successor is used',
    body: byRefreshToken,
    reply: signedIn,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/signout',
    access: 'user',
    summary: 'End this sign-in',
  }),
  revoke: endpoint({
    method: 'POST',
    path: '/auth/revoke',
    access: 'public',
    summary: 'End the sign-in that a refresh token belongs to, as after an offline sign-out',
    body: byRefreshToken,
  }),
  requestReset: endpoint({
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Mail a password reset code. The answer is the same for any address',
    body: z.object({ email }),
  }),
  confirmReset: endpoint({
    method: 'POST',
    path: '/auth/reset/confirm',
    access: 'public',
    summary: 'Set a new password with the code, and end every sign-in',
    body: z.object({ email, code, password: newPassword }),
  }),
};
