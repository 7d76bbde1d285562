import './map.css';

import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { Bounds } from '@core/geo/coordinates';
import type { MapViewport, MapViewProps } from '@services/mapView';

import { createMap } from './createMap';
import { createMapStyle } from './createMapStyle';
import { PreviewMarker } from './PreviewMarker';
import { useMapImages } from './useMapImages';

interface PreviewMapViewProps extends MapViewProps {
  /** The areas whose tiles are available. When it is empty, the style fails to load. */
  coverage: Bounds[];
}

function getViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter().wrap();
  const [southWest, northEast] = map.getBounds().toArray();
  return {
    center: { lat, lon: lng },
    zoom: map.getZoom(),
    bearingDeg: (map.getBearing() + 360) % 360,
    bounds: [...southWest, ...northEast],
  };
}

export function PreviewMapView(props: PreviewMapViewProps) {
  const { backgroundColor, isTerrainVisible, sources, layers, camera, coverage } = props;
  const hasStyleFailed = props.styleId !== null && coverage.length === 0;
  const styleId = hasStyleFailed ? null : props.styleId;
  const style = useMemo(
    () => createMapStyle({ styleId, backgroundColor, isTerrainVisible, sources, layers }, coverage),
    [styleId, backgroundColor, isTerrainVisible, sources, layers, coverage],
  );
  const images = useMapImages(props.images);
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);
  const getStyle = useEffectEvent(() => style);

  useEffect(() => {
    if (!images) return;
    const container = containerRef.current!;
    const { center, zoom = 0, bearingDeg = 0 } = getProps().camera;
    const newMap = createMap({
      container,
      center,
      zoom,
      bearing: bearingDeg,
      style: getStyle(),
      interactive: getProps().isInteractive,
    });
    const reportViewport = () => getProps().onViewportChange(getViewport(newMap));
    newMap.setMissingStyleImageResolver((name) => {
      const image = images.find((candidate) => candidate.name === name);
      if (image) newMap.addImage(name, image.element, { pixelRatio: image.pixelRatio });
    });
    newMap.once('style.load', () => {
      setMap(newMap);
      reportViewport();
    });
    newMap.on('moveend', reportViewport);
    newMap.on('rotate', reportViewport);
    newMap.on('move', ({ originalEvent }) => {
      if (originalEvent) getProps().onUserGesture();
    });
    newMap.on('click', ({ originalEvent }) => {
      if (originalEvent.target === newMap.getCanvas()) getProps().onPress();
    });
    newMap.on('dataloading', () => container.setAttribute('aria-busy', 'true'));
    newMap.on('idle', () => {
      container.setAttribute('aria-busy', 'false');
      const layerIds = getProps().queryLayerIds.filter((layerId) => newMap.getLayer(layerId));
      if (layerIds.length === 0) return;
      getProps().onVisibleFeaturesChange(newMap.queryRenderedFeatures({ layers: layerIds }));
    });
    return () => {
      setMap(null);
      newMap.remove();
    };
  }, [images, props.isInteractive]);

  // maplibre-gl compares the two styles and applies only the differences.
  useEffect(() => void map?.setStyle(style), [map, style]);

  useEffect(() => {
    if (!map) return;
    if (hasStyleFailed) getProps().onStyleError();
    else getProps().onStyleLoad();
  }, [map, props.styleId, hasStyleFailed]);

  useEffect(() => {
    map?.easeTo({
      center: camera.center,
      zoom: camera.zoom ?? map.getZoom(),
      bearing: camera.bearingDeg ?? map.getBearing(),
      duration: camera.durationMs,
    });
  }, [map, camera]);

  return (
    <div className="map-view" style={{ backgroundColor }}>
      <div ref={containerRef} data-testid="map-view" data-style-id={styleId} />
      {map &&
        props.markers.map((marker, markerIndex) => (
          <PreviewMarker key={marker.id} map={map} marker={marker} zIndex={markerIndex} />
        ))}
    </div>
  );
}
