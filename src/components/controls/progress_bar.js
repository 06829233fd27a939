import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createStyles} from '../hooks/use_theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({fraction, label, style}) {
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: {height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent},
}));
