import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../i18n/formatting';
import {getLongPressProps} from '../controls/long_press_props';
import {Menu} from '../controls/menu';
import {useNewDocument} from '../hooks/use_new_document';
import {showScreen} from '../layout/navigation_ref';
import {useFolderActions} from '../library/use_folder_actions';
import {SidebarRow} from './sidebar_row';

/** A folder that a press expands or collapses. */
export function SidebarFolder({
  folder,
  depth,
  documentCount,
  isExpanded,
  isSelected,
  onToggle,
}) {
  const {t} = useTranslation();
  const openNewDocument = useNewDocument();
  const {getMenuActions} = useFolderActions();
  const menuActions = [
    {
      id: 'open',
      title: t('common.open'),
      icon: 'folder-open',
      onPress: () => showScreen('Folder', {folderId: folder.id}),
    },
    {
      id: 'newDocument',
      title: t('common.newDocument'),
      icon: 'square-pen',
      onPress: () => openNewDocument({folderId: folder.id}),
    },
    ...getMenuActions(folder),
  ];
  return (
    <Menu
      key={folder.id}
      opensOnLongPress
      accessibilityLabel={folder.name}
      actions={menuActions}>
      <SidebarRow
        icon={isExpanded ? 'folder-open' : 'folder'}
        label={folder.name}
        detail={!isExpanded && documentCount > 0 && formatNumber(documentCount)}
        depth={depth}
        isSelected={isSelected}
        aria-expanded={isExpanded}
        {...getLongPressProps(menuActions)}
        onPress={() => onToggle(folder.id)}
      />
    </Menu>
  );
}
