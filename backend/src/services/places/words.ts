import { fold } from '@saleta/core/text';

/** What people write for what the address register spells out. */
const ABBREVIATIONS = new Map(
  Object.entries({
    av: 'avenida',
    avda: 'avenida',
    trav: 'travessa',
    tv: 'travessa',
    pc: 'praca',
    pca: 'praca',
    rod: 'rodovia',
    estr: 'estrada',
    lgo: 'largo',
    vl: 'vila',
    jd: 'jardim',
    pq: 'parque',
    dr: 'doutor',
    dra: 'doutora',
    prof: 'professor',
    profa: 'professora',
    eng: 'engenheiro',
    cel: 'coronel',
    gal: 'general',
    gen: 'general',
    mal: 'marechal',
    maj: 'major',
    cap: 'capitao',
    ten: 'tenente',
    sgt: 'sargento',
    alm: 'almirante',
    brig: 'brigadeiro',
    pres: 'presidente',
    gov: 'governador',
    sen: 'senador',
    dep: 'deputado',
    ver: 'vereador',
    pref: 'prefeito',
    min: 'ministro',
    des: 'desembargador',
    cons: 'conselheiro',
    visc: 'visconde',
    mons: 'monsenhor',
    sta: 'santa',
    sto: 'santo',
    sra: 'senhora',
    nsa: 'nossa',
  }),
);

/** These are also state codes or street names, so they are spelled out only with a word after them. */
const LEADING = new Map(Object.entries({ r: 'rua', al: 'alameda', pe: 'padre', s: 'sao' }));

/** Folded words, with abbreviations spelled out. */
export function wordsOf(text: string): string[] {
  return fold(text)
    .split(' ')
    .filter(Boolean)
    .map(
      (word, index, all) =>
        ABBREVIATIONS.get(word) ??
        (/^\p{L}{2}/u.test(all[index + 1] ?? '') || (index === 0 && all.length > 1)
          ? LEADING.get(word)
          : undefined) ??
        word,
    );
}

const CONNECTIVES = new Set(['de', 'da', 'do', 'das', 'dos']);

export const withoutConnectives = (words: string[]): string[] =>
  words.filter((word) => !CONNECTIVES.has(word));

/** A full-text query for all of some folded words. The last may be unfinished. */
export const queryOf = (words: string[]): string =>
  `${words.map((word) => `'${word}'`).join(' & ')}:*`;

/** `RUA XV DE NOVEMBRO` as `Rua XV de Novembro`. */
export function titleCase(text: string): string {
  return text
    .toLowerCase()
    .split(' ')
    .map((word, index) => {
      if (index > 0 && CONNECTIVES.has(word)) return word;
      return /^x{0,3}(ix|iv|v?i{0,3})$/.test(word)
        ? word.toUpperCase()
        : word.charAt(0).toUpperCase() + word.slice(1);
    })
    .join(' ');
}
