import {deleteRecords} from '../../src/database/records';
import {addTags} from '../../src/database/tags';
import {trashDocuments, untrashDocuments} from '../../src/database/trash';
import {TRASH_RETENTION_DAYS} from '../../src/utils/limits';
import {countDaysUntilPurge} from '../../src/utils/trash_retention';
import {
  convergeDevices,
  DOCUMENT_ID,
  openSyncedDevices,
  syncInOrder,
} from './support/devices';

const DAY_MS = 24 * 60 * 60 * 1000;

const moveToTrash = device =>
  device.write(transaction => trashDocuments(transaction, [DOCUMENT_ID]));

function advanceClocks({phone, tablet}, durationMs) {
  const now = phone.database.getTime() + durationMs;
  phone.setClock(now);
  tablet.setClock(now);
  return now;
}

async function addImage({phone, tablet}) {
  const attachment = await phone.addAttachment(DOCUMENT_ID, 'pixels');
  await phone.addBlock('image', {attachmentId: attachment.id, text: 'Harbor'});
  await syncInOrder(phone, tablet);
  return attachment;
}

describe.each(['deleting', 'editing'])(
  'when the %s device syncs first',
  firstRole => {
    const convergeInOrder = ({phone, tablet}) =>
      firstRole === 'deleting'
        ? convergeDevices(phone, tablet)
        : convergeDevices(tablet, phone);

    test('an edit restores a deleted block', async () => {
      const devices = await openSyncedDevices();
      await devices.phone.deleteBlock(0);
      await devices.tablet.editBlock(0, {text: 'Pack map'});
      await convergeInOrder(devices);
      expect(await devices.phone.getTexts()).toEqual([
        'Pack map',
        'Book ferry',
      ]);
    });

    test('a move does not restore a deleted block', async () => {
      const devices = await openSyncedDevices();
      await devices.phone.deleteBlock(0);
      await devices.tablet.moveBlock(0, 'a5');
      await convergeInOrder(devices);
      expect(await devices.phone.getTexts()).toEqual(['Book ferry']);
    });

    test('an edit merges into a trashed document', async () => {
      const devices = await openSyncedDevices();
      await moveToTrash(devices.phone);
      await devices.tablet.editBlock(0, {text: 'Pack map'});
      expect((await convergeInOrder(devices)).deletedAt).not.toBeNull();
      expect(await devices.phone.getTexts()).toEqual([
        'Pack map',
        'Book ferry',
      ]);
    });

    test('an unseen edit restarts the retention of a trashed document', async () => {
      const devices = await openSyncedDevices();
      await moveToTrash(devices.phone);
      await devices.tablet.editBlock(0, {text: 'Pack map'});
      const now = advanceClocks(devices, 40 * DAY_MS);
      const {deletedAt} = await convergeInOrder(devices);
      expect(countDaysUntilPurge(deletedAt, now)).toBe(TRASH_RETENTION_DAYS);
    });

    test('an unseen tag does not restart the retention', async () => {
      const devices = await openSyncedDevices();
      await moveToTrash(devices.phone);
      await devices.tablet.write(transaction =>
        addTags(transaction, [DOCUMENT_ID], ['travel']),
      );
      const now = advanceClocks(devices, 40 * DAY_MS);
      const {deletedAt} = await convergeInOrder(devices);
      expect(countDaysUntilPurge(deletedAt, now)).toBe(0);
    });

    test('a purge removes the document, its children and its files everywhere', async () => {
      const devices = await openSyncedDevices();
      await addImage(devices);
      await devices.phone.purge();
      await convergeInOrder(devices);
      expect(await devices.tablet.getSnapshot()).toEqual({});
      expect(devices.tablet.files.listPaths()).toEqual([]);
    });

    test('an unseen edit brings a purged document back whole, outside Trash', async () => {
      const devices = await openSyncedDevices();
      const {phone, tablet} = devices;
      const {localPath} = await addImage(devices);
      await moveToTrash(phone);
      await phone.purge();
      await tablet.editBlock(0, {text: 'Pack map'});
      expect(await convergeInOrder(devices)).toMatchObject({
        title: 'Trip',
        deletedAt: null,
      });
      expect(await phone.getTexts()).toEqual([
        'Pack map',
        'Book ferry',
        'Harbor',
      ]);
      expect(await phone.files.readText(`/documents/${localPath}`)).toBe(
        'pixels',
      );
    });

    test('an unseen restore from Trash cancels a purge', async () => {
      const devices = await openSyncedDevices();
      const {phone, tablet} = devices;
      await moveToTrash(phone);
      await syncInOrder(phone, tablet);
      await phone.purge();
      await tablet.write(transaction =>
        untrashDocuments(transaction, [DOCUMENT_ID]),
      );
      await convergeInOrder(devices);
      expect(await phone.getTexts()).toEqual(['Pack tent', 'Book ferry']);
    });

    test('a restored image block gets its deleted file back', async () => {
      const devices = await openSyncedDevices([]);
      const {phone, tablet} = devices;
      const {id, localPath} = await addImage(devices);
      await phone.deleteBlock(0);
      await phone.write(transaction =>
        deleteRecords(transaction, 'attachment', [id]),
      );
      await phone.files.remove(`/documents/${localPath}`);
      await tablet.editBlock(0, {text: 'Harbor at dusk'});
      await convergeInOrder(devices);
      expect(await phone.files.readText(`/documents/${localPath}`)).toBe(
        'pixels',
      );
    });
  },
);

test('a purge leaves no text of the document in the sync state', async () => {
  const {phone, tablet} = await openSyncedDevices();
  await phone.purge();
  await convergeDevices(phone, tablet);
  for (const {database} of [phone, tablet]) {
    const rows = await database.read(reader =>
      reader.getAll('SELECT * FROM syncRecords'),
    );
    expect(JSON.stringify(rows)).not.toMatch(/Trip|Pack tent/);
  }
});
