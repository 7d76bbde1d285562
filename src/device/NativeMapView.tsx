import {
  Camera,
  Images,
  Map as MapLibreMap,
  type MapRef,
  type ViewState,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useRef, useState } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import type { MapViewport, MapViewProps } from '@services/mapView';

import { ignoreRemovedViewError } from './mapView/ignoreRemovedViewError';
import { MapLayers, selectDrawableLayers } from './mapView/MapLayers';
import { MapMarkers } from './mapView/MapMarkers';
import { useCameraMoves } from './mapView/useCameraMoves';
import { useFeatureQuery } from './mapView/useFeatureQuery';
import { useMapInstance } from './mapView/useMapInstance';
import { useTerrainVisibility } from './mapView/useTerrainVisibility';
import { toViewport } from './mapView/viewState';

type RegionEvent = NativeSyntheticEvent<ViewStateChangeEvent>;

const MIN_BEARING_CHANGE_DEG = 1;

export function NativeMapView(props: MapViewProps) {
  const { styleId, sources, isInteractive } = props;
  const mapRef = useRef<MapRef>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { mapStyle, initialView, styleLoadCount, countStyleLoad } = useMapInstance(props, viewport);
  const isStyleLoaded = styleLoadCount > 0;
  const layers = selectDrawableLayers(props.layers, sources, styleId);

  const cameraRef = useCameraMoves(props.camera, isStyleLoaded);
  useTerrainVisibility(mapRef, props.isTerrainVisible, styleLoadCount);
  const scheduleFeatureQuery = useFeatureQuery(mapRef, {
    layerIds: layers.map(({ id }) => id).filter((id) => props.queryLayerIds.includes(id)),
    isStyleLoaded,
    onFeaturesChange: props.onVisibleFeaturesChange,
  });

  function reportViewState(viewState: ViewState) {
    const nextViewport = toViewport(viewState);
    if (!nextViewport) return;
    setViewport(nextViewport);
    props.onViewportChange(nextViewport);
  }

  function handleStyleLoad() {
    countStyleLoad();
    props.onStyleLoad();
    mapRef.current?.getViewState().then(reportViewState, ignoreRemovedViewError);
  }

  function handleViewChange(viewState: ViewState) {
    // Android applies the initial view only with the style, and reports (0, 0) until then.
    if (!isStyleLoaded) return;
    reportViewState(viewState);
    scheduleFeatureQuery();
  }

  function handleMoveProgress({ nativeEvent }: RegionEvent) {
    if (nativeEvent.userInteraction) props.onUserGesture();
    if (viewport && Math.abs(nativeEvent.bearing - viewport.bearingDeg) >= MIN_BEARING_CHANGE_DEG) {
      handleViewChange(nativeEvent);
    }
  }

  return (
    <MapLibreMap
      key={mapStyle}
      ref={mapRef}
      mapStyle={mapStyle}
      // The default SurfaceView ignores the clipping, opacity and transforms of its ancestors.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      scaleBar={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={isInteractive}
      touchPitch={false}
      onPress={() => props.onPress()}
      onRegionWillChange={handleMoveProgress}
      onRegionIsChanging={handleMoveProgress}
      onRegionDidChange={({ nativeEvent }) => handleViewChange(nativeEvent)}
      onDidFinishRenderingMapFully={scheduleFeatureQuery}
      onDidFinishLoadingStyle={handleStyleLoad}
      onDidFailLoadingMap={() => props.onStyleError()}
    >
      <Camera ref={cameraRef} initialViewState={initialView} />
      {isStyleLoaded && (
        <>
          <Images images={props.images} />
          <MapLayers sources={sources} layers={layers} />
          <MapMarkers markers={props.markers} zoom={viewport?.zoom ?? initialView.zoom ?? 0} />
        </>
      )}
    </MapLibreMap>
  );
}
