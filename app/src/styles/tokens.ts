import { useColorScheme } from 'react-native';

/** Grounds that carry white text and icons, the same in light and dark. */
export const SOLID = {
  red: '#C81E1E',
  navy: '#0D4C92',
  deepBlue: '#1E40AF',
  blue: '#2563EB',
  green: '#166534',
  amber: '#92400E',
  slate: '#475569',
} as const;
export type Solid = keyof typeof SOLID;

const light = {
  ground: '#F8FAFC',
  wash: 'linear-gradient(160deg, #CFEDE4 0%, #EEF2F7 45%, #DAE8FA 100%)',
  card: '#FFFFFF',
  line: '#E8EDF3',
  outline: '#CBD5E1',
  fieldOutline: '#7C8BA1',
  text: '#1E293B',
  secondary: '#475569',
  brand: '#0D4C92',
  onBrand: '#FFFFFF',
  onSolid: '#FFFFFF',
  veil: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: '0 2px 8px rgba(15, 23, 42, 0.07)',
  raisedShadow: '0 6px 24px rgba(15, 23, 42, 0.28)',
  mapGround: '#E9EEF4',
  mapLine: '#D8E0EA',
  neutral: '#475569',
  neutralSoft: '#EEF2F7',
  info: '#0D4C92',
  infoSoft: '#E6F0FD',
  good: '#166534',
  goodSoft: '#E7F8EC',
  waiting: '#92400E',
  waitingSoft: '#FFF4E0',
  bad: '#C81E1E',
  badSoft: '#FEF0F0',
};

const dark: typeof light = {
  ...light,
  ground: '#0B1220',
  wash: 'linear-gradient(160deg, #0E2A2B 0%, #0B1220 45%, #0F1F3D 100%)',
  card: '#182236',
  line: '#26334B',
  outline: '#3B4A66',
  text: '#E8EEF7',
  secondary: '#A9B7CB',
  brand: '#9CC4FF',
  onBrand: '#08203F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  raisedShadow: '0 6px 24px rgba(0, 0, 0, 0.7)',
  mapGround: '#202C44',
  mapLine: '#2D3B57',
  neutral: '#BCC8D9',
  neutralSoft: '#26334B',
  info: '#9CC4FF',
  infoSoft: '#152B4D',
  good: '#8FE3AC',
  goodSoft: '#12301F',
  waiting: '#FCCB7E',
  waitingSoft: '#38270D',
  bad: '#FFA8A8',
  badSoft: '#3D1619',
};

export function usePalette() {
  return useColorScheme() === 'dark' ? dark : light;
}

/** Each tone is a text colour, with a matching ground named `<tone>Soft`. */
export type Tone = 'neutral' | 'info' | 'good' | 'waiting' | 'bad';
export type Ink = Tone | 'text' | 'secondary' | 'brand' | 'onBrand' | 'onSolid';

export const TILE_GRADIENT = `linear-gradient(135deg, ${SOLID.deepBlue}, ${SOLID.blue})`;

/** Android keeps only the hue of a pin's colour, so a grey one would look like the blue of a current one. */
export const LAST_KNOWN_PIN = { pinColor: '#CA9A04', opacity: 0.6 } as const;

export const TYPE = {
  display: { fontFamily: 'InterBold', fontSize: 26, lineHeight: 32 },
  headline: { fontFamily: 'InterBold', fontSize: 20, lineHeight: 26 },
  title: { fontFamily: 'InterSemiBold', fontSize: 18, lineHeight: 24 },
  label: { fontFamily: 'InterSemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'InterRegular', fontSize: 16, lineHeight: 23 },
  smallLabel: { fontFamily: 'InterSemiBold', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'InterRegular', fontSize: 14, lineHeight: 20 },
} as const;
export type TypeVariant = keyof typeof TYPE;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 28 } as const;
export const RADIUS = { control: 12, card: 16, tile: 20, round: 999 } as const;
export const SIZE = {
  target: 44,
  control: 50,
  row: 64,
  map: 200,
  viewfinder: 240,
  page: 560,
} as const;
export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;
