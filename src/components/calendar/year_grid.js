import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {listMonths} from '../../utils/calendar_periods';
import {MiniMonth} from './mini_month';
import {useDaySummaries} from './use_day_summaries';

function getMonthLayout(windowWidth) {
  if (windowWidth < 360) {
    return {width: '46%', fontSize: 11};
  }
  return windowWidth < 960
    ? {width: '30.5%', fontSize: windowWidth < 600 ? 9 : 11}
    : {width: '22.5%', fontSize: 11};
}

export function YearGrid({range, today, onSelectMonth}) {
  const summaries = useDaySummaries(range, today);
  const {width, fontSize} = getMonthLayout(useWindowDimensions().width);
  return (
    <View style={styles.grid}>
      {listMonths(range).map(month => (
        <MiniMonth
          key={month}
          month={month}
          today={today}
          summaries={summaries}
          onPress={onSelectMonth}
          fontSize={fontSize}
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
