import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MenuButton} from '../controls/menu_button';
import {useDayChange} from './use_day_change';

/** Puts the menu that moves or removes `target` ({day, setDay}) beside an entry's row. */
export function EntryFrame({title, target, leading, children}) {
  const {t} = useTranslation();
  const {changeDay, chooseDay} = useDayChange();
  const actions = [
    {
      id: 'move',
      title: t('calendar.entry.move'),
      icon: 'calendar',
      onPress: () => chooseDay(target),
    },
    {
      id: 'remove',
      title: t('calendar.entry.remove'),
      icon: 'calendar-x',
      onPress: () => changeDay(target, null),
    },
  ];
  return (
    <View style={styles.frame}>
      {leading}
      <View style={styles.row}>{children}</View>
      <MenuButton
        label={t('calendar.entry.actions', {title})}
        color="textSecondary"
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexDirection: 'row', alignItems: 'center', paddingRight: 2},
  row: {flex: 1},
});
