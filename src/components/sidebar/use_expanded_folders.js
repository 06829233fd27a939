import {useCallback, useState} from 'react';
import {getFolderPath} from '../../utils/folder_tree';
import {toggleMember} from '../../utils/sets';

/** The sidebar's expanded folders. Each new `openFolderId` expands the path to it, once. */
export function useExpandedFolders(tree, openFolderId) {
  const [expandedIds, setExpandedIds] = useState(() => new Set());
  const [revealedId, setRevealedId] = useState(null);
  if (tree && revealedId !== openFolderId) {
    setRevealedId(openFolderId);
    setExpandedIds(
      new Set([
        ...expandedIds,
        ...getFolderPath(tree, openFolderId).map(folder => folder.id),
      ]),
    );
  }
  const toggleFolder = useCallback(
    id => setExpandedIds(ids => toggleMember(ids, id)),
    [],
  );
  return {expandedIds, toggleFolder};
}
