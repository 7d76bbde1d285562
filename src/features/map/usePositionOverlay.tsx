import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  buildPositionLayers,
  buildPositionSource,
  POSITION_SOURCE_ID,
} from '@core/map/positionOverlay';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { findNearestMatch } from '@core/track/spatialIndex';
import { getTrackPosition } from '@core/track/trackQueries';
import { useStores } from '@features/app/appContext';
import { useCursorMarkers } from '@features/common/map/useCursorMarkers';
import type { MapOverlay } from '@features/common/map/useTrackOverlay';
import type { MapMarker } from '@services/mapView';
import { useColors } from '@ui/theme';

import { getReturnGuidance } from './followStatus';
import { PositionMarker } from './PositionMarker';

interface PositionOverlayOptions {
  track: PreparedTrack | null;
  cursorM: number | null;
  mapBearingDeg: number;
  onPositionPress: () => void;
}

/** Returns what moves with each fix: the dot, its accuracy, the line back and the bubble. */
export function usePositionOverlay(options: PositionOverlayOptions): {
  overlay: MapOverlay;
  markers: MapMarker[];
} {
  const { track, cursorM, mapBearingDeg, onPositionPress } = options;
  const colors = useColors();
  const { fix, headingDeg, gpsStatus, session } = useStore(useStores().position);
  const returnTarget = getReturnGuidance(session)?.target ?? null;
  const source = useMemo(() => buildPositionSource(fix, returnTarget), [fix, returnTarget]);
  const layers = useMemo(() => buildPositionLayers(colors.location), [colors]);
  const nearest = useMemo(
    () =>
      track && fix && getTrackPosition(track, findNearestMatch(track.spatialIndex, fix).distanceM),
    [fix, track],
  );
  const cursor = track && cursorM !== null ? getTrackPosition(track, cursorM) : null;
  const screenHeadingDeg = headingDeg === null ? null : (headingDeg - mapBearingDeg + 360) % 360;
  // The bubble moves aside when it would cover the track ahead.
  const isHeadingLeft = screenHeadingDeg !== null && Math.abs(screenHeadingDeg - 270) < 55;
  const markers = useCursorMarkers(cursor, nearest, isHeadingLeft ? 'right' : 'left');

  const positionMarker = fix && {
    id: 'position',
    position: fix,
    onPress: onPositionPress,
    content: (
      <PositionMarker
        screenHeadingDeg={screenHeadingDeg}
        isStale={gpsStatus === 'lost' || gpsStatus === 'off'}
      />
    ),
  };
  return {
    overlay: { sources: { [POSITION_SOURCE_ID]: source }, layers },
    markers: positionMarker ? [...markers, positionMarker] : markers,
  };
}
