import { useTranslation } from 'react-i18next';

import type { ImportFailure } from '@state/import/importItem';

/** The other codes describe content that is not a track, and share one title. */
const ACCESS_ERROR_CODES = [
  'tooLarge',
  'unreadable',
  'offline',
  'unreachable',
  'timeout',
  'httpStatus',
  'saveFailed',
] as const;

export function useImportErrorText(failure: ImportFailure) {
  const { t } = useTranslation();
  const accessErrorCode = ACCESS_ERROR_CODES.find((code) => code === failure.errorCode);
  return {
    title: t(`import.errorTitle.${accessErrorCode ?? 'invalid'}`),
    message: t(`import.error.${failure.errorCode}`, { status: failure.httpStatus }),
  };
}
