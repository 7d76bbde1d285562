export const MAP_STYLE_IDS = ['outdoors', 'satellite', 'streets', 'dark'] as const;
export type MapStyleId = (typeof MAP_STYLE_IDS)[number];

interface MapStyle {
  /** Owner and id of the Mapbox style. */
  mapboxPath: string;
  isDark: boolean;
  hasRasterTiles: boolean;
}

export const MAP_STYLES: Record<MapStyleId, MapStyle> = {
  outdoors: { mapboxPath: 'mapbox/outdoors-v12', isDark: false, hasRasterTiles: false },
  satellite: { mapboxPath: 'mapbox/satellite-streets-v12', isDark: true, hasRasterTiles: true },
  streets: { mapboxPath: 'mapbox/streets-v12', isDark: false, hasRasterTiles: false },
  dark: { mapboxPath: 'mapbox/dark-v11', isDark: true, hasRasterTiles: false },
};

/** The live map and the offline packs must use this same string, which is their cache key. */
export function getMapStyleUrl(styleId: MapStyleId): string {
  return `mapbox://styles/${MAP_STYLES[styleId].mapboxPath}`;
}
