import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Bounds } from '@core/geo/coordinates';
import type { MapStyleId } from '@core/map/mapStyles';
import type { StoredPack } from '@core/offline/offlineRegion';
import type { PackRequest } from '@services/mapService';

interface PacksState {
  packs: StoredPack[];
  /** What each pack covers, by `getPackKey`. */
  requests: Record<string, PackRequest>;
}

/** The simulated tile database, persisted in localStorage. */
export const packsStore = createStore<PacksState>()(
  persist((): PacksState => ({ packs: [], requests: {} }), { name: 'senda-preview/packs' }),
);

export function getPackKey({ regionId, areaIndex }: PackRequest | StoredPack): string {
  return `${regionId}/${areaIndex}`;
}

/** Returns the bounds of the complete packs of `styleId`. */
export function getDownloadedBounds(state: PacksState, styleId: MapStyleId | null): Bounds[] {
  return state.packs.flatMap((pack) => {
    const request = state.requests[getPackKey(pack)];
    return pack.isComplete && request?.styleId === styleId ? [request.area.bounds] : [];
  });
}
