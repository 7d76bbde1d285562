import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline, useSetting } from '@features/app/appContext';
import { useTrackRegions } from '@features/offline/useTrackRegions';
import { Sheet } from '@ui/components/Sheet';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

import { MapStylePicker } from './MapStylePicker';

/** `trackId` names the track on the map, whose saved style is marked. */
export function MapStyleSheet({ trackId, onClose }: { trackId?: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [styleId, setStyleId] = useSetting('mapStyleId');
  const isOnline = useIsOnline();
  const savedStyleId = useTrackRegions(trackId).saved?.styleId;
  return (
    <Sheet title={t('map.style')} onClose={onClose}>
      <View style={styles.content}>
        <MapStylePicker value={styleId} onChange={setStyleId} savedStyleId={savedStyleId} />
        <Text variant="secondary" color="textSecondary">
          {savedStyleId
            ? t('map.savedStyleHint', { style: t(`mapStyle.${savedStyleId}`) })
            : t(isOnline ? 'map.styleHint' : 'map.offlineStyleHint')}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
});
