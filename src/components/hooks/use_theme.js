import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {createTheme} from '../../theme/theme';

export const ThemeContext = createContext(createTheme('light'));

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for the styles of `buildStyles(theme)`, built once per theme. */
export function createStyles(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
