import {useWindowDimensions} from 'react-native';
import {SIDEBAR} from '../../theme/tokens';

const MIN_TABLET_HEIGHT = 600;

/** True when the sidebar replaces the tab bar. */
export const useWideLayout = () =>
  useWindowDimensions().width >= SIDEBAR.minWindowWidth;

/** True for a wide window that is also tall, unlike a phone on its side. */
export function useTabletLayout() {
  const {width, height} = useWindowDimensions();
  return width >= SIDEBAR.minWindowWidth && height >= MIN_TABLET_HEIGHT;
}
