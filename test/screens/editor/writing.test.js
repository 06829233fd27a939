import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {BlockInput} from '../../../src/platform/block_input';
import {
  focusInput,
  getInputs,
  getInputTexts,
  getSavedLines,
  openEditor,
  typeAtEnd,
} from '../../support/editor_screen';
import {advanceTime, pressButton, pressControl} from '../../support/render_app';

const pressBackspace = input =>
  fireEvent(input, 'keyPress', {nativeEvent: {key: 'Backspace'}});

test('Enter inside a checklist adds an unchecked item in the same focused input', async () => {
  const app = await openEditor([
    'checklist: oats',
    'checklist checked: figs',
    'checklist: tea',
  ]);
  const input = focusInput('oats');
  typeAtEnd(input, '\nrice');

  expect(screen.getByDisplayValue('rice')).toBe(input);
  expect(await getSavedLines(app)).toEqual([
    'checklist: oats',
    'checklist: rice',
    'checklist checked: figs',
    'checklist: tea',
  ]);
});

test('the focused input stays mounted through a paste of many lines', async () => {
  await openEditor(['start']);
  const input = focusInput('start');
  fireEvent.changeText(
    input,
    `start${Array.from({length: 300}, (_, index) => `\nline ${index}`).join('')}`,
  );

  expect(screen.getByDisplayValue('line 299')).toBe(input);
});

test('Backspace at the start joins, and puts the native caret at the seam', async () => {
  await openEditor(['one', 'two']);
  const input = focusInput('two', 0);
  pressBackspace(input);
  // Android delays the join, and then the selection.
  await advanceTime(50);
  await advanceTime(50);

  expect(getInputs()).toEqual([input]);
  expect(input.props).toMatchObject({
    value: 'onetwo',
    selection: {start: 3, end: 3},
  });
});

test('a Backspace that comes with an autocorrect does not join', async () => {
  await openEditor(['one', 'teh']);
  const input = focusInput('teh', Platform.OS === 'android' ? 0 : 3);
  pressBackspace(input);
  fireEvent.changeText(input, 'the');
  await advanceTime();

  expect(getInputTexts()).toEqual(['one', 'the']);
});

test('a composition is stored, and the native input is never rewritten on the way', async () => {
  const app = await openEditor([''], {services: {components: {BlockInput}}});
  const [input] = getInputs();
  const initialStyle = input.props.children.props.style;
  fireEvent(input, 'focus');
  for (const text of ['ㅂ', '바', '받', '바다']) {
    fireEvent.changeText(input, text);
    expect(input).toHaveTextContent(text);
    expect(await getSavedLines(app)).toEqual([text]);
    expect(input).toHaveTextContent(text);
  }

  expect(input.props.value).toBeUndefined();
  expect(input.props.children.props.style).toEqual(initialStyle);
});

test('a press below the last block continues there', async () => {
  await openEditor(['one']);
  await pressButton('Continue writing');

  expect(getInputs()[1].props).toMatchObject({
    value: '',
    selection: {start: 0, end: 0},
  });
});

test('the toolbar marks the style at the caret', async () => {
  await openEditor(['take **tram** 28']);
  focusInput('take **tram** 28', 9);

  expect(screen.getByRole('button', {name: 'Bold'})).toBeSelected();
});

test('Redo restores the bold that Undo removed', async () => {
  await openEditor(['take tram 28']);
  focusInput('take tram 28', 5, 9);
  await pressButton('Bold');
  await pressButton('Undo');
  expect(getInputTexts()).toEqual(['take tram 28']);
  await pressButton('Redo');
  expect(getInputTexts()).toEqual(['take **tram** 28']);
});

test('the Link sheet labels a link with the selection', async () => {
  await openEditor(['take tram 28']);
  focusInput('take tram 28', 5, 9);
  await pressButton('Link');
  fireEvent.changeText(screen.getByPlaceholderText(/example/), 'example.org');
  await pressButton('Add');
  await advanceTime();

  expect(getInputTexts()).toEqual(['take [tram](https://example.org) 28']);
});

test('the toolbar opens the link around the caret', async () => {
  const {services} = await openEditor(['see example.org']);
  focusInput('see example.org', 6);
  await pressButton('Open link');

  expect(services.browser.openedUrls).toEqual(['https://example.org']);
});

test('indenting past the limit names it', async () => {
  await openEditor(['dash indent=6: deep']);
  focusInput('deep');
  await pressButton('Indent');

  expect(
    screen.getByText('Lists can be indented up to 6 levels.'),
  ).toBeOnTheScreen();
});

test('a paste over 5 MB is refused with a message, and the text stays', async () => {
  await openEditor(['keep']);
  fireEvent.changeText(
    focusInput('keep'),
    `keep${'x'.repeat(5 * 1024 * 1024 + 1)}`,
  );

  expect(screen.getByText(/The limit is 5 MB/)).toBeOnTheScreen();
  expect(getInputTexts()).toEqual(['keep']);
});

describe('the "/" chooser', () => {
  test('filters by the typed text, and Enter takes the first match', async () => {
    const app = await openEditor(['']);
    const input = focusInput('');
    typeAtEnd(input, '/qu');
    expect(screen.queryByRole('button', {name: 'Task'})).toBeNull();
    typeAtEnd(input, '\nto be');

    expect(await getSavedLines(app)).toEqual(['quote: to be']);
  });

  test('leaves the "/" as text when it is closed', async () => {
    const app = await openEditor(['']);
    const input = focusInput('');
    typeAtEnd(input, '/');
    await pressButton('Close');
    typeAtEnd(input, '\n');

    expect(await getSavedLines(app)).toEqual(['/', '']);
  });

  test('leaves the text when the picker is cancelled', async () => {
    const app = await openEditor(['']);
    typeAtEnd(focusInput(''), '/photo\n');

    expect(await getSavedLines(app)).toEqual(['/photo']);
  });

  test('closes when nothing matches', async () => {
    await openEditor(['']);
    typeAtEnd(focusInput(''), '/usr');

    expect(screen.queryByRole('heading', {name: 'Add a block'})).toBeNull();
  });
});

test('the chooser sheet adds a block below the caret', async () => {
  const app = await openEditor(['one', 'two']);
  focusInput('one');
  await pressButton('Add a block');
  fireEvent.changeText(screen.getByLabelText('Type to filter'), 'numb');
  await pressButton('Numbered list');

  expect(await getSavedLines(app)).toEqual(['one', 'numbered: ', 'two']);
});

test('"[[" inserts a link to the chosen document', async () => {
  const app = await openEditor([''], {
    otherDocuments: [{title: 'Restaurants'}],
  });
  typeAtEnd(focusInput(''), '[[');
  await advanceTime();
  await pressControl('button', /Restaurants/);

  expect(await getSavedLines(app)).toEqual(['docLink: Restaurants', '']);
});
