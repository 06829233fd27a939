import {getEnv} from 'mobx-state-tree';
import {createDocuments, editDocument} from '../../src/database/documents';
import {PNG_BYTES} from '../fakes/pickers';

const DAY = '2027-05-12';
const COMPLETION = {checked: true, completedAt: Date.UTC(2027, 0, 1)};
const DRAWING = {
  strokes: [{color: '#2B2622', width: 3, points: [1, 2, 30.5, 40]}],
  width: 340,
  height: 220,
};

const TEXT_BLOCKS = [
  ['heading', {text: 'Plan', level: 1}],
  [
    'paragraph',
    {text: '**Żółta** łódka, 地図 😀\nSee example.org'},
    'original',
  ],
  ['paragraph', {text: 'The other version', conflictOf: 'original'}],
  ['quote', {text: 'Travel *light*'}],
  ['bullet', {text: 'Tent'}],
  ['dash', {text: 'Pegs', indent: 1}],
  ['numbered', {text: 'Book ferry'}],
  ['checklist', {text: 'oats'}],
  ['checklist', {text: 'figs', ...COMPLETION}],
  ['checklist', {text: 'tea', ...COMPLETION, cleared: true}],
  ['task', {text: 'Renew passport', dueDay: DAY}],
  ['code', {text: 'let a = "<b>";\n', language: 'js'}],
  ['formula', {text: '\\sqrt{a^2+9}'}],
  ['docLink', {targetId: 'packing', text: 'Packing'}],
  ['webCard', {url: 'https://youtu.be/abc', kind: 'video', text: 'Harbor'}],
].map(([type, content, id]) => ({id, type, content}));

async function addDocuments({library}, database) {
  const school = await library.createFolder({name: 'School'});
  const botany = await library.createFolder({
    name: 'Botany',
    parentId: school.id,
  });
  const drafts = [
    {
      id: 'trip',
      title: 'Trip',
      folderId: botany.id,
      tags: ['Travel', 'счёт'],
      dayDate: DAY,
      blocks: TEXT_BLOCKS,
    },
    {id: 'packing', title: 'Packing'},
    {id: 'example', title: 'Example', isExample: true, version: 0},
    {id: 'trashed', title: 'Old plan'},
    {id: 'purged', title: 'Purged'},
  ];
  await database.write(transaction =>
    createDocuments(transaction, drafts, {isSubscribed: false}),
  );
  await library.toggleFavorite('trip');
  await library.toggleFavorite('packing');
  await library.moveFavorite('packing', 0);
  await library.trashDocuments(['trashed', 'purged']);
}

async function addAttachments({attachments}, {database, services}) {
  services.pickers.queueImage();
  services.pickers.queueFiles([{fileName: 'план.txt', content: 'Day one'}]);
  const contentsByType = {
    image: await attachments.attachImage('packing'),
    file: await attachments.attachFile('packing'),
    drawing: await attachments.attachDrawing(
      'packing',
      DRAWING,
      PNG_BYTES.toString('base64'),
    ),
  };
  const savedBlocks = Object.entries(contentsByType).map(
    ([type, content], index) => ({
      id: type,
      sortKey: `a${index}`,
      type,
      content,
    }),
  );
  await database.write(transaction =>
    editDocument(transaction, 'packing', {savedBlocks}),
  );
}

async function addLinks({links}) {
  await links.addLink({url: 'https://example.com/guide', title: 'Guide'});
  for (const entry of await links.listLinks({filter: 'example', limit: 2})) {
    await links.toggleStatus(entry);
    await links.setDay(entry, DAY);
  }
}

/** Fills an empty, signed-in app with every type of record and block, and syncs all but a purge. */
export async function buildFixtureLibrary(store) {
  const environment = getEnv(store);
  await store.settings.completeOnboarding('Mara');
  environment.services.pickers.queueImage();
  await store.settings.pickPhoto();
  await addDocuments(store, environment.database);
  await addAttachments(store, environment);
  await addLinks(store);
  await store.calendar.connectAccount('device');
  await store.sync.syncNow();
  await store.library.purgeDocument('purged');
}
