import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { TrackSummary } from '@core/track/track';
import { TRACK_COLORS, type TrackColorName } from '@core/track/trackColors';
import { useStores } from '@features/app/appContext';
import { useProfileChoices } from '@features/common/useProfileChoices';
import { Section } from '@ui/components/Card';
import { Icon } from '@ui/components/Icon';
import { SegmentedControl } from '@ui/components/SegmentedControl';
import { useSelectionHaptic } from '@ui/haptics';
import { useColors, useIsDarkTheme } from '@ui/theme';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@ui/tokens';
import { getTrackTint } from '@ui/trackTint';

const COLOR_NAMES = Object.keys(TRACK_COLORS) as TrackColorName[];
/** On a narrow screen the picker wraps between these, and never leaves one colour alone. */
const COLOR_GROUPS = [COLOR_NAMES.slice(0, 4), COLOR_NAMES.slice(4)];

export function AppearanceSection({ summary }: { summary: TrackSummary }) {
  const { t } = useTranslation();
  const { updateTrack } = useStores().library.getState();
  return (
    <Section title={t('detail.appearance')}>
      <View style={styles.content}>
        <View role="radiogroup" aria-label={t('detail.color')} style={styles.swatches}>
          {COLOR_GROUPS.map((colorNames) => (
            <View key={colorNames[0]} style={styles.swatchGroup}>
              {colorNames.map((colorName) => (
                <ColorSwatch
                  key={colorName}
                  colorName={colorName}
                  isSelected={summary.color === TRACK_COLORS[colorName]}
                  onSelect={() => updateTrack(summary.id, { color: TRACK_COLORS[colorName] })}
                />
              ))}
            </View>
          ))}
        </View>
        <SegmentedControl
          label={t('detail.profile')}
          choices={useProfileChoices()}
          value={summary.profile}
          onChange={(profile) => updateTrack(summary.id, { profile })}
        />
      </View>
    </Section>
  );
}

interface ColorSwatchProps {
  colorName: TrackColorName;
  isSelected: boolean;
  onSelect: () => void;
}

function ColorSwatch({ colorName, isSelected, onSelect }: ColorSwatchProps) {
  const { t } = useTranslation();
  const { surface } = useColors();
  const playHaptic = useSelectionHaptic();
  const tint = getTrackTint(TRACK_COLORS[colorName], useIsDarkTheme());
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`color.${colorName}`)}
      onPress={() => {
        playHaptic();
        onSelect();
      }}
      style={({ pressed }) => [
        styles.swatch,
        { borderColor: isSelected || pressed ? tint : surface },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: tint }]}>
        {isSelected && <Icon name="check" size={20} color="onPrimary" />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md, gap: spacing.md },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  swatchGroup: { flexDirection: 'row' },
  swatch: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.full,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
