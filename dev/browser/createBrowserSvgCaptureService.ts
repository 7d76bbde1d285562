import {
  AtkinsonHyperlegibleNext_400Regular,
  AtkinsonHyperlegibleNext_500Medium,
  AtkinsonHyperlegibleNext_700Bold,
  AtkinsonHyperlegibleNext_800ExtraBold,
} from '@expo-google-fonts/atkinson-hyperlegible-next';
import { Asset } from 'expo-asset';
import type Svg from 'react-native-svg';

import type { SvgCaptureService } from '@services/svgCaptureService';

const FONT_MODULES = {
  AtkinsonHyperlegibleNext_400Regular,
  AtkinsonHyperlegibleNext_500Medium,
  AtkinsonHyperlegibleNext_700Bold,
  AtkinsonHyperlegibleNext_800ExtraBold,
};
const SIMULATED_PIXEL_RATIO = 3;

async function fetchDataUri(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** An SVG that is drawn as an image cannot use the page's fonts, so it carries its own. */
async function createFontStyleElement(): Promise<SVGStyleElement> {
  const rules = await Promise.all(
    Object.entries(FONT_MODULES).map(async ([fontFamily, fontModule]) => {
      const dataUri = await fetchDataUri(Asset.fromModule(fontModule).uri);
      return `@font-face { font-family: ${fontFamily}; src: url(${dataUri}); }`;
    }),
  );
  const styleElement = document.createElementNS('http://www.w3.org/2000/svg', 'style');
  styleElement.textContent = rules.join('\n');
  return styleElement;
}

/** The web build of react-native-svg exposes the DOM element as `elementRef`. */
function cloneSvgElement(svg: Svg & { elementRef?: { current: SVGElement | null } }): SVGElement {
  const clone = svg.elementRef?.current?.cloneNode(true);
  if (!(clone instanceof SVGElement)) throw new Error('The svg argument is not mounted.');
  return clone;
}

export function createBrowserSvgCaptureService(): SvgCaptureService {
  return {
    getLayoutSize: (sizePx) => sizePx / SIMULATED_PIXEL_RATIO,
    async capturePng(svg, sizePx) {
      const element = cloneSvgElement(svg);
      element.removeAttribute('style');
      element.setAttribute('width', String(sizePx));
      element.setAttribute('height', String(sizePx));
      element.prepend(await createFontStyleElement());

      const image = new Image();
      const markup = new XMLSerializer().serializeToString(element);
      image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
      await image.decode();

      const canvas = document.createElement('canvas');
      canvas.width = sizePx;
      canvas.height = sizePx;
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      return canvas.toDataURL('image/png').split(',')[1]!;
    },
  };
}
