import type { SourceFormat } from '@core/track/track';

export type PointField = 'lat' | 'lon' | 'elevation' | 'time' | 'name' | 'symbol' | 'type';

export type ElementRole =
  | 'metadata'
  | 'track'
  | 'route'
  | 'segment'
  | 'point'
  | 'waypoint'
  | 'position'
  | 'extensions'
  | PointField;

/** The elements that Senda reads, by name without prefix. */
export const ELEMENT_ROLES: Record<SourceFormat, Map<string, ElementRole>> = {
  gpx: new Map([
    // GPX 1.0 has no `metadata` element and puts the name in the root.
    ['gpx', 'metadata'],
    ['metadata', 'metadata'],
    ['trk', 'track'],
    ['rte', 'route'],
    ['trkseg', 'segment'],
    ['trkpt', 'point'],
    ['rtept', 'point'],
    ['wpt', 'waypoint'],
    ['ele', 'elevation'],
    ['time', 'time'],
    ['name', 'name'],
    ['sym', 'symbol'],
    ['type', 'type'],
    ['extensions', 'extensions'],
  ]),
  tcx: new Map([
    ['Activity', 'track'],
    ['Course', 'route'],
    ['Track', 'segment'],
    ['Trackpoint', 'point'],
    ['CoursePoint', 'waypoint'],
    ['Position', 'position'],
    ['LatitudeDegrees', 'lat'],
    ['LongitudeDegrees', 'lon'],
    ['AltitudeMeters', 'elevation'],
    ['Time', 'time'],
    ['Name', 'name'],
    ['PointType', 'symbol'],
    ['Extensions', 'extensions'],
  ]),
};

/** Elements that recordings repeat for every point and that Senda does not read. */
export const UNUSED_ELEMENTS = [
  'extensions',
  'Extensions',
  'HeartRateBpm',
  'DistanceMeters',
  'Cadence',
  'SensorState',
];
