import fs from 'node:fs';
import {purgeDocuments} from '../../src/database/documents';
import {addManualLink} from '../../src/database/links';
import {saveRecords} from '../../src/database/records';
import {getAttachmentPath} from '../../src/utils/attachment_paths';
import {
  addDocument,
  buildZip,
  createAttachmentBlock,
  createTestBackup,
  openTestBackup,
  openTestLibrary,
  restoreTestBackup,
} from '../support/archives';
import {dumpLibrary} from '../support/library_dump';
import {readDocument, writeAfterTick} from '../support/restore_library';
import {readZip} from '../support/zip_reader';

const MANIFEST = 'ribbonleaf-backup.json';
const FILE_BYTES = 20000;
// Each holds one of the files below, and not two.
const BYTE_LIMITS = {maxBytes: FILE_BYTES * 1.5, maxEntries: 1000};
const ENTRY_LIMITS = {maxBytes: Infinity, maxEntries: 6};

let library;
let emptyLibrary;
beforeEach(async () => {
  library = await openTestLibrary();
  emptyLibrary = await openTestLibrary();
  await library.database.write(transaction =>
    saveRecords(transaction, 'folder', [
      {id: 'school', name: 'School', createdAt: 1, updatedAt: 1},
    ]),
  );
});

const createFileBlock = letter =>
  createAttachmentBlock('file', `${letter}.txt`, letter.repeat(FILE_BYTES));
const createLinkBlock = targetId => ({
  type: 'docLink',
  content: {targetId, text: targetId},
});
const createParts = async (limits = BYTE_LIMITS) =>
  (await createTestBackup(library, {limits})).contents;

async function restoreEach(target, contents, limits = BYTE_LIMITS) {
  for (const content of contents) {
    await restoreTestBackup(target, {content}, {limits});
  }
}

const readAttachmentLetters = async target =>
  (await dumpLibrary(target)).attachment
    .map(attachment => getAttachmentPath(target.services.files, attachment))
    .map(path => fs.readFileSync(path, 'utf8')[0])
    .sort();

describe('a library of three linked documents', () => {
  beforeEach(async () => {
    for (const [id, targetId] of ['ab', 'bc', 'ca']) {
      await addDocument(library, {
        id,
        title: id,
        folderId: 'school',
        blocks: [createLinkBlock(targetId), createFileBlock(id)],
      });
    }
  });

  test('is one archive without a part number while it is within the limits', async () => {
    const {contents} = await createTestBackup(library);
    expect(contents).toHaveLength(1);
    expect(JSON.parse(readZip(contents[0])[MANIFEST]).part).toBeUndefined();
  });

  test('is numbered parts beyond them', async () => {
    expect(
      (await createParts()).map(
        content => JSON.parse(readZip(content)[MANIFEST]).part,
      ),
    ).toEqual([1, 2, 3].map(number => ({number, count: 3})));
  });

  test.each([
    ['bytes', BYTE_LIMITS],
    ['entries', ENTRY_LIMITS],
  ])(
    'restores whole, in reverse order, from parts within a limit on %s',
    async (description, limits) => {
      await writeAfterTick(library, transaction =>
        addManualLink(transaction, {url: 'https://example.org'}),
      );
      const contents = await createParts(limits);
      await restoreEach(emptyLibrary, contents.reverse(), limits);
      expect(await dumpLibrary(emptyLibrary)).toEqual(
        await dumpLibrary(library),
      );
      expect(await readAttachmentLetters(emptyLibrary)).toEqual([
        'a',
        'b',
        'c',
      ]);
    },
  );

  test('stays within the limit when the ZIP library adds directory entries', async () => {
    const [content] = await createParts(ENTRY_LIMITS);
    await expect(
      openTestBackup(
        library,
        buildZip({...readZip(content), 'data/': '', 'attachments/': ''}),
        {limits: ENTRY_LIMITS},
      ),
    ).resolves.toBeDefined();
  });

  test('has the folders in each part', async () => {
    await restoreEach(emptyLibrary, [(await createParts())[1]]);
    expect(await dumpLibrary(emptyLibrary)).toMatchObject({
      folder: [{id: 'school'}],
      document: [{id: 'b', folderId: 'school'}],
    });
  });

  test('has each Markdown copy in the part of its document', async () => {
    expect(
      (await createParts()).map(content =>
        Object.keys(readZip(content)).filter(path => path.endsWith('.md')),
      ),
    ).toEqual(['a', 'b', 'c'].map(id => [`documents/School/${id}.md`]));
  });

  test('counts each record once when its parts open together', async () => {
    const [first, second, third] = await createParts();
    const backup = await openTestBackup(library, [third, first, second, first]);
    expect(backup.contents).toMatchObject({
      documentCount: 3,
      attachmentCount: 3,
      folderCount: 1,
    });
  });

  test('keeps its links across parts after a purge gave the documents new ids', async () => {
    const contents = await createParts();
    await writeAfterTick(library, transaction =>
      purgeDocuments(transaction, ['a', 'b', 'c']),
    );
    await restoreEach(library, contents);
    const targetTitles = {};
    for (const {id, title} of (await dumpLibrary(library)).document) {
      const {targetId} = (await readDocument(library, id)).blocks[0].content;
      targetTitles[title] = (await readDocument(library, targetId)).title;
    }
    expect(targetTitles).toEqual({a: 'b', b: 'c', c: 'a'});
  });

  test('a part of another backup is refused by name', async () => {
    const [first] = await createParts();
    library.clock.time += 1;
    const [, second] = await createParts();
    await expect(
      openTestBackup(library, [first, second]),
    ).rejects.toMatchObject({reason: 'otherBackup', fileName: '2.zip'});
  });

  test('a part with a damaged page is refused by name', async () => {
    const [first, second] = await createParts();
    const damaged = buildZip({
      ...readZip(second),
      'data/documents-1.json': '[',
    });
    await expect(
      openTestBackup(library, [damaged, first]),
    ).rejects.toMatchObject({reason: 'damaged', fileName: '1.zip'});
  });
});

describe('a document whose attachments exceed a part', () => {
  beforeEach(() =>
    addDocument(library, {
      blocks: ['text', ...['a', 'b', 'c'].map(createFileBlock)],
    }),
  );

  test('restores whole from its parts in reverse order', async () => {
    await restoreEach(emptyLibrary, (await createParts()).reverse());
    expect(await dumpLibrary(emptyLibrary)).toEqual(await dumpLibrary(library));
    expect(await readAttachmentLetters(emptyLibrary)).toEqual(['a', 'b', 'c']);
  });

  test('returns once after a purge', async () => {
    const contents = await createParts();
    const [{id}] = (await dumpLibrary(library)).document;
    await writeAfterTick(library, transaction =>
      purgeDocuments(transaction, [id]),
    );
    await restoreEach(library, contents);
    expect((await dumpLibrary(library)).document).toHaveLength(1);
    expect(await readAttachmentLetters(library)).toEqual(['a', 'b', 'c']);
  });

  test('counts once in the review', async () => {
    const {contents} = await openTestBackup(library, await createParts());
    expect(contents).toMatchObject({documentCount: 1, attachmentCount: 3});
  });

  test('counts once in the result', async () => {
    expect(
      await restoreTestBackup(emptyLibrary, {content: await createParts()}),
    ).toMatchObject({addedCount: 1, updatedCount: 0, keptCount: 0});
  });
});

test('manual links that exceed a part continue in the next', async () => {
  await writeAfterTick(library, async transaction => {
    for (let index = 0; index < 200; index += 1) {
      await addManualLink(transaction, {url: `https://example.org/${index}`});
    }
  });
  await restoreEach(emptyLibrary, await createParts());
  expect((await dumpLibrary(emptyLibrary)).link).toHaveLength(200);
});

test('a record that no part can hold fails the backup', async () => {
  await addDocument(library, {blocks: ['é'.repeat(FILE_BYTES)]});
  await expect(createParts()).rejects.toThrow('exceeds maxBytes');
});
