import type { CameraRef } from '@maplibre/maplibre-react-native';
import { useEffect, useRef, type RefObject } from 'react';

import type { MapCamera } from '@services/mapView';

import { ignoreRemovedViewError } from './ignoreRemovedViewError';
import { toCameraView, type CameraView } from './viewState';

/**
 * Moves the native camera whenever `camera` changes. Before the style has loaded, a move throws or
 * is dropped, so moves are merged and sent once `isStyleLoaded` is true.
 */
export function useCameraMoves(
  camera: MapCamera,
  isStyleLoaded: boolean,
): RefObject<CameraRef | null> {
  const cameraRef = useRef<CameraRef>(null);
  const pendingViewRef = useRef<CameraView | null>(null);

  useEffect(() => {
    pendingViewRef.current = { ...pendingViewRef.current, ...toCameraView(camera) };
  }, [camera]);

  useEffect(() => {
    const view = pendingViewRef.current;
    if (!isStyleLoaded || !view) return;
    pendingViewRef.current = null;
    cameraRef.current
      ?.setStop({ ...view, duration: camera.durationMs, easing: 'ease' })
      .catch(ignoreRemovedViewError);
  }, [camera, isStyleLoaded]);

  return cameraRef;
}
