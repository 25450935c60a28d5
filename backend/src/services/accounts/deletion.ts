import { HOLD_STATUSES, LIVE_STATUSES } from '@saleta/core/booking/status';
import type { DeletionCheck } from '@saleta/core/contracts/account';
import { Problem } from '@saleta/core/problem';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db/client';
import { businesses, payoutKeys, sessions, users } from '../../db/tables/accounts';
import { bookings, statusIn } from '../../db/tables/bookings';
import { messages } from '../../db/tables/chat';
import { favorites, timeAway } from '../../db/tables/spaces';
import { settleSpace } from '../bookings/deadlines';
import { bookingRefs, involves } from '../bookings/reading';
import { byHold, takeStep } from '../bookings/steps';
import { getPayoutKey } from '../earnings/business';
import { balanceOf } from '../earnings/earnings';
import { discardPhotos } from '../photos/photos';
import { lockSpace } from '../spaces/access';
import { spacesOfHost } from '../spaces/reading';
import { eraseSpace } from '../spaces/removal';
import { voidCodes } from './codes';
import { withPassword } from './passwords';
import { endSessions } from './sessions';
import type { Account } from './users';

export async function checkDeletion(db: Db, userId: string, now: Date): Promise<DeletionCheck> {
  const owed = await balanceOf(db, userId);
  return {
    bookings: await bookingRefs(
      db,
      involves(userId),
      statusIn(['confirmed']),
      gt(bookings.end, now),
    ),
    owed,
    needsPayoutKey: owed > 0 && (await getPayoutKey(db, userId)) === null,
  };
}

async function eraseProfile(tx: Tx, { id, photoKey }: Account, now: Date): Promise<void> {
  await endSessions(tx, eq(sessions.userId, id));
  await voidCodes(tx, id);
  await discardPhotos(tx, photoKey ? [photoKey] : []);
  await tx.delete(favorites).where(eq(favorites.userId, id));
  await tx.delete(timeAway).where(eq(timeAway.hostId, id));
  await tx.delete(businesses).where(eq(businesses.userId, id));
  await tx
    .update(messages)
    .set({ senderId: null, clientId: null })
    .where(eq(messages.senderId, id));
  await tx
    .update(users)
    .set({
      email: null,
      emailVerified: false,
      passwordHash: null,
      name: '',
      photoKey: null,
      phone: null,
      city: null,
      bio: null,
      deletedAt: now,
    })
    .where(eq(users.id, id));
}

/** Locks the user and then every space she hosts or has booked, so no booking or payment can race it. */
export function deleteAccount(context: Context, userId: string, password: string): Promise<void> {
  return withPassword(context, userId, password, async (tx, account) => {
    const own = await spacesOfHost(tx, userId);
    const booked = await tx
      .selectDistinct({ id: bookings.spaceId })
      .from(bookings)
      .where(and(eq(bookings.guestId, userId), statusIn(LIVE_STATUSES)));
    const spaceIds = [...own, ...booked].map(({ id }) => id).sort();
    for (const id of spaceIds) await lockSpace(tx, id);

    const now = context.clock.now();
    for (const id of spaceIds) await settleSpace(tx, id, now);
    const check = await checkDeletion(tx, userId, now);
    if (check.bookings.length > 0)
      throw new Problem('has_future_bookings', { bookings: check.bookings });
    if (check.needsPayoutKey) throw new Problem('payout_key_needed');

    for (const hold of byHold(
      await tx
        .select()
        .from(bookings)
        .where(and(involves(userId), statusIn(HOLD_STATUSES))),
    )) {
      await takeStep(tx, hold, {
        step: 'cancel',
        actor: hold[0]?.guestId === userId ? 'guest' : 'host',
        now,
      });
    }
    for (const { id } of own) await eraseSpace(tx, await lockSpace(tx, id), now);
    // While money is owed the key stays, and recording the last transfer erases it.
    if (check.owed === 0) await tx.delete(payoutKeys).where(eq(payoutKeys.userId, userId));
    await eraseProfile(tx, account, now);
  });
}
