import {act, screen} from '@testing-library/react-native';
import {updateDocuments} from '../../src/database/documents';
import {
  advanceTime,
  navigateTo,
  pressButton,
  renderApp,
  setAppState,
} from '../support/render_app';
import {ACCOUNT_ID} from '../sync/support/device';
import {DOCUMENT_ID} from '../sync/support/devices';
import {
  createSignIn,
  renderSyncedApp,
  waitForSync,
} from '../sync/support/synced_app';

async function editTitle({database}, title) {
  await act(() =>
    database.write(transaction =>
      updateDocuments(transaction, [DOCUMENT_ID], {title}),
    ),
  );
}

async function openSyncScreen() {
  const app = await renderSyncedApp();
  await navigateTo('SyncSettings');
  return app;
}

const expectStatus = name =>
  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();

test('without an account, Settings says that documents are on this device only', async () => {
  const {services} = await renderApp();
  await navigateTo('Settings');
  await pressButton(/Saved on this device only/);
  await pressButton('Open Settings');
  expect(services.system.openSettingsCount).toBe(1);
});

test('where iCloud does not exist, Settings offers a backup', async () => {
  const {store} = await renderApp({
    documents: [{title: 'Trip'}],
    prepareServices({syncStore}) {
      syncStore.isSupported = false;
    },
  });
  await navigateTo('Settings');
  expect(screen.getByText('Saved on this device only')).toBeOnTheScreen();
  await pressButton(/Back up now/);
  await advanceTime(2000);
  expect(store.backup.lastBackupAt).not.toBeNull();
});

test('Settings shows when the last sync finished', async () => {
  await renderSyncedApp();
  await navigateTo('Settings');
  expect(screen.getByText(/^Synced · \d+:\d\d/)).toBeOnTheScreen();
});

test('an edit waits, then syncs by itself', async () => {
  const app = await openSyncScreen();
  await editTitle(app, 'Skye');
  await advanceTime(1100);
  expectStatus('Changes waiting');
  await waitForSync();
  expectStatus('Synced');
  await app.tablet.sync();
  expect((await app.tablet.readDocument()).title).toBe('Skye');
});

test('shows a cycle in progress', async () => {
  const {services} = await openSyncScreen();
  jest
    .spyOn(services.syncStore, 'pull')
    .mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Sync now');
  expectStatus('Syncing…');
});

test('an offline edit syncs on reconnect', async () => {
  const app = await openSyncScreen();
  app.services.syncStore.isOnline = false;
  await editTitle(app, 'Skye');
  await waitForSync();
  expectStatus('Waiting for a connection');

  app.services.syncStore.isOnline = true;
  act(() => app.services.connectivity.setOnline(true));
  await advanceTime();
  expectStatus('Synced');
});

test('an offline edit syncs at the next launch', async () => {
  const app = await renderSyncedApp();
  app.services.syncStore.isOnline = false;
  await editTitle(app, 'Skye');
  await app.relaunch({
    prepareServices: createSignIn(app.services.syncStore.cloud),
  });
  await app.tablet.sync();
  expect((await app.tablet.readDocument()).title).toBe('Skye');
});

test('a change from another device arrives on foreground', async () => {
  const {tablet} = await renderSyncedApp();
  await setAppState('background');
  await tablet.editTitle('Skye');
  await tablet.sync();
  await setAppState('active');
  expect(await screen.findByText('Skye')).toBeOnTheScreen();
});

test('a full iCloud is named, and Sync now retries', async () => {
  const app = await openSyncScreen();
  const {cloud} = app.services.syncStore;
  cloud.quotaBytes = 0;
  await editTitle(app, 'A longer title');
  await waitForSync();
  expectStatus('iCloud is full');
  cloud.quotaBytes = Infinity;
  await pressButton('Sync now');
  expectStatus('Synced');
});

test('an account change asks before it uploads', async () => {
  const {syncStore, dialogs} = (await openSyncScreen()).services;
  act(() => syncStore.setAccount('other'));
  await advanceTime();
  expectStatus('Paused: account changed');

  dialogs.queueAnswer(false);
  await pressButton('Upload my documents');
  expect(syncStore.cloud.getZone('other')).toBeUndefined();
  await pressButton('Upload my documents');
  expectStatus('Synced');
  expect(syncStore.cloud.getZone('other').records.has(DOCUMENT_ID)).toBe(true);
});

test('a return to the first account ends the pause', async () => {
  const {syncStore} = (await openSyncScreen()).services;
  for (const accountId of ['other', ACCOUNT_ID]) {
    act(() => syncStore.setAccount(accountId));
    await advanceTime();
  }
  expectStatus('Synced');
});

test('a syncing device may purge Trash only after a complete pull', async () => {
  const {store, services} = await renderSyncedApp();
  services.syncStore.isOnline = false;
  expect(await act(store.sync.canAutoPurge)).toBe(false);
  services.syncStore.isOnline = true;
  expect(await act(store.sync.canAutoPurge)).toBe(true);
});

test('a device without an account may purge Trash', async () => {
  const {store} = await renderApp();
  expect(await act(store.sync.canAutoPurge)).toBe(true);
});
