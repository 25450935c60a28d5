import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ThemeChoice } from '@saleta/core/contracts/account';
import { type Language, languageOf } from '@saleta/core/wording/language';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  mode: 'guest' | 'host';
  language: Language;
  theme: ThemeChoice;
}

/** How the app presents itself on this device, kept between launches. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      mode: 'guest',
      language: languageOf(getLocales()[0].languageTag),
      theme: 'system',
    }),
    {
      name: 'saleta.preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
