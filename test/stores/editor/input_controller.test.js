import fc from 'fast-check';
import {toggleStyle} from '../../../src/editor/format_commands';
import {InputController} from '../../../src/stores/editor/input_controller';
import {
  getShownLines,
  createUnsavedSession,
  typeKeys,
} from '../../support/editor_session';
import {NativeInputModel} from '../../support/native_input_model';

const BACKSPACE = {nativeEvent: {key: 'Backspace'}};

function createController(session, isAndroid = false) {
  const {blockId} = session.view.selection;
  const rowKey = session.view.rowKeys.get(blockId);
  return new InputController({
    session,
    rowKey,
    blockId,
    isAndroid,
  });
}

function openInput(lines, {isAndroid} = {}) {
  const session = createUnsavedSession(lines);
  return {session, controller: createController(session, isAndroid)};
}

const reportCaret = (controller, offset) =>
  controller.handleSelectionChange({
    nativeEvent: {selection: {start: offset, end: offset}},
  });

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}));

test.each([
  ['iOS', false],
  ['Android', true],
])(
  'on %s, typing gives the same document however far the threads lag',
  (name, isAndroid) => {
    const keysArbitrary = fc.array(
      fc.constantFrom(
        'a',
        'a',
        'ab',
        'tea ',
        '\n',
        '\n',
        '\n',
        '- ',
        '# ',
        '[] ',
      ),
      {maxLength: 14},
    );
    const lagArbitrary = fc.array(
      fc.array(
        fc.constantFrom(
          'deliverEvent',
          'deliverEvent',
          'render',
          'applyUpdate',
        ),
        {maxLength: 8},
      ),
      {minLength: 1},
    );
    const lineArbitrary = fc.constantFrom(
      '|',
      'oats|',
      'oa|ts',
      '|a',
      'checklist: a|a',
    );
    const property = fc.property(
      lineArbitrary,
      keysArbitrary,
      lagArbitrary,
      (line, chunks, lags) => {
        const keys = [...chunks.join('')];
        const reference = createUnsavedSession([line]);
        const session = createUnsavedSession([line]);
        typeKeys(reference, keys);
        const input = new NativeInputModel(
          createController(session, isAndroid),
          {isAndroid},
        );
        keys.forEach((key, index) => {
          input.typeKey(key);
          lags[index % lags.length].forEach(step => input[step]());
        });
        input.settle();
        expect(getShownLines(session)).toEqual(getShownLines(reference));
        expect([input.text, input.caret]).toEqual([
          input.controller.text,
          session.view.selection.end,
        ]);
      },
    );
    fc.assert(property, {seed: 20270110, numRuns: 1000});
  },
  60000,
);

test('keys that reach the title after Enter land in the first block', () => {
  const {session, controller} = openInput(['title: Trip|', '']);
  ['Trip\n', 'Trip\nd', 'Trip\nda'].forEach(controller.handleChangeText);
  expect(getShownLines(session)).toEqual(['title: Trip', 'da|']);
});

test('a syllable composed after Enter, in the text that is about to be replaced, is not doubled', () => {
  const {session, controller} = openInput(['산|']);
  ['산\n', '산\nㅂ', '산\n바'].forEach(controller.handleChangeText);
  expect(getShownLines(session)).toEqual(['산', '바|']);
});

test('a repeated change event does not repeat Enter', () => {
  const {session, controller} = openInput(['oats|']);
  ['oats\n', 'oats\n'].forEach(controller.handleChangeText);
  expect(getShownLines(session)).toEqual(['oats', '|']);
});

test('a key typed before a join is shown lands at the caret', () => {
  const {session, controller} = openInput(['one', '|two']);
  reportCaret(controller, 0);
  controller.handleKeyPress(BACKSPACE);
  controller.handleChangeText('-two');
  expect(getShownLines(session)).toEqual(['one-|two']);
});

describe.each([
  ['iOS', false],
  ['Android', true],
])('the native caret on %s', (name, isAndroid) => {
  function openNativeInput(lines) {
    const {session, controller} = openInput(lines, {isAndroid});
    return {session, input: new NativeInputModel(controller, {isAndroid})};
  }

  test('reaches the seam of a join', () => {
    const {input} = openNativeInput(['longer', '|to']);
    input.pressBackspace();
    input.settle();
    expect([input.text, input.caret]).toEqual(['longerto', 6]);
  });

  test('deletes before the seam when Backspace is held through a join', () => {
    const {session, input} = openNativeInput(['longer', '|to']);
    input.pressBackspace();
    input.drainQueues();
    jest.advanceTimersByTime(40);
    input.drainQueues();
    input.pressBackspace();
    input.settle();
    expect(getShownLines(session)).toEqual(['longe|to']);
  });

  test('lands between the markers that Bold inserts', () => {
    const {session, input} = openNativeInput(['go |']);
    session.runCommand(toggleStyle, 'bold');
    input.settle();
    expect([input.text, input.caret]).toEqual(['go ****', 5]);
  });

  test('does not misplace a key typed right after Bold', () => {
    const {session, input} = openNativeInput(['go |']);
    session.runCommand(toggleStyle, 'bold');
    input.drainQueues();
    input.typeKey('a');
    input.settle();
    expect(getShownLines(session)).toEqual(['go **a|**']);
  });
});

test('the input keeps its row key through Enter and Backspace', () => {
  const {session, controller} = openInput(['one|two']);
  const getCaretKey = () => session.view.rowKeys.get(session.view.focusedId);
  controller.handleChangeText('one\ntwo');
  expect(getCaretKey()).toBe(controller.rowKey);
  controller.handleKeyPress(BACKSPACE);
  expect([getShownLines(session), getCaretKey()]).toEqual([
    ['one|two'],
    controller.rowKey,
  ]);
});

describe('Backspace on Android', () => {
  test('joins when no change comes with it', () => {
    const {session, controller} = openInput(['one', '|two'], {
      isAndroid: true,
    });
    controller.handleKeyPress(BACKSPACE);
    jest.advanceTimersByTime(50);
    expect(getShownLines(session)).toEqual(['one|two']);
  });

  test('does not join before an autocorrect', () => {
    const {session, controller} = openInput(['one', '|teh'], {
      isAndroid: true,
    });
    controller.handleKeyPress(BACKSPACE);
    controller.handleChangeText('the');
    reportCaret(controller, 0);
    jest.advanceTimersByTime(50);
    expect(getShownLines(session)).toEqual(['one', '|the']);
  });

  test('does not join after a composition shrank to nothing', () => {
    const {session, controller} = openInput(['one', 't|'], {
      isAndroid: true,
    });
    controller.handleChangeText('');
    reportCaret(controller, 0);
    controller.handleKeyPress(BACKSPACE);
    jest.advanceTimersByTime(50);
    expect(getShownLines(session)).toEqual(['one', '|']);
  });
});
