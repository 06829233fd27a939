import fc from 'fast-check';
import {purgeDocuments} from '../../src/database/documents';
import {addManualLink, listLinks, updateLink} from '../../src/database/links';
import {saveRecords} from '../../src/database/records';
import {compareBlocks} from '../../src/utils/block_types';
import {
  addDocument,
  createAttachmentBlock,
  createTestBackup,
  openTestLibrary,
  restoreTestBackup,
} from '../support/archives';
import {dumpLibrary} from '../support/library_dump';
import {
  createDocumentArbitrary,
  markupArbitrary,
  textBlockArbitrary,
} from '../support/markdown_arbitraries';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 15};
const RECENT_TIME = Date.UTC(2027, 4, 11);

const folderIdArbitrary = fc.constantFrom(
  null,
  'folder-0',
  'folder-1',
  'folder-2',
);
const blockArbitrary = fc.oneof(
  textBlockArbitrary,
  fc
    .tuple(
      fc.constantFrom('image', 'drawing', 'file'),
      markupArbitrary,
      fc.uint8Array(),
    )
    .map(([type, stem, bytes]) =>
      createAttachmentBlock(type, `${stem}.png`, bytes),
    ),
  markupArbitrary.map(text => ({
    type: 'checklist',
    content: {text, checked: true, completedAt: 5, cleared: true},
  })),
  fc.nat(4).map(index => ({
    type: 'docLink',
    content: {targetId: `document-${index}`, text: 'Link'},
  })),
  fc.constant({type: 'paragraph', content: {text: 'read example.org later'}}),
);
const filingArbitrary = fc.record({
  folderId: folderIdArbitrary,
  isFavorite: fc.boolean(),
  isExample: fc.boolean(),
  favoriteSortKey: fc.constantFrom(null, 'a0', 'Zz'),
  openedAt: fc.constantFrom(null, RECENT_TIME),
  deletedAt: fc.constantFrom(null, null, RECENT_TIME),
});
const libraryArbitrary = fc.record({
  folders: fc.array(
    fc.record({name: markupArbitrary, parentId: folderIdArbitrary}),
    {maxLength: 3},
  ),
  documents: fc.array(
    fc.tuple(createDocumentArbitrary(blockArbitrary), filingArbitrary),
    {minLength: 1, maxLength: 5},
  ),
  urls: fc.subarray(['https://example.com', 'https://example.net/a?b=1']),
});

async function createLibrary({folders, documents, urls}) {
  const library = await openTestLibrary();
  for (const [index, [draft, filing]] of documents.entries()) {
    await addDocument(library, {...draft, ...filing, id: `document-${index}`});
  }
  await library.database.write(async transaction => {
    await saveRecords(
      transaction,
      'folder',
      folders.map((folder, index) => ({
        ...folder,
        id: `folder-${index}`,
        createdAt: 1,
        updatedAt: 2,
      })),
    );
    for (const url of urls) {
      await addManualLink(transaction, {url, title: 'Saved'});
    }
    for (const entry of await listLinks(transaction, {limit: 3})) {
      await updateLink(transaction, entry, {
        status: 'seen',
        dayDate: '2027-05-12',
      });
    }
  });
  return library;
}

/** Returns a document's fields, blocks and file bytes, without any id. */
function describeDocument(dump, documentId) {
  const getBytes = attachmentId =>
    dump.files[dump.attachment.findIndex(({id}) => id === attachmentId)];
  return {
    ...dump.document.find(({id}) => id === documentId),
    id: null,
    blocks: dump.block
      .filter(block => block.documentId === documentId)
      .sort(compareBlocks)
      .map(({type, content}) => ({
        type,
        ...content,
        attachmentId: getBytes(content.attachmentId),
        targetId: content.targetId === documentId ? 'self' : content.targetId,
      })),
  };
}

test('backup then restore into an empty library gives equal data', async () => {
  await fc.assert(
    fc.asyncProperty(libraryArbitrary, async contents => {
      const library = await createLibrary(contents);
      const emptyLibrary = await openTestLibrary();
      await restoreTestBackup(emptyLibrary, await createTestBackup(library));
      expect(await dumpLibrary(emptyLibrary)).toEqual(
        await dumpLibrary(library),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('restore brings back a purged document, with equal content under new ids', async () => {
  await fc.assert(
    fc.asyncProperty(libraryArbitrary, async contents => {
      const library = await createLibrary(contents);
      const before = await dumpLibrary(library);
      const backup = await createTestBackup(library);
      await library.database.write(transaction =>
        purgeDocuments(transaction, ['document-0']),
      );
      await restoreTestBackup(library, backup);

      const after = await dumpLibrary(library);
      const returned = after.document.find(
        ({id}) => !id.startsWith('document-'),
      );
      const oldIds = [...before.block, ...before.attachment].map(
        record => record.id,
      );
      const reusedRecords = [...after.block, ...after.attachment].filter(
        ({id, documentId}) => documentId === returned.id && oldIds.includes(id),
      );
      expect(describeDocument(after, returned.id)).toEqual(
        describeDocument(before, 'document-0'),
      );
      expect(reusedRecords).toEqual([]);
      expect(
        after.block.filter(block => block.content.targetId === 'document-0'),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
