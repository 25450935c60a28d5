import type { Space, SpaceCard } from '@saleta/core/contracts/spaces';
import { missingToPublish } from '@saleta/core/publishing';
import { minuteOf } from '@saleta/core/time/calendar';
import { localDateOf, offsetAt } from '@saleta/core/time/zone';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/client';
import { arg, found, prepared } from '../../db/statements';
import { DEFAULT_ZONE, spaces } from '../../db/tables/spaces';
import { personFacts, viewOfPerson } from '../accounts/users';
import { assertVisible } from './access';

export const cardColumns = {
  id: spaces.id,
  hostId: spaces.hostId,
  status: spaces.status,
  title: spaces.title,
  specialty: spaces.specialty,
  address: spaces.address,
  lat: spaces.lat,
  lng: spaces.lng,
  timezone: spaces.timezone,
  photos: spaces.photos,
  capacity: spaces.capacity,
  instantBook: spaces.instantBook,
  priceHour: spaces.priceHour,
  priceShift: spaces.priceShift,
  priceDay: spaces.priceDay,
};

const ofHost = and(eq(spaces.hostId, arg('hostId')), isNull(spaces.deletedAt));
export const hostOrder = [spaces.createdAt, spaces.title, spaces.id];

export async function getSpace(
  { db, clock }: Context,
  viewerId: string | undefined,
  id: string,
): Promise<Space> {
  const { space, host } = found(
    await prepared(db, 'space_with_host', () =>
      db
        .select({ space: spaces, host: personFacts(sql`spaces.host_id`) })
        .from(spaces)
        .where(eq(spaces.id, arg('id'))),
    ).execute({ id }),
  );
  assertVisible(space, viewerId);
  const now = clock.now();
  return {
    ...space,
    currency: 'BRL',
    host: viewOfPerson(host),
    missing: missingToPublish(space),
    today: localDateOf(space.timezone, now),
    utcOffset: offsetAt(space.timezone, minuteOf(now)),
  };
}

export function spacesOfHost(db: Db, hostId: string): Promise<SpaceCard[]> {
  return prepared(db, 'spaces_of_host', () =>
    db
      .select(cardColumns)
      .from(spaces)
      .where(ofHost)
      .orderBy(...hostOrder),
  ).execute({ hostId });
}

/** A host's "today" is the date at her first space. */
export async function todayOfHost({ db, clock }: Context, hostId: string): Promise<string> {
  const [first] = await prepared(db, 'zone_of_host', () =>
    db
      .select({ zone: spaces.timezone })
      .from(spaces)
      .where(ofHost)
      .orderBy(...hostOrder)
      .limit(1),
  ).execute({ hostId });
  return localDateOf(first?.zone ?? DEFAULT_ZONE, clock.now());
}
