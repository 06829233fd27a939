import fs from 'node:fs';
import {
  editDocument,
  loadDocument,
  purgeDocuments,
  updateDocuments,
} from '../../src/database/documents';
import {addManualLink, listLinks, updateLink} from '../../src/database/links';
import {deleteRecords} from '../../src/database/records';
import {getAttachmentPath} from '../../src/utils/attachment_paths';
import {
  addDocument,
  createAttachmentBlock,
  createTestBackup,
  editZippedJson,
  openTestLibrary,
  restoreTestBackup,
} from '../support/archives';
import {dumpLibrary} from '../support/library_dump';
import {seedDocuments} from '../support/database';

const DAY_MS = 24 * 60 * 60 * 1000;

let library;
beforeEach(async () => {
  library = await openTestLibrary();
});

const readDocument = (id, {database} = library) =>
  database.read(reader => loadDocument(reader, id));
const readTexts = async id =>
  (await readDocument(id)).blocks.map(block => block.content.text);
const readLinks = () =>
  library.database.read(reader => listLinks(reader, {limit: 10}));
const findDocuments = async title =>
  (await dumpLibrary(library)).document.filter(
    document => document.title === title,
  );

function writeAfterTick(callback, {clock, database} = library) {
  clock.time += 1000;
  return database.write(callback);
}

const purgeDocument = id =>
  writeAfterTick(transaction => purgeDocuments(transaction, [id]));

async function replaceText(id, index, text, device = library) {
  const {blocks} = await readDocument(id, device);
  await writeAfterTick(
    transaction =>
      editDocument(transaction, id, {
        savedBlocks: [{...blocks[index], content: {text}}],
      }),
    device,
  );
}

async function cloneLibrary() {
  const clone = await openTestLibrary();
  await restoreTestBackup(clone, await createTestBackup(library));
  return clone;
}

describe('merging', () => {
  test('newer edits, deletions, filing and documents all stay', async () => {
    const {id} = await addDocument(library, {
      title: 'Ferns',
      blocks: ['one', 'two'],
    });
    const backup = await createTestBackup(library);
    const {blocks} = await readDocument(id);
    await replaceText(id, 0, 'one, edited');
    await writeAfterTick(transaction =>
      editDocument(transaction, id, {
        title: 'Renamed',
        deletedBlockIds: [blocks[1].id],
      }),
    );
    await writeAfterTick(transaction =>
      updateDocuments(transaction, [id], {
        tags: ['new'],
        deletedAt: transaction.now,
      }),
    );
    await addDocument(library, {title: 'Written since'});
    const expected = await dumpLibrary(library);

    expect(await restoreTestBackup(library, backup)).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      keptCount: 1,
    });
    expect(await dumpLibrary(library)).toEqual(expected);
  });

  test('a newer backup updates the title and adds its blocks', async () => {
    const {id} = await addDocument(library, {title: 'Ferns', blocks: ['one']});
    const otherDevice = await cloneLibrary();
    const addedBlock = {
      id: 'added',
      sortKey: 'a5',
      type: 'paragraph',
      content: {text: 'two'},
    };
    await writeAfterTick(
      transaction =>
        editDocument(transaction, id, {
          title: 'Mosses',
          savedBlocks: [addedBlock],
        }),
      otherDevice,
    );

    expect(
      await restoreTestBackup(library, await createTestBackup(otherDevice)),
    ).toMatchObject({updatedCount: 1});
    expect((await readDocument(id)).title).toBe('Mosses');
    expect(await readTexts(id)).toEqual(['one', 'two']);
  });

  test('edits to different blocks on two devices both survive', async () => {
    const {id} = await addDocument(library, {blocks: ['one', 'two']});
    const otherDevice = await cloneLibrary();
    await replaceText(id, 0, 'one, there', otherDevice);
    library.clock.time += DAY_MS;
    await replaceText(id, 1, 'two, here');

    await restoreTestBackup(library, await createTestBackup(otherDevice));
    expect(await readTexts(id)).toEqual(['one, there', 'two, here']);
  });

  test('an older edit to the same block stays as a conflict copy', async () => {
    const {id} = await addDocument(library, {blocks: ['Pack tent']});
    const otherDevice = await cloneLibrary();
    await replaceText(id, 0, 'Pack tent, map');
    otherDevice.clock.time += DAY_MS;
    await replaceText(id, 0, 'Pack tent, stove', otherDevice);

    await restoreTestBackup(library, await createTestBackup(otherDevice));
    const [original, copy] = (await readDocument(id)).blocks;
    expect([original.content, copy.content]).toEqual([
      {text: 'Pack tent, stove'},
      {text: 'Pack tent, map', conflictOf: original.id},
    ]);
  });

  test('a time after the backup was made does not outrank a later edit', async () => {
    const {id} = await addDocument(library, {
      title: 'Ferns',
      blocks: ['one'],
      updatedAt: library.clock.time + 365 * DAY_MS,
    });
    const backup = await createTestBackup(library);
    await replaceText(id, 0, 'one, edited');
    await restoreTestBackup(library, backup);
    expect(await readTexts(id)).toEqual(['one, edited']);
  });

  test('a block whose attachment row is missing gets it back', async () => {
    const {attachments} = await addDocument(library, {
      blocks: [createAttachmentBlock('file', 'a.pdf')],
    });
    const backup = await createTestBackup(library);
    await writeAfterTick(transaction =>
      deleteRecords(transaction, 'attachment', [attachments[0].id]),
    );
    await restoreTestBackup(library, backup);
    expect((await dumpLibrary(library)).attachment).toEqual(attachments);
  });

  test('the attachment of a block that stays deleted is not added', async () => {
    const {id, attachments} = await addDocument(library, {
      blocks: ['one', createAttachmentBlock('file', 'a.pdf')],
    });
    const otherDevice = await cloneLibrary();
    await replaceText(id, 0, 'one, there', otherDevice);
    const {blocks} = await readDocument(id);
    library.clock.time += DAY_MS;
    await writeAfterTick(async transaction => {
      await editDocument(transaction, id, {deletedBlockIds: [blocks[1].id]});
      await deleteRecords(transaction, 'attachment', [attachments[0].id]);
    });

    await restoreTestBackup(library, await createTestBackup(otherDevice));
    expect((await dumpLibrary(library)).attachment).toEqual([]);
  });

  test('a newer link status stays', async () => {
    await writeAfterTick(transaction =>
      addManualLink(transaction, {url: 'https://example.org'}),
    );
    const backup = await createTestBackup(library);
    const [link] = await readLinks();
    await writeAfterTick(transaction =>
      updateLink(transaction, link, {status: 'seen'}),
    );
    await restoreTestBackup(library, backup);
    expect(await readLinks()).toMatchObject([{status: 'seen'}]);
  });

  test('a lost attachment file is put back', async () => {
    const {attachments} = await addDocument(library, {
      blocks: [createAttachmentBlock('file', 'a.pdf', 'bytes')],
    });
    const backup = await createTestBackup(library);
    const path = getAttachmentPath(library.services.files, attachments[0]);
    fs.rmSync(path);
    await restoreTestBackup(library, backup);
    expect(fs.readFileSync(path, 'utf8')).toBe('bytes');
  });

  test('the stored path of an attachment is never taken from the backup', async () => {
    const {attachments} = await addDocument(library, {
      blocks: [createAttachmentBlock('file', 'a.pdf')],
    });
    const {content} = await createTestBackup(library);
    const emptyLibrary = await openTestLibrary();
    await restoreTestBackup(emptyLibrary, {
      content: editZippedJson(
        content,
        'data/documents-1.json',
        ([bundle]) => (bundle.attachments[0].localPath = '../ribbonleaf.db'),
      ),
    });
    expect((await dumpLibrary(emptyLibrary)).attachment).toEqual(attachments);
  });

  test('a trashed document past its retention gets a new 30 days', async () => {
    const {id} = await addDocument(library, {
      deletedAt: library.clock.time - 31 * DAY_MS,
    });
    const clone = await cloneLibrary();
    expect((await readDocument(id, clone)).deletedAt).toBe(clone.clock.time);
  });

  test('an aborted restore keeps whole documents, and the next run adds the rest', async () => {
    await seedDocuments(
      library.database,
      new Array(150).fill({blocks: ['one', 'two']}),
    );
    const backup = await createTestBackup(library);
    const emptyLibrary = await openTestLibrary();
    const controller = new AbortController();
    const restoring = restoreTestBackup(emptyLibrary, backup, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(restoring).rejects.toMatchObject({name: 'AbortError'});

    expect(await restoreTestBackup(emptyLibrary, backup)).toMatchObject({
      keptCount: 100,
      addedCount: 50,
    });
    expect(await dumpLibrary(emptyLibrary)).toEqual(await dumpLibrary(library));
  });
});

describe('a purged document', () => {
  let ferns;
  let backup;
  const createLinkBlock = () => ({
    type: 'docLink',
    content: {targetId: ferns.id, text: 'Ferns'},
  });
  const readLinkTarget = async title =>
    (await readDocument((await findDocuments(title))[0].id)).blocks[0].content
      .targetId;

  beforeEach(async () => {
    ferns = await addDocument(library, {
      title: 'Ferns',
      blocks: ['see example.org', createAttachmentBlock('image', 'a.png')],
    });
    const [link] = await readLinks();
    await writeAfterTick(transaction =>
      updateLink(transaction, link, {status: 'seen'}),
    );
    const index = await addDocument(library, {
      title: 'Index',
      blocks: [createLinkBlock()],
    });
    backup = await createTestBackup(library);
    await purgeDocument(ferns.id);
    await purgeDocument(index.id);
  });

  test('returns with the status of its links', async () => {
    await restoreTestBackup(library, backup);
    expect(await readLinks()).toMatchObject([
      {url: 'https://example.org', status: 'seen', documentTitle: 'Ferns'},
    ]);
  });

  test('is the target of restored and of existing links', async () => {
    await addDocument(library, {
      title: 'Written since',
      blocks: [createLinkBlock()],
    });
    await restoreTestBackup(library, backup);
    const [{id}] = await findDocuments('Ferns');
    expect([
      await readLinkTarget('Index'),
      await readLinkTarget('Written since'),
    ]).toEqual([id, id]);
  });

  test('returns once, however often the backup is restored', async () => {
    await restoreTestBackup(library, backup);
    const expected = await dumpLibrary(library);
    await restoreTestBackup(library, backup);
    expect(await dumpLibrary(library)).toEqual(expected);
  });

  test('returns again after a second purge', async () => {
    await restoreTestBackup(library, backup);
    const [firstCopy] = await findDocuments('Ferns');
    await purgeDocument(firstCopy.id);
    await restoreTestBackup(library, backup);
    const [secondCopy] = await findDocuments('Ferns');
    expect([ferns.id, firstCopy.id]).not.toContain(secondCopy.id);
    expect(await readLinkTarget('Index')).toBe(secondCopy.id);
  });
});
