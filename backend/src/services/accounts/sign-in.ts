import type { ThemeChoice } from '@saleta/core/contracts/account';
import type { SignedIn } from '@saleta/core/contracts/auth';
import { Problem } from '@saleta/core/problem';
import type { Language } from '@saleta/core/wording/language';
import type { Context } from '../../context';
import { transaction } from '../../db/client';
import { users } from '../../db/tables/accounts';
import { countAddress } from './attempts';
import { issueCode } from './codes';
import { hashPassword, passwordMatches } from './passwords';
import { startSession } from './sessions';
import { accountByEmail, accountIn, lockAccount, refuseTakenEmail } from './users';

export interface Origin {
  address: string;
  device: string | null;
}

interface Credentials {
  email: string;
  password: string;
}

export async function signUp(
  context: Context,
  {
    password,
    ...profile
  }: Credentials & { name?: string; language: Language; theme?: ThemeChoice },
  origin: Origin,
): Promise<SignedIn> {
  await countAddress(context, origin.address);
  const passwordHash = await hashPassword(password);
  const createdAt = context.clock.now();
  return transaction(context.db, async (tx) => {
    const account = accountIn(
      await tx
        .insert(users)
        .values({ ...profile, passwordHash, createdAt })
        .returning()
        .catch(refuseTakenEmail),
    );
    await issueCode(tx, createdAt, { userId: account.id, purpose: 'verify', email: account.email });
    return startSession(context, tx, account, origin.device);
  });
}

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  origin: Origin,
): Promise<SignedIn> {
  await countAddress(context, origin.address);
  const seen = await accountByEmail(context.db, email);
  if (!(await passwordMatches(context, email, seen?.passwordHash, password)) || !seen)
    throw new Problem('wrong_credentials');
  return transaction(context.db, async (tx) => {
    const account = await lockAccount(tx, seen.id);
    // A password change that landed meanwhile has ended every sign-in, and must end this one too.
    if (account.passwordHash !== seen.passwordHash) throw new Problem('wrong_credentials');
    return startSession(context, tx, account, origin.device);
  });
}
