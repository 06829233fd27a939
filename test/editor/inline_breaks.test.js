import fc from 'fast-check';
import {splitInlineText} from '../../src/editor/inline_breaks';
import {joinBackward, splitBlock} from '../../src/editor/text_commands';
import {getPlainText} from '../../src/utils/inline_markdown';
import {runCommand} from '../support/editor_notation';

test.each([
  ['**tram|**', ['**tram**', '|']],
  ['**tram |**', ['**tram** ', '|']],
  ['***tram|*** 28', ['***tram*** ', '|28']],
  ['go **|tram**', ['go ', '|**tram**']],
  ['**tram| 28**', ['**tram** ', '|**28**']],
  ['`ab|cd`', ['`ab`', '|`cd`']],
  ['go **|**', ['go ', '|']],
  ['[map](https://exa|mple.org)!', ['[map](https://example.org)', '|!']],
  ['2 *| 3', ['2 *', '| 3']],
])('Enter in "%s" gives %j', (line, expected) => {
  expect(runCommand([line], splitBlock)).toEqual(expected);
});

test('a split at any offset shows the same words and no marker', () => {
  const runArbitrary = fc.constantFrom(
    'go',
    '**old tram**',
    '***line 28***',
    '~~by *the* river~~',
    '`a = b`',
    '[the **map**](https://example.org)',
  );
  const getCharacters = text => getPlainText(text).replaceAll(' ', '');
  const property = fc.property(fc.array(runArbitrary), fc.nat(), (runs, n) => {
    const text = runs.join(' ');
    const offset = n % (text.length + 1);
    const parts = splitInlineText(text.slice(0, offset), text.slice(offset));
    expect(getCharacters(parts.head) + getCharacters(parts.tail)).toBe(
      getCharacters(text),
    );
  });
  fc.assert(property, {seed: 20270110, numRuns: 2000});
});

test.each([
  [['**tr**', '|**am**'], '**tr|am**'],
  [['**tram**', '|*28*'], '**tram**|*28*'],
  [['code: `a`', '|`b`'], 'code: `a`|`b`'],
])('joining %j gives "%s"', (lines, expected) => {
  expect(runCommand(lines, joinBackward)).toEqual([expected]);
});
