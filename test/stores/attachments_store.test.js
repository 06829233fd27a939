import fs from 'node:fs';
import {ORPHAN_GRACE_PERIOD_MS} from '../../src/database/attachments';
import {editDocument} from '../../src/database/documents';
import {saveRecords} from '../../src/database/records';
import {getAttachmentDirectory} from '../../src/utils/attachment_paths';
import {FileTooLargeError} from '../../src/utils/file_size_limit';
import {MAX_ATTACHMENT_BYTES} from '../../src/utils/limits';
import {openLibrary} from '../support/library_store';

let attachments;
let database;
let services;

beforeEach(async () => {
  jest.useFakeTimers({advanceTimers: true});
  const app = await openLibrary([{id: 'notes'}]);
  ({database, services} = app);
  ({attachments} = app.store);
  await attachments.start();
});

const listFiles = () => fs.readdirSync(getAttachmentDirectory(services.files));
const listRows = () =>
  database.read(reader => reader.getAll('SELECT id FROM attachments'));
const editBlocks = changes =>
  database.write(transaction => editDocument(transaction, 'notes', changes));
const saveBlock = (id, content) =>
  editBlocks({savedBlocks: [{id, sortKey: 'a0', type: 'file', content}]});
const deleteBlock = id => editBlocks({deletedBlockIds: [id]});

function attachFile(file) {
  services.pickers.queueFiles([
    {fileName: 'plan.pdf', content: 'plan', ...file},
  ]);
  return attachments.attachFile('notes');
}

async function addFileBlock(id) {
  const content = await attachFile();
  await saveBlock(id, content);
  return content;
}

/** Runs the clean-up of one launch now, and of another after `durationMs`. */
async function launchTwice(durationMs = ORPHAN_GRACE_PERIOD_MS) {
  await attachments.start();
  jest.setSystemTime(Date.now() + durationMs);
  await attachments.start();
}

describe('attaching', () => {
  test('a picked file moves into the app directory under a relative path', async () => {
    const attachment = await attachments.loadAttachment(
      (await attachFile()).attachmentId,
    );
    expect(attachment).toMatchObject({
      fileName: 'plan.pdf',
      sizeBytes: 4,
      localPath: `attachments/${attachment.id}.pdf`,
    });
    expect(fs.readFileSync(attachment.path, 'utf8')).toBe('plan');
    expect(fs.readdirSync(services.files.cacheDirectory)).toEqual([]);
  });

  test('the picker downscales an image to 2048 pixels', async () => {
    const pickImage = jest.spyOn(services.pickers, 'pickImage');
    await attachments.attachImage('notes');
    expect(pickImage).toHaveBeenCalledWith({maxDimension: 2048});
  });

  test('a file of exactly 50 MB is accepted', async () => {
    await expect(
      attachFile({sizeBytes: MAX_ATTACHMENT_BYTES}),
    ).resolves.toMatchObject({text: 'plan.pdf'});
  });

  test('an image over 50 MB is refused and its copy removed', async () => {
    services.pickers.queueImage({sizeBytes: MAX_ATTACHMENT_BYTES + 1});
    await expect(attachments.attachImage('notes')).rejects.toThrow(
      FileTooLargeError,
    );
    expect([
      ...listFiles(),
      ...fs.readdirSync(services.files.cacheDirectory),
    ]).toEqual([]);
  });

  test('a failed move stores no row', async () => {
    jest
      .spyOn(services.files, 'moveFile')
      .mockRejectedValue(new Error('ENOSPC'));
    await expect(attachFile()).rejects.toThrow('ENOSPC');
    expect(await listRows()).toEqual([]);
  });

  test('a failed commit leaves no file', async () => {
    jest
      .spyOn(database, 'write')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(attachFile()).rejects.toThrow('SQLITE_FULL');
    expect(listFiles()).toEqual([]);
  });
});

describe('orphan clean-up', () => {
  test('the attachment of a deleted block goes after the grace period', async () => {
    await addFileBlock('block');
    await attachments.start();
    await deleteBlock('block');
    await launchTwice();
    expect([...listFiles(), ...(await listRows())]).toEqual([]);
  });

  test('it stays during the grace period', async () => {
    await addFileBlock('block');
    await deleteBlock('block');
    await launchTwice(ORPHAN_GRACE_PERIOD_MS - 60000);
    expect(listFiles()).toHaveLength(1);
  });

  test('a block that undo or sync restores keeps its attachment', async () => {
    const content = await addFileBlock('block');
    await deleteBlock('block');
    await attachments.start();
    await saveBlock('block', content);
    await launchTwice();
    expect(
      await attachments.loadAttachment(content.attachmentId),
    ).not.toBeNull();
  });

  test('a second deletion starts the grace period again', async () => {
    const content = await addFileBlock('block');
    await deleteBlock('block');
    await attachments.start();
    jest.setSystemTime(Date.now() + ORPHAN_GRACE_PERIOD_MS);
    await saveBlock('block', content);
    await deleteBlock('block');
    await attachments.start();
    expect(listFiles()).toHaveLength(1);
  });

  test('a duplicate block keeps the attachment of its deleted original', async () => {
    await saveBlock('duplicate', await addFileBlock('original'));
    await deleteBlock('original');
    await launchTwice();
    expect(listFiles()).toHaveLength(1);
  });

  test('replacing the attachment of a block orphans only the previous one', async () => {
    await addFileBlock('block');
    await attachments.start();
    const {attachmentId} = await addFileBlock('block');
    await launchTwice();
    expect(await listRows()).toEqual([{id: attachmentId}]);
  });

  test('an attachment that never got its block goes', async () => {
    await attachFile();
    await launchTwice();
    expect(listFiles()).toEqual([]);
  });

  test('a file that a crash left without a row goes', async () => {
    fs.writeFileSync(`${getAttachmentDirectory(services.files)}/stray.png`, '');
    jest.setSystemTime(Date.now() + ORPHAN_GRACE_PERIOD_MS);
    await launchTwice();
    expect(listFiles()).toEqual([]);
  });

  test('the directory is not listed again within the grace period', async () => {
    const readDirectory = jest.spyOn(services.files, 'readDirectory');
    await attachments.start();
    expect(readDirectory).not.toHaveBeenCalled();
  });

  test('an attachment that sync delivered ahead of its block stays', async () => {
    const fields = {
      documentId: 'notes',
      kind: 'file',
      fileName: 'a.txt',
      mime: 'text/plain',
    };
    const attachment = await attachments.writeAttachmentFile(fields, path =>
      services.files.writeText(path, 'a'),
    );
    await database.write(transaction =>
      saveRecords(transaction, 'attachment', [{...attachment, updatedAt: 1}], {
        isDirty: false,
      }),
    );
    await launchTwice();
    expect(await attachments.loadAttachment(attachment.id)).not.toBeNull();
  });

  test('a failed commit deletes no file', async () => {
    await attachFile();
    await attachments.start();
    jest.setSystemTime(Date.now() + ORPHAN_GRACE_PERIOD_MS);
    const {write} = database;
    jest.spyOn(database, 'write').mockImplementationOnce(callback =>
      write(async transaction => {
        await callback(transaction);
        throw new Error('SQLITE_FULL');
      }),
    );
    await expect(attachments.start()).rejects.toThrow('SQLITE_FULL');
    expect(listFiles()).toHaveLength(1);
  });
});
