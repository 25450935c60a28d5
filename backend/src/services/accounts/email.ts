import type { User } from '@saleta/core/contracts/account';
import { Problem, invalidField } from '@saleta/core/problem';
import type { Context } from '../../context';
import { queueSecurityNotice } from '../notifications/security-mails';
import { countCodeRequest, issueCode, issueCodeFor, redeemCode, voidCodes } from './codes';
import { withPassword } from './passwords';
import { accountByEmail, getAccount, saveAccount, viewOfAccount } from './users';

export async function resendCode(context: Context, userId: string): Promise<void> {
  await countCodeRequest(context, 'verify', userId);
  const account = await getAccount(context.db, userId);
  if (!account.emailVerified) await issueCodeFor(context, account, 'verify', account.email);
}

export async function requestEmailChange(
  context: Context,
  userId: string,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await countCodeRequest(context, 'verify', userId);
  await withPassword(context, userId, password, async (tx, account) => {
    if (email === account.email) throw invalidField('email', 'same_email');
    if (await accountByEmail(tx, email)) throw new Problem('email_taken');
    await issueCode(tx, context.clock.now(), { userId, purpose: 'verify', email });
  });
}

/** Proves the address that the code went to, and makes it the account's if it is a new one. */
export function verifyEmail(context: Context, userId: string, digits: string): Promise<User> {
  return redeemCode(context, { userId, purpose: 'verify', digits }, async (tx, account, email) => {
    if (email !== account.email) {
      await voidCodes(tx, userId);
      await queueSecurityNotice(tx, 'emailChanged', account, { email });
    }
    return viewOfAccount(await saveAccount(tx, userId, { email, emailVerified: true }));
  });
}
