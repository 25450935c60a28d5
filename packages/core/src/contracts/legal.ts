import { z } from 'zod';
import { LANGUAGES } from '../wording/language';
import { endpoint } from './endpoint';
import { line, utc } from './fields';

export const LEGAL_KINDS = ['terms', 'rental_contract'] as const;
export type LegalKind = (typeof LEGAL_KINDS)[number];

export const legalVersion = line(40).min(1);

const legalDoc = z.object({
  kind: z.enum(LEGAL_KINDS),
  version: z.string(),
  language: z.enum(LANGUAGES),
  body: z.string().describe('Markdown'),
  publishedAt: utc,
});
export type LegalDoc = z.output<typeof legalDoc>;

export const legalApi = {
  get: endpoint({
    method: 'GET',
    path: '/legal/:kind',
    access: 'public',
    summary: 'The current version of a legal text, or an earlier one',
    params: z.object({ kind: z.enum(LEGAL_KINDS) }),
    query: z.object({ version: legalVersion.optional() }),
    reply: legalDoc,
  }),
};
