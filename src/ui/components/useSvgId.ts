import { useId } from 'react';

/** Returns a unique id that is valid inside an SVG `url(#…)` reference. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
