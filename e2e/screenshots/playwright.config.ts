import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { ScreenshotOptions } from './fixtures';

/** The longest name that a track can have. */
const LONG_NAME =
  'Grande boucle de Khangjim par les balcons de Bridhim et les gorges de Bhote Kosi';

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: { ...baseConfig.use, deviceScaleFactor: 1.5 },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'french-320',
      use: {
        locale: 'fr-FR',
        language: 'fr',
        trackName: LONG_NAME,
        startPath: '/?width=320&height=640',
      },
    },
    {
      name: 'spanish-large-text',
      use: { locale: 'es-ES', language: 'es', startPath: '/?width=320&height=640&fontScale=1.3' },
    },
  ],
});
