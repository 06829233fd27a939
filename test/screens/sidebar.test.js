import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {seedFolders} from '../support/library_records';
import {buildNotes} from '../support/library_store';
import {
  advanceTime,
  navigateTo,
  renderApp,
  setWindowWidth,
} from '../support/render_app';

const DOCUMENTS = [
  {id: 'lisbon', title: 'Lisbon', folderId: 'Trips'},
  {id: 'groceries', title: 'Groceries'},
];

async function renderSidebar(documents = DOCUMENTS) {
  const app = await renderApp({width: 1180, documents});
  await act(() =>
    seedFolders(app.database, {Personal: null, Trips: 'Personal'}),
  );
  await advanceTime();
  return app;
}

const queryItem = name =>
  within(screen.getByTestId('sidebar')).queryByRole('button', {name});

async function pressItem(name) {
  fireEvent.press(queryItem(name));
  await advanceTime();
}

test('is absent below 768 points', async () => {
  await renderApp({width: 767});
  expect(screen.queryByTestId('sidebar')).toBeNull();
});

test('lists the documents of a folder once it is expanded', async () => {
  await renderSidebar();
  await pressItem('Personal');
  expect(queryItem('Lisbon')).toBeNull();
  await pressItem('Trips');
  expect(queryItem('Lisbon')).toBeOnTheScreen();
});

test('reveals and marks a document that was opened elsewhere', async () => {
  await renderSidebar();
  await navigateTo('Editor', {documentId: 'lisbon'});
  expect(queryItem('Lisbon')).toBeSelected();
});

test('replaces the open document instead of stacking another', async () => {
  await renderSidebar();
  await navigateTo('Editor', {documentId: 'lisbon'});
  await pressItem('Groceries');
  expect(navigationRef.getRootState().routes).toMatchObject([
    {name: 'Tabs'},
    {name: 'Editor', params: {documentId: 'groceries'}},
  ]);
});

test('keeps the open document and its unsaved text when the window narrows', async () => {
  await renderSidebar();
  await navigateTo('Editor', {documentId: 'groceries'});
  const input = screen.getByLabelText('Title');
  fireEvent.changeText(input, 'Groceries for Friday');
  setWindowWidth(390);
  expect(screen.queryByTestId('sidebar')).toBeNull();
  expect(screen.getByLabelText('Title')).toBe(input);
  await advanceTime();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'Groceries for Friday',
  );
});

test('lists a document whose folder is missing at the root', async () => {
  await renderSidebar([{title: 'Synced early', folderId: 'missing'}]);
  expect(queryItem('Synced early')).toBeOnTheScreen();
});

test('reads at most 100 rows of a large folder', async () => {
  const {database} = await renderSidebar(
    buildNotes(1000, {folderId: 'Personal'}),
  );
  const read = jest.spyOn(database, 'read');
  await pressItem('Personal');
  const results = await Promise.all(
    read.mock.results.map(result => result.value),
  );
  expect(queryItem('Note 1')).toBeOnTheScreen();
  expect(results.flat().length).toBeLessThanOrEqual(100);
});

test('updates the count of a folder after a move', async () => {
  const {store} = await renderSidebar();
  await act(() => store.library.moveDocuments(['groceries'], 'Personal'));
  await advanceTime();
  expect(queryItem('Personal')).toHaveAccessibilityValue({text: '2'});
});

test('is hidden from screen readers behind a full-screen route', async () => {
  await renderSidebar();
  await navigateTo('Drawing', {documentId: 'lisbon', strokes: []});
  expect(screen.queryByTestId('sidebar')).toBeNull();
});
