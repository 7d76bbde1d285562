import { useTranslation } from 'react-i18next';

import { MAX_TRACK_NAME_LENGTH, normalizeTrackName } from '@core/track/trackName';
import { TextField } from '@ui/components/TextField';

interface TrackNameFieldProps {
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  shouldFocus?: boolean;
}

export function TrackNameField({ value, onChange, onSubmit, shouldFocus }: TrackNameFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('rename.label')}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      maxLength={MAX_TRACK_NAME_LENGTH}
      autoFocus={shouldFocus}
      selectTextOnFocus={shouldFocus}
      returnKeyType="done"
      hint={`${value.length} / ${MAX_TRACK_NAME_LENGTH}`}
      error={normalizeTrackName(value) === '' ? t('rename.emptyError') : undefined}
    />
  );
}
