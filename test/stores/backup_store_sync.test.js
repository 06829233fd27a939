import {getEnv} from 'mobx-state-tree';
import {loadDocument} from '../../src/database/documents';
import {createRootStore} from '../../src/stores/RootStore';
import {createFakeSyncStore} from '../fakes/sync_store';
import {createHeadlessServices} from '../fakes/headless_services';
import {createTestBackup} from '../support/archives';
import {createTemporaryDirectory, registerCleanup} from '../support/cleanup';
import {ACCOUNT_ID} from '../sync/support/device';
import {DOCUMENT_ID, openSyncedDevices} from '../sync/support/devices';

const createServices = () =>
  createHeadlessServices({directory: createTemporaryDirectory()});

/** Opens a device that has not synced yet, reviewing a backup that predates two synced edits. */
async function reviewOldBackup() {
  const {cloud, phone} = await openSyncedDevices(['Pack tent', 'Book ferry']);
  const {content} = await createTestBackup({
    database: phone.database,
    services: createServices(),
  });
  await phone.editBlock(0, {text: 'Pack tent, stove'});
  await phone.deleteBlock(1);
  await phone.sync();

  const services = createServices();
  services.syncStore = createFakeSyncStore({
    files: services.files,
    cloud,
    accountId: ACCOUNT_ID,
  });
  const store = await createRootStore(services);
  registerCleanup(store.close);
  services.pickers.queueFiles([{fileName: 'backup.zip', content}]);
  await store.backup.chooseBackup();
  return {store, services};
}

async function readTexts(store) {
  const {blocks} = await getEnv(store).database.read(reader =>
    loadDocument(reader, DOCUMENT_ID),
  );
  return blocks.map(block => block.content.text);
}

test('a restore before the first sync brings back no text that iCloud has replaced', async () => {
  const {store} = await reviewOldBackup();
  await store.backup.restoreBackup({includesProfile: false});
  await store.sync.syncNow();
  expect(await readTexts(store)).toEqual(['Pack tent, stove']);
});

test('a restore goes ahead while iCloud is unreachable', async () => {
  const {store, services} = await reviewOldBackup();
  services.syncStore.isOnline = false;
  await store.backup.restoreBackup({includesProfile: false});
  expect(await readTexts(store)).toEqual(['Pack tent', 'Book ferry']);
});

test('a restore can be cancelled while it waits for iCloud', async () => {
  const {store, services} = await reviewOldBackup();
  services.syncStore.pull = () => {
    store.backup.cancelJob();
    return new Promise(() => {});
  };
  await store.backup.restoreBackup({includesProfile: false});
  expect(store.backup.outcome).toEqual({kind: 'restoreCancelled'});
});
