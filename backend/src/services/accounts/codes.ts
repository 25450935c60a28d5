import { randomUUID, timingSafeEqual } from 'node:crypto';
import { Problem } from '@saleta/core/problem';
import { MINUTE_MS } from '@saleta/core/time/calendar';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { type CodePurpose, emailCodes, users } from '../../db/tables/accounts';
import { enqueue } from '../../jobs/queue';
import { inTime } from '../../lib/time-limit';
import { securityMail } from '../notifications/security-mails';
import { countAttempt } from './attempts';
import { type Account, lockAccount } from './users';

const CODE_MINUTES = 30;
const CODE_TRIES = 5;

/** Replaces the user's open code for this purpose, and queues its mail. */
export async function issueCode(
  tx: Tx,
  now: Date,
  code: { userId: string; purpose: CodePurpose; email: string },
): Promise<void> {
  const row = {
    ...code,
    id: randomUUID(),
    tries: 0,
    expiresAt: new Date(now.getTime() + CODE_MINUTES * MINUTE_MS),
  };
  await tx
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: row });
  await enqueue(tx, 'send-code', { codeId: row.id });
}

/** Issues a code, unless the address or password that was seen has changed in the meantime. */
export async function issueCodeFor(
  context: Context,
  seen: Account,
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  await transaction(context.db, async (tx) => {
    const account = await lockAccount(tx, seen.id);
    if (account.email === seen.email && account.passwordHash === seen.passwordHash)
      await issueCode(tx, context.clock.now(), { userId: account.id, purpose, email });
  });
}

export const countCodeRequest = (
  context: Context,
  purpose: CodePurpose,
  subject: string,
): Promise<void> => countAttempt(context, 'code', `${purpose}:${subject}`);

export async function mailCode(
  { db, mailer, tokens }: Context,
  { codeId }: { codeId: string },
): Promise<void> {
  const [code] = await db
    .select({ to: emailCodes.email, purpose: emailCodes.purpose, language: users.language })
    .from(emailCodes)
    .innerJoin(users, eq(users.id, emailCodes.userId))
    .where(eq(emailCodes.id, codeId));
  if (code)
    await inTime(
      mailer.send(
        securityMail(code.purpose, code, { code: tokens.digitsOf(codeId), minutes: CODE_MINUTES }),
      ),
    );
}

/** Spends a code on `use`, in one transaction. A wrong try is counted outside it, so that it sticks. */
export async function redeemCode<T>(
  { db, clock, tokens }: Context,
  { userId, purpose, digits }: { userId: string; purpose: CodePurpose; digits: string },
  use: (tx: Tx, account: Account, provedEmail: string) => Promise<T>,
): Promise<T> {
  const [code] = await db
    .update(emailCodes)
    .set({ tries: sql`${emailCodes.tries} + 1` })
    .where(
      and(
        eq(emailCodes.userId, userId),
        eq(emailCodes.purpose, purpose),
        lt(emailCodes.tries, CODE_TRIES),
        gt(emailCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (!code || !timingSafeEqual(Buffer.from(tokens.digitsOf(code.id)), Buffer.from(digits)))
    throw new Problem('invalid_code');

  return transaction(db, async (tx) => {
    const account = await lockAccount(tx, userId);
    const spent = await tx.delete(emailCodes).where(eq(emailCodes.id, code.id)).returning();
    if (spent.length === 0) throw new Problem('invalid_code');
    return use(tx, account, code.email);
  });
}

export async function voidCodes(tx: Tx, userId: string): Promise<void> {
  await tx.delete(emailCodes).where(eq(emailCodes.userId, userId));
}
