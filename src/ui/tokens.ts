import type { TextStyle } from 'react-native';

const light = {
  ground: '#F5F4EE',
  card: '#FFFFFF',
  /** Tracks of meters, and other fills that stand back. */
  well: '#E9E8E0',
  line: '#DAD9D0',
  /** The edge of a field, at 3:1 against its surroundings. */
  edge: '#848B85',
  text: '#171B18',
  quiet: '#5C645E',
  accent: '#1B7546',
  onAccent: '#FFFFFF',
  accentSoft: '#E0F0E5',
  warning: '#8F5A00',
  warningFill: '#C07F0A',
  warningSoft: '#FBF0D9',
  danger: '#B3261E',
  dangerSoft: '#FBE7E4',
  bar: '#1C2822',
  onBar: '#FFFFFF',
  barAccent: '#8FE3B4',
  scrim: 'rgba(12, 16, 13, 0.45)',
  series1: '#565D58',
  series2: '#3568B5',
  series3: '#8456B0',
  series4: '#1F8291',
};

export type Colors = typeof light;

const dark: Colors = {
  ground: '#101412',
  card: '#1B211D',
  well: '#2C342F',
  line: '#343D37',
  edge: '#76817A',
  text: '#EDF1EC',
  quiet: '#A3ADA5',
  accent: '#6FD19A',
  onAccent: '#07230F',
  accentSoft: '#1E3829',
  warning: '#F0B750',
  warningFill: '#F0B750',
  warningSoft: '#382C13',
  danger: '#FF9288',
  dangerSoft: '#3E201D',
  bar: '#313D36',
  onBar: '#FFFFFF',
  barAccent: '#8FE3B4',
  scrim: 'rgba(0, 0, 0, 0.62)',
  series1: '#B8C1BA',
  series2: '#85B0F2',
  series3: '#C3A0E6',
  series4: '#66C6D3',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { field: 12, card: 18, sheet: 24, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH = 44;

/** The width of the centred column on a wide window. */
export const COLUMN = 600;

/** The width inside a card or a sheet, known before anything is measured. */
export function cardWidth(windowWidth: number): number {
  return Math.min(windowWidth, COLUMN) - 2 * (space.md + space.lg);
}

/** Text cannot be measured before it is drawn. Digits and most letters are narrower than this share of their size. */
export const CHARACTER_WIDTH = 0.64;

export const type = {
  hero: { fontSize: 38, lineHeight: 44, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
