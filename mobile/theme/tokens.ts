/** Tailwind class names, Paper's theme and the map all take their values from here. */
export const colors = {
  page: '#FFFFFF',
  tint: '#F5F7FB',
  field: '#F4F4F4',
  track: '#E6EAF2',
  muted: '#9DB2CE',
  ink: '#21202B',
  secondary: '#4E6393',
  hint: '#5F6673',
  /** For card outlines only: too light for text. */
  outline: '#FF1D85',
  brand: '#DB0F6E',
  ember: '#D23F0C',
  danger: '#C81E1E',
  'danger-tint': '#FEF1F1',
  success: '#15803D',
  warning: '#9A3412',
  'warning-tint': '#FFF4EA',
  /** A parcel's caution: its mark, and the ground of its text. Both carry ink. */
  caution: '#FACC15',
  cautionGround: '#FEF9C3',
  backdrop: 'rgba(33, 32, 43, 0.5)',
} as const;
export type ColorName = keyof typeof colors;

export const statusColors = {
  pending: '#6B7280',
  in_progress: '#2563EB',
  completed: '#15803D',
  interrupted: '#F97316',
  excluded: '#DC2626',
} as const;

/** Members' shares in a proposed split. None may be taken for a status or the brand. */
const shareColors = [
  '#7C3AED',
  '#0E9AA7',
  '#D4AF0A',
  '#7C4A21',
  '#C4A7F7',
  '#1E1B4B',
  '#7DE0EE',
  '#D2A679',
  '#701A75',
  '#B5C94C',
] as const;

const channelsOf = (index: number) =>
  [1, 3, 5].map((at) => parseInt(shareColors[index % shareColors.length]?.slice(at, at + 2) ?? '', 16));

/** Past the tenth, each round of shares blends the colours with those a step further along. */
export function shareColor(index: number) {
  const other = channelsOf(index + Math.floor(index / shareColors.length));
  const blend = channelsOf(index).map((channel, at) => Math.round((channel + (other[at] ?? 0)) / 2));
  return `#${blend.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

export const brandGradient = [colors.ember, colors.brand] as const;

export const fonts = { regular: 'App-Regular', bold: 'App-Bold' } as const;

export const sizes = { target: 48, field: 52, readable: 640 } as const;

export const shadows = {
  floating: { boxShadow: '0 2px 8px rgba(33, 32, 43, 0.28)' },
  rising: { boxShadow: '0 -2px 10px rgba(33, 32, 43, 0.12)' },
} as const;
