import { screen } from '@testing-library/react-native';

import { TRACK_COLORS } from '@core/track/trackColors';
import english from '@i18n/locales/en.json';
import spanish from '@i18n/locales/es.json';
import { renderApp, renderTrackDetail } from '@test/screens/renderApp';
import {
  advanceTime,
  getLayerPaint,
  pressButton,
  runAction,
  selectRadio,
  selectTab,
} from '@test/screens/screenDriver';
import { RIDGE } from '@test/screens/screenTracks';
import { createSingleTrackGpx } from '@test/tracks/trackFiles';
import { flattenMessages } from '@test/translationMessages';
import { darkColors, lightColors } from '@ui/tokens';
import { getTrackTint } from '@ui/trackTint';

const SPANISH_TEXTS = new Set(Object.values(flattenMessages(spanish)));
const ENGLISH_ONLY_TEXTS = new Set(
  Object.values(flattenMessages(english)).filter((text) => !SPANISH_TEXTS.has(text)),
);

/** Checks for `expectedText`, and for English in the texts and labels of every mounted screen. */
function expectSpanishScreen(expectedText: string): void {
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  const texts = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(
    ({ props }) => [props.children, props.accessibilityLabel, props['aria-label']].flat(),
  );
  expect(texts.filter((text) => ENGLISH_ONLY_TEXTS.has(text))).toEqual([]);
}

test('acceptance check 10: language switches every screen and the FAQ at once', async () => {
  const app = await renderTrackDetail({ settings: { language: 'en' } });
  await pressButton('Follow on map');
  await app.moveTo(0, 100);
  await selectTab('Settings');

  await pressButton('Language');
  await selectRadio('Español');

  expectSpanishScreen(spanish.settings.language);
  await selectTab(spanish.tabs.map);
  expectSpanishScreen(spanish.follow.status.onTrack);
  await selectTab(spanish.tabs.library);
  expectSpanishScreen(spanish.badge.following);

  const trackPath = `/track/${app.trackIds[0]}`;
  const textsByPath = {
    [trackPath]: spanish.detail.follow,
    [`${trackPath}/explore`]: RIDGE.name,
    [`${trackPath}/itinerary`]: spanish.itinerary.title,
    [`${trackPath}/download`]: spanish.offline.estimatedSize,
    [`${trackPath}/share`]: spanish.share.title,
    '/import-url': spanish.import.url.hint,
    '/about': spanish.about.device.title,
    '/faq': spanish.faq.entries.gps.question,
  };
  for (const [path, text] of Object.entries(textsByPath)) {
    await app.navigateTo(path);
    expectSpanishScreen(text);
  }

  await pressButton(spanish.faq.entries.gps.question);
  expectSpanishScreen(spanish.faq.entries.gps.answer);

  const file = { name: 'col.gpx', content: createSingleTrackGpx('Col') };
  await runAction(() => app.files.deliverIncomingFiles([file]));
  await advanceTime();
  expectSpanishScreen(spanish.import.title_one);
});

test('acceptance check 11: dark mode and colour turn the UI dark and the line red', async () => {
  await renderApp({ tracks: [RIDGE], settings: { theme: 'light' } });
  const getHeading = () => screen.getByRole('heading', { name: 'Library' });
  expect(getHeading()).toHaveStyle({ color: lightColors.textPrimary });

  await selectTab('Settings');
  await selectRadio('Dark');
  await selectTab('Library');
  expect(getHeading()).toHaveStyle({ color: darkColors.textPrimary });

  await pressButton('Ridge');
  await selectRadio('Red');
  await pressButton('Follow on map');
  expect(getLayerPaint('senda-track-ahead')).toMatchObject({
    'line-color': getTrackTint(TRACK_COLORS.red, true),
  });
});
