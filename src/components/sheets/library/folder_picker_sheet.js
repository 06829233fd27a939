import {useTranslation} from 'react-i18next';
import {flattenFolders} from '../../../utils/folder_tree';
import {Icon} from '../../controls/icon';
import {QueryPlaceholder} from '../../controls/query_placeholder';
import {Row} from '../../controls/row';
import {getIndentWidth} from '../../library/indentation';
import {useFolderTree} from '../../library/use_folder_tree';
import {Sheet, useCloseSheet} from '../sheet';
import {SheetList} from './sheet_list';

const NEW_FOLDER_ID = 'newFolder';

/**
 * Resolves with `{folder: {id, name}}`, where a null id is the root, or with
 * `{isNewFolder: true}`. The subtree of `movedFolderId` is no destination.
 */
export function FolderPickerSheet({currentFolderId, movedFolderId}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const treeQuery = useFolderTree();

  const listDestinations = tree => [
    {id: NEW_FOLDER_ID},
    {id: null, name: t('library.title'), depth: 0},
    ...flattenFolders(tree, null, id => id !== movedFolderId).filter(
      ({id}) => id !== movedFolderId,
    ),
  ];

  function renderRow({id, name, depth}) {
    if (id === NEW_FOLDER_ID) {
      return (
        <Row
          icon="folder-plus"
          title={t('library.folders.new')}
          titleColor="accent"
          onPress={() => closeSheet({isNewFolder: true})}
        />
      );
    }
    const isCurrent = id === currentFolderId;
    const rootTitle = t(
      movedFolderId ? 'library.folders.topLevel' : 'library.folders.none',
    );
    return (
      <Row
        icon={id ? 'folder' : 'library'}
        iconColor={id ? 'accent' : 'textSecondary'}
        title={id ? name : rootTitle}
        numberOfLines={2}
        aria-selected={isCurrent}
        trailing={isCurrent && <Icon name="check" size={20} color="accent" />}
        onPress={() => closeSheet(isCurrent ? undefined : {folder: {id, name}})}
        style={{paddingLeft: 14 + getIndentWidth(depth)}}
      />
    );
  }

  return (
    <Sheet title={t('library.folders.moveTo')} isScrollable={false}>
      {treeQuery.data ? (
        <SheetList
          data={listDestinations(treeQuery.data)}
          keyExtractor={({id}) => String(id)}
          renderRow={renderRow}
        />
      ) : (
        <QueryPlaceholder query={treeQuery} />
      )}
    </Sheet>
  );
}
