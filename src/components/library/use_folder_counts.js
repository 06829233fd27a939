import {useMemo} from 'react';
import {sumSubtreeCounts} from '../../utils/folder_tree';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';

/**
 * A live query of document counts. Its `data` holds two Maps by folder id:
 * `direct`, and `total`, which includes the subfolders in `tree`.
 */
export function useFolderCounts(tree) {
  const query = useLiveQuery(useStore().library.countDocumentsByFolder, [
    'filing',
  ]);
  const rows = query.data;
  const data = useMemo(() => {
    if (!rows || !tree) {
      return undefined;
    }
    const direct = new Map(rows.map(row => [row.folderId, row.documentCount]));
    return {direct, total: sumSubtreeCounts(tree, direct)};
  }, [rows, tree]);
  return {...query, data};
}
