import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@features/app/appContext';
import { openTab, openTrackFromLibrary } from '@features/navigation/routes';
import type { ImportItem } from '@state/import/importItem';

/** A small file is saved sooner than this, with no screen flashing by. */
const PROGRESS_SCREEN_DELAY_MS = 300;

type ImportAttention = 'none' | 'progress' | 'decision' | 'saved';

function getImportAttention(items: ImportItem[]): ImportAttention {
  const [firstItem] = items;
  if (!firstItem) return 'none';
  if (items.length > 1) return 'decision';
  const { status } = firstItem.stage;
  if (status === 'saved') return 'saved';
  if (status === 'preview' || status === 'duplicate') return 'decision';
  // The URL screen shows its own progress and errors, beside the address.
  if (firstItem.sourceType === 'url') return 'none';
  return status === 'failed' ? 'decision' : 'progress';
}

/** Opens the import screen when an import needs the user, and leaves it when one file is saved. */
export function ImportNavigator() {
  const { imports, toasts } = useStores();
  const attention = useStore(imports, (state) => getImportAttention(state.items));

  useEffect(() => {
    if (attention !== 'progress' && attention !== 'decision') return;
    const timer = setTimeout(
      () => router.navigate('/import'),
      attention === 'progress' ? PROGRESS_SCREEN_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [attention]);

  useEffect(() => {
    const [item] = imports.getState().items;
    if (attention !== 'saved' || item?.stage.status !== 'saved') return;
    const { trackIds, isTruncated } = item.stage;
    imports.getState().dismissAllItems();
    toasts
      .getState()
      .showToast(
        isTruncated
          ? { kind: 'info', messageKey: 'importTruncated' }
          : { kind: 'success', messageKey: trackIds.length > 1 ? 'tracksAdded' : 'trackAdded' },
      );
    const isFromOutsideLibrary = item.sourceType === 'url' || item.sourceType === 'shared';
    if (isFromOutsideLibrary && trackIds.length === 1) openTrackFromLibrary(trackIds[0]!);
    else openTab('/');
  }, [attention, imports, toasts]);

  return null;
}
