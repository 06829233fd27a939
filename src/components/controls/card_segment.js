import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createStyles} from '../hooks/use_theme';
import {Divider} from './divider';

/** One row's slice of a Card, for virtualized lists. */
export function CardSegment({isFirst, isLast, children}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  segment: {
    // In place of the last row's border: FlashList ignores a height change of one point.
    paddingBottom: 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
