import { useMemo } from 'react';

import { EMPTY_COLLECTION } from '@core/map/geoJson';
import {
  buildTrackLayers,
  SECTION_REMAINDER_SOURCE_ID,
  TRACK_SOURCE_ID,
} from '@core/map/trackLayers';
import {
  buildSectionRemainderSource,
  buildTrackSource,
  getNextSectionIndex,
  splitLineIntoSections,
} from '@core/map/trackLine';
import type { PreparedTrack } from '@core/track/preparedTrack';
import type { MapViewProps } from '@services/mapView';
import { fixedColors } from '@ui/tokens';
import { getTrackTint } from '@ui/trackTint';

export type MapOverlay = Pick<MapViewProps, 'sources' | 'layers'>;

export function useTrackOverlay(
  track: PreparedTrack | null,
  color: string,
  progressM: number,
  isOnDarkMap: boolean,
): MapOverlay {
  const sections = useMemo(() => (track ? splitLineIntoSections(track) : []), [track]);
  const trackSource = useMemo(
    () => (track ? buildTrackSource(track, sections) : EMPTY_COLLECTION),
    [track, sections],
  );
  const remainderSource = useMemo(
    () => (track ? buildSectionRemainderSource(track, sections, progressM) : EMPTY_COLLECTION),
    [track, sections, progressM],
  );
  const nextSectionIndex = getNextSectionIndex(sections, progressM);
  const layers = useMemo(() => {
    const line = getTrackTint(color, isOnDarkMap);
    const casing = isOnDarkMap ? fixedColors.night : fixedColors.white;
    return buildTrackLayers(
      { line, casing, travelled: fixedColors.travelledLine },
      nextSectionIndex,
    );
  }, [color, isOnDarkMap, nextSectionIndex]);

  return {
    sources: { [TRACK_SOURCE_ID]: trackSource, [SECTION_REMAINDER_SOURCE_ID]: remainderSource },
    layers,
  };
}
