import {fireEvent, screen} from '@testing-library/react-native';
import {FakeBlockInput} from '../../fakes/block_input';
import {
  focusInput,
  getInputs,
  openEditor,
  pressMenuItem,
  typeAtEnd,
} from '../../support/editor_screen';
import {advanceTime} from '../../support/render_app';

async function openCountingEditor(lines) {
  const BlockInput = jest.fn(FakeBlockInput);
  await openEditor(lines, {services: {components: {BlockInput}}});
  return BlockInput;
}

test('a keystroke and its autosave render one input once', async () => {
  const BlockInput = await openCountingEditor(['a', 'b', 'c']);
  const input = focusInput('b');
  await advanceTime();
  BlockInput.mockClear();

  typeAtEnd(input, 'x');
  await advanceTime();

  expect(BlockInput.mock.calls.map(([{text}]) => text)).toEqual(['bx']);
});

test('a row that wraps does not render again', async () => {
  const BlockInput = await openCountingEditor(['a']);
  BlockInput.mockClear();

  fireEvent(getInputs()[0], 'layout', {nativeEvent: {layout: {height: 96}}});

  expect(BlockInput).not.toHaveBeenCalled();
});

test('a row is a full touch target while blocks are selected', async () => {
  await openEditor(['a', 'bullet: b']);
  focusInput('a');
  await pressMenuItem('Block actions', 'Select');

  let row = screen.getByRole('checkbox', {name: 'Select b'}).parent;
  while (typeof row.type !== 'string') {
    row = row.parent;
  }
  expect(row).toHaveStyle({minHeight: 44});
});
