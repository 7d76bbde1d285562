import { useStore } from 'zustand';

import type { Bounds } from '@core/geo/coordinates';
import type { Size } from '@core/map/camera';
import { useStores } from '@features/app/appContext';
import { PANEL_OVERLAP } from '@features/common/BottomPanel';
import { SCALE_BAR_HEIGHT } from '@features/common/map/MapFooter';
import { useFittedCamera } from '@features/common/map/useFittedCamera';
import type { MapCamera } from '@services/mapView';

const WORLD_BOUNDS: Bounds = [-30, -40, 60, 65];

/** The view without a position: the followed track, else the newest one, else the world. */
export function useOverviewCamera(mapSize: Size | null, coveredTop: number): MapCamera | null {
  const { follow, library } = useStores();
  const trackId = useStore(follow, (state) => state.trackId);
  const bounds = useStore(library, ({ tracks }) => {
    const summary = tracks.find(({ id }) => id === trackId) ?? tracks.at(-1);
    return summary?.bounds ?? WORLD_BOUNDS;
  });
  return useFittedCamera(bounds, mapSize, PANEL_OVERLAP + SCALE_BAR_HEIGHT, coveredTop);
}
