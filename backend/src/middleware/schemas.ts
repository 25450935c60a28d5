import { Problem } from '@saleta/core/problem';
import { reportIssue } from '@saleta/core/wording/field-problems';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

/** Parses input, or throws a 400 that names each field at fault. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input, { error: reportIssue });
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, 20))
    fields[path.join('.') || 'body'] ??= message;
  throw new Problem('invalid_input', { fields });
}

export function useSchemas(app: FastifyInstance): void {
  // A missing body is an empty object, so calls whose fields are all optional need none.
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => ({
    value: parseInput(schema, input ?? {}),
  }));
  // Parsing a reply drops whatever its schema doesn't name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => void parseJson(request, body || '{}', done),
  );
}
