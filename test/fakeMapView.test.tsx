import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FakeMapView } from '@dev/fakes/FakeMapView';

import { createMapViewProps } from './mapViewProps';

const CENTER = { lat: 28.17, lon: 85.35 };

test('keeps the zoom when a camera omits it', () => {
  const props = createMapViewProps();
  render(<FakeMapView {...props} />);
  screen.rerender(<FakeMapView {...props} camera={{ center: CENTER, durationMs: 0 }} />);
  expect(props.onViewportChange).toHaveBeenNthCalledWith(2, expect.objectContaining({ zoom: 14 }));
});

test('forwards a gesture that a test fires', () => {
  const props = createMapViewProps();
  render(<FakeMapView {...props} />);
  fireEvent(screen.getByTestId('map-view'), 'userGesture');
  expect(props.onUserGesture).toHaveBeenCalledTimes(1);
});

test('sends a press on a marker to the marker', () => {
  const marker = { id: 'hut', position: CENTER, content: <Text>Hut</Text>, onPress: jest.fn() };
  render(<FakeMapView {...createMapViewProps({ markers: [marker] })} />);
  fireEvent.press(screen.getByText('Hut'));
  expect(marker.onPress).toHaveBeenCalledTimes(1);
});
