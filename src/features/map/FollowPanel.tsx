import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { FollowSession } from '@core/follow/followSession';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { getTrackInterval } from '@core/track/trackQueries';
import { useFormatter, useStores } from '@features/app/appContext';
import { BottomPanel } from '@features/common/BottomPanel';
import { DragHandle } from '@ui/components/DragHandle';
import { FigureRow } from '@ui/components/FigureRow';
import { spacing } from '@ui/tokens';

import { FollowChart } from './FollowChart';
import { FollowStatusRow } from './FollowStatusRow';

export interface FollowPanelOptions {
  hasRoomForChart: boolean;
  cursorM: number | null;
  onCursorChange: (distanceM: number) => void;
}

interface FollowPanelProps extends FollowPanelOptions {
  track: PreparedTrack;
  session: FollowSession;
}

export function FollowPanel({
  track,
  session,
  hasRoomForChart,
  cursorM,
  onCursorChange,
}: FollowPanelProps) {
  const { t } = useTranslation();
  const { getSpeedQuantity, getDistanceQuantity, getElevationQuantity } = useFormatter();
  const speedMps = useStore(useStores().position, (state) => state.speedMps);
  const [isChartChosen, setIsChartChosen] = useState<boolean | null>(null);
  const isChartVisible = isChartChosen ?? hasRoomForChart;
  const remaining = getTrackInterval(track, session.progressM, track.distanceM);
  const toggleChart = () => setIsChartChosen(!isChartVisible);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-12, 12])
    .onEnd(({ translationY }) => setIsChartChosen(translationY < 0));

  return (
    <BottomPanel style={styles.panel}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <Pressable
            role="button"
            aria-expanded={isChartVisible}
            aria-label={t(isChartVisible ? 'follow.hideChart' : 'follow.showChart')}
            onPress={toggleChart}
          >
            <DragHandle />
          </Pressable>
          <FollowStatusRow
            session={session}
            durationS={remaining.durationS}
            isFlatEstimate={!track.hasElevation}
          />
          {/* The figures repeat the handle's action, as a target that a gloved thumb can hit. */}
          <Pressable accessible={false} onPress={toggleChart} style={styles.figures}>
            <FigureRow
              variant="largeFigure"
              figures={[
                { label: t('figure.speed'), quantity: getSpeedQuantity(speedMps) },
                {
                  label: t('figure.distanceLeft'),
                  quantity: getDistanceQuantity(remaining.distanceM),
                },
                { label: t('figure.climbLeft'), quantity: getElevationQuantity(remaining.gainM) },
              ]}
            />
          </Pressable>
        </View>
      </GestureDetector>
      {isChartVisible && (
        <FollowChart
          track={track}
          progressM={session.progressM}
          cursorM={cursorM}
          onCursorChange={onCursorChange}
        />
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: spacing.xs },
  figures: { paddingVertical: spacing.sm, marginHorizontal: -spacing.sm },
});
