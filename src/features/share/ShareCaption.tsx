import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text, TSpan } from 'react-native-svg';

import { buildElevationChart } from '@core/chart/elevationChart';
import type { Quantity } from '@core/format/formatter';
import { getTravelFigures } from '@core/track/travelFigures';
import { wrapTitle } from '@core/format/wrapTitle';
import { useFormatter } from '@features/app/appContext';
import type { OpenTrackProps } from '@features/common/TrackRoute';
import { lightColors } from '@ui/tokens';
import { getTrackTint } from '@ui/trackTint';
import { fontFamilies } from '@ui/typography';

// All lengths are pixels of the image. The card ends above Mapbox's logo and attribution.
const CARD = { left: 40, width: 1000, bottom: 996, padding: 44 };
const FIGURES_HEIGHT = 150;
const TITLE_WIDTH = 790;
const CHART_SIZE = { width: 340, height: 104 };

export function ShareCaption({ summary, track }: OpenTrackProps) {
  const { t } = useTranslation();
  const { getDistanceQuantity, getElevationQuantity } = useFormatter();
  const { lines, fontSize } = wrapTitle(summary.name, TITLE_WIDTH);
  const lineHeight = fontSize * 1.2;
  const cardHeight = CARD.padding + lines.length * lineHeight + FIGURES_HEIGHT;
  const innerWidth = CARD.width - 2 * CARD.padding;
  const tint = getTrackTint(summary.color, true);
  const chart = useMemo(
    () =>
      track.hasElevation
        ? buildElevationChart(track, { fromM: 0, toM: track.distanceM }, CHART_SIZE)
        : null,
    [track],
  );

  return (
    <G transform={`translate(${CARD.left + CARD.padding} ${CARD.bottom - cardHeight})`}>
      <Rect
        x={-CARD.padding}
        width={CARD.width}
        height={cardHeight}
        rx={36}
        fill={lightColors.mapControl}
      />
      {lines.map((line, index) => (
        <Text
          key={index}
          y={24 + (index + 1) * lineHeight}
          fontFamily={fontFamilies.extraBold}
          fontSize={fontSize}
          fill={lightColors.onMapControl}
        >
          {line}
        </Text>
      ))}
      <Text
        x={innerWidth}
        y={20 + lineHeight}
        textAnchor="end"
        fontFamily={fontFamilies.bold}
        fontSize={24}
        fill={lightColors.onMapControlSecondary}
      >
        SENDA
      </Text>
      <G transform={`translate(0 ${cardHeight - FIGURES_HEIGHT})`}>
        <CaptionFigure
          x={0}
          label={t('figure.distance')}
          quantity={getDistanceQuantity(summary.distanceM)}
        />
        <CaptionFigure
          x={270}
          label={t('figure.gain')}
          quantity={getElevationQuantity(getTravelFigures(summary).gainM)}
        />
        {chart && (
          <G transform={`translate(${innerWidth - CHART_SIZE.width} 8)`}>
            <Path
              d={chart.bands.map((band) => band.areaPath).join('')}
              fill={tint}
              fillOpacity={0.28}
            />
            <Path
              d={chart.linePath}
              fill="none"
              stroke={tint}
              strokeWidth={4}
              strokeLinejoin="round"
            />
          </G>
        )}
      </G>
    </G>
  );
}

function CaptionFigure({ x, label, quantity }: { x: number; label: string; quantity: Quantity }) {
  return (
    <>
      <Text
        x={x}
        y={68}
        fontFamily={fontFamilies.bold}
        fontSize={64}
        fill={lightColors.onMapControl}
      >
        {quantity.value}
        <TSpan dx={6} fontSize={30} fill={lightColors.onMapControlSecondary}>
          {quantity.unit}
        </TSpan>
      </Text>
      <Text
        x={x}
        y={112}
        fontFamily={fontFamilies.bold}
        fontSize={24}
        fill={lightColors.onMapControlSecondary}
      >
        {label.toUpperCase()}
      </Text>
    </>
  );
}
