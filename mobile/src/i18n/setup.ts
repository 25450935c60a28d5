import type { Phrase } from '@saleta/core/wording/language';
import { createInstance } from 'i18next';
import { account } from './account';
import { bookings } from './bookings';
import { chat } from './chat';
import { common } from './common';
import { earnings } from './earnings';
import { editor } from './editor';
import { explore } from './explore';
import { hosting } from './hosting';
import { picker } from './picker';
import { schedule } from './schedule';

/** Each text is written once, in both languages, so neither can lack one. */
const PHRASES = {
  ...account,
  ...bookings,
  ...chat,
  ...common,
  ...earnings,
  ...editor,
  ...explore,
  ...hosting,
  ...picker,
  ...schedule,
} satisfies PhraseTree;

interface PhraseTree {
  [key: string]: Phrase | PhraseTree;
}

type English<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Phrase ? Tree[Key][0] : English<Tree[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English<typeof PHRASES> };
  }
}

const isPhrase = (node: Phrase | PhraseTree): node is Phrase => Array.isArray(node);

function inLanguage(tree: PhraseTree, index: 0 | 1): object {
  return Object.fromEntries(
    Object.entries(tree).map(([key, node]) => [
      key,
      isPhrase(node) ? node[index] : inLanguage(node, index),
    ]),
  );
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: {
    en: { translation: inLanguage(PHRASES, 0) },
    'pt-BR': { translation: inLanguage(PHRASES, 1) },
  },
  // React never treats text as markup.
  interpolation: { escapeValue: false },
});
