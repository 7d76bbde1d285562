import type { Waypoint } from '@core/track/track';

import type { PoiCategory } from './pointOfInterest';

/** Matched in order against Garmin symbol names, TCX point types and planners' own types. */
const SYMBOL_PATTERNS: [PoiCategory, RegExp][] = [
  ['danger', /\b(danger|skull|attention|caution|warning|peligro)\b/],
  ['waterfall', /\bwaterfall\b/],
  ['water', /^(drinking ?water|water( source)?|potable water|spring|fountain)$/],
  ['toilets', /\b(toilets?|restrooms?)\b/],
  ['campsite', /\b(camp(ing|site|ground)?|tent)\b/],
  ['shelter', /\b(shelter|hut|lodge|lodging|cabin|refuge|hotel)\b/],
  ['viewpoint', /\b(scenic|view(point)?|overlook)\b/],
  ['peak', /\b(summit|peak)\b/],
  ['village', /\b(city|town|village)\b/],
  ['food', /\b(food|restaurant|cafe)\b/],
  ['parking', /\bparking\b/],
  ['trailhead', /\btrail ?head\b/],
  ['junction', /\b(crossing|junction|left|right|straight)\b/],
];

const SHELTER_NAME_PATTERN =
  /\b(hut|refuge|refugio|rifugio|cabane|g[iî]te|albergue|lodge)\b|h[uü]tte\b/i;

/** Water is never inferred from a name: "Dry spring" must not get a water icon. */
export function getWaypointCategory({ symbol, name }: Waypoint): PoiCategory {
  const normalizedSymbol = symbol.trim().toLowerCase().replace(/[_-]/g, ' ');
  const match =
    normalizedSymbol && SYMBOL_PATTERNS.find(([, pattern]) => pattern.test(normalizedSymbol));
  if (match) return match[0];
  return SHELTER_NAME_PATTERN.test(name) ? 'shelter' : 'waypoint';
}
