import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@features/app/appContext';
import { ImportNavigator } from '@features/import/ImportNavigator';
import { OffTrackOverlay } from '@features/map/OffTrackOverlay';
import { OverlayHost } from '@ui/components/OverlayHost';
import { useColors, useIsDarkTheme } from '@ui/theme';

import { openTab } from './routes';
import { ToastHost } from './ToastHost';

// A native modal would cover the toasts and sheets, so these are cards that rise from the bottom.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootLayout() {
  const colors = useColors();
  const isDark = useIsDarkTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useOpenMapFromNotification();
  useOpenMapOnResumedFollow();

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OverlayHost>
        {/* Swiping back from anywhere on the screen would take the chart's and the map's drags. */}
        <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="import" options={{ ...MODAL_OPTIONS, gestureEnabled: false }} />
          <Stack.Screen name="import-url" options={MODAL_OPTIONS} />
          <Stack.Screen name="track/[id]/download" options={MODAL_OPTIONS} />
          <Stack.Screen name="track/[id]/share" options={MODAL_OPTIONS} />
        </Stack>
      </OverlayHost>
      <OffTrackOverlay />
      <ImportNavigator />
      <ToastHost />
    </ThemeProvider>
  );
}

/** Someone who restarts the app on the trail needs the map, unless a file or link opened it. */
function useOpenMapOnResumedFollow(): void {
  const { follow, imports } = useStores();
  useEffect(() => {
    async function openMapIfFollowing() {
      await follow.getState().resumeFollow();
      const isBusyElsewhere = imports.getState().items.length > 0 || router.canGoBack();
      if (follow.getState().trackId !== null && !isBusyElsewhere) openTab('/map');
    }
    void openMapIfFollowing();
  }, [follow, imports]);
}

function useOpenMapFromNotification(): void {
  const { follow } = useStores();
  const isMapRequested = useStore(follow, (state) => state.isMapRequested);
  useEffect(() => {
    if (!isMapRequested) return;
    follow.getState().acknowledgeMapRequest();
    openTab('/map');
  }, [follow, isMapRequested]);
}
