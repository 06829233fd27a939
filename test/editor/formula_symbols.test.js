import {FORMULA_SYMBOLS, insertSymbol} from '../../src/editor/formula_symbols';
import {getFormulaError} from '../../src/formats/formula';

const findSymbol = name => FORMULA_SYMBOLS.find(symbol => symbol.name === name);

test('a symbol with a group leaves the caret inside it', () => {
  expect(
    insertSymbol('a+b', {start: 2, end: 2}, findSymbol('fraction')),
  ).toEqual({source: 'a+\\frac{}{}b', caret: 8});
});

test('a symbol with a group wraps the selection', () => {
  expect(
    insertSymbol('a+b', {start: 0, end: 3}, findSymbol('squareRoot')).source,
  ).toBe('\\sqrt{a+b}');
});

test('a symbol without a group replaces the selection', () => {
  expect(insertSymbol('a*b', {start: 1, end: 2}, findSymbol('times'))).toEqual({
    source: 'a\\times b',
    caret: 8,
  });
});

test('every symbol but the backslash is valid between two letters', () => {
  const invalidSymbols = FORMULA_SYMBOLS.filter(symbol =>
    getFormulaError(insertSymbol('xq', {start: 1, end: 1}, symbol).source),
  );
  expect(invalidSymbols).toEqual([findSymbol('backslash')]);
});
