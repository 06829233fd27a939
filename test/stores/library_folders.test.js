import {BATCH_SIZE} from '../../src/stores/library/batches';
import {flattenFolders} from '../../src/utils/folder_tree';
import {seedFolders} from '../support/library_records';
import {buildNotes, openLibrary} from '../support/library_store';

async function openFolders(parentIds, documents) {
  const context = await openLibrary(documents);
  await seedFolders(context.database, parentIds);
  return context;
}

const getOutline = async library =>
  flattenFolders(await library.loadFolderTree()).map(
    ({name, depth}) => '-'.repeat(depth) + name,
  );

const buildChain = (prefix, length) =>
  Object.fromEntries(
    Array.from({length}, (_, index) => [
      prefix + index,
      index > 0 ? prefix + (index - 1) : null,
    ]),
  );

test('hides the folders of an unfinished import', async () => {
  const {library, database} = await openFolders({School: null});
  await seedFolders(database, {Imported: null}, {importId: 'job'});
  expect(await getOutline(library)).toEqual(['School']);
});

test('refuses to move a folder into its own subtree', async () => {
  const {library} = await openFolders({a: null, b: 'a', c: 'b'});
  await expect(library.moveFolder('a', 'c')).rejects.toMatchObject({
    code: 'folderInsideItself',
  });
});

test('creates folders down to level 32 and no deeper', async () => {
  const {library} = await openFolders(buildChain('a', 31));
  const {id} = await library.createFolder({name: 'Last', parentId: 'a30'});
  await expect(
    library.createFolder({name: 'Deeper', parentId: id}),
  ).rejects.toMatchObject({code: 'folderTooDeep'});
});

test('counts the moved subtree toward the depth limit', async () => {
  const {library} = await openFolders({
    ...buildChain('a', 30),
    ...buildChain('b', 3),
  });
  await expect(library.moveFolder('b0', 'a29')).rejects.toMatchObject({
    code: 'folderTooDeep',
  });
  await expect(library.moveFolder('b0', 'a28')).resolves.toBeUndefined();
});

test('leaves the root of a cycle where it is when another member moves out', async () => {
  const {library} = await openFolders({a: 'b', b: 'a', c: null});
  await library.moveFolder('b', 'c');
  expect(await getOutline(library)).toEqual(['a', 'c', '-b']);
});

test('moves the subfolders of a deleted folder up one level', async () => {
  const {library} = await openFolders({a: null, b: 'a', c: 'b'});
  await library.deleteFolder('b');
  expect(await getOutline(library)).toEqual(['a', '-c']);
});

test('trashes every direct document of a deleted folder, and none of its subfolders', async () => {
  const documents = [
    ...buildNotes(BATCH_SIZE + 1, {folderId: 'a'}),
    {id: 'kept', folderId: 'b'},
  ];
  const {library} = await openFolders({a: null, b: 'a'}, documents);
  await library.deleteFolder('a');
  expect(await library.listDocumentIds({})).toEqual(['kept']);
});

test('keeps the deletion date of a document trashed before its folder', async () => {
  const {library} = await openFolders({a: null}, [
    {id: 'old', folderId: 'a', deletedAt: 5},
  ]);
  await library.deleteFolder('a');
  expect(await library.getDocument('old')).toMatchObject({deletedAt: 5});
});

test('returns each document to its own folder when a move is undone', async () => {
  const {library} = await openFolders({a: null, b: null}, [
    {id: 'filed', folderId: 'a'},
    {id: 'unfiled'},
  ]);
  await library.undoDocumentMove(
    await library.moveDocuments(['filed', 'unfiled'], 'b'),
  );
  expect(await library.getDocument('filed')).toMatchObject({folderId: 'a'});
  expect(await library.getDocument('unfiled')).toMatchObject({folderId: null});
});

test('refuses to move documents to a folder that no longer exists', async () => {
  const {library} = await openFolders({}, [{id: 'note'}]);
  await expect(library.moveDocuments(['note'], 'gone')).rejects.toMatchObject({
    code: 'folderMissing',
  });
});
