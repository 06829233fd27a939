// The sidebar's rows follow from the folder tree and the document counts alone,
// so it reads documents only for the rows in view.
import {getChildFolders, getFolder} from './folder_tree';

/**
 * Returns `{segments, rowCount}`. A segment starts at row `startIndex` and is
 * one `folder`, or `rowCount` documents whose stored folder is `folderId`.
 * `directCounts` maps each stored folder id to its number of documents.
 */
export function buildSidebarLayout(tree, directCounts, expandedIds) {
  const segments = [];
  let rowCount = 0;

  function addSegment(segment) {
    if (segment.rowCount > 0) {
      segments.push({...segment, startIndex: rowCount});
      rowCount += segment.rowCount;
    }
  }

  function addContents(folderId, depth) {
    for (const folder of getChildFolders(tree, folderId)) {
      const isExpanded = expandedIds.has(folder.id);
      addSegment({folder, isExpanded, depth, rowCount: 1});
      if (isExpanded) {
        addContents(folder.id, depth + 1);
      }
    }
    addSegment({folderId, depth, rowCount: directCounts.get(folderId)});
  }

  addContents(null, 0);
  for (const [folderId, documentCount] of directCounts) {
    if (folderId !== null && !getFolder(tree, folderId)) {
      addSegment({folderId, depth: 0, rowCount: documentCount});
    }
  }
  return {segments, rowCount};
}

export const findSegment = (segments, rowIndex) =>
  segments.findLast(segment => segment.startIndex <= rowIndex);

/** Returns the row index of the document at `offset` in its folder, or null while that is collapsed. */
export function findDocumentRow(segments, {folderId, offset}) {
  const segment = segments.find(
    candidate => !candidate.folder && candidate.folderId === folderId,
  );
  return segment && offset < segment.rowCount
    ? segment.startIndex + offset
    : null;
}

/** Lists the {folderId, offset, limit} pages that fill rows `startIndex` to `endIndex`, exclusive. */
export const listDocumentPages = (segments, startIndex, endIndex) =>
  segments
    .filter(segment => !segment.folder)
    .map(segment => {
      const offset = Math.max(startIndex - segment.startIndex, 0);
      const limit =
        Math.min(endIndex - segment.startIndex, segment.rowCount) - offset;
      return {folderId: segment.folderId, offset, limit};
    })
    .filter(page => page.limit > 0);
