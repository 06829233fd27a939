import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import {loadDocumentBundles} from '../../src/database/document_bundles';
import {planImport} from '../../src/formats/import/plan_import';
import {runImport} from '../../src/formats/import/run_import';
import {getAttachmentPath} from '../../src/utils/attachment_paths';
import {
  addDocument,
  createAttachmentBlock,
  exportTestDocument,
  openTestLibrary,
} from '../support/archives';
import {
  createDocumentArbitrary,
  getVisibleBlocks,
  textBlockArbitrary,
} from '../support/markdown_arbitraries';
import {readZip} from '../support/zip_reader';

let library;
beforeEach(async () => {
  library = await openTestLibrary();
});

async function exportArchive(draft) {
  const {id} = await addDocument(library, draft);
  const file = await exportTestDocument(library, id, 'zip');
  const {'document.md': markdown, ...attachments} = readZip(
    fs.readFileSync(file.path),
  );
  return {file, markdown: markdown.toString(), attachments};
}

/** Returns the decoded target of each link and image, as a plain CommonMark reader sees them. */
const listTargets = markdown =>
  new MarkdownIt()
    .parse(markdown, {})
    .flatMap(token => token.children ?? [])
    .flatMap(token => token.attrGet('href') ?? token.attrGet('src') ?? [])
    .map(decodeURIComponent);

const createFileBlocks = fileNames =>
  fileNames.map((fileName, index) =>
    createAttachmentBlock('file', fileName, `bytes ${index}`),
  );

test('the front matter holds the title, tags, day and dates', async () => {
  const {markdown} = await exportArchive({
    title: 'Ferns',
    tags: ['botany'],
    dayDate: '2027-05-12',
    createdAt: 0,
    updatedAt: 1000,
  });
  expect(markdown).toMatch(
    /^---\ntitle: Ferns\ntags:\n {2}- botany\nday: '2027-05-12'\ncreated: 1970-01-01T00:00:00/,
  );
});

test('non-Latin attachment names stay intact', async () => {
  const {attachments} = await exportArchive({
    blocks: createFileBlocks(['план.pdf', 'счёт.pdf', '地図.png']),
  });
  expect(Object.keys(attachments).sort()).toEqual([
    'attachments/план.pdf',
    'attachments/счёт.pdf',
    'attachments/地図.png',
  ]);
});

test('colliding and overlong names become distinct files that every link resolves', async () => {
  const longStem = 'я'.repeat(295);
  const {markdown, attachments} = await exportArchive({
    blocks: createFileBlocks([
      'lab [v2] (final).pdf',
      'lab [v2] (final).pdf',
      `${longStem}1.pdf`,
      `${longStem}2.pdf`,
    ]),
  });
  expect(
    listTargets(markdown).map(path => attachments[path].toString()),
  ).toEqual(['bytes 0', 'bytes 1', 'bytes 2', 'bytes 3']);
  for (const path of Object.keys(attachments)) {
    expect(path).toMatch(/^attachments\/[^/]+\.pdf$/);
    expect(Buffer.byteLength(path.split('/')[1])).toBeLessThan(255);
  }
});

test('an attachment name cannot leave the attachments directory', async () => {
  const {attachments} = await exportArchive({
    blocks: createFileBlocks(['../document.md']),
  });
  expect(Object.keys(attachments)).toEqual(['attachments/document.md']);
});

test('a drawing is exported as its PNG', async () => {
  const {markdown} = await exportArchive({
    blocks: [createAttachmentBlock('drawing', 'drawing.png')],
  });
  expect(markdown).toContain('](attachments/drawing.png)');
});

test('a formula is written between $$ lines', async () => {
  const {markdown} = await exportArchive({
    blocks: [{type: 'formula', content: {text: '\\sqrt{a^2+9}'}}],
  });
  expect(markdown).toContain('$$\n\\sqrt{a^2+9}\n$$');
});

test('cleared items are left out', async () => {
  const {markdown} = await exportArchive({
    blocks: [
      {
        type: 'checklist',
        content: {text: 'figs', checked: true, cleared: true},
      },
    ],
  });
  expect(markdown).not.toContain('figs');
});

test('a link to a document shows its current title', async () => {
  const target = await addDocument(library, {title: 'Mosses'});
  const {markdown} = await exportArchive({
    blocks: [
      {type: 'docLink', content: {targetId: target.id, text: 'Old title'}},
    ],
  });
  expect(markdown).toContain('Mosses');
});

test('the archive is named after the title', async () => {
  const {file} = await exportArchive({title: 'Lab: 1/2'});
  expect(file.fileName).toBe('Lab 1 2.zip');
});

test('an attachment without its file is counted, and its name stays in the text', async () => {
  const {id, attachments} = await addDocument(library, {
    blocks: createFileBlocks(['plan.pdf']),
  });
  fs.rmSync(getAttachmentPath(library.services.files, attachments[0]));
  const file = await exportTestDocument(library, id, 'zip');
  expect(file.missingAttachmentCount).toBe(1);
  expect(
    readZip(fs.readFileSync(file.path))['document.md'].toString(),
  ).toContain('plan.pdf');
});

test('an aborted export leaves no file', async () => {
  const {id} = await addDocument(library, {
    blocks: createFileBlocks(['a.pdf', 'b.pdf']),
  });
  const controller = new AbortController();
  const exporting = exportTestDocument(library, id, 'zip', {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(exporting).rejects.toMatchObject({name: 'AbortError'});
  expect(fs.readdirSync(library.services.files.cacheDirectory)).toEqual([]);
});

async function readVisibleContent(documentId) {
  const [{document, blocks, attachments}] = await library.database.read(
    reader => loadDocumentBundles(reader, [documentId]),
  );
  const {title, tags, dayDate, createdAt, updatedAt} = document;
  const describeBlock = ({type, content}) => {
    const attachment = attachments.find(({id}) => id === content.attachmentId);
    const bytes =
      attachment &&
      fs.readFileSync(
        getAttachmentPath(library.services.files, attachment),
        'utf8',
      );
    return {
      type,
      content: attachment
        ? {text: content.text, bytes}
        : {...content, completedAt: null},
    };
  };
  return {
    title: title.trim(),
    tags,
    dayDate,
    createdAt,
    updatedAt,
    blocks: getVisibleBlocks(blocks.map(describeBlock)),
  };
}

test('export then import keeps the visible content', async () => {
  const attachmentArbitrary = fc
    .tuple(
      fc.constantFrom(
        'lab [v2] (final)',
        '50%',
        'a%20b',
        'план',
        'a#b?c',
        '&amp;',
      ),
      fc.constantFrom(['image', 'png'], ['file', 'pdf'], ['file', 'md']),
      fc.uuid(),
    )
    .map(([stem, [type, extension], bytes]) =>
      createAttachmentBlock(type, `${stem}.${extension}`, bytes),
    );
  await fc.assert(
    fc.asyncProperty(
      createDocumentArbitrary(
        fc.oneof(textBlockArbitrary, attachmentArbitrary),
      ),
      async draft => {
        const {id} = await addDocument(library, draft);
        const plan = await planImport(
          library.services,
          [await exportTestDocument(library, id, 'zip')],
          {},
        );
        const {documentIds} = await runImport(
          {database: library.database, files: library.services.files},
          plan,
          {isSubscribed: true},
        );
        expect(await readVisibleContent(documentIds[0])).toEqual(
          await readVisibleContent(id),
        );
      },
    ),
    {seed: 6, numRuns: 60},
  );
});
