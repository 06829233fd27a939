import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createStyles} from '../hooks/use_theme';
import {Icon} from './icon';

const SIZE = 24;

/** The round mark of a row that is a checkbox or a radio button. */
export function SelectionMark({isSelected}) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && (
        <Icon name="check" size={15} color="onAccent" strokeWidth={3} />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  mark: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedMark: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
