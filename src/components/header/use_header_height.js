import {useTabletLayout} from '../hooks/use_wide_layout';

const COMPACT_HEIGHT = 52;
const TABLET_HEIGHT = 72;

/** Returns the minimum height of the bar at the top of a screen and of the sidebar. */
export const useHeaderHeight = () =>
  useTabletLayout() ? TABLET_HEIGHT : COMPACT_HEIGHT;
