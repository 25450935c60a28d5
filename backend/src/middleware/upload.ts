import { Problem, invalidField } from '@saleta/core/problem';
import type { FastifyRequest } from 'fastify';

/** The bytes of a multipart form's `file`. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const malformed = (): undefined => undefined;
  const part = await request.file({ throwFileSizeLimit: false }).catch(malformed);
  const bytes = await part?.toBuffer().catch(malformed);
  if (part?.file.truncated) throw new Problem('photo_too_large');
  if (!bytes || part?.fieldname !== 'file') throw invalidField('file', 'required');
  return bytes;
}
