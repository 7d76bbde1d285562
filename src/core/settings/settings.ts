import type { MapStyleId } from '@core/map/mapStyles';
import type { Profile } from '@core/track/track';

export const LANGUAGES = ['en', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const SORT_ORDERS = ['newest', 'name', 'distance'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const MIN_THRESHOLD_M = 20;
export const MAX_THRESHOLD_M = 500;

export interface Settings {
  language: Language;
  theme: (typeof THEME_CHOICES)[number];
  units: UnitSystem;
  mapStyleId: MapStyleId;
  alertsEnabled: boolean;
  thresholdM: number;
  vibrate: boolean;
  beep: boolean;
  defaultProfile: Profile;
  keepScreenOn: boolean;
  isCourseUp: boolean;
  sortOrder: SortOrder;
}

/** `localeTags` are the phone's BCP 47 tags, most preferred first. */
export function createDefaultSettings(localeTags: string[]): Settings {
  const phoneLanguage = localeTags
    .map((localeTag) => LANGUAGES.find((language) => language === localeTag.split('-')[0]))
    .find((language) => language !== undefined);
  return {
    language: phoneLanguage ?? 'en',
    theme: 'system',
    units: 'metric',
    mapStyleId: 'outdoors',
    alertsEnabled: true,
    thresholdM: 50,
    vibrate: true,
    beep: true,
    defaultProfile: 'hiking',
    keepScreenOn: true,
    isCourseUp: false,
    sortOrder: 'newest',
  };
}
