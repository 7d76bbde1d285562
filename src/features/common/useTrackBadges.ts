import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { TrackSummary } from '@core/track/track';
import { useStores } from '@features/app/appContext';
import { useTrackRegions } from '@features/offline/useTrackRegions';
import type { BadgeProps } from '@ui/components/Badge';

export function useTrackBadges(summary: TrackSummary): BadgeProps[] {
  const { t } = useTranslation();
  const { saved } = useTrackRegions(summary.id);
  const hasCheckFailed = useStore(useStores().offline, (state) => state.hasCheckFailed);
  const isFollowed = useStore(useStores().follow, (state) => state.trackId === summary.id);
  const badges: BadgeProps[] = [];
  if (summary.isLoop) badges.push({ icon: 'autorenew', label: t('badge.loop') });
  if (summary.isReversed) badges.push({ icon: 'swap-horizontal', label: t('badge.reversed') });
  if (saved && hasCheckFailed)
    badges.push({ icon: 'alert-circle', label: t('badge.unchecked'), tone: 'warning' });
  else if (saved) badges.push({ icon: 'check-circle', label: t('badge.offline'), tone: 'success' });
  if (isFollowed) badges.push({ icon: 'navigation', label: t('badge.following'), tone: 'success' });
  return badges;
}
