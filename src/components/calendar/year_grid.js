import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {listMonths} from '../../utils/calendar_periods';
import {MiniMonth} from './mini_month';
import {useDaySummaries} from './use_day_summaries';

function getMonthWidth(windowWidth) {
  if (windowWidth < 360) {
    return '46%';
  }
  return windowWidth < 960 ? '30.5%' : '22.5%';
}

export function YearGrid({range, today, onSelectMonth}) {
  const summaries = useDaySummaries(range, today);
  const width = getMonthWidth(useWindowDimensions().width);
  return (
    <View style={styles.grid}>
      {listMonths(range).map(month => (
        <MiniMonth
          key={month}
          month={month}
          today={today}
          summaries={summaries}
          onPress={onSelectMonth}
          style={{width}}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 12,
    paddingTop: 6,
  },
});
