import { useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import type { LatLon } from '@core/geo/coordinates';
import { projectToMercator, unprojectFromMercator } from '@core/geo/mercator';
import type { MapViewport, MapViewProps } from '@services/mapView';

const VIEW_WIDTH = 390;
const VIEW_HEIGHT = 844;
const TILE_SIZE = 512;

function createViewport(center: LatLon, zoom: number, bearingDeg: number): MapViewport {
  const { x, y } = projectToMercator(center);
  const halfWidth = VIEW_WIDTH / 2 / (TILE_SIZE * 2 ** zoom);
  const halfHeight = VIEW_HEIGHT / 2 / (TILE_SIZE * 2 ** zoom);
  const southWest = unprojectFromMercator({ x: x - halfWidth, y: y + halfHeight });
  const northEast = unprojectFromMercator({ x: x + halfWidth, y: y - halfHeight });
  return {
    center,
    zoom,
    bearingDeg,
    bounds: [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
  };
}

/**
 * The MapView of screen tests. Its host element carries the latest props, so a test reads
 * `getByTestId('map-view').props.layers` and calls `fireEvent(mapView, 'userGesture')`,
 * `'press'`, `'styleError'`, `'viewportChange'` or `'visibleFeaturesChange'`.
 */
export function FakeMapView(props: MapViewProps) {
  const { camera, markers, styleId } = props;
  const viewportRef = useRef<MapViewport>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => getProps().onStyleLoad(), [styleId]);

  useEffect(() => {
    viewportRef.current = createViewport(
      camera.center,
      camera.zoom ?? viewportRef.current?.zoom ?? 0,
      camera.bearingDeg ?? viewportRef.current?.bearingDeg ?? 0,
    );
    getProps().onViewportChange(viewportRef.current);
  }, [camera]);

  const hostProps: ViewProps & MapViewProps = { ...props, testID: 'map-view' };
  return (
    <View {...hostProps}>
      {markers.map(({ id, content, onPress }) => (
        <Pressable key={id} testID={`map-marker-${id}`} accessible={false} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
