import { type User, user } from '@saleta/core/contracts/account';
import type { Person } from '@saleta/core/contracts/fields';
import { photoPath } from '@saleta/core/contracts/spaces';
import { Problem } from '@saleta/core/problem';
import { type SQL, eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/client';
import { UNIQUE_VIOLATION, sqlStateOf } from '../../db/errors';
import { arg, prepared } from '../../db/statements';
import { type UserRow, users } from '../../db/tables/accounts';

/** A user who has not been deleted. */
export type Account = UserRow & { email: string; passwordHash: string };

const isAccount = (row: UserRow): row is Account => row.deletedAt === null;

export function accountIn(rows: UserRow[]): Account {
  const account = rows.find(isAccount);
  if (!account) throw new Problem('unauthenticated');
  return account;
}

export async function getAccount(db: Db, id: string): Promise<Account> {
  return accountIn(
    await prepared(db, 'get_user', () =>
      db
        .select()
        .from(users)
        .where(eq(users.id, arg('id'))),
    ).execute({ id }),
  );
}

/** Keeps the account from being deleted under a change. Lock users before spaces. */
export async function lockAccount(tx: Tx, id: string): Promise<Account> {
  return accountIn(
    await prepared(tx, 'lock_user', () =>
      tx
        .select()
        .from(users)
        .where(eq(users.id, arg('id')))
        .for('no key update'),
    ).execute({ id }),
  );
}

export async function accountByEmail(db: Db, email: string): Promise<Account | undefined> {
  return (await db.select().from(users).where(eq(users.email, email))).find(isAccount);
}

export async function saveAccount(tx: Tx, id: string, changes: Partial<UserRow>): Promise<Account> {
  return accountIn(
    await tx
      .update(users)
      .set({ ...changes, id })
      .where(eq(users.id, id))
      .returning()
      .catch(refuseTakenEmail),
  );
}

export function refuseTakenEmail(error: unknown): never {
  throw sqlStateOf(error) === UNIQUE_VIOLATION ? new Problem('email_taken') : error;
}

const photoUrlOf = (key: string | null): string | null => key && photoPath(key, 'card');

/** Parsing keeps only what the contract names. */
export function viewOfAccount(account: Account): User {
  return user.parse({
    ...account,
    photoUrl: photoUrlOf(account.photoKey),
    createdAt: account.createdAt.toISOString(),
  });
}

export type PersonFacts = [id: string, name: string, photoKey: string | null, deleted: boolean];

/** Selects all that other people may know about a user. */
export function personFacts(userId: SQL): SQL<PersonFacts> {
  return sql<PersonFacts>`(select json_build_array(id, name, photo_key, deleted_at is not null) from users person where person.id = ${userId})`;
}

export const viewOfPerson = ([id, name, photoKey, deleted]: PersonFacts): Person => ({
  id,
  name,
  photoUrl: photoUrlOf(photoKey),
  deleted,
});
