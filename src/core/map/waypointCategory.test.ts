import { getWaypointCategory } from './waypointCategory';

const POSITION = { lat: 45, lon: 6, eleM: null };

test.each([
  [' Drinking Water ', 'water'],
  ['Water Source', 'water'],
  ['Waterfall', 'waterfall'],
  ['Restroom', 'toilets'],
  ['Campground', 'campsite'],
  ['Lodging', 'shelter'],
  ['Scenic Area', 'viewpoint'],
  ['Summit', 'peak'],
  ['Parking Area', 'parking'],
  ['Trail Head', 'trailhead'],
  ['Left', 'junction'],
  ['Skull and Crossbones', 'danger'],
  ['Attention', 'danger'],
  ['alpine_hut', 'shelter'],
  ['Chute de pierres', 'waypoint'],
  ['No water', 'waypoint'],
  ['Flag, Blue', 'waypoint'],
])('reads the symbol "%s" as %s', (symbol, expectedCategory) => {
  expect(getWaypointCategory({ ...POSITION, name: '', symbol })).toBe(expectedCategory);
});

test.each([
  ['Refuge du Goûter', 'shelter'],
  ['Hörnlihütte', 'shelter'],
  ['Shuttle stop', 'waypoint'],
  ['Dry spring', 'waypoint'],
])('reads the name "%s" with no symbol as %s', (name, expectedCategory) => {
  expect(getWaypointCategory({ ...POSITION, name, symbol: '' })).toBe(expectedCategory);
});
