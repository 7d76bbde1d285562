import { StatusBar } from 'expo-status-bar';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TrackSummary } from '@core/track/track';
import { openTrackScreen } from '@features/navigation/routes';
import { useGoBack } from '@features/navigation/useGoBack';
import { IconButton } from '@ui/components/IconButton';
import { Text } from '@ui/components/Text';
import { createStylesHook, useIsDarkTheme } from '@ui/theme';
import { spacing } from '@ui/tokens';

interface DetailHeaderProps {
  summary: TrackSummary;
  /** True once the map has scrolled away, when the header needs its own background. */
  isSolid: boolean;
  onOpenMenu: () => void;
}

export function DetailHeader({ summary, isSolid, onOpenMenu }: DetailHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDarkTheme = useIsDarkTheme();
  const variant = isSolid ? 'secondary' : 'map';
  return (
    <View
      style={[
        styles.header,
        isSolid && styles.solidHeader,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      {isSolid && isFocused && <StatusBar style={isDarkTheme ? 'light' : 'dark'} />}
      <IconButton variant={variant} icon="arrow-left" label={t('common.back')} onPress={goBack} />
      <View style={styles.title}>
        {isSolid && (
          <Text variant="bodyStrong" numberOfLines={1}>
            {summary.name}
          </Text>
        )}
      </View>
      <IconButton
        variant={variant}
        icon="arrow-expand"
        label={t('detail.fullScreenMap')}
        onPress={() => openTrackScreen(summary.id, 'explore')}
      />
      <IconButton
        variant={variant}
        icon="dots-vertical"
        label={t('library.trackMenu', { name: summary.name })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  solidHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  title: { flex: 1, paddingLeft: spacing.xs, pointerEvents: 'none' },
}));
