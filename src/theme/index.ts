export * from './AppThemeProvider';
export * from './colors';
export * from './createStyles';
export * from './metrics';
export type { Theme } from './themes';
export * from './typography';
export * from './useNavigationTheme';
