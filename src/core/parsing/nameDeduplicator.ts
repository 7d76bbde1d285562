import { MAX_TRACK_NAME_LENGTH, normalizeTrackName } from '@core/track/trackName';

function appendNumber(name: string, number: number): string {
  const suffix = ` (${number})`;
  return normalizeTrackName(name.slice(0, MAX_TRACK_NAME_LENGTH - suffix.length)) + suffix;
}

/** Returns a function that never returns a name twice: a repeat of "Day" becomes "Day (2)". */
export function createNameDeduplicator(): (name: string) => string {
  const lastNumberByName = new Map<string, number>();
  return (name) => {
    let number = lastNumberByName.get(name) ?? 1;
    let distinctName = name;
    while (lastNumberByName.has(distinctName)) distinctName = appendNumber(name, ++number);
    lastNumberByName.set(distinctName, 1).set(name, number);
    return distinctName;
  };
}
