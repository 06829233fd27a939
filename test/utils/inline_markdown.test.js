import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import {
  escapeInline,
  getPlainText,
  parseInline,
} from '../../src/utils/inline_markdown';
import {extractLinks} from '../../src/utils/link_detection';
import {markupArbitrary} from '../support/markdown_arbitraries';

const SETTINGS = {seed: 20270110, numRuns: 2000};
const textArbitrary = fc
  .array(fc.oneof(markupArbitrary, fc.string({unit: 'binary', maxLength: 3})), {
    maxLength: 4,
  })
  .map(fragments => fragments.join(''));

const getStyledText = (text, style) =>
  parseInline(text)
    .filter(span => span[style] && !span.isMarker)
    .map(span => span.text)
    .join('');

describe('parseInline', () => {
  test.each([
    ['a **b** c', 'bold', 'b'],
    ['a __b__ c', 'bold', 'b'],
    ['a *b* _c_', 'italic', 'bc'],
    ['***a** b*', 'italic', 'a b'],
    ['***a** b*', 'bold', 'a'],
    ['~~a~~ ~b~', 'strike', 'a'],
    ['`*a*` `` `b` ``', 'code', '*a*`b`'],
    ['**重要。**です', 'bold', '重要。'],
    ['[a **b**](example.org) c', 'url', 'a b'],
    ['**see example.org/a**', 'url', 'example.org/a'],
  ])('in %s, %s covers "%s"', (text, style, expected) => {
    expect(getStyledText(text, style)).toBe(expected);
  });

  test.each([
    'snake_case_name',
    '2 * 3 * 4',
    '**unclosed',
    'C:\\notes and \\\\server',
    'example.org/_a_/*b*/c',
    '[a](notes.md)',
    '[](example.org)',
    '`a\nb`',
  ])('%s has no marker', text => {
    expect(getPlainText(text)).toBe(text);
  });

  test('spans cover any source exactly', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        let coveredText = '';
        for (const span of parseInline(text)) {
          expect(span.start).toBe(coveredText.length);
          expect(span.text).not.toBe('');
          coveredText += span.text;
        }
        expect(coveredText).toBe(text);
      }),
      SETTINGS,
    );
  });

  test('spans link to the URLs that extractLinks collects', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const spanUrls = parseInline(text).flatMap(span => span.url ?? []);
        expect(new Set(spanUrls)).toEqual(
          new Set(extractLinks(text).map(link => link.url)),
        );
      }),
      SETTINGS,
    );
  });

  test('pairs emphasis as markdown-it does', () => {
    const markdownIt = new MarkdownIt();
    const sourceArbitrary = fc.string({
      unit: fc.constantFrom(...'**__a .'),
      maxLength: 14,
    });
    fc.assert(
      fc.property(sourceArbitrary, source => {
        const html = markdownIt.renderInline(source);
        expect(getPlainText(source)).toBe(
          html.replace(/<\/?(?:em|strong)>/g, ''),
        );
      }),
      SETTINGS,
    );
  });

  // A quadratic scan of this much text would not end within the test's timeout.
  test.each(['*a ', 'a* ', '*a_ ', '[', '\\'])(
    'leaves a megabyte of %s as text',
    unit => {
      const text = unit.repeat(1e6 / unit.length + 1);
      expect(parseInline(text)).toHaveLength(1);
    },
  );
});

test('getPlainText is the text of the spans that are not markers', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const spans = parseInline(text).filter(span => !span.isMarker);
      expect(getPlainText(text)).toBe(spans.map(span => span.text).join(''));
    }),
    SETTINGS,
  );
});

test('escapeInline makes any text show as it is', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(getPlainText(escapeInline(text))).toBe(text);
    }),
    SETTINGS,
  );
});
