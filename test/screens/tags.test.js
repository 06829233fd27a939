import {screen} from '@testing-library/react-native';
import {
  chooseRowAction,
  readDocument,
  renderLibrary,
} from '../support/library_app';
import {
  navigateTo,
  pressButton,
  pressControl,
  typeText,
} from '../support/render_app';

const DOCUMENTS = [
  {id: 'lisbon', title: 'Lisbon', tags: ['travel', 'Café']},
  {id: 'porto', title: 'Porto'},
];

async function typeTag(text) {
  const app = await renderLibrary({documents: DOCUMENTS});
  await chooseRowAction('Porto', 'Tags');
  await typeText('Add a tag', text);
  return app;
}

async function chooseTagAction(actionTitle) {
  const app = await renderLibrary({documents: DOCUMENTS});
  await pressButton('All tags');
  await pressButton('Actions for travel');
  await pressControl('menuitem', actionTitle);
  return app;
}

test('adds several typed tags', async () => {
  const app = await typeTag('#wine, river');
  await pressButton('Add');
  expect(await readDocument(app, 'porto')).toMatchObject({
    tags: ['wine', 'river'],
  });
});

test('suggests the tags that match the typed text, ignoring accents', async () => {
  await typeTag('cafe');
  expect(screen.getByRole('button', {name: 'Add tag Café'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add tag travel'})).toBeNull();
});

test('adds the typed tag when the sheet is closed', async () => {
  const app = await typeTag('wine');
  await pressButton('Close');
  expect(await readDocument(app, 'porto')).toMatchObject({tags: ['wine']});
});

test('removes a tag through its chip in the editor', async () => {
  const app = await renderLibrary({documents: DOCUMENTS});
  await navigateTo('Editor', {documentId: 'lisbon'});
  await pressButton('Tag: travel');
  await pressButton('Remove tag travel');
  expect(await readDocument(app, 'lisbon')).toMatchObject({tags: ['Café']});
});

test('renames a tag everywhere', async () => {
  const app = await chooseTagAction('Rename tag');
  await typeText('Tag name', 'trips');
  await pressButton('Save');
  expect(await readDocument(app, 'lisbon')).toMatchObject({
    tags: ['trips', 'Café'],
  });
});

test('deletes a tag everywhere, with Undo', async () => {
  const app = await chooseTagAction('Delete tag');
  expect(await readDocument(app, 'lisbon')).toMatchObject({tags: ['Café']});
  await pressButton('Undo');
  expect((await readDocument(app, 'lisbon')).tags).toContain('travel');
});
