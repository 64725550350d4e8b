export type Gradient = readonly [start: string, end: string];

/** Hues for icons, bars and chart lines. They are the same in both themes and are not for text. */
export const palette = {
  green: '#16A34A',
  blue: '#3B82F6',
  amber: '#D97706',
  red: '#EF4444',
  violet: '#8B5CF6',
  cyan: '#0891B2',
  orange: '#EA580C',
  pink: '#DB2777',
  indigo: '#6366F1',
  gray: '#6B7280',
} as const;

export const logoColors = {
  background: '#FFFFFF',
  pole: '#14532D',
  pennant: '#22C55E',
} as const;

export const reviewButtonGradient: Gradient = ['#16A34A', '#166534'];

/** Credit card faces. White text has at least 4.5:1 contrast on each. */
export const cardGradients = [
  ['#312E81', '#4F46E5'],
  ['#1F2937', '#4B5563'],
  ['#134E4A', '#0F766E'],
  ['#701A3F', '#BE185D'],
] as const satisfies readonly Gradient[];

export const lightColors = {
  headerStart: '#0F3F24',
  headerEnd: '#15803D',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#F0FDF4',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  background: '#F6F7F9',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  border: '#E5E7EB',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  primaryTint: '#DCFCE7',
  negative: '#B91C1C',
  onNegative: '#FFFFFF',
  negativeTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  planTint: '#EBEBFD',
  countBadge: '#FBBF24',
  onCountBadge: '#111827',
  notice: '#EBEDF0',
  skeleton: '#E5E7EB',
  switchTrack: '#D1D5DB',
  switchThumb: '#FFFFFF',
  toast: '#1F2937',
  onToast: '#FFFFFF',
  toastAction: '#86EFAC',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  headerStart: '#052E16',
  headerEnd: '#14532D',
  background: '#000000',
  surface: '#1C1C20',
  surfaceVariant: '#2A2A2E',
  border: '#333338',
  text: '#FFFFFF',
  textSecondary: '#A1A1AA',
  primary: '#4ADE80',
  onPrimary: '#052E16',
  primaryTint: '#12301E',
  negative: '#F87171',
  onNegative: '#2A0A0A',
  negativeTint: '#3B1518',
  warning: '#FCD34D',
  warningTint: '#3A2A0A',
  planTint: '#25263B',
  notice: '#2A2A2E',
  skeleton: '#2A2A2E',
  switchTrack: '#48484E',
  toast: '#3A3A40',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Appends an alpha channel to `hexColor`, which must have the form `#RRGGBB`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}
