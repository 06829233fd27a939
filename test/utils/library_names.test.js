import {parseFolderName, parseTagList} from '../../src/utils/library_names';

test('trims a folder name and collapses its whitespace', () => {
  expect(parseFolderName('  Summer \n trips ')).toBe('Summer trips');
});

test('counts an emoji as one character of a folder name', () => {
  expect(parseFolderName('🌿'.repeat(80))).toBe('🌿'.repeat(80));
});

test.each([
  ['   ', 'nameEmpty'],
  ['a'.repeat(81), 'nameTooLong'],
])('refuses the folder name "%s" with %s', (input, code) => {
  expect(() => parseFolderName(input)).toThrow(code);
});

test.each([
  ['#travel', ['travel']],
  ['to read, Food,food,', ['to read', 'Food']],
  ['#home #weekly', ['home', 'weekly']],
  ['旅行、仕事', ['旅行', '仕事']],
  ['C#', ['C#']],
  [' # , ', []],
])('parses the tags of "%s"', (input, expected) => {
  expect(parseTagList(input)).toEqual(expected);
});
