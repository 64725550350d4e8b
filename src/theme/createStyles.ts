import { StyleSheet } from 'react-native';
import { useTheme } from './AppThemeProvider';
import { darkTheme, lightTheme, type Theme } from './themes';

/** Builds the light and dark style sheets once and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
