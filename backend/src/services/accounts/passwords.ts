import { hash, verify } from '@node-rs/argon2';
import { Problem } from '@saleta/core/problem';
import { eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { sessions } from '../../db/tables/accounts';
import { queueSecurityNotice } from '../notifications/security-mails';
import { countAddress, countAttempt, forgiveAttempts } from './attempts';
import { countCodeRequest, issueCodeFor, redeemCode, voidCodes } from './codes';
import { type Caller, endSessions } from './sessions';
import { type Account, accountByEmail, getAccount, lockAccount, saveAccount } from './users';

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Takes as long for an address with no account, and shares one limit among all password checks. */
export async function passwordMatches(
  context: Context,
  email: string,
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  await countAttempt(context, 'password', email);
  const matches = passwordHash
    ? await verify(passwordHash, password)
    : await hashPassword(password).then(() => false);
  if (matches) await forgiveAttempts(context, 'password', email);
  return matches;
}

/** Runs a change that takes the password, with the account locked. */
export async function withPassword<T>(
  context: Context,
  userId: string,
  password: string,
  change: (tx: Tx, account: Account) => Promise<T>,
): Promise<T> {
  const { email, passwordHash } = await getAccount(context.db, userId);
  if (!(await passwordMatches(context, email, passwordHash, password)))
    throw new Problem('wrong_password');
  return transaction(context.db, async (tx) => {
    const account = await lockAccount(tx, userId);
    if (account.passwordHash !== passwordHash) throw new Problem('wrong_password');
    return change(tx, account);
  });
}

async function replacePassword(tx: Tx, account: Account, password: string): Promise<void> {
  await saveAccount(tx, account.id, { passwordHash: await hashPassword(password) });
  await voidCodes(tx, account.id);
  await queueSecurityNotice(tx, 'passwordChanged', account);
}

export function changePassword(
  context: Context,
  caller: Caller,
  body: { currentPassword: string; newPassword: string },
): Promise<void> {
  return withPassword(context, caller.id, body.currentPassword, async (tx, account) => {
    await replacePassword(tx, account, body.newPassword);
    await endSessions(tx, eq(sessions.userId, account.id), ne(sessions.id, caller.sessionId));
  });
}

export async function requestReset(
  context: Context,
  email: string,
  address: string,
): Promise<void> {
  await countAddress(context, address);
  await countCodeRequest(context, 'reset', email);
  const account = await accountByEmail(context.db, email);
  if (account) await issueCodeFor(context, account, 'reset', email);
}

export async function confirmReset(
  context: Context,
  { email, code, password }: { email: string; code: string; password: string },
  address: string,
): Promise<void> {
  await countAddress(context, address);
  const userId = (await accountByEmail(context.db, email))?.id;
  if (!userId) throw new Problem('invalid_code');
  await redeemCode(context, { userId, purpose: 'reset', digits: code }, async (tx, account) => {
    await replacePassword(tx, account, password);
    await saveAccount(tx, userId, { emailVerified: true });
    await endSessions(tx, eq(sessions.userId, userId));
  });
  await forgiveAttempts(context, 'password', email);
}
