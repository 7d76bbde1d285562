import {
  createFile,
  createLongRideFile,
  createNoElevationFile,
  createOutAndBackFile,
  createSampleFile,
  createTrekFile,
} from '../trackFiles';
import { test } from './fixtures';

test('library', async ({ app, capture, simulation, trackName }) => {
  const { t, tap } = app;
  await app.getText(t('library.empty.title')).waitFor();
  await capture('library-empty');
  await tap(t('add.title'));
  await capture('library-add');
  await app.closeOverlay();

  await app.importFiles([
    createLongRideFile(),
    createNoElevationFile(),
    createOutAndBackFile(),
    createSampleFile(trackName),
    createTrekFile(),
    createFile('page.gpx', '<!doctype html><html></html>'),
  ]);
  await app.getControl(t('import.reviewNext')).waitFor();
  await capture('import-results');
  await tap(t('import.skipFiles', { count: 1 }));

  await simulation.setChoice('downloadPace', 'fast');
  await app.openTrack(trackName);
  await tap(t('offline.download'));
  await tap(t('offline.start.box'));
  await app.getText(t('offline.available')).waitFor();
  await tap(t('common.back'));
  await simulation.setChoice('downloadPace', 'slow');
  await app.openTrack('Khangjim and back');
  await tap(t('offline.download'));
  await tap(t('offline.start.box'));
  await tap(t('common.back'));
  await capture('library');

  await tap(t('library.sortBy'));
  await capture('library-sort');
  await app.closeOverlay();
  await tap(t('library.trackMenu', { name: trackName }));
  await capture('library-menu');
  await tap(t('common.rename'));
  await capture('library-rename');
  await app.getControl(t('rename.label'), 'textbox').fill(' ');
  await capture('library-rename-blank');
  await tap(t('common.cancel'));
  await tap(t('library.trackMenu', { name: trackName }));
  await tap(t('common.delete'));
  await capture('library-delete');
  await tap(t('common.cancel'));
  await app.getControl(t('library.searchLabel'), 'searchbox').fill('Everest');
  await capture('library-no-match');

  await simulation.setToggle('areReadsFailing', true);
  await simulation.restartApp();
  await app.getText(t('library.failed.title')).waitFor();
  await capture('library-failed');
});

test('damaged and missing tracks', async ({ app, capture, page, simulation }) => {
  const { t, tap } = app;
  await app.getText(t('library.empty.title')).waitFor();
  await simulation.storeDamagedTrack();
  await app.getControl(t('library.unreadable.remove')).waitFor();
  await capture('library-damaged');
  await tap(t('library.unreadable.remove'));
  await capture('library-damaged-remove');

  await page.goto('/track/unknown');
  await app.getText(t('detail.missing.title')).waitFor();
  await capture('detail-missing');
});

test('import', async ({ app, capture, simulation, trackName }) => {
  const { t, tap } = app;
  await tap(t('add.title'));
  await tap(t('add.url.title'));
  await capture('import-url');
  await app.getControl(t('import.url.label'), 'textbox').fill('ftp://example.org/track.gpx');
  await tap(t('import.url.submit'));
  await capture('import-url-invalid');
  await simulation.setToggle('isOffline', true);
  await app.getControl(t('import.url.label'), 'textbox').fill('https://example.org/track.gpx');
  await tap(t('import.url.submit'));
  await capture('import-url-offline');
  await simulation.setToggle('isOffline', false);
  await tap(t('common.close'));

  await simulation.receiveFiles([createSampleFile(trackName)]);
  await capture('import-preview');
  await simulation.setToggle('areWritesFailing', true);
  await tap(t('common.save'));
  await capture('import-save-failed');
  await simulation.setToggle('areWritesFailing', false);
  await tap(t('common.save'));
  await app.getText(t('toast.trackAdded')).waitFor();
  await app.waitForToastToHide();
  await tap(t('common.back'));

  await app.importFiles([createSampleFile(trackName)]);
  await capture('import-duplicate');
  await tap(t('common.close'));
  await app.importFiles([createFile('huts.gpx', '<gpx><wpt lat="45" lon="6"/></gpx>')]);
  await capture('import-failed');
  await tap(t('common.done'));
  await app.importFiles([createTrekFile()]);
  await capture('import-parts');
  await tap(t('import.preview.mode.parts'), 'radio');
  await capture('import-parts-separate');
  await tap(t('common.close'));

  await app.importFiles([createLongRideFile(190_000)]);
  await app.getControl(t('common.cancel')).waitFor();
  await capture('import-progress');
});

test('settings', async ({ app, capture, openSample, simulation, trackName }) => {
  const { t, tap } = app;
  await simulation.setChoice('downloadPace', 'fast');
  await openSample();
  await tap(t('offline.download'));
  await tap(t('offline.start.box'));
  await app.getText(t('offline.available')).waitFor();
  await tap(t('common.back'));

  await app.openTab('settings');
  await capture('settings');
  await tap(t('settings.language'));
  await capture('settings-language');
  await app.closeOverlay();
  await app.getControl(t('about.title')).scrollIntoViewIfNeeded();
  await capture('settings-storage');
  await tap(t('offline.delete.label', { name: trackName }));
  await capture('settings-delete-map');
  await tap(t('common.cancel'));
  await tap(t('faq.title'));
  await tap(t('faq.entries.offlineMaps.question'));
  await capture('faq');
  await tap(t('common.back'));
  await tap(t('about.title'));
  await capture('about');
});
