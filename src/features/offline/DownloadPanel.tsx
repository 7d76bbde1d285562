import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinQuantity } from '@core/format/formatter';
import type { MapStyleId } from '@core/map/mapStyles';
import { getDownloadRefusal, MARGIN_M } from '@core/offline/downloadPlan';
import type { DownloadPlan } from '@core/offline/offlineRegion';
import type { Profile } from '@core/track/track';
import { useFormatter, useIsOnline, useServices } from '@features/app/appContext';
import { BottomPanel } from '@features/common/BottomPanel';
import { MapStylePicker } from '@features/common/map/MapStylePicker';
import { useGoBack } from '@features/navigation/useGoBack';
import { ButtonRow } from '@ui/components/Button';
import { Notice } from '@ui/components/Notice';
import { Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

interface PlanProps {
  /** What Download would fetch: the box, or a corridor when the box is refused. */
  plan: DownloadPlan;
  boxPlan: DownloadPlan;
  freeByteCount: number;
  /** Switches the track to the lighter profile. Absent when it has that one already. */
  onUseCycling?: () => void;
}

interface DownloadPanelProps extends PlanProps {
  profile: Profile;
  onStyleChange: (styleId: MapStyleId) => void;
  onDownload: () => void;
}

export function DownloadPanel({
  profile,
  onStyleChange,
  onDownload,
  ...planProps
}: DownloadPanelProps) {
  const { plan, freeByteCount } = planProps;
  const goBack = useGoBack();
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatFileSize, formatShortNumber, scale } = useFormatter();
  const { hasAccessToken } = useServices().maps;
  const isRefused = getDownloadRefusal(plan, freeByteCount) !== null;

  return (
    <BottomPanel style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View>
          <Text role="heading" variant="title">
            {t('offline.download')}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t(`offline.shape.${plan.shape}`, {
              margin: joinQuantity({
                value: formatShortNumber(MARGIN_M / scale.longM),
                unit: scale.long,
              }),
              detail: t(`offline.detail.${profile}`),
            })}
          </Text>
        </View>
        <DownloadNotice {...planProps} />
        <MapStylePicker value={plan.styleId} onChange={onStyleChange} />
        <View accessible style={styles.sizeRow}>
          <Text color="textSecondary">{t('offline.estimatedSize')}</Text>
          <Text variant="bodyStrong" color={isRefused ? 'error' : 'textPrimary'}>
            {formatFileSize(plan.estimatedBytes)}
          </Text>
        </View>
      </ScrollView>
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), variant: 'secondary', onPress: goBack },
          {
            label: t(`offline.start.${plan.shape}`),
            icon: 'download',
            isDisabled: isRefused || !hasAccessToken,
            onPress: onDownload,
          },
        ]}
      />
    </BottomPanel>
  );
}

function DownloadNotice({ plan, boxPlan, freeByteCount, onUseCycling }: PlanProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const { hasAccessToken } = useServices().maps;
  const isOnline = useIsOnline();
  const refusal = getDownloadRefusal(plan, freeByteCount);
  const boxRefusal = getDownloadRefusal(boxPlan, freeByteCount);
  const sizes = {
    size: formatFileSize(boxPlan.estimatedBytes),
    free: formatFileSize(freeByteCount),
  };

  if (!hasAccessToken) {
    return (
      <Notice
        icon="map-marker-off-outline"
        title={t('map.notice.noToken')}
        message={t('offline.noToken')}
      />
    );
  }
  if (refusal) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        title={t(`offline.refusal.${refusal}.title`)}
        message={t(`offline.refusal.${refusal}.message`, sizes)}
        action={
          refusal === 'tooLarge' && onUseCycling
            ? { label: t('offline.useCycling'), onPress: onUseCycling }
            : undefined
        }
      />
    );
  }
  if (boxRefusal) {
    return (
      <Notice
        icon="vector-polyline"
        title={t(`offline.refusal.${boxRefusal}.title`)}
        message={t('offline.corridorOffer', sizes)}
      />
    );
  }
  if (isOnline) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      title={t('import.errorTitle.offline')}
      message={t('offline.startsLater')}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { flexShrink: 1, paddingTop: spacing.xl, gap: spacing.lg },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.lg },
  sizeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
}));
