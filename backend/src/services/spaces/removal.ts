import { LIVE_STATUSES } from '@saleta/core/booking/status';
import { Problem } from '@saleta/core/problem';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { bookings, statusIn } from '../../db/tables/bookings';
import { type SpaceRow, blocks, dateOverrides } from '../../db/tables/spaces';
import { settleSpace } from '../bookings/deadlines';
import { bookingRefs } from '../bookings/reading';
import { lockOwnSpace } from './access';
import { saveSpace } from './saving';

/** The row stays with its title and hours, for the past bookings, earnings and threads that name it. */
export async function eraseSpace(tx: Tx, space: SpaceRow, now: Date): Promise<void> {
  await tx.delete(blocks).where(eq(blocks.spaceId, space.id));
  await tx.delete(dateOverrides).where(eq(dateOverrides.spaceId, space.id));
  await saveSpace(tx, space, {
    status: 'unpublished',
    deletedAt: now,
    description: '',
    facilities: [],
    address: '',
    lat: null,
    lng: null,
    photos: [],
  });
}

export function deleteSpace({ db, clock }: Context, hostId: string, id: string): Promise<void> {
  return transaction(db, async (tx) => {
    const space = await lockOwnSpace(tx, hostId, id);
    const now = clock.now();
    await settleSpace(tx, id, now);
    const coming = await bookingRefs(tx, eq(bookings.spaceId, id), statusIn(LIVE_STATUSES));
    if (coming.length > 0) throw new Problem('has_future_bookings', { bookings: coming });
    await eraseSpace(tx, space, now);
  });
}
