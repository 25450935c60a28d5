import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../stores/preferences';
import palettes from './palettes.json';

export type Palette = typeof palettes.light;
export type ColorName = keyof Palette;

/** Deep enough for white text, in both themes. */
export const GRADIENT = ['#cc470c', '#9a3412'] as const;

export const SHADOWS = {
  card: { boxShadow: '0 3px 10px rgba(15, 23, 42, 0.05)' },
  floating: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.16)' },
  glow: { boxShadow: '0 6px 16px rgba(249, 115, 22, 0.35)' },
};

export const PAGE_PADDING = 20;
export const COLUMN_WIDTH = 640;
export const TAB_BAR_HEIGHT = 64;

type Scheme = keyof typeof palettes;

/** The scheme that the user chose, or the system's. The app's frame reads it once for everything. */
export function useChosenScheme(): Scheme {
  const system = useColorScheme();
  const theme = usePreferences((state) => state.theme);
  return (theme === 'system' ? system : theme) === 'dark' ? 'dark' : 'light';
}

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

export const paletteOf = (scheme: Scheme): Palette => palettes[scheme];

export const useColors = (): Palette => paletteOf(useScheme());
