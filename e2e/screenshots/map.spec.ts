import { createLongRideFile } from '../trackFiles';
import { test } from './fixtures';

/** Long enough for the simulation to report a position. */
const FIX_WAIT_MS = 3000;

test('following', async ({ app, capture, openSample, page, simulation }) => {
  const { t, tap } = app;
  await app.openTab('map');
  await capture('map-first-visit');
  await tap(t('common.continue'));
  await app.openTab('library');
  await openSample();
  await tap(t('common.back'));
  await app.openTab('map');
  await app.getControl(t('pickTrack.follow')).waitFor();
  await capture('map-pick-track');
  await tap(t('pickTrack.follow'));
  await capture('map-background-permission');

  await simulation.grantPermissions();
  await simulation.jumpToPercent(22);
  await simulation.setToggle('isWalking', true);
  await app.getText(/Khangjim$/).waitFor();
  await page.waitForTimeout(4 * FIX_WAIT_MS);
  await capture('map-following');
  await simulation.setToggle('isWalking', false);
  await app.getControl(t('position.title'), 'img').click({ force: true });
  await capture('map-coordinates');
  await app.closeOverlay();
  await tap(t('alerts.state.ready'));
  await capture('map-alerts');
  await app.closeOverlay();
  await tap(t('map.style'));
  await capture('map-styles');
  await app.closeOverlay();

  await simulation.jumpToPercent(56);
  await page.waitForTimeout(FIX_WAIT_MS);
  await app.getControl('Bridhim junction', 'img').click({ force: true });
  await capture('map-point');
  await tap(t('common.close'));
  await simulation.leaveTrack(140);
  await app.getControl(t('alert.mute')).waitFor();
  await capture('map-off-track');
  await app.openTab('library');
  await capture('library-off-track');
  await app.openTab('map');
  await tap(t('alert.mute'));
  await capture('map-muted');
  await simulation.returnToTrack();
  await tap(t('follow.stop'));
  await capture('map-stop');
  await tap(t('common.cancel'));

  for (const percent of [70, 85, 97, 100]) {
    await simulation.jumpToPercent(percent);
    await page.waitForTimeout(FIX_WAIT_MS);
  }
  await app.getText(t('follow.arrived')).waitFor();
  await capture('map-arrived');
});

test('location and map problems', async ({ app, capture, openSample, simulation }) => {
  const { t, tap } = app;
  const captureProblem = async (name: string, text: string) => {
    await app.getText(text).waitFor();
    await capture(name);
  };
  await simulation.setChoice('foregroundLocation', 'denied');
  await simulation.setToggle('isFarAway', true);
  await openSample();
  await tap(t('detail.follow'));
  await captureProblem('map-location-denied', t('problem.locationDenied.title'));
  await simulation.grantPermissions();
  await captureProblem('map-approaching', t('follow.approach.detail'));
  await simulation.setToggle('isFarAway', false);

  await simulation.setChoice('backgroundLocation', 'denied');
  await captureProblem('map-background-denied', t('problem.backgroundDenied.title'));
  await simulation.setChoice('notifications', 'denied');
  await tap(t('alerts.state.limited'));
  await capture('map-alerts-limited');
  await app.closeOverlay();
  await simulation.grantPermissions();
  await simulation.setToggle('isLocationApproximate', true);
  await captureProblem('map-approximate', t('problem.approximate.title'));
  await simulation.setToggle('isLocationApproximate', false);
  await simulation.setToggle('areLocationServicesOff', true);
  await captureProblem('map-services-off', t('problem.servicesOff.title'));
  await simulation.setToggle('areLocationServicesOff', false);
  await simulation.setChoice('gpsSignal', 'weak');
  await captureProblem('map-gps-weak', t('problem.gpsWeak.title'));
  await simulation.setChoice('gpsSignal', 'lost');
  await captureProblem('map-gps-lost', t('problem.gpsLost.title'));

  await simulation.setToggle('isOffline', true);
  await simulation.restartApp();
  await app.openTab('map');
  await captureProblem('map-offline-waiting', t('map.notice.offlineUnsaved'));
  await simulation.setChoice('gpsSignal', 'good');
  await simulation.setToggle('isTokenMissing', true);
  await simulation.restartApp();
  await app.openTab('map');
  await captureProblem('map-no-token', t('map.notice.noToken'));
});

test('a long ride', async ({ app, capture, simulation }) => {
  const { t, tap } = app;
  await simulation.grantPermissions();
  await app.importFiles([createLongRideFile()]);
  await app.getText(t('toast.trackAdded')).waitFor();
  await app.waitForToastToHide();
  await app.openTrack('Long ride south');
  await tap(t('profile.cycling'), 'radio');
  await tap(t('detail.follow'));
  await simulation.jumpToPercent(1);
  const showChartButton = app.getControl(t('follow.showChart'));
  await app.getControl(t('follow.stop')).waitFor();
  if (await showChartButton.isVisible()) await showChartButton.click();
  await tap(t('follow.upcoming', { distance: '15 km' }));
  await capture('map-upcoming');
  await simulation.setChoice('speedKmh', 100);
  await simulation.setToggle('isWalkingBackwards', true);
  await simulation.setToggle('isWalking', true);
  await app.getText(t('follow.reverseOffer')).waitFor();
  await capture('map-reverse-offer');
});
