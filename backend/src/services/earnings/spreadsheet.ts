import { formatAmount } from '@saleta/core/money';
import { stringify } from 'csv-stringify/sync';

/** CSV as Excel in Brazil opens it. Text that starts like a formula gets an apostrophe before it. */
export const toSpreadsheet = (rows: string[][]): string =>
  stringify(rows, {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
  });

export const amountCell = (cents: number): string =>
  formatAmount(cents, 'pt-BR').replaceAll('.', '');
