import {useCallback, useState} from 'react';
import {useLiveQuery} from './use_live_query';

const PAGE_SIZE = 50;

/**
 * A live query over a growing prefix of a list. `loadPage({limit, offset})`
 * must be memoized; a new one starts again at the first page. Pass `loadMore`
 * to the list's onEndReached. `rows` is undefined until the first result.
 */
export function usePagedQuery(loadPage, topics) {
  const [extent, setExtent] = useState({loadPage, limit: PAGE_SIZE});
  const limit = extent.loadPage === loadPage ? extent.limit : PAGE_SIZE;
  const load = useCallback(
    () => loadPage({limit, offset: 0}),
    [loadPage, limit],
  );
  const {data: rows, error, isLoading, reload} = useLiveQuery(load, topics);
  const hasMore = rows !== undefined && rows.length >= limit;

  // Rereading the prefix keeps it consistent under concurrent writes, and
  // doubling keeps the total rows read linear in the rows scrolled.
  const loadMore = useCallback(() => {
    if (hasMore && !isLoading) {
      setExtent({loadPage, limit: limit * 2});
    }
  }, [hasMore, isLoading, loadPage, limit]);

  return {rows, error, isLoading, hasMore, loadMore, reload};
}
