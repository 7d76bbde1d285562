export const lightColors = {
  background: '#F3EEE3',
  surface: '#FCFAF4',
  surfaceVariant: '#E9E3D4',
  surfaceRaised: '#FCFAF4',
  divider: '#D6CFBF',
  border: '#E4DECF',
  outline: '#74807D',
  textPrimary: '#1B2626',
  textSecondary: '#4A5856',
  primary: '#24393A',
  onPrimary: '#FCFAF4',
  selection: '#D5E0BC',
  success: '#46632F',
  warning: '#96480A',
  warningContainer: '#F8E4C6',
  error: '#BF2A26',
  errorContainer: '#FAE3DD',
  alertBackground: '#BF2A26',
  onAlert: '#FFFFFF',
  location: '#2477C4',
  mapControl: '#24393A',
  onMapControl: '#F3EEE3',
  onMapControlSecondary: '#C5D0CB',
  onMapControlActive: '#8FC7F7',
  mapBackground: '#E9E3D4',
  scrim: '#11181880',
  ripple: '#74807D33',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#111818',
  surface: '#192222',
  surfaceVariant: '#243030',
  surfaceRaised: '#3C4B4A',
  divider: '#364544',
  border: '#283534',
  outline: '#7D8A87',
  textPrimary: '#EAE6DA',
  textSecondary: '#A9B5B1',
  primary: '#EAE6DA',
  onPrimary: '#1B2626',
  selection: '#36462A',
  success: '#B5CB8C',
  warning: '#F2B05E',
  warningContainer: '#41311A',
  error: '#FF8A80',
  errorContainer: '#43221F',
  alertBackground: '#BF2A26',
  onAlert: '#FFFFFF',
  location: '#5AA9F0',
  mapControl: '#2B3939',
  onMapControl: '#F3EEE3',
  onMapControlSecondary: '#C5D0CB',
  onMapControlActive: '#8FC7F7',
  mapBackground: '#1B2524',
  scrim: '#000000A6',
  ripple: '#A9B5B133',
};

/** Colours that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  night: '#111818',
  travelledLine: '#8A9694',
  illustrationHill: '#9DB47C',
  illustrationSun: '#ECC469',
};

/** Indexed by grade class: descent, then from the gentlest climb to the steepest. */
export const GRADE_COLORS = ['#93A3A1', '#8DB05C', '#DDBE45', '#E8923A', '#CF5533'];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 };
export const TOUCH_TARGET_SIZE = 48;
export const MAIN_BUTTON_HEIGHT = 56;
export const FLOATING_SHADOW = '0 2px 8px #11181840';
export const TRANSITION_MS = 200;
