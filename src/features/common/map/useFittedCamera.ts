import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Bounds } from '@core/geo/coordinates';
import { fitBounds, type Size } from '@core/map/camera';
import type { MapCamera } from '@services/mapView';

const SIDE_PADDING = 40;
const MARKER_PADDING = 24;
const BUTTON_ROW_HEIGHT = 52;
/** Clears the attribution. */
const BOTTOM_PADDING = 44;

/**
 * Returns the camera that shows all of `bounds` in a map at the top of the screen. `bottomInset`
 * and `coveredTop` are the heights of what lies over it; by default, a row of buttons at the top.
 */
export function useFittedCamera(
  bounds: Bounds,
  size: Size | null,
  bottomInset: number,
  coveredTop?: number,
): MapCamera | null {
  const { top } = useSafeAreaInsets();
  return useMemo(() => {
    if (!size) return null;
    const padding = {
      top: (coveredTop ?? top + BUTTON_ROW_HEIGHT) + MARKER_PADDING,
      right: SIDE_PADDING,
      bottom: bottomInset + BOTTOM_PADDING,
      left: SIDE_PADDING,
    };
    return { ...fitBounds(bounds, size, padding), bearingDeg: 0, durationMs: 0 };
  }, [bottomInset, bounds, coveredTop, size, top]);
}
