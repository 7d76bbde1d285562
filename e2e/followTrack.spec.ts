import { expect } from '@playwright/test';

import { createAppDriver } from './appDriver';
import { test } from './support/fixtures';

test('a new user follows the sample, is warned off track, and returns', async ({
  phone,
  simulation,
}) => {
  const app = createAppDriver(phone, simulation);
  await app.tap('Try sample');
  await app.openTrack('Khangjim Loop');
  await app.tap('Follow on map');
  for (const explanation of [
    'See where you are',
    'Get alerts in your pocket',
    'Allow notifications',
  ]) {
    await expect(app.getText(explanation)).toBeVisible();
    await app.tap('Continue');
  }
  await expect(app.getText('On track')).toBeVisible();

  await simulation.leaveTrack(120);
  await expect(phone.getByRole('alert')).toContainText('Off track');
  await expect(simulation.vibrationCount).not.toHaveText('0');
  await expect(simulation.beepCount).not.toHaveText('0');

  await simulation.returnToTrack();
  await expect(phone.getByRole('alert')).toBeHidden();
});

test('a follow resumed after a restart alerts from the background', async ({
  phone,
  simulation,
}) => {
  const app = createAppDriver(phone, simulation);
  await simulation.grantPermissions();
  await app.tap('Try sample');
  await app.openTrack('Khangjim Loop');
  await app.tap('Follow on map');
  await expect(app.getText('On track')).toBeVisible();
  await simulation.restartApp();
  await expect(app.getText('On track')).toBeVisible();

  await simulation.setAppInBackground(true);
  await simulation.leaveTrack(120);

  await expect(simulation.notifications).toContainText('Off track');
});
