import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Bounds } from '@core/geo/coordinates';
import { fitBounds, type Size } from '@core/map/camera';
import type { MapCamera } from '@services/mapView';

const SIDE_PADDING = 40;
const MARKER_PADDING = 24;
/** Clears a row of buttons below the status bar. */
const TOP_PADDING = 76;
/** Clears the attribution. */
const BOTTOM_PADDING = 44;

/**
 * Returns the camera that shows all of `bounds` in a map at the top of the screen. `bottomInset`
 * and `coveredTop` are the heights of what lies over it.
 */
export function useFittedCamera(
  bounds: Bounds,
  size: Size | null,
  bottomInset: number,
  coveredTop = 0,
): MapCamera | null {
  const { top } = useSafeAreaInsets();
  return useMemo(() => {
    if (!size) return null;
    const padding = {
      top: Math.max(top + TOP_PADDING, coveredTop + MARKER_PADDING),
      right: SIDE_PADDING,
      bottom: bottomInset + BOTTOM_PADDING,
      left: SIDE_PADDING,
    };
    return { ...fitBounds(bounds, size, padding), bearingDeg: 0, durationMs: 0 };
  }, [bottomInset, bounds, coveredTop, size, top]);
}
