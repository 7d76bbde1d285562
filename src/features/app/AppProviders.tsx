import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { loadStores } from '@state/stores';
import { SelectionHapticContext } from '@ui/haptics';
import { darkTheme, lightTheme } from '@ui/theme';
import { useAppFonts } from '@ui/useAppFonts';

import { AppContext, type AppContextValue } from './appContext';

/** Loads the stores and fonts, and renders its children once the theme and language are known. */
export function AppProviders({
  services,
  stores,
  children,
}: AppContextValue & { children: ReactNode }) {
  const context = useMemo(() => ({ services, stores }), [services, stores]);
  const areFontsReady = useAppFonts();
  const areSettingsLoaded = useStore(stores.settings, (state) => state.isLoaded);
  const themeChoice = useStore(stores.settings, (state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (themeChoice === 'system' ? systemScheme : themeChoice) === 'dark';
  const isReady = areFontsReady && areSettingsLoaded;

  useEffect(() => {
    void loadStores(stores);
  }, [stores]);

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <AppContext value={context}>
      <I18nextProvider i18n={stores.i18n}>
        <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
          <SelectionHapticContext value={services.system.playSelectionHaptic}>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </SelectionHapticContext>
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}
