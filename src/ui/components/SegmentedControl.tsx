import { View } from 'react-native';

import { useSelectionHaptic } from '../haptics';
import { createStylesHook } from '../theme';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../tokens';
import { Icon, type IconName } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const playHaptic = useSelectionHaptic();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.choices.map(({ value, label, icon }) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => {
              playHaptic();
              props.onChange(value);
            }}
            style={styles.segment}
            contentStyle={[styles.content, isSelected && styles.selectedContent]}
          >
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text
              variant="secondaryStrong"
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
  segment: { flexGrow: 1, borderRadius: radii.full, padding: spacing.xs },
  content: {
    minHeight: TOUCH_TARGET_SIZE - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  selectedContent: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 2px #11181833' },
}));
