import {editDocument, updateDocuments} from '../../src/database/documents';
import {addManualLink, updateLink} from '../../src/database/links';
import {DAY_MS} from '../../src/utils/dates';
import {
  addDocument,
  createTestBackup,
  openTestLibrary,
  restoreTestBackup,
} from '../support/archives';
import {seedDocuments} from '../support/database';
import {dumpLibrary} from '../support/library_dump';
import {
  cloneLibrary,
  readDocument,
  readLinks,
  readTexts,
  replaceText,
  writeAfterTick,
} from '../support/restore_library';

let library;
beforeEach(async () => {
  library = await openTestLibrary();
});

test('newer edits, deletions, filing and documents all stay', async () => {
  const {id} = await addDocument(library, {
    title: 'Ferns',
    blocks: ['one', 'two'],
  });
  const backup = await createTestBackup(library);
  const {blocks} = await readDocument(library, id);
  await replaceText(library, id, 0, 'one, edited');
  await writeAfterTick(library, transaction =>
    editDocument(transaction, id, {
      title: 'Renamed',
      deletedBlockIds: [blocks[1].id],
    }),
  );
  await writeAfterTick(library, transaction =>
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
  const otherDevice = await cloneLibrary(library);
  const addedBlock = {
    id: 'added',
    sortKey: 'a5',
    type: 'paragraph',
    content: {text: 'two'},
  };
  await writeAfterTick(otherDevice, transaction =>
    editDocument(transaction, id, {
      title: 'Mosses',
      savedBlocks: [addedBlock],
    }),
  );

  expect(
    await restoreTestBackup(library, await createTestBackup(otherDevice)),
  ).toMatchObject({updatedCount: 1});
  expect((await readDocument(library, id)).title).toBe('Mosses');
  expect(await readTexts(library, id)).toEqual(['one', 'two']);
});

test('edits to different blocks on two devices both survive', async () => {
  const {id} = await addDocument(library, {blocks: ['one', 'two']});
  const otherDevice = await cloneLibrary(library);
  await replaceText(otherDevice, id, 0, 'one, there');
  library.clock.time += DAY_MS;
  await replaceText(library, id, 1, 'two, here');

  await restoreTestBackup(library, await createTestBackup(otherDevice));
  expect(await readTexts(library, id)).toEqual(['one, there', 'two, here']);
});

test('an older edit to the same block stays as a conflict copy', async () => {
  const {id} = await addDocument(library, {blocks: ['Pack tent']});
  const otherDevice = await cloneLibrary(library);
  await replaceText(library, id, 0, 'Pack tent, map');
  otherDevice.clock.time += DAY_MS;
  await replaceText(otherDevice, id, 0, 'Pack tent, stove');

  await restoreTestBackup(library, await createTestBackup(otherDevice));
  const [original, copy] = (await readDocument(library, id)).blocks;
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
  await replaceText(library, id, 0, 'one, edited');
  await restoreTestBackup(library, backup);
  expect(await readTexts(library, id)).toEqual(['one, edited']);
});

test('a newer link status stays', async () => {
  await writeAfterTick(library, transaction =>
    addManualLink(transaction, {url: 'https://example.org'}),
  );
  const backup = await createTestBackup(library);
  const [link] = await readLinks(library);
  await writeAfterTick(library, transaction =>
    updateLink(transaction, link, {status: 'seen'}),
  );
  await restoreTestBackup(library, backup);
  expect(await readLinks(library)).toMatchObject([{status: 'seen'}]);
});

test('a trashed document past its retention gets a new 30 days', async () => {
  const {id} = await addDocument(library, {
    deletedAt: library.clock.time - 31 * DAY_MS,
  });
  const clone = await cloneLibrary(library);
  expect((await readDocument(clone, id)).deletedAt).toBe(clone.clock.time);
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
