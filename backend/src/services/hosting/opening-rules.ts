import type { OpeningRules } from '@saleta/core/availability/agenda';
import type { DateRange } from '@saleta/core/time/calendar';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/client';
import { arg, prepared } from '../../db/statements';
import { type SpaceRow, spaces } from '../../db/tables/spaces';
import { isHoliday } from '../../lib/holidays';
import { closureColumns } from '../availability/agendas';
import { hostOrder } from '../spaces/reading';

export interface HostedSpace extends OpeningRules {
  space: OpeningRules['space'] &
    Pick<SpaceRow, 'id' | 'title' | 'status' | 'createdAt' | 'deletedAt'>;
}

/** When each of a host's spaces is open over some dates. Deleted spaces come too: they have a past. */
export async function openingRulesOfHost(
  db: Db,
  hostId: string,
  dates: DateRange,
): Promise<HostedSpace[]> {
  const { id, title, status, createdAt, deletedAt, timezone, openingHours, closedOnHolidays } =
    spaces;
  const rows = await prepared(db, 'opening_rules_of_host', () =>
    db
      .select({
        id,
        title,
        status,
        createdAt,
        deletedAt,
        timezone,
        openingHours,
        closedOnHolidays,
        ...closureColumns,
      })
      .from(spaces)
      .where(eq(spaces.hostId, arg('hostId')))
      .orderBy(...hostOrder),
  ).execute({ hostId, ...dates });
  return rows.map((space) => ({ space, away: space.away, overrides: space.overrides, isHoliday }));
}
