import { type LegalDoc, type LegalKind, legalApi } from '@saleta/core/contracts/legal';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from './calls';

/** With no version, the current one. */
export const useLegalDoc = (kind: LegalKind, version?: string): UseQueryResult<LegalDoc> =>
  useRead('legal', legalApi.get, { params: { kind }, query: { version } });
