/** Replaces @maplibre/maplibre-react-native in the tests of NativeMapView and records native calls. */
import type {
  CameraProps,
  GeoJSONSourceProps,
  LayerProps,
  MapProps,
  MapRef,
  MarkerProps,
} from '@maplibre/maplibre-react-native';
import { createElement, memo, useEffect, useImperativeHandle, type Ref } from 'react';

export const nativeMap = {
  /** Bottom to top. As on a phone, a layer goes on top when it mounts. */
  layerIds: [] as (string | undefined)[],
  onMapMount: jest.fn(),
  onSourceRender: jest.fn(),
  onLayerRender: jest.fn(),
  setStop: jest.fn(),
  getViewState: jest.fn(),
  queryRenderedFeatures: jest.fn(),
  setSourceVisibility: jest.fn(),
};

function Map({ ref, ...props }: Omit<MapProps, 'ref'> & { ref: Ref<Partial<MapRef>> }) {
  useImperativeHandle(ref, () => nativeMap);
  useEffect(() => void nativeMap.onMapMount(), []);
  return createElement('Map', { ...props, testID: 'map' });
}

function Camera({ ref, ...props }: Omit<CameraProps, 'ref'> & { ref: Ref<typeof nativeMap> }) {
  useImperativeHandle(ref, () => nativeMap);
  return createElement('Camera', { ...props, testID: 'camera' });
}

const GeoJSONSource = memo(function GeoJSONSource({ id }: GeoJSONSourceProps) {
  nativeMap.onSourceRender(id);
  return null;
});

function Layer({ id }: LayerProps) {
  nativeMap.onLayerRender(id);
  useEffect(() => {
    nativeMap.layerIds.push(id);
    return () => void nativeMap.layerIds.splice(nativeMap.layerIds.indexOf(id), 1);
  }, [id]);
  return null;
}

function Marker(props: MarkerProps) {
  return createElement('Marker', { ...props, testID: `marker-${props.id}` });
}

export const mapLibreMock = { Map, Camera, GeoJSONSource, Layer, Marker, Images: 'Images' };
