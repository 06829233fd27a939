import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getRecord} from '../../../src/database/records';
import {getAttachmentPath} from '../../../src/utils/attachment_paths';
import {
  focusInput,
  getInputTexts,
  getSavedLines,
  openEditor,
  pressMenuItem,
} from '../../support/editor_screen';
import {
  advanceTime,
  navigateTo,
  pressButton,
  pressControl,
} from '../../support/render_app';
import {getBlocks} from '../../support/stored_blocks';

const readBlocks = (app, documentId = app.documentId) =>
  app.database.read(reader => getBlocks(reader, documentId));

async function selectRange(firstText, lastText) {
  focusInput(firstText);
  await pressMenuItem('Block actions', 'Select');
  await pressControl('checkbox', `Select ${lastText}`);
}

test.each([
  [['Move up'], ['b', 'a', 'c']],
  [['Move down'], ['a', 'c', 'b']],
  [['Duplicate'], ['a', 'b', 'b', 'c']],
  [['Delete'], ['a', 'c']],
  [['Join with previous'], ['ab', 'c']],
  [
    ['Turn into', 'Heading 2'],
    ['a', 'heading level=2: b', 'c'],
  ],
])(
  'the block menu item %j edits the focused block and keeps its input',
  async (itemNames, expected) => {
    const app = await openEditor(['a', 'b', 'c']);
    const input = focusInput('b');
    await pressMenuItem('Block actions', ...itemNames);

    expect(await getSavedLines(app)).toEqual(expected);
    expect(input).toBeOnTheScreen();
  },
);

test('dragging the handle moves the block', async () => {
  const app = await openEditor(['a', 'b', 'c']);
  focusInput('a');
  await advanceTime();
  act(() =>
    fireGestureHandler(getByGestureTestId('blockDrag'), [
      {translationY: 0},
      {translationY: 20},
      {translationY: 50},
    ]),
  );

  expect(await getSavedLines(app)).toEqual(['b', 'a', 'c']);
  expect(app.services.haptics.impactCount).toBe(1);
});

test('tapping the handle selects the block', async () => {
  await openEditor(['a', 'b']);
  focusInput('a');
  await advanceTime();
  act(() => fireGestureHandler(getByGestureTestId('blockTap')));
  await advanceTime();

  expect(screen.getByRole('checkbox', {name: 'Select a'})).toBeChecked();
});

test('a selected range moves together', async () => {
  const app = await openEditor(['a', 'b', 'c']);
  await selectRange('a', 'b');
  await pressButton('Move down');

  expect(await getSavedLines(app)).toEqual(['c', 'a', 'b']);
  expect(screen.getByText('2 blocks selected')).toBeOnTheScreen();
});

test('cutting every block copies Markdown and leaves a line to write in', async () => {
  const app = await openEditor(['heading level=1: Plan', 'dash: oats']);
  await selectRange('Plan', 'oats');
  await pressButton('Cut');

  expect(await app.services.clipboard.getText()).toBe('# Plan\n\n- oats\n');
  expect(getInputTexts()).toEqual(['']);
});

test('a failed copy cuts nothing', async () => {
  const app = await openEditor(['a', 'b']);
  jest
    .spyOn(app.services.clipboard, 'setText')
    .mockRejectedValue(new Error('clipboard is unavailable'));
  await selectRange('a', 'b');
  await pressButton('Cut');

  expect(await getSavedLines(app)).toEqual(['a', 'b']);
});

test('an image pasted into another document gets its own attachment', async () => {
  const app = await openEditor(['photo'], {otherDocuments: [{title: 'Album'}]});
  const albumId = app.documents[1].id;
  app.services.pickers.queueImage({content: 'pixels'});
  focusInput('photo');
  await pressButton('Image');
  await selectRange('photo', 'Image');
  await pressButton('Copy');
  await navigateTo('Editor', {documentId: albumId});
  fireEvent.changeText(focusInput(''), await app.services.clipboard.getText());
  await advanceTime();

  const [, image] = await readBlocks(app, albumId);
  const attachment = await app.database.read(reader =>
    getRecord(reader, 'attachment', image.content.attachmentId),
  );
  const {files} = app.services;
  expect(attachment.documentId).toBe(albumId);
  expect(await files.readText(getAttachmentPath(files, attachment))).toBe(
    'pixels',
  );
});

test('a long press selects an embed, and text can be added below it', async () => {
  const app = await openEditor(['formula: x', 'formula: y']);
  fireEvent(screen.getAllByTestId('typeset-formula')[0], 'longPress');
  await pressMenuItem('Block actions', 'Add text below');

  expect(await getSavedLines(app)).toEqual(['formula: x', '', 'formula: y']);
});

test('Uncheck all resets a list', async () => {
  const app = await openEditor([
    'checklist checked: a',
    'checklist checked: b',
  ]);
  await pressMenuItem('More', 'Uncheck all');

  expect(await getSavedLines(app)).toEqual(['checklist: a', 'checklist: b']);
});

test('Copy text copies the title and the visible blocks', async () => {
  const app = await openEditor([
    'title: Shop',
    'checklist: a',
    'checklist checked cleared: b',
  ]);
  await pressMenuItem('More', 'Copy text');

  expect(await app.services.clipboard.getText()).toBe('Shop\n\n- [ ] a');
});

test('a task gets a due day', async () => {
  const app = await openEditor(['task: Book the ferry']);
  jest.setSystemTime(new Date(2027, 4, 10));
  focusInput('Book the ferry');
  await pressButton(/Add day/);
  await pressButton(/May 12/);
  await advanceTime();

  expect((await readBlocks(app))[0].content.dueDay).toBe('2027-05-12');
});
