import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';
import { unwrap } from '../db/errors';

/** Database errors quote the values they met, so only their codes are kept. */
function describeError(error: unknown): object {
  const cause = unwrap(error);
  if (cause instanceof pg.DatabaseError)
    return {
      type: 'DatabaseError',
      code: cause.code,
      routine: cause.routine,
      constraint: cause.constraint,
    };
  if (!(cause instanceof Error)) return { type: typeof cause };
  return {
    type: cause.name,
    stack: cause.stack,
    cause: cause.cause ? describeError(cause.cause) : undefined,
  };
}

/** Requests are logged without their query, which holds the socket's token and people's positions. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  const req = ({ method, url }: FastifyRequest): object => ({ method, path: url.split('?')[0] });
  return pino({ level, serializers: { err: describeError, req } }, destination);
}
