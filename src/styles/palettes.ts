// Granite and blaze orange; docs/look.md says how each role is used.

export const dayPalette = {
  background: '#FFFFFF',
  raised: '#F0F1F1',
  text: '#191B1C',
  mutedText: '#53585B',
  outline: '#73787B',
  rule: '#E0E2E3',
  band: '#272B2E',
  onBand: '#FFFFFF',
  mutedOnBand: '#CDD1D3',
  blaze: '#FF8438',
  accent: '#A83C00',
  accentGround: '#FFDDC7',
  onAccentGround: '#3B1400',
  warning: '#855700',
  warningGround: '#FFF1C9',
  error: '#B0121E',
  errorGround: '#FFE4E2',
  rainGround: '#E1EDFC',
  cold: '#5B35B0',
  coldGround: '#EDE6FB',
  nightShade: '#EBEDF2',
  cloud: '#8A9399',
  sun: '#D98200',
  rain: '#1660B8',
  snow: '#0A7485',
  backdrop: '#00000080',
};

export type Palette = typeof dayPalette;

export const nightPalette: Palette = {
  background: '#090A0B',
  raised: '#1A1C1E',
  text: '#E2E3E3',
  mutedText: '#B1B6B9',
  outline: '#7F8588',
  rule: '#25282A',
  band: '#16181A',
  onBand: '#E2E3E3',
  mutedOnBand: '#B1B6B9',
  blaze: '#FF9A5C',
  accent: '#FFA873',
  accentGround: '#3D1B06',
  onAccentGround: '#FFD2B5',
  warning: '#F5C344',
  warningGround: '#281E04',
  error: '#FF9791',
  errorGround: '#330C0C',
  rainGround: '#0B1E36',
  cold: '#CDB8FF',
  coldGround: '#1F1538',
  nightShade: '#15182A',
  cloud: '#8E979D',
  sun: '#F0C25A',
  rain: '#86B8FA',
  snow: '#93DCE8',
  backdrop: '#000000B3',
};

/** Shows on light and dark grounds alike. */
export const pressedVeil = '#80868A40';
