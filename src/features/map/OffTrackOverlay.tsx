import { usePathname } from 'expo-router';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useSetting, useStores } from '@features/app/appContext';
import { openTab } from '@features/navigation/routes';
import { spacing } from '@ui/tokens';

import { OffTrackBanner } from './OffTrackBanner';

/** Shows an unmuted alert over every screen but the Map, which has its own. A tap opens the Map. */
export function OffTrackOverlay() {
  const insets = useSafeAreaInsets();
  const isOnMap = usePathname() === '/map';
  const [alertsEnabled] = useSetting('alertsEnabled');
  const isAlerting = useStore(
    useStores().position,
    ({ session }) => session?.offTrack === true && session.mutedAtDeviationM === null,
  );
  if (isOnMap || !alertsEnabled || !isAlerting) return null;
  return (
    <Pressable
      accessible={false}
      onPress={() => openTab('/map')}
      style={[styles.overlay, { top: insets.top + spacing.sm }]}
    >
      <OffTrackBanner mapBearingDeg={0} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.md, right: spacing.md },
});
