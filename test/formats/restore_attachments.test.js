import fs from 'node:fs';
import {editDocument} from '../../src/database/documents';
import {deleteRecords} from '../../src/database/records';
import {getAttachmentPath} from '../../src/utils/attachment_paths';
import {DAY_MS} from '../../src/utils/dates';
import {
  addDocument,
  createAttachmentBlock,
  createTestBackup,
  editZippedJson,
  openTestLibrary,
  restoreTestBackup,
} from '../support/archives';
import {dumpLibrary} from '../support/library_dump';
import {
  cloneLibrary,
  readDocument,
  replaceText,
  writeAfterTick,
} from '../support/restore_library';

let library;
beforeEach(async () => {
  library = await openTestLibrary();
});

test('a block whose attachment row is missing gets it back', async () => {
  const {attachments} = await addDocument(library, {
    blocks: [createAttachmentBlock('file', 'a.pdf')],
  });
  const backup = await createTestBackup(library);
  await writeAfterTick(library, transaction =>
    deleteRecords(transaction, 'attachment', [attachments[0].id]),
  );
  await restoreTestBackup(library, backup);
  expect((await dumpLibrary(library)).attachment).toEqual(attachments);
});

test('the attachment of a block that stays deleted is not added', async () => {
  const {id, attachments} = await addDocument(library, {
    blocks: ['one', createAttachmentBlock('file', 'a.pdf')],
  });
  const otherDevice = await cloneLibrary(library);
  await replaceText(otherDevice, id, 0, 'one, there');
  const {blocks} = await readDocument(library, id);
  library.clock.time += DAY_MS;
  await writeAfterTick(library, async transaction => {
    await editDocument(transaction, id, {deletedBlockIds: [blocks[1].id]});
    await deleteRecords(transaction, 'attachment', [attachments[0].id]);
  });

  await restoreTestBackup(library, await createTestBackup(otherDevice));
  expect((await dumpLibrary(library)).attachment).toEqual([]);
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
