const TRACK_FILE_NAME = /[^/:]+\.(gpx|tcx)$/i;

/** Returns the last path segment of `uri` if it names a GPX or TCX file, and not an opaque id. */
export function getUriFileName(uri: string): string | null {
  const path = uri.replace(/[?#].*/, '');
  try {
    return TRACK_FILE_NAME.exec(decodeURIComponent(path))?.[0] ?? null;
  } catch {
    // The percent-encoding is invalid.
    return null;
  }
}
