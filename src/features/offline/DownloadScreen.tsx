import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  buildDownloadAreaLayers,
  buildDownloadAreaSource,
  DOWNLOAD_AREA_SOURCE_ID,
} from '@core/map/downloadAreaOverlay';
import {
  getDownloadRefusal,
  planBoxDownload,
  planCorridorDownload,
} from '@core/offline/downloadPlan';
import { useServices, useSetting, useStores } from '@features/app/appContext';
import { PANEL_OVERLAP } from '@features/common/BottomPanel';
import { TrackMap } from '@features/common/map/TrackMap';
import { useFittedCamera } from '@features/common/map/useFittedCamera';
import { TrackRoute, type OpenTrackProps } from '@features/common/TrackRoute';
import { useGoBack } from '@features/navigation/useGoBack';
import { fixedColors, lightColors } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

import { DownloadPanel } from './DownloadPanel';

const AREA_LAYERS = buildDownloadAreaLayers({
  shade: fixedColors.night,
  border: fixedColors.white,
  highlight: lightColors.location,
});

export function DownloadScreen() {
  return <TrackRoute render={(props) => <DownloadForm {...props} />} />;
}

function DownloadForm({ summary, track }: OpenTrackProps) {
  const { files } = useServices();
  const goBack = useGoBack();
  const { offline, library } = useStores();
  const [defaultStyleId, setDefaultStyleId] = useSetting('mapStyleId');
  const [styleId, setStyleId] = useState(defaultStyleId);
  const [freeByteCount] = useState(() => files.getFreeByteCount());
  const [size, handleLayout] = useLayoutSize();

  // The box is the default. When it is refused, a corridor that fits is offered in its place.
  const { boxPlan, plan } = useMemo(() => {
    const box = planBoxDownload(summary.bounds, styleId, summary.profile);
    if (!getDownloadRefusal(box, freeByteCount)) return { boxPlan: box, plan: box };
    const corridor = planCorridorDownload(track, styleId, summary.profile);
    return { boxPlan: box, plan: corridor.estimatedBytes < box.estimatedBytes ? corridor : box };
  }, [freeByteCount, styleId, summary.bounds, summary.profile, track]);
  const areaSource = useMemo(() => buildDownloadAreaSource(plan), [plan]);
  const camera = useFittedCamera(plan.bounds, size, PANEL_OVERLAP, useSafeAreaInsets().top);

  function startDownload() {
    // The user expects to see this style on the trail.
    setDefaultStyleId(styleId);
    void offline.getState().startDownload(summary.id, plan);
    goBack();
  }

  return (
    <View style={styles.screen}>
      <View onLayout={handleLayout} style={styles.map}>
        {camera && (
          <TrackMap
            track={track}
            camera={camera}
            styleId={styleId}
            markerDetail="ends"
            bottomInset={PANEL_OVERLAP}
            overlay={{ sources: { [DOWNLOAD_AREA_SOURCE_ID]: areaSource }, layers: AREA_LAYERS }}
          />
        )}
      </View>
      {camera && plan.shape === 'box' && <StatusBar style="light" />}
      <DownloadPanel
        profile={summary.profile}
        plan={plan}
        boxPlan={boxPlan}
        freeByteCount={freeByteCount}
        onStyleChange={setStyleId}
        onDownload={startDownload}
        onUseCycling={
          summary.profile === 'hiking'
            ? () => library.getState().updateTrack(summary.id, { profile: 'cycling' })
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { flexGrow: 1, minHeight: '30%' },
});
