import fc from 'fast-check';
import {countActiveDocuments} from '../../src/database/document_limit';
import {
  editDocument,
  purgeDocuments,
  updateDocuments,
} from '../../src/database/documents';
import {publishImport} from '../../src/database/imports';
import {countDocumentsByFolder} from '../../src/database/library';
import {selectRecords} from '../../src/database/records';
import {listTags} from '../../src/database/tags';
import {groupItems} from '../../src/utils/collections';
import {openTestDatabase, seedDocuments} from '../support/database';

const SETTINGS = {seed: 9, numRuns: 40};

const filingArbitrary = fc.record({
  folderId: fc.constantFrom(null, 'work', 'home'),
  tags: fc.subarray(['red', 'green', 'blue']),
  deletedAt: fc.constantFrom(null, null, 1),
});
const draftArbitrary = fc
  .tuple(filingArbitrary, fc.constantFrom(null, null, 'import'))
  .map(([filing, importId]) => ({...filing, importId}));
const writeArbitrary = fc.oneof(
  filingArbitrary.map(
    filing => (transaction, id) => updateDocuments(transaction, [id], filing),
  ),
  fc.constantFrom(
    (transaction, id) => editDocument(transaction, id, {title: 'Renamed'}),
    (transaction, id) => purgeDocuments(transaction, [id]),
    transaction => publishImport(transaction, 'import'),
  ),
);

const countValues = values =>
  new Map(
    [...groupItems(values, value => value)].map(([value, items]) => [
      value,
      items.length,
    ]),
  );

const indexCounts = (rows, key) =>
  new Map(rows.map(row => [row[key], row.documentCount]));

/** Runs `assertCounts(reader, documents)` after seeded sequences of writes. */
async function checkAfterWrites(assertCounts) {
  const database = await openTestDatabase();
  await fc.assert(
    fc.asyncProperty(
      fc.array(draftArbitrary, {minLength: 1}),
      fc.array(fc.tuple(writeArbitrary, fc.nat())),
      async (drafts, writes) => {
        const seeded = await seedDocuments(database, drafts);
        for (const [write, index] of writes) {
          const {id} = seeded[index % seeded.length];
          await database.write(transaction => write(transaction, id));
        }
        await database.read(async reader =>
          assertCounts(reader, await selectRecords(reader, 'document', '')),
        );
      },
    ),
    SETTINGS,
  );
}

const isVisible = ({deletedAt, importId}) => !deletedAt && !importId;

test('folder counts equal the visible documents after any writes', () =>
  checkAfterWrites(async (reader, documents) =>
    expect(
      indexCounts(await countDocumentsByFolder(reader), 'folderId'),
    ).toEqual(
      countValues(documents.filter(isVisible).map(({folderId}) => folderId)),
    ),
  ));

test('tag counts equal the visible documents after any writes', () =>
  checkAfterWrites(async (reader, documents) =>
    expect(indexCounts(await listTags(reader), 'tagKey')).toEqual(
      countValues(documents.filter(isVisible).flatMap(({tags}) => tags)),
    ),
  ));

test('the free limit counts the documents outside Trash after any writes', () =>
  checkAfterWrites(async (reader, documents) =>
    expect(await countActiveDocuments(reader)).toBe(
      documents.filter(({deletedAt}) => !deletedAt).length,
    ),
  ));

test('a new document has the summary that a later save computes', async () => {
  const database = await openTestDatabase();
  const blockArbitrary = fc.record({
    type: fc.constantFrom('paragraph', 'checklist', 'formula', 'image'),
    content: fc.record({
      text: fc.constantFrom('', ' ', '**bold**', '🌿'.repeat(450), 'a\nb'),
      cleared: fc.constantFrom(undefined, true),
    }),
  });
  const readSummary = id =>
    database.read(reader =>
      reader.getFirst(
        'SELECT displayTitle, titleSortKey, preview, leadingType FROM documents WHERE id = ?',
        [id],
      ),
    );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'Week 2'),
      fc.array(blockArbitrary, {maxLength: 20, size: 'max'}),
      async (title, blocks) => {
        const [{id}] = await seedDocuments(database, [{title, blocks}]);
        const createdSummary = await readSummary(id);
        await database.write(transaction =>
          transaction.staleSummaryIds.add(id),
        );
        expect(await readSummary(id)).toEqual(createdSummary);
      },
    ),
    SETTINGS,
  );
});
