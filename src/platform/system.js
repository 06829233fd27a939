import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {hide, preventAutoHideAsync} from 'expo-splash-screen';
import {setBackgroundColorAsync} from 'expo-system-ui';
import {Appearance, Linking} from 'react-native';

/** Keeps the launch screen up until `system.hideLaunchScreen`. Call it before the first render. */
export const holdLaunchScreen = preventAutoHideAsync;

export const system = {
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
  setBackgroundColor: setBackgroundColorAsync,
  openSettings: () => Linking.openSettings(),
  hideLaunchScreen: hide,
  // Android rejects once the activity is gone, and its screen with it.
  setKeepAwake: isOn =>
    (isOn ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(() => {}),
};
