import { test as baseTest, expect, type Locator } from '@playwright/test';

import { createSimulationDriver, type SimulationDriver } from './simulationDriver';

interface Fixtures {
  /** The phone frame, with the app opened at `startPath`. */
  phone: Locator;
  simulation: SimulationDriver;
  /** Option. For example `/?width=320&fontScale=1.3`. */
  startPath: string;
  /**
   * Console warnings and errors, page errors and requests to other hosts. The test fails unless
   * it ends empty. A request that the test answers with `page.route` is not recorded.
   */
  pageFailures: string[];
}

/** Software WebGL logs this about its own speed. */
const GL_PERFORMANCE_PATTERN = /GL Driver Message \(OpenGL, Performance/;

export const test = baseTest.extend<Fixtures>({
  startPath: ['/', { option: true }],

  pageFailures: [
    async ({ context, baseURL }, provideFixture) => {
      const failures: string[] = [];
      context.on('weberror', (webError) => failures.push(`page error: ${webError.error().stack}`));
      context.on('console', (message) => {
        const isFailure = message.type() === 'warning' || message.type() === 'error';
        if (isFailure && !GL_PERFORMANCE_PATTERN.test(message.text())) {
          failures.push(`console ${message.type()}: ${message.text()}`);
        }
      });
      await context.route(
        (url) => url.origin !== new URL(baseURL!).origin,
        (route) => {
          failures.push(`external request: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provideFixture(failures);
      expect(failures).toEqual([]);
    },
    { auto: true },
  ],

  phone: [
    async ({ page, startPath }, provideFixture) => {
      await page.goto(startPath);
      await provideFixture(page.getByTestId('phone-frame'));
    },
    { auto: true },
  ],

  simulation: ({ page }, provideFixture) => provideFixture(createSimulationDriver(page)),
});
