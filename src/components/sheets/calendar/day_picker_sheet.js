import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../../i18n/formatting';
import {MIN_TOUCH_TARGET} from '../../../theme/tokens';
import {
  addPeriods,
  getPeriodRange,
  listMonthWeeks,
} from '../../../utils/calendar_periods';
import {capitalizeText} from '../../../utils/capitalization';
import {addDays} from '../../../utils/dates';
import {DAY_CELL_HEIGHT, DayCell} from '../../calendar/day_cell';
import {PeriodButtons} from '../../calendar/period_buttons';
import {PeriodPager} from '../../calendar/period_pager';
import {useDaySummaries} from '../../calendar/use_day_summaries';
import {WeekGrid} from '../../calendar/week_grid';
import {Button} from '../../controls/button';
import {Chip} from '../../controls/chip';
import {Icon} from '../../controls/icon';
import {Text} from '../../controls/text';
import {Touchable} from '../../controls/touchable';
import {useToday} from '../../hooks/use_today';
import {Sheet, useCloseSheet} from '../sheet';
import {MonthChoices} from './month_choices';

/** Resolves with {day}; `day` is null after "Remove day", which `isRequired` hides. */
export function DayPickerSheet({day: selectedDay, title, isRequired = false}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const today = useToday();
  const [month, setMonth] = useState(selectedDay ?? today);
  const [unit, setUnit] = useState('month');
  const summaries = useDaySummaries(getPeriodRange(month, 'month'), today);
  const isYear = unit === 'year';
  const shortcuts = [
    {label: t('common.today'), day: today},
    {label: t('calendar.picker.tomorrow'), day: addDays(today, 1)},
    {label: t('calendar.picker.nextWeek'), day: addDays(today, 7)},
  ];
  const selectDay = day => closeSheet({day});
  const changePeriod = step =>
    setMonth(current => addPeriods(current, step, unit));

  function selectMonth(nextMonth) {
    setMonth(nextMonth);
    setUnit('month');
  }

  return (
    <Sheet title={title ?? t('calendar.picker.title')}>
      <View>
        <View style={styles.shortcuts}>
          {shortcuts.map(({label, day}) => (
            <Chip
              key={day}
              label={label}
              tone={day === selectedDay ? 'accent' : 'neutral'}
              onPress={() => selectDay(day)}
            />
          ))}
        </View>
        <View style={styles.bar}>
          <Touchable
            aria-expanded={isYear}
            onPress={() => setUnit(isYear ? 'month' : 'year')}
            style={styles.period}>
            <Text
              variant="heading2"
              aria-live="polite"
              style={styles.periodName}>
              {capitalizeText(formatDate(month, isYear ? 'year' : 'monthYear'))}
            </Text>
            <Icon
              name={isYear ? 'chevron-up' : 'chevron-down'}
              size={17}
              color="accent"
            />
          </Touchable>
          <PeriodButtons unit={unit} onPage={changePeriod} />
        </View>
        <PeriodPager onPage={changePeriod} style={styles.grid}>
          {isYear ? (
            <MonthChoices month={month} onSelect={selectMonth} />
          ) : (
            <WeekGrid
              weeks={listMonthWeeks(month)}
              renderDay={day => (
                <DayCell
                  day={day}
                  summary={summaries[day]}
                  isSelected={day === selectedDay}
                  isToday={day === today}
                  onPress={selectDay}
                />
              )}
            />
          )}
        </PeriodPager>
      </View>
      {Boolean(selectedDay) && !isRequired && (
        <Button
          variant="secondary"
          icon="calendar-x"
          label={t('calendar.picker.remove')}
          onPress={() => selectDay(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  bar: {flexDirection: 'row', alignItems: 'center', marginRight: -12},
  period: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  periodName: {flexShrink: 1},
  // Six weeks and their weekday row, so that paging does not resize the sheet.
  grid: {minHeight: 6 * DAY_CELL_HEIGHT + 28},
});
