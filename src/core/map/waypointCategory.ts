import type { Waypoint } from '@core/track/track';

import type { PoiCategory } from './pointOfInterest';

/** Matched in order against Garmin symbol names, TCX point types and planners' own types. */
const SYMBOL_PATTERNS: [PoiCategory, RegExp][] = [
  ['waterfall', /waterfall/],
  ['water', /^(drinking[ _-]?water|water([ _-]source)?|potable water|spring|fountain)$/],
  ['toilets', /toilet|restroom/],
  ['campsite', /camp|tent/],
  ['shelter', /shelter|hut|lodg|cabin|refuge|hotel/],
  ['viewpoint', /scenic|view|overlook/],
  ['peak', /summit|peak/],
  ['village', /city|town|village/],
  ['food', /food|restaurant|cafe/],
  ['parking', /parking/],
  ['trailhead', /trail ?head/],
  ['junction', /crossing|junction|left|right|straight/],
  ['danger', /danger|skull/],
];

const SHELTER_NAME_PATTERN =
  /\b(hut|refuge|refugio|rifugio|cabane|g[iî]te|albergue|lodge)\b|h[uü]tte\b/i;

/** Water is never inferred from a name: "Dry spring" must not get a water icon. */
export function getWaypointCategory({ symbol, name }: Waypoint): PoiCategory {
  const normalizedSymbol = symbol.trim().toLowerCase();
  const match =
    normalizedSymbol && SYMBOL_PATTERNS.find(([, pattern]) => pattern.test(normalizedSymbol));
  if (match) return match[0];
  return SHELTER_NAME_PATTERN.test(name) ? 'shelter' : 'waypoint';
}
