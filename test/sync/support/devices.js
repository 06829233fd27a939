import {loadDocument, purgeDocuments} from '../../../src/database/documents';
import {countWaitingChanges} from '../../../src/database/sync_outbox';
import {removeAttachmentFiles} from '../../../src/sync/record_assets';
import {saveDrafts} from '../../../src/sync/save_drafts';
import {createFakeCloud} from '../../fakes/cloud_zone';
import {registerCleanup} from '../../support/cleanup';
import {seedDocuments} from '../../support/database';
import {openDevice} from './device';

export const DOCUMENT_ID = 'trip';

// Adds shorthands for the document DOCUMENT_ID. Blocks are addressed by index.
function addDocumentHelpers(device) {
  const readDocument = () =>
    device.database.read(reader => loadDocument(reader, DOCUMENT_ID));
  const saveDocumentDrafts = drafts =>
    device.write(transaction =>
      saveDrafts(transaction, {documentId: DOCUMENT_ID, ...drafts}),
    );
  async function saveBlock(index, buildDraft) {
    const base = (await readDocument()).blocks[index];
    await saveDocumentDrafts({blocks: [{base, draft: buildDraft(base)}]});
  }
  return {
    ...device,
    readDocument,
    getTexts: async () =>
      (await readDocument()).blocks.map(block => block.content.text),
    editBlock: (index, content) =>
      saveBlock(index, base => ({
        ...base,
        content: {...base.content, ...content},
      })),
    moveBlock: (index, sortKey) =>
      saveBlock(index, base => ({...base, sortKey})),
    deleteBlock: index => saveBlock(index, () => null),
    addBlock: (type, content) =>
      saveDocumentDrafts({
        blocks: [
          {
            base: null,
            draft: {
              id: device.database.createId(),
              sortKey: 'a9',
              type,
              content,
            },
          },
        ],
      }),
    editTitle: async draft =>
      saveDocumentDrafts({title: {base: (await readDocument()).title, draft}}),
    async purge() {
      const attachments = await device.write(transaction =>
        purgeDocuments(transaction, [DOCUMENT_ID]),
      );
      await removeAttachmentFiles(device.files, attachments);
    },
    countWaiting: () => device.database.read(countWaitingChanges),
  };
}

/** Opens a device that closes after the test. Its clock ticks once per transaction. */
export async function openTestDevice(name, cloud, skewMs = 0) {
  let time = Date.UTC(2027, 0, 10) + skewMs;
  const device = await openDevice({name, cloud, getTime: () => (time += 1)});
  registerCleanup(device.database.close);
  const setClock = value => {
    time = value;
  };
  return {...addDocumentHelpers(device), setClock};
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

/** Opens two devices that share one synced document. The tablet's clock is an hour slow. */
export async function openSyncedDevices(blocks = ['Pack tent', 'Book ferry']) {
  const cloud = createFakeCloud();
  const phone = await openTestDevice('phone', cloud);
  const tablet = await openTestDevice('tablet', cloud, -3600000);
  await seedDocuments(phone.database, [
    {id: DOCUMENT_ID, title: 'Trip', blocks},
  ]);
  await syncInOrder(phone, tablet);
  return {cloud, phone, tablet};
}

/** Syncs in the given order until quiet, asserts that the devices agree, and returns the document. */
export async function convergeDevices(first, second) {
  await syncInOrder(first, second, first, second, first);
  expect(await first.getSnapshot()).toEqual(await second.getSnapshot());
  expect([await first.countWaiting(), await second.countWaiting()]).toEqual([
    0, 0,
  ]);
  return first.readDocument();
}
