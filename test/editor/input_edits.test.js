import {diffText} from '../../src/editor/input_edits';

test.each([
  [
    'an insertion among equal characters is at the caret',
    'aa',
    'aaa',
    [1, 1],
    {start: 1, end: 1, text: 'a'},
  ],
  [
    'a deletion among equal characters ends at the caret',
    'aaa',
    'aa',
    [2, 2],
    {start: 1, end: 2, text: ''},
  ],
  [
    'a replaced selection is whole',
    'a cat',
    'a car',
    [2, 5],
    {start: 2, end: 5, text: 'car'},
  ],
  [
    'an edit away from the caret is minimal',
    'teh\ncat',
    'the\ncat',
    [7, 7],
    {start: 1, end: 3, text: 'he'},
  ],
  [
    'a surrogate pair stays whole',
    '😀',
    '😁',
    [2, 2],
    {start: 0, end: 2, text: '😁'},
  ],
])('%s', (name, oldText, newText, [start, end], expected) => {
  expect(diffText(oldText, newText, {start, end})).toEqual(expected);
});
