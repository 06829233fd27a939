import fs from 'node:fs';
import {screen} from '@testing-library/react-native';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {countActiveDocuments} from '../../src/database/document_limit';
import {buildZip, editZippedJson} from '../support/archives';
import {
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render_app';
import {createDrafts, createSampleBackup} from '../support/sample_backup';

const MANIFEST = 'ribbonleaf-backup.json';
const countDocuments = ({database}) => database.read(countActiveDocuments);
const listCacheFiles = ({services}) =>
  fs.readdirSync(services.files.cacheDirectory);

async function openBackupScreen(options) {
  const app = await renderApp(options);
  await navigateTo('Backup');
  return app;
}

async function chooseBackupFile({services}, content) {
  services.pickers.queueFiles([{fileName: 'backup.zip', content}]);
  await pressButton(/Restore a backup/);
}

describe('backing up', () => {
  test('saves one dated archive, confirms it and leaves nothing in the cache', async () => {
    const app = await openBackupScreen({documents: createDrafts(2)});
    await pressButton('Back up now');
    expect(app.services.pickers.savedFiles).toMatchObject([
      {
        fileName: expect.stringMatching(
          /^Ribbonleaf backup \d{4}-\d\d-\d\d\.zip$/,
        ),
      },
    ]);
    expect(screen.getByText(/^2 documents/)).toBeTruthy();
    expect(listCacheFiles(app)).toEqual([]);
  });

  test('Settings shows the date of the last backup after a relaunch', async () => {
    const app = await openBackupScreen();
    await pressButton('Back up now');
    await app.relaunch();
    await navigateTo('Settings');
    expect(screen.getByRole('button', {name: /Last backup: /})).toBeTruthy();
  });

  test('a cancelled save records no date', async () => {
    const {services} = await openBackupScreen();
    services.pickers.queueSaveCancel();
    await pressButton('Back up now');
    expect(screen.getByText('The backup wasn’t saved')).toBeTruthy();
    expect(screen.getByText('No backup yet')).toBeTruthy();
  });

  test('a failed save names its cause and records no date', async () => {
    const {services} = await openBackupScreen();
    jest
      .spyOn(services.pickers, 'saveFile')
      .mockRejectedValue(new Error('No space left on device'));
    await pressButton('Back up now');
    expect(screen.getByText(/out of storage/)).toBeTruthy();
    expect(screen.getByText('No backup yet')).toBeTruthy();
  });

  test('Cancel stops it and leaves nothing in the cache', async () => {
    const app = await openBackupScreen({documents: createDrafts(2)});
    jest
      .spyOn(app.services.archive, 'zip')
      .mockImplementation(
        (directory, target, {signal}) =>
          new Promise((resolve, reject) =>
            signal.addEventListener('abort', reject),
          ),
      );
    await pressButton('Back up now');
    expect(screen.getByRole('progressbar', {name: 'Backing up…'})).toBeTruthy();
    await pressButton('Cancel');
    expect(screen.getByText('No backup yet')).toBeTruthy();
    expect(listCacheFiles(app)).toEqual([]);
  });

  test('the route parameter startsBackup starts one', async () => {
    const {services} = await renderApp();
    await navigateTo('Backup', {startsBackup: true});
    expect(services.pickers.savedFiles).toHaveLength(1);
  });
});

describe('restoring', () => {
  beforeEach(() => jest.useRealTimers());

  test('shows the counts and writes nothing until it is confirmed', async () => {
    const content = await createSampleBackup();
    const app = await openBackupScreen();
    await chooseBackupFile(app, content);
    expect(screen.getByLabelText('Documents, 2')).toBeTruthy();
    await pressButton('Cancel');
    expect(await countDocuments(app)).toBe(0);
    expect(listCacheFiles(app)).toEqual([]);
  });

  test('may exceed the free limit, and the Library shows the documents', async () => {
    const content = await createSampleBackup(7);
    const app = await openBackupScreen();
    await chooseBackupFile(app, content);
    await pressButton('Restore');
    expect(screen.getByLabelText('Documents added, 7')).toBeTruthy();
    await pressButton('Open Library');
    expect(navigationRef.getCurrentRoute().name).toBe('Library');
    expect(await countDocuments(app)).toBe(7);
  });

  test('an empty library takes the profile', async () => {
    const content = await createSampleBackup();
    const app = await openBackupScreen();
    await chooseBackupFile(app, content);
    await pressButton('Restore');
    expect(app.store.settings.name).toBe('Ines');
  });

  test.each([
    [false, 'Mara'],
    [true, 'Ines'],
  ])(
    'a library in use, with the profile switch on: %s, has the name %s',
    async (isSwitchedOn, expectedName) => {
      const content = await createSampleBackup();
      const app = await openBackupScreen({documents: createDrafts(1)});
      await chooseBackupFile(app, content);
      if (isSwitchedOn) {
        await pressControl('switch', 'Restore profile too');
      }
      await pressButton('Restore');
      expect(app.store.settings.name).toBe(expectedName);
    },
  );

  test('a damaged document is reported, and the rest is restored', async () => {
    const content = editZippedJson(
      await createSampleBackup(),
      'data/documents-1.json',
      bundles => (bundles[0] = null),
    );
    const app = await openBackupScreen();
    await chooseBackupFile(app, content);
    await pressButton('Restore');
    expect(screen.getByText(/1 item in this backup is damaged/)).toBeTruthy();
    expect(await countDocuments(app)).toBe(1);
  });

  test('a failed write says how to continue', async () => {
    const content = await createSampleBackup();
    const app = await openBackupScreen();
    await chooseBackupFile(app, content);
    jest
      .spyOn(app.database, 'write')
      .mockRejectedValue(new Error('disk I/O error'));
    await pressButton('Restore');
    expect(screen.getByText(/Restore the same backup again/)).toBeTruthy();
  });

  test('each refused file gets the message of its cause', async () => {
    const app = await openBackupScreen();
    for (const [expectedText, content] of [
      [/isn’t a ZIP file/, 'plain text'],
      [/isn’t a Ribbonleaf backup/, buildZip({'document.md': 'text'})],
      [/points outside the archive/, buildZip({'../a': 'text'})],
      [
        /newer version of Ribbonleaf/,
        buildZip({[MANIFEST]: '{"format": "ribbonleaf-backup", "version": 2}'}),
      ],
      [/missing or damaged/, buildZip({[MANIFEST]: '{'})],
    ]) {
      await chooseBackupFile(app, content);
      expect(screen.getByText(expectedText)).toBeTruthy();
    }
  });

  test.each([
    [/larger than 4 GB/, [{path: 'attachments/a', sizeBytes: 5e9}]],
    [
      /more than 100,000 files/,
      new Array(100001).fill({path: 'attachments/a', sizeBytes: 1}),
    ],
  ])(
    'a file past a limit gets the message %s',
    async (expectedText, entries) => {
      const app = await openBackupScreen();
      jest
        .spyOn(app.services.archive, 'listEntries')
        .mockResolvedValue(entries);
      await chooseBackupFile(app, '');
      expect(screen.getByText(expectedText)).toBeTruthy();
    },
  );

  test('a cancelled picker returns to the overview', async () => {
    await openBackupScreen();
    await pressButton(/Restore a backup/);
    expect(screen.getByRole('button', {name: 'Back up now'})).toBeTruthy();
  });
});

test('the import entry opens the importer', async () => {
  await openBackupScreen();
  await pressButton(/Import from another app/);
  expect(navigationRef.getCurrentRoute().name).toBe('Import');
});
