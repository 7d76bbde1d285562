import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/screens/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  runAction,
  selectRadio,
  withinDialog,
} from '@test/screens/screenDriver';
import { createFlatTrack, RIDGE } from '@test/screens/screenTracks';

const TRACKS = [
  createFlatTrack('Écrins', 1000),
  createFlatTrack('Zugspitze', 9000),
  createFlatTrack('Aneto', 5000),
];

/** FlashList recycles cards, so their order on screen is that of their cells' indices. */
function listCardNames(): string[] {
  const getCellIndex = (element: typeof screen.root): number =>
    element.props.index ?? getCellIndex(element.parent!);
  return screen
    .queryAllByLabelText(/^Options for /)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) =>
      (props.accessibilityLabel ?? props['aria-label']).replace('Options for ', ''),
    );
}

test('search ignores case and accents', async () => {
  await renderApp({ tracks: TRACKS });

  await enterText('Search tracks', 'ecri');

  expect(listCardNames()).toEqual(['Écrins']);
});

test('a search with no match says so, and can be cleared', async () => {
  await renderApp({ tracks: TRACKS });

  await enterText('Search tracks', 'Everest');
  expect(screen.getByText('No matching tracks')).toBeOnTheScreen();

  await pressButton('Clear search');
  expect(listCardNames()).toHaveLength(3);
});

test('an import clears the search, so that the new card shows', async () => {
  await renderApp({ tracks: TRACKS });
  await enterText('Search tracks', 'ecri');

  await pressButton('Add a track');
  await pressButton('Try sample hike');
  await advanceTime(1000);

  expect(listCardNames()[0]).toBe('Khangjim Loop');
});

test('the sort sheet reorders the cards from newest first to by name', async () => {
  await renderApp({ tracks: TRACKS });
  expect(listCardNames()).toEqual(['Aneto', 'Zugspitze', 'Écrins']);

  await pressButton('Sort by');
  await selectRadio('Name');

  expect(listCardNames()).toEqual(['Aneto', 'Écrins', 'Zugspitze']);
});

test('a long press offers Rename and Delete', async () => {
  await renderApp({ tracks: [RIDGE] });

  await runAction(() => fireEvent(screen.getByRole('button', { name: 'Ridge' }), 'longPress'));

  expect(withinDialog().getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(withinDialog().getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

test('cancelling a deletion keeps the track', async () => {
  await renderApp({ tracks: [RIDGE] });
  await pressButton('Options for Ridge');
  await pressButton('Delete');

  await pressButton('Cancel');

  expect(listCardNames()).toEqual(['Ridge']);
});

test('a rename that cannot be written shows a toast and keeps the new name', async () => {
  const app = await renderApp({ tracks: [RIDGE] });
  app.keyValueStore.setWritesFailing(true);
  await pressButton('Options for Ridge');
  await pressButton('Rename');

  await enterText('Name', 'Crest');
  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save this change/)).toBeOnTheScreen();
  expect(listCardNames()).toEqual(['Crest']);
});

test('a failed read is not shown as an empty library, and can be retried', async () => {
  const app = await renderApp({
    tracks: [RIDGE],
    configureServices: ({ keyValueStore }) => keyValueStore.setReadsFailing(true),
  });
  expect(screen.getByText('Couldn’t open your library')).toBeOnTheScreen();
  expect(screen.queryByText('No tracks yet')).toBeNull();

  app.keyValueStore.setReadsFailing(false);
  await pressButton('Try again');

  expect(listCardNames()).toEqual(['Ridge']);
});

test.each([
  ['corrupt', '{"schemaVersion":1', /data is damaged/],
  ['newer-version', '{"schemaVersion":99}', /newer version of Senda/],
])('a %s record is reported beside the other tracks', async (_kind, record, expectedMessage) => {
  await renderApp({
    tracks: [RIDGE],
    configureServices: ({ keyValueStore }) => keyValueStore.setItem('track:unreadable', record),
  });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listCardNames()).toEqual(['Ridge']);
});

test('a damaged record can be removed', async () => {
  const app = await renderApp({
    configureServices: ({ keyValueStore }) => keyValueStore.setItem('track:unreadable', '{'),
  });

  await pressButton('Remove damaged data');
  await pressButton('Delete');

  expect(app.keyValueStore.getEntries()).toEqual({});
});

test('a start with 1,000 tracks reads no points and mounts only the visible cards', async () => {
  const tracks = Array.from({ length: 1000 }, (_, index) => createFlatTrack(`T${index}`, 1000));

  const app = await renderApp({ tracks });

  const isChunkKey = (key: string) => key.startsWith('trackChunk:');
  expect(Object.keys(app.keyValueStore.getEntries()).some(isChunkKey)).toBe(true);
  expect(app.keyValueStore.readKeys.filter(isChunkKey)).toEqual([]);
  expect(listCardNames()[0]).toBe('T999');
  expect(listCardNames().length).toBeLessThan(25);
});
