import {updateDocuments} from '../../src/database/documents';
import {createFolder} from '../../src/database/folders';
import {addManualLink, listLinks, updateLink} from '../../src/database/links';
import {saveRecords} from '../../src/database/records';
import {trashDocuments, untrashDocuments} from '../../src/database/trash';
import {seedDocuments} from '../support/database';
import {
  convergeDevices,
  DOCUMENT_ID,
  openSyncedDevices,
  syncInOrder,
} from './support/devices';

const listAllLinks = ({database}) =>
  database.read(reader => listLinks(reader, {limit: 10}));

test('folders, filing, attachments and links arrive', async () => {
  const {phone, tablet} = await openSyncedDevices(['See example.org']);
  const {localPath} = await phone.addAttachment(DOCUMENT_ID, 'pixels');
  const [collectedLink] = await listAllLinks(phone);
  const filing = {
    tags: ['travel'],
    isFavorite: true,
    favoriteSortKey: 'a0',
    dayDate: '2027-05-12',
  };
  await phone.write(async transaction => {
    const folder = await createFolder(transaction, {name: 'Trips'});
    await updateDocuments(transaction, [DOCUMENT_ID], {
      ...filing,
      folderId: folder.id,
    });
    await addManualLink(transaction, {
      url: 'https://example.com',
      title: 'Ferries',
    });
    await updateLink(transaction, collectedLink, {status: 'seen'});
  });
  await convergeDevices(phone, tablet);

  const [folder] = await tablet.listRecords('folder');
  expect(await tablet.readDocument()).toMatchObject({
    ...filing,
    folderId: folder.id,
  });
  expect(await tablet.files.readText(`/documents/${localPath}`)).toBe('pixels');
  expect(
    (await listAllLinks(tablet))
      .map(({url, status}) => `${url} ${status}`)
      .sort(),
  ).toEqual(['https://example.com toSee', 'https://example.org seen']);
});

test('a block beyond the record limit travels as an asset', async () => {
  const {phone, tablet} = await openSyncedDevices();
  const text = '地図 '.repeat(200000);
  await phone.addBlock('code', {text});
  await convergeDevices(phone, tablet);
  expect((await tablet.getTexts())[2] === text).toBe(true);
  expect([...phone.files.listPaths(), ...tablet.files.listPaths()]).toEqual([]);
});

test('an attachment without its file does not block the others', async () => {
  const {phone, tablet} = await openSyncedDevices();
  const {localPath} = await phone.addAttachment(DOCUMENT_ID, 'pixels');
  await phone.files.remove(`/documents/${localPath}`);
  await convergeDevices(phone, tablet);
  expect(await tablet.listRecords('attachment')).toHaveLength(1);
});

test('an unedited example stays on its device until its first edit', async () => {
  const {phone, tablet} = await openSyncedDevices();
  await seedDocuments(phone.database, [
    {id: 'example', isExample: true, version: 0, blocks: ['Welcome']},
  ]);
  await syncInOrder(phone, tablet);
  expect(await tablet.listRecords('block')).toHaveLength(2);
  expect(await phone.countWaiting()).toBe(0);

  await phone.write(transaction =>
    updateDocuments(transaction, ['example'], {title: 'Mine'}),
  );
  await convergeDevices(phone, tablet);
  expect(await tablet.listRecords('block')).toHaveLength(3);
});

test('an unedited example stays on its device through Trash and back', async () => {
  const {phone, tablet} = await openSyncedDevices();
  await seedDocuments(phone.database, [
    {id: 'example', isExample: true, version: 0, blocks: ['Welcome']},
  ]);
  for (const moveDocuments of [trashDocuments, untrashDocuments]) {
    await phone.write(transaction => moveDocuments(transaction, ['example']));
    await syncInOrder(phone, tablet);
    expect(await tablet.listRecords('document')).toHaveLength(1);
  }
});

test('an unfinished import is not pushed', async () => {
  const {phone, tablet} = await openSyncedDevices();
  const snapshot = await tablet.getSnapshot();
  await seedDocuments(phone.database, [
    {id: 'imported', importId: 'job', blocks: ['Draft']},
  ]);
  await phone.addAttachment('imported', 'pixels');
  const folder = {
    id: 'folder',
    name: 'Import',
    createdAt: 1,
    updatedAt: 1,
    importId: 'job',
  };
  await phone.write(transaction =>
    saveRecords(transaction, 'folder', [folder]),
  );
  await syncInOrder(phone, tablet);
  expect(await tablet.getSnapshot()).toEqual(snapshot);
});

test('an edit during a push stays dirty, and the next cycle sends it', async () => {
  const {phone, tablet} = await openSyncedDevices();
  await phone.editBlock(0, {text: 'Pack s'});
  await phone.sync(
    stepName => stepName === 'push' && phone.editBlock(0, {text: 'Pack stove'}),
  );
  expect(await phone.countWaiting()).toBe(1);
  await convergeDevices(phone, tablet);
  expect(await tablet.getTexts()).toEqual(['Pack stove', 'Book ferry']);
});

test('a crash at any step of a cycle loses and duplicates nothing', async () => {
  let hasCrashed = true;
  let crashIndex = 0;
  for (; hasCrashed; crashIndex += 1) {
    const {cloud, phone, tablet} = await openSyncedDevices([
      'tent',
      'ferry',
      'hotel',
    ]);
    cloud.pageSize = 2;
    const {id, localPath} = await tablet.addAttachment(DOCUMENT_ID, 'pixels');
    await tablet.addBlock('image', {attachmentId: id, text: 'harbor'});
    await tablet.editBlock(0, {text: 'map'});
    await tablet.deleteBlock(1);
    await tablet.sync();
    await phone.editBlock(0, {text: 'stove'});
    await phone.deleteBlock(2);

    let remainingSteps = crashIndex;
    const cycle = phone.sync(() => {
      remainingSteps -= 1;
      if (remainingSteps < 0) {
        throw new Error('crash');
      }
    });
    hasCrashed = await cycle.then(
      () => false,
      error => error.message === 'crash',
    );
    await convergeDevices(phone, tablet);
    expect(await phone.getTexts()).toEqual(['stove', 'map', 'harbor']);
    expect(phone.files.listPaths()).toEqual([`/documents/${localPath}`]);
  }
  expect(crashIndex).toBeGreaterThan(40);
});
