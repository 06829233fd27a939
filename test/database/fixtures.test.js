// Each directory of test/fixtures/ was written by scripts/generate_fixtures.js.
import fs from 'node:fs';
import path from 'node:path';
import {getEnv} from 'mobx-state-tree';
import {countWaitingChanges} from '../../src/database/sync_outbox';
import {BLOCK_TYPES} from '../../src/formats/backup/record_shapes';
import {createRootStore} from '../../src/stores/RootStore';
import {createHeadlessServices} from '../fakes/headless_services';
import {createTemporaryDirectory, registerCleanup} from '../support/cleanup';
import {dumpLibrary} from '../support/library_dump';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');
const FIXTURE_NAMES = fs.readdirSync(FIXTURES_DIRECTORY);
const DAY = '2027-05-12';
const PAGE = {limit: 10};

const getFixturePath = (...names) => path.join(FIXTURES_DIRECTORY, ...names);
const readRecords = name =>
  JSON.parse(fs.readFileSync(getFixturePath(name, 'records.json')));
const getIds = records => records.map(record => record.id);

async function openStore(directory) {
  const store = await createRootStore(createHeadlessServices({directory}));
  registerCleanup(store.close);
  return store;
}

function openInstallation(name) {
  const directory = createTemporaryDirectory();
  fs.cpSync(getFixturePath(name, 'app'), directory, {recursive: true});
  return openStore(directory);
}

async function restoreBackup(name) {
  const store = await openStore(createTemporaryDirectory());
  const content = fs.readFileSync(getFixturePath(name, 'backup.zip'));
  getEnv(store).services.pickers.queueFiles([
    {fileName: 'backup.zip', content},
  ]);
  await store.backup.chooseBackup();
  await store.backup.restoreBackup({includesProfile: true});
  expect(store.backup.outcome).toMatchObject({
    kind: 'restored',
    invalidCount: 0,
    missingAttachmentCount: 0,
  });
  return store;
}

// Later, a restore would renew the retention of the trashed document.
function setClockToFixture(name) {
  const {updatedAt} = readRecords(name).document[0];
  const spy = jest.spyOn(Date, 'now').mockReturnValue(updatedAt + 60000);
  registerCleanup(() => spy.mockRestore());
}

test('the fixtures hold every block type', () => {
  const blocks = FIXTURE_NAMES.flatMap(name => readRecords(name).block);
  expect(new Set(blocks.map(block => block.type))).toEqual(
    new Set(BLOCK_TYPES),
  );
});

describe.each(FIXTURE_NAMES)('fixture %s', name => {
  beforeEach(() => setClockToFixture(name));

  describe.each([
    ['database', openInstallation],
    ['backup', restoreBackup],
  ])('the %s', (description, openFixture) => {
    test('yields every record and file', async () => {
      const store = await openFixture(name);
      expect(await dumpLibrary(getEnv(store))).toMatchObject(readRecords(name));
    });

    test('yields the lists that derive from the records', async () => {
      const {calendar, library, links, search} = await openFixture(name);
      const agenda = await calendar.loadAgenda(DAY, DAY);
      expect({
        favoriteIds: getIds(await library.listFavorites(PAGE)),
        foundIds: getIds(await search.findDocuments('lodka', PAGE)),
        tagCount: (await library.listTags()).length,
        linkCount: (await links.listLinks(PAGE)).length,
        dayEntryCounts: [agenda.documents, agenda.tasks, agenda.links].map(
          entries => entries.length,
        ),
      }).toEqual({
        favoriteIds: ['packing', 'trip'],
        foundIds: ['trip'],
        tagCount: 2,
        linkCount: 3,
        dayEntryCounts: [1, 1, 2],
      });
    });

    test('yields the profile with its photo', async () => {
      const {settings} = await openFixture(name);
      expect([
        settings.name,
        fs.existsSync(new URL(settings.photoUri)),
      ]).toEqual(['Mara', true]);
    });
  });

  test('the database keeps its one unpushed change', async () => {
    const {database} = getEnv(await openInstallation(name));
    expect(await database.read(countWaitingChanges)).toBe(1);
  });

  test('the database keeps its calendar account', async () => {
    const {calendar} = await openInstallation(name);
    expect(calendar.accounts).toMatchObject([
      {provider: 'device', status: 'connected'},
    ]);
  });
});
