import fs from 'node:fs';
import {PNG_BYTES} from '../fakes/pickers';
import {buildZip, editZippedJson} from '../support/archives';
import {openLibrary} from '../support/library_store';
import {createSampleBackup} from '../support/sample_backup';
import {readZip} from '../support/zip_reader';

const MANIFEST = 'ribbonleaf-backup.json';

async function restoreIntoEmptyLibrary(content) {
  const {store, services} = await openLibrary();
  services.pickers.queueFiles([{fileName: 'backup.zip', content}]);
  await store.backup.chooseBackup();
  await store.backup.restoreBackup({includesProfile: true});
  return {profile: store.settings.profile, files: services.files};
}

test('a second request during a backup is ignored', async () => {
  const {store, services} = await openLibrary();
  await Promise.all([store.backup.createBackup(), store.backup.createBackup()]);
  expect(services.pickers.savedFiles).toHaveLength(1);
});

test('the archive holds the profile, and no other setting or entitlement', async () => {
  const entries = readZip(await createSampleBackup(0));
  expect(Object.keys(entries).sort()).toEqual([
    'data/profile-photo.jpg',
    MANIFEST,
  ]);
  expect(JSON.parse(entries[MANIFEST])).toEqual({
    format: 'ribbonleaf-backup',
    version: 1,
    createdAt: expect.any(Number),
    pageCounts: {folders: 0, documents: 0, links: 0},
    profile: {
      name: 'Ines',
      color: expect.any(String),
      theme: 'dark',
      cardShape: 'hexagon',
    },
  });
});

test('a restore takes the profile and its photo', async () => {
  const {profile, files} = await restoreIntoEmptyLibrary(
    await createSampleBackup(),
  );
  expect(profile).toMatchObject({
    name: 'Ines',
    theme: 'dark',
    cardShape: 'hexagon',
  });
  expect(
    fs.readFileSync(`${files.documentDirectory}/${profile.photoPath}`),
  ).toEqual(PNG_BYTES);
});

test('an unknown profile value keeps the current one', async () => {
  const content = editZippedJson(
    await createSampleBackup(),
    MANIFEST,
    manifest => (manifest.profile.theme = 'sepia'),
  );
  const {profile} = await restoreIntoEmptyLibrary(content);
  expect(profile).toMatchObject({name: 'Ines', theme: 'system'});
});

test.each([
  ['no ZIP file', 'plain text'],
  ['a damaged backup', buildZip({[MANIFEST]: '{'})],
])('refusing %s leaves nothing in the cache', async (description, content) => {
  const {files} = await restoreIntoEmptyLibrary(content);
  expect(fs.readdirSync(files.cacheDirectory)).toEqual([]);
});
