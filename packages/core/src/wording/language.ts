export const LANGUAGES = ['en', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The language for a BCP 47 tag or an Accept-Language header. */
export const languageOf = (tag: string | null | undefined): Language =>
  /^\s*pt/i.test(tag ?? '') ? 'pt-BR' : 'en';

/** One text in English and in Brazilian Portuguese. */
export type Phrase = readonly [en: string, ptBR: string];

/** A phrase in one language, with its `{name}` places filled. */
export function say(
  phrase: Phrase,
  language: Language,
  values: Record<string, string | number> = {},
): string {
  return phrase[language === 'en' ? 0 : 1].replace(/\{(\w+)\}/g, (_, name: string) =>
    String(values[name] ?? ''),
  );
}
