import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { deviceTokens } from '../../db/tables/accounts';
import { type Jobs, enqueue } from '../../jobs/queue';
import { inTime } from '../../lib/time-limit';
import type { Caller } from '../accounts/sessions';

/** Expo has its receipts ready about this long after a push. */
const RECEIPT_MINUTES = 15;

/** A token follows whoever signed in last on its phone. */
export async function registerDevice(
  { db }: Context,
  caller: Caller,
  device: { token: string; platform: string },
): Promise<void> {
  const row = { ...device, userId: caller.id, sessionId: caller.sessionId };
  await db
    .insert(deviceTokens)
    .values(row)
    .onConflictDoUpdate({ target: deviceTokens.token, set: row });
}

async function dropTokens({ db }: Context, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await db.delete(deviceTokens).where(inArray(deviceTokens.token, tokens));
}

/** Reads the tokens only now, so a sign-in that ended since the push was queued gets nothing. */
export async function sendPush(
  context: Context,
  { userId, ...push }: Jobs['send-push'],
): Promise<void> {
  const devices = await context.db
    .select()
    .from(deviceTokens)
    .where(eq(deviceTokens.userId, userId));
  if (devices.length === 0) return;
  const { deadTokens, receipts } = await inTime(
    context.pusher.send(devices.map(({ token }) => ({ token, ...push }))),
  );
  await dropTokens(context, deadTokens);
  if (Object.keys(receipts).length > 0)
    await enqueue(context.db, 'check-push-receipts', { receipts }, RECEIPT_MINUTES);
}

export async function checkPushReceipts(
  context: Context,
  { receipts }: Jobs['check-push-receipts'],
): Promise<void> {
  await dropTokens(context, await inTime(context.pusher.checkReceipts(receipts)));
}
