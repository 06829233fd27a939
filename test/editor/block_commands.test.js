import {
  convertBlocks,
  deleteBlocks,
  duplicateBlocks,
  indentBlocks,
  insertBlock,
  moveBlocks,
  moveBlocksAfter,
} from '../../src/editor/block_commands';
import {
  clearCompleted,
  getChecklistSummaries,
  restoreItems,
  uncheckAll,
} from '../../src/editor/checklist_commands';
import {createState, runCommand} from '../support/editor_notation';

const IMAGE = {type: 'image', content: {text: 'cat'}};
const BULLET = {type: 'bullet', content: {text: ''}};

describe('insertBlock', () => {
  test.each([
    ['converts an empty line', ['|'], BULLET, {anchorId: 'b0'}, ['bullet: |']],
    [
      'goes below a line with text',
      ['a|', 'b'],
      BULLET,
      {anchorId: 'b0'},
      ['a', 'bullet: |', 'b'],
    ],
    [
      'follows an embed with a line for the caret',
      ['|'],
      IMAGE,
      {anchorId: 'b0'},
      ['image: cat', '|'],
    ],
    [
      'reuses an empty line after the embed',
      ['a|', ''],
      IMAGE,
      {anchorId: 'b0'},
      ['a', 'image: cat', '|'],
    ],
    [
      'removes the typed filter',
      ['/bul|'],
      BULLET,
      {anchorId: 'b0', triggerText: '/bul'},
      ['bullet: |'],
    ],
    [
      'removes "[[" from a sentence',
      ['see [[|'],
      IMAGE,
      {anchorId: 'b0', triggerText: '[['},
      ['see ', 'image: cat', '|'],
    ],
    [
      'appends when the anchor is gone',
      ['a', 'b'],
      BULLET,
      {anchorId: 'gone'},
      ['a', 'b', 'bullet: |'],
    ],
  ])('%s', (name, before, draft, options, after) =>
    expect(runCommand(before, insertBlock, draft, options)).toEqual(after),
  );
});

test('convertBlocks keeps the indent between list types and skips embeds', () => {
  expect(
    runCommand(
      ['checklist indent=1 checked: a', 'image: '],
      convertBlocks,
      ['b0', 'b1'],
      {type: 'dash'},
    ),
  ).toEqual(['dash indent=1: a', 'image: ']);
});

test('indentBlocks declines beyond six levels', () => {
  expect(runCommand(['dash indent=5: a'], indentBlocks, ['b0'], 1)).toEqual([
    'dash indent=6: a',
  ]);
  expect(runCommand(['dash indent=6: a'], indentBlocks, ['b0'], 1)).toBeNull();
});

describe('moveBlocks', () => {
  test.each([
    ['moves up to the top', ['b1'], -1, ['b', 'a', 'c']],
    ['moves a range down', ['b0', 'b1'], 1, ['c', 'a', 'b']],
    ['declines at the top', ['b0'], -1, null],
    ['declines at the bottom', ['b2'], 1, null],
  ])('%s', (name, ids, direction, after) =>
    expect(runCommand(['a', 'b', 'c'], moveBlocks, ids, direction)).toEqual(
      after,
    ),
  );

  test('changes only the moved block', () => {
    expect(
      moveBlocksAfter(createState(['a', 'b', 'c']), ['b0'], 'b2').changes,
    ).toHaveLength(1);
  });
});

test('duplicateBlocks puts the copies after the range', () => {
  expect(
    runCommand(['a', 'image: cat', 'b'], duplicateBlocks, ['b0', 'b1']),
  ).toEqual(['a', 'image: cat', 'a', 'image: cat', 'b']);
});

test('deleteBlocks moves the caret to the previous text', () => {
  expect(runCommand(['a', 'b|', 'c'], deleteBlocks, ['b1'])).toEqual([
    'a|',
    'c',
  ]);
});

describe('checklists', () => {
  test('clearCompleted hides checked items and leaves tasks', () => {
    expect(
      runCommand(
        ['checklist: a', 'checklist checked: b|', 'task checked: c'],
        clearCompleted,
        ['b0', 'b1', 'b2'],
      ),
    ).toEqual([
      'checklist: a|',
      'checklist checked cleared: b',
      'task checked: c',
    ]);
  });

  test('restoreItems returns an item unchecked to its position', () => {
    expect(
      runCommand(['a', 'checklist checked cleared: b', 'c'], restoreItems, [
        'b1',
      ]),
    ).toEqual(['a', 'checklist: b', 'c']);
  });

  test('uncheckAll leaves cleared items', () => {
    expect(
      runCommand(
        ['checklist checked: a', 'checklist checked cleared: b'],
        uncheckAll,
      ),
    ).toEqual(['checklist: a', 'checklist checked cleared: b']);
  });

  test('a summary belongs to the last visible item of its own list', () => {
    const {blocks} = createState([
      'checklist checked: a',
      'checklist: b',
      'checklist checked cleared: c',
      'text',
      'checklist: d',
    ]);
    expect([...getChecklistSummaries(blocks.getAll())]).toEqual([
      ['b1', {completedIds: ['b0'], clearedCount: 1}],
    ]);
  });
});
