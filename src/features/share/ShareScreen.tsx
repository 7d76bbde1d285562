import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type Svg from 'react-native-svg';

import { createSafeFileName } from '@core/export/fileName';
import { getShareImageCamera, SHARE_IMAGE_SIZE_PX } from '@core/map/shareImageLayout';
import { useServices, useSetting, useStores } from '@features/app/appContext';
import { TrackRoute, type OpenTrackProps } from '@features/common/TrackRoute';
import { useGoBack } from '@features/navigation/useGoBack';
import { Button } from '@ui/components/Button';
import { ScreenScrollView, StackScreen } from '@ui/components/Screen';
import { Text } from '@ui/components/Text';
import { createStylesHook, useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { useExclusiveAction } from '@ui/useExclusiveAction';
import { useLayoutSize } from '@ui/useLayoutSize';

import { ShareImage } from './ShareImage';
import { useSnapshot } from './useSnapshot';

export function ShareScreen() {
  return <TrackRoute render={(props) => <SharePreview {...props} />} />;
}

function SharePreview({ summary, track }: OpenTrackProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const styles = useStyles();
  const colors = useColors();
  const { svgCapture, files } = useServices();
  const { toasts } = useStores();
  const [styleId] = useSetting('mapStyleId');
  const camera = useMemo(() => getShareImageCamera(summary.bounds), [summary.bounds]);
  const snapshot = useSnapshot(styleId, camera);
  const svg = useRef<Svg>(null);
  const [frameSize, handleLayout] = useLayoutSize();

  const layoutSize = svgCapture.getLayoutSize(SHARE_IMAGE_SIZE_PX);

  const [isSharing, shareImage] = useExclusiveAction(async () => {
    if (!svg.current) return;

    try {
      const png = await svgCapture.capturePng(svg.current, SHARE_IMAGE_SIZE_PX);
      const name = createSafeFileName(summary.name, 'png');
      await files.shareFile({ name, mimeType: 'image/png', encoding: 'base64', chunks: [png] });
    } catch {
      toasts.getState().showToast({ kind: 'error', messageKey: 'shareFailed' });
    }
  });

  const footer = (
    <Button
      icon="share-variant"
      label={t('share.submit')}
      isDisabled={!snapshot.isSettled || isSharing}
      onPress={shareImage}
    />
  );
  return (
    <StackScreen isModal title={t('share.title')} onBack={goBack} footer={footer}>
      <ScreenScrollView>
        <View style={styles.content}>
          <View
            accessible
            role="img"
            aria-label={t('share.imageLabel', { name: summary.name })}
            onLayout={handleLayout}
            style={styles.frame}
          >
            {/* The capture needs the image at its own layout size, so the preview scales it to fit. */}
            {frameSize && (
              <View
                style={[
                  styles.image,
                  {
                    width: layoutSize,
                    height: layoutSize,
                    transform: [{ scale: frameSize.width / layoutSize }],
                  },
                ]}
              >
                <ShareImage
                  ref={svg}
                  summary={summary}
                  track={track}
                  camera={camera}
                  layoutSize={layoutSize}
                  snapshotUri={snapshot.uri}
                  onSnapshotLoad={snapshot.handleImageLoad}
                />
              </View>
            )}
          </View>
          <View style={styles.status}>
            {!snapshot.isSettled && <ActivityIndicator color={colors.success} />}
            <Text variant="secondary" color="textSecondary" style={styles.hint}>
              {t(snapshot.isSettled ? 'share.hint' : 'share.loading')}
            </Text>
          </View>
        </View>
      </ScreenScrollView>
    </StackScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceVariant,
  },
  image: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  status: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  hint: { flexShrink: 1, textAlign: 'center' },
}));
