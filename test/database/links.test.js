import {
  editDocument,
  purgeDocuments,
  updateDocuments,
} from '../../src/database/documents';
import {
  addManualLink,
  countLinksToSee,
  listLinks,
  updateLink,
} from '../../src/database/links';
import {openTestDatabase, seedDocuments} from '../support/database';
import {getBlocks} from '../support/stored_blocks';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

const readLinks = options =>
  database.read(reader => listLinks(reader, {limit: 50, ...options}));
const readUrls = async options =>
  (await readLinks(options)).map(link => link.url);

async function seedDocument(...blocks) {
  const [document] = await seedDocuments(database, [{title: 'Trip', blocks}]);
  return document;
}

function replaceText(document, blockIndex, text) {
  return database.write(async transaction => {
    const block = (await getBlocks(transaction, document.id))[blockIndex];
    await editDocument(transaction, document.id, {
      savedBlocks: [{...block, content: {text}}],
    });
  });
}

async function markFirstLinkSeen() {
  const [link] = await readLinks();
  await database.write(transaction =>
    updateLink(transaction, link, {status: 'seen'}),
  );
}

const setDeletedAt = (document, deletedAt) =>
  database.write(transaction =>
    updateDocuments(transaction, [document.id], {deletedAt}),
  );

test('collects a link with its source document', async () => {
  const document = await seedDocument('read example.org later');
  expect(await readLinks()).toMatchObject([
    {
      url: 'https://example.org',
      status: 'toSee',
      documentId: document.id,
      documentTitle: 'Trip',
    },
  ]);
});

test('collects a link from the title', async () => {
  await seedDocuments(database, [{title: 'Notes on example.org'}]);
  expect(await readUrls()).toEqual(['https://example.org']);
});

test('uses the label of a labelled link as its title', async () => {
  await seedDocument('see [the **full** map](https://example.org/map) first');
  expect(await readLinks()).toMatchObject([{title: 'the full map'}]);
});

test('collects a web card with its label', async () => {
  await seedDocument({
    type: 'webCard',
    content: {url: 'https://youtu.be/a', kind: 'video', text: 'Talk'},
  });
  expect(await readLinks()).toMatchObject([
    {url: 'https://youtu.be/a', title: 'Talk'},
  ]);
});

test.each(['code', 'formula'])('skips a %s block', async type => {
  await seedDocument({type, content: {text: 'example.org'}});
  expect(await readUrls()).toEqual([]);
});

test('keeps one link while any occurrence of its URL remains', async () => {
  const document = await seedDocument('example.org', 'again example.org');
  await replaceText(document, 0, '');
  expect(await readUrls()).toEqual(['https://example.org']);
});

test('leaves no partial URL behind', async () => {
  const document = await seedDocument('example.co');
  await replaceText(document, 0, 'example.com');
  expect(await readUrls()).toEqual(['https://example.com']);
});

test('keeps the status when the URL is removed and typed again', async () => {
  const document = await seedDocument('example.org');
  await markFirstLinkSeen();
  await replaceText(document, 0, '');
  await replaceText(document, 0, 'example.org');
  expect(await readLinks()).toMatchObject([{status: 'seen'}]);
});

test('hides the links of a trashed document', async () => {
  await setDeletedAt(await seedDocument('example.org'), 1);
  expect(await readUrls()).toEqual([]);
  expect(await database.read(countLinksToSee)).toBe(0);
});

test('returns links with their status when the document is restored', async () => {
  const document = await seedDocument('example.org');
  await markFirstLinkSeen();
  await setDeletedAt(document, 1);
  await setDeletedAt(document, null);
  expect(await readUrls({status: 'seen'})).toEqual(['https://example.org']);
});

test('deletes the entries of a purged document', async () => {
  const document = await seedDocument('example.org');
  await markFirstLinkSeen();
  await database.write(transaction =>
    purgeDocuments(transaction, [document.id]),
  );
  expect(
    await database.read(reader => reader.getAll('SELECT id FROM linkEntries')),
  ).toEqual([]);
});

test('returns the existing link when a manual URL is added twice', async () => {
  const addLink = () =>
    database.write(transaction =>
      addManualLink(transaction, {url: 'https://example.org'}),
    );
  const first = await addLink();
  expect(await addLink()).toMatchObject({
    link: {id: first.link.id},
    isNew: false,
  });
});

test('filters by title regardless of case and accents', async () => {
  await seedDocument('[Café map](https://example.org/a)', 'example.net');
  expect(await readUrls({filter: 'CAFE'})).toEqual(['https://example.org/a']);
});

test('treats a percent sign in the filter as text', async () => {
  await seedDocument('example.org');
  expect(await readUrls({filter: '%'})).toEqual([]);
});
