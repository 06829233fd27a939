import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatShortDate} from '../../i18n/formatting';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {getFolder} from '../../utils/folder_tree';
import {usePlaceOnDay} from '../hooks/use_place_on_day';
import {Chip} from '../controls/chip';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';
import {useDocumentActions} from './use_document_actions';
import {useFolderTree} from './use_folder_tree';

/** A document's day, tags and folder. Each chip opens the sheet that changes it. */
export const DocumentChips = memo(function DocumentChips({documentId}) {
  const {t} = useTranslation();
  const {library} = useStore();
  const {editTags, move} = useDocumentActions();
  const placeOnDay = usePlaceOnDay();
  const loadFields = useCallback(async () => {
    const {
      id,
      dayDate,
      tags = [],
      folderId,
    } = (await library.getDocument(documentId)) ?? {};
    return {id, dayDate, tags, folderId};
  }, [library, documentId]);
  const {data: document} = useLiveQuery(loadFields, ['document']);
  const {data: tree} = useFolderTree();

  if (!document?.id) {
    return <View style={styles.chips} />;
  }
  const folder = tree && getFolder(tree, document.folderId);
  return (
    <View style={styles.chips}>
      {document.dayDate && (
        <Chip
          tone="accent"
          icon="calendar"
          label={formatShortDate(document.dayDate)}
          onPress={() => placeOnDay(document)}
        />
      )}
      {document.tags.map(name => (
        <Chip
          key={name}
          label={`#${name}`}
          aria-label={t('library.tags.chip', {name})}
          onPress={() => editTags(document)}
        />
      ))}
      {document.tags.length === 0 && (
        <Chip
          icon="tag"
          iconColor="textSecondary"
          label={t('library.tags.add')}
          onPress={() => editTags(document)}
        />
      )}
      {folder && (
        <Chip
          icon="folder"
          label={folder.name}
          aria-label={t('library.folders.chip', {name: folder.name})}
          onPress={() => move(document)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // Its height is reserved, so that the text below stays put when the chips load.
  chips: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
  },
});
