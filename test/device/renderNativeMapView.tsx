import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ViewStateChangeEvent } from '@maplibre/maplibre-react-native';
import { act, render, screen } from '@testing-library/react-native';
import type { FeatureCollection } from 'geojson';
import { View } from 'react-native';

import { NativeMapView } from '@device/NativeMapView';
import type { MapMarker, MapViewProps } from '@services/mapView';
import { createMapViewProps } from '@test/mapViewProps';

import { nativeMap } from './mapLibreMock';

export const VIEW_STATE: ViewStateChangeEvent = {
  center: [7, 46],
  zoom: 12,
  bearing: 0,
  pitch: 0,
  bounds: [6, 45, 8, 47],
  animated: false,
  userInteraction: false,
};

export function createSource(): FeatureCollection {
  return { type: 'FeatureCollection', features: [] };
}

export function createLayer(id: string, source = 'track'): LayerSpecification {
  return { id, type: 'line', source };
}

export function createMarker(id: string, onPress?: () => void): MapMarker {
  return { id, position: { lat: 46, lon: 7 }, content: <View />, onPress };
}

/** Sends a native event of the map and waits for the promises that it starts. */
export async function emitMapEvent(eventName: string, nativeEvent: object | null = null) {
  await act(async () => screen.getByTestId('map').props[eventName]({ nativeEvent }));
}

export function loadStyle() {
  return emitMapEvent('onDidFinishLoadingStyle');
}

export function renderNativeMapView(overrides: Partial<MapViewProps> = {}) {
  jest.clearAllMocks();
  nativeMap.setStop.mockResolvedValue(undefined);
  nativeMap.setSourceVisibility.mockResolvedValue(undefined);
  nativeMap.getViewState.mockResolvedValue(VIEW_STATE);
  nativeMap.queryRenderedFeatures.mockResolvedValue([]);
  const props = createMapViewProps({ sources: { track: createSource() }, ...overrides });
  render(<NativeMapView {...props} />);

  function updateProps(changes: Partial<MapViewProps>) {
    screen.rerender(<NativeMapView {...Object.assign(props, changes)} />);
  }

  return { props, updateProps };
}
