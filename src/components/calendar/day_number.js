import {View} from 'react-native';
import {FONTS, RADIUS} from '../../theme/tokens';
import {getDayOfMonth} from '../../utils/calendar_periods';
import {Text} from '../controls/text';
import {createStyles} from '../hooks/use_theme';

export function DayNumber({day, isSelected, isToday}) {
  const styles = useStyles();
  const unselectedColor = isToday ? 'accent' : 'text';
  return (
    <View
      style={[
        styles.circle,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}>
      <Text
        variant="rowTitle"
        color={isSelected ? 'onAccent' : unselectedColor}
        maxFontSizeMultiplier={1.6}
        style={!isSelected && !isToday && styles.regularNumber}>
        {getDayOfMonth(day)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  circle: {
    minWidth: 32,
    minHeight: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  today: {backgroundColor: colors.accentSoft},
  selected: {backgroundColor: colors.accent},
  regularNumber: {fontFamily: FONTS.medium},
}));
