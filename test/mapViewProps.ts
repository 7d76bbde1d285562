import type { MapViewProps } from '@services/mapView';

export function createMapViewProps(overrides: Partial<MapViewProps> = {}): MapViewProps {
  return {
    styleId: 'outdoors',
    backgroundColor: '#F3EEE3',
    isTerrainVisible: true,
    sources: {},
    layers: [],
    images: {},
    markers: [],
    camera: { center: { lat: 28, lon: 85 }, zoom: 14, durationMs: 0 },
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
