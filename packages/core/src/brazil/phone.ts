/** Reads a Brazilian number, with or without +55, a trunk 0 or a carrier code, as E.164. */
export function parsePhone(typed: string): string | null {
  // Numbers copied from a contacts app come wrapped in invisible direction marks.
  const compact = typed.replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
  const match = /^(?:(?:\+|00)?550?|0(?:\d\d)?)??([1-9]{2}(?:9\d{8}|[2-5]\d{7}))$/.exec(compact);
  return match ? `+55${match[1]}` : null;
}

export const formatPhone = (e164: string): string =>
  e164.replace(/^\+55(\d\d)(\d+)(\d{4})$/, '($1) $2-$3');
