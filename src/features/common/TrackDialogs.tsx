import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { TrackSummary } from '@core/track/track';
import { normalizeTrackName } from '@core/track/trackName';
import { useStores } from '@features/app/appContext';
import { ButtonRow } from '@ui/components/Button';
import { ConfirmDialog, Dialog } from '@ui/components/Dialog';

import { TrackNameField } from './TrackNameField';

interface TrackDialogProps {
  summary: TrackSummary;
  onClose: () => void;
}

export function RenameTrackDialog({ summary, onClose }: TrackDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('rename.title')} onClose={onClose}>
      <RenameForm summary={summary} onClose={onClose} />
    </Dialog>
  );
}

/** The text lives inside the dialog's portal, whose delayed updates would move the caret. */
function RenameForm({ summary, onClose }: TrackDialogProps) {
  const { t } = useTranslation();
  const { library } = useStores();
  const [text, setText] = useState(summary.name);
  const name = normalizeTrackName(text);

  function saveName() {
    if (name === '') return;
    void library.getState().updateTrack(summary.id, { name });
    onClose();
  }

  return (
    <>
      <TrackNameField value={text} onChange={setText} onSubmit={saveName} shouldFocus />
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), variant: 'secondary', isCompact: true, onPress: onClose },
          { label: t('common.save'), isCompact: true, isDisabled: name === '', onPress: saveName },
        ]}
      />
    </>
  );
}

export function DeleteTrackDialog(props: TrackDialogProps & { onDeleted?: () => void }) {
  const { summary, onClose, onDeleted } = props;
  const { t } = useTranslation();
  const { library, follow, toasts } = useStores();
  const isFollowed = useStore(follow, (state) => state.trackId === summary.id);

  async function deleteTrack() {
    if (!(await library.getState().deleteTrack(summary.id))) return;
    toasts.getState().showToast({ kind: 'success', messageKey: 'trackDeleted' });
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      confirmLabel={t('common.delete')}
      title={t('deleteTrack.title')}
      message={t(isFollowed ? 'deleteTrack.followedMessage' : 'deleteTrack.message', {
        name: summary.name,
      })}
      onConfirm={deleteTrack}
      onClose={onClose}
    />
  );
}
