import type { MapRef } from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import { useCallback, useEffect, useRef, type RefObject } from 'react';

import { ignoreRemovedViewError } from './ignoreRemovedViewError';

/** The library has no idle event. This delay lets the frame after a move or a tile load render. */
const QUERY_DELAY_MS = 300;

interface FeatureQuery {
  layerIds: string[];
  isStyleLoaded: boolean;
  onFeaturesChange(features: Feature[]): void;
}

/** Returns a function that schedules a query. Calls within `QUERY_DELAY_MS` share one query. */
export function useFeatureQuery(mapRef: RefObject<MapRef | null>, query: FeatureQuery): () => void {
  const queryRef = useRef(query);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reportedJsonRef = useRef('[]');

  useEffect(() => {
    queryRef.current = query;
  });

  const scheduleQuery = useCallback(() => {
    // Drawing the reported features renders the map again, so reporting an unchanged list would loop.
    function reportChange(features: Feature[]) {
      const json = JSON.stringify(features);
      if (json === reportedJsonRef.current) return;
      reportedJsonRef.current = json;
      queryRef.current.onFeaturesChange(features);
    }

    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      const { layerIds, isStyleLoaded } = queryRef.current;
      if (!isStyleLoaded) return;
      // The native query treats an empty list as every layer of the style.
      if (layerIds.length === 0) return reportChange([]);
      mapRef.current
        ?.queryRenderedFeatures({ layers: layerIds })
        .then(reportChange, ignoreRemovedViewError);
    }, QUERY_DELAY_MS);
  }, [mapRef]);

  const layerIdsKey = query.layerIds.join();
  useEffect(() => {
    scheduleQuery();
    return () => {
      clearTimeout(timerRef.current);
      timerRef.current = undefined;
    };
  }, [scheduleQuery, layerIdsKey, query.isStyleLoaded]);

  return scheduleQuery;
}
