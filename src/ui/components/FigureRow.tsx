import { View } from 'react-native';

import { joinQuantity, type Quantity } from '@core/format/formatter';

import { createStylesHook } from '../theme';
import { spacing } from '../tokens';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface FigureRowProps {
  figures: { label: string; quantity: Quantity }[];
  variant?: 'figure' | 'largeFigure';
}

/** Figures side by side, each above its label. */
export function FigureRow({ figures, variant = 'figure' }: FigureRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ label, quantity }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${joinQuantity(quantity)}`}
          style={[styles.figure, index > 0 && styles.dividedFigure]}
        >
          <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1}>
            {quantity.value}
            <Text
              variant={variant === 'figure' ? 'captionStrong' : 'secondaryStrong'}
              color="textSecondary"
              maxFontSizeMultiplier={1}
              style={styles.unit}
            >
              {quantity.unit && ` ${quantity.unit}`}
            </Text>
          </Text>
          <Text
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  dividedFigure: { borderLeftWidth: 1, borderLeftColor: colors.border },
  // A nested line height would replace the figure's on Android.
  unit: { lineHeight: undefined },
  label: { textAlign: 'center' },
}));
