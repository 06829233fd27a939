import fc from 'fast-check';
import {
  buildFolderTree,
  flattenFolders,
  getFolderPath,
  sumSubtreeCounts,
} from '../../src/utils/folder_tree';

const buildTree = parentIds =>
  buildFolderTree(
    Object.entries(parentIds).map(([id, parentId]) => ({
      id,
      name: id,
      parentId,
    })),
  );
const getOutline = tree =>
  flattenFolders(tree).map(({name, depth}) => '-'.repeat(depth) + name);

test('sorts siblings by name, ignoring case and accents, with numbers in order', () => {
  const tree = buildTree({
    'Week 10': null,
    'week 2': null,
    Été: null,
    Fall: null,
  });
  expect(getOutline(tree)).toEqual(['Été', 'Fall', 'week 2', 'Week 10']);
});

test('shows a folder with a missing parent at the root', () => {
  expect(getOutline(buildTree({a: 'missing', b: 'a'}))).toEqual(['a', '-b']);
});

test('shows the lowest id of a cycle at the root', () => {
  expect(getOutline(buildTree({a: 'd', d: 'c', c: 'b', b: 'd'}))).toEqual([
    'b',
    '-c',
    '--d',
    '---a',
  ]);
});

test('shows a folder that is its own parent at the root', () => {
  expect(getOutline(buildTree({a: 'a'}))).toEqual(['a']);
});

test('lists every folder exactly once, whatever the parent ids', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(15), {maxLength: 12}), parentIndexes => {
      const tree = buildTree({...parentIndexes.map(String)});
      expect(
        flattenFolders(tree)
          .map(({id}) => id)
          .sort(),
      ).toEqual(Object.keys(parentIndexes).sort());
    }),
    {seed: 4},
  );
});

test('returns the path from the top level down', () => {
  const path = getFolderPath(buildTree({a: null, b: 'a', c: 'b'}), 'c');
  expect(path.map(({id}) => id)).toEqual(['a', 'b', 'c']);
});

test('adds the documents of subfolders to a folder count', () => {
  const totals = sumSubtreeCounts(
    buildTree({a: null, b: 'a', c: 'b'}),
    new Map([
      ['a', 1],
      ['c', 4],
    ]),
  );
  expect(Object.fromEntries(totals)).toEqual({a: 5, b: 4, c: 4});
});
