export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  sm: 8,
  md: 12,
  control: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.06)',
  control: '0 1px 3px rgba(17, 24, 39, 0.16)',
  floating: '0 8px 24px rgba(17, 24, 39, 0.14)',
  tabBar: '0 -2px 12px rgba(17, 24, 39, 0.08)',
} as const;

export const TRANSITION_DURATION_MS = 220;
