import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { PreviewMapView } from '@dev/map/PreviewMapView';
import { WORLD_BOUNDS } from '@dev/map/terrainSource';
import type { MapViewProps } from '@services/mapView';

import { conditionsStore } from './conditions';
import { getDownloadedBounds, packsStore } from './packsStore';

const ONLINE_COVERAGE = [WORLD_BOUNDS];

/** Limits the map to the downloaded areas while Mapbox is unreachable. */
export function SimulatedMapView(props: MapViewProps) {
  const isOnline = useStore(conditionsStore, (state) => !state.isOffline && !state.isTokenMissing);
  const downloadedBounds = useStore(
    packsStore,
    useShallow((state) => getDownloadedBounds(state, props.styleId)),
  );
  return <PreviewMapView {...props} coverage={isOnline ? ONLINE_COVERAGE : downloadedBounds} />;
}
