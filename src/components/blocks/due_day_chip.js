import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatShortDate} from '../../i18n/formatting';
import {getToday} from '../../utils/dates';
import {Chip} from '../controls/chip';

/** A task's due day. Without a day it offers to add one, provided that it has `onPress`. */
export function DueDayChip({content, onPress}) {
  const {t} = useTranslation();
  const {dueDay, checked} = content;
  if (!dueDay) {
    return onPress && !checked ? (
      <Chip
        icon="calendar-plus"
        label={t('blocks.task.addDay')}
        onPress={onPress}
        style={styles.chip}
      />
    ) : null;
  }
  const isOverdue = !checked && dueDay < getToday();
  return (
    <Chip
      icon={isOverdue ? 'calendar-clock' : 'calendar'}
      label={t(isOverdue ? 'blocks.task.overdue' : 'blocks.task.due', {
        day: formatShortDate(dueDay),
      })}
      tone={checked ? 'neutral' : 'accent'}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start', marginTop: -2, marginBottom: -7},
});
