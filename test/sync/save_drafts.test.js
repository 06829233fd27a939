import {
  editDocument,
  loadDocument,
  purgeDocuments,
} from '../../src/database/documents';
import {saveDrafts} from '../../src/sync/save_drafts';
import {openTestDatabase, seedDocuments} from '../support/database';
import {getBlocks} from '../support/stored_blocks';

const withContent = (block, content) => ({
  ...block,
  content: {...block.content, ...content},
});
const getContents = document => document.blocks.map(block => block.content);

async function openDocument(blocks = ['Pack tent', 'Book ferry']) {
  const database = await openTestDatabase();
  const [{id: documentId}] = await seedDocuments(database, [
    {title: 'Trip', blocks},
  ]);
  return {
    database,
    documentId,
    blocks: await database.read(reader => getBlocks(reader, documentId)),
    save: drafts =>
      database.write(transaction =>
        saveDrafts(transaction, {documentId, ...drafts}),
      ),
    receive: edit =>
      database.write(transaction =>
        editDocument(transaction, documentId, edit),
      ),
    purge: () =>
      database.write(transaction => purgeDocuments(transaction, [documentId])),
    readDocument: () =>
      database.read(reader => loadDocument(reader, documentId)),
  };
}

test('stores inserted, edited and deleted blocks and the title', async () => {
  const {blocks, save, readDocument} = await openDocument();
  const inserted = {
    id: 'new',
    sortKey: 'a5',
    type: 'quote',
    content: {text: 'Go'},
  };
  const result = await save({
    title: {base: 'Trip', draft: 'Island trip'},
    blocks: [
      {base: blocks[0], draft: withContent(blocks[0], {text: 'Pack stove'})},
      {base: blocks[1], draft: null},
      {base: null, draft: inserted},
    ],
  });
  const document = await readDocument();
  expect(result.isMerged).toBe(false);
  expect(document.title).toBe('Island trip');
  expect(document.blocks).toEqual(result.savedBlocks);
  expect(getContents(document)).toEqual([{text: 'Pack stove'}, {text: 'Go'}]);
});

test('costs one query more than editDocument without a conflict', async () => {
  const {database, documentId, blocks} = await openDocument();
  const countQueries = write =>
    database.write(async transaction => {
      const spies = ['getAll', 'getFirst', 'run'].map(name =>
        jest.spyOn(transaction, name),
      );
      await write(transaction);
      return spies.reduce((count, spy) => count + spy.mock.calls.length, 0);
    });
  const draft = withContent(blocks[0], {text: 'Pack stove'});
  const draftCount = await countQueries(transaction =>
    saveDrafts(transaction, {documentId, blocks: [{base: blocks[0], draft}]}),
  );
  const editCount = await countQueries(transaction =>
    editDocument(transaction, documentId, {savedBlocks: [blocks[0]]}),
  );
  expect(draftCount).toBe(editCount + 1);
});

test('keeps an edit that arrived in another block', async () => {
  const {blocks, save, receive, readDocument} = await openDocument();
  await receive({
    title: 'Skye',
    savedBlocks: [withContent(blocks[1], {text: 'Book train'})],
  });
  await save({
    title: {base: 'Trip', draft: 'Trip'},
    blocks: [
      {base: blocks[0], draft: withContent(blocks[0], {text: 'Pack stove'})},
    ],
  });
  const document = await readDocument();
  expect(document.title).toBe('Skye');
  expect(getContents(document)).toEqual([
    {text: 'Pack stove'},
    {text: 'Book train'},
  ]);
});

test('a conflicting draft keeps its block, with the arrived text below it', async () => {
  const {blocks, save, receive, readDocument} = await openDocument();
  await receive({savedBlocks: [withContent(blocks[0], {text: 'Pack map'})]});
  await save({
    blocks: [
      {base: blocks[0], draft: withContent(blocks[0], {text: 'Pack stove'})},
    ],
  });
  const document = await readDocument();
  expect(document.blocks[0].id).toBe(blocks[0].id);
  expect(getContents(document)).toEqual([
    {text: 'Pack stove'},
    {text: 'Pack map', conflictOf: blocks[0].id},
    {text: 'Book ferry'},
  ]);
});

test('a conflicting title draft keeps the arrived title as the first block', async () => {
  const {documentId, save, receive, readDocument} = await openDocument();
  await receive({title: 'Skye'});
  await save({title: {base: 'Trip', draft: 'Mull'}});
  const document = await readDocument();
  expect(document.title).toBe('Mull');
  expect(document.blocks[0].content).toEqual({
    text: 'Skye',
    conflictOf: documentId,
  });
});

test('typing in an item that was checked elsewhere is no conflict', async () => {
  const {blocks, save, receive, readDocument} = await openDocument([
    {type: 'checklist', content: {text: 'oats'}},
  ]);
  await receive({
    savedBlocks: [withContent(blocks[0], {checked: true, completedAt: 5})],
  });
  await save({
    blocks: [
      {base: blocks[0], draft: withContent(blocks[0], {text: 'oat milk'})},
    ],
  });
  expect(getContents(await readDocument())).toEqual([
    {text: 'oat milk', checked: true, completedAt: 5},
  ]);
});

test('a deletion leaves a block whose edit arrived meanwhile', async () => {
  const {blocks, save, receive, readDocument} = await openDocument([
    'Pack tent',
  ]);
  await receive({savedBlocks: [withContent(blocks[0], {text: 'Pack map'})]});
  await save({blocks: [{base: blocks[0], draft: null}]});
  expect(getContents(await readDocument())).toEqual([{text: 'Pack map'}]);
});

test('a draft restores a block whose deletion arrived meanwhile', async () => {
  const {blocks, save, receive, readDocument} = await openDocument([
    'Pack tent',
  ]);
  await receive({deletedBlockIds: [blocks[0].id]});
  await save({
    blocks: [
      {base: blocks[0], draft: withContent(blocks[0], {text: 'Pack stove'})},
    ],
  });
  expect(getContents(await readDocument())).toEqual([{text: 'Pack stove'}]);
});

test('a draft recreates a document that was purged while it was open', async () => {
  const {blocks, save, purge, readDocument} = await openDocument();
  await purge();
  await save({
    title: {base: 'Trip', draft: 'Trip'},
    blocks: [
      {base: blocks[0], draft: withContent(blocks[0], {text: 'Pack stove'})},
    ],
  });
  expect(await readDocument()).toMatchObject({
    title: 'Trip',
    deletedAt: null,
    blocks: [{id: blocks[0].id, content: {text: 'Pack stove'}}],
  });
});

test('a draft without writing leaves a purged document purged', async () => {
  const {blocks, save, purge, readDocument} = await openDocument();
  await purge();
  await save({blocks: [{base: blocks[0], draft: null}]});
  expect(await readDocument()).toBeNull();
});
