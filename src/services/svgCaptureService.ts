import type Svg from 'react-native-svg';

export interface SvgCaptureService {
  /** Returns the width and height in dp to give an `Svg` that is captured at `sizePx`. */
  getLayoutSize(sizePx: number): number;
  /** Resolves to a square base64 PNG of exactly `sizePx`. Rejects on failure or timeout. */
  capturePng(svg: Svg, sizePx: number): Promise<string>;
}
