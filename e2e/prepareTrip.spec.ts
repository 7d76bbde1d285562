import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createAppDriver } from './appDriver';
import { test } from './support/fixtures';
import { createSampleFile, createTrekFile } from './trackFiles';

test('the stages of a trek are saved as separate tracks', async ({ phone, simulation }) => {
  const app = createAppDriver(phone, simulation);
  await app.importFiles([createTrekFile()]);
  await app.tap('Separately', 'radio');
  await app.tap('Day 2', 'checkbox');
  await app.tap('Save 2 tracks');

  await expect(phone.getByRole('button', { name: /^Options for Day/ })).toHaveCount(2);
});

test('a link opens as a track', async ({ page, phone, simulation }) => {
  const url = 'https://example.org/loop.gpx';
  const { buffer } = createSampleFile('Linked loop');
  await page.route(url, (route) =>
    route.fulfill({ body: buffer, headers: { 'access-control-allow-origin': '*' } }),
  );
  const app = createAppDriver(phone, simulation);

  await app.tap('Import');
  await app.tap('From URL');
  await app.getControl('Web address', 'textbox').fill(url);
  await app.tap('Import');

  await expect(phone.getByRole('heading', { name: 'Linked loop' })).toBeVisible();
});

test('a downloaded map draws after a restart in airplane mode', async ({ phone, simulation }) => {
  const app = createAppDriver(phone, simulation);
  await simulation.setChoice('downloadPace', 'fast');
  await app.tap('Try sample');
  await app.openTrack('Khangjim Loop');
  await app.tap('Download offline area');
  await app.tap('Streets', 'radio');
  await app.tap('Download');
  await expect(app.getText('Available offline')).toBeVisible();

  await app.tap('Full-screen map');
  await app.tap('Map style');
  await app.tap('Outdoors', 'radio');

  await simulation.setToggle('isOffline', true);
  await simulation.restartApp();
  await app.openTrack('Khangjim Loop');

  await expect(phone.getByTestId('map-view')).toHaveAttribute('data-style-id', 'streets');
});

test('the shared image is a PNG of 1080 by 1080 pixels', async ({ page, phone, simulation }) => {
  const app = createAppDriver(phone, simulation);
  await app.tap('Try sample');
  await app.openTrack('Khangjim Loop');
  await app.tap('Share image');
  await expect(app.getText(app.t('share.hint'))).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share')]);

  const png = await readFile(await download.path());
  // A PNG's header holds its width and height at these byte offsets.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1080]);
});
