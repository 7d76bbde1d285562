import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SORT_ORDERS } from '@core/settings/settings';
import { useSetting } from '@features/app/appContext';
import { ChoiceSheet } from '@ui/components/ChoiceSheet';
import { Icon } from '@ui/components/Icon';
import { IconButton } from '@ui/components/IconButton';
import { ThemedTextInput } from '@ui/components/TextField';
import { createStylesHook } from '@ui/theme';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@ui/tokens';

interface LibraryToolbarProps {
  trackCount: number;
  query: string;
  onQueryChange: (query: string) => void;
}

export function LibraryToolbar({ trackCount, query, onQueryChange }: LibraryToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sortOrder, setSortOrder] = useSetting('sortOrder');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  return (
    <View style={styles.toolbar}>
      <View style={styles.searchBox}>
        <Icon name="magnify" color="textSecondary" />
        <ThemedTextInput
          role="searchbox"
          aria-label={t('library.searchLabel')}
          placeholder={t('library.search', { count: trackCount })}
          value={query}
          onChangeText={onQueryChange}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close"
            label={t('library.clearSearch')}
            onPress={() => onQueryChange('')}
          />
        )}
      </View>
      <IconButton
        variant="secondary"
        icon="sort-variant"
        label={t('library.sortBy')}
        onPress={() => setIsSortSheetOpen(true)}
      />
      {isSortSheetOpen && (
        <ChoiceSheet
          title={t('library.sortBy')}
          choices={SORT_ORDERS.map((value) => ({ value, label: t(`library.sort.${value}`) }))}
          value={sortOrder}
          onChange={setSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  searchBox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, padding: 0 },
}));
