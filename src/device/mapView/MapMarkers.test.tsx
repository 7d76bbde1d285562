import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { MapMarker } from '@services/mapView';
import { createMarker, loadStyle, renderNativeMapView } from '@test/device/renderNativeMapView';

jest.mock(
  '@maplibre/maplibre-react-native',
  () => jest.requireActual('@test/device/mapLibreMock').mapLibreMock,
);

/** At zoom 12, the world is 512 * 4096 dp wide. */
const DEGREES_PER_DP = 360 / (512 * 4096);

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderMarkers(markers: MapMarker[]) {
  renderNativeMapView({ markers });
  await loadStyle();
}

/** Sends the native press of marker `id`, `offsetDp` east of the markers' shared position. */
function pressMarker(id: string, offsetDp: number) {
  const event = {
    nativeEvent: { lngLat: [7 + offsetDp * DEGREES_PER_DP, 46] },
    stopPropagation: jest.fn(),
  };
  screen.getByTestId(`marker-${id}`).props.onPress(event);
  return event;
}

test('draws later markers above earlier ones', async () => {
  await renderMarkers([createMarker('hut'), createMarker('position')]);
  const zIndices = screen.getAllByTestId(/^marker-/).map(({ props }) => props.style.zIndex);
  expect(zIndices).toEqual([1, 2]);
});

test("reports a press anywhere in a marker's box", async () => {
  const onPress = jest.fn();
  await renderMarkers([createMarker('position', onPress)]);
  pressMarker('position', 35);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('stops a press from bubbling to the map', async () => {
  await renderMarkers([createMarker('hut', jest.fn())]);
  expect(pressMarker('hut', 0).stopPropagation).toHaveBeenCalled();
});

test("passes a press on a caption's box to the marker under the finger", async () => {
  const onPress = jest.fn();
  await renderMarkers([createMarker('caption'), createMarker('hut', onPress)]);
  pressMarker('caption', 20);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('lets a press on a caption, away from any other marker, bubble to the map', async () => {
  await renderMarkers([createMarker('caption'), createMarker('hut', jest.fn())]);
  expect(pressMarker('caption', 30).stopPropagation).not.toHaveBeenCalled();
});

test('gives a press on two markers at one position to the upper one', async () => {
  const onPress = jest.fn();
  await renderMarkers([createMarker('hut', jest.fn()), createMarker('position', onPress)]);
  pressMarker('hut', 0);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('shrinks the box of a marker without onPress on iOS only', async () => {
  await renderMarkers([createMarker('caption')]);
  const box = screen.getByTestId('marker-caption').props.children;
  expect(box.props.style?.width).toBe(Platform.OS === 'ios' ? 1 : undefined);
});
