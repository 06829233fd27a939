import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {showSheet} from '../sheets/show_sheet';
import {promptDestination, promptNewFolder} from './folder_prompts';
import {useLibraryAction} from './use_library_action';

const describeDeletion = ({documentCount, subfolderCount}, t) =>
  [
    documentCount > 0 &&
      t('library.folders.deleteDocuments', {count: documentCount}),
    subfolderCount > 0 &&
      t('library.folders.deleteSubfolders', {count: subfolderCount}),
  ]
    .filter(Boolean)
    .join('\n') || t('library.folders.deleteEmpty');

/**
 * Returns `createFolder(parentId)`, and `getMenuActions(folder, onDeleted?)` for
 * a node of the folder tree. Each action shows its own outcome and never rejects.
 */
export function useFolderActions() {
  const {t} = useTranslation();
  const {library, toast} = useStore();
  const {dialogs} = useServices();
  const runAction = useLibraryAction();

  return useMemo(() => {
    const createFolder = parentId =>
      runAction(async () => {
        const folder = await promptNewFolder({library, t}, parentId);
        if (folder && parentId) {
          await library.setFolderExpanded(parentId, true);
        }
      });

    const renameFolder = folder =>
      showSheet('nameForm', {
        title: t('library.folders.rename'),
        label: t('library.folders.name'),
        initialName: folder.name,
        submitLabel: t('common.save'),
        onSubmit: name => library.renameFolder(folder.id, name),
      });

    async function moveFolder({id, parentId}) {
      const parent = await promptDestination(
        {library, t},
        {currentFolderId: parentId, movedFolderId: id},
      );
      if (parent) {
        await library.moveFolder(id, parent.id);
        toast.show({
          message: t('library.toasts.moved', {folder: parent.name}),
          action: {
            label: t('common.undo'),
            onPress: () => runAction(() => library.moveFolder(id, parentId)),
          },
        });
      }
    }

    async function deleteFolder({id, name}, onDeleted) {
      const isConfirmed = await dialogs.confirm({
        title: t('library.folders.deleteTitle', {name}),
        message: describeDeletion(await library.countFolderContents(id), t),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await library.deleteFolder(id);
        toast.show({message: t('library.toasts.folderDeleted', {name})});
        onDeleted?.();
      }
    }

    const getMenuActions = (folder, onDeleted) => [
      {
        id: 'newFolder',
        title: t('library.folders.newInside'),
        icon: 'folder-plus',
        onPress: () => createFolder(folder.id),
      },
      {
        id: 'rename',
        title: t('library.folders.rename'),
        icon: 'pencil',
        onPress: () => renameFolder(folder),
      },
      {
        id: 'move',
        title: t('library.folders.move'),
        icon: 'folder-input',
        onPress: () => runAction(() => moveFolder(folder)),
      },
      {
        id: 'delete',
        title: t('library.folders.delete'),
        icon: 'trash-2',
        isDestructive: true,
        onPress: () => runAction(() => deleteFolder(folder, onDeleted)),
      },
    ];

    return {createFolder, getMenuActions};
  }, [dialogs, library, runAction, t, toast]);
}
