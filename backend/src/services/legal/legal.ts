import type { LegalDoc, LegalKind } from '@saleta/core/contracts/legal';
import type { Language } from '@saleta/core/wording/language';
import { type SQL, and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/client';
import { found } from '../../db/statements';
import { legalDocs } from '../../db/tables/reference';
import { OperatorError } from '../../settings';

export const currentVersionOf = (kind: LegalKind): SQL =>
  sql`(select version from legal_docs where kind = ${kind} order by id desc limit 1)`;

export async function getLegalDoc(
  db: Db,
  kind: LegalKind,
  version: string | undefined,
  language: Language,
): Promise<LegalDoc> {
  const doc = found(
    await db
      .select()
      .from(legalDocs)
      .where(
        and(eq(legalDocs.kind, kind), eq(legalDocs.version, version ?? currentVersionOf(kind))),
      ),
  );
  return {
    kind,
    version: doc.version,
    language,
    body: doc.bodies[language],
    publishedAt: doc.publishedAt.toISOString(),
  };
}

export async function publishLegalDoc(db: Db, doc: typeof legalDocs.$inferInsert): Promise<void> {
  const inserted = await db
    .insert(legalDocs)
    .values(doc)
    .onConflictDoNothing()
    .returning({ id: legalDocs.id });
  if (inserted.length === 0)
    throw new OperatorError(
      `${doc.kind} ${doc.version} is already published and can't change. Use a new version.`,
    );
}
