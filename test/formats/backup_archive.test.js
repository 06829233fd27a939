import fs from 'node:fs';
import {deleteRecords, saveRecords} from '../../src/database/records';
import {getAttachmentPath} from '../../src/utils/attachment_paths';
import {MAX_FOLDER_DEPTH} from '../../src/utils/limits';
import {
  addDocument,
  buildZip,
  createAttachmentBlock,
  createTestBackup,
  editZippedJson,
  openTestBackup,
  openTestLibrary,
} from '../support/archives';
import {dumpLibrary} from '../support/library_dump';
import {seedDocuments} from '../support/database';
import {readZip} from '../support/zip_reader';

const MANIFEST = 'ribbonleaf-backup.json';
const FIRST_PAGE = 'data/documents-1.json';

let library;
beforeEach(async () => {
  library = await openTestLibrary();
});

const addFolders = folders =>
  library.database.write(transaction =>
    saveRecords(
      transaction,
      'folder',
      folders.map(folder => ({createdAt: 1, updatedAt: 1, ...folder})),
    ),
  );
const readBackupEntries = async () =>
  readZip((await createTestBackup(library)).content);
const listMarkdownPaths = async () =>
  Object.keys(await readBackupEntries())
    .filter(path => path.endsWith('.md'))
    .sort();

describe('writing', () => {
  test('each document is a Markdown file in its folder or in trash', async () => {
    await addFolders([
      {id: 'school', name: 'School'},
      {id: 'botany', name: 'Botany: 1/2', parentId: 'school'},
    ]);
    await seedDocuments(library.database, [
      {title: 'Ferns', folderId: 'botany'},
      {title: 'ferns', folderId: 'botany'},
      {title: ''},
      {title: 'Old', folderId: 'botany', deletedAt: 1},
    ]);
    expect(await listMarkdownPaths()).toEqual([
      'documents/School/Botany 1 2/Ferns.md',
      'documents/School/Botany 1 2/ferns (2).md',
      'documents/Untitled.md',
      'trash/Old.md',
    ]);
  });

  test('Markdown links reach attachments and other documents', async () => {
    await addFolders([{id: 'school', name: 'School'}]);
    const target = await addDocument(library, {title: 'Mosses'});
    const {attachments} = await addDocument(library, {
      title: 'Ferns',
      folderId: 'school',
      blocks: [
        createAttachmentBlock('image', 'a.png'),
        {type: 'docLink', content: {targetId: target.id, text: ''}},
      ],
    });
    const markdown = (await readBackupEntries())[
      'documents/School/Ferns.md'
    ].toString();
    expect(markdown).toContain(`(../../${attachments[0].localPath})`);
    expect(markdown).toContain('[Mosses](../Mosses.md)');
  });

  test('the deepest folders with the longest names give a path that iOS accepts', async () => {
    await addFolders(
      Array.from({length: MAX_FOLDER_DEPTH}, (_, depth) => ({
        id: `f${depth}`,
        parentId: `f${depth - 1}`,
        name: '地'.repeat(80),
      })),
    );
    await addDocument(library, {
      title: '図'.repeat(200),
      folderId: `f${MAX_FOLDER_DEPTH - 1}`,
    });
    const [path] = await listMarkdownPaths();
    expect(new TextEncoder().encode(path).length).toBeLessThan(750);
  });

  test('unfinished imports and untouched new documents are left out', async () => {
    await seedDocuments(library.database, [
      {title: 'Importing', importId: 'import'},
      {title: 'Untouched', version: 0},
      {title: 'Example', version: 0, isExample: true},
    ]);
    expect(await listMarkdownPaths()).toEqual(['documents/Example.md']);
  });

  test('pages are bounded by document count and by content length', async () => {
    const longDocument = {blocks: ['word '.repeat(40000)]};
    await seedDocuments(library.database, [
      ...new Array(600).fill({title: 'Short'}),
      longDocument,
      longDocument,
    ]);
    const entries = await readBackupEntries();
    const pageLengths = Object.keys(entries)
      .filter(path => path.startsWith('data/'))
      .map(path => JSON.parse(entries[path]).length);
    expect(pageLengths).toEqual([100, 100, 100, 100, 100, 100, 1, 1]);
  });

  test('an attachment without its file is counted', async () => {
    const {attachments} = await addDocument(library, {
      blocks: [createAttachmentBlock('file', 'a.pdf')],
    });
    fs.rmSync(getAttachmentPath(library.services.files, attachments[0]));
    expect(await createTestBackup(library)).toMatchObject({
      documentCount: 1,
      missingAttachmentCount: 1,
    });
  });

  test('an attachment whose block was deleted is left out', async () => {
    await addDocument(library, {
      blocks: [createAttachmentBlock('image', 'a.png')],
    });
    const [block] = (await dumpLibrary(library)).block;
    await library.database.write(transaction =>
      deleteRecords(transaction, 'block', [block.id]),
    );
    expect(Object.keys(await readBackupEntries())).not.toContainEqual(
      expect.stringMatching(/^attachments\//),
    );
  });
});

describe('opening', () => {
  let content;
  beforeEach(async () => {
    await addFolders([{id: 'school', name: 'School'}]);
    await addDocument(library, {
      title: 'Ferns',
      blocks: [createAttachmentBlock('file', 'a.pdf')],
    });
    await addDocument(library, {title: 'Old', deletedAt: 1, blocks: ['text']});
    ({content} = await createTestBackup(library));
  });

  test('counts the contents', async () => {
    expect((await openTestBackup(library, content)).contents).toEqual({
      documentCount: 1,
      trashedCount: 1,
      attachmentCount: 1,
      folderCount: 1,
      linkCount: 0,
      invalidCount: 0,
    });
  });

  test.each([
    [
      'a truncated file',
      'corrupt',
      () => content.subarray(0, content.length / 2),
    ],
    [
      'an exported document',
      'notBackup',
      () => buildZip({'document.md': '# Ferns'}),
    ],
    [
      'a newer version',
      'newerVersion',
      () => editZippedJson(content, MANIFEST, manifest => manifest.version++),
    ],
    [
      'a manifest without page counts',
      'damaged',
      () =>
        editZippedJson(
          content,
          MANIFEST,
          manifest => delete manifest.pageCounts,
        ),
    ],
    [
      'a missing page',
      'damaged',
      () => buildZip({...readZip(content), [FIRST_PAGE]: undefined}),
    ],
    [
      'a page that is not JSON',
      'damaged',
      () => buildZip({...readZip(content), [FIRST_PAGE]: '[{'}),
    ],
    [
      'a page that is not an array',
      'damaged',
      () => buildZip({...readZip(content), [FIRST_PAGE]: '{}'}),
    ],
    [
      'a path that leaves the archive',
      'unsafePath',
      () => buildZip({...readZip(content), '../a': 'a'}),
    ],
  ])('refuses %s as %s', async (description, reason, buildContent) => {
    await expect(openTestBackup(library, buildContent())).rejects.toMatchObject(
      {reason},
    );
  });

  test.each([
    ['a null title', ({document}) => (document.title = null)],
    ['a path as id', ({document}) => (document.id = '../a')],
    ['no block list', bundle => delete bundle.blocks],
  ])(
    'a document with %s is counted as invalid, and the others stay',
    async (description, damageBundle) => {
      const backup = await openTestBackup(
        library,
        editZippedJson(content, FIRST_PAGE, bundles =>
          damageBundle(bundles[0]),
        ),
      );
      const {invalidCount, documentCount, trashedCount} = backup.contents;
      expect([invalidCount, documentCount + trashedCount]).toEqual([1, 1]);
    },
  );

  test.each([
    ['an unknown type', block => (block.type = 'constructor')],
    ['a number as text', block => (block.content.text = 7)],
    ['an empty sort key', block => (block.sortKey = '')],
    ['a sort key that no key can follow', block => (block.sortKey = 'z1')],
  ])(
    'a block with %s is counted as invalid, and its document stays',
    async (description, damageBlock) => {
      const backup = await openTestBackup(
        library,
        editZippedJson(content, FIRST_PAGE, ([{blocks}]) =>
          damageBlock(blocks[0]),
        ),
      );
      expect(backup.contents).toMatchObject({
        invalidCount: 1,
        documentCount: 1,
        trashedCount: 1,
      });
    },
  );
});
