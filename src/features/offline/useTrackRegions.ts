import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getTrackRegions, type TrackRegions } from '@core/offline/offlineRegion';
import { useStores } from '@features/app/appContext';

export function useTrackRegions(trackId: string | undefined): TrackRegions {
  return useStore(
    useStores().offline,
    useShallow((state) => getTrackRegions(state.regions, trackId ?? '')),
  );
}
