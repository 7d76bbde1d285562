import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '@core/geo/coordinates';
import type { MapStyleId } from '@core/map/mapStyles';
import { selectOfflineStyle } from '@core/offline/offlineStyle';
import { useIsOnline, useServices, useStores } from '@features/app/appContext';

/** With no connection Android waits for an uncached style forever and reports no error. */
const STYLE_TIMEOUT_MS = { online: 15_000, offline: 3000 };

/** Why the map may not show what the user chose. */
export type MapStyleNotice = 'noToken' | 'unavailable' | 'offlineSaved' | 'offlineUnsaved';

/** Chooses the style to draw at `center`, falling back to a saved one and then to none. */
export function useMapStyle(preferredStyleId: MapStyleId, center: LatLon) {
  const { maps, system } = useServices();
  const { hasAccessToken } = maps;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const savedStyleId = useStore(useStores().offline, (state) =>
    selectOfflineStyle(state.regions, center, preferredStyleId),
  );
  const [loadedStyleId, setLoadedStyleId] = useState<MapStyleId | null>(null);
  // Failures hold only for the conditions in which they happened.
  const conditionsKey = `${isOnline} ${preferredStyleId} ${savedStyleId}`;
  const [failures, setFailures] = useState({ conditionsKey, styleIds: [] as MapStyleId[] });
  if (failures.conditionsKey !== conditionsKey) setFailures({ conditionsKey, styleIds: [] });

  const candidates = isOnline ? [preferredStyleId, savedStyleId] : [savedStyleId, preferredStyleId];
  const usableStyleId = candidates.find((id) => id !== null && !failures.styleIds.includes(id));
  const styleId = hasAccessToken ? (usableStyleId ?? null) : null;

  if (loadedStyleId !== null && loadedStyleId !== styleId) setLoadedStyleId(null);

  useEffect(() => {
    if (!isFocused || styleId === null || styleId === loadedStyleId || styleId === savedStyleId)
      return;
    const failStyle = () =>
      setFailures((current) => ({ ...current, styleIds: [...current.styleIds, styleId] }));
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A native map requests its style only while it is on screen.
    function restartTimer(isAppActive: boolean) {
      clearTimeout(timer);
      if (isAppActive)
        timer = setTimeout(failStyle, STYLE_TIMEOUT_MS[isOnline ? 'online' : 'offline']);
    }
    restartTimer(system.isAppActive());
    const unsubscribe = system.subscribeToAppActivity(restartTimer);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isFocused, isOnline, loadedStyleId, savedStyleId, styleId, system]);

  function getNotice(): MapStyleNotice | null {
    if (!hasAccessToken) return 'noToken';
    if (!isOnline) return styleId && styleId === savedStyleId ? 'offlineSaved' : 'offlineUnsaved';
    return styleId === preferredStyleId ? null : 'unavailable';
  }

  return {
    styleId,
    notice: getNotice(),
    handleStyleLoad: () => setLoadedStyleId(styleId),
    handleStyleError: () => {
      // Once a style has loaded, an error concerns one tile or glyph and not the whole map.
      if (styleId === null || styleId === loadedStyleId) return;
      setFailures({ conditionsKey, styleIds: [...failures.styleIds, styleId] });
    },
    retryStyle: () => setFailures({ conditionsKey, styleIds: [] }),
  };
}
