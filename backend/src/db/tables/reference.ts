import type { LegalKind } from '@saleta/core/contracts/legal';
import type { Language } from '@saleta/core/wording/language';
import { sql } from 'drizzle-orm';
import {
  bigint,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The current version of a kind is the one with the highest id. */
export const legalDocs = pgTable(
  'legal_docs',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    kind: text().$type<LegalKind>().notNull(),
    version: text().notNull(),
    bodies: jsonb().$type<Record<Language, string>>().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [unique('legal_docs_version').on(table.kind, table.version)],
);

export const places = pgTable(
  'places',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    name: text().notNull(),
    /** The name, folded. */
    key: text().notNull(),
    /** The name, city and state, folded: every word that someone may type to find it. */
    words: text().notNull(),
    /** Set for a district. */
    city: text(),
    state: text().notNull(),
    /** IBGE's code. */
    municipality: integer(),
    /** Population, raised for capitals. */
    weight: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    index('places_key').on(table.key),
    index('places_municipality').on(table.municipality),
    index('places_position').on(table.lat, table.lng),
    index('places_words').using('gin', sql`to_tsvector('simple', words)`),
  ],
);
export type PlaceRow = typeof places.$inferSelect;

/** The stretch of a street that has one district and one CEP. */
export const streets = pgTable(
  'streets',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    municipality: integer().notNull(),
    cep: text().notNull(),
    name: text().notNull(),
    district: text().notNull(),
    words: text().notNull(),
  },
  (table) => [
    unique('streets_identity').on(table.cep, table.municipality, table.name, table.district),
    index('streets_words').using('gin', sql`to_tsvector('simple', words)`),
  ],
);

/** Number 0 is a house with no number. */
export const streetNumbers = pgTable(
  'street_numbers',
  {
    streetId: bigint({ mode: 'number' })
      .notNull()
      .references(() => streets.id),
    number: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.streetId, table.number] })],
);
