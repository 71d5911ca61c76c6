export interface FabricPreset {
  name: string;
  hex: string;
}

/** The one fabric color that is woven as a twill; every other color is a plain weave. */
export const DENIM_HEX = '#34496B';

export const DEFAULT_FABRIC_HEX = '#F1E8D4';

export const FABRIC_PRESETS: readonly FabricPreset[] = [
  { name: 'White', hex: '#FFFFFF' },
  { name: 'Black', hex: '#1B1B1D' },
  { name: 'Denim', hex: DENIM_HEX },
  { name: 'Khaki', hex: '#C3B091' },
  { name: 'Navy', hex: '#1C2745' },
  { name: 'Red', hex: '#A9242C' },
  { name: 'Grey', hex: '#9A9CA0' },
  { name: 'Cream', hex: DEFAULT_FABRIC_HEX },
];
