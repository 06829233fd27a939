import {createNativeBottomTabNavigator} from '@react-navigation/bottom-tabs/unstable';
import {Platform} from 'react-native';

/** {Navigator, Screen} of the system tab bar on iOS. Android uses the app's own tab bar. */
export const NativeTabs =
  Platform.OS === 'ios' ? createNativeBottomTabNavigator() : null;
