import fs from 'node:fs';
import {DocumentLimitError} from '../../src/database/document_limit';
import {getFormulaError} from '../../src/formats/formula';
import {i18n} from '../../src/i18n/i18n';
import {addExampleDocuments} from '../../src/stores/example_documents';
import {getAttachmentDirectory} from '../../src/utils/attachment_paths';
import {INLINE_TEXT_TYPES} from '../../src/utils/block_types';
import {buildNotes, openLibrary} from '../support/library_store';

const OTHER_TYPES = [
  'code',
  'formula',
  'image',
  'drawing',
  'file',
  'docLink',
  'webCard',
];

async function addExamples() {
  const {store} = await openLibrary();
  const created = await addExampleDocuments(store, i18n.t);
  const documents = await Promise.all(
    created.map(({id}) => store.blocks.loadReadableDocument(id)),
  );
  return {
    store,
    documents,
    blocks: documents.flatMap(document => document.blocks),
  };
}

test('there are three examples, which count as never edited', async () => {
  const {documents} = await addExamples();
  expect(documents).toEqual(
    Array(3).fill(expect.objectContaining({isExample: true, version: 0})),
  );
});

test('together they show every block type', async () => {
  const {blocks} = await addExamples();
  expect(new Set(blocks.map(block => block.type))).toEqual(
    new Set([...INLINE_TEXT_TYPES, ...OTHER_TYPES]),
  );
});

test('every text has a string', async () => {
  expect(JSON.stringify((await addExamples()).documents)).not.toMatch(
    /examples\.\w/,
  );
});

test('every attachment has its file', async () => {
  const {store, blocks} = await addExamples();
  const ids = blocks.flatMap(block => block.content.attachmentId ?? []);
  const attachments = await Promise.all(
    ids.map(store.attachments.loadAttachment),
  );
  expect(attachments.map(attachment => attachment.kind)).toEqual([
    'image',
    'file',
    'drawing',
  ]);
});

test('the first example links to the other two', async () => {
  const {documents, blocks} = await addExamples();
  expect(blocks.flatMap(block => block.content.targetId ?? [])).toEqual([
    documents[1].id,
    documents[2].id,
  ]);
});

test('every formula is valid', async () => {
  const formulas = (await addExamples()).blocks.filter(
    block => block.type === 'formula',
  );
  expect(formulas.map(block => getFormulaError(block.content.text))).toEqual([
    null,
    null,
  ]);
});

test('past the free limit no document or file is added', async () => {
  const {store, services} = await openLibrary(buildNotes(3));
  await expect(addExampleDocuments(store, i18n.t)).rejects.toThrow(
    DocumentLimitError,
  );
  expect(await store.documents.listRecent()).toHaveLength(3);
  expect(fs.readdirSync(getAttachmentDirectory(services.files))).toEqual([]);
});
