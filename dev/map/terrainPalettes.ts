import type { MapStyleId } from '@core/map/mapStyles';

export interface TerrainPalette {
  land: string;
  wood: string;
  scrub: string;
  grass: string;
  crop: string;
  snow: string;
  shadow: string;
  highlight: string;
  contour: string;
  water: string;
  road: string;
  roadCasing: string;
  path: string;
  label: string;
  labelHalo: string;
}

export const TERRAIN_PALETTES: Record<MapStyleId, TerrainPalette> = {
  outdoors: {
    land: '#E4E6CB',
    wood: '#C5D6A6',
    scrub: '#D2DDB4',
    grass: '#DAE2BC',
    crop: '#E0E3C2',
    snow: '#F8FAF8',
    shadow: 'rgba(58, 78, 44, 0.075)',
    highlight: 'rgba(255, 255, 240, 0.16)',
    contour: 'rgba(122, 108, 62, 0.5)',
    water: '#74B0DC',
    road: '#FFFDF6',
    roadCasing: 'rgba(122, 108, 62, 0.3)',
    path: '#6A5836',
    label: '#2C3836',
    labelHalo: 'rgba(252, 250, 244, 0.9)',
  },
  satellite: {
    land: '#7C7558',
    wood: '#39552A',
    scrub: '#566636',
    grass: '#6C7642',
    crop: '#7E7F4A',
    snow: '#E6ECF0',
    shadow: 'rgba(4, 14, 12, 0.17)',
    highlight: 'rgba(240, 236, 170, 0.12)',
    contour: 'rgba(0, 0, 0, 0)',
    water: '#4F8FA8',
    road: '#DDD3B8',
    roadCasing: 'rgba(0, 0, 0, 0.25)',
    path: '#EDE6D0',
    label: '#FFFFFF',
    labelHalo: 'rgba(12, 20, 12, 0.8)',
  },
  streets: {
    land: '#F3F0E8',
    wood: '#E2EAD6',
    scrub: '#E9EDDD',
    grass: '#ECEFE0',
    crop: '#F0EFE2',
    snow: '#FFFFFF',
    shadow: 'rgba(84, 90, 84, 0.04)',
    highlight: 'rgba(255, 255, 255, 0.2)',
    contour: 'rgba(0, 0, 0, 0)',
    water: '#8FC1E6',
    road: '#FFE2A0',
    roadCasing: '#D2B273',
    path: '#8C867A',
    label: '#33393B',
    labelHalo: 'rgba(255, 255, 255, 0.9)',
  },
  dark: {
    land: '#242E2B',
    wood: '#1F2D26',
    scrub: '#222F29',
    grass: '#25312A',
    crop: '#27312B',
    snow: '#394547',
    shadow: 'rgba(0, 4, 4, 0.15)',
    highlight: 'rgba(200, 224, 210, 0.04)',
    contour: 'rgba(160, 184, 168, 0.34)',
    water: '#35678C',
    road: '#66726E',
    roadCasing: 'rgba(0, 0, 0, 0.3)',
    path: '#A9AF9C',
    label: '#DAD8CC',
    labelHalo: 'rgba(17, 24, 24, 0.9)',
  },
};
