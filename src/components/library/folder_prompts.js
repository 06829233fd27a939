import {showSheet} from '../sheets/show_sheet';

/** Asks for a name and creates the folder. Resolves with it, or undefined on cancel. */
export const promptNewFolder = ({library, t}, parentId) =>
  showSheet('nameForm', {
    title: t(parentId ? 'library.folders.newInside' : 'library.folders.new'),
    label: t('library.folders.name'),
    submitLabel: t('library.folders.create'),
    onSubmit: name => library.createFolder({name, parentId}),
  });

/**
 * Asks for a destination, which may be a new folder. Resolves with {id, name},
 * where a null id is the root, or undefined on cancel.
 */
export async function promptDestination({library, t}, pickerProps) {
  const choice = await showSheet('folderPicker', pickerProps);
  return choice?.isNewFolder
    ? promptNewFolder({library, t}, null)
    : choice?.folder;
}
