import {useEffect, useMemo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {createTheme} from '../../theme/theme';
import {ThemeContext} from '../hooks/use_theme';

/** `preference` is 'light', 'dark' or 'system'. `system` is the service that paints the window. */
export function ThemeProvider({preference, profileColor, system, children}) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(
    () => createTheme(scheme, profileColor),
    [scheme, profileColor],
  );

  useEffect(() => {
    system.setBackgroundColor(theme.colors.background);
  }, [system, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
