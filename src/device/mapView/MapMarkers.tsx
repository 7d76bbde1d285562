import { Marker } from '@maplibre/maplibre-react-native';

import type { MapViewProps } from '@services/mapView';

export function MapMarkers({ markers }: Pick<MapViewProps, 'markers'>) {
  return markers.map(({ id, position, content, onPress }, index) => (
    <Marker
      key={id}
      id={id}
      lngLat={[position.lon, position.lat]}
      // Without `zIndex`, iOS orders markers by latitude and Android by mount time.
      style={{ zIndex: index + 1 }}
      onPress={(event) => {
        if (!onPress) return;
        // The event would otherwise bubble to the map's `onPress`.
        event.stopPropagation();
        onPress();
      }}
    >
      {content}
    </Marker>
  ));
}
