export const MAX_TRACK_NAME_LENGTH = 80;

/** Collapses whitespace and cuts to the maximum length without splitting a surrogate pair. */
export function normalizeTrackName(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_TRACK_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}
