import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Bounds } from '@core/geo/coordinates';
import { useStores } from '@features/app/appContext';
import { PANEL_OVERLAP } from '@features/common/BottomPanel';
import { useFittedCamera } from '@features/common/map/useFittedCamera';
import { useLayoutSize } from '@ui/useLayoutSize';

import { FollowView } from './FollowView';

const WORLD_BOUNDS: Bounds = [-30, -40, 60, 65];
/** On a shorter screen the chart starts collapsed, to leave room for the map. */
const MIN_HEIGHT_FOR_CHART = 620;
const TYPICAL_PANEL_HEIGHT = 220;

export function MapScreen() {
  const { follow, library } = useStores();
  const trackId = useStore(follow, (state) => state.trackId);
  const overviewBounds = useStore(library, ({ tracks }) => {
    const summary = tracks.find(({ id }) => id === trackId) ?? tracks.at(-1);
    return summary?.bounds ?? WORLD_BOUNDS;
  });
  const [size, handleLayout] = useLayoutSize();
  const mapSize = useMemo(
    () => size && { width: size.width, height: size.height - TYPICAL_PANEL_HEIGHT },
    [size],
  );
  const overviewCamera = useFittedCamera(overviewBounds, mapSize, PANEL_OVERLAP);

  useFocusEffect(
    useCallback(() => {
      follow.getState().setMapVisible(true);
      return () => follow.getState().setMapVisible(false);
    }, [follow]),
  );

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {size && overviewCamera && (
        <FollowView overviewCamera={overviewCamera} isTall={size.height >= MIN_HEIGHT_FOR_CHART} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
