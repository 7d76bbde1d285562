import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@ui/components/Icon';
import { COMPACT_FONT_SCALE, Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

const TABS = [
  { routeName: 'index', icon: 'format-list-bulleted', labelKey: 'tabs.library' },
  { routeName: 'map', icon: 'map-outline', labelKey: 'tabs.map' },
  { routeName: 'settings', icon: 'cog-outline', labelKey: 'tabs.settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(labelKey)}
            onPress={() => navigation.navigate(routeName)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={icon} size={22} color={color} />
            </View>
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pressedTab: { opacity: 0.6 },
  pill: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    // Android drops the corner radius of a view that gains its background later.
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.selection },
}));
