import fs from 'node:fs';
import {isStorageFullError} from '../../src/utils/errors';
import {
  addDocument,
  createAttachmentBlock,
  createTestBackup,
} from '../support/archives';
import {dumpLibrary} from '../support/library_dump';
import {
  dumpTables,
  failEachWrite,
  openLimitedLibrary,
} from '../support/full_disk';
import {createZipFile} from '../support/import_files';

async function openSeededLibrary() {
  const context = await openLimitedLibrary();
  const folder = await context.store.library.createFolder({name: 'Trips'});
  await addDocument(context, {
    id: 'plan',
    title: 'Plan',
    folderId: folder.id,
    blocks: ['See example.org', createAttachmentBlock('image', 'map.png')],
  });
  return context;
}

const listCachedFiles = ({services: {files}}) =>
  fs
    .readdirSync(files.cacheDirectory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile());

// `version` is local to each device.
async function dumpSyncedRecords(context) {
  const dump = await dumpLibrary(context);
  return {
    ...dump,
    document: dump.document.map(document => ({...document, version: null})),
  };
}

function signIn({services: {syncStore}}) {
  syncStore.accountId = 'writer';
}

test('a search that cannot update its index rejects, and the next one finds the text', async () => {
  const {store, disk} = await openSeededLibrary();
  const results = await failEachWrite(
    disk,
    () => store.search.findDocuments('plan', {limit: 50}),
    ({reason}) => expect(isStorageFullError(reason)).toBe(true),
  );
  expect(results.map(({id}) => id)).toEqual(['plan']);
});

test.each(['pdf', 'zip'])(
  'a full disk at any write of a %s export rejects and leaves no file',
  async format => {
    const context = await openSeededLibrary();
    await failEachWrite(
      context.disk,
      () => context.store.exporter.exportDocument({documentId: 'plan', format}),
      ({reason}) => {
        expect(isStorageFullError(reason)).toBe(true);
        expect(listCachedFiles(context)).toEqual([]);
      },
    );
  },
);

test('a full disk at any write of an import is reported, and the retry adds each note once', async () => {
  const {store, disk, services} = await openLimitedLibrary();
  const {importer, library} = store;
  const listTitles = async () =>
    (await library.listDocuments({limit: 50})).map(row => row.displayTitle);
  services.pickers.queueFiles([
    createZipFile('notes.zip', {
      'Trips/Plan.md': 'See example.org\n\n![](map.png)',
      'Trips/map.png': 'png',
    }),
  ]);
  await importer.chooseFiles();
  await failEachWrite(disk, importer.importNotes, async () => {
    expect(importer.failure).toEqual({reason: 'storageFull'});
    expect(await listTitles()).toEqual([]);
  });
  expect(await listTitles()).toEqual(['Plan']);
});

test('a full disk at any write of a backup is reported and leaves no file', async () => {
  const context = await openSeededLibrary();
  const {backup} = context.store;
  await failEachWrite(context.disk, backup.createBackup, () => {
    expect(isStorageFullError(backup.outcome.error)).toBe(true);
    expect(listCachedFiles(context)).toEqual([]);
  });
  expect(backup.outcome.kind).toBe('backedUp');
});

test('a disk that keeps filling up during a restore is reported, and a retry completes it', async () => {
  const source = await openSeededLibrary();
  const {content} = await createTestBackup(source);
  const target = await openLimitedLibrary();
  const {backup} = target.store;
  async function restoreBackup() {
    target.services.pickers.queueFiles([{fileName: 'backup.zip', content}]);
    await backup.chooseBackup();
    await backup.restoreBackup({includesProfile: false});
  }
  await failEachWrite(target.disk, restoreBackup, async () => {
    expect(isStorageFullError(backup.outcome.error)).toBe(true);
    expect((await dumpTables(target)).blocks).toEqual([]);
  });
  expect(await dumpLibrary(target)).toEqual(await dumpLibrary(source));
});

test('a disk that keeps filling up during an upload or a download is reported, and both devices end equal', async () => {
  const source = await openSeededLibrary();
  const target = await openLimitedLibrary({
    cloud: source.services.syncStore.cloud,
  });
  const expectedRecords = await dumpSyncedRecords(source);
  for (const device of [source, target]) {
    const {sync} = device.store;
    signIn(device);
    await failEachWrite(device.disk, sync.syncNow, () =>
      expect(sync.status).toBe('storageFull'),
    );
    expect(sync.status).toBe('synced');
    expect(await dumpSyncedRecords(device)).toEqual(expectedRecords);
  }
});
