import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { Feature } from 'geojson';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_STYLES, type MapStyleId } from '@core/map/mapStyles';
import type { PointOfInterest } from '@core/map/pointOfInterest';
import { TILE_POINT_LAYERS } from '@core/map/tilePoints';
import { ARROW_IMAGE_ID, buildDimLayer } from '@core/map/trackLayers';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { TRACK_COLORS } from '@core/track/trackColors';
import { useServices, useSetting, useTrackSummary } from '@features/app/appContext';
import type { MapCamera, MapMarker, MapViewport } from '@services/mapView';
import { useColors, useIsDarkTheme } from '@ui/theme';
import { fixedColors } from '@ui/tokens';

import arrowImage from '../../../../assets/images/direction-arrow.png';
import { MapFooter } from './MapFooter';
import { useMapStyle } from './useMapStyle';
import { useTrackMarkers, type MarkerDetail } from './useTrackMarkers';
import { useTrackOverlay, type MapOverlay } from './useTrackOverlay';

const IMAGES = { [ARROW_IMAGE_ID]: arrowImage };

interface TrackMapProps {
  track: PreparedTrack | null;
  camera: MapCamera;
  markerDetail: MarkerDetail;
  areCaptionsHidden?: boolean;
  /** Height of whatever covers the bottom of the map. */
  bottomInset: number;
  isInteractive?: boolean;
  /** Replaces the style chosen in the settings. */
  styleId?: MapStyleId;
  progressM?: number;
  /** Drawn above the track. */
  overlay?: MapOverlay;
  markers?: MapMarker[];
  /** Receives null when the user taps the map beside the points. */
  onPointSelect?: (point: PointOfInterest | null) => void;
  onUserGesture?: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
  /** Covers the map, below its attribution. */
  children?: ReactNode;
}

/** The base map with a track, its points, the attribution and any notice about the map itself. */
export function TrackMap(props: TrackMapProps) {
  const { track, camera, markerDetail, overlay, onPointSelect, isInteractive = false } = props;
  const { MapView } = useServices();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const isFocused = useIsFocused();
  const [defaultStyleId] = useSetting('mapStyleId');
  const [defaultProfile] = useSetting('defaultProfile');
  const color = useTrackSummary(track?.id)?.color ?? TRACK_COLORS.orange;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [tileFeatures, setTileFeatures] = useState<Feature[]>([]);

  const style = useMapStyle(props.styleId ?? defaultStyleId, viewport?.center ?? camera.center);
  const isDarkStyle = style.styleId !== null && MAP_STYLES[style.styleId].isDark;
  const isDarkMap = isDarkTheme || isDarkStyle;
  const isDimmed = isDarkTheme && style.styleId !== null && !isDarkStyle;
  const dimLayer = useMemo(() => buildDimLayer(fixedColors.night, isDimmed), [isDimmed]);
  const queryLayers = markerDetail === 'all' && style.styleId !== null ? TILE_POINT_LAYERS : [];
  const trackOverlay = useTrackOverlay(track, color, props.progressM ?? 0, isDarkMap);
  const trackMarkers = useTrackMarkers({
    track,
    markerDetail,
    areCaptionsHidden: props.areCaptionsHidden,
    viewport,
    tileFeatures,
    onPointPress: onPointSelect,
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      {isFocused && <StatusBar style={isDarkMap ? 'light' : 'dark'} />}
      <MapView
        styleId={style.styleId}
        backgroundColor={colors.mapBackground}
        isTerrainVisible={(track?.profile ?? defaultProfile) === 'hiking'}
        sources={{ ...trackOverlay.sources, ...overlay?.sources }}
        layers={[dimLayer, ...trackOverlay.layers, ...(overlay?.layers ?? []), ...queryLayers]}
        images={IMAGES}
        markers={[...trackMarkers, ...(props.markers ?? [])]}
        camera={camera}
        isInteractive={isInteractive}
        queryLayerIds={queryLayers.map((layer) => layer.id)}
        onVisibleFeaturesChange={setTileFeatures}
        onViewportChange={(nextViewport) => {
          setViewport(nextViewport);
          props.onViewportChange?.(nextViewport);
        }}
        onUserGesture={() => props.onUserGesture?.()}
        onPress={() => onPointSelect?.(null)}
        onStyleLoad={style.handleStyleLoad}
        onStyleError={style.handleStyleError}
      />
      {props.children}
      <MapFooter
        bottomInset={props.bottomInset}
        hasBaseMap={style.styleId !== null}
        notice={style.notice}
        onRetry={style.retryStyle}
        scaleViewport={isInteractive ? viewport : null}
      />
    </View>
  );
}
