import {listMonthWeeks, listWeekDays} from '../../utils/calendar_periods';
import {createStyles} from '../hooks/use_theme';
import {useTabletLayout} from '../hooks/use_wide_layout';
import {DayCell} from './day_cell';
import {MAX_TITLE_COUNT} from './day_titles';
import {useDaySummaries} from './use_day_summaries';
import {WeekGrid} from './week_grid';

/** The month of `selectedDay`, or its week when `unit` is 'day'. */
export function DayGrid({unit, range, selectedDay, today, onSelectDay}) {
  const styles = useStyles();
  const isTablet = useTabletLayout();
  const isMonth = unit === 'month';
  const showsTitles = isTablet && isMonth;
  const summaries = useDaySummaries(
    range,
    today,
    showsTitles ? MAX_TITLE_COUNT : 0,
  );
  return (
    <WeekGrid
      weeks={
        isMonth ? listMonthWeeks(selectedDay) : [listWeekDays(selectedDay)]
      }
      weekdayStyle={isTablet ? 'weekdayShort' : 'weekdayNarrow'}
      rowStyle={showsTitles && styles.ruledRow}
      renderDay={day => (
        <DayCell
          day={day}
          summary={summaries[day]}
          isSelected={day === selectedDay}
          isToday={day === today}
          showsTitles={showsTitles}
          onPress={onSelectDay}
        />
      )}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  ruledRow: {borderTopWidth: 1, borderColor: colors.border},
}));
