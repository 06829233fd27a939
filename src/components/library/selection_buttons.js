import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../controls/button';
import {useStore} from '../hooks/use_store';
import {useLibraryAction} from './use_library_action';

/** The header's actions while `content`, the result of useLibraryContent, is selecting. */
export function SelectionButtons({
  content: {folderId, tagKey, documentsQuery, selection},
}) {
  const {t} = useTranslation();
  const {library} = useStore();
  const runAction = useLibraryAction();
  const isAllSelected = documentsQuery.rows?.every(({id}) =>
    selection.ids.has(id),
  );

  // The list holds only the pages that were scrolled to, so the ids come from a query.
  const toggleAll = () =>
    runAction(async () =>
      selection.selectIds(
        isAllSelected ? [] : await library.listDocumentIds({folderId, tagKey}),
      ),
    );

  return (
    <>
      <Button
        variant="plainMuted"
        label={t(
          isAllSelected
            ? 'library.selection.deselectAll'
            : 'library.selection.selectAll',
        )}
        onPress={toggleAll}
        style={styles.toggle}
      />
      <Button
        variant="plain"
        label={t('common.done')}
        onPress={selection.endSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({toggle: {flexShrink: 1}});
