import { useMemo, type Ref } from 'react';
import Svg, { Circle, G, Image, Path, Rect } from 'react-native-svg';

import type { CameraPosition } from '@core/map/camera';
import {
  buildShareImagePath,
  projectToShareImage,
  SHARE_IMAGE_SIZE_PX as SIZE,
} from '@core/map/shareImageLayout';
import { getTrackPosition } from '@core/track/trackQueries';
import type { OpenTrackProps } from '@features/common/TrackRoute';
import { fixedColors, lightColors } from '@ui/tokens';

import { ShareCaption } from './ShareCaption';

interface ShareImageProps extends OpenTrackProps {
  ref: Ref<Svg>;
  camera: CameraPosition;
  layoutSize: number;
  snapshotUri: string | null;
  onSnapshotLoad: () => void;
}

/** The picture that is shared. It has the same colours in both themes. */
export function ShareImage(props: ShareImageProps) {
  const { ref, summary, track, camera, layoutSize, snapshotUri, onSnapshotLoad } = props;
  const trackPath = useMemo(() => buildShareImagePath(track, camera), [track, camera]);
  const [startX, startY] = projectToShareImage(getTrackPosition(track, 0), camera);
  const [endX, endY] = projectToShareImage(getTrackPosition(track, track.distanceM), camera);
  return (
    <Svg ref={ref} width={layoutSize} height={layoutSize} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Rect width={SIZE} height={SIZE} fill={lightColors.surfaceVariant} />
      {snapshotUri && (
        <Image href={{ uri: snapshotUri }} width={SIZE} height={SIZE} onLoad={onSnapshotLoad} />
      )}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={trackPath} stroke={fixedColors.white} strokeWidth={18} />
        <Path d={trackPath} stroke={summary.color} strokeWidth={11} />
      </G>
      <G stroke={fixedColors.white} strokeWidth={5}>
        <Circle cx={endX} cy={endY} r={15} fill={summary.color} />
        <Circle cx={startX} cy={startY} r={15} fill={lightColors.primary} />
      </G>
      <ShareCaption summary={summary} track={track} />
    </Svg>
  );
}
