import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTravelFigures } from '@core/track/travelFigures';
import { isInsideBounds } from '@core/geo/coordinates';
import type { PointOfInterest } from '@core/map/pointOfInterest';
import { getTrackPosition } from '@core/track/trackQueries';
import { BottomPanel, PANEL_OVERLAP } from '@features/common/BottomPanel';
import { ElevationChart } from '@features/common/chart/ElevationChart';
import { SCALE_BAR_HEIGHT } from '@features/common/map/MapFooter';
import { MapStyleButton } from '@features/common/map/MapStyleButton';
import { MapTopBar } from '@features/common/map/MapTopBar';
import { PointBanner } from '@features/common/map/PointBanner';
import { TrackMap } from '@features/common/map/TrackMap';
import { useCursorMarkers } from '@features/common/map/useCursorMarkers';
import { useFittedCamera } from '@features/common/map/useFittedCamera';
import { TrackFigures } from '@features/common/TrackFigures';
import { TrackRoute, type OpenTrackProps } from '@features/common/TrackRoute';
import { useGoBack } from '@features/navigation/useGoBack';
import type { MapCamera, MapViewport } from '@services/mapView';
import { IconButton } from '@ui/components/IconButton';
import { Text } from '@ui/components/Text';
import { spacing, TRANSITION_MS } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

/** The whole map of a track, to study without starting a follow or using the GPS. */
export function TrackExploreScreen() {
  return <TrackRoute render={(props) => <TrackExplorer {...props} />} />;
}

function TrackExplorer({ summary, track }: OpenTrackProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const fittedCamera = useFittedCamera(summary.bounds, size, PANEL_OVERLAP + SCALE_BAR_HEIGHT);
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [cursorM, setCursorM] = useState<number | null>(null);
  const [selectedPoint, setSelectedPoint] = useState<PointOfInterest | null>(null);

  const markers = useCursorMarkers(cursorM === null ? null : getTrackPosition(track, cursorM));
  const camera = movedCamera ?? fittedCamera;

  function moveCursor(distanceM: number) {
    setCursorM(distanceM);
    const center = getTrackPosition(track, distanceM);
    if (viewport && !isInsideBounds(center, viewport.bounds))
      setMovedCamera({ center, durationMs: 0 });
  }

  function showWholeTrack() {
    if (fittedCamera) setMovedCamera({ ...fittedCamera, durationMs: TRANSITION_MS });
  }

  return (
    <View style={styles.fill}>
      <View onLayout={handleLayout} style={styles.fill}>
        {camera && (
          <TrackMap
            track={track}
            camera={camera}
            markerDetail="all"
            bottomInset={PANEL_OVERLAP}
            isInteractive
            markers={markers}
            onPointSelect={setSelectedPoint}
            onViewportChange={setViewport}
          />
        )}
      </View>
      <BottomPanel style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <View>
          <Text role="heading" variant="title" numberOfLines={1}>
            {summary.name}
          </Text>
          <TrackFigures distanceM={summary.distanceM} {...getTravelFigures(summary)} />
        </View>
        <ElevationChart track={track} height={84} cursorM={cursorM} onCursorChange={moveCursor} />
      </BottomPanel>
      <MapTopBar
        controls={
          <>
            <IconButton
              variant="map"
              icon="fit-to-screen-outline"
              label={t('follow.wholeTrack')}
              onPress={showWholeTrack}
            />
            <MapStyleButton trackId={summary.id} />
          </>
        }
      >
        <View style={styles.backButton}>
          <IconButton variant="map" icon="arrow-left" label={t('common.back')} onPress={goBack} />
        </View>
        {selectedPoint && (
          <PointBanner
            point={selectedPoint}
            userPosition={null}
            track={track}
            onClose={() => setSelectedPoint(null)}
          />
        )}
      </MapTopBar>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { paddingTop: spacing.lg, gap: 20 },
  backButton: { alignSelf: 'flex-start' },
});
