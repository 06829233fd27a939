import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../i18n/formatting';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {DAYS_PER_WEEK, listWeekDays} from '../../utils/calendar_periods';
import {Text} from '../controls/text';

/** Weekday initials above `weeks`: rows of seven days, with null for an empty cell. */
export function WeekGrid({
  weeks,
  renderDay,
  weekdayStyle = 'weekdayNarrow',
  rowStyle,
}) {
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {listWeekDays(weeks[0].at(-1)).map(day => (
          <Text
            key={day}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.weekday}>
            {formatDate(day, weekdayStyle)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={[styles.row, rowStyle]}>
          {week.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow window the grid extends into the screen padding to keep its targets.
  grid: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TOUCH_TARGET,
    alignSelf: 'center',
  },
  row: {flexDirection: 'row'},
  weekday: {flex: 1, paddingVertical: 6, textAlign: 'center'},
  cell: {flex: 1, minWidth: 0},
});
