import {DocumentLimitError} from '../../src/database/document_limit';
import {seedAttachment, seedFolders} from '../support/library_records';
import {buildNotes, openLibrary} from '../support/library_store';
import {getBlocks} from '../support/stored_blocks';

const DAY_MS = 24 * 60 * 60 * 1000;
const getTimeDaysAgo = dayCount => Date.now() - dayCount * DAY_MS;

test('restores a document with its tags, favorite and day', async () => {
  const fields = {tags: ['study'], isFavorite: true, dayDate: '2027-05-12'};
  const {library} = await openLibrary([{id: 'note', ...fields}]);
  await library.trashDocuments(['note']);
  await library.restoreDocument('note');
  expect(await library.getDocument('note')).toMatchObject({
    ...fields,
    deletedAt: null,
  });
});

test('restores to the nearest surviving ancestor after two folders are deleted', async () => {
  const {library, database} = await openLibrary([{id: 'note', folderId: 'c'}]);
  await seedFolders(database, {a: null, b: 'a', c: 'b'});
  await library.deleteFolder('c');
  await library.deleteFolder('b');
  expect(await library.restoreDocument('note')).toMatchObject({name: 'a'});
});

test('restores to the root when the folder is missing', async () => {
  const {library} = await openLibrary([
    {id: 'note', folderId: 'missing', deletedAt: 1},
  ]);
  expect(await library.restoreDocument('note')).toBeNull();
});

test('lets only one of two concurrent restores take the last free document', async () => {
  const {library} = await openLibrary([
    ...buildNotes(4),
    {id: 'a', deletedAt: 1},
    {id: 'b', deletedAt: 1},
  ]);
  const results = await Promise.allSettled([
    library.restoreDocument('a'),
    library.restoreDocument('b'),
  ]);
  expect(results).toMatchObject([
    {status: 'fulfilled'},
    {reason: expect.any(DocumentLimitError)},
  ]);
});

test('undoes a delete beyond the free limit', async () => {
  const {library} = await openLibrary(buildNotes(6));
  await library.trashDocuments(['note1']);
  await library.undoTrashDocuments(['note1']);
  expect(await library.listDocumentIds({})).toHaveLength(6);
});

test('purges at launch what has been in Trash for 30 days, and nothing newer', async () => {
  const {library} = await openLibrary([
    ...buildNotes(120, {deletedAt: getTimeDaysAgo(30.01)}),
    {id: 'recent', deletedAt: getTimeDaysAgo(29.99)},
  ]);
  await library.start();
  expect(await library.listTrashedDocuments({limit: 200})).toMatchObject([
    {id: 'recent'},
  ]);
});

test('removes the blocks and attachment files of a purged document', async () => {
  const context = await openLibrary([
    {id: 'note', blocks: ['Text'], deletedAt: getTimeDaysAgo(31)},
  ]);
  const path = await seedAttachment(context, {id: 'file', documentId: 'note'});
  await context.library.resume();
  expect(await context.services.files.exists(path)).toBe(false);
  expect(
    await context.database.read(reader => getBlocks(reader, 'note')),
  ).toEqual([]);
});

test('postpones the purge while sync has not pulled', async () => {
  const {library, store} = await openLibrary([{deletedAt: getTimeDaysAgo(31)}]);
  jest.spyOn(store.sync, 'canAutoPurge').mockResolvedValue(false);
  await library.resume();
  expect(await library.countTrashedDocuments()).toBe(1);
});

test('never purges a document that is outside Trash', async () => {
  const {library} = await openLibrary([{id: 'note'}]);
  await library.purgeDocument('note');
  await library.emptyTrash();
  expect(await library.listDocumentIds({})).toEqual(['note']);
});
