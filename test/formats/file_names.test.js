import {Buffer} from 'node:buffer';
import fc from 'fast-check';
import {
  createPathAllocator,
  sanitizeFileStem,
  splitFileName,
} from '../../src/formats/file_names';

test.each([
  ['Lab: a/b\\c?', 'Lab a b c'],
  ['../../secret', 'secret'],
  ['.hidden. ', 'hidden'],
  ['line\nbreak\0', 'line break'],
  ['unassigned\uffff\u0378 code points', 'unassigned code points'],
  ['CON', 'CON_'],
  ['счёт 地図 😀', 'счёт 地図 😀'],
  ['Cafe\u0301', 'Café'],
  ['...', 'Untitled'],
])('the stem of %j is %j', (text, expected) => {
  expect(sanitizeFileStem(text, 'Untitled')).toBe(expected);
});

test('any text becomes one short, well-formed path segment', () => {
  const characterArbitrary = fc.oneof(
    fc.string({unit: 'binary', maxLength: 2}),
    fc.constantFrom('\ud83d', '😀', '한', '/', '.'),
  );
  fc.assert(
    fc.property(
      fc.array(characterArbitrary, {maxLength: 400, size: 'max'}),
      characters => {
        const stem = sanitizeFileStem(characters.join(''), 'Untitled');
        expect(stem).toMatch(/^[^./][^/]*$/);
        expect(stem.isWellFormed()).toBe(true);
        expect(Buffer.byteLength(stem.normalize('NFD'))).toBeLessThanOrEqual(
          181,
        );
      },
    ),
    {seed: 11},
  );
});

test.each([
  ['Report.final.PDF', {stem: 'Report.final', extension: '.PDF'}],
  ['README', {stem: 'README', extension: ''}],
  ['?.png', {stem: 'image', extension: '.png'}],
])('%s splits into %j', (fileName, expected) => {
  expect(splitFileName(fileName, 'image')).toEqual(expected);
});

test('repeated paths get a counter, ignoring case and skipping taken names', () => {
  const allocatePath = createPathAllocator();
  const paths = ['a', 'a (2)', 'A', 'a'].map(stem => allocatePath(stem, '.md'));
  expect(paths).toEqual(['a.md', 'a (2).md', 'A (3).md', 'a (4).md']);
});
