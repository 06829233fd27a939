import {memo} from 'react';
import {getLongPressProps} from '../controls/long_press_props';
import {Menu} from '../controls/menu';
import {useCachedTranslation} from '../hooks/use_cached_translation';
import {showScreen, showTab} from '../layout/navigation_ref';
import {buildDocumentMenu} from '../library/menu_actions';
import {SidebarRow} from './sidebar_row';

/** `document` is undefined until its page has loaded. `actions` is the result of useDocumentActions. */
export const SidebarDocument = memo(function SidebarDocument({
  document,
  depth,
  isSelected,
  actions,
}) {
  const t = useCachedTranslation();
  if (!document) {
    return <SidebarRow icon="file-text" depth={depth} />;
  }

  async function moveToTrash() {
    if ((await actions.moveToTrash(document)) && isSelected) {
      showTab('Library');
    }
  }

  const title = document.displayTitle || t('common.untitled');
  const menuActions = buildDocumentMenu(document, {...actions, moveToTrash}, t);
  return (
    <Menu
      key={document.id}
      opensOnLongPress
      accessibilityLabel={title}
      actions={menuActions}>
      <SidebarRow
        icon="file-text"
        label={title}
        depth={depth}
        isSelected={isSelected}
        {...getLongPressProps(menuActions)}
        onPress={() =>
          !isSelected && showScreen('Editor', {documentId: document.id})
        }
      />
    </Menu>
  );
});
