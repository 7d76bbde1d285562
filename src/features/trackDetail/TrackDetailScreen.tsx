import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { PANEL_OVERLAP } from '@features/common/BottomPanel';
import { PROFILE_ICONS } from '@features/common/icons';
import { TrackActions } from '@features/common/TrackActions';
import { TrackMenu, type TrackMenuStep } from '@features/common/TrackMenu';
import { TrackRoute, type OpenTrackProps } from '@features/common/TrackRoute';
import { useTrackBadges } from '@features/common/useTrackBadges';
import { openTab } from '@features/navigation/routes';
import { OfflineAreaCard } from '@features/offline/OfflineAreaCard';
import { BadgeRow } from '@ui/components/Badge';
import { Card } from '@ui/components/Card';
import { Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

import { AppearanceSection } from './AppearanceSection';
import { DetailFooter } from './DetailFooter';
import { DetailHeader } from './DetailHeader';
import { ItinerarySection } from './ItinerarySection';
import { MapPreview } from './MapPreview';
import { StatisticsCard } from './StatisticsCard';

/** Leaves room for the chart, whose cursor moves a marker on the map. */
const MAP_HEIGHT_RATIO = 0.42;
/** The content reaches the header's buttons when this much of the map is left. */
const HEADER_CLEARANCE = 130;
const LONG_NAME_LENGTH = 40;

export function TrackDetailScreen() {
  return <TrackRoute render={(props) => <TrackDetail {...props} />} />;
}

function TrackDetail({ summary, track }: OpenTrackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const mapHeight = Math.round((size?.height ?? 0) * MAP_HEIGHT_RATIO);
  const [cursorM, setCursorM] = useState<number | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [menuStep, setMenuStep] = useState<TrackMenuStep | null>(null);
  const profileBadge = {
    icon: PROFILE_ICONS[summary.profile],
    label: t(`profile.${summary.profile}`),
  };
  const badges = useTrackBadges(summary);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // A screen that is hidden behind another reports a zero size and offset.
    if (nativeEvent.layoutMeasurement.height === 0) return;
    setIsScrolled(nativeEvent.contentOffset.y > mapHeight - HEADER_CLEARANCE);
  }

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {size && (
        <ScrollView bounces={false} scrollEventThrottle={32} onScroll={handleScroll}>
          <MapPreview height={mapHeight} summary={summary} track={track} cursorM={cursorM} />
          <View style={styles.content}>
            <View style={styles.heading}>
              <Text
                role="heading"
                variant={summary.name.length > LONG_NAME_LENGTH ? 'title' : 'headline'}
              >
                {summary.name}
              </Text>
              <BadgeRow badges={[profileBadge, ...badges]} />
            </View>
            <StatisticsCard
              summary={summary}
              track={track}
              cursorM={cursorM}
              onCursorChange={setCursorM}
            />
            <OfflineAreaCard summary={summary} />
            <ItinerarySection track={track} />
            <AppearanceSection summary={summary} />
            <Card>
              <TrackActions
                summary={summary}
                onRename={() => setMenuStep('rename')}
                onDelete={() => setMenuStep('delete')}
              />
            </Card>
          </View>
        </ScrollView>
      )}
      <DetailHeader summary={summary} isSolid={isScrolled} onOpenMenu={() => setMenuStep('menu')} />
      <DetailFooter summary={summary} />
      {menuStep && (
        <TrackMenu
          summary={summary}
          initialStep={menuStep}
          onClose={() => setMenuStep(null)}
          onDeleted={() => openTab('/')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    marginTop: -PANEL_OVERLAP,
    padding: spacing.lg,
    gap: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
}));
