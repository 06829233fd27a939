import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {createTheme} from '../../theme/theme';
import {useStore} from '../hooks/use_store';
import {ThemeContext} from '../hooks/use_theme';

/** A full-screen background without the status bar, dark in both themes. */
export const DarkScreen = observer(function DarkScreen({
  onAccessibilityEscape,
  children,
}) {
  const profileColor = useStore().settings.profile.color;
  const theme = useMemo(
    () => createTheme('dark', profileColor),
    [profileColor],
  );
  const isFocused = useIsFocused();
  return (
    <ThemeContext.Provider value={theme}>
      {isFocused && <StatusBar hidden animated />}
      <View
        onAccessibilityEscape={onAccessibilityEscape}
        style={[styles.screen, {backgroundColor: theme.colors.background}]}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
});

const styles = StyleSheet.create({screen: {flex: 1}});
