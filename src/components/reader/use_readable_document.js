import {useCallback} from 'react';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';

/** A live query for a document with its visible blocks. Its `data` is null when it was purged. */
export function useReadableDocument(documentId) {
  const {blocks} = useStore();
  const load = useCallback(
    () => blocks.loadReadableDocument(documentId),
    [blocks, documentId],
  );
  return useLiveQuery(load, ['document', 'block']);
}
