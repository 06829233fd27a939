import {screen} from '@testing-library/react-native';
import {
  chooseRowAction,
  matchRow,
  queryRow,
  renderLibrary,
} from '../support/library_app';
import {openTab, pressButton, renderApp, typeText} from '../support/render_app';

async function restoreFromTrash(title) {
  await pressButton(matchRow('Trash'));
  await pressButton(`Restore ${title}`);
}

test('acceptance 1: a fresh install without examples has an empty Home and an empty Library', async () => {
  await renderApp({isOnboarded: false});
  await typeText('Name', 'Mara');
  await pressButton('Start writing');
  expect(
    screen.getByText('No documents yet – create your first.'),
  ).toBeOnTheScreen();

  await openTab('Library');
  expect(screen.getByText('Your library is empty.')).toBeOnTheScreen();
});

test('acceptance 6: a deleted document appears in Trash and is restored to its folder', async () => {
  await renderLibrary({
    folders: {Trips: null},
    documents: [{title: 'Lisbon', folderId: 'Trips'}],
  });
  await chooseRowAction('Lisbon', 'Delete');
  expect(queryRow('Lisbon')).toBeNull();

  await restoreFromTrash('Lisbon');
  expect(screen.getByText('Restored to Trips')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton(matchRow('Trips'));
  expect(queryRow('Lisbon')).toBeOnTheScreen();
});

test('a document restored after its folder was deleted is in the parent, and can be moved and deleted', async () => {
  await renderLibrary({
    folders: {School: null, Botany: 'School'},
    documents: [{title: 'Ferns', folderId: 'Botany'}],
  });
  await pressButton('Subfolders of School');
  await chooseRowAction('Botany', 'Delete folder');
  await restoreFromTrash('Ferns');
  expect(screen.getByText('Restored to School')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton(matchRow('School'));
  await chooseRowAction('Ferns', 'Move');
  await pressButton('No folder');
  expect(
    screen.getByText('No documents in this folder yet.'),
  ).toBeOnTheScreen();

  await pressButton('Back');
  await chooseRowAction('Ferns', 'Delete');
  expect(queryRow('Ferns')).toBeNull();
});
