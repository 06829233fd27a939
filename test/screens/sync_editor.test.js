import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, navigateTo, pressButton} from '../support/render_app';
import {DOCUMENT_ID} from '../sync/support/devices';
import {renderSyncedApp, waitForSync} from '../sync/support/synced_app';

const getInputs = () => screen.getAllByLabelText('Text');
const getTexts = () => getInputs().map(input => input.props.value);

async function openEditor() {
  const app = await renderSyncedApp();
  await navigateTo('Editor', {documentId: DOCUMENT_ID});
  app.receiveChanges = async () => {
    await app.tablet.sync();
    await act(app.store.sync.syncNow);
    await advanceTime();
  };
  return app;
}

async function openConflict() {
  const app = await openEditor();
  fireEvent.changeText(getInputs()[0], 'Pack tent, stove');
  await app.tablet.editBlock(0, {text: 'Pack tent, map'});
  await app.receiveChanges();
  return app;
}

test('an edit to another block arrives in place, and the next save keeps it', async () => {
  const {tablet, receiveChanges} = await openEditor();
  const [input] = getInputs();
  await tablet.editBlock(1, {text: 'Book train'});
  await receiveChanges();
  expect(getInputs()[0]).toBe(input);

  fireEvent.changeText(input, 'Pack stove');
  await waitForSync();
  await tablet.sync();
  expect(getTexts()).toEqual(['Pack stove', 'Book train']);
  expect(await tablet.getTexts()).toEqual(['Pack stove', 'Book train']);
});

test('the block being typed in keeps its text against a later clock', async () => {
  const {tablet, receiveChanges} = await openEditor();
  const [input] = getInputs();
  fireEvent(input, 'focus');
  fireEvent.changeText(input, 'Pack tent, stove');
  tablet.setClock(Date.now() + 3600000);
  await tablet.editBlock(0, {text: 'Pack tent, map'});
  await receiveChanges();
  expect(input.props.value).toBe('Pack tent, stove');
  expect(getTexts()).toEqual([
    'Pack tent, stove',
    'Pack tent, map',
    'Book ferry',
  ]);
});

test.each([
  ['Keep this', ['Pack tent, map']],
  ['Keep the other', ['Pack tent, stove']],
  ['Keep both', ['Pack tent, stove', 'Pack tent, map']],
])('"%s" resolves a conflict in one tap', async (label, expectedTexts) => {
  await openConflict();
  expect(screen.getByText('(conflict copy)')).toBeOnTheScreen();
  await pressButton(label);
  expect(getTexts()).toEqual([...expectedTexts, 'Book ferry']);
  expect(screen.queryByText('(conflict copy)')).toBeNull();
});

test('Undo brings a resolved conflict back', async () => {
  await openConflict();
  await pressButton('Keep this');
  fireEvent.press(screen.getAllByRole('button', {name: 'Undo'}).at(-1));
  await advanceTime();
  expect(getTexts()).toEqual([
    'Pack tent, stove',
    'Pack tent, map',
    'Book ferry',
  ]);
});

test('a purge from another device spares a document that is being typed in', async () => {
  const {tablet, receiveChanges} = await openEditor();
  await tablet.purge();
  fireEvent.changeText(getInputs()[0], 'Pack stove');
  await receiveChanges();
  await tablet.sync();
  expect(getTexts()).toEqual(['Pack stove', 'Book ferry']);
  expect(await tablet.getTexts()).toEqual(['Pack stove', 'Book ferry']);
});
