import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { MAIN_BUTTON_HEIGHT, spacing, type ColorName } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** The current choice, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  /** A tile or thumbnail in place of `icon`. The title is then bold. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  color?: ColorName;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, leading, trailing, hasChevron, color, onPress, ...rest } =
    props;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={color ?? 'textSecondary'} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant={leading ? 'bodyStrong' : 'body'}
            color={color}
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          {value && (
            <Text variant="secondary" color="textSecondary">
              {value}
            </Text>
          )}
        </View>
        {subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...rest} onPress={onPress} contentStyle={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MAIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
