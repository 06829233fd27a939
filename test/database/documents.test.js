import {DocumentLimitError} from '../../src/database/document_limit';
import {listRecentDocuments} from '../../src/database/document_rows';
import {
  createDocuments,
  discardUntouchedDocuments,
  editDocument,
  getDocument,
  loadDocument,
  markDocumentOpened,
  updateDocuments,
} from '../../src/database/documents';
import {openTestDatabase, seedDocuments} from '../support/database';

let database;
let time;

beforeEach(async () => {
  time = 1000;
  database = await openTestDatabase({getTime: () => (time += 1)});
});

const readRecent = () => database.read(listRecentDocuments);
const readDocument = ({id}) => database.read(reader => getDocument(reader, id));
const createItem = (text, state) => ({
  type: 'checklist',
  content: {text, ...state},
});
const createFreeDocument = () =>
  database.write(transaction =>
    createDocuments(transaction, [{}], {isSubscribed: false}),
  );

test('stores any text of a block unchanged', async () => {
  const text = 'quote \' " ; -- \u0000 \ud83d 🥳 \\';
  const [document] = await seedDocuments(database, [{blocks: [text]}]);
  const {blocks} = await database.read(reader =>
    loadDocument(reader, document.id),
  );
  expect(blocks[0].content.text).toBe(text);
});

test.each([null, 1])(
  'loads every document field for the editor with blockLimit %s',
  async blockLimit => {
    const [document] = await seedDocuments(database, [
      {
        folderId: 'school',
        tags: ['biology'],
        isFavorite: true,
        dayDate: '2027-05-12',
        blocks: ['ferns'],
      },
    ]);
    expect(
      await database.read(reader =>
        loadDocument(reader, document.id, {blockLimit}),
      ),
    ).toMatchObject(
      await database.read(reader => getDocument(reader, document.id)),
    );
  },
);

test('displays the first line of a document without a title', async () => {
  await seedDocuments(database, [
    {blocks: ['', '**Oat** milk', 'second line']},
  ]);
  expect(await readRecent()).toMatchObject([
    {displayTitle: 'Oat milk', preview: 'second line'},
  ]);
});

test('leaves cleared items out of the preview and the counts', async () => {
  await seedDocuments(database, [
    {
      title: 'Groceries',
      blocks: [
        createItem('figs', {checked: true, cleared: true}),
        createItem('oats', {checked: true}),
        createItem('tea'),
      ],
    },
  ]);
  expect(await readRecent()).toMatchObject([
    {preview: 'oats, tea', itemCount: 2, checkedCount: 1},
  ]);
});

test('lists the last ten opened documents, latest first', async () => {
  const documents = await seedDocuments(
    database,
    Array.from({length: 12}, (_, index) => ({title: `${index}`})),
  );
  for (const {id} of documents) {
    await database.write(transaction => markDocumentOpened(transaction, id));
  }
  expect((await readRecent()).map(row => row.displayTitle).join()).toBe(
    '11,10,9,8,7,6,5,4,3,2',
  );
});

test('opening a document leaves updatedAt alone', async () => {
  const [document] = await seedDocuments(database, [{updatedAt: 5}]);
  await database.write(transaction =>
    markDocumentOpened(transaction, document.id),
  );
  expect(await readDocument(document)).toMatchObject({
    updatedAt: 5,
    openedAt: time,
  });
});

test('tagging a document leaves updatedAt alone', async () => {
  const [document] = await seedDocuments(database, [{updatedAt: 5}]);
  await database.write(transaction =>
    updateDocuments(transaction, [document.id], {tags: ['home']}),
  );
  expect(await readDocument(document)).toMatchObject({
    updatedAt: 5,
    tags: ['home'],
  });
});

test('editing a document sets updatedAt', async () => {
  const [document] = await seedDocuments(database, [{updatedAt: 5}]);
  await database.write(transaction =>
    editDocument(transaction, document.id, {title: 'New'}),
  );
  expect(await readDocument(document)).toMatchObject({
    updatedAt: time,
    title: 'New',
  });
});

test('discards only new documents that were never edited', async () => {
  await seedDocuments(database, [
    {version: 0},
    {title: 'Example', version: 0, isExample: true},
    {title: 'Written'},
  ]);
  await database.write(transaction => discardUntouchedDocuments(transaction));
  expect((await readRecent()).map(row => row.displayTitle).sort()).toEqual([
    'Example',
    'Written',
  ]);
});

test('admits one of two simultaneous documents to the last free slot', async () => {
  await seedDocuments(database, [{}, {}, {}, {}]);
  const outcomes = await Promise.allSettled([
    createFreeDocument(),
    createFreeDocument(),
  ]);
  expect(outcomes).toMatchObject([
    {status: 'fulfilled'},
    {reason: expect.any(DocumentLimitError)},
  ]);
});

test('does not count Trash toward the free limit', async () => {
  await seedDocuments(database, [{}, {}, {}, {}, {deletedAt: 1}]);
  await expect(createFreeDocument()).resolves.toHaveLength(1);
});
