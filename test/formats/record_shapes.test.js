// A record that fails its check is skipped by a restore and by sync, so the
// checks must accept whatever the app itself can store.
import commonmarkSpec from 'commonmark-spec';
import fc from 'fast-check';
import {RECORD_CHECKS} from '../../src/formats/backup/record_shapes';
import {parseMarkdownBlocks} from '../../src/formats/markdown';
import {i18n} from '../../src/i18n/i18n';
import {addExampleDocuments} from '../../src/stores/example_documents';
import {mergeRecord} from '../../src/sync/merge_record';
import {dumpLibrary} from '../support/library_dump';
import {importZip} from '../support/import_files';
import {openLibrary} from '../support/library_store';
import {textBlockArbitrary} from '../support/markdown_arbitraries';

const BLOCK_FIELDS = {id: 'block', sortKey: 'a0', updatedAt: 1};
const NOTES = [
  ...commonmarkSpec.tests.map(({markdown}) => markdown.replaceAll('→', '\t')),
  Array.from({length: 12}, (_, depth) => `${'  '.repeat(depth)}- [x] a`).join(
    '\n',
  ),
  '![](a.png)\n\n[](a.pdf)\n\n![[a.png]] ![[a.pdf]] [[0]] [](0.md)',
  'HTTPS://YOUTU.BE/abc\n\n[](https://docs.google.com/document/d/1)\n\n![](https://example.org/a.png)',
  '---\nday: 0001-01-01\ncreated: 0001-01-01\nupdated: 9999-12-31\n---\n$$\n$$',
];

async function listInvalidRecords(library) {
  const dump = await dumpLibrary(library);
  expect(dump.attachment).not.toEqual([]);
  return Object.entries(RECORD_CHECKS).flatMap(([type, isValid]) =>
    dump[type].filter(record => !isValid(record)),
  );
}

const listInvalidBlocks = blocks =>
  blocks.filter(block => !RECORD_CHECKS.block({...BLOCK_FIELDS, ...block}));

test('every imported record is valid', async () => {
  const library = await importZip({
    ...Object.fromEntries(
      NOTES.map((text, index) => [`Notes/${index}.md`, text]),
    ),
    'Notes/a.png': 'pixels',
    'Notes/a.pdf': 'pages',
  });
  expect(await listInvalidRecords(library)).toEqual([]);
});

test('every pasted block is valid', () => {
  expect(listInvalidBlocks(NOTES.flatMap(parseMarkdownBlocks))).toEqual([]);
});

test('every record of the examples is valid', async () => {
  const library = await openLibrary();
  await addExampleDocuments(library.store, i18n.t);
  expect(await listInvalidRecords(library)).toEqual([]);
});

test('any merge of two valid blocks is valid', () => {
  const blockArbitrary = textBlockArbitrary.map(block => ({
    ...BLOCK_FIELDS,
    ...block,
  }));
  const versionsArbitrary = fc.record({
    base: fc.option(blockArbitrary),
    local: blockArbitrary,
    remote: blockArbitrary,
  });
  fc.assert(
    fc.property(versionsArbitrary, versions => {
      const {fields, losingBody} = mergeRecord('block', versions);
      expect(listInvalidBlocks([fields, losingBody ?? fields])).toEqual([]);
    }),
    {seed: 8, numRuns: 2000},
  );
});
