import {fireEvent, screen} from '@testing-library/react-native';
import {addBlock, getStoredBlocks, openNotes} from '../support/block_app';
import {advanceTime, pressButton, typeText} from '../support/render_app';

// Jest has no layout, and FlashList shows every row of height 0. These are the
// sizes that its own jestSetup gives; that file fails to load in version 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureItemLayout: () => ({x: 0, y: 0, width: 400, height: 100}),
}));

const createFormula = text => ({type: 'formula', content: {text}});
const listTypesetFormulas = () =>
  screen
    .queryAllByTestId('typeset-formula')
    .map(element => element.props.children);

async function openFormulaEditor() {
  const app = await openNotes('Editor');
  await addBlock('Formula');
  return app;
}

test('the preview follows typing and symbols', async () => {
  await openFormulaEditor();
  await typeText('LaTeX', 'x');
  fireEvent(screen.getByLabelText('LaTeX'), 'selectionChange', {
    nativeEvent: {selection: {start: 0, end: 1}},
  });
  await pressButton('Square root');
  await advanceTime();
  expect(listTypesetFormulas()).toEqual(['\\sqrt{x}']);
});

test('an invalid formula names its fault and can still be saved', async () => {
  const app = await openFormulaEditor();
  await typeText('LaTeX', '\\frak{');
  expect(screen.getByText(/This isn’t valid LaTeX yet: .+/)).toBeOnTheScreen();
  await pressButton('Done');
  expect(await getStoredBlocks(app)).toEqual([createFormula('\\frak{')]);
});

test('Cancel asks before discarding a typed formula', async () => {
  const {services} = await openFormulaEditor();
  await typeText('LaTeX', 'x');
  services.dialogs.queueAnswer(false);
  await pressButton('Cancel');
  expect(screen.getByLabelText('LaTeX')).toHaveDisplayValue('x');
});

test('an invalid formula shows its raw text in a red outline, and never reaches the renderer', async () => {
  const source = '\\bad</script><img src=x onerror=alert(1)>';
  await openNotes('Reader', {blocks: [createFormula(source)]});
  expect(screen.getByTestId('invalid-formula')).toHaveTextContent(source);
  expect(screen.getByTestId('invalid-formula')).toHaveStyle({
    borderColor: '#C62F2F',
  });
  expect(listTypesetFormulas()).toEqual([]);
});

describe('a document of 2,000 blocks with 50 formulas', () => {
  const blocks = Array.from({length: 2000}, (_, index) =>
    index % 40 === 0 ? createFormula(`x_{${index}}`) : `Line ${index}`,
  );

  test.each(['Editor', 'Reader', 'Presenter'])(
    '%s typesets only the formulas near the screen',
    async routeName => {
      await openNotes(routeName, {blocks});
      expect(listTypesetFormulas()).toContain('x_{0}');
      expect(listTypesetFormulas().length).toBeLessThanOrEqual(2);
    },
  );

  test('scrolling Reader unmounts the first formula and typesets a later one', async () => {
    await openNotes('Reader', {blocks});
    for (const y of [3990, 4000]) {
      fireEvent.scroll(screen.getByTestId('reader-blocks'), {
        nativeEvent: {
          contentOffset: {x: 0, y},
          layoutMeasurement: {width: 400, height: 900},
          contentSize: {width: 400, height: 200000},
        },
      });
      await advanceTime();
    }
    expect(listTypesetFormulas()).toEqual(['x_{40}']);
  });
});
