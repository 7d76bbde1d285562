import { curveCatmullRomClosed, line } from 'd3-shape';

const VERTEX_COUNT = 20;

interface ContourOptions {
  centerX: number;
  centerY: number;
  ringCount: number;
  ringSpacing: number;
  /** Ratio of each ring's width to its height. */
  aspectRatio: number;
}

const drawClosedCurve = line().curve(curveCatmullRomClosed).digits(1);

/** Returns SVG path data for nested, irregular rings that look like a summit's contour lines. */
export function buildContourPath(options: ContourOptions): string {
  const { centerX, centerY, ringCount, ringSpacing, aspectRatio } = options;
  return Array.from({ length: ringCount }, (_, ringIndex) => {
    const vertices = Array.from({ length: VERTEX_COUNT }, (_, vertexIndex): [number, number] => {
      const angle = (vertexIndex / VERTEX_COUNT) * 2 * Math.PI;
      const distortion =
        0.1 * Math.sin(3 * angle + ringIndex * 0.22) + 0.05 * Math.cos(5 * angle - ringIndex * 0.3);
      const radius = (ringIndex + 1) * ringSpacing * (1 + distortion);
      return [centerX + aspectRatio * radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
    });
    return drawClosedCurve(vertices);
  }).join('');
}
