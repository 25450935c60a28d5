import { formatPixKey } from '@saleta/core/brazil/pix';
import type { Payout } from '@saleta/core/contracts/earnings';
import type { Page } from '@saleta/core/contracts/fields';
import { formatMoney } from '@saleta/core/money';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { type PoolDb, type Tx, transaction } from '../../db/client';
import { type Paging, keyset, keysetArgs, toPage } from '../../db/paging';
import { arg, found, prepared, total } from '../../db/statements';
import { payoutKeys, payouts, users } from '../../db/tables/accounts';
import { bookings } from '../../db/tables/bookings';
import { OperatorError } from '../../settings';
import { balanceOf } from './earnings';
import { amountCell, toSpreadsheet } from './spreadsheet';

const latestFirst = keyset(payouts.paidAt, payouts.id, 'descending');

export async function listPayouts(
  { db }: Context,
  hostId: string,
  paging: Paging,
): Promise<Page<Payout>> {
  const rows = await prepared(db, 'list_payouts', () =>
    db
      .select()
      .from(payouts)
      .where(and(eq(payouts.hostId, arg('hostId')), latestFirst.after))
      .orderBy(...latestFirst.order)
      .limit(arg('take')),
  ).execute({ hostId, ...keysetArgs(paging, 'descending') });
  return toPage(
    rows,
    paging.limit,
    (row) => [row.paidAt.getTime(), row.id],
    (row) => ({ ...row, paidAt: row.paidAt.toISOString() }),
  );
}

/** Keys are written with their punctuation, so that a spreadsheet doesn't take them for numbers. */
export async function owedReport(db: PoolDb): Promise<string> {
  const owed = total(sql`${bookings.earned} - ${bookings.paidOut}`);
  const rows = await db
    .select({ id: users.id, name: users.name, email: users.email, pix: payoutKeys, owed })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.hostId))
    .leftJoin(payoutKeys, eq(payoutKeys.userId, users.id))
    .where(sql`earned > paid_out`)
    .groupBy(users.id, payoutKeys.userId)
    .orderBy(desc(owed));
  return toSpreadsheet([
    ['host', 'name', 'email', 'owed', 'key kind', 'key', 'key changed'],
    ...rows.map(({ pix, ...host }) => [
      host.id,
      host.name,
      host.email ?? '',
      amountCell(host.owed),
      ...(pix
        ? [pix.kind, formatPixKey(pix.kind, pix.key), pix.changedAt.toISOString()]
        : ['', '', '']),
    ]),
  ]);
}

/** Spreads a transfer over the bookings that it pays for, oldest first. */
async function allocate(tx: Tx, hostId: string, amount: number): Promise<void> {
  await tx.execute(sql`
    update bookings set paid_out = paid_out + least(due, ${amount}::bigint - (due_so_far - due))
    from (
      select id, earned - paid_out as due, sum(earned - paid_out) over (order by start, id) as due_so_far
      from bookings where host_id = ${hostId} and earned > paid_out
    ) unpaid
    where bookings.id = unpaid.id and due_so_far - due < ${amount}::bigint`);
}

export function recordPayout(
  db: PoolDb,
  payout: Omit<typeof payouts.$inferSelect, 'id'>,
): Promise<{ repeated: boolean; balance: number }> {
  const { hostId, amount, reference } = payout;
  return transaction(db, async (tx) => {
    const [host] = await tx.select().from(users).where(eq(users.id, hostId)).for('no key update');
    if (!host) throw new OperatorError(`There is no host ${hostId}.`);
    const owed = await balanceOf(tx, hostId);

    const inserted = await tx.insert(payouts).values(payout).onConflictDoNothing().returning();
    if (inserted.length === 0) {
      const earlier = found(
        await tx.select().from(payouts).where(eq(payouts.reference, reference)),
      );
      if (earlier.hostId === hostId && earlier.amount === amount)
        return { repeated: true, balance: owed };
      throw new OperatorError(
        `${reference} already records ${formatMoney(earlier.amount, 'pt-BR')} to ${earlier.hostId}.`,
      );
    }
    if (amount <= 0 || amount > owed)
      throw new OperatorError(
        `The amount must be above zero and at most the ${formatMoney(owed, 'pt-BR')} owed.`,
      );

    await allocate(tx, hostId, amount);
    if (host.deletedAt && amount === owed)
      await tx.delete(payoutKeys).where(eq(payoutKeys.userId, hostId));
    return { repeated: false, balance: owed - amount };
  });
}
