import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The tab navigator provides how much of its screens the tab bar covers. */
export const BottomInsetContext = createContext(null);

/** Returns the height at the bottom of a screen that the home bar or the tab bar covers. */
export function useBottomInset() {
  const {bottom} = useSafeAreaInsets();
  return useContext(BottomInsetContext) ?? bottom;
}
