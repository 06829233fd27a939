import {editDocument, updateDocuments} from '../../src/database/documents';
import {listFavoriteDocuments} from '../../src/database/favorites';
import {
  getDocumentPosition,
  listDocumentTitles,
  listLibraryDocuments,
} from '../../src/database/library';
import {
  listTrashedDocuments,
  trashDocuments,
  untrashDocuments,
} from '../../src/database/trash';
import {SORT_FIELDS} from '../../src/utils/library_sorting';
import {openTestDatabase, seedDocuments} from '../support/database';

const SCOPES = [{}, {folderId: 'folder'}, {tagKey: 'plan'}];
let database;

async function listTitles(query) {
  const rows = await database.read(reader =>
    listLibraryDocuments(reader, {limit: 50, ...query}),
  );
  return rows.map(row => row.displayTitle);
}

/** Returns the query plan of the statement that `runQuery(reader)` issues. */
async function explainQuery(runQuery) {
  let steps;
  await database.read(reader =>
    runQuery({
      async getAll(sql, params) {
        steps = await reader.getAll(`EXPLAIN QUERY PLAN ${sql}`, params);
        return [];
      },
    }),
  );
  return steps.map(step => step.detail).join('\n');
}

beforeEach(async () => {
  database = await openTestDatabase();
  const shared = {folderId: 'folder', tags: ['Plan']};
  await seedDocuments(database, [
    {...shared, id: 'a', title: 'Week 10', createdAt: 1, updatedAt: 20},
    {...shared, id: 'b', title: 'week 2', createdAt: 2, updatedAt: 30},
    {...shared, id: 'c', title: 'Été', createdAt: 3, updatedAt: 10},
  ]);
});

describe.each(SCOPES)('in the scope %j', scope => {
  test.each([
    ['title', ['Été', 'week 2', 'Week 10']],
    ['created', ['Week 10', 'week 2', 'Été']],
    ['updated', ['Été', 'Week 10', 'week 2']],
  ])('sorts by %s in both directions', async (sortField, expected) => {
    expect(await listTitles({...scope, sortField, isAscending: true})).toEqual(
      expected,
    );
    expect(await listTitles({...scope, sortField})).toEqual(
      expected.toReversed(),
    );
  });

  test('reorders after an edit', async () => {
    await database.write(transaction =>
      editDocument(transaction, 'c', {title: 'Zoo'}),
    );
    expect((await listTitles({...scope, sortField: 'title'}))[0]).toBe('Zoo');
    expect((await listTitles({...scope, sortField: 'updated'}))[0]).toBe('Zoo');
  });

  test('hides a trashed document until it is restored', async () => {
    await database.write(transaction => trashDocuments(transaction, ['a']));
    expect(await listTitles(scope)).toEqual(['week 2', 'Été']);
    await database.write(transaction => untrashDocuments(transaction, ['a']));
    expect(await listTitles(scope)).toHaveLength(3);
  });

  test('hides the documents of an unfinished import', async () => {
    await seedDocuments(database, [
      {title: 'Hidden', folderId: 'folder', tags: ['plan'], importId: 'job'},
    ]);
    expect(await listTitles(scope)).not.toContain('Hidden');
  });

  test.each(
    SORT_FIELDS.flatMap(field => [
      [field, true],
      [field, false],
    ]),
  )(
    'reads the page by %s (ascending %s) from an index, without sorting',
    async (sortField, isAscending) => {
      const plan = await explainQuery(reader =>
        listLibraryDocuments(reader, {
          ...scope,
          sortField,
          isAscending,
          limit: 50,
        }),
      );
      const [column] = Object.keys(scope);
      expect(plan).toContain(
        column ? `(${column}=?)` : 'USING INDEX documentsBy',
      );
      expect(plan).not.toContain('TEMP B-TREE');
    },
  );
});

test('keeps the order of a tag list after the tags of a document change', async () => {
  await database.write(transaction =>
    updateDocuments(transaction, ['a'], {tags: ['plan', 'new']}),
  );
  expect(await listTitles({tagKey: 'plan'})).toEqual([
    'week 2',
    'Week 10',
    'Été',
  ]);
});

test.each([
  ['trashedDocuments', listTrashedDocuments],
  ['favoriteDocuments', listFavoriteDocuments],
  ['folderDocumentsByTitle', listDocumentTitles],
])(
  'reads a page from the index %s, without sorting',
  async (indexName, listPage) => {
    const plan = await explainQuery(reader =>
      listPage(reader, {folderId: null, limit: 50, offset: 0}),
    );
    expect(plan).toContain(`INDEX ${indexName}`);
    expect(plan).not.toContain('TEMP B-TREE');
  },
);

test("a document's position is its offset among the titles of its folder", async () => {
  await seedDocuments(database, [
    {title: 'Week 10', folderId: 'weeks', id: 'target'},
    {title: 'Week 2', folderId: 'weeks'},
    {title: 'Trashed', folderId: 'weeks', deletedAt: 1},
    {title: 'Elsewhere'},
  ]);
  expect(
    await database.read(reader => getDocumentPosition(reader, 'target')),
  ).toEqual({id: 'target', folderId: 'weeks', offset: 1});
});
