import {purgeDocuments} from '../../src/database/documents';
import {updateLink} from '../../src/database/links';
import {
  addDocument,
  createAttachmentBlock,
  createTestBackup,
  openTestLibrary,
  restoreTestBackup,
} from '../support/archives';
import {dumpLibrary} from '../support/library_dump';
import {
  readDocument,
  readLinks,
  writeAfterTick,
} from '../support/restore_library';

let library;
let ferns;
let backup;

const findDocuments = async title =>
  (await dumpLibrary(library)).document.filter(
    document => document.title === title,
  );
const purgeDocument = id =>
  writeAfterTick(library, transaction => purgeDocuments(transaction, [id]));
const createLinkBlock = () => ({
  type: 'docLink',
  content: {targetId: ferns.id, text: 'Ferns'},
});
const readLinkTarget = async title =>
  (await readDocument(library, (await findDocuments(title))[0].id)).blocks[0]
    .content.targetId;

beforeEach(async () => {
  library = await openTestLibrary();
  ferns = await addDocument(library, {
    title: 'Ferns',
    blocks: ['see example.org', createAttachmentBlock('image', 'a.png')],
  });
  const [link] = await readLinks(library);
  await writeAfterTick(library, transaction =>
    updateLink(transaction, link, {status: 'seen'}),
  );
  const index = await addDocument(library, {
    title: 'Index',
    blocks: [createLinkBlock()],
  });
  backup = await createTestBackup(library);
  await purgeDocument(ferns.id);
  await purgeDocument(index.id);
});

test('a purged document returns with the status of its links', async () => {
  await restoreTestBackup(library, backup);
  expect(await readLinks(library)).toMatchObject([
    {url: 'https://example.org', status: 'seen', documentTitle: 'Ferns'},
  ]);
});

test('a purged document is the target of restored and of existing links', async () => {
  await addDocument(library, {
    title: 'Written since',
    blocks: [createLinkBlock()],
  });
  await restoreTestBackup(library, backup);
  const [{id}] = await findDocuments('Ferns');
  expect([
    await readLinkTarget('Index'),
    await readLinkTarget('Written since'),
  ]).toEqual([id, id]);
});

test('a purged document returns once, however often the backup is restored', async () => {
  await restoreTestBackup(library, backup);
  const expected = await dumpLibrary(library);
  await restoreTestBackup(library, backup);
  expect(await dumpLibrary(library)).toEqual(expected);
});

test('a purged document returns again after a second purge', async () => {
  await restoreTestBackup(library, backup);
  const [firstCopy] = await findDocuments('Ferns');
  await purgeDocument(firstCopy.id);
  await restoreTestBackup(library, backup);
  const [secondCopy] = await findDocuments('Ferns');
  expect([ferns.id, firstCopy.id]).not.toContain(secondCopy.id);
  expect(await readLinkTarget('Index')).toBe(secondCopy.id);
});
