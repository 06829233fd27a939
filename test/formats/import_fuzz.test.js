import fc from 'fast-check';
import {ImportError} from '../../src/formats/import/import_error';
import {runImport} from '../../src/formats/import/run_import';
import {dumpLibrary} from '../support/library_dump';
import {
  createImportEnvironment,
  createZipFile,
  planFiles,
} from '../support/import_files';
import {markupArbitrary} from '../support/markdown_arbitraries';

const SETTINGS = {seed: 20270110, numRuns: 60};
const NOTION_ID = '0123456789abcdef0123456789abcdef';

const nameArbitrary = fc.oneof(
  fc.constantFrom('Note', 'note', 'a b', '100%', '%E0', '#1', '__proto__', ' '),
  fc.string({unit: 'grapheme', minLength: 1, maxLength: 6}).map(name =>
    // The file system that receives the archive forbids these.
    name.replace(/[/\\.:\0]/g, '_'),
  ),
);

const referenceArbitrary = fc
  .tuple(
    nameArbitrary,
    fc.constantFrom('', '../', './', '/', 'assets/'),
    fc.constantFrom('.md', '.png', '', '#Heading', '|label'),
    fc.constantFrom(
      ['[[', ']]'],
      ['![[', ']]'],
      ['[a](', ')'],
      ['![](<', '>)'],
    ),
  )
  .map(
    ([name, prefix, suffix, [opening, closing]]) =>
      opening + prefix + name + suffix + closing,
  );

const frontMatterArbitrary = fc
  .dictionary(
    fc.constantFrom('title', 'tags', 'created', 'updated', 'date', 'day'),
    fc.oneof(
      fc.json({maxDepth: 2}),
      markupArbitrary,
      fc.constant('2027-02-30'),
    ),
  )
  .map(fields => {
    const lines = Object.entries(fields).map(entry => entry.join(': '));
    return lines.length > 0 ? `---\n${lines.join('\n')}\n---\n` : '';
  });

const noteArbitrary = fc.oneof(
  fc.uint8Array(),
  fc
    .tuple(
      frontMatterArbitrary,
      fc.array(
        fc.oneof(
          markupArbitrary,
          referenceArbitrary,
          nameArbitrary.map(name => `#${name}`),
        ),
      ),
    )
    .map(([frontMatter, lines]) => frontMatter + lines.join('\n')),
);

const bearInfoArbitrary = fc.oneof(
  fc.json(),
  fc
    .dictionary(
      fc.constantFrom('creationDate', 'modificationDate', 'pinned', 'trashed'),
      fc.jsonValue({maxDepth: 1}),
    )
    .map(info => JSON.stringify({'net.shinyfrog.bear': info})),
);

const LAYOUTS = {
  Markdown: ({name, text}) => ({[`${name}.md`]: text, [`${name}.png`]: 'png'}),
  Obsidian: ({name, text}) => ({
    '.obsidian/app.json': '{}',
    [`${name}/${name}.md`]: text,
    [`assets/${name}.png`]: 'png',
  }),
  Notion: ({name, text}) => ({
    [`${name} ${NOTION_ID}.md`]: text,
    [`${name} ${NOTION_ID}/${name}.png`]: 'png',
  }),
  Bear: ({name, text, info}) => ({
    [`${name}.textbundle/text.md`]: text,
    [`${name}.textbundle/info.json`]: info,
    [`${name}.textbundle/assets/${name}.png`]: 'png',
  }),
};

const notesArbitrary = fc.uniqueArray(
  fc.record({
    name: nameArbitrary,
    text: noteArbitrary,
    info: bearInfoArbitrary,
  }),
  // A file system may ignore case and Unicode normalization.
  {
    selector: ({name}) => name.normalize('NFC').toLowerCase(),
    minLength: 1,
    maxLength: 6,
  },
);

test.each(Object.keys(LAYOUTS))(
  'imports or reports every note of any %s export',
  async layoutName => {
    const environment = await createImportEnvironment();
    const property = fc.asyncProperty(notesArbitrary, async notes => {
      const contents = Object.assign({}, ...notes.map(LAYOUTS[layoutName]));
      const plan = await planFiles(environment, [
        createZipFile('export.zip', contents),
      ]);
      const {documentIds, trashedIds, skipped} = await runImport(
        environment,
        plan,
        {isSubscribed: true},
      );
      const skippedNotes = skipped.filter(
        ({reason}) => reason === 'unreadableNote',
      );
      expect(documentIds.length + trashedIds.length + skippedNotes.length).toBe(
        notes.length,
      );
    });
    await fc.assert(property, SETTINGS);
    const {attachment, files} = await dumpLibrary(environment);
    expect(files).toEqual(attachment.map(() => btoa('png')));
  },
);

test('refuses an archive that is truncated at any byte', async () => {
  const environment = await createImportEnvironment();
  const {fileName, content} = createZipFile('export.zip', {'Plan.md': 'Text'});
  const property = fc.asyncProperty(
    fc.nat(content.length - 1),
    async byteCount => {
      const file = {fileName, content: content.slice(0, byteCount)};
      await expect(planFiles(environment, [file])).rejects.toThrow(ImportError);
    },
  );
  await fc.assert(property, SETTINGS);
});
