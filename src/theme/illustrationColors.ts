/**
 * Palette of the glossary illustrations. A material has three tones: the base for its front face,
 * `Light` for its top face and `Dark` for its side face and joints.
 */
export const illustrationColors = {
  ink: '#1A1A2E',
  muted: '#7B8290',
  white: '#FFFFFF',
  accent: '#B20000',
  accentMedium: '#D9625A',
  accentLight: '#F3B9B4',

  brick: '#DDA384',
  brickLight: '#EDC4AD',
  brickDark: '#A9623F',
  concrete: '#B9BFC9',
  concreteLight: '#E0E3E9',
  concreteDark: '#8A919E',
  earth: '#CBA673',
  earthLight: '#E8D7B9',
  earthDark: '#94703F',
  plaster: '#F6ECD9',
  plasterLight: '#FDF9F0',
  plasterDark: '#D9CBB0',
  slate: '#667082',
  slateLight: '#8D96A6',
  slateDark: '#454C5B',
  steel: '#8CA7C1',
  steelLight: '#C5D5E4',
  steelDark: '#5B7793',
  stone: '#CFC9BC',
  stoneLight: '#E8E4DB',
  stoneDark: '#979080',
  wood: '#E6B96F',
  woodLight: '#F3D9A6',
  woodDark: '#A8742F',

  bamboo: '#BFCB72',
  foliage: '#6FA363',
  glass: '#BFE1F3',
  navy: '#2F5597',
  straw: '#E9D588',
  yellow: '#F4C247',
} as const;

export type IllustrationColor = keyof typeof illustrationColors;
