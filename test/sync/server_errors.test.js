import {resetSyncState} from '../../src/database/sync_state';
import {seedDocuments} from '../support/database';
import {ACCOUNT_ID} from './support/device';
import {
  convergeDevices,
  DOCUMENT_ID,
  openSyncedDevices,
  syncInOrder,
} from './support/devices';

const expectSyncError = (device, code) =>
  expect(device.sync()).rejects.toMatchObject({code});
const consentToUpload = (device, accountId) =>
  device.write(transaction => resetSyncState(transaction, accountId));

async function pushForeignRecord({syncStore}, record) {
  await syncStore.push([
    {id: 'foreign', schemaVersion: 1, serverTag: null, writeIds: [], ...record},
  ]);
}

test('without an account, records stay dirty until the next cycle', async () => {
  const {phone, tablet} = await openSyncedDevices();
  phone.syncStore.setAccount(null);
  await phone.editBlock(0, {text: 'Pack stove'});
  await expectSyncError(phone, 'unavailable');
  phone.syncStore.setAccount(ACCOUNT_ID);
  await convergeDevices(phone, tablet);
  expect(await tablet.getTexts()).toEqual(['Pack stove', 'Book ferry']);
});

test('a batch over the limit is halved', async () => {
  const {cloud, phone, tablet} = await openSyncedDevices();
  cloud.maxBatchRecords = 3;
  await seedDocuments(phone.database, [{blocks: new Array(20).fill('line')}]);
  await syncInOrder(phone, tablet);
  expect(await tablet.listRecords('block')).toHaveLength(22);
});

test('a record that the server rejects does not block the others', async () => {
  const {cloud, phone, tablet} = await openSyncedDevices();
  cloud.maxRecordBytes = 1000;
  await phone.editBlock(0, {text: 'tent '.repeat(500)});
  await phone.editBlock(1, {text: 'Book train'});
  await expectSyncError(phone, 'rejected');
  await tablet.sync();
  expect(await tablet.getTexts()).toEqual(['Pack tent', 'Book train']);
  expect(await phone.countWaiting()).toBe(1);
});

test('an attachment that is purged during its upload is no error', async () => {
  const {phone, tablet} = await openSyncedDevices();
  await phone.addAttachment(DOCUMENT_ID, 'pixels');
  await phone.sync(stepName => stepName === 'push' && phone.purge());
  expect(await convergeDevices(phone, tablet)).toBeNull();
});

test('text syncs while an attachment exceeds the quota, and the file follows later', async () => {
  const {cloud, phone, tablet} = await openSyncedDevices();
  cloud.quotaBytes = 5000;
  await phone.addAttachment(DOCUMENT_ID, 'x'.repeat(10000));
  await phone.editBlock(0, {text: 'Pack stove'});
  await expectSyncError(phone, 'quotaExceeded');
  await tablet.sync();
  expect(await tablet.getTexts()).toEqual(['Pack stove', 'Book ferry']);

  cloud.quotaBytes = Infinity;
  await convergeDevices(phone, tablet);
  expect(tablet.files.listPaths()).toHaveLength(1);
});

test('a purge reaches a full iCloud', async () => {
  const {cloud, phone, tablet} = await openSyncedDevices();
  cloud.quotaBytes = 0;
  await phone.editBlock(0, {text: 'Pack tent and stove'});
  await expectSyncError(phone, 'quotaExceeded');
  await phone.purge();
  expect(await convergeDevices(phone, tablet)).toBeNull();
});

test('an expired cursor pulls everything again, without a copy', async () => {
  const {cloud, phone, tablet} = await openSyncedDevices();
  await phone.editBlock(0, {text: 'Pack stove'});
  await tablet.deleteBlock(1);
  await tablet.sync();
  cloud.getZone(ACCOUNT_ID).expireCursors();
  await convergeDevices(phone, tablet);
  expect(await phone.getTexts()).toEqual(['Pack stove']);
});

test('a record that vanished from the server is created again', async () => {
  const {cloud, phone, tablet} = await openSyncedDevices();
  cloud.getZone(ACCOUNT_ID).records.delete(DOCUMENT_ID);
  await phone.editTitle('Skye');
  expect(await convergeDevices(phone, tablet)).toMatchObject({title: 'Skye'});
});

test('another account receives nothing before consent, and everything after it', async () => {
  const {cloud, phone} = await openSyncedDevices();
  phone.syncStore.setAccount('other');
  await expectSyncError(phone, 'accountSwitched');
  expect(cloud.getZone('other')).toBeUndefined();

  await consentToUpload(phone, 'other');
  await phone.sync();
  expect(cloud.getZone('other').records.size).toBe(3);
});

test('an account switch in the middle of a cycle uploads nothing', async () => {
  const {cloud, phone} = await openSyncedDevices();
  const otherZone = cloud.openZone('other');
  await phone.addBlock('paragraph', {text: 'Private'});
  const cycle = phone.sync(
    stepName => stepName === 'push' && phone.syncStore.setAccount('other'),
  );
  await expect(cycle).rejects.toMatchObject({code: 'accountChanged'});
  expect(otherZone.records.size).toBe(0);
});

test('a deleted zone pauses sync and keeps the local data', async () => {
  const {cloud, phone} = await openSyncedDevices();
  cloud.deleteZone(ACCOUNT_ID);
  await expectSyncError(phone, 'zoneDeleted');
  expect(await phone.getTexts()).toEqual(['Pack tent', 'Book ferry']);
});

test('a zone that another device refilled with older text overwrites nothing', async () => {
  const {cloud, phone, tablet} = await openSyncedDevices(['Pack tent']);
  await phone.editBlock(0, {text: 'Pack stove'});
  await phone.sync();
  cloud.deleteZone(ACCOUNT_ID);
  await consentToUpload(tablet, ACCOUNT_ID);
  await tablet.sync();

  await expectSyncError(phone, 'zoneDeleted');
  await consentToUpload(phone, ACCOUNT_ID);
  await convergeDevices(phone, tablet);
  expect(await tablet.getTexts()).toEqual(['Pack stove', 'Pack tent']);
});

test('a newer schemaVersion pauses sync before anything is pushed', async () => {
  const {phone, tablet} = await openSyncedDevices();
  await pushForeignRecord(tablet, {
    type: 'table',
    schemaVersion: 2,
    fields: {},
  });
  await phone.editBlock(0, {text: 'Pack stove'});
  await expectSyncError(phone, 'newerSchema');
  expect(await phone.countWaiting()).toBe(1);
});

const BLOCK_FIELDS = {documentId: DOCUMENT_ID, sortKey: 'a5', updatedAt: 1};
const LINK_FIELDS = {
  documentId: null,
  source: 'manual',
  status: 'toSee',
  createdAt: 1,
  updatedAt: 1,
};

test.each([
  ['an unknown record type', {type: 'constructor', fields: {}}],
  [
    'a record without write ids',
    {
      type: 'link',
      writeIds: 7,
      fields: {...LINK_FIELDS, url: 'https://example.org'},
    },
  ],
  ['a document without fields', {type: 'document', fields: {}}],
  [
    'an unknown block type',
    {type: 'block', fields: {...BLOCK_FIELDS, type: 'table', content: {}}},
  ],
  [
    'a paragraph without text',
    {type: 'block', fields: {...BLOCK_FIELDS, type: 'paragraph', content: {}}},
  ],
  [
    'a link that is not http(s)',
    {type: 'link', fields: {...LINK_FIELDS, url: 'file:///etc'}},
  ],
])('%s is skipped', async (name, record) => {
  const {phone, tablet} = await openSyncedDevices();
  const snapshot = await phone.getSnapshot();
  await pushForeignRecord(tablet, record);
  await phone.sync();
  expect(await phone.getSnapshot()).toEqual(snapshot);
});

test('the path of a received attachment is derived on this device', async () => {
  const {phone, tablet} = await openSyncedDevices();
  const {localPath} = await tablet.addAttachment(DOCUMENT_ID, 'pixels');
  const fields = {
    documentId: DOCUMENT_ID,
    kind: 'file',
    fileName: '../a.pdf',
    mime: 'a/b',
    sizeBytes: 6,
    updatedAt: 1,
  };
  await pushForeignRecord(tablet, {
    type: 'attachment',
    fields: {...fields, localPath: '../ribbonleaf.db'},
    assetPath: `/documents/${localPath}`,
  });
  await phone.sync();
  expect(await phone.listRecords('attachment')).toMatchObject([
    {localPath: 'attachments/foreign.pdf'},
  ]);
  expect(phone.files.listPaths()).toEqual([
    '/documents/attachments/foreign.pdf',
  ]);
});
