import type { ColorName } from '../../theme';

/** Text and background pairs with at least 4.5:1 contrast in both themes. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  positive: { foreground: 'primary', background: 'primaryTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof TONES;
