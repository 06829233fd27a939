/** `latex` is inserted at the caret. Its first `{}` receives the selected text, or else the caret. */
export const FORMULA_SYMBOLS = [
  {name: 'fraction', glyph: 'a/b', latex: '\\frac{}{}'},
  {name: 'power', glyph: 'x²', latex: '^{}'},
  {name: 'subscript', glyph: 'x₂', latex: '_{}'},
  {name: 'squareRoot', glyph: '√', latex: '\\sqrt{}'},
  {name: 'backslash', glyph: '\\', latex: '\\'},
  {name: 'braces', glyph: '{ }', latex: '{}'},
  {name: 'times', glyph: '×', latex: '\\times '},
  {name: 'plusMinus', glyph: '±', latex: '\\pm '},
  {name: 'pi', glyph: 'π', latex: '\\pi '},
  {name: 'sum', glyph: '∑', latex: '\\sum_{}^{}'},
  {name: 'integral', glyph: '∫', latex: '\\int_{}^{}'},
  {name: 'infinity', glyph: '∞', latex: '\\infty '},
  {name: 'lessOrEqual', glyph: '≤', latex: '\\le '},
  {name: 'greaterOrEqual', glyph: '≥', latex: '\\ge '},
  {name: 'notEqual', glyph: '≠', latex: '\\ne '},
  {name: 'approximately', glyph: '≈', latex: '\\approx '},
  {name: 'arrow', glyph: '→', latex: '\\to '},
  {name: 'alpha', glyph: 'α', latex: '\\alpha '},
  {name: 'beta', glyph: 'β', latex: '\\beta '},
  {name: 'theta', glyph: 'θ', latex: '\\theta '},
  {name: 'lambda', glyph: 'λ', latex: '\\lambda '},
  {name: 'delta', glyph: 'Δ', latex: '\\Delta '},
];

/** Inserts `symbol` into `source` at `selection` ({start, end}). Returns `{source, caret}`. */
export function insertSymbol(source, {start, end}, {latex}) {
  const groupIndex = latex.indexOf('{}');
  const splitIndex = groupIndex === -1 ? latex.length : groupIndex + 1;
  const argument = groupIndex === -1 ? '' : source.slice(start, end);
  const prefix = source.slice(0, start) + latex.slice(0, splitIndex) + argument;
  return {
    source: prefix + latex.slice(splitIndex) + source.slice(end),
    caret: prefix.length,
  };
}
