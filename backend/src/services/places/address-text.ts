import { fold } from '@saleta/core/text';
import { STATES } from '../../lib/states';
import { wordsOf } from './words';

const CEP = /(?:\bcep\W*)?\b(\d{2})\.?(\d{3})[\p{Pd} ]?(\d{3})\b/iu;

/** Takes the CEP and the country out of typed text, and gives the rest as words. */
export function readTyped(typed: string): { cep: string | undefined; words: string[] } {
  const rest = typed
    .replace(CEP, ' ')
    .replace(/[,\p{Pd}]\s*bra[sz]il\W*$/iu, '')
    .replace(/\bs\/n\S?|\bn[º°o]?\.?\s*(?=\d)|[ºª°]/giu, ' ');
  return {
    cep: CEP.exec(typed)?.slice(1).join(''),
    words: wordsOf(rest.replace(/(?<=\d)\.(?=\d{3}\b)/g, '')).slice(0, 40),
  };
}

export interface CityReading {
  /** The folded name to look up. */
  key: string;
  state: string | undefined;
  /** The words before it. */
  rest: string[];
}

const LONGEST_NAME = 6;

/** Every way that the last words could be a city, perhaps followed by its state. Likelier ones first. */
export function cityReadings(words: string[]): CityReading[] {
  const text = ` ${words.join(' ')}`;
  const endings = STATES.flatMap(({ code, name }) =>
    [fold(code), fold(name)]
      .filter((suffix) => text.endsWith(` ${suffix}`))
      .map((suffix) => ({ state: code, before: words.slice(0, -suffix.split(' ').length) })),
  );
  return [...endings, { state: undefined, before: words }].flatMap(({ state, before }) => {
    const readings: CityReading[] = [];
    for (let length = Math.min(LONGEST_NAME, before.length); length > 0; length--)
      readings.push({
        key: before.slice(-length).join(' '),
        state,
        rest: before.slice(0, -length),
      });
    return readings;
  });
}

const STREET_KINDS = new Set([
  'rua',
  'avenida',
  'travessa',
  'alameda',
  'praca',
  'rodovia',
  'estrada',
  'largo',
]);

export const isStreetKind = (word: string): boolean => STREET_KINDS.has(word);

export interface StreetReading {
  name: string[];
  number: number | undefined;
}

/** The house number is the first number after a word of the name: "Rua 7 de Setembro, 120, sala 3". */
export function streetReading(words: string[]): StreetReading {
  const nameStart = words.findIndex((word) => !isStreetKind(word));
  const at = words.findIndex(
    (word, index) => index > nameStart && /^\d{1,6}[a-z]?$/.test(word) && words[index + 1] !== 'de',
  );
  return at < 0
    ? { name: words, number: undefined }
    : { name: words.slice(0, at), number: parseInt(words[at] ?? '', 10) };
}
