import {useCallback, useState} from 'react';
import {listDocumentPages} from '../../utils/sidebar_layout';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';

// The loaded rows move in steps, and cover the tallest window with a step to spare on each side.
const STEP_ROW_COUNT = 20;
const LOADED_ROW_COUNT = 100;

const getRowKey = (folderId, offset) => `${folderId}/${offset}`;

/**
 * Reads the documents of the `segments` near the viewport. Pass
 * `onViewableItemsChanged` to the list. `getDocument` gives undefined for other rows.
 */
export function useVisibleDocuments(segments) {
  const {library} = useStore();
  const [startIndex, setStartIndex] = useState(0);

  const loadDocuments = useCallback(async () => {
    const entries = await Promise.all(
      listDocumentPages(
        segments,
        startIndex,
        startIndex + LOADED_ROW_COUNT,
      ).map(async page => {
        const rows = await library.listDocumentTitles(page);
        return rows.map((row, index) => [
          getRowKey(page.folderId, page.offset + index),
          row,
        ]);
      }),
    );
    return Object.fromEntries(entries.flat());
  }, [library, segments, startIndex]);
  const query = useLiveQuery(loadDocuments, ['document', 'block']);

  const onViewableItemsChanged = useCallback(({viewableItems: [first]}) => {
    if (first) {
      setStartIndex(
        Math.max(Math.floor(first.index / STEP_ROW_COUNT) - 1, 0) *
          STEP_ROW_COUNT,
      );
    }
  }, []);

  const getDocument = (segment, rowIndex) =>
    query.data?.[getRowKey(segment.folderId, rowIndex - segment.startIndex)];

  return {query, getDocument, onViewableItemsChanged};
}
