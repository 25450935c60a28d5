import { price } from '@saleta/core/contracts/schedule';
import { parseMoney } from '@saleta/core/money';
import { fieldProblem } from '@saleta/core/wording/field-problems';
import { z } from 'zod';

/** A money field's text as cents. Blank is null. */
const typedCents = z.string().transform((typed, context) => {
  if (typed.trim() === '') return null;
  const reading = parseMoney(typed);
  if ('cents' in reading) return reading.cents;
  context.addIssue({ code: 'custom', message: reading.problem });
  return z.NEVER;
});

export const optionalPrice = typedCents.pipe(price.nullable());
export const requiredPrice = typedCents.pipe(price);

export const typedCount = z
  .string()
  .trim()
  .min(1)
  .regex(/^\d+$/, fieldProblem('whole_number'))
  .transform(Number);
