import { cnpj, cpf } from 'cpf-cnpj-validator';

const CHECKERS = { cpf, cnpj };
export type TaxIdKind = keyof typeof CHECKERS;

/** A CPF or CNPJ without its punctuation, or null if its check digits are wrong. */
export function parseTaxId(kind: TaxIdKind, typed: string): string | null {
  const bare = typed.replace(/[\s./\p{Pd}\p{Cf}]/gu, '').toUpperCase();
  return /^[0-9A-Z]+$/.test(bare) && CHECKERS[kind].isValid(bare, true) ? bare : null;
}

export const formatTaxId = (bare: string): string => (bare.length === 11 ? cpf : cnpj).format(bare);
