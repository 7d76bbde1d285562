import { useCallback, useEffect, useState } from 'react';

import type { CameraPosition } from '@core/map/camera';
import type { MapStyleId } from '@core/map/mapStyles';
import { SNAPSHOT_LOGICAL_SIZE } from '@core/map/shareImageLayout';
import { useServices, useStores } from '@features/app/appContext';

/** An SVG image reports no failure, so one that has not loaded by then is given up. */
const IMAGE_LOAD_TIMEOUT_MS = 8000;

const FAILURE_MESSAGE_KEYS = {
  noToken: 'snapshotNoToken',
  unreachable: 'snapshotUnreachable',
  refused: 'snapshotRefused',
  unreadable: 'snapshotUnreadable',
} as const;

type Snapshot =
  { status: 'fetching' | 'failed'; uri: null } | { status: 'drawing' | 'drawn'; uri: string };

/** Fetches the share image's map. On failure it says why, and the image keeps a plain background. */
export function useSnapshot(styleId: MapStyleId, camera: CameraPosition) {
  const { maps } = useServices();
  const { toasts } = useStores();
  const [snapshot, setSnapshot] = useState<Snapshot>({ status: 'fetching', uri: null });

  const reportFailure = useCallback(
    (reason: keyof typeof FAILURE_MESSAGE_KEYS) => {
      setSnapshot({ status: 'failed', uri: null });
      toasts.getState().showToast({ kind: 'info', messageKey: FAILURE_MESSAGE_KEYS[reason] });
    },
    [toasts],
  );

  useEffect(() => {
    let isCurrent = true;
    void maps
      .fetchSnapshot({ ...camera, styleId, logicalSize: SNAPSHOT_LOGICAL_SIZE })
      .then((result) => {
        if (!isCurrent) return;
        if ('uri' in result) setSnapshot({ status: 'drawing', uri: result.uri });
        else reportFailure(result.errorCode);
      });
    return () => {
      isCurrent = false;
    };
  }, [camera, maps, reportFailure, styleId]);

  useEffect(() => {
    if (snapshot.status !== 'drawing') return;
    const timer = setTimeout(() => reportFailure('unreadable'), IMAGE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [reportFailure, snapshot.status]);

  return {
    uri: snapshot.uri,
    isSettled: snapshot.status === 'drawn' || snapshot.status === 'failed',
    handleImageLoad: () => {
      if (snapshot.status === 'drawing') setSnapshot({ ...snapshot, status: 'drawn' });
    },
  };
}
