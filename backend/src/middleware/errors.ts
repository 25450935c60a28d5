import type { ErrorReply } from '@saleta/core/contracts/errors';
import { PROBLEM_STATUS, Problem, type ProblemCode } from '@saleta/core/problem';
import { fieldText } from '@saleta/core/wording/field-problems';
import { type Language, languageOf } from '@saleta/core/wording/language';
import { problemText } from '@saleta/core/wording/problems';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { EXCLUSION_VIOLATION, isOutage, sqlStateOf } from '../db/errors';

const STATUS: Record<ProblemCode, number> = { ...PROBLEM_STATUS, offline: 503, timeout: 503 };
const FRAMEWORK_CODES: Record<number, ProblemCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
};

function codeOf(error: unknown): ProblemCode {
  const sqlState = sqlStateOf(error);
  if (sqlState === EXCLUSION_VIOLATION) return 'slot_taken';
  if (sqlState?.startsWith('22')) return 'invalid_input';
  if (isOutage(error)) return 'unavailable';
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  return FRAMEWORK_CODES[status] ?? (status < 500 ? 'invalid_input' : 'internal');
}

/** What a client is told about an error: our own words only, never the error's message. */
export function explain(
  error: unknown,
  language: Language,
  log: FastifyBaseLogger,
): { status: number; body: ErrorReply } {
  const { code, details } = error instanceof Problem ? error : new Problem(codeOf(error));
  if (STATUS[code] >= 500) log.error({ err: error }, 'A request failed');

  const worded = Object.entries(details.fields ?? {}).map(
    ([field, reported]) => [field, fieldText(reported, language)] as const,
  );
  const message =
    code === 'invalid_input' && worded.length > 0
      ? worded.map((pair) => pair.join(': ')).join('; ')
      : problemText(code, language);
  return {
    status: STATUS[code],
    body: { code, message, ...details, fields: details.fields && Object.fromEntries(worded) },
  };
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = explain(
    error,
    languageOf(request.headers['accept-language']),
    request.log,
  );
  void reply.code(status).send(body);
}

export function useErrorReplies(app: FastifyInstance): void {
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) =>
    replyWithError(new Problem('not_found'), request, reply),
  );
}
