import type { Language } from '@saleta/core/wording/language';
import type { TFunction } from 'i18next';
import { usePreferences } from '../stores/preferences';
import { Formats } from './formats';
import { i18n } from './setup';

interface Words {
  language: Language;
  t: TFunction;
  f: Formats;
}

function wordsIn(language: Language): Words {
  const t = i18n.getFixedT(language);
  return { language, t, f: new Formats(language, t) };
}

const WORDS = { en: wordsIn('en'), 'pt-BR': wordsIn('pt-BR') };

/** Translations and formats in the user's language. */
export const useWords = (): Words => WORDS[usePreferences((state) => state.language)];
