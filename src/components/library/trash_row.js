import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../i18n/formatting';
import {countDaysUntilPurge} from '../../utils/trash_retention';
import {Chip} from '../controls/chip';
import {MenuButton} from '../controls/menu_button';
import {Row} from '../controls/row';
import {useFontScale} from '../hooks/use_text_size';

const MIN_TEXT_WIDTH = 150;

/** A trashed document. `actions` is the result of useTrashActions. */
export function TrashRow({document, actions}) {
  const {t} = useTranslation();
  const fontScale = useFontScale();
  const title = document.displayTitle || t('common.untitled');
  return (
    <View style={styles.row}>
      <Row
        title={title}
        subtitle={t('library.trash.daysLeft', {
          date: formatDate(document.deletedAt, 'monthDay'),
          count: countDaysUntilPurge(document.deletedAt, Date.now()),
        })}
        numberOfLines={2}
        onPress={() => actions.openReader(document)}
        style={[styles.document, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}
      />
      <View style={styles.buttons}>
        <Chip
          tone="accent"
          label={t('library.trash.restore')}
          aria-label={t('library.trash.restoreDocument', {title})}
          onPress={() => actions.restoreDocument(document)}
        />
        <MenuButton
          label={t('library.trash.actions', {title})}
          color="textSecondary"
          actions={[
            {
              id: 'read',
              title: t('library.trash.read'),
              icon: 'book-open',
              onPress: () => actions.openReader(document),
            },
            {
              id: 'purge',
              title: t('library.trash.deleteForever'),
              icon: 'trash-2',
              isDestructive: true,
              onPress: () => actions.purgeDocument(document),
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons wrap beneath the text when both do not fit.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  document: {flexGrow: 1, flexShrink: 1, paddingRight: 4},
  buttons: {flexDirection: 'row', alignItems: 'center'},
});
