import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { PointOfInterest } from '@core/map/pointOfInterest';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { getTrackPosition } from '@core/track/trackQueries';
import { useSetting, useStores } from '@features/app/appContext';
import { PANEL_OVERLAP } from '@features/common/BottomPanel';
import { MapTopBar } from '@features/common/map/MapTopBar';
import { PointBanner } from '@features/common/map/PointBanner';
import { TrackMap } from '@features/common/map/TrackMap';
import { spacing, TOUCH_TARGET_SIZE } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

import { CoordinatesSheet } from './CoordinatesSheet';
import { FollowBanner } from './FollowBanner';
import { getReturnGuidance } from './followStatus';
import { LocationNotice } from './LocationNotice';
import { MapControls } from './MapControls';
import { MapPanel } from './MapPanel';
import { OffTrackBanner } from './OffTrackBanner';
import { useFollowCamera } from './useFollowCamera';
import { useOverviewCamera } from './useOverviewCamera';
import { usePositionOverlay } from './usePositionOverlay';

/** The panel's overlap and the attribution. */
const COVERED_BOTTOM_HEIGHT = PANEL_OVERLAP + 36;

/** With less height below the banners, the chart stays collapsed until the user opens it. */
const MIN_HEIGHT_FOR_CHART = 520;
const MIN_HEIGHT_FOR_TWO_BANNERS = 660;

/** Three buttons above the attribution. */
const CONTROLS_HEIGHT = 3 * (TOUCH_TARGET_SIZE + spacing.sm) + COVERED_BOTTOM_HEIGHT;

/** The map with the user on it, the banners above it and the panel below it. */
export function FollowView({ screenHeight }: { screenHeight: number }) {
  const stores = useStores();
  const track = useStore(stores.follow, (state) => state.track);
  const { fix, headingDeg, session } = useStore(stores.position);
  const [isCourseUp] = useSetting('isCourseUp');
  const [defaultProfile] = useSetting('defaultProfile');
  const [selectedPoint, setSelectedPoint] = useState<PointOfInterest | null>(null);
  const [isCoordinatesSheetOpen, setIsCoordinatesSheetOpen] = useState(false);
  const [selection, setSelection] = useState<{ track: PreparedTrack; distanceM: number } | null>(
    null,
  );
  const cursorM = selection?.track === track ? selection.distanceM : null;
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [mapSize, handleMapLayout] = useLayoutSize();
  const overviewCamera = useOverviewCamera(mapSize, topBarHeight);
  const guidance = getReturnGuidance(session);

  const followCamera = useFollowCamera({
    position: fix,
    bearingDeg: isCourseUp ? (headingDeg ?? 0) : 0,
    profile: track?.profile ?? defaultProfile,
    targetDistanceM: guidance?.distanceM ?? null,
    offsetPx: getPositionOffsetPx(mapSize?.height ?? 0, topBarHeight, isCourseUp),
    overviewCamera,
    onRecenter: () => setSelection(null),
  });
  const { mapBearingDeg } = followCamera;
  const { overlay, markers } = usePositionOverlay({
    track,
    cursorM,
    mapBearingDeg,
    onPositionPress: () => setIsCoordinatesSheetOpen(true),
  });

  function moveCursor(distanceM: number) {
    if (!track) return;
    setSelection({ track, distanceM });
    followCamera.showPosition(getTrackPosition(track, distanceM));
  }

  return (
    <>
      <View onLayout={handleMapLayout} style={styles.mapArea}>
        {followCamera.camera && (
          <TrackMap
            track={track}
            camera={followCamera.camera}
            markerDetail="all"
            // Names would cover the line back to the track.
            areCaptionsHidden={guidance !== null}
            bottomInset={PANEL_OVERLAP}
            isInteractive
            progressM={session?.progressM}
            overlay={overlay}
            markers={markers}
            onPointSelect={setSelectedPoint}
            onUserGesture={followCamera.handleUserGesture}
            onViewportChange={followCamera.handleViewportChange}
          />
        )}
      </View>
      <MapPanel
        hasRoomForChart={screenHeight - topBarHeight >= MIN_HEIGHT_FOR_CHART}
        cursorM={cursorM}
        onCursorChange={moveCursor}
      />
      <MapTopBar
        onHeightChange={setTopBarHeight}
        alert={<OffTrackBanner mapBearingDeg={mapBearingDeg} />}
        controls={
          <MapControls
            trackId={track?.id}
            isCentered={followCamera.isCentered}
            isCompact={
              session?.offTrack === true && (mapSize?.height ?? 0) - topBarHeight < CONTROLS_HEIGHT
            }
            mapBearingDeg={mapBearingDeg}
            onRecenter={followCamera.recenter}
          />
        }
      >
        {selectedPoint && (
          <PointBanner
            point={selectedPoint}
            userPosition={fix}
            track={track}
            onClose={() => setSelectedPoint(null)}
          />
        )}
        <LocationNotice hasRoomForBoth={screenHeight >= MIN_HEIGHT_FOR_TWO_BANNERS}>
          {!selectedPoint && track && session && (
            <FollowBanner track={track} session={session} mapBearingDeg={mapBearingDeg} />
          )}
        </LocationNotice>
      </MapTopBar>
      {isCoordinatesSheetOpen && fix && (
        <CoordinatesSheet fix={fix} onClose={() => setIsCoordinatesSheetOpen(false)} />
      )}
    </>
  );
}

/** Centres the position in the uncovered part of the map, or lower when the way ahead is up. */
function getPositionOffsetPx(mapHeight: number, topBarHeight: number, isCourseUp: boolean): number {
  const uncoveredHeight = Math.max(0, mapHeight - topBarHeight - COVERED_BOTTOM_HEIGHT);
  const centeringPx = Math.max(0, topBarHeight - COVERED_BOTTOM_HEIGHT) / 2;
  return centeringPx + (isCourseUp ? uncoveredHeight / 4 : 0);
}

const styles = StyleSheet.create({ mapArea: { flex: 1 } });
