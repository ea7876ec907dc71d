const SUMMARY_COLORS = {
  'on-summary': '#FFFFFF',
  'summary-muted': '#B9DCDA',
  'summary-line': '#9FE1CB',
  'summary-negative': '#FFC2BD',
  'summary-inset': '#FFFFFF24',
};

const LIGHT_PALETTE = {
  background: '#F4F6F7',
  surface: '#FFFFFF',
  inset: '#EDF0F2',
  border: '#E5E7EB',
  foreground: '#111827',
  muted: '#5B6472',
  primary: '#23706F',
  'on-primary': '#FFFFFF',
  'primary-soft': '#E2F1F0',
  summary: '#1B5556',
  ...SUMMARY_COLORS,
  chart: '#358B8B',
  accent: '#FB902E',
  'accent-text': '#A34A06',
  'accent-soft': '#FFF0DF',
  positive: '#0A7550',
  'positive-soft': '#E0F4EB',
  negative: '#C62828',
  'negative-soft': '#FDE8E8',
  toast: '#111827',
  scrim: '#0F162180',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  background: '#0F1621',
  surface: '#1A2432',
  inset: '#253141',
  border: '#2C394B',
  foreground: '#ECEFF2',
  muted: '#9CA8B8',
  primary: '#63C7C2',
  'on-primary': '#0B2527',
  'primary-soft': '#17393D',
  summary: '#174547',
  ...SUMMARY_COLORS,
  chart: '#4DB3AF',
  accent: '#FB902E',
  'accent-text': '#FDB068',
  'accent-soft': '#3B2A18',
  positive: '#58D6A2',
  'positive-soft': '#14362C',
  negative: '#F88A8A',
  'negative-soft': '#42222A',
  toast: '#2C394B',
  scrim: '#000000A6',
};

/** The single definition that nativewind, navigation, icons and charts read. */
export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  heading: 'Poppins_600SemiBold',
};

/** Illustrations keep the same colours in both schemes. */
export const ARTWORK_COLORS = {
  coolSky: '#D5EBE9',
  warmSky: '#FDEBD7',
  sun: '#FDBE82',
  hill: '#B3D9D5',
  paleTeal: '#BFE0DD',
  lightTeal: '#8FC5C2',
  midTeal: '#5BA8A4',
  teal: '#358B8B',
  darkTeal: '#1B5556',
  orange: '#FB902E',
  paleOrange: '#FFD9B3',
  white: '#FFFFFF',
};
