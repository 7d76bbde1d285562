import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { LatLon } from '@core/geo/coordinates';
import { getRaisedCenter, getZoomForDistance } from '@core/map/camera';
import type { Profile } from '@core/track/track';
import type { MapCamera, MapViewport } from '@services/mapView';

const RECENTER_DELAY_MS = 10_000;
const MOVE_DURATION_MS = 500;
const DEFAULT_ZOOMS: Record<Profile, number> = { hiking: 15, cycling: 14 };
const MIN_KEPT_ZOOM = 12;
const MIN_OFFSET_ZOOM = 5;
const ZOOM_TOLERANCE = 0.2;
/** How far from the centre the way back to the track may end and still be in view. */
const TARGET_RADIUS_PX = 130;

interface FollowCameraOptions {
  position: LatLon | null;
  bearingDeg: number;
  profile: Profile;
  /** The distance to the track while the user is away from it. */
  targetDistanceM: number | null;
  /** How far below the middle of the map to show the position. */
  offsetPx: number;
  /** Used while there is no position. */
  overviewCamera: MapCamera | null;
  /** Called when the map returns to the user. */
  onRecenter: () => void;
}

/** Keeps the map on the user, and hands it over to them until 10 s after their last touch. */
export function useFollowCamera(options: FollowCameraOptions) {
  const { position, bearingDeg, offsetPx, profile, targetDistanceM, overviewCamera, onRecenter } =
    options;

  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const [heldCamera, setHeldCamera] = useState<MapCamera | null>(null);
  // A new object moves the map back even when the position has not changed.
  const [recentering, setRecentering] = useState<{ userZoom: number | null }>({ userZoom: null });
  const [mapBearingDeg, setMapBearingDeg] = useState(0);
  const mapZoom = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const followCamera = useMemo(() => {
    if (!position) return null;
    const zoom = recentering.userZoom ?? getAutomaticZoom(position, profile, targetDistanceM);
    // Far out, the offset in metres would leave the range in which the tangent plane holds.
    const center =
      zoom < MIN_OFFSET_ZOOM ? position : getRaisedCenter(position, offsetPx, zoom, bearingDeg);
    return { center, zoom, bearingDeg, durationMs };
  }, [position, bearingDeg, durationMs, offsetPx, profile, recentering, targetDistanceM]);
  const camera = heldCamera ?? followCamera ?? overviewCamera;

  useEffect(() => () => clearTimeout(timer.current), []);

  function resumeFollowing(userZoom: number | null) {
    clearTimeout(timer.current);
    setHeldCamera(null);
    setRecentering({ userZoom });
    onRecenter();
  }

  function holdCamera(nextCamera: MapCamera | null) {
    setHeldCamera(nextCamera);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => resumeFollowing(getZoomToKeep()), RECENTER_DELAY_MS);
  }

  /** A zoom that the user chose is kept, unless it is too far out to follow a track at. */
  function getZoomToKeep(): number | null {
    const hasZoomed =
      Math.abs(mapZoom.current - (followCamera?.zoom ?? mapZoom.current)) > ZOOM_TOLERANCE;
    if (!hasZoomed) return recentering.userZoom;
    return mapZoom.current >= MIN_KEPT_ZOOM ? mapZoom.current : null;
  }

  return {
    camera,
    isCentered: heldCamera === null && followCamera !== null,
    mapBearingDeg,
    handleUserGesture: () => holdCamera(camera),
    handleViewportChange: (viewport: MapViewport) => {
      setMapBearingDeg(viewport.bearingDeg);
      mapZoom.current = viewport.zoom;
    },
    showPosition: (center: LatLon) => holdCamera({ center, durationMs: 0 }),
    recenter: () => {
      if (!position) return holdCamera(overviewCamera && { ...overviewCamera, durationMs });
      resumeFollowing(mapZoom.current > DEFAULT_ZOOMS[profile] ? mapZoom.current : null);
    },
  };
}

function getAutomaticZoom(position: LatLon, profile: Profile, targetDistanceM: number | null) {
  if (targetDistanceM === null) return DEFAULT_ZOOMS[profile];
  return Math.min(
    DEFAULT_ZOOMS[profile],
    getZoomForDistance(position.lat, targetDistanceM, TARGET_RADIUS_PX),
  );
}
