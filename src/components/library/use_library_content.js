import {useCallback} from 'react';
import {usePagedQuery} from '../hooks/use_paged_query';
import {useStore} from '../hooks/use_store';
import {useFolderCounts} from './use_folder_counts';
import {useFolderTree} from './use_folder_tree';
import {useSelection} from './use_selection';

/**
 * The queries and the selection of a Library list, for an observer component.
 * Queries run in the order of their hooks, so counts never delay the first page.
 */
export function useLibraryContent({folderId = null, tagKey = null}) {
  const {library} = useStore();
  const {sortField, isAscending} = library;
  const loadPage = useCallback(
    page =>
      library.listDocuments({
        folderId,
        tagKey,
        sortField,
        isAscending,
        ...page,
      }),
    [library, folderId, tagKey, sortField, isAscending],
  );
  const documentsQuery = usePagedQuery(loadPage, ['document', 'block']);
  const treeQuery = useFolderTree();
  const {data: counts} = useFolderCounts(treeQuery.data);
  const selection = useSelection(`${folderId}/${tagKey}`);
  return {
    folderId,
    tagKey,
    listKey: [folderId, tagKey, sortField, isAscending].join(),
    documentsQuery,
    treeQuery,
    counts,
    selection,
  };
}
