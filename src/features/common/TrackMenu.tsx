import { useState } from 'react';

import type { TrackSummary } from '@core/track/track';
import { Sheet } from '@ui/components/Sheet';

import { TrackActions } from './TrackActions';
import { DeleteTrackDialog, RenameTrackDialog } from './TrackDialogs';

export type TrackMenuStep = 'menu' | 'rename' | 'delete';

interface TrackMenuProps {
  summary: TrackSummary;
  initialStep?: TrackMenuStep;
  onClose: () => void;
  onDeleted?: () => void;
}

/** The sheet of a track's actions, and the dialogs that they lead to. */
export function TrackMenu({ summary, initialStep = 'menu', onClose, onDeleted }: TrackMenuProps) {
  const [step, setStep] = useState(initialStep);

  if (step === 'rename') return <RenameTrackDialog summary={summary} onClose={onClose} />;
  if (step === 'delete') {
    return <DeleteTrackDialog summary={summary} onClose={onClose} onDeleted={onDeleted} />;
  }
  return (
    <Sheet title={summary.name} onClose={onClose}>
      <TrackActions
        summary={summary}
        onRename={() => setStep('rename')}
        onDelete={() => setStep('delete')}
        onDone={onClose}
      />
    </Sheet>
  );
}
