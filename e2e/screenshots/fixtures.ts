import type { Language } from '@core/settings/settings';

import { createAppDriver, type AppDriver } from '../appDriver';
import { test as baseTest } from '../support/fixtures';
import { createSampleFile } from '../trackFiles';

export interface ScreenshotOptions {
  language: Language;
  trackName: string;
  startPath: string;
}

interface ScreenshotFixtures {
  app: AppDriver;
  /** Saves the phone frame as `screenshots/<project>/<name>.png`. */
  capture: (name: string) => Promise<void>;
  /** Imports the sample hike under `trackName` and opens it. */
  openSample: () => Promise<void>;
}

/** Longer than the app's transitions and camera moves. */
const SETTLE_MS = 700;

export const test = baseTest.extend<Omit<ScreenshotOptions, 'startPath'> & ScreenshotFixtures>({
  language: ['en', { option: true }],
  trackName: ['Khangjim Loop', { option: true }],

  app: ({ phone, simulation, language }, provideFixture) =>
    provideFixture(createAppDriver(phone, simulation, language)),

  capture: ({ page, phone, simulation }, provideFixture, { project }) =>
    provideFixture(async (name) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      const mapCount = await phone.getByTestId('map-view').filter({ visible: true }).count();
      if (mapCount > 0) await simulation.waitForMaps();
      await phone.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    }),

  openSample: ({ app, simulation, trackName }, provideFixture) =>
    provideFixture(async () => {
      await app.importFiles([createSampleFile(trackName)]);
      await app.getText(app.t('toast.trackAdded')).waitFor();
      await app.waitForToastToHide();
      await app.openTrack(trackName);
      await simulation.waitForMaps();
    }),
});
