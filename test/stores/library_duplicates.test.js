import {getAttachment} from '../../src/database/attachments';
import {DocumentLimitError} from '../../src/database/document_limit';
import {
  getAttachmentDirectory,
  getAttachmentPath,
} from '../../src/utils/attachment_paths';
import {seedAttachment} from '../support/library_records';
import {buildNotes, openLibrary} from '../support/library_store';
import {getBlocks} from '../support/stored_blocks';

const formatTitle = title => `${title} (copy)`;
const FILE_BLOCK = {
  type: 'file',
  content: {attachmentId: 'file', text: 'plan.txt'},
};

async function openSource(fields, otherDocuments = []) {
  const context = await openLibrary([
    {id: 'source', title: 'Plan', blocks: ['One', FILE_BLOCK], ...fields},
    ...otherDocuments,
  ]);
  const {library, database, services} = context;
  return {
    ...context,
    sourcePath: await seedAttachment(context, {
      id: 'file',
      documentId: 'source',
    }),
    duplicateSource: () => library.duplicateDocument('source', formatTitle),
    readBlocks: id => database.read(reader => getBlocks(reader, id)),
    listFiles: () =>
      services.files.readDirectory(getAttachmentDirectory(services.files)),
  };
}

test('copies the folder and tags, but not the favorite, day or example flag', async () => {
  const kept = {folderId: 'folder', tags: ['work']};
  const {library, duplicateSource} = await openSource({
    ...kept,
    isFavorite: true,
    isExample: true,
    dayDate: '2027-05-12',
  });
  const {id} = await duplicateSource();
  expect(await library.getDocument(id)).toMatchObject({
    ...kept,
    title: 'Plan (copy)',
    isFavorite: false,
    isExample: false,
    dayDate: null,
  });
});

test('keeps the blocks and files of a copy after the original is purged', async () => {
  const {library, database, services, duplicateSource, readBlocks} =
    await openSource();
  const {id} = await duplicateSource();
  await library.trashDocuments(['source']);
  await library.emptyTrash();
  const [paragraph, file] = await readBlocks(id);
  const attachment = await database.read(reader =>
    getAttachment(reader, file.content.attachmentId),
  );
  expect(paragraph.content).toEqual({text: 'One'});
  expect(
    await services.files.readText(
      getAttachmentPath(services.files, attachment),
    ),
  ).toBe('file');
});

test('points a conflict copy at the block in the duplicate', async () => {
  const {duplicateSource, readBlocks} = await openSource({
    blocks: [
      {id: 'winner', type: 'paragraph', content: {text: 'Stove'}},
      {type: 'paragraph', content: {text: 'Map', conflictOf: 'winner'}},
    ],
  });
  const [winner, loser] = await readBlocks((await duplicateSource()).id);
  expect(loser.content.conflictOf).toBe(winner.id);
});

test('keeps the title within 200 characters', async () => {
  const {duplicateSource} = await openSource({title: 'a'.repeat(200)});
  expect((await duplicateSource()).title).toHaveLength(200);
});

test('duplicates a document whose attachment file is missing', async () => {
  const {services, sourcePath, duplicateSource, readBlocks} =
    await openSource();
  await services.files.remove(sourcePath);
  expect(await readBlocks((await duplicateSource()).id)).toHaveLength(2);
});

test('leaves no file behind at the free limit', async () => {
  const {duplicateSource, listFiles} = await openSource({}, buildNotes(4));
  await expect(duplicateSource()).rejects.toThrow(DocumentLimitError);
  expect(await listFiles()).toHaveLength(1);
});

test('creates no document when a file cannot be copied', async () => {
  const {library, services, duplicateSource} = await openSource();
  jest.spyOn(services.files, 'copyFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(duplicateSource()).rejects.toThrow('ENOSPC');
  expect(await library.listDocumentIds({})).toEqual(['source']);
});
