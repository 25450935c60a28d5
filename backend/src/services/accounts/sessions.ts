import { randomBytes } from 'node:crypto';
import type { SessionView } from '@saleta/core/contracts/account';
import type { SignedIn } from '@saleta/core/contracts/auth';
import { Problem } from '@saleta/core/problem';
import { MINUTE_MS } from '@saleta/core/time/calendar';
import type { Language } from '@saleta/core/wording/language';
import { type SQL, and, desc, eq, inArray, lt } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { arg, found, prepared } from '../../db/statements';
import { refreshTokens, sessions, users } from '../../db/tables/accounts';
import { digest } from '../../lib/tokens';
import { broadcast } from '../live/events';
import { type Account, getAccount, viewOfAccount } from './users';

export interface Caller {
  id: string;
  sessionId: string;
  language: Language;
}

/** Every call looks its sign-in up, so ending one takes effect at once. */
export async function callerOfSession({ db, clock }: Context, sessionId: string): Promise<Caller> {
  const [row] = await prepared(db, 'get_caller', () =>
    db
      .select({ id: users.id, language: users.language, lastUsedAt: sessions.lastUsedAt })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.id, arg('sessionId'))),
  ).execute({ sessionId });
  if (!row) throw new Problem('unauthenticated');

  const now = clock.now();
  if (now.getTime() - row.lastUsedAt.getTime() > MINUTE_MS)
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, sessionId));
  return { id: row.id, language: row.language, sessionId };
}

export async function callerOfToken(context: Context, token: string): Promise<Caller> {
  const sessionId = context.tokens.verify(token);
  if (!sessionId) throw new Problem('unauthenticated');
  return callerOfSession(context, sessionId);
}

async function issueTokens(
  { tokens }: Context,
  tx: Tx,
  account: Account,
  sessionId: string,
  generation: number,
): Promise<SignedIn> {
  const refreshToken = randomBytes(32).toString('base64url');
  await tx.insert(refreshTokens).values({ hash: digest(refreshToken), sessionId, generation });
  return { token: tokens.sign(sessionId), refreshToken, user: viewOfAccount(account) };
}

export async function startSession(
  context: Context,
  tx: Tx,
  account: Account,
  device: string | null,
): Promise<SignedIn> {
  const now = context.clock.now();
  const session = found(
    await tx
      .insert(sessions)
      .values({ userId: account.id, device, createdAt: now, lastUsedAt: now })
      .returning(),
  );
  return issueTokens(context, tx, account, session.id, 0);
}

/**
 * A refresh token dies when one of its successors is used, and not before. So a lost reply, or two
 * calls in parallel, sign nobody out.
 */
export function refreshSession(context: Context, refreshToken: string): Promise<SignedIn> {
  return transaction(context.db, async (tx) => {
    const [used] = await tx
      .update(sessions)
      .set({ lastUsedAt: context.clock.now() })
      .from(refreshTokens)
      .where(
        and(eq(refreshTokens.sessionId, sessions.id), eq(refreshTokens.hash, digest(refreshToken))),
      )
      .returning({
        sessionId: sessions.id,
        userId: sessions.userId,
        generation: refreshTokens.generation,
      });
    if (!used) throw new Problem('unauthenticated');
    await tx
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, used.sessionId),
          lt(refreshTokens.generation, used.generation),
        ),
      );
    return issueTokens(
      context,
      tx,
      await getAccount(tx, used.userId),
      used.sessionId,
      used.generation + 1,
    );
  });
}

/** Ends the sign-ins that meet every condition, with their tokens, pushes and sockets. */
export async function endSessions(tx: Tx, ...conditions: [SQL, ...SQL[]]): Promise<number> {
  const ended = await tx
    .delete(sessions)
    .where(and(...conditions))
    .returning();
  for (const { id, userId } of ended)
    await broadcast(tx, { type: 'signed-out', userId, sessionId: id });
  return ended.length;
}

export async function endSession(
  { db }: Context,
  userId: string,
  sessionId: string,
): Promise<void> {
  const ended = await transaction(db, (tx) =>
    endSessions(tx, eq(sessions.userId, userId), eq(sessions.id, sessionId)),
  );
  if (ended === 0) throw new Problem('not_found');
}

export async function revokeSession({ db }: Context, refreshToken: string): Promise<void> {
  const owner = db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, digest(refreshToken)));
  await transaction(db, (tx) => endSessions(tx, inArray(sessions.id, owner)));
}

export async function listSessions({ db }: Context, caller: Caller): Promise<SessionView[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, caller.id))
    .orderBy(desc(eq(sessions.id, caller.sessionId)), desc(sessions.lastUsedAt));
  return rows.map(({ id, device, createdAt, lastUsedAt }) => ({
    id,
    device,
    current: id === caller.sessionId,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
  }));
}
