import zoneAt from '@photostructure/tz-lookup';
import { shiftRange } from '@saleta/core/availability/candidates';
import { maskOfHours } from '@saleta/core/availability/week-mask';
import { LIMITS } from '@saleta/core/limits';
import { Problem, invalidField } from '@saleta/core/problem';
import { missingToPublish } from '@saleta/core/publishing';
import { fieldProblem } from '@saleta/core/wording/field-problems';
import { and, eq, isNull } from 'drizzle-orm';
import geohash from 'ngeohash';
import type { Tx } from '../../db/client';
import { found } from '../../db/statements';
import { type SpaceRow, spaces } from '../../db/tables/spaces';
import { saveAccount } from '../accounts/users';
import { discardPhotos } from '../photos/photos';

const zoneOf = ({ lat, lng }: SpaceRow): string | null =>
  lat === null || lng === null ? null : zoneAt(lat, lng);

function assertCoherent(space: SpaceRow): void {
  if ((space.lat === null) !== (space.lng === null))
    throw invalidField(space.lat === null ? 'lat' : 'lng', 'required');
  if (space.minHours > space.maxHours) throw invalidField('minHours', 'min_over_max');
  const orphan = space.rates.find(
    ({ shiftName }) => shiftName && !space.shifts.some(({ name }) => name === shiftName),
  );
  if (orphan) throw invalidField('rates', 'shift_unknown', orphan.shiftName);

  const missing = space.status === 'published' ? missingToPublish(space) : [];
  if (missing.length > 0)
    throw new Problem('not_publishable', {
      fields: Object.fromEntries(missing.map((need) => [need, fieldProblem('needed_to_publish')])),
    });
}

/** The one way that a locked space changes: it checks the result whole, and keeps derived columns in step. */
export async function saveSpace(
  tx: Tx,
  before: SpaceRow,
  changes: Partial<SpaceRow>,
): Promise<void> {
  const after = { ...before, ...changes };
  assertCoherent(after);
  // A zone that the host corrected survives until the pin crosses into another one.
  const pinZone = zoneOf(after);
  const timezone =
    changes.timezone ?? (pinZone && pinZone !== zoneOf(before) ? pinZone : before.timezone);
  await tx
    .update(spaces)
    .set({
      ...changes,
      timezone,
      openMask: maskOfHours(after.openingHours),
      shiftTimes: after.shifts.map(shiftRange).map(({ start, end }) => `[${start},${end})`),
      geohash:
        after.lat === null || after.lng === null ? null : geohash.encode(after.lat, after.lng),
    })
    .where(eq(spaces.id, before.id));
  await discardPhotos(
    tx,
    before.photos.filter((key) => !after.photos.includes(key)),
  );
}

/** Starts a draft, makes its owner a host, and gives its id. */
export async function insertSpace(
  tx: Tx,
  hostId: string,
  createdAt: Date,
  fields: Partial<SpaceRow>,
): Promise<string> {
  await saveAccount(tx, hostId, { isHost: true });
  if (
    (await tx.$count(spaces, and(eq(spaces.hostId, hostId), isNull(spaces.deletedAt)))) >=
    LIMITS.spacesPerHost
  )
    throw new Problem('too_many_spaces');
  const blank = found(await tx.insert(spaces).values({ hostId, createdAt }).returning());
  await saveSpace(tx, blank, fields);
  return blank.id;
}
