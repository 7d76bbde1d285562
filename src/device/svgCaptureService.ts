import { PixelRatio, Platform } from 'react-native';

import type { SvgCaptureService } from '@services/svgCaptureService';

/** Neither platform calls back for a view that was never drawn. */
const CAPTURE_TIMEOUT_MS = 10_000;

function getLayoutSize(sizePx: number): number {
  return sizePx / PixelRatio.get();
}

/** `toDataURL` takes pixels on Android. On iOS it takes whole points and renders at screen scale. */
function getCaptureSize(sizePx: number): number {
  const size = Platform.OS === 'ios' ? getLayoutSize(sizePx) : sizePx;
  if (!Number.isInteger(size)) {
    throw new RangeError(`sizePx ${sizePx} is not a multiple of pixel ratio ${PixelRatio.get()}`);
  }
  return size;
}

export function createSvgCaptureService(): SvgCaptureService {
  return {
    getLayoutSize,

    async capturePng(svg, sizePx) {
      const size = getCaptureSize(sizePx);
      // iOS fires an Image's `onLoad` just before it assigns the bitmap.
      await new Promise(requestAnimationFrame);
      return new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`toDataURL did not call back within ${CAPTURE_TIMEOUT_MS} ms`)),
          CAPTURE_TIMEOUT_MS,
        );
        svg.toDataURL(
          (base64) => {
            clearTimeout(timer);
            if (base64) resolve(base64);
            else reject(new Error('toDataURL returned no image data'));
          },
          { width: size, height: size },
        );
      });
    },
  };
}
