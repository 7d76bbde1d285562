import { Marker, type MarkerEvent } from '@maplibre/maplibre-react-native';
import { Platform, StyleSheet, View, type NativeSyntheticEvent } from 'react-native';

import type { LatLon } from '@core/geo/coordinates';
import { getPixelOffset } from '@core/map/camera';
import type { MapMarker } from '@services/mapView';

/** Half of a 48 dp touch target. */
const PRESS_RADIUS_DP = 24;

interface MapMarkersProps {
  markers: MapMarker[];
  zoom: number;
}

/** Returns the nearest marker that has `onPress`; on a tie, the one drawn on top. */
function findPressedMarker({ markers, zoom }: MapMarkersProps, pressPosition: LatLon) {
  let pressedMarker: MapMarker | undefined;
  let minDistanceDp = PRESS_RADIUS_DP;
  for (const marker of markers) {
    const { x, y } = getPixelOffset(marker.position, { center: pressPosition, zoom });
    const distanceDp = Math.hypot(x, y);
    if (marker.onPress && distanceDp <= minDistanceDp) {
      pressedMarker = marker;
      minDistanceDp = distanceDp;
    }
  }
  return pressedMarker;
}

/**
 * A native marker takes every tap inside its box and ignores `pointerEvents`, so a caption would
 * block the marker that it labels. Android reports where the tap was, and the press is assigned
 * here. iOS does not, but it draws outside the box, so a marker without `onPress` gets a 1 pt box.
 */
export function MapMarkers(props: MapMarkersProps) {
  function handlePress(event: NativeSyntheticEvent<MarkerEvent>, nativeTarget: MapMarker) {
    const [lon, lat] = event.nativeEvent.lngLat;
    const { onPress } = findPressedMarker(props, { lat, lon }) ?? nativeTarget;
    if (!onPress) return;
    // The event would otherwise bubble to the map's `onPress`.
    event.stopPropagation();
    onPress();
  }

  return props.markers.map((marker, index) => (
    <Marker
      key={marker.id}
      id={marker.id}
      lngLat={[marker.position.lon, marker.position.lat]}
      // Without `zIndex`, iOS orders markers by latitude and Android by mount time.
      style={{ zIndex: index + 1 }}
      onPress={(event) => handlePress(event, marker)}
    >
      {Platform.OS === 'ios' && !marker.onPress ? (
        <View style={styles.pointBox}>{marker.content}</View>
      ) : (
        marker.content
      )}
    </Marker>
  ));
}

const styles = StyleSheet.create({
  pointBox: { width: 1, height: 1, alignItems: 'center', justifyContent: 'center' },
});
