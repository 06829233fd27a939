import {
  continueAtEnd,
  joinBackward,
  moveCaretAcrossBlocks,
  splitBlock,
} from '../../src/editor/text_commands';
import {
  applyResult,
  createState,
  formatState,
  runCommand,
} from '../support/editor_notation';

describe('splitBlock', () => {
  test.each([
    ['splits at the caret', ['one|two'], ['one', '|two']],
    ['deletes the selection', ['a«bc»d'], ['a', '|d']],
    ['adds a line after an empty paragraph', ['|'], ['', '|']],
    [
      'continues a heading with a paragraph',
      ['heading level=2: Plan|'],
      ['heading level=2: Plan', '|'],
    ],
    [
      'continues a list at its indent',
      ['bullet indent=2: a|'],
      ['bullet indent=2: a', 'bullet indent=2: |'],
    ],
    [
      'starts the next item unchecked',
      ['checklist checked: a|b'],
      ['checklist checked: a', 'checklist: |b'],
    ],
    [
      'keeps the check mark with its text at offset 0',
      ['checklist checked: |a'],
      ['checklist: ', 'checklist checked: |a'],
    ],
    [
      'leaves a list from an empty item',
      ['dash: a', 'dash: |'],
      ['dash: a', '|'],
    ],
    ['outdents an empty nested item', ['dash indent=1: |'], ['dash: |']],
    ['adds a line inside code', ['code: a|'], ['code: a\n|']],
    ['leaves code from an empty last line', ['code: a\n|'], ['code: a', '|']],
    [
      'moves from the title to an empty first line',
      ['title: Trip|', ''],
      ['title: Trip', '|'],
    ],
    [
      'moves the end of the title into a new line',
      ['title: Trip| notes', 'a'],
      ['title: Trip', '| notes', 'a'],
    ],
  ])('%s', (name, before, after) =>
    expect(runCommand(before, splitBlock)).toEqual(after),
  );

  test('inserts between blocks whose sort keys tie', () => {
    const state = createState(['a|', 'b', 'c']);
    const second = state.blocks.get('b1');
    state.blocks.apply([
      {
        before: second,
        after: {...second, sortKey: state.blocks.get('b0').sortKey},
      },
    ]);
    applyResult(state, splitBlock(state));
    expect(formatState(state)).toEqual(['a', '|', 'b', 'c']);
  });

  test('leaves the conflict flag off the new block', () => {
    const {changes} = splitBlock(createState(['paragraph conflictOf=b9: a|b']));
    expect(changes.map(({after}) => after.content)).toEqual([
      {text: 'a', conflictOf: 'b9'},
      {text: 'b'},
    ]);
  });
});

describe('joinBackward', () => {
  test.each([
    ['joins two paragraphs', ['one', '|two'], ['one|two']],
    ['joins into a list item', ['bullet: a', '|b'], ['bullet: a|b']],
    [
      'skips a cleared item',
      ['a', 'checklist cleared: x', '|b'],
      ['a|b', 'checklist cleared: x'],
    ],
    [
      'turns an item into a paragraph first',
      ['a', 'checklist checked: |b'],
      ['a', '|b'],
    ],
    ['outdents before that', ['numbered indent=1: |b'], ['numbered: |b']],
    [
      'removes the empty line above a heading',
      ['', 'heading level=1: |A'],
      ['heading level=1: |A'],
    ],
    [
      'moves to the title without joining',
      ['title: Trip', '|a'],
      ['title: Trip|', 'a'],
    ],
    ['keeps the only line', ['title: Trip', '|'], ['title: Trip|', '']],
    ['declines in the title', ['title: |Trip', ''], null],
  ])('%s', (name, before, after) =>
    expect(runCommand(before, joinBackward)).toEqual(after),
  );

  test('selects a preceding embed and deletes nothing', () => {
    expect(joinBackward(createState(['image: cat', '|a']))).toEqual({
      changes: [],
      selection: null,
      selectedId: 'b0',
    });
  });
});

describe('continueAtEnd', () => {
  test.each([
    ['adds a line after text', ['a'], ['a', '|']],
    ['adds a line after an embed', ['image: '], ['image: ', '|']],
    ['reuses an empty last line', ['a', ''], ['a', '|']],
  ])('%s', (name, before, after) =>
    expect(runCommand(before, continueAtEnd)).toEqual(after),
  );
});

describe('moveCaretAcrossBlocks', () => {
  test.each([
    ['skips an embed', ['a|', 'image: ', 'b'], [1], ['a', 'image: ', '|b']],
    ['reaches the title', ['title: Trip', '|a'], [-1], ['title: Trip|', 'a']],
    [
      'keeps the column in a short line',
      ['oats', 'te|a'],
      [-1, true],
      ['oa|ts', 'tea'],
    ],
    ['declines after the last block', ['a|'], [1], null],
  ])('%s', (name, before, args, after) =>
    expect(runCommand(before, moveCaretAcrossBlocks, ...args)).toEqual(after),
  );
});
