import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useState } from 'react';

import { getMapStyleUrl } from '@core/map/mapStyles';
import type { MapViewport, MapViewProps } from '@services/mapView';

import { toCameraView } from './viewState';

function serializePlainStyle(backgroundColor: string): string {
  const style: StyleSpecification = {
    version: 8,
    sources: {},
    layers: [
      {
        id: 'plain-background',
        type: 'background',
        paint: { 'background-color': backgroundColor },
      },
    ],
  };
  return JSON.stringify(style);
}

/**
 * Holds the state of the current native map. Use `mapStyle` as its React key: each style needs a new
 * native map, because Android does not restore a map's top-level layers after a style change. The
 * new map starts at `viewport`.
 */
export function useMapInstance(
  { styleId, backgroundColor, camera }: MapViewProps,
  viewport: MapViewport | null,
) {
  const mapStyle = styleId ? getMapStyleUrl(styleId) : serializePlainStyle(backgroundColor);
  const createInstance = () => ({
    mapStyle,
    initialView: toCameraView(viewport ?? camera),
    styleLoadCount: 0,
  });
  const [instance, setInstance] = useState(createInstance);
  if (instance.mapStyle !== mapStyle) setInstance(createInstance());

  function countStyleLoad() {
    setInstance((current) => ({ ...current, styleLoadCount: current.styleLoadCount + 1 }));
  }

  return { ...instance, countStyleLoad };
}
