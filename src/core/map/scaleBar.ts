interface LengthUnits {
  short: string;
  shortM: number;
  long: string;
  longM: number;
}

export interface ScaleBarLength {
  value: number;
  unit: string;
  pixelCount: number;
}

/** Returns the longest round length (1, 2 or 5 times a power of ten) within `maxPixelCount`. */
export function getScaleBarLength(
  metresPerPixel: number,
  maxPixelCount: number,
  units: LengthUnits,
): ScaleBarLength {
  const maxLengthM = metresPerPixel * maxPixelCount;
  const [unit, unitM] =
    maxLengthM >= units.longM ? [units.long, units.longM] : [units.short, units.shortM];
  const maxValue = maxLengthM / unitM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { value, unit, pixelCount: (value * unitM) / metresPerPixel };
}
