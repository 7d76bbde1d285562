import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStylesHook } from '../theme';
import { radii, spacing } from '../tokens';
import { Text } from './Text';

export function Card({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

interface SectionProps {
  title?: string;
  /** Follows the title and keeps its case, as a unit must. */
  detail?: string;
  children: ReactNode;
}

/** A card with a divider between its children, under an optional heading. */
export function Section({ title, detail, children }: SectionProps) {
  return (
    <View>
      {title && <SectionTitle title={title} detail={detail} />}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <RowDivider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

function SectionTitle({ title, detail }: Omit<SectionProps, 'children'>) {
  const styles = useStyles();
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
      {title}
      {detail && (
        <Text variant="label" color="textSecondary" style={styles.detail}>{` · ${detail}`}</Text>
      )}
    </Text>
  );
}

export function RowDivider() {
  return <Divider bold style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  title: { marginTop: spacing.sm, marginBottom: spacing.sm, marginHorizontal: spacing.xs },
  detail: { textTransform: 'none' },
  divider: { backgroundColor: colors.border },
}));
