import type { Holiday } from '@saleta/core/contracts/closures';
import type { DateOverride } from '@saleta/core/contracts/schedule';
import { invalidField } from '@saleta/core/problem';
import { addDays } from '@saleta/core/time/calendar';
import { localDateOf } from '@saleta/core/time/zone';
import type { Language } from '@saleta/core/wording/language';
import { and, eq, gte } from 'drizzle-orm';
import type { Context } from '../../context';
import { transaction } from '../../db/client';
import { DEFAULT_ZONE, dateOverrides } from '../../db/tables/spaces';
import { holidaysIn } from '../../lib/holidays';
import { lockOwnSpace, readOwnSpace } from '../spaces/access';

export function comingHolidays({ clock }: Context, language: Language): Holiday[] {
  const today = localDateOf(DEFAULT_ZONE, clock.now());
  return holidaysIn({ fromDate: today, toDate: addDays(today, 364) }, language);
}

export async function listOverrides(
  { db, clock }: Context,
  hostId: string,
  spaceId: string,
): Promise<DateOverride[]> {
  const today = localDateOf((await readOwnSpace(db, hostId, spaceId)).timezone, clock.now());
  return db
    .select()
    .from(dateOverrides)
    .where(and(eq(dateOverrides.spaceId, spaceId), gte(dateOverrides.date, today)))
    .orderBy(dateOverrides.date);
}

export function setOverride(
  { db, clock }: Context,
  hostId: string,
  spaceId: string,
  override: DateOverride,
): Promise<DateOverride> {
  return transaction(db, async (tx) => {
    const space = await lockOwnSpace(tx, hostId, spaceId);
    if (override.date < localDateOf(space.timezone, clock.now()))
      throw invalidField('date', 'in_the_past');
    await tx
      .insert(dateOverrides)
      .values({ spaceId, ...override })
      .onConflictDoUpdate({ target: [dateOverrides.spaceId, dateOverrides.date], set: override });
    return override;
  });
}

export function removeOverride(
  { db }: Context,
  hostId: string,
  spaceId: string,
  date: string,
): Promise<void> {
  return transaction(db, async (tx) => {
    await lockOwnSpace(tx, hostId, spaceId);
    await tx
      .delete(dateOverrides)
      .where(and(eq(dateOverrides.spaceId, spaceId), eq(dateOverrides.date, date)));
  });
}
