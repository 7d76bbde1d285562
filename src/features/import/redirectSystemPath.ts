const INCOMING_FILE_PATTERN = /^(content:|file:|senda:\/\/expo-sharing)/i;

/**
 * Keeps the router away from the address of an incoming file. The file service receives the same
 * address, and the import that it starts opens the preview.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!INCOMING_FILE_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
