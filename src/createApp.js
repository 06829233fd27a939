import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {registerSheets} from './components/sheets/sheet_registry';
import {i18n} from './i18n/i18n';
import {Launch} from './screens/Launch';

/**
 * Returns the app's root component. `createServices()` returns, or resolves
 * with, everything that differs between a phone, the preview and a test.
 * The root's children render above the app, inside all of its providers.
 */
export function createApp(createServices) {
  registerSheets();
  return function Ribbonleaf({children}) {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <I18nextProvider i18n={i18n}>
              <Launch createServices={createServices}>{children}</Launch>
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({root: {flex: 1}});
