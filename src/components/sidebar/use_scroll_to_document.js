import {useEffect, useRef, useState} from 'react';
import {findDocumentRow} from '../../utils/sidebar_layout';

/**
 * Returns the props of the sidebar's list that scroll it to the document at
 * `position`, once after it was opened or moved, unless its row is in view.
 */
export function useScrollToDocument(segments, position) {
  const listRef = useRef(null);
  const revealedKeyRef = useRef(null);
  const [hasLayout, setHasLayout] = useState(false);
  const key = position && `${position.folderId}/${position.id}`;
  const rowIndex =
    position && hasLayout ? findDocumentRow(segments, position) : null;

  useEffect(() => {
    if (!key) {
      revealedKeyRef.current = null;
    } else if (rowIndex !== null && revealedKeyRef.current !== key) {
      revealedKeyRef.current = key;
      const {startIndex, endIndex} = listRef.current.computeVisibleIndices();
      if (rowIndex < startIndex || rowIndex >= endIndex) {
        listRef.current.scrollToIndex({index: rowIndex, viewPosition: 0.5});
      }
    }
  }, [key, rowIndex]);

  return {ref: listRef, onLoad: () => setHasLayout(true)};
}
