import {useWindowDimensions} from 'react-native';
import {SIDEBAR} from '../../theme/tokens';

/** True when the sidebar replaces the tab bar. */
export const useWideLayout = () =>
  useWindowDimensions().width >= SIDEBAR.minWindowWidth;
