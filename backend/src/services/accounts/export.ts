import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { deviceTokens, payoutKeys, payouts } from '../../db/tables/accounts';
import { bookings } from '../../db/tables/bookings';
import { messages } from '../../db/tables/chat';
import { blocks, dateOverrides, favorites, spaces, timeAway } from '../../db/tables/spaces';
import { involves } from '../bookings/reading';
import { getBusiness } from '../earnings/business';
import { getProfile } from './profile';
import { type Caller, listSessions } from './sessions';

/** Columns that serve the server alone. */
const INTERNAL = new Set(['openMask', 'shiftTimes', 'idempotencyKey', 'remindAt']);

/** The user's own data as JSON. Other people appear by id only, and their messages not at all. */
export async function exportData(context: Context, caller: Caller): Promise<string> {
  const { db } = context;
  const hosted = and(eq(spaces.hostId, caller.id), isNull(spaces.deletedAt));
  const spaceIds = db.select({ id: spaces.id }).from(spaces).where(hosted);
  const ownBookings = await db
    .select()
    .from(bookings)
    .where(involves(caller.id))
    .orderBy(bookings.start);
  const data = {
    exportedAt: context.clock.now(),
    profile: await getProfile(context, caller.id),
    signIns: await listSessions(context, caller),
    pushDevices: await db
      .select({ platform: deviceTokens.platform })
      .from(deviceTokens)
      .where(eq(deviceTokens.userId, caller.id)),
    business: await getBusiness(db, caller.id),
    payoutKey:
      (await db.select().from(payoutKeys).where(eq(payoutKeys.userId, caller.id)))[0] ?? null,
    payouts: await db.select().from(payouts).where(eq(payouts.hostId, caller.id)),
    spaces: await db.select().from(spaces).where(hosted),
    dateOverrides: await db
      .select()
      .from(dateOverrides)
      .where(inArray(dateOverrides.spaceId, spaceIds)),
    blocks: await db.select().from(blocks).where(inArray(blocks.spaceId, spaceIds)),
    timeAway: await db.select().from(timeAway).where(eq(timeAway.hostId, caller.id)),
    favorites: await db.select().from(favorites).where(eq(favorites.userId, caller.id)),
    bookings: ownBookings.map((booking) =>
      booking.hostId === caller.id ? booking : { ...booking, paidOut: undefined },
    ),
    messages: await db
      .select()
      .from(messages)
      .where(eq(messages.senderId, caller.id))
      .orderBy(messages.threadId, messages.seq),
  };
  return JSON.stringify(data, (key, value: unknown) => (INTERNAL.has(key) ? undefined : value), 2);
}
