import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FakeMapView } from '@dev/fakes/FakeMapView';
import type { MapViewProps } from '@services/mapView';

const CENTER = { lat: 28.17, lon: 85.35 };

function createProps(overrides: Partial<MapViewProps> = {}): MapViewProps {
  return {
    styleId: 'outdoors',
    backgroundColor: '#F3EEE3',
    isTerrainVisible: true,
    sources: {},
    layers: [],
    images: {},
    markers: [],
    camera: { center: CENTER, zoom: 14, durationMs: 0 },
    isInteractive: true,
    queryLayerIds: [],
    onVisibleFeaturesChange: jest.fn(),
    onViewportChange: jest.fn(),
    onUserGesture: jest.fn(),
    onPress: jest.fn(),
    onStyleLoad: jest.fn(),
    onStyleError: jest.fn(),
    ...overrides,
  };
}

test('keeps the zoom when a camera omits it', () => {
  const props = createProps();
  render(<FakeMapView {...props} />);
  screen.rerender(<FakeMapView {...props} camera={{ center: CENTER, durationMs: 0 }} />);
  expect(props.onViewportChange).toHaveBeenNthCalledWith(2, expect.objectContaining({ zoom: 14 }));
});

test('forwards a gesture that a test fires', () => {
  const props = createProps();
  render(<FakeMapView {...props} />);
  fireEvent(screen.getByTestId('map-view'), 'userGesture');
  expect(props.onUserGesture).toHaveBeenCalledTimes(1);
});

test('sends a press on a marker to the marker', () => {
  const marker = { id: 'hut', position: CENTER, content: <Text>Hut</Text>, onPress: jest.fn() };
  render(<FakeMapView {...createProps({ markers: [marker] })} />);
  fireEvent.press(screen.getByText('Hut'));
  expect(marker.onPress).toHaveBeenCalledTimes(1);
});
