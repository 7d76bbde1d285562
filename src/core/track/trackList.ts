import type { SortOrder } from '@core/settings/settings';

import type { TrackSummary } from './track';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/’/g, "'");
}

/** Keeps the tracks whose name contains every word of `query`, ignoring case and accents. */
export function filterTracks<Track extends Pick<TrackSummary, 'name'>>(
  tracks: Track[],
  query: string,
): Track[] {
  const words = foldText(query).match(/\S+/g);
  if (words === null) return tracks;
  return tracks.filter(({ name }) => {
    const foldedName = foldText(name);
    return words.every((word) => foldedName.includes(word));
  });
}

/** Returns a sorted copy: newest first, by name ("Stage 2" before "Stage 10"), or shortest first. */
export function sortTracks<Track extends Pick<TrackSummary, 'name' | 'distanceM' | 'createdAt'>>(
  tracks: Track[],
  sortOrder: SortOrder,
  locale: string,
): Track[] {
  switch (sortOrder) {
    case 'newest':
      return [...tracks].sort(compareCreationTimes).reverse();
    case 'distance':
      return [...tracks].sort((first, second) => first.distanceM - second.distanceM);
    case 'name': {
      const collator = new Intl.Collator(locale, { numeric: true });
      return [...tracks].sort((first, second) => collator.compare(first.name, second.name));
    }
  }
}

/** Oldest first. ISO 8601 times in UTC sort as strings. */
export function compareCreationTimes(
  first: Pick<TrackSummary, 'createdAt'>,
  second: Pick<TrackSummary, 'createdAt'>,
): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? -1 : 1;
}
