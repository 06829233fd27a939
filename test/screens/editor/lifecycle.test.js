import {act, fireEvent, screen} from '@testing-library/react-native';
import {getDocument, purgeDocuments} from '../../../src/database/documents';
import {navigationRef} from '../../../src/components/layout/navigation_ref';
import {i18n} from '../../../src/i18n/i18n';
import {FakeBlockInput} from '../../fakes/block_input';
import {
  focusInput,
  getInputs,
  getInputTexts,
  getSavedLines,
  openEditor,
  pressMenuItem,
  typeAtEnd,
} from '../../support/editor_screen';
import {getStoredLines} from '../../support/editor_session';
import {
  advanceTime,
  navigateTo,
  pressButton,
  renderApp,
  setAppState,
} from '../../support/render_app';
import {getBlocks} from '../../support/stored_blocks';

const createLines = count =>
  Array.from({length: count}, (_, index) => `Paragraph ${index}`);

const readDocument = app =>
  app.database.read(reader => getDocument(reader, app.documentId));

const failWrites = app =>
  jest
    .spyOn(app.database, 'write')
    .mockRejectedValue(new Error('database or disk is full'));

test('a check is stored when the app goes to the background at once', async () => {
  const app = await openEditor(['checklist: oats']);
  fireEvent.press(screen.getByRole('checkbox', {name: 'oats'}));
  await setAppState('background');

  expect(await getStoredLines(app)).toEqual(['checklist checked: oats']);
});

test('an edit is stored at once on blur', async () => {
  const app = await openEditor(['a']);
  const input = focusInput('a');
  typeAtEnd(input, 'b');
  fireEvent(input, 'blur');
  await advanceTime(0);

  expect(await getStoredLines(app)).toEqual(['ab']);
});

test('a failed write keeps the text, says so, and is retried', async () => {
  const app = await openEditor(['a']);
  const write = failWrites(app);
  typeAtEnd(focusInput('a'), 'b');
  await advanceTime();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(getInputTexts()).toEqual(['ab']);

  write.mockRestore();
  await advanceTime(3000);
  expect(screen.queryByText('Not saved yet')).toBeNull();
  expect(await getStoredLines(app)).toEqual(['ab']);
});

test('unsaved text is still there after leaving and reopening the document', async () => {
  const app = await openEditor(['a']);
  const write = failWrites(app);
  typeAtEnd(focusInput('a'), 'b');
  await pressButton('Back');
  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  await navigateTo('Editor', {documentId: app.documentId});

  expect(getInputTexts()).toEqual(['ab']);
  write.mockRestore();
});

test('repeated taps on Read and Present open one route while a save is pending', async () => {
  await openEditor(['one']);
  typeAtEnd(focusInput('one'), '!');
  ['Read', 'Read', 'Present']
    .map(name => screen.getByRole('button', {name}))
    .forEach(button => fireEvent.press(button));
  await advanceTime();

  expect(navigationRef.getRootState().routes.map(({name}) => name)).toEqual([
    'Tabs',
    'Editor',
    'Reader',
  ]);
});

test('opening sets openedAt and leaves updatedAt', async () => {
  const app = await openEditor(['a']);
  await pressButton('Back');

  expect(await readDocument(app)).toMatchObject({
    openedAt: expect.any(Number),
    updatedAt: app.documents[0].updatedAt,
  });
});

test('a new document that stays untouched is discarded', async () => {
  const app = await renderApp();
  await pressButton('New document');
  await pressButton('Back');

  expect(await app.store.documents.listRecent()).toEqual([]);
});

test('Delete moves the document to Trash and goes back', async () => {
  const app = await openEditor(['a']);
  await pressMenuItem('More', 'Delete');

  expect((await readDocument(app)).deletedAt).toEqual(expect.any(Number));
  expect(screen.getByRole('button', {name: 'New document'})).toBeOnTheScreen();
});

test('the star follows the stored favorite', async () => {
  await openEditor(['a']);
  await pressButton('Add to favorites');

  expect(
    screen.getByRole('button', {name: 'Remove from favorites'}),
  ).toBeOnTheScreen();
});

test('a document that is purged while open says so', async () => {
  const app = await openEditor(['a']);
  await act(() =>
    app.database.write(transaction =>
      purgeDocuments(transaction, [app.documentId]),
    ),
  );
  await advanceTime();

  expect(screen.getByText('This document is gone.')).toBeOnTheScreen();
});

test('a box checked in Reader is checked in the Editor', async () => {
  await openEditor(['checklist: oats']);
  await pressButton('Read');
  fireEvent.press(screen.getByRole('checkbox', {name: 'oats'}));
  await pressButton('Back');

  expect(screen.getByRole('checkbox', {name: 'oats'})).toBeChecked();
});

test('a conflict copy is resolved in the Editor', async () => {
  const original = {
    id: 'original',
    type: 'paragraph',
    content: {text: 'stove'},
  };
  const copy = {
    type: 'paragraph',
    content: {text: 'map', conflictOf: 'original'},
  };
  const {documents} = await renderApp({
    documents: [{blocks: [original, copy]}],
  });
  await navigateTo('Editor', {documentId: documents[0].id});
  await pressButton(i18n.t('sync.conflict.keepCopy'));

  expect(getInputTexts()).toEqual(['map']);
});

test('a long document opens at the requested block, with few rows mounted', async () => {
  const app = await renderApp({documents: [{blocks: createLines(2000)}]});
  const documentId = app.documents[0].id;
  const blocks = await app.database.read(reader =>
    getBlocks(reader, documentId),
  );
  await navigateTo('Editor', {documentId, blockId: blocks[1500].id});
  await advanceTime();

  expect(getInputTexts()).toContain('Paragraph 1500');
  expect(getInputs().length).toBeLessThan(120);
});

test.each([20, 2000])(
  'a keystroke renders one row and writes one block among %d',
  async blockCount => {
    const BlockInput = jest.fn(FakeBlockInput);
    const app = await openEditor(createLines(blockCount), {
      services: {components: {BlockInput}},
    });
    const input = focusInput('Paragraph 3');
    await advanceTime();
    BlockInput.mockClear();

    typeAtEnd(input, '!');
    await getSavedLines(app);

    const blocks = await app.database.read(reader =>
      getBlocks(reader, app.documentId),
    );
    const written = blocks.filter(
      block => block.updatedAt !== app.documents[0].updatedAt,
    );
    expect(BlockInput.mock.calls.map(([props]) => props.text)).toEqual([
      'Paragraph 3!',
    ]);
    expect(written.map(block => block.content.text)).toEqual(['Paragraph 3!']);
  },
);
