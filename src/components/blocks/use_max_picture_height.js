import {useWindowDimensions} from 'react-native';

const WINDOW_HEIGHT_RATIO = 0.6;

/** Returns the height that keeps an image or a drawing within one screen. */
export const useMaxPictureHeight = () =>
  useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
