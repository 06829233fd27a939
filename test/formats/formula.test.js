import {getFormulaError, renderFormula} from '../../src/formats/formula';

test('a valid formula is typeset', () => {
  expect(renderFormula('\\sqrt{a^2+9}').html).toContain('<msqrt>');
});

test('an unknown command is named in the error', () => {
  expect(getFormulaError('\\unknown x')).toBe(
    'Undefined control sequence: \\unknown',
  );
});

test('a macro that expands forever is invalid', () => {
  expect(getFormulaError('\\def\\a{\\a}\\a')).toMatch(/Too many expansions/);
});

test('nesting that overflows the stack is invalid', () => {
  expect(getFormulaError('{'.repeat(100000))).not.toBeNull();
});

test.each([
  '</script><script>alert(1)</script>',
  '\\text{<img src=x onerror=alert(1)>}',
  '\\href{https://example.org}{x}',
  '\\includegraphics{https://example.org/a.png}',
])('%s produces no active element', latex => {
  expect(renderFormula(latex).html).not.toMatch(/<\/?(script|img|a)\b/);
});
