import { z } from 'zod';
import { LIMITS } from '../limits';
import { type FieldProblem, fieldProblem } from '../wording/field-problems';

/** Options for a zod check that reports one of our problems. */
export function reports(
  problem: FieldProblem,
  ...path: string[]
): { error: string; path: string[] } {
  return { error: fieldProblem(problem), path };
}

/** Runs a check that spans fields only once each of them is valid by itself. */
export const onceValid = {
  when: (payload: z.core.ParsePayload): boolean => payload.issues.length === 0,
};

/** Trimmed text that PostgreSQL can store: no NUL and no half of a surrogate pair. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), reports('bad_character'));
}

/** Text on one line, with runs of white space made single. */
export const line = (maxLength: number): z.ZodString =>
  text(maxLength).overwrite((value) => value.replace(/\s+/g, ' '));

/** A number in a query string. An empty one is missing, not zero. */
export function inQuery<T extends z.ZodType>(schema: T): z.ZodType<z.output<T>, z.input<T>> {
  const read = (value: z.input<T>): unknown =>
    typeof value !== 'string' ? value : value.trim() === '' ? undefined : Number(value);
  return z.preprocess(read, schema);
}

const inThisCentury = (value: string): boolean => value.startsWith('20');

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const date = z.iso.date(reports('date')).refine(inThisCentury, reports('date'));
export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, reports('month'));
export const instant = z
  .string()
  .refine(
    (value) =>
      date.safeParse(value.slice(0, 10)).success &&
      /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)?$/.test(
        value,
      ),
    reports('instant'),
  )
  .describe(
    'ISO 8601. With no offset it is local time, at the space or at the centre of a search.',
  );
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const cents = z.int().describe('Centavos');
export const reason = text(LIMITS.reasonLength);

/** Reply fields. The server made them, so they are described and not checked again. */
export const utc = z.string().describe('ISO 8601, UTC');
export const localStamp = z.string().describe('YYYY-MM-DDTHH:mm at the space');
export const localTimes = {
  date: z.string().describe('The date of the start at the space'),
  localTime: z.string(),
  localEndTime: z.string(),
  utcOffset: z.number().describe('Minutes east of UTC at the start'),
};

export const paging = {
  cursor: z.string().max(200).optional(),
  limit: inQuery(z.int().min(1).max(LIMITS.pageSize)).default(20),
};

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(item: T): z.ZodType<Page<z.output<T>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A list that is short enough to come whole. */
export const wholeList = <T>(items: T[]): Page<T> => ({ items, nextCursor: null });

export const person = z.object({
  id: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  deleted: z.boolean(),
});
export type Person = z.output<typeof person>;
