import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { screen } from '@testing-library/react-native';

import { nativeMap } from '@test/device/mapLibreMock';
import {
  createLayer,
  createMarker,
  createSource,
  emitMapEvent,
  loadStyle,
  renderNativeMapView,
} from '@test/device/renderNativeMapView';

jest.mock(
  '@maplibre/maplibre-react-native',
  () => jest.requireActual('@test/device/mapLibreMock').mapLibreMock,
);

beforeEach(() => {
  jest.useFakeTimers();
});

describe('style', () => {
  test('uses the same style URL as the offline packs', () => {
    renderNativeMapView();
    expect(screen.getByTestId('map').props.mapStyle).toBe('mapbox://styles/mapbox/outdoors-v12');
  });

  test('uses a valid inline style of one colour when styleId is null', () => {
    renderNativeMapView({ styleId: null, backgroundColor: '#111818' });
    const style = JSON.parse(screen.getByTestId('map').props.mapStyle);
    expect(validateStyleMin(style)).toEqual([]);
    expect(style.layers).toMatchObject([{ paint: { 'background-color': '#111818' } }]);
  });

  test('creates a new native map for another style', async () => {
    const { updateProps } = renderNativeMapView();
    await loadStyle();
    updateProps({ styleId: 'dark' });
    expect(nativeMap.onMapMount).toHaveBeenCalledTimes(2);
  });

  test('keeps the native map when the unused background colour changes', () => {
    renderNativeMapView().updateProps({ backgroundColor: '#111818' });
    expect(nativeMap.onMapMount).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['onDidFinishLoadingStyle', 'onStyleLoad'],
    ['onDidFailLoadingMap', 'onStyleError'],
  ] as const)('reports %s through %s', async (eventName, callbackName) => {
    const { props } = renderNativeMapView();
    await emitMapEvent(eventName);
    expect(props[callbackName]).toHaveBeenCalledTimes(1);
  });

  test("hides the library's ornaments", () => {
    renderNativeMapView();
    expect(screen.getByTestId('map').props).toMatchObject({
      logo: false,
      attribution: false,
      compass: false,
      scaleBar: false,
    });
  });

  test('hides the terrain again after a style change', async () => {
    const { updateProps } = renderNativeMapView({ isTerrainVisible: false });
    await loadStyle();
    nativeMap.setSourceVisibility.mockClear();
    updateProps({ styleId: 'dark' });
    await loadStyle();
    expect(nativeMap.setSourceVisibility.mock.calls).toEqual([
      [false, 'composite', 'contour'],
      [false, 'composite', 'hillshade'],
    ]);
  });

  test('shows the terrain when isTerrainVisible becomes true', async () => {
    const { updateProps } = renderNativeMapView({ isTerrainVisible: false });
    await loadStyle();
    updateProps({ isTerrainVisible: true });
    expect(nativeMap.setSourceVisibility).toHaveBeenLastCalledWith(true, 'composite', 'hillshade');
  });
});

describe('layers', () => {
  const casing = createLayer('casing');
  const line = createLayer('line');
  const arrows = createLayer('arrows');

  test('adds none until the current style has loaded', async () => {
    const { updateProps } = renderNativeMapView({ layers: [line] });
    await loadStyle();
    updateProps({ styleId: 'dark' });
    updateProps({ styleId: 'outdoors' });
    expect(nativeMap.layerIds).toEqual([]);
  });

  test('restores the order after a style change', async () => {
    const { updateProps } = renderNativeMapView({ layers: [casing, line] });
    await loadStyle();
    updateProps({ styleId: 'dark' });
    await loadStyle();
    expect(nativeMap.layerIds).toEqual(['casing', 'line']);
  });

  test('keeps the order when a layer is inserted below others', async () => {
    const { updateProps } = renderNativeMapView({ layers: [line, arrows] });
    await loadStyle();
    updateProps({ layers: [{ id: 'dimming', type: 'background' }, line, arrows] });
    expect(nativeMap.layerIds).toEqual(['dimming', 'line', 'arrows']);
  });

  test("skips layers on the style's source in the plain style", async () => {
    renderNativeMapView({ styleId: null, layers: [createLayer('peaks', 'composite'), line] });
    await loadStyle();
    expect(nativeMap.layerIds).toEqual(['line']);
  });

  test('updates only the layer whose object changed', async () => {
    const { updateProps } = renderNativeMapView({ layers: [casing, line, arrows] });
    await loadStyle();
    nativeMap.onLayerRender.mockClear();
    updateProps({ layers: [casing, { ...line, minzoom: 10 }, arrows] });
    expect(nativeMap.onLayerRender.mock.calls).toEqual([['line']]);
  });
});

describe('sources', () => {
  test('serialises none again when layers and markers change', async () => {
    const { updateProps } = renderNativeMapView({ layers: [createLayer('line')] });
    await loadStyle();
    updateProps({ layers: [createLayer('casing')], markers: [createMarker('position')] });
    expect(nativeMap.onSourceRender).toHaveBeenCalledTimes(1);
  });

  test('serialises only the source whose object changed', async () => {
    const track = createSource();
    const { updateProps } = renderNativeMapView({ sources: { track, accuracy: createSource() } });
    await loadStyle();
    nativeMap.onSourceRender.mockClear();
    updateProps({ sources: { track, accuracy: createSource() } });
    expect(nativeMap.onSourceRender.mock.calls).toEqual([['accuracy']]);
  });
});
