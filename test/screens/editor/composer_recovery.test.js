import {screen} from '@testing-library/react-native';
import {
  addBlock,
  DOCUMENT_ID,
  dragFinger,
  getStoredBlocks,
  layOutCanvas,
  mockPngExport,
  openNotes,
  saveDrawing,
} from '../../support/block_app';
import {
  navigateTo,
  pressButton,
  renderApp,
  typeText,
} from '../../support/render_app';

const createFormula = text => ({type: 'formula', content: {text}});

async function relaunchIntoEditor(app) {
  const relaunched = await app.relaunch();
  await navigateTo('Editor', {documentId: DOCUMENT_ID});
  return relaunched;
}

test('an unfinished drawing resumes after a relaunch, and is inserted at its position', async () => {
  mockPngExport();
  const app = await openNotes('Editor', {blocks: ['above']});
  await addBlock('Drawing');
  await layOutCanvas();
  await dragFinger([10, 10], [90, 40]);

  const relaunched = await relaunchIntoEditor(app);
  await layOutCanvas();
  await saveDrawing();

  expect(await getStoredBlocks(relaunched)).toMatchObject([
    {content: {text: 'above'}},
    {type: 'drawing', content: {strokes: [{color: '#1D2530'}]}},
  ]);
});

test('an unfinished edit of a formula resumes, and replaces its block', async () => {
  const app = await openNotes('Editor', {blocks: [createFormula('x')]});
  await pressButton('Formula: x');
  await typeText('LaTeX', 'x^2');

  const relaunched = await relaunchIntoEditor(app);
  await pressButton('Done');

  expect(await getStoredBlocks(relaunched)).toEqual([createFormula('x^2')]);
});

test('a new document with only an unfinished formula survives a relaunch', async () => {
  const app = await renderApp();
  await pressButton('New document');
  await addBlock('Formula');
  await typeText('LaTeX', 'x^2');

  await app.relaunch();
  await pressButton(/Untitled/);

  expect(await screen.findByLabelText('LaTeX')).toHaveDisplayValue('x^2');
});

test.each(['Done', 'Cancel'])('%s leaves no draft', async buttonName => {
  const {store} = await openNotes('Editor');
  await addBlock('Formula');
  await typeText('LaTeX', 'x^2');
  await pressButton(buttonName);

  expect(await store.blocks.getComposerDraft(DOCUMENT_ID)).toBeNull();
});
