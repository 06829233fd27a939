import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocumentLimit} from '../hooks/use_document_limit';
import {useStore} from '../hooks/use_store';
import {showSheet} from '../sheets/show_sheet';
import {promptDestination} from './folder_prompts';
import {useLibraryAction} from './use_library_action';

const getIds = documents => [documents].flat().map(document => document.id);

/**
 * Returns the actions on a document ({id, folderId}). editTags, move and
 * moveToTrash also take an array. Each shows its own outcome and never rejects;
 * move and moveToTrash resolve with true once they have changed something.
 */
export function useDocumentActions() {
  const {t} = useTranslation();
  const {library, toast} = useStore();
  const navigation = useNavigation();
  const runAction = useLibraryAction();
  const runWithinLimit = useDocumentLimit();

  return useMemo(() => {
    const offerUndo = (message, undoChange) =>
      toast.show({
        message,
        action: {label: t('common.undo'), onPress: undoChange},
      });

    async function moveDocuments(documents) {
      const folder = await promptDestination(
        {library, t},
        {currentFolderId: documents.folderId},
      );
      if (!folder) {
        return false;
      }
      const locations = await library.moveDocuments(
        getIds(documents),
        folder.id,
      );
      offerUndo(t('library.toasts.moved', {folder: folder.name}), () =>
        library.undoDocumentMove(locations),
      );
      return true;
    }

    async function trashDocuments(ids) {
      await library.trashDocuments(ids);
      offerUndo(t('library.toasts.trashed', {count: ids.length}), () =>
        library.undoTrashDocuments(ids),
      );
      return true;
    }

    async function duplicateDocument(id) {
      const copy = await library.duplicateDocument(id, title =>
        t('library.copyTitle', {title}),
      );
      toast.show({
        message: t('library.toasts.duplicated'),
        action: {
          label: t('common.open'),
          onPress: () => navigation.navigate('Editor', {documentId: copy.id}),
        },
      });
    }

    return {
      editTags: documents =>
        showSheet('documentTags', {documentIds: getIds(documents)}),
      toggleFavorite: ({id}) => runAction(() => library.toggleFavorite(id)),
      move: documents => runAction(() => moveDocuments(documents)),
      duplicate: ({id}) =>
        runAction(() => runWithinLimit(() => duplicateDocument(id))),
      moveToTrash: documents =>
        runAction(() => trashDocuments(getIds(documents))),
    };
  }, [library, navigation, runAction, runWithinLimit, t, toast]);
}
