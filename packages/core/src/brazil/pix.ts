import { z } from 'zod';
import { formatPhone, parsePhone } from './phone';
import { formatTaxId, parseTaxId } from './tax-id';

export const PIX_KINDS = ['cpf', 'cnpj', 'email', 'phone', 'random'] as const;
export type PixKind = (typeof PIX_KINDS)[number];

interface KeyRules {
  parse(typed: string): string | null;
  mask(key: string): string;
}

const RULES: Record<PixKind, KeyRules> = {
  cpf: {
    parse: (typed) => parseTaxId('cpf', typed),
    mask: (key) => `•••.${key.slice(3, 6)}.•••-${key.slice(9)}`,
  },
  cnpj: {
    parse: (typed) => parseTaxId('cnpj', typed),
    mask: (key) => `${key.slice(0, 2)}.•••.•••/••••-${key.slice(12)}`,
  },
  email: {
    parse: (typed) => z.email().max(77).safeParse(typed.trim().toLowerCase()).data ?? null,
    mask: (key) => `${key.slice(0, 1)}•••${key.slice(key.indexOf('@'))}`,
  },
  phone: { parse: parsePhone, mask: (key) => `(${key.slice(3, 5)}) •••••-${key.slice(-4)}` },
  random: {
    parse(typed) {
      const hex = typed.replace(/[\s-]/g, '').toLowerCase();
      return /^[0-9a-f]{32}$/.test(hex)
        ? hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
        : null;
    },
    mask: (key) => `${key.slice(0, 4)}••••${key.slice(-4)}`,
  },
};

/** The key as Pix registers it, or null if it is not a key of that kind. */
export const parsePixKey = (kind: PixKind, typed: string): string | null =>
  RULES[kind].parse(typed);

export function formatPixKey(kind: PixKind, key: string): string {
  if (kind === 'cpf' || kind === 'cnpj') return formatTaxId(key);
  return kind === 'phone' ? formatPhone(key) : key;
}

export const maskPixKey = (kind: PixKind, key: string): string => RULES[kind].mask(key);
