import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';

/** A live query whose `data` is the result of buildFolderTree. */
export const useFolderTree = () =>
  useLiveQuery(useStore().library.loadFolderTree, ['folder']);
