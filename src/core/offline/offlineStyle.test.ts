import type { MapStyleId } from '@core/map/mapStyles';
import type { Profile } from '@core/track/track';

import { planBoxDownload } from './downloadPlan';
import { createQueuedRegion, type OfflineRegion } from './offlineRegion';
import { selectOfflineStyle } from './offlineStyle';

const INSIDE = { lat: 45.9, lon: 6.9 };

function createRegion(styleId: MapStyleId, profile: Profile = 'hiking'): OfflineRegion {
  const plan = planBoxDownload([6.8, 45.85, 6.98, 45.98], styleId, profile);
  const request = { id: styleId, trackId: styleId, requestedAtMs: 0 };
  return { ...createQueuedRegion(plan, request), state: 'complete' };
}

test('selects the preferred style when a covering region holds it', () => {
  const regions = [createRegion('outdoors'), createRegion('dark', 'cycling')];
  expect(selectOfflineStyle(regions, INSIDE, 'dark')).toBe('dark');
});

test('otherwise selects the most detailed covering region', () => {
  const regions = [createRegion('dark', 'cycling'), createRegion('streets')];
  expect(selectOfflineStyle(regions, INSIDE, 'satellite')).toBe('streets');
});

test('ignores an unfinished region', () => {
  const region: OfflineRegion = { ...createRegion('outdoors'), state: 'paused' };
  expect(selectOfflineStyle([region], INSIDE, 'outdoors')).toBeNull();
});

test("ignores a position inside a corridor's bounds but outside its packs", () => {
  const region: OfflineRegion = {
    ...createRegion('outdoors'),
    packAreas: [{ bounds: [6.8, 45.85, 6.85, 45.88], minZoom: 0, maxZoom: 16 }],
  };
  expect(selectOfflineStyle([region], INSIDE, 'outdoors')).toBeNull();
});
