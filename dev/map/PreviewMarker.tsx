import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@services/mapView';

interface PreviewMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  zIndex: number;
}

export function PreviewMarker({ map, marker, zIndex }: PreviewMarkerProps) {
  const { id, position, content, onPress } = marker;
  const [mapMarker] = useState(() =>
    new Marker({ element: document.createElement('div'), className: 'map-marker' }).setLngLat(
      position,
    ),
  );

  useEffect(() => {
    mapMarker.addTo(map);
    return () => void mapMarker.remove();
  }, [map, mapMarker]);

  useEffect(() => {
    mapMarker.setLngLat(position);
    mapMarker.getElement().style.setProperty('z-index', String(zIndex));
  }, [mapMarker, position, zIndex]);

  return createPortal(
    <div data-testid={`map-marker-${id}`} className={onPress && 'pressable'} onClick={onPress}>
      {content}
    </div>,
    mapMarker.getElement(),
  );
}
