import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {getBlockPlainText} from '../../utils/block_types';
import {Checkbox} from '../blocks/checkbox';
import {Row} from '../controls/row';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {EntryFrame} from './entry_frame';

export function TaskItem({entry: task}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {calendar} = useStore();
  const runAction = useSafeAction();
  const {id, documentId, content} = task;
  const title = getBlockPlainText(task) || t('common.untitled');
  return (
    <EntryFrame
      title={title}
      target={{
        day: content.dueDay,
        setDay: day => calendar.setTaskDay(id, day),
      }}
      leading={
        <View style={styles.checkbox}>
          <Checkbox
            block={task}
            onToggle={() =>
              runAction(() => calendar.setTaskChecked(id, !content.checked))
            }
          />
        </View>
      }>
      <Row
        title={title}
        titleColor={content.checked ? 'textSecondary' : 'text'}
        subtitle={task.documentTitle || t('common.untitled')}
        numberOfLines={2}
        onPress={() => navigation.navigate('Editor', {documentId, blockId: id})}
        style={styles.row}
      />
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    marginLeft: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: {paddingLeft: 9, paddingRight: 0},
});
