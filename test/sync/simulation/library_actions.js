// Each action takes {device, document, random, ledger}.
import {
  createDocuments,
  updateDocuments,
} from '../../../src/database/documents';
import {toggleFavorite} from '../../../src/database/favorites';
import * as folders from '../../../src/database/folders';
import {
  addManualLink,
  deleteManualLink,
  updateLink,
} from '../../../src/database/links';
import {addTags, removeTag} from '../../../src/database/tags';
import {
  purgeTrashBatch,
  trashDocuments,
  untrashDocuments,
} from '../../../src/database/trash';
import {removeAttachmentFiles} from '../../../src/sync/record_assets';
import {saveDrafts} from '../../../src/sync/save_drafts';
import {LibraryError} from '../../../src/utils/library_names';

const TAGS = ['home', 'work', 'travel'];
const URLS = ['https://example.org', 'https://example.com'];

const pickRecord = async ({device, random}, type) =>
  random.pickItem(await device.listRecords(type));

export function createDocument({device, ledger}) {
  const blocks = ['paragraph', 'checklist'].map(type => ({
    type,
    content: {text: ledger.createWord()},
  }));
  return device.write(transaction =>
    createDocuments(transaction, [{title: ledger.createWord(), blocks}], {
      isSubscribed: true,
    }),
  );
}

export function editTitle({device, document, ledger}) {
  const title = {
    base: document.title,
    draft: `${document.title} ${ledger.createWord()}`,
  };
  return device.write(transaction =>
    saveDrafts(transaction, {documentId: document.id, title}),
  );
}

export async function fileDocument(context) {
  const {device, document, random} = context;
  const ids = [document.id];
  const folderId = (await pickRecord(context, 'folder'))?.id ?? null;
  await device.write(
    random.pickItem([
      transaction => addTags(transaction, ids, [random.pickItem(TAGS)]),
      transaction => removeTag(transaction, ids, random.pickItem(TAGS)),
      transaction => toggleFavorite(transaction, document.id),
      transaction =>
        updateDocuments(transaction, ids, {
          dayDate: `2027-05-1${random.getInteger(3)}`,
        }),
      transaction => updateDocuments(transaction, ids, {folderId}),
    ]),
  );
}

export const toggleTrash = ({device, document}) =>
  device.write(transaction =>
    (document.deletedAt ? untrashDocuments : trashDocuments)(transaction, [
      document.id,
    ]),
  );

export async function purgeDocument({device, document, ledger}) {
  ledger.markDeleted(document.title);
  document.blocks.forEach(block => ledger.markDeleted(block.content.text));
  await device.write(transaction => trashDocuments(transaction, [document.id]));
  const {attachments} = await device.write(transaction =>
    purgeTrashBatch(transaction, {id: document.id, limit: 1}),
  );
  await removeAttachmentFiles(device.files, attachments);
}

export async function editFolders(context) {
  const {device, random} = context;
  const id = (await pickRecord(context, 'folder'))?.id;
  const parentId = (await pickRecord(context, 'folder'))?.id ?? null;
  const name = `Folder ${random.getInteger(100)}`;
  const edits = [
    transaction => folders.createFolder(transaction, {name, parentId}),
    transaction => folders.renameFolder(transaction, id, name),
    transaction => folders.moveFolder(transaction, id, parentId),
    transaction => folders.deleteFolderBatch(transaction, id, 100),
  ];
  await device.write(id ? random.pickItem(edits) : edits[0]).catch(error => {
    if (!(error instanceof LibraryError)) {
      throw error;
    }
  });
}

export async function editLinks(context) {
  const {device, document, random} = context;
  const url = random.pickItem(URLS);
  const status = random.pickItem(['toSee', 'seen']);
  const link = await pickRecord(context, 'link');
  const edits = [
    transaction => addManualLink(transaction, {url}),
    transaction =>
      updateLink(
        transaction,
        {documentId: document.id, url, createdAt: 1},
        {status},
      ),
    transaction => updateLink(transaction, link, {status}),
    transaction => deleteManualLink(transaction, link.id),
  ];
  await device.write(
    random.pickItem(link?.source === 'manual' ? edits : edits.slice(0, 2)),
  );
}
