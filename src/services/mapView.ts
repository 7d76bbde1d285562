import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

import type { Bounds, LatLon } from '@core/geo/coordinates';
import type { MapStyleId } from '@core/map/mapStyles';

export interface MapCamera {
  center: LatLon;
  /** Omit to keep the current zoom. */
  zoom?: number;
  /** Omit to keep the current bearing. */
  bearingDeg?: number;
  /** 0 jumps. */
  durationMs: number;
}

export interface MapViewport {
  center: LatLon;
  zoom: number;
  bearingDeg: number;
  bounds: Bounds;
}

export interface MapMarker {
  id: string;
  position: LatLon;
  /** Centred on `position` and upright on the screen. It has a fixed size and takes no touches. */
  content: ReactElement;
  onPress?: () => void;
}

export interface MapViewProps {
  /** Null draws only `backgroundColor` under the layers. */
  styleId: MapStyleId | null;
  backgroundColor: string;
  /** Whether the style's contours and hillshade show. */
  isTerrainVisible: boolean;
  /** GeoJSON by source id. A source is sent to the map again only when its object changes. */
  sources: Record<string, FeatureCollection>;
  /** Drawn in order above the style. A layer is updated only when its object changes. */
  layers: LayerSpecification[];
  /** Metro image assets by the name that `icon-image` uses. */
  images: Record<string, number>;
  /** Later markers are drawn above earlier ones. */
  markers: MapMarker[];
  /** The first value is the initial view. The map moves whenever the object changes. */
  camera: MapCamera;
  isInteractive: boolean;
  /** Layers whose visible features go to `onVisibleFeaturesChange` once the map is idle. */
  queryLayerIds: string[];
  onVisibleFeaturesChange(features: Feature[]): void;
  /** Called after the first render, and whenever a move ends or the bearing changes. */
  onViewportChange(viewport: MapViewport): void;
  /** Called repeatedly while the user pans, zooms or rotates. */
  onUserGesture(): void;
  /** A tap that hits no marker. */
  onPress(): void;
  onStyleLoad(): void;
  onStyleError(): void;
}
