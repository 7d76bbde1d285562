import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getTrackPosition } from '@core/track/trackQueries';
import { PANEL_OVERLAP } from '@features/common/BottomPanel';
import { TrackMap } from '@features/common/map/TrackMap';
import { useCursorMarkers } from '@features/common/map/useCursorMarkers';
import { useFittedCamera } from '@features/common/map/useFittedCamera';
import type { OpenTrackProps } from '@features/common/TrackRoute';
import { openTrackScreen } from '@features/navigation/routes';
import { useLayoutSize } from '@ui/useLayoutSize';

interface MapPreviewProps extends OpenTrackProps {
  height: number;
  cursorM: number | null;
}

/** A still map, so that it never takes the page's scroll. A tap opens the full-screen map. */
export function MapPreview({ summary, track, height, cursorM }: MapPreviewProps) {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const camera = useFittedCamera(summary.bounds, size, PANEL_OVERLAP);
  const markers = useCursorMarkers(cursorM === null ? null : getTrackPosition(track, cursorM));
  return (
    <View onLayout={handleLayout} style={[styles.preview, { height }]}>
      {camera && (
        <TrackMap
          track={track}
          camera={camera}
          markerDetail="waypoints"
          bottomInset={PANEL_OVERLAP}
          markers={markers}
        >
          <Pressable
            role="button"
            aria-label={t('detail.explore')}
            onPress={() => openTrackScreen(summary.id, 'explore')}
            style={StyleSheet.absoluteFill}
          />
        </TrackMap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { overflow: 'hidden' } });
