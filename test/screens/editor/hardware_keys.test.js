import {act} from '@testing-library/react-native';
import {
  focusInput,
  getInputTexts,
  openEditor,
  typeAtEnd,
} from '../../support/editor_screen';
import {advanceTime, pressButton} from '../../support/render_app';

async function pressKey({services}, name) {
  act(() => services.keyCommands.pressKey(name));
  await advanceTime(100);
}

test('arrows cross blocks only at the edge of an input', async () => {
  const app = await openEditor(['one', 'two']);
  focusInput('one', 1);
  expect(app.services.keyCommands.isCaptured('arrowRight')).toBe(false);
  const input = focusInput('one');
  await pressKey(app, 'arrowRight');

  expect(input.props).toMatchObject({
    value: 'two',
    selection: {start: 0, end: 0},
  });
});

test("undo and redo step through the editor's history across blocks", async () => {
  const app = await openEditor(['one']);
  typeAtEnd(focusInput('one'), '\n');
  await pressKey(app, 'undo');
  expect(getInputTexts()).toEqual(['one']);
  await pressKey(app, 'redo');
  expect(getInputTexts()).toEqual(['one', '']);
});

test.each(['Read', 'Add a block'])(
  'undo is left to the system after "%s" covers the editor',
  async buttonName => {
    const {services} = await openEditor(['one']);
    await pressButton(buttonName);

    expect(services.keyCommands.isCaptured('undo')).toBe(false);
  },
);

test('bold wraps the selection', async () => {
  const app = await openEditor(['take tram']);
  focusInput('take tram', 5, 9);
  await pressKey(app, 'bold');

  expect(getInputTexts()).toEqual(['take **tram**']);
});

test('backspace at the start joins', async () => {
  const app = await openEditor(['one', 'two']);
  focusInput('two', 0);
  await pressKey(app, 'backspace');

  expect(getInputTexts()).toEqual(['onetwo']);
});
