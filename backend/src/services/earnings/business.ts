import { type PixKind, maskPixKey } from '@saleta/core/brazil/pix';
import type { Business, MaskedKey } from '@saleta/core/contracts/earnings';
import { Problem } from '@saleta/core/problem';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Db, transaction } from '../../db/client';
import { businesses, payoutKeys } from '../../db/tables/accounts';
import { withPassword } from '../accounts/passwords';
import { type Account, lockAccount } from '../accounts/users';
import { queueSecurityNotice } from '../notifications/security-mails';

function assertVerified(account: Account): void {
  if (!account.emailVerified) throw new Problem('email_unverified');
}

export async function getBusiness(db: Db, userId: string): Promise<Business | null> {
  const [business] = await db.select().from(businesses).where(eq(businesses.userId, userId));
  return business ?? null;
}

export function setBusiness(
  { db }: Context,
  userId: string,
  business: Business,
): Promise<Business> {
  return transaction(db, async (tx) => {
    assertVerified(await lockAccount(tx, userId));
    await tx
      .insert(businesses)
      .values({ userId, ...business })
      .onConflictDoUpdate({ target: businesses.userId, set: business });
    return business;
  });
}

export async function getPayoutKey(db: Db, userId: string): Promise<MaskedKey | null> {
  const [row] = await db.select().from(payoutKeys).where(eq(payoutKeys.userId, userId));
  return row ? { kind: row.kind, masked: maskPixKey(row.kind, row.key) } : null;
}

export function setPayoutKey(
  context: Context,
  userId: string,
  { kind, key, password }: { kind: PixKind; key: string; password: string },
): Promise<MaskedKey> {
  return withPassword(context, userId, password, async (tx, account) => {
    assertVerified(account);
    const row = { userId, kind, key, changedAt: context.clock.now() };
    await tx
      .insert(payoutKeys)
      .values(row)
      .onConflictDoUpdate({ target: payoutKeys.userId, set: row });
    const masked = maskPixKey(kind, key);
    await queueSecurityNotice(tx, 'payoutKeyChanged', account, { key: masked });
    return { kind, masked };
  });
}
