import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../i18n/formatting';
import {Touchable} from '../controls/touchable';
import {DayDots} from './day_dots';
import {DayNumber} from './day_number';
import {DayTitles} from './day_titles';

export const DAY_CELL_HEIGHT = 46;

/** `summary` is an element of useDaySummaries, or undefined for an empty day. */
export function DayCell({
  day,
  summary,
  isSelected,
  isToday,
  showsTitles = false,
  onPress,
}) {
  const {t} = useTranslation();
  const label = [
    formatDate(day, 'fullDate'),
    isToday && t('common.today'),
    summary?.entryCount &&
      t('calendar.entryCount', {count: summary.entryCount}),
    summary?.events.length &&
      t('calendar.eventCount', {count: summary.events.length}),
  ];
  const Details = showsTitles ? DayTitles : DayDots;
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress(day)}
      style={[styles.cell, showsTitles && styles.titledCell]}>
      <DayNumber day={day} isSelected={isSelected} isToday={isToday} />
      <View aria-hidden>{summary && <Details summary={summary} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1, minHeight: DAY_CELL_HEIGHT},
  titledCell: {minHeight: 76, paddingVertical: 3},
});
