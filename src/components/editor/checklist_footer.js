import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';

/** The line under a checklist that has checked or cleared items. */
export function ChecklistFooter({
  summary: {completedIds, clearedCount},
  actions,
}) {
  const {t} = useTranslation();
  return (
    <View style={styles.footer}>
      {completedIds.length > 0 && (
        <Touchable
          style={styles.button}
          onPress={() => actions.clearCompleted(completedIds)}>
          <Text variant="label" color="accent">
            {t('editor.clearCompleted')}
          </Text>
        </Touchable>
      )}
      {clearedCount > 0 && (
        <Touchable
          style={styles.button}
          accessibilityHint={t('editor.completedItems')}
          onPress={actions.showCompletedItems}>
          <Text variant="secondary" color="textSecondary">
            {t('editor.clearedCount', {count: clearedCount})}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    marginLeft: 34,
    marginTop: -4,
  },
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
});
