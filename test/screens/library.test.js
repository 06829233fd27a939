import {act, fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {
  chooseRowAction,
  getRowOrder,
  pressLastText,
  queryRow,
  readDocument,
  renderLibrary,
} from '../support/library_app';
import {buildNotes} from '../support/library_store';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
} from '../support/render_app';

const DOCUMENTS = [
  {id: 'ten', title: 'Week 10', updatedAt: 3, tags: ['study']},
  {id: 'two', title: 'Week 2', updatedAt: 2},
  {id: 'summer', title: 'Été', updatedAt: 1},
];
const TITLES = DOCUMENTS.map(({title}) => title);

async function chooseSort(option) {
  await pressButton(/^Sort by/);
  await pressControl('menuitem', option);
}

async function selectRows(...titles) {
  await pressButton('Select');
  for (const title of titles) {
    await pressControl('checkbox', new RegExp(`^${title},`));
  }
}

test('offers Import when empty', async () => {
  await renderLibrary();
  await pressButton('Import notes');
  expect(navigationRef.getCurrentRoute().name).toBe('Import');
});

test('shows the title, preview, date and tags of a document', async () => {
  await renderLibrary({
    documents: [
      {title: 'Lisbon', blocks: ['Take **tram 28**'], tags: ['travel']},
    ],
  });
  expect(
    screen.getByRole('button', {name: 'Lisbon, Take tram 28, Today · #travel'}),
  ).toBeOnTheScreen();
});

test('sorts by title from A', async () => {
  await renderLibrary({documents: DOCUMENTS});
  await chooseSort('Title');
  expect(getRowOrder(TITLES)).toEqual(['Été', 'Week 2', 'Week 10']);
});

test('remembers the sort direction after a relaunch', async () => {
  const app = await renderLibrary({documents: DOCUMENTS});
  await chooseSort('Oldest first');
  await app.relaunch();
  await openTab('Library');
  expect(getRowOrder(TITLES)).toEqual(TITLES.toReversed());
});

test('filters by tag', async () => {
  await renderLibrary({documents: DOCUMENTS});
  await pressButton('#study');
  expect(getRowOrder(TITLES)).toEqual(['Week 10']);
});

test('ends the filter when its last document is deleted', async () => {
  await renderLibrary({documents: DOCUMENTS});
  await pressButton('#study');
  await chooseRowAction('Week 10', 'Delete');
  expect(getRowOrder(TITLES)).toEqual(['Week 2', 'Été']);
});

test('undoes a delete from the swipe button', async () => {
  await renderLibrary({documents: DOCUMENTS});
  fireEvent.press(
    screen.getByLabelText('Delete Week 2', {includeHiddenElements: true}),
  );
  await advanceTime();
  expect(queryRow('Week 2')).toBeNull();
  await pressButton('Undo');
  expect(queryRow('Week 2')).toBeVisible();
});

test('offers the menu actions to screen readers', async () => {
  const app = await renderLibrary({documents: DOCUMENTS});
  fireEvent(queryRow('Week 2'), 'accessibilityAction', {
    nativeEvent: {actionName: 'favorite'},
  });
  await advanceTime();
  expect(await readDocument(app, 'two')).toMatchObject({isFavorite: true});
});

test('keeps the row and says so when a delete fails', async () => {
  const app = await renderLibrary({documents: DOCUMENTS});
  jest
    .spyOn(app.database, 'write')
    .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await chooseRowAction('Week 2', 'Delete');
  expect(
    screen.getByText('That didn’t finish. Please try again.'),
  ).toBeOnTheScreen();
  expect(queryRow('Week 2')).toBeVisible();
});

test('duplicates a document', async () => {
  await renderLibrary({documents: DOCUMENTS});
  await chooseRowAction('Été', 'Duplicate');
  expect(screen.getByText('Été (copy)')).toBeOnTheScreen();
});

test('opens the Paywall instead of duplicating at the free limit', async () => {
  await renderLibrary({documents: buildNotes(5)});
  await chooseRowAction('Note 1', 'Duplicate');
  expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
});

test('moves the selected documents', async () => {
  const app = await renderLibrary({
    documents: DOCUMENTS,
    folders: {School: null},
  });
  await selectRows('Week 2', 'Week 10');
  await pressButton('Move');
  await pressLastText('School');
  expect(
    await act(() => app.store.library.listDocumentIds({folderId: 'School'})),
  ).toEqual(['ten', 'two']);
});

test('tags the selected documents', async () => {
  const app = await renderLibrary({documents: DOCUMENTS});
  await selectRows('Week 2', 'Week 10');
  await pressLastText('Tags');
  await pressButton('Add tag study');
  expect(await readDocument(app, 'two')).toMatchObject({tags: ['study']});
});

test('selects and deletes documents beyond the loaded page', async () => {
  await renderLibrary({documents: buildNotes(120)});
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Delete');
  expect(screen.getByText('120 documents moved to Trash')).toBeOnTheScreen();
});
