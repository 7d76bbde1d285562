import type { TrackPosition } from '@core/track/preparedTrack';
import { useFormatter } from '@features/app/appContext';
import type { MapMarker } from '@services/mapView';

import { CursorMarker, MarkerCaption } from './markerViews';

/** Returns the marker of the chart's cursor, and the elevation bubble beside it or at `nearest`. */
export function useCursorMarkers(
  cursor: TrackPosition | null,
  nearest: TrackPosition | null = null,
  side: 'left' | 'right' = 'left',
): MapMarker[] {
  const { formatElevation } = useFormatter();
  const bubblePosition = cursor ?? nearest;
  const markers: MapMarker[] = [];
  if (bubblePosition && bubblePosition.eleM !== null) {
    markers.push({
      id: 'elevation-bubble',
      position: bubblePosition,
      content: (
        <MarkerCaption text={formatElevation(bubblePosition.eleM)} side={side} isProminent />
      ),
    });
  }
  if (cursor) markers.push({ id: 'cursor', position: cursor, content: <CursorMarker /> });
  return markers;
}
