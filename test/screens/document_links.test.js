import {act, screen} from '@testing-library/react-native';
import {editDocument} from '../../src/database/documents';
import {
  addBlock,
  DOCUMENT_ID,
  getStoredBlocks,
  openNotes,
} from '../support/block_app';
import {
  advanceTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/render_app';

const FERNS = {id: 'ferns', title: 'Ferns', blocks: ['Fronds unroll']};
const createLink = (targetId, text) => ({
  type: 'docLink',
  content: {targetId, text},
});
const openLinkToFerns = (routeName, target) =>
  openNotes(
    routeName,
    {blocks: [createLink('ferns', 'Ferns')]},
    target ? [target] : [],
  );

test('a link in Reader opens its target in Reader, and Back returns', async () => {
  await openLinkToFerns('Reader', FERNS);
  await pressControl('link', 'Ferns');
  expect(screen.getByRole('heading', {name: 'Ferns'})).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('heading', {name: 'Notes'})).toBeOnTheScreen();
});

test('a link in the Editor opens its target in the Editor', async () => {
  await openLinkToFerns('Editor', FERNS);
  await pressControl('link', 'Ferns');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ferns');
});

test('a link follows the renaming of its target', async () => {
  const {database} = await openLinkToFerns('Reader', FERNS);
  await act(() =>
    database.write(transaction =>
      editDocument(transaction, 'ferns', {title: 'Tree ferns'}),
    ),
  );
  await advanceTime();
  expect(screen.getByRole('link', {name: 'Tree ferns'})).toBeOnTheScreen();
});

test('a link to a trashed document relinks after Restore', async () => {
  await openLinkToFerns('Editor', {...FERNS, deletedAt: Date.now()});
  await pressControl('link', 'Document in trash');
  await pressButton('Restore');
  await pressButton('Back');
  expect(screen.getByRole('link', {name: 'Ferns'})).toBeOnTheScreen();
});

test('a link to a purged document shows its last title as deleted', async () => {
  await openLinkToFerns('Reader', null);
  await pressControl('link', 'Ferns (deleted)');
  expect(
    screen.getByText('That document was deleted forever.'),
  ).toBeOnTheScreen();
});

test('a purged document keeps the title that it had last, not the one that it was linked under', async () => {
  const {store} = await openLinkToFerns('Reader', {
    ...FERNS,
    title: 'Tree ferns',
    deletedAt: Date.now(),
  });
  await act(() => store.library.purgeDocument('ferns'));
  await advanceTime();
  expect(
    screen.getByRole('link', {name: 'Tree ferns (deleted)'}),
  ).toBeOnTheScreen();
});

test('"Linked from" lists each visible source once', async () => {
  const blocks = [
    createLink(DOCUMENT_ID, 'Notes'),
    createLink(DOCUMENT_ID, 'Notes'),
  ];
  await openNotes('Reader', {blocks: ['Text']}, [
    {title: 'Plans', blocks},
    {title: 'Old plans', blocks, deletedAt: Date.now()},
  ]);
  expect(screen.getByText('Linked from')).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toEqual([
    screen.getByRole('link', {name: 'Plans'}),
  ]);
});

test('the picker leaves out the open document and Trash', async () => {
  await openNotes('Editor', {}, [{...FERNS, deletedAt: Date.now()}]);
  await addBlock('Document link');
  expect(
    screen.getByText('There are no other documents yet.'),
  ).toBeOnTheScreen();
});

test('the picker filters by title, ignoring case, accents and word order', async () => {
  await openNotes('Editor', {}, [FERNS, {title: 'Café week 12'}]);
  await addBlock('Document link');
  await typeText('Find by title', '12 CAFE');
  expect(screen.getByRole('button', {name: 'Café week 12'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Ferns'})).toBeNull();
});

test('a web card refuses an address that is not http(s)', async () => {
  const app = await openNotes('Editor');
  await addBlock('Web card');
  await typeText('URL', 'file:///notes.txt');
  await pressButton('Add');
  expect(screen.getByText(/That isn’t a web address/)).toBeOnTheScreen();
  expect(await getStoredBlocks(app)).toEqual([]);
});
