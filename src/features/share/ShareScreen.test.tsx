import { screen } from '@testing-library/react-native';
import { Image, Text } from 'react-native-svg';

import { renderTrackDetail, type TestApp } from '@test/screens/renderApp';
import { advanceTime, doublePressButton, pressButton, runAction } from '@test/screens/screenDriver';

let app: TestApp;

beforeEach(async () => {
  app = await renderTrackDetail();
});

async function openLoadedPreview(): Promise<void> {
  await pressButton('Share image');
  await runAction(() => screen.UNSAFE_getByType(Image).props.onLoad());
}

test('Share waits for the snapshot to be drawn', async () => {
  await pressButton('Share image');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('a double tap on Share opens the share sheet once, with a 1080 px PNG', async () => {
  await openLoadedPreview();

  await doublePressButton('Share');

  expect(app.svgCapture.capturedSizesPx).toEqual([1080]);
  expect(app.files.sharedFiles).toMatchObject([{ name: 'Ridge.png', mimeType: 'image/png' }]);
});

test('the image holds the name, distance and gain', async () => {
  await openLoadedPreview();

  const texts = screen.UNSAFE_getAllByType(Text).flatMap(({ props }) => props.children);

  expect(texts).toEqual(
    expect.arrayContaining(['Ridge', '3.0', expect.stringMatching(/^(19[7-9]|200)$/)]),
  );
});

test.each([
  ['unreachable', /^The map needs a connection/],
  ['refused', /^The map service refused/],
] as const)('when the snapshot is %s, a toast says why and Share works', async (code, message) => {
  app.maps.setSnapshotError(code);

  await pressButton('Share image');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  await pressButton('Share');
  expect(app.files.sharedFiles).toHaveLength(1);
});

test('a snapshot that is never drawn gives way to the plain background', async () => {
  await pressButton('Share image');

  await advanceTime(8000);

  expect(screen.getByText(/^The map couldn’t be drawn/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('a failed capture shows a toast and shares nothing', async () => {
  app.svgCapture.setCaptureFailing(true);
  await openLoadedPreview();

  await pressButton('Share');

  expect(screen.getByText(/^Couldn’t create the image/)).toBeOnTheScreen();
  expect(app.files.sharedFiles).toEqual([]);
});
