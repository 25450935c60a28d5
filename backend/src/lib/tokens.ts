import { createHash, createHmac } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';

export interface Tokens {
  /** A token that names a sign-in for 15 minutes. */
  sign(sessionId: string): string;
  /** The sign-in that a token names, or null if it is forged or has expired. */
  verify(token: string): string | null;
  /** The six digits of a mailed code, from its random id. */
  digitsOf(codeId: string): string;
}

export function createTokens(secret: string): Tokens {
  const sign = createSigner({ key: secret, algorithm: 'HS256', expiresIn: 15 * 60_000 });
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['sid', 'exp'],
  });
  return {
    sign: (sid) => sign({ sid }),
    verify(token) {
      try {
        return (verify(token) as { sid: string }).sid;
      } catch {
        return null;
      }
    },
    digitsOf(codeId) {
      const bits = createHmac('sha256', secret).update(`code:${codeId}`).digest().readUIntBE(0, 6);
      return String(bits % 1_000_000).padStart(6, '0');
    },
  };
}

export const digest = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');
