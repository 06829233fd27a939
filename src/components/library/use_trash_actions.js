import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDocumentLimit} from '../hooks/use_document_limit';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {useLibraryAction} from './use_library_action';

/** Returns the actions on trashed documents. Each shows its own outcome and never rejects. */
export function useTrashActions() {
  const {t} = useTranslation();
  const {library, toast} = useStore();
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const runAction = useLibraryAction();
  const runWithinLimit = useDocumentLimit();

  async function confirmPurge(options) {
    const isConfirmed = await dialogs.confirm({
      ...options,
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // A pending Undo may refer to a document that is about to be purged.
      toast.dismiss();
    }
    return isConfirmed;
  }

  async function restoreDocument(id) {
    const folder = await library.restoreDocument(id);
    toast.show({
      message: t('library.toasts.restored', {
        folder: folder?.name ?? t('library.title'),
      }),
      action: {
        label: t('common.open'),
        onPress: () => navigation.navigate('Editor', {documentId: id}),
      },
    });
  }

  async function purgeDocument({id, displayTitle}) {
    const isConfirmed = await confirmPurge({
      title: t('library.trash.deleteForeverTitle', {
        title: displayTitle || t('common.untitled'),
      }),
      message: t('library.trash.deleteForeverMessage'),
      confirmLabel: t('library.trash.deleteForever'),
    });
    if (isConfirmed) {
      await library.purgeDocument(id);
    }
  }

  async function emptyTrash() {
    const isConfirmed = await confirmPurge({
      title: t('library.trash.emptyTitle'),
      message: t('library.trash.emptyMessage', {
        count: await library.countTrashedDocuments(),
      }),
      confirmLabel: t('library.trash.empty'),
    });
    if (isConfirmed) {
      await library.emptyTrash();
    }
  }

  return {
    openReader: ({id}) => navigation.navigate('Reader', {documentId: id}),
    restoreDocument: ({id}) =>
      runAction(() => runWithinLimit(() => restoreDocument(id))),
    purgeDocument: document => runAction(() => purgeDocument(document)),
    emptyTrash: () => runAction(emptyTrash),
  };
}
