import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';

import { getMetresPerPixel } from '@core/map/camera';
import { getScaleBarLength } from '@core/map/scaleBar';
import { useFormatter } from '@features/app/appContext';
import type { MapViewport } from '@services/mapView';
import { Badge, type BadgeProps } from '@ui/components/Badge';
import { Sheet } from '@ui/components/Sheet';
import { Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

import mapboxLogo from '../../../../assets/images/mapbox-logo.png';
import { MapCreditRows } from './MapCreditRows';
import type { MapStyleNotice } from './useMapStyle';

/** What the scale bar adds above the attribution on an interactive map. */
export const SCALE_BAR_HEIGHT = 28;
const SCALE_BAR_MAX_WIDTH = 84;
const HIT_SLOP = 14;

const NOTICE_STYLES: Record<MapStyleNotice, Omit<BadgeProps, 'label'>> = {
  noToken: { icon: 'map-marker-off-outline', tone: 'warning' },
  unavailable: { icon: 'refresh', tone: 'warning' },
  offlineSaved: { icon: 'cloud-off-outline', tone: 'success' },
  offlineUnsaved: { icon: 'cloud-off-outline', tone: 'warning' },
};

interface MapFooterProps {
  bottomInset: number;
  hasBaseMap: boolean;
  notice: MapStyleNotice | null;
  onRetry: () => void;
  scaleViewport: MapViewport | null;
}

export function MapFooter({
  bottomInset,
  hasBaseMap,
  notice,
  onRetry,
  scaleViewport,
}: MapFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badge = notice && <Badge {...NOTICE_STYLES[notice]} label={t(`map.notice.${notice}`)} />;
  return (
    <View style={[styles.footer, { bottom: bottomInset + spacing.xs }]}>
      {notice === 'unavailable' ? (
        <Pressable role="button" hitSlop={HIT_SLOP} onPress={onRetry} style={styles.notice}>
          {badge}
        </Pressable>
      ) : (
        <View style={styles.notice}>{badge}</View>
      )}
      {scaleViewport && <ScaleBar viewport={scaleViewport} />}
      {hasBaseMap && <Attribution />}
    </View>
  );
}

function Attribution() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Image source={mapboxLogo} aria-label="Mapbox" style={styles.logo} />
      <Pressable
        role="button"
        aria-label={t('map.credits.title')}
        hitSlop={HIT_SLOP}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      >
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          © Mapbox © OpenStreetMap
        </Text>
      </Pressable>
      {isSheetOpen && (
        <Sheet title={t('map.credits.title')} onClose={() => setIsSheetOpen(false)}>
          <MapCreditRows />
        </Sheet>
      )}
    </View>
  );
}

function ScaleBar({ viewport }: { viewport: MapViewport }) {
  const styles = useStyles();
  const { scale, formatShortNumber } = useFormatter();
  const metresPerPixel = getMetresPerPixel(viewport.center.lat, viewport.zoom);
  const { value, unit, pixelCount } = getScaleBarLength(metresPerPixel, SCALE_BAR_MAX_WIDTH, scale);
  return (
    <View aria-hidden style={[styles.chip, styles.scale]}>
      <Text variant="caption" allowFontScaling={false}>
        {formatShortNumber(value)} {unit}
      </Text>
      <View style={[styles.scaleLine, { width: pixelCount }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: 2,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  notice: { alignSelf: 'flex-start', maxWidth: '100%' },
  logo: { width: 88, height: 23 },
  chip: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    opacity: 0.88,
  },
  scale: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingBottom: spacing.xs,
    pointerEvents: 'none',
  },
  scaleLine: {
    height: 5,
    marginTop: -3,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textPrimary,
  },
}));
