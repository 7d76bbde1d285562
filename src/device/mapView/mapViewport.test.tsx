import { act, screen } from '@testing-library/react-native';
import type { Feature } from 'geojson';

import { nativeMap } from '@test/device/mapLibreMock';
import {
  createLayer,
  emitMapEvent,
  loadStyle,
  renderNativeMapView,
  VIEW_STATE,
} from '@test/device/renderNativeMapView';

jest.mock(
  '@maplibre/maplibre-react-native',
  () => jest.requireActual('@test/device/mapLibreMock').mapLibreMock,
);

beforeEach(() => {
  jest.useFakeTimers();
});

describe('camera', () => {
  const center = { lat: 45, lon: 6 };

  test('starts at the first camera', () => {
    renderNativeMapView();
    expect(screen.getByTestId('camera').props.initialViewState).toEqual({
      center: [85, 28],
      zoom: 14,
    });
  });

  test('merges the moves made before the style loaded into one', async () => {
    const { updateProps } = renderNativeMapView();
    updateProps({ camera: { center: { lat: 1, lon: 2 }, zoom: 16, durationMs: 0 } });
    updateProps({ camera: { center, durationMs: 0 } });
    await loadStyle();
    expect(nativeMap.setStop.mock.calls).toMatchObject([[{ center: [6, 45], zoom: 16 }]]);
  });

  test('sends no zoom or bearing that a move omits', async () => {
    const { updateProps } = renderNativeMapView();
    await loadStyle();
    updateProps({ camera: { center, durationMs: 500 } });
    expect(nativeMap.setStop.mock.lastCall).toStrictEqual([
      { center: [6, 45], duration: 500, easing: 'ease' },
    ]);
  });

  test("keeps the user's view across a style change", async () => {
    const { updateProps } = renderNativeMapView();
    await loadStyle();
    await emitMapEvent('onRegionDidChange', { ...VIEW_STATE, center: [9, 44], bearing: 30 });
    nativeMap.setStop.mockClear();
    updateProps({ styleId: 'dark' });
    await loadStyle();
    expect(screen.getByTestId('camera').props.initialViewState).toEqual({
      center: [9, 44],
      zoom: 12,
      bearing: 30,
    });
    expect(nativeMap.setStop).not.toHaveBeenCalled();
  });

  test('leaves drags to an enclosing ScrollView when it is not interactive', () => {
    renderNativeMapView({ isInteractive: false });
    expect(screen.getByTestId('map').props).toMatchObject({ dragPan: false, touchZoom: false });
  });
});

describe('viewport', () => {
  test('is reported once the style has loaded', async () => {
    const { props } = renderNativeMapView();
    await loadStyle();
    expect(props.onViewportChange).toHaveBeenCalledWith({
      center: { lat: 46, lon: 7 },
      zoom: 12,
      bearingDeg: 0,
      bounds: [6, 45, 8, 47],
    });
  });

  test('is not reported before the style has loaded', async () => {
    const { props } = renderNativeMapView();
    await emitMapEvent('onRegionDidChange', VIEW_STATE);
    expect(props.onViewportChange).not.toHaveBeenCalled();
  });

  test('is not reported for an empty native event', async () => {
    const { props } = renderNativeMapView();
    await loadStyle();
    await emitMapEvent('onRegionDidChange', {});
    expect(props.onViewportChange).toHaveBeenCalledTimes(1);
  });

  test('is reported during a move only when the bearing changes', async () => {
    const { props } = renderNativeMapView();
    await loadStyle();
    await emitMapEvent('onRegionIsChanging', { ...VIEW_STATE, zoom: 13 });
    await emitMapEvent('onRegionIsChanging', { ...VIEW_STATE, bearing: 20 });
    expect(jest.mocked(props.onViewportChange).mock.calls).toMatchObject([
      [{ bearingDeg: 0 }],
      [{ bearingDeg: 20 }],
    ]);
  });

  test('has maxLon above 180 across the antimeridian', async () => {
    const { props } = renderNativeMapView();
    await loadStyle();
    await emitMapEvent('onRegionDidChange', { ...VIEW_STATE, bounds: [-181, 45, -178, 47] });
    expect(props.onViewportChange).toHaveBeenLastCalledWith(
      expect.objectContaining({ bounds: [179, 45, 182, 47] }),
    );
  });

  test.each([
    { userInteraction: true, expectedCount: 1 },
    { userInteraction: false, expectedCount: 0 },
  ])(
    'reports $expectedCount gestures when userInteraction is $userInteraction',
    async ({ userInteraction, expectedCount }) => {
      const { props } = renderNativeMapView();
      await emitMapEvent('onRegionIsChanging', { ...VIEW_STATE, userInteraction });
      expect(props.onUserGesture).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('feature query', () => {
  const queryProps = { layers: [createLayer('peaks', 'composite')], queryLayerIds: ['peaks'] };
  const peak: Feature = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [7, 46] },
    properties: { maki: 'mountain' },
  };

  async function waitForQuery() {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  async function renderWithPeak() {
    const view = renderNativeMapView(queryProps);
    nativeMap.queryRenderedFeatures.mockImplementation(async () => [{ ...peak }]);
    await loadStyle();
    await waitForQuery();
    return view;
  }

  test('reports the features of the query layers', async () => {
    const { props } = await renderWithPeak();
    expect(nativeMap.queryRenderedFeatures).toHaveBeenCalledWith({ layers: ['peaks'] });
    expect(props.onVisibleFeaturesChange).toHaveBeenCalledWith([peak]);
  });

  test('runs once for a move and the tile load after it', async () => {
    await renderWithPeak();
    nativeMap.queryRenderedFeatures.mockClear();
    await emitMapEvent('onRegionDidChange', VIEW_STATE);
    await emitMapEvent('onDidFinishRenderingMapFully');
    await waitForQuery();
    expect(nativeMap.queryRenderedFeatures).toHaveBeenCalledTimes(1);
  });

  test('does not report an unchanged list again', async () => {
    const { props } = await renderWithPeak();
    await emitMapEvent('onDidFinishRenderingMapFully');
    await waitForQuery();
    expect(props.onVisibleFeaturesChange).toHaveBeenCalledTimes(1);
  });

  test('reports an empty list when the style has none of the query layers', async () => {
    const { props, updateProps } = await renderWithPeak();
    updateProps({ styleId: null });
    await loadStyle();
    await waitForQuery();
    expect(props.onVisibleFeaturesChange).toHaveBeenLastCalledWith([]);
  });

  test('does not run after unmounting', async () => {
    renderNativeMapView(queryProps);
    await loadStyle();
    screen.unmount();
    await waitForQuery();
    expect(nativeMap.queryRenderedFeatures).not.toHaveBeenCalled();
  });
});
