import {BATCH_SIZE} from '../../src/stores/library/batches';
import {buildNotes, openLibrary} from '../support/library_store';

const getTags = async (library, id) => (await library.getDocument(id)).tags;

test('counts spellings of a tag together, without trashed documents', async () => {
  const {library} = await openLibrary([
    {tags: ['Été'], createdAt: 1},
    {tags: ['été'], createdAt: 2},
    {tags: ['été', 'old'], deletedAt: 1},
  ]);
  expect(await library.listTags()).toEqual([
    {tagKey: 'été', name: 'Été', documentCount: 2},
  ]);
});

test('adds a tag in the spelling that the library already uses', async () => {
  const {library} = await openLibrary([{tags: ['Travel']}, {id: 'note'}]);
  await library.addTags(['note'], ['travel', 'new']);
  expect(await getTags(library, 'note')).toEqual(['Travel', 'new']);
});

test('leaves the updated date alone when tagging', async () => {
  const {library} = await openLibrary([{id: 'note', updatedAt: 7}]);
  await library.addTags(['note'], ['new']);
  expect(await library.getDocument('note')).toMatchObject({updatedAt: 7});
});

test('renames a tag on more documents than one batch holds', async () => {
  const {library} = await openLibrary(
    buildNotes(BATCH_SIZE + 1, {tags: ['old']}),
  );
  await library.renameTag('old', '#New');
  expect(await library.listTags()).toEqual([
    {tagKey: 'new', name: 'New', documentCount: BATCH_SIZE + 1},
  ]);
});

test('renames a tag in Trash too', async () => {
  const {library} = await openLibrary([
    {id: 'note', tags: ['old'], deletedAt: 1},
  ]);
  await library.renameTag('old', 'new');
  expect(await getTags(library, 'note')).toEqual(['new']);
});

test('changes only the case of a tag', async () => {
  const {library} = await openLibrary([{id: 'note', tags: ['nasa']}]);
  await library.renameTag('nasa', 'NASA');
  expect(await getTags(library, 'note')).toEqual(['NASA']);
});

test('merges a tag that is renamed to another', async () => {
  const {library} = await openLibrary([
    {id: 'note', tags: ['trip', 'food', 'Travel']},
  ]);
  await library.renameTag('trip', 'travel');
  expect(await getTags(library, 'note')).toEqual(['Travel', 'food']);
});

test('treats SQL and wildcard characters in a tag as text', async () => {
  const name = `50%_"'; --`;
  const {library} = await openLibrary([
    {id: 'note', tags: [name]},
    {tags: ['50 more']},
  ]);
  expect(await library.listDocumentIds({tagKey: name})).toEqual(['note']);
});
