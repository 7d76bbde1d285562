import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { GeoJSONSource, Layer, type LayerProps } from '@maplibre/maplibre-react-native';
import { memo } from 'react';

import type { MapStyleId } from '@core/map/mapStyles';
import type { MapViewProps } from '@services/mapView';

/** The vector source of every Mapbox style in use. The plain style has no source. */
export const STYLE_SOURCE_ID = 'composite';

/** Drops the layers whose source is absent, which iOS reports as an error. */
export function selectDrawableLayers(
  layers: LayerSpecification[],
  sources: MapViewProps['sources'],
  styleId: MapStyleId | null,
): LayerSpecification[] {
  return layers.filter((layer) => {
    if (layer.type === 'background') return true;
    return layer.source === STYLE_SOURCE_ID ? styleId !== null : layer.source in sources;
  });
}

/** Lists what a native layer cannot change: its type, its source and the removal of a property. */
function getLayerSignature(layer: LayerSpecification): string {
  const sourceId = layer.type === 'background' ? '' : layer.source;
  return [
    layer.id,
    layer.type,
    sourceId,
    ...Object.keys({ ...layer.layout, ...layer.paint }),
  ].join();
}

const MapLayer = memo(function MapLayer({ layer }: { layer: LayerSpecification }) {
  // The library's types come from an older release of the style spec, with fewer expressions.
  return <Layer {...(layer as LayerProps)} />;
});

/**
 * Layers are siblings of their sources: `GeoJSONSource` is memoised and serialises `data` on every
 * render, which children would trigger.
 *
 * A native layer is added on top when it mounts. Each key therefore includes the layers below, so
 * that inserting or removing one remounts those above it, in order.
 */
export function MapLayers({ sources, layers }: Pick<MapViewProps, 'sources' | 'layers'>) {
  const signatures = layers.map(getLayerSignature);
  // Sorted, because reordering siblings removes and re-adds their native views.
  const sourceIds = Object.keys(sources).sort();
  return (
    <>
      {sourceIds.map((id) => (
        <GeoJSONSource key={id} id={id} data={sources[id]!} />
      ))}
      {layers.map((layer, index) => (
        <MapLayer key={signatures.slice(0, index + 1).join(';')} layer={layer} />
      ))}
    </>
  );
}
