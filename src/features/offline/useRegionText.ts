import { useTranslation } from 'react-i18next';

import type { OfflineRegion } from '@core/offline/offlineRegion';
import { useFormatter } from '@features/app/appContext';

/** Returns a function that describes a region in one line: what it holds, or how far it has got. */
export function useRegionText(): (region: OfflineRegion) => string {
  const { t } = useTranslation();
  const { formatFileSize, formatDate, formatProgress } = useFormatter();
  return ({ state, styleId, sizeBytes, completedAt, progress }) => {
    const parts = [t(`mapStyle.${styleId}`)];
    if (state === 'complete') parts.push(formatFileSize(sizeBytes));
    else parts.push(t(`offline.state.${state}`, { percent: formatProgress(progress) }));
    if (state === 'complete' && completedAt)
      parts.push(t('offline.savedOn', { date: formatDate(completedAt) }));
    return parts.join(' · ');
  };
}
