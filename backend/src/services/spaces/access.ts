import { Problem } from '@saleta/core/problem';
import { eq } from 'drizzle-orm';
import type { Db, Tx } from '../../db/client';
import { arg, found, prepared } from '../../db/statements';
import { type SpaceRow, spaces } from '../../db/tables/spaces';

export async function readSpace(db: Db, id: string): Promise<SpaceRow> {
  return found(
    await prepared(db, 'get_space', () =>
      db
        .select()
        .from(spaces)
        .where(eq(spaces.id, arg('id'))),
    ).execute({ id }),
  );
}

/** Whatever changes when a space is free, or the status of one of its bookings, takes this lock first. */
export async function lockSpace(tx: Tx, id: string): Promise<SpaceRow> {
  return found(
    await prepared(tx, 'lock_space', () =>
      tx
        .select()
        .from(spaces)
        .where(eq(spaces.id, arg('id')))
        .for('no key update'),
    ).execute({ id }),
  );
}

/** A space that isn't published exists only for its host. */
export function assertVisible(
  space: Pick<SpaceRow, 'status' | 'hostId' | 'deletedAt'>,
  viewerId: string | undefined,
): void {
  if (space.deletedAt || (space.status !== 'published' && space.hostId !== viewerId))
    throw new Problem('not_found');
}

function owned(space: SpaceRow, hostId: string): SpaceRow {
  assertVisible(space, hostId);
  if (space.hostId !== hostId) throw new Problem('forbidden');
  return space;
}

export const readOwnSpace = async (db: Db, hostId: string, id: string): Promise<SpaceRow> =>
  owned(await readSpace(db, id), hostId);

export const lockOwnSpace = async (tx: Tx, hostId: string, id: string): Promise<SpaceRow> =>
  owned(await lockSpace(tx, id), hostId);
