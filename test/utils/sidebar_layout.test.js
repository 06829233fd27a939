import {buildFolderTree} from '../../src/utils/folder_tree';
import {
  buildSidebarLayout,
  findSegment,
  listDocumentPages,
} from '../../src/utils/sidebar_layout';

const TREE = buildFolderTree([
  {id: 'a', name: 'A', parentId: null},
  {id: 'b', name: 'B', parentId: null},
]);
const COUNTS = new Map([
  ['a', 10000],
  ['b', 3],
  [null, 2],
]);

test('gives a collapsed folder one row', () => {
  expect(buildSidebarLayout(TREE, COUNTS, new Set()).rowCount).toBe(4);
});

test('finds the folder that follows 10,000 documents', () => {
  const {segments} = buildSidebarLayout(TREE, COUNTS, new Set(['a']));
  expect(findSegment(segments, 10001).folder.id).toBe('b');
});

test('reads only the documents inside the row range', () => {
  const {segments} = buildSidebarLayout(TREE, COUNTS, new Set(['a']));
  expect(listDocumentPages(segments, 9991, 10003)).toEqual([
    {folderId: 'a', offset: 9990, limit: 10},
    {folderId: null, offset: 0, limit: 1},
  ]);
});

test('lists the documents of a missing folder at the root', () => {
  const {segments} = buildSidebarLayout(
    TREE,
    new Map([['missing', 2]]),
    new Set(),
  );
  expect(segments.at(-1)).toMatchObject({
    folderId: 'missing',
    depth: 0,
    rowCount: 2,
  });
});
