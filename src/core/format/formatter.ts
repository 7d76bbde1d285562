import type { Language, UnitSystem } from '@core/settings/settings';

/** A formatted number and its unit, kept apart so that screens can size them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

export interface FormatterOptions {
  language: Language;
  units: UnitSystem;
  /** The phone's BCP 47 tags. One in the chosen language supplies the regional conventions. */
  localeTags: string[];
  uses24HourClock: boolean;
}

export type Formatter = ReturnType<typeof createFormatter>;

export const MISSING_VALUE = '—';
const BYTES_PER_MEGABYTE = 1_000_000;

const NO_BREAK_SPACE = '\u00A0';

const UNIT_SCALES = {
  metric: { short: 'm', shortM: 1, long: 'km', longM: 1000, longFromM: 1000, speed: 'km/h' },
  imperial: {
    short: 'ft',
    shortM: 0.3048,
    long: 'mi',
    longM: 1609.344,
    longFromM: 304.8,
    speed: 'mph',
  },
};

export function joinQuantity({ value, unit }: Quantity): string {
  return unit === '' ? value : `${value}${NO_BREAK_SPACE}${unit}`;
}

export function createFormatter(options: FormatterOptions) {
  const { language, units, localeTags, uses24HourClock } = options;
  const locale = localeTags.find((localeTag) => localeTag.split('-')[0] === language) ?? language;
  const scale = UNIT_SCALES[units];
  const numberFormats = [0, 1].map(
    (digitCount) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );
  const dayFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  function formatNumber(value: number, digitCount: 0 | 1 = 0): string {
    // Adding 0 turns -0 into 0. The bundled font lacks the narrow space that groups French digits.
    const roundedValue = Number(value.toFixed(digitCount)) + 0;
    return numberFormats[digitCount]!.format(roundedValue).replace(/\u202F/g, NO_BREAK_SPACE);
  }

  /** Shows one decimal, or none when it would be zero. */
  function formatShortNumber(value: number): string {
    return formatNumber(value, Math.round(value * 10) % 10 === 0 ? 0 : 1);
  }

  function formatPercent(percent: number): string {
    return `${formatNumber(percent)}${language === 'en' ? '' : NO_BREAK_SPACE}%`;
  }

  /** Leaves out the year when it is the current one. */
  function formatDate(isoDate: string): string {
    const date = new Date(isoDate);
    return (date.getFullYear() === new Date().getFullYear() ? dayFormat : dateFormat).format(date);
  }

  function getElevationQuantity(elevationM: number | null): Quantity {
    if (elevationM === null) return { value: MISSING_VALUE, unit: '' };
    return { value: formatNumber(elevationM / scale.shortM), unit: scale.short };
  }

  function getDistanceQuantity(distanceM: number): Quantity {
    const shortValue = distanceM / scale.shortM;
    const step = shortValue < 100 ? 1 : 10;
    const roundedShortValue = Math.round(shortValue / step) * step;
    if (roundedShortValue * scale.shortM < scale.longFromM) {
      return { value: formatNumber(roundedShortValue), unit: scale.short };
    }
    const longValue = distanceM / scale.longM;
    return { value: formatNumber(longValue, longValue < 99.95 ? 1 : 0), unit: scale.long };
  }

  function getSpeedQuantity(speedMps: number | null): Quantity {
    if (speedMps === null) return { value: MISSING_VALUE, unit: '' };
    return { value: formatNumber((speedMps * 3600) / scale.longM, 1), unit: scale.speed };
  }

  function getDurationQuantity(durationS: number): Quantity {
    const { hours, minutes } = splitDuration(durationS);
    if (hours === 0) return { value: String(minutes), unit: 'min' };
    if (hours >= 100) return { value: formatNumber(hours), unit: 'h' };
    return { value: `${hours}:${String(minutes).padStart(2, '0')}`, unit: 'h' };
  }

  function formatDuration(durationS: number): string {
    const { hours, minutes } = splitDuration(durationS);
    if (hours === 0) return `${minutes}${NO_BREAK_SPACE}min`;
    const parts = [formatNumber(hours), 'h'];
    if (minutes > 0) parts.push(String(minutes).padStart(2, '0'));
    return parts.join(NO_BREAK_SPACE);
  }

  function formatFileSize(byteCount: number): string {
    const megabytes = byteCount / BYTES_PER_MEGABYTE;
    const byteSymbol = language === 'fr' ? 'o' : 'B';
    return megabytes < 999.5
      ? joinQuantity({ value: formatNumber(Math.ceil(megabytes)), unit: `M${byteSymbol}` })
      : joinQuantity({ value: formatNumber(megabytes / 1000, 1), unit: `G${byteSymbol}` });
  }

  return {
    /** The display units and their lengths in metres, for chart axes and the scale bar. */
    scale,
    locale,
    formatNumber,
    formatShortNumber,
    formatDate,
    getElevationQuantity,
    getDistanceQuantity,
    getSpeedQuantity,
    getDurationQuantity,
    formatDuration,
    formatFileSize,
    formatElevation: (elevationM: number | null) => joinQuantity(getElevationQuantity(elevationM)),
    formatDistance: (distanceM: number) => joinQuantity(getDistanceQuantity(distanceM)),
    formatPercent,
    /** Rounds down, so that only a finished job reads 100%. */
    formatProgress: (fraction: number) => formatPercent(Math.floor(fraction * 100)),

    formatTime: (timeMs: number) =>
      timeFormat.format(new Date(timeMs)).replace(/\u202F/g, NO_BREAK_SPACE),
  };
}

function splitDuration(durationS: number): { hours: number; minutes: number } {
  const totalMinutes = Math.round(durationS / 60);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}
