import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getDownloadRefusal, getMaxOfflineZoom, planBoxDownload } from '@core/offline/downloadPlan';
import type { OfflineRegion } from '@core/offline/offlineRegion';
import type { TrackSummary } from '@core/track/track';
import { useFormatter, useSetting, useStores } from '@features/app/appContext';
import { openTrackScreen } from '@features/navigation/routes';
import { Button } from '@ui/components/Button';
import { Section } from '@ui/components/Card';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { ProgressBar } from '@ui/components/ProgressBar';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

import { DeleteRegionButton } from './DeleteRegionButton';
import { useRegionText } from './useRegionText';
import { useTrackRegions } from './useTrackRegions';

/** A track's offline map in any of its states. */
export function OfflineAreaCard({ summary }: { summary: TrackSummary }) {
  const { saved, pending } = useTrackRegions(summary.id);
  return (
    <Section>
      {!saved && !pending && <DownloadRow summary={summary} />}
      {saved && <SavedRegion summary={summary} region={saved} canUpdate={!pending} />}
      {pending && (
        <PendingRegion summary={summary} region={pending} isUpdate={saved !== undefined} />
      )}
    </Section>
  );
}

function DownloadRow({ summary }: { summary: TrackSummary }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const [styleId] = useSetting('mapStyleId');
  const plan = planBoxDownload(summary.bounds, styleId, summary.profile);
  const size = getDownloadRefusal(plan, Infinity)
    ? t('offline.largeArea')
    : t('offline.about', { size: formatFileSize(plan.estimatedBytes) });
  return (
    <ListRow
      leading={<IconTile icon="download" tone="success" />}
      title={t('offline.download')}
      subtitle={`${t(`mapStyle.${styleId}`)} · ${size}`}
      hasChevron
      onPress={() => openTrackScreen(summary.id, 'download')}
    />
  );
}

interface RegionProps {
  summary: TrackSummary;
  region: OfflineRegion;
}

function SavedRegion({ summary, region, canUpdate }: RegionProps & { canUpdate: boolean }) {
  const { t } = useTranslation();
  const getRegionText = useRegionText();
  const [styleId] = useSetting('mapStyleId');
  const hasCheckFailed = useStore(useStores().offline, (state) => state.hasCheckFailed);
  const isOutdated =
    region.styleId !== styleId || region.maxZoom !== getMaxOfflineZoom(summary.profile);
  const savedProfile = region.maxZoom === getMaxOfflineZoom('hiking') ? 'hiking' : 'cycling';
  return (
    <>
      <ListRow
        leading={
          hasCheckFailed ? (
            <IconTile icon="alert-circle" tone="warning" />
          ) : (
            <IconTile icon="check-circle" tone="success" />
          )
        }
        title={t(hasCheckFailed ? 'badge.unchecked' : 'offline.available')}
        subtitle={getRegionText(region)}
        trailing={<DeleteRegionButton region={region} name={summary.name} />}
      />
      {isOutdated && canUpdate && (
        <View style={styles.details}>
          <Text variant="secondary" color="textSecondary">
            {t('offline.outdated', {
              savedStyle: t(`mapStyle.${region.styleId}`),
              savedDetail: t(`offline.detail.${savedProfile}`),
              style: t(`mapStyle.${styleId}`),
              detail: t(`offline.detail.${summary.profile}`),
            })}
          </Text>
          <Button
            variant="secondary"
            isCompact
            label={t('offline.update')}
            onPress={() => openTrackScreen(summary.id, 'download')}
          />
        </View>
      )}
    </>
  );
}

function PendingRegion({ summary, region, isUpdate }: RegionProps & { isUpdate: boolean }) {
  const { t } = useTranslation();
  const getRegionText = useRegionText();
  const { retryDownload } = useStores().offline.getState();
  const cancelButton = <DeleteRegionButton region={region} name={summary.name} />;

  if (region.state === 'failed') {
    return (
      <>
        <ListRow
          leading={<IconTile icon="alert-circle-outline" tone="error" />}
          title={t(isUpdate ? 'offline.updateFailedTitle' : 'offline.failedTitle')}
          subtitle={t(`offline.error.${region.error ?? 'unknown'}`)}
          trailing={cancelButton}
        />
        <View style={styles.details}>
          <Button
            variant="secondary"
            isCompact
            icon="refresh"
            label={t('common.retry')}
            onPress={() => retryDownload(region.id)}
          />
        </View>
      </>
    );
  }
  const isPaused = region.state === 'paused';
  return (
    <>
      <ListRow
        leading={
          <IconTile
            icon={isPaused ? 'cloud-off-outline' : 'download'}
            tone={isPaused ? 'warning' : 'neutral'}
          />
        }
        title={t('offline.progressLabel')}
        subtitle={getRegionText(region)}
        trailing={cancelButton}
      />
      <View style={styles.details}>
        <ProgressBar
          label={t('offline.progressLabel')}
          progress={region.progress}
          isPaused={region.state !== 'downloading'}
        />
        <Text variant="caption" color="textSecondary">
          {t(isPaused ? 'offline.pausedHint' : 'offline.keepOpenHint')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.sm },
});
