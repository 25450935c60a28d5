import { type Endpoint, type RequestParts, pathOf } from '@saleta/core/contracts/endpoint';
import type { ErrorReply } from '@saleta/core/contracts/errors';
import { PROBLEM_STATUS, Problem, type ServerProblemCode } from '@saleta/core/problem';
import ky from 'ky';

export interface Parts extends RequestParts {
  file?: Blob;
}

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

function formOf(file: Blob): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}

const isKnown = (code: string): code is ServerProblemCode => code in PROBLEM_STATUS;

/** An answer that isn't ours, such as a proxy's error page, means that the server is unavailable. */
async function problemOf(response: Response): Promise<Problem> {
  const reply = (await response.json().catch(() => null)) as ErrorReply | null;
  return reply && isKnown(reply.code) ? new Problem(reply.code, reply) : new Problem('unavailable');
}

/** One HTTP exchange. Its time limit covers reading the body too, which ky's own doesn't. */
export async function exchange(
  baseUrl: string,
  endpoint: Endpoint,
  parts: Parts,
): Promise<unknown> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), parts.file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const response = await ky(baseUrl + pathOf(endpoint, parts), {
      method: endpoint.method,
      headers: parts.headers,
      signal: limit.signal,
      retry: 0,
      timeout: false,
      throwHttpErrors: false,
      ...(parts.file ? { body: formOf(parts.file) } : { json: parts.body }),
    });
    if (!response.ok) throw await problemOf(response);
    if (endpoint.download) return await response.arrayBuffer();
    return endpoint.reply ? await response.json() : undefined;
  } catch (cause) {
    throw cause instanceof Problem
      ? cause
      : new Problem(limit.signal.aborted ? 'timeout' : 'offline', {}, { cause });
  } finally {
    clearTimeout(timer);
  }
}
