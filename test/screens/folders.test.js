import {act, screen} from '@testing-library/react-native';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {
  chooseRowAction,
  matchRow,
  pressLastText,
  queryRow,
  readDocument,
  renderLibrary,
} from '../support/library_app';
import {advanceTime, pressButton, typeText} from '../support/render_app';

const FOLDERS = {School: null, Botany: 'School', Trips: null};

async function submitFolderName(name, buttonName) {
  await typeText('Folder name', name);
  await pressButton(buttonName);
}

test('creates a subfolder and shows it under its parent', async () => {
  await renderLibrary({folders: FOLDERS});
  await chooseRowAction('Trips', 'New subfolder');
  await submitFolderName('Lisbon', 'Create');
  expect(queryRow('Lisbon')).toBeOnTheScreen();
});

test('keeps an overlong name in the form and names the limit', async () => {
  await renderLibrary();
  await pressButton('New folder');
  await submitFolderName('a'.repeat(81), 'Create');
  expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(81))).toBeOnTheScreen();
});

test('asks before discarding a typed name', async () => {
  const {services} = await renderLibrary();
  await pressButton('New folder');
  await typeText('Folder name', 'Ideas');
  services.dialogs.queueAnswer(false);
  await pressButton('Close');
  expect(screen.getByDisplayValue('Ideas')).toBeOnTheScreen();
});

test('renames a folder', async () => {
  await renderLibrary({folders: FOLDERS});
  await chooseRowAction('Trips', 'Rename folder');
  await submitFolderName('Journeys', 'Save');
  expect(queryRow('Journeys')).toBeOnTheScreen();
});

test('offers no folder of its own subtree as a destination', async () => {
  await renderLibrary({folders: FOLDERS});
  await chooseRowAction('School', 'Move folder');
  expect(screen.getByRole('button', {name: 'Top level'})).toBeOnTheScreen();
  expect(queryRow('Botany')).toBeNull();
});

test('states both counts before deleting a folder, and keeps it on cancel', async () => {
  const {services} = await renderLibrary({
    folders: FOLDERS,
    documents: [{folderId: 'School'}, {folderId: 'School'}],
  });
  services.dialogs.queueAnswer(false);
  await chooseRowAction('School', 'Delete folder');
  expect(services.dialogs.confirmations[0].message).toBe(
    '2 documents move to Trash.\n1 subfolder moves up one level.',
  );
  expect(queryRow('School')).toBeOnTheScreen();
});

test('puts a new document in the open folder', async () => {
  const app = await renderLibrary({
    folders: FOLDERS,
    documents: [{folderId: 'Trips'}],
  });
  await pressButton(matchRow('Trips'));
  await pressButton('New document');
  const {documentId} = navigationRef.getCurrentRoute().params;
  expect(await readDocument(app, documentId)).toMatchObject({
    folderId: 'Trips',
  });
});

test('moves a document to a folder created on the way', async () => {
  await renderLibrary({documents: [{title: 'Ferns'}]});
  await chooseRowAction('Ferns', 'Move');
  await pressLastText('New folder');
  await submitFolderName('Plants', 'Create');
  expect(
    screen.getByRole('button', {name: 'Plants, 1 document'}),
  ).toBeOnTheScreen();
});

test('says so when the open folder is deleted elsewhere', async () => {
  const {store} = await renderLibrary({folders: FOLDERS});
  await pressButton('Trips');
  await act(() => store.library.deleteFolder('Trips'));
  await advanceTime();
  expect(screen.getByText('This folder no longer exists.')).toBeOnTheScreen();
});
