import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';

import { MAP_STYLE_IDS, type MapStyleId } from '@core/map/mapStyles';
import { useIsOnline, useServices } from '@features/app/appContext';
import { Icon, type IconName } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { useSelectionHaptic } from '@ui/haptics';
import { createStylesHook } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

/** Shown until a style's thumbnail has been fetched once. */
const STYLE_ICONS: Record<MapStyleId, IconName> = {
  outdoors: 'terrain',
  satellite: 'satellite-variant',
  streets: 'road-variant',
  dark: 'weather-night',
};

interface MapStylePickerProps {
  value: MapStyleId;
  onChange: (styleId: MapStyleId) => void;
  /** The style of a saved offline area, which gets a mark. */
  savedStyleId?: MapStyleId;
}

export function MapStylePicker({ value, onChange, savedStyleId }: MapStylePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = useSelectionHaptic();
  return (
    <View role="radiogroup" aria-label={t('map.style')} style={styles.row}>
      {MAP_STYLE_IDS.map((styleId) => (
        <Pressable
          key={styleId}
          role="radio"
          aria-checked={styleId === value}
          aria-label={t(`mapStyle.${styleId}`)}
          onPress={() => {
            playHaptic();
            onChange(styleId);
          }}
          style={({ pressed }) => [styles.option, pressed && styles.pressedOption]}
        >
          <View style={[styles.frame, styleId === value && styles.selectedFrame]}>
            <StyleThumbnail styleId={styleId} />
            {styleId === savedStyleId && (
              <View style={styles.savedMark}>
                <Icon name="download-circle" size={18} color="success" />
              </View>
            )}
          </View>
          <Text
            variant={styleId === value ? 'captionStrong' : 'caption'}
            color={styleId === value ? 'textPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {t(`mapStyle.${styleId}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

function StyleThumbnail({ styleId }: { styleId: MapStyleId }) {
  const styles = useStyles();
  const { maps } = useServices();
  const isOnline = useIsOnline();
  const [uri, setUri] = useState<string | null>(null);

  // Asks again when the connection returns.
  useEffect(() => {
    void maps.getStyleThumbnailUri(styleId).then(setUri);
  }, [isOnline, maps, styleId]);

  if (uri) return <Image source={{ uri }} style={styles.thumbnail} />;
  return (
    <View style={styles.thumbnail}>
      <Icon name={STYLE_ICONS[styleId]} size={28} color="textSecondary" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -spacing.xs },
  option: { flex: 1, gap: spacing.xs },
  pressedOption: { opacity: 0.7 },
  frame: { padding: 2, borderRadius: radii.lg, borderWidth: 2, borderColor: colors.surface },
  selectedFrame: { borderColor: colors.primary },
  thumbnail: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
  savedMark: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  label: { textAlign: 'center' },
}));
