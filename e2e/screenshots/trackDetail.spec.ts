import { createLongRideFile, createNoElevationFile } from '../trackFiles';
import { test } from './fixtures';

test('track detail and sharing', async ({ app, capture, openSample, simulation }) => {
  const { t, tap } = app;
  await openSample();
  await capture('detail');
  await app.dragChart(0.2, 0.35);
  await capture('detail-cursor');
  await app.getControl(t('common.delete')).scrollIntoViewIfNeeded();
  await capture('detail-bottom');
  await tap(t('detail.fullScreenMap'));
  await capture('detail-explore');
  await tap(t('common.back'));

  await tap(t('share.title'));
  await app.getText(t('share.hint')).waitFor();
  await capture('share');
  await tap(t('common.close'));
  await simulation.setToggle('isOffline', true);
  await tap(t('share.title'));
  await app.getText(t('share.hint')).waitFor();
  await capture('share-offline');
});

test('offline download', async ({ app, capture, openSample, simulation }) => {
  const { t, tap } = app;
  const captureCard = async (name: string, text: string) => {
    await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(name);
  };
  await simulation.setChoice('downloadPace', 'slow');
  await openSample();
  await tap(t('offline.download'));
  await capture('download');
  await tap(t('offline.start.box'));
  await captureCard('download-running', t('offline.keepOpenHint'));
  await simulation.setToggle('isOffline', true);
  await captureCard('download-paused', t('offline.pausedHint'));
  await simulation.setToggle('isOffline', false);
  await simulation.setChoice('downloadFailure', 'unauthorized');
  await captureCard('download-failed', t('offline.failedTitle'));
  await simulation.setChoice('downloadFailure', 'none');
  await simulation.setChoice('downloadPace', 'fast');
  await tap(t('common.retry'));
  await captureCard('download-complete', t('offline.available'));
  await tap(t('profile.cycling'), 'radio');
  await captureCard('download-outdated', t('offline.update'));
});

test('long and incomplete tracks', async ({ app, capture }) => {
  const { t, tap } = app;
  await app.importFiles([createNoElevationFile(), createLongRideFile()]);
  await tap(t('common.done'));
  await app.openTrack('Bridhim descent');
  await capture('detail-no-elevation');
  await tap(t('common.back'));

  await app.openTrack('Long ride south');
  await tap(t('offline.download'));
  await capture('download-refused');
  await tap(t('common.cancel'));
  await tap(t('profile.cycling'), 'radio');
  await tap(t('offline.download'));
  await capture('download-corridor');
  await tap(t('common.cancel'));
  await capture('detail-long');
  await tap(t('itinerary.showAll', { total: '' }).replace(')', ''));
  await capture('detail-itinerary');
});
