// Path separators, characters that file systems or file URLs reserve, and control characters.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`]|[^ -~\u00A0-\uFFFD]|[\u202A-\u202E\u2066-\u2069]/g;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_CODE_POINT_COUNT = 60;
const FALLBACK_NAME = 'track';

/** Returns a file name that is valid on Android and iOS. `extension` has no leading dot. */
export function createSafeFileName(name: string, extension: string): string {
  const cleanName = name.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = Array.from(cleanName.replace(/^[. ]+/, ''))
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(/[. ]+$/, '');
  return `${baseName || FALLBACK_NAME}.${extension}`;
}
