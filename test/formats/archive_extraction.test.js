import fs from 'node:fs';
import {extractArchive} from '../../src/formats/archive_extraction';
import {MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRIES} from '../../src/utils/limits';
import {createHeadlessServices} from '../fakes/headless_services';
import {buildZip} from '../support/archives';
import {createTemporaryDirectory} from '../support/cleanup';

function prepareArchive(content) {
  const directory = createTemporaryDirectory();
  const {archive} = createHeadlessServices({directory});
  const outputDirectory = `${directory}/output`;
  fs.writeFileSync(`${directory}/a.zip`, content);
  return {
    archive,
    outputDirectory,
    extract: options =>
      extractArchive(archive, `${directory}/a.zip`, outputDirectory, options),
  };
}

test('extracts only the included paths', async () => {
  const {extract, outputDirectory} = prepareArchive(
    buildZip({'data/a': 'a', 'database/b': 'b', c: 'c'}),
  );
  await extract({includedPaths: ['data', 'c']});
  expect(fs.readdirSync(outputDirectory)).toEqual(['c', 'data']);
});

test('refuses a file that is no ZIP archive', async () => {
  await expect(prepareArchive('plain text').extract()).rejects.toMatchObject({
    reason: 'corrupt',
  });
});

// The first is what iOS reports, and the second Android for a very short file.
test.each(['ERR_FILE_NOT_FOUND', 'ERR_UNZIP'])(
  'an entry list that fails with %s means a corrupt archive',
  async code => {
    const {archive, extract} = prepareArchive('plain text');
    jest.spyOn(archive, 'listEntries').mockRejectedValue({code});
    await expect(extract()).rejects.toMatchObject({reason: 'corrupt'});
  },
);

test.each(['../a.md', 'notes/../../a.md', '/a.md', '..\\a.md', 'C:\\a.md'])(
  'refuses the entry %s before extracting anything',
  async path => {
    const {extract, outputDirectory} = prepareArchive(
      buildZip({'safe.md': 'a', [path]: 'b'}),
    );
    await expect(extract()).rejects.toMatchObject({reason: 'unsafePath'});
    expect(fs.existsSync(outputDirectory)).toBe(false);
  },
);

test('accepts a name that merely contains two dots', async () => {
  const {extract, outputDirectory} = prepareArchive(
    buildZip({'wait...md': 'a'}),
  );
  await extract();
  expect(fs.readdirSync(outputDirectory)).toEqual(['wait...md']);
});

const EXCESS_ENTRIES = new Array(MAX_ARCHIVE_ENTRIES + 1).fill({
  path: 'documents/a.md',
  sizeBytes: 1,
});

test.each([
  ['tooLarge', [{path: 'a', sizeBytes: MAX_ARCHIVE_BYTES + 1}]],
  ['tooManyEntries', EXCESS_ENTRIES],
  ['encrypted', [{path: 'a', sizeBytes: 1, isEncrypted: true}]],
])('refuses an archive as %s', async (reason, entries) => {
  const {archive, extract} = prepareArchive(buildZip({}));
  jest.spyOn(archive, 'listEntries').mockResolvedValue(entries);
  await expect(extract()).rejects.toMatchObject({reason});
});

test('entries that are not extracted do not count toward the limits', async () => {
  const {archive, extract} = prepareArchive(buildZip({}));
  jest.spyOn(archive, 'listEntries').mockResolvedValue(EXCESS_ENTRIES);
  await expect(extract({includedPaths: ['data']})).resolves.toBeUndefined();
});
