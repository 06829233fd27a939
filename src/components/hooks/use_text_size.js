import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '../../theme/tokens';

const LARGE_FONT_SCALE = 1.35;

/** Returns the factor by which the system enlarges the app's text. */
export const useFontScale = () =>
  Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);

/** True when the system text size calls for stacking what normally shares a line. */
export const useLargeText = () => useFontScale() >= LARGE_FONT_SCALE;

/** True when the window holds content that is `minHeight` points tall at the default text size. */
export const useFitsHeight = minHeight =>
  useWindowDimensions().height / useFontScale() >= minHeight;
