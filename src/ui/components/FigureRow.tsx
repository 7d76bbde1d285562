import { View } from 'react-native';

import { joinQuantity, type Quantity } from '@core/format/formatter';

import { createStylesHook } from '../theme';
import { spacing } from '../tokens';
import { textVariants } from '../typography';
import { useLayoutSize } from '../useLayoutSize';
import { COMPACT_FONT_SCALE, Text } from './Text';

const DIGIT_WIDTH_EM = 0.66;
const UNIT_CHARACTER_WIDTH = 10;

interface Figure {
  label: string;
  quantity: Quantity;
}

type FigureVariant = 'figure' | 'largeFigure';

interface FigureRowProps {
  figures: Figure[];
  variant?: FigureVariant;
}

/** Figures side by side, each above its label. Four become two rows when they do not fit. */
export function FigureRow({ figures, variant = 'figure' }: FigureRowProps) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const fontSize = Math.min(
    textVariants[variant].fontSize,
    getFittingFontSize(figures, size?.width ?? Infinity),
  );
  const groups = figures.length === 4 ? [figures.slice(0, 2), figures.slice(2)] : [figures];
  return (
    <View onLayout={handleLayout} style={styles.row}>
      {groups.map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {group.map((figure) => (
            <FigureCell key={figure.label} {...figure} variant={variant} fontSize={fontSize} />
          ))}
        </View>
      ))}
    </View>
  );
}

function FigureCell({
  label,
  quantity,
  variant,
  fontSize,
}: Figure & { variant: FigureVariant; fontSize: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${joinQuantity(quantity)}`}
      style={styles.figure}
    >
      <Text variant={variant} numberOfLines={1} maxFontSizeMultiplier={1} style={{ fontSize }}>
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
  );
}

/** Returns the largest size for the values at which the row fits, so that they all shrink alike. */
function getFittingFontSize(figures: Figure[], width: number): number {
  const values = figures.map(({ quantity }) => quantity.value).join('');
  const units = figures.map(({ quantity }) => quantity.unit).join('');
  const separatorCount = values.replace(/\d/g, '').length;
  const valuesWidthEm = values.length * DIGIT_WIDTH_EM - separatorCount * (DIGIT_WIDTH_EM / 2);
  const fixedWidth = units.length * UNIT_CHARACTER_WIDTH + figures.length * spacing.lg;
  return Math.floor((width - fixedWidth) / valuesWidthEm);
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, overflow: 'hidden' },
  // The margin moves the first divider of each line out of the row.
  group: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', marginLeft: -1 },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  // A nested line height would replace the figure's on Android.
  unit: { lineHeight: undefined },
  label: { textAlign: 'center' },
}));
