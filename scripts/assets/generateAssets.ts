/** Regenerates assets/sounds and the PNG files of assets/images from assets/images/sources. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import playwrightConfig from '../../playwright.config';
import { createSounds } from './createSounds';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

interface RasterImage {
  name: string;
  source: string;
  widthPx: number;
  heightPx: number;
  /** The SVG's size as a fraction of the image's. The SVG is centred and may overflow its box. */
  contentScale: number;
}

/** Android masks an adaptive icon to the central 72 dp of its 108 dp. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

function describeSquare(
  name: string,
  source: string,
  sizePx: number,
  contentScale = 1,
): RasterImage {
  return { name, source, widthPx: sizePx, heightPx: sizePx, contentScale };
}

function describeDensities(source: string, widthDp: number, heightDp: number): RasterImage[] {
  return [1, 2, 3].map((density) => ({
    name: density === 1 ? source : `${source}@${density}x`,
    source,
    widthPx: widthDp * density,
    heightPx: heightDp * density,
    contentScale: 1,
  }));
}

const IMAGES = [
  describeSquare('icon', 'icon', 1024),
  describeSquare('adaptive-icon', 'icon', 1024, ADAPTIVE_ICON_SCALE),
  describeSquare('monochrome-icon', 'silhouette', 1024, 0.46),
  describeSquare('notification-icon', 'silhouette', 96),
  describeSquare('splash-light', 'splash-light', 1024),
  describeSquare('splash-dark', 'splash-dark', 1024),
  ...describeDensities('direction-arrow', 12, 12),
  ...describeDensities('mapbox-logo', 88, 23),
];

async function renderImage(page: Page, image: RasterImage): Promise<void> {
  const svg = readFileSync(`${ASSET_DIRECTORY}/images/sources/${image.source}.svg`, 'utf8');
  const size = `${image.contentScale * 100}%`;
  await page.setViewportSize({ width: image.widthPx, height: image.heightPx });
  await page.setContent(
    `<style>svg { position: fixed; inset: 0; margin: auto; width: ${size}; height: ${size}; overflow: visible }</style>${svg}`,
  );
  await page.screenshot({
    path: `${ASSET_DIRECTORY}/images/${image.name}.png`,
    omitBackground: true,
  });
}

async function generateAssets(): Promise<void> {
  for (const [fileName, wav] of Object.entries(createSounds())) {
    writeFileSync(`${ASSET_DIRECTORY}/sounds/${fileName}`, wav);
  }
  const browser = await chromium.launch({
    executablePath: playwrightConfig.use?.launchOptions?.executablePath,
  });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) await renderImage(page, image);
  } finally {
    await browser.close();
  }
}

void generateAssets();
