import { createReadStream } from 'node:fs';
import { type Readable, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';
import { openPromise } from 'yauzl';
import { OperatorError } from '../../settings';

export interface CnefeAddress {
  municipality: number;
  cep: string;
  name: string;
  district: string;
  number: number;
  lat: number;
  lng: number;
}

const COLUMNS = [
  'COD_MUNICIPIO',
  'CEP',
  'DSC_LOCALIDADE',
  'NOM_TIPO_SEGLOGR',
  'NOM_TITULO_SEGLOGR',
  'NOM_SEGLOGR',
  'NUM_ENDERECO',
  'LATITUDE',
  'LONGITUDE',
] as const;
type Cell = (column: (typeof COLUMNS)[number]) => string;

/** `pipeline` passes a failure on to its last stream, where reading meets it. */
const metByReader = (): void => undefined;

async function* tablesIn(path: string): AsyncGenerator<Readable> {
  if (/\.zip$/i.test(path)) {
    const zip = await openPromise(path);
    for await (const entry of zip.eachEntry())
      if (/\.csv$/i.test(entry.fileName)) yield await zip.openReadStreamPromise(entry);
  } else if (/\.gz$/i.test(path))
    yield pipeline(createReadStream(path), createGunzip(), metByReader);
  else yield createReadStream(path);
}

function addressOf(cell: Cell): CnefeAddress | null {
  if (!cell('NOM_SEGLOGR') || !cell('LATITUDE') || !cell('LONGITUDE')) return null;
  const checked = (column: Parameters<Cell>[0], pattern: RegExp): string => {
    if (pattern.test(cell(column))) return cell(column);
    throw new OperatorError(`"${cell(column)}" is not a valid ${column}`);
  };
  const degrees = (column: 'LATITUDE' | 'LONGITUDE'): number =>
    Number(checked(column, /^[-+]?\d{1,2}([.,]\d+)?$/).replace(',', '.'));
  return {
    municipality: Number(checked('COD_MUNICIPIO', /^\d{7}$/)),
    // A spreadsheet drops the leading zero of São Paulo's CEPs.
    cep: checked('CEP', /^(\d{4,5}-?\d{3})?$/)
      .replace('-', '')
      .padStart(8, '0'),
    name: [
      cell('NOM_TIPO_SEGLOGR'),
      cell('NOM_TITULO_SEGLOGR'),
      checked('NOM_SEGLOGR', /^[^\0\uFFFD]+$/),
    ]
      .filter(Boolean)
      .join(' '),
    district: checked('DSC_LOCALIDADE', /^[^\0\uFFFD]*$/),
    number: Number(checked('NUM_ENDERECO', /^\d{0,9}$/)),
    lat: degrees('LATITUDE'),
    lng: degrees('LONGITUDE'),
  };
}

async function* addressesIn(table: Readable): AsyncGenerator<CnefeAddress | null> {
  const parser = pipeline(
    table,
    parse({
      delimiter: ';',
      bom: true,
      quote: false,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      max_record_size: 10_000,
    }),
    metByReader,
  );
  // The register quotes nothing, and has stray quotes inside names. A spreadsheet may quote whole cells.
  const clean = (text = ''): string =>
    text
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^"(.*)"$/, '$1')
      .toUpperCase();
  let header: string[] | undefined;
  let line = 0;
  for await (const record of parser as AsyncIterable<string[]>) {
    line++;
    if (!header) {
      const names = (header = record.map(clean));
      const missing = COLUMNS.filter((column) => !names.includes(column));
      if (missing.length > 0)
        throw new OperatorError(
          `the first row lacks ${missing.join(', ')}. A CNEFE file is UTF-8, with ";" between columns and its header first`,
        );
      continue;
    }
    const names = header;
    try {
      yield addressOf((column) => clean(record[names.indexOf(column)]));
    } catch (error) {
      throw error instanceof OperatorError
        ? new OperatorError(`row ${line}: ${error.message}`)
        : error;
    }
  }
}

/** Streams a CNEFE file's addresses. A row with no street or no position gives null. */
export async function* readCnefe(path: string): AsyncGenerator<CnefeAddress | null> {
  try {
    for await (const table of tablesIn(path)) yield* addressesIn(table);
  } catch (cause) {
    throw new OperatorError(
      `Can't read ${path}: ${cause instanceof Error ? cause.message : String(cause)}.`,
      { cause },
    );
  }
}
