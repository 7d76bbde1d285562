import type { SvgCaptureService } from '@services/svgCaptureService';

/** A 1 × 1 PNG. */
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';
const PIXEL_RATIO = 3;

export interface FakeSvgCaptureService extends SvgCaptureService {
  /** The `sizePx` of each successful capture. */
  readonly capturedSizesPx: number[];
  setCaptureFailing(isFailing: boolean): void;
}

export function createFakeSvgCaptureService(): FakeSvgCaptureService {
  const capturedSizesPx: number[] = [];
  let isCaptureFailing = false;
  return {
    capturedSizesPx,
    getLayoutSize: (sizePx) => sizePx / PIXEL_RATIO,
    async capturePng(_svg, sizePx) {
      if (isCaptureFailing) throw new Error(`Simulated capture failure at sizePx=${sizePx}.`);
      capturedSizesPx.push(sizePx);
      return PNG_BASE64;
    },
    setCaptureFailing(isFailing) {
      isCaptureFailing = isFailing;
    },
  };
}
