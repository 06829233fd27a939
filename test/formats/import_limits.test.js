import {Buffer} from 'node:buffer';
import {DocumentLimitError} from '../../src/database/document_limit';
import {createFolder} from '../../src/database/folders';
import {VISIBLE_DOCUMENT} from '../../src/database/sql';
import {discardImports} from '../../src/formats/import/discard_imports';
import {runImport} from '../../src/formats/import/run_import';
import {getAttachmentDirectory} from '../../src/utils/attachment_paths';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRIES,
  MAX_ATTACHMENT_BYTES,
  MAX_TEXT_BYTES,
} from '../../src/utils/limits';
import {seedDocuments} from '../support/database';
import {
  createImportEnvironment,
  createNotesZip,
  createZipFile,
  importFiles,
  importZip,
  planFiles,
  readLibrary,
} from '../support/import_files';

const ILLUSTRATED_ZIP = createZipFile('a.zip', {
  'Trips/A.md': '---\ntags: x\n---\n![](b.png) example.org',
  'b.png': 'x',
});
const TABLES = [
  'documents',
  'blocks',
  'folders',
  'attachments',
  'documentTags',
  'linkEntries',
];

const countRows = async (database, source) =>
  (
    await database.read(reader =>
      reader.getFirst(`SELECT count(*) AS count FROM ${source}`),
    )
  ).count;

async function expectEmptyLibrary({database, files}) {
  for (const table of TABLES) {
    expect([table, await countRows(database, table)]).toEqual([table, 0]);
  }
  await files.makeDirectory(getAttachmentDirectory(files));
  expect(await files.readDirectory(getAttachmentDirectory(files))).toEqual([]);
}

async function prepareImport(...pickedFiles) {
  const environment = await createImportEnvironment();
  const plan = await planFiles(environment, pickedFiles);
  const startImport = options =>
    runImport(environment, plan, {isSubscribed: true, ...options});
  return {...environment, plan, startImport};
}

describe('an unfinished import', () => {
  test('stays hidden while its batches commit', async () => {
    const {database, startImport} = await prepareImport(createNotesZip(450));
    const countVisible = () =>
      countRows(database, `documents WHERE ${VISIBLE_DOCUMENT}`);
    const counts = [];
    await startImport({onProgress: () => counts.push(countVisible())});
    expect(counts.length).toBeGreaterThan(1);
    expect(new Set(await Promise.all(counts))).toEqual(new Set([0]));
    expect(await countVisible()).toBe(450);
  });

  test('leaves nothing when it is cancelled', async () => {
    const environment = await prepareImport(
      ILLUSTRATED_ZIP,
      createNotesZip(450),
    );
    const controller = new AbortController();
    const result = environment.startImport({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(result).rejects.toMatchObject({code: 'ERR_CANCELLED'});
    await expectEmptyLibrary(environment);
  });

  test('leaves nothing when a file cannot be copied', async () => {
    const environment = await prepareImport(
      createNotesZip(450),
      ILLUSTRATED_ZIP,
    );
    jest
      .spyOn(environment.files, 'copyFile')
      .mockRejectedValue(new Error('ENOSPC'));
    await expect(environment.startImport()).rejects.toThrow('ENOSPC');
    await expectEmptyLibrary(environment);
  });

  test('is removed later when it could not remove itself', async () => {
    const environment = await prepareImport(ILLUSTRATED_ZIP);
    const write = jest.spyOn(environment.database, 'write');
    const result = environment.startImport({
      onProgress: () => write.mockRejectedValue(new Error('SQLITE_FULL')),
    });
    await expect(result).rejects.toThrow('SQLITE_FULL');
    write.mockRestore();
    expect(await countRows(environment.database, 'documents')).toBe(1);
    await discardImports(environment);
    await expectEmptyLibrary(environment);
  });
});

describe('the free limit', () => {
  test('refuses the whole import before it writes', async () => {
    const environment = await prepareImport(createNotesZip(6));
    await expect(
      environment.startImport({isSubscribed: false}),
    ).rejects.toBeInstanceOf(DocumentLimitError);
    await expectEmptyLibrary(environment);
  });

  test('does not count notes that go to Trash', async () => {
    const info = JSON.stringify({'net.shinyfrog.bear': {trashed: 1}});
    const {database, startImport} = await prepareImport(
      createZipFile('a.textpack', {'text.md': 'x', 'info.json': info}),
    );
    await seedDocuments(database, Array(5).fill({}));
    expect((await startImport({isSubscribed: false})).trashedIds).toHaveLength(
      1,
    );
  });

  test('a link to a note that was not chosen stays text', async () => {
    const {database, plan, startImport} = await prepareImport(
      createZipFile('a.zip', {'A.md': 'see [[B]]', 'B.md': ''}),
    );
    await startImport({notes: [plan.notes[0]], isSubscribed: false});
    expect(Object.values(await readLibrary(database))).toMatchObject([
      {blocks: [{text: 'see [[B]]'}]},
    ]);
  });
});

test('an existing folder of the same name is reused', async () => {
  const {database, startImport} = await prepareImport(createNotesZip(1));
  const folder = await database.write(transaction =>
    createFolder(transaction, {name: 'Trips'}),
  );
  await startImport();
  expect((await readLibrary(database))['Note 1'].folderId).toBe(folder.id);
});

describe('an archive is refused', () => {
  test.each([
    ['corrupt', {fileName: 'a.zip', content: 'not a ZIP file'}],
    ['corrupt', createZipFile('a.zip', {'Part-1.zip': 'not a ZIP file'})],
    ['unsafePath', createZipFile('a.zip', {'../A.md': 'x'})],
    [
      'backup',
      createZipFile('a.zip', {'ribbonleaf-backup.json': '{}', 'A.md': 'x'}),
    ],
  ])('as %s', async (reason, file) => {
    await expect(prepareImport(file)).rejects.toMatchObject({
      reason,
      fileName: 'a.zip',
    });
  });

  test.each([
    ['tooLarge', [{path: 'a', sizeBytes: MAX_ARCHIVE_BYTES / 2 + 1}]],
    [
      'tooManyEntries',
      Array(MAX_ARCHIVE_ENTRIES / 2 + 1).fill({path: 'a', sizeBytes: 0}),
    ],
  ])('as %s together with the archive inside it', async (reason, entries) => {
    const environment = await createImportEnvironment();
    jest
      .spyOn(environment.services.archive, 'listEntries')
      .mockResolvedValue(entries);
    const file = createZipFile('a.zip', {
      'Part-1.zip': createNotesZip(1).content,
    });
    await expect(planFiles(environment, [file])).rejects.toMatchObject({
      reason,
    });
  });
});

describe('the other notes import when', () => {
  const NOTE = {fileName: 'A.md', content: '[b](b.pdf)'};

  test.each([
    [
      'noteTooLarge',
      {fileName: 'b.md', content: 'x', sizeBytes: MAX_TEXT_BYTES + 1},
    ],
    [
      'attachmentTooLarge',
      {fileName: 'b.pdf', content: 'x', sizeBytes: MAX_ATTACHMENT_BYTES + 1},
    ],
    [
      'unreadableNote',
      {fileName: 'b.txt', content: Buffer.from('\ufefftext', 'utf16le')},
    ],
    ['unusedFile', {fileName: 'b.docx', content: 'x'}],
  ])('a file is skipped as %s', async (reason, file) => {
    const {library, skipped} = await importFiles(NOTE, file);
    expect(Object.keys(library)).toEqual(['A']);
    expect(skipped).toContainEqual(expect.objectContaining({reason}));
  });
});

test('text in a legacy encoding is imported with a warning', async () => {
  const {documentIds, skipped} = await importFiles({
    fileName: 'A.txt',
    content: Buffer.from('café', 'latin1'),
  });
  expect(documentIds).toHaveLength(1);
  expect(skipped).toEqual([{reason: 'damagedCharacters', name: 'A'}]);
});

test('an overlong title continues in the first block', async () => {
  const title = Array.from({length: 50}, (word, index) => `word${index}`).join(
    ' ',
  );
  const [document] = Object.values(
    (await importZip({'A.md': `# ${title}\ntext`})).library,
  );
  expect(document.title.length).toBeLessThanOrEqual(200);
  expect(`${document.title} ${document.blocks[0].text}`).toBe(title);
});

test('directories below 32 levels merge into the deepest folder', async () => {
  const {library, skipped} = await importZip({[`${'d/'.repeat(40)}A.md`]: 'x'});
  expect(library.A.folderPath.split('/')).toHaveLength(32);
  expect(skipped).toEqual([{reason: 'folderTooDeep', name: 'A'}]);
});
