import {View} from 'react-native';
import {MIN_TOUCH_TARGET, RADIUS} from '../../../theme/tokens';
import {Text} from '../../controls/text';
import {Touchable} from '../../controls/touchable';
import {createStyles} from '../../hooks/use_theme';

const GAP = 6;

/** A radio group of `options` ([{value, label}]) in `columnCount` columns. */
export function ChoiceGrid({label, options, value, columnCount, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              {width: `${Math.floor(1000 / columnCount) / 10}%`},
            ]}>
            <View style={[styles.option, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onAccent' : 'text'}
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  target: {minHeight: MIN_TOUCH_TARGET + 2, padding: GAP / 2},
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.accent},
  label: {textAlign: 'center'},
}));
