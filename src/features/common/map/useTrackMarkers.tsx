import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getPixelOffset } from '@core/map/camera';
import type { PointOfInterest } from '@core/map/pointOfInterest';
import { readTilePoints } from '@core/map/tilePoints';
import { getTrackEnds } from '@core/map/trackEnds';
import { selectVisiblePoints, toPointOfInterest } from '@core/map/visiblePoints';
import type { PreparedTrack } from '@core/track/preparedTrack';

import { useServices, useSetting } from '@features/app/appContext';
import type { MapMarker, MapViewport } from '@services/mapView';

import { POI_ICONS } from '../icons';
import { estimateCaptionWidth, MarkerCaption, PointMarker } from './markerViews';

/** With more waypoints in view, their names would cover the map. */
const MAX_CAPTION_COUNT = 4;
const MIN_MAP_POINT_ZOOM = 12;

export type MarkerDetail = 'ends' | 'waypoints' | 'all';

interface TrackMarkerOptions {
  track: PreparedTrack | null;
  markerDetail: MarkerDetail;
  areCaptionsHidden?: boolean;
  viewport: MapViewport | null;
  tileFeatures: Feature[];
  onPointPress?: (point: PointOfInterest) => void;
}

/** Returns markers for the track's ends and waypoints and for the points of interest in view. */
export function useTrackMarkers(options: TrackMarkerOptions): MapMarker[] {
  const { track, markerDetail, viewport, tileFeatures, onPointPress } = options;
  const { t } = useTranslation();
  const { pointsOfInterest } = useServices();
  const [language] = useSetting('language');

  const waypoints = useMemo(() => track?.waypoints.map(toPointOfInterest) ?? [], [track]);
  const ends = useMemo(() => (track ? getTrackEnds(track, waypoints) : []), [track, waypoints]);

  const visiblePoints = useMemo(() => {
    if (!viewport || markerDetail === 'ends') return [];
    const mapPoints =
      markerDetail === 'all' && viewport.zoom >= MIN_MAP_POINT_ZOOM
        ? [
            ...readTilePoints(tileFeatures, language),
            ...pointsOfInterest.listPointsOfInterest(viewport.bounds),
          ]
        : [];
    return selectVisiblePoints([...waypoints, ...mapPoints], viewport, ends);
  }, [ends, language, markerDetail, pointsOfInterest, tileFeatures, viewport, waypoints]);

  const visibleWaypoints = visiblePoints.filter((point) => waypoints.includes(point));
  const hasCaptions = !options.areCaptionsHidden && visibleWaypoints.length <= MAX_CAPTION_COUNT;
  const endWaypoints = ends.flatMap(({ waypoint, lat, lon }) =>
    waypoint && markerDetail !== 'ends' && !visibleWaypoints.includes(waypoint)
      ? { ...waypoint, lat, lon }
      : [],
  );
  const captionedPoints = hasCaptions ? [...visibleWaypoints, ...endWaypoints] : [];

  return [
    ...captionedPoints
      .filter((point) => point.name !== '')
      .map((point) => ({
        id: `caption-${point.id}`,
        position: point,
        content: <MarkerCaption text={point.name} side={getCaptionSide(point, viewport)} />,
      })),
    ...visiblePoints.map((point) => ({
      id: point.id,
      position: point,
      onPress: onPointPress && (() => onPointPress(point)),
      content: (
        <PointMarker
          icon={POI_ICONS[point.category]}
          label={point.name || t(`poi.${point.category}`)}
          isProminent={visibleWaypoints.includes(point)}
        />
      ),
    })),
    ...ends.map(({ kind, waypoint, ...position }) => ({
      id: kind,
      position,
      onPress: onPointPress && waypoint && (() => onPointPress(waypoint)),
      content: (
        <PointMarker
          icon={kind === 'start' ? 'play' : 'flag-checkered'}
          label={t(`map.marker.${kind}`)}
          isProminent
        />
      ),
    })),
  ];
}

/** A caption goes on the right unless that would take it off the screen. */
function getCaptionSide(point: PointOfInterest, viewport: MapViewport | null): 'left' | 'right' {
  if (!viewport) return 'right';
  const edgeX = getPixelOffset({ lat: point.lat, lon: viewport.bounds[2] }, viewport).x;
  const freeWidth = edgeX - getPixelOffset(point, viewport).x;
  return freeWidth < estimateCaptionWidth(point.name) ? 'left' : 'right';
}
