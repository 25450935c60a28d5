import { z } from 'zod';
import { PIX_KINDS, parsePixKey } from '../brazil/pix';
import { parseTaxId } from '../brazil/tax-id';
import { fieldProblem } from '../wording/field-problems';
import { password } from './account';
import { endpoint } from './endpoint';
import { cents, line, month, pageOf, paging, utc } from './fields';

export const BUSINESS_KINDS = ['individual', 'company'] as const;
export const TAX_ID_OF = { individual: 'cpf', company: 'cnpj' } as const;

const business = z.object({
  kind: z.enum(BUSINESS_KINDS),
  legalName: line(150).min(1),
  taxId: line(40).min(1),
});
export type Business = z.output<typeof business>;

const checkedBusiness = business.transform((typed, context) => {
  const taxId = parseTaxId(TAX_ID_OF[typed.kind], typed.taxId);
  if (taxId) return { ...typed, taxId };
  context.addIssue({
    code: 'custom',
    message: fieldProblem(TAX_ID_OF[typed.kind]),
    path: ['taxId'],
  });
  return z.NEVER;
});

const checkedPayoutKey = z
  .object({ kind: z.enum(PIX_KINDS), key: line(120).min(1), password })
  .transform((typed, context) => {
    const key = parsePixKey(typed.kind, typed.key);
    if (key) return { ...typed, key };
    context.addIssue({ code: 'custom', message: fieldProblem(typed.kind), path: ['key'] });
    return z.NEVER;
  });

const maskedKey = z.object({ kind: z.enum(PIX_KINDS), masked: z.string() });
export type MaskedKey = z.output<typeof maskedKey>;

const figures = z.object({
  earned: cents,
  upcoming: cents,
  paidOut: cents,
  owed: cents,
  occupancy: z.number().describe('Paid time over open time, from 0 to 1'),
});
export type Figures = z.output<typeof figures>;

const earnings = figures.extend({
  month: z.string(),
  balance: cents.describe('Still owed, over all months'),
  spaces: z.array(figures.extend({ spaceId: z.string(), title: z.string() })),
  months: z
    .array(z.object({ month: z.string(), earned: cents, upcoming: cents }))
    .describe('Twelve months that include this one'),
});
export type Earnings = z.output<typeof earnings>;

const payout = z.object({ id: z.string(), amount: cents, reference: z.string(), paidAt: utc });
export type Payout = z.output<typeof payout>;

export const earningsApi = {
  business: endpoint({
    method: 'GET',
    path: '/me/business',
    access: 'user',
    summary: 'Business details, or null',
    reply: business.nullable(),
  }),
  setBusiness: endpoint({
    method: 'PUT',
    path: '/me/business',
    access: 'user',
    summary: 'Set the business details',
    body: checkedBusiness,
    reply: business,
  }),
  payoutKey: endpoint({
    method: 'GET',
    path: '/me/payout-key',
    access: 'user',
    summary: 'The Pix key, masked, or null',
    reply: maskedKey.nullable(),
  }),
  setPayoutKey: endpoint({
    method: 'PUT',
    path: '/me/payout-key',
    access: 'user',
    summary: 'Set the Pix key, and mail a notice',
    body: checkedPayoutKey,
    reply: maskedKey,
  }),
  month: endpoint({
    method: 'GET',
    path: '/me/earnings',
    access: 'user',
    summary: 'Earnings from the bookings that start in a month',
    query: z.object({ month: month.optional() }),
    reply: earnings,
  }),
  statement: endpoint({
    method: 'GET',
    path: '/me/statement.csv',
    access: 'user',
    summary: "A month's paid bookings, for Excel in Brazil",
    query: z.object({ month }),
    download: 'text/csv',
  }),
  payouts: endpoint({
    method: 'GET',
    path: '/me/payouts',
    access: 'user',
    summary: 'Transfers received, the latest first',
    query: z.object(paging),
    reply: pageOf(payout),
  }),
};
