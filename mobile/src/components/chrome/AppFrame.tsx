import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useWords } from '../../i18n/use-words';
import { COLUMN_WIDTH, SchemeContext, paletteOf, useChosenScheme } from '../../theme/tokens';
import { ToastHost } from './Toast';

/** The theme, a readable column on wide windows, and the layers for sheets and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { language } = useWords();
  const scheme = useChosenScheme();
  const colors = paletteOf(scheme);
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(paletteOf(scheme)).map(([name, value]) => [`--${name}`, value]),
        ),
      ),
    [scheme],
  );
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <GestureHandlerRootView>
      <SchemeContext value={scheme}>
        <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <View className="flex-1" style={variables}>
            <View className="flex-1 items-center bg-page">
              <BottomSheetModalProvider>
                <View id="screens" className="w-full flex-1" style={{ maxWidth: COLUMN_WIDTH }}>
                  {children}
                </View>
              </BottomSheetModalProvider>
              <ToastHost />
            </View>
          </View>
        </ThemeProvider>
      </SchemeContext>
    </GestureHandlerRootView>
  );
}
