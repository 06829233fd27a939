import {groupItems, indexById} from './collections';
import {buildTitleSortKey} from './search_text';

/** Returns the lowest id of each cycle of `parentId` references. */
function findCycleRootIds(foldersById) {
  const cycleRootIds = new Set();
  const visitedIds = new Set();
  for (const startId of foldersById.keys()) {
    const pathIds = [];
    let id = startId;
    while (foldersById.has(id) && !visitedIds.has(id)) {
      visitedIds.add(id);
      pathIds.push(id);
      id = foldersById.get(id).parentId;
    }
    if (pathIds.includes(id)) {
      cycleRootIds.add(pathIds.slice(pathIds.indexOf(id)).sort()[0]);
    }
  }
  return cycleRootIds;
}

function compareFolders(first, second) {
  const key = first.sortKey === second.sortKey ? 'id' : 'sortKey';
  return first[key] < second[key] ? -1 : 1;
}

/**
 * Arranges folder records as a tree, sorted by name. Sync can deliver a missing
 * parent or a cycle: such a folder, or the cycle's lowest id, gets a null
 * `parentId` in the tree.
 */
export function buildFolderTree(folders) {
  const foldersById = indexById(folders);
  const cycleRootIds = findCycleRootIds(foldersById);
  const nodes = folders
    .map(({id, name, parentId}) => ({
      id,
      name,
      parentId:
        foldersById.has(parentId) && !cycleRootIds.has(id) ? parentId : null,
      sortKey: buildTitleSortKey(name),
    }))
    .sort(compareFolders);
  return {
    nodesById: indexById(nodes),
    childrenByParentId: groupItems(nodes, node => node.parentId),
    cycleRootIds,
  };
}

/** Returns the folder with `id`, or null for the root and for a missing folder. */
export const getFolder = (tree, id) => tree.nodesById.get(id) ?? null;

export const getChildFolders = (tree, parentId) =>
  tree.childrenByParentId.get(parentId) ?? [];

/** Returns the folders from the top level down to `id`. It is empty for the root. */
export function getFolderPath(tree, id) {
  const path = [];
  let folder = getFolder(tree, id);
  while (folder) {
    path.unshift(folder);
    folder = getFolder(tree, folder.parentId);
  }
  return path;
}

/**
 * Lists the descendants of `parentId` in display order, each with its `depth`
 * (0 for a child) and `hasChildren`. It descends where `isExpanded(id)` is true.
 */
export function flattenFolders(tree, parentId = null, isExpanded = () => true) {
  const listFolders = (id, depth) =>
    getChildFolders(tree, id).flatMap(folder => [
      {...folder, depth, hasChildren: tree.childrenByParentId.has(folder.id)},
      ...(isExpanded(folder.id) ? listFolders(folder.id, depth + 1) : []),
    ]);
  return listFolders(parentId, 0);
}

/** Counts the levels of the subtree at `id`: 1 for a folder without subfolders. */
export const countSubtreeLevels = (tree, id) =>
  flattenFolders(tree, id).reduce(
    (levelCount, {depth}) => Math.max(levelCount, depth + 2),
    1,
  );

/** Converts a Map of direct document counts into one that includes subfolders. */
export function sumSubtreeCounts(tree, directCounts) {
  const totals = new Map();
  for (const {id} of flattenFolders(tree).reverse()) {
    totals.set(
      id,
      getChildFolders(tree, id).reduce(
        (total, child) => total + totals.get(child.id),
        directCounts.get(id) ?? 0,
      ),
    );
  }
  return totals;
}
