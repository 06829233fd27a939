import {useNavigation} from '@react-navigation/native';
import {getLongPressProps} from '../controls/long_press_props';
import {Menu} from '../controls/menu';
import {useStore} from '../hooks/use_store';
import {FolderRow} from './folder_row';
import {useFolderActions} from './use_folder_actions';
import {useLibraryAction} from './use_library_action';

/** A FolderRow that opens `folder`, an entry of flattenFolders, with its long-press menu. */
export function FolderListRow({folder, documentCount, isExpanded}) {
  const navigation = useNavigation();
  const {library} = useStore();
  const runAction = useLibraryAction();
  const menuActions = useFolderActions().getMenuActions(folder);
  const toggleFolder = () =>
    runAction(() => library.setFolderExpanded(folder.id, !isExpanded));
  return (
    <Menu
      key={folder.id}
      opensOnLongPress
      accessibilityLabel={folder.name}
      actions={menuActions}>
      <FolderRow
        name={folder.name}
        depth={folder.depth}
        documentCount={documentCount}
        isExpanded={isExpanded}
        onToggle={folder.hasChildren ? toggleFolder : undefined}
        {...getLongPressProps(menuActions)}
        onPress={() => navigation.push('Folder', {folderId: folder.id})}
      />
    </Menu>
  );
}
