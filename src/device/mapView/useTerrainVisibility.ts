import type { MapRef } from '@maplibre/maplibre-react-native';
import { useEffect, type RefObject } from 'react';

import { ignoreRemovedViewError } from './ignoreRemovedViewError';
import { STYLE_SOURCE_ID } from './MapLayers';

const TERRAIN_SOURCE_LAYERS = ['contour', 'hillshade'];

/** A style load resets its layers' visibility, so this applies `isVisible` after each one. */
export function useTerrainVisibility(
  mapRef: RefObject<MapRef | null>,
  isVisible: boolean,
  styleLoadCount: number,
): void {
  useEffect(() => {
    if (styleLoadCount === 0) return;
    for (const sourceLayer of TERRAIN_SOURCE_LAYERS) {
      mapRef.current
        ?.setSourceVisibility(isVisible, STYLE_SOURCE_ID, sourceLayer)
        .catch(ignoreRemovedViewError);
    }
  }, [mapRef, isVisible, styleLoadCount]);
}
