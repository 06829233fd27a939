import commonmarkSpec from 'commonmark-spec';
import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import {
  parseMarkdownBlocks,
  parseMarkdownDocument,
  serializeMarkdownBlocks,
  serializeMarkdownDocument,
} from '../../src/formats/markdown';
import {getBlockPlainText} from '../../src/utils/block_types';
import {
  documentArbitrary,
  getVisibleBlocks,
  markupArbitrary,
} from '../support/markdown_arbitraries';

const SETTINGS = {seed: 20270110, numRuns: 1000};
const {unescapeAll} = new MarkdownIt().utils;

const getVisibleDocument = document => ({
  ...document,
  blocks: getVisibleBlocks(document.blocks),
});
const getWords = text => text.match(/[\p{L}\p{N}]+/gu) ?? [];
const examples = commonmarkSpec.tests.map(example => ({
  ...example,
  markdown: example.markdown.replaceAll('→', '\t'),
}));

function getDocumentText({title, blocks}) {
  return [
    title,
    ...blocks.map(
      block => `${block.content.language ?? ''} ${getBlockPlainText(block)}`,
    ),
  ].join('\n');
}

describe('round trip', () => {
  test('serializing and parsing keeps the visible content of a document', () => {
    fc.assert(
      fc.property(documentArbitrary, document => {
        const parsed = parseMarkdownDocument(
          serializeMarkdownDocument(document),
        );
        expect(getVisibleDocument(parsed)).toEqual(
          getVisibleDocument(document),
        );
      }),
      SETTINGS,
    );
  });

  test('copying and pasting keeps the visible text of a paragraph', () => {
    const paragraphArbitrary = markupArbitrary.map(text => ({
      type: 'paragraph',
      content: {text: `${text}.`},
    }));
    fc.assert(
      fc.property(paragraphArbitrary, block => {
        const pasted = parseMarkdownBlocks(serializeMarkdownBlocks([block]));
        expect(getVisibleBlocks(pasted)).toEqual(getVisibleBlocks([block]));
      }),
      SETTINGS,
    );
  });

  test('any text parses to a document that can be serialized', () => {
    const textArbitrary = fc.array(
      fc.oneof(markupArbitrary, fc.string({unit: 'binary'})),
    );
    fc.assert(
      fc.property(textArbitrary, lines => {
        const document = parseMarkdownDocument(lines.join('\n'));
        expect(serializeMarkdownDocument(document)).toMatch(/^---\ntitle: /);
      }),
      SETTINGS,
    );
  });
});

describe('the examples of the CommonMark specification', () => {
  test('lose no word of their rendered text or image descriptions', () => {
    const failures = examples.flatMap(({number, markdown, html}) => {
      const renderedText = html
        .replace(/<img [^>]*alt="([^"]*)"[^>]*>/g, ' $1 ')
        .replace(/<[^>]*>/g, ' ');
      const text = getDocumentText(parseMarkdownDocument(markdown));
      const lostWords = getWords(unescapeAll(renderedText)).filter(
        word => !text.includes(word),
      );
      return lostWords.length > 0 ? [{number, lostWords}] : [];
    });
    expect(examples.length).toBeGreaterThan(600);
    expect(failures).toEqual([]);
  });

  test('keep their visible content through a second export and import', () => {
    const failures = examples.flatMap(({number, markdown}) => {
      const document = parseMarkdownDocument(markdown);
      const [expected, actual] = [
        document,
        parseMarkdownDocument(serializeMarkdownDocument(document)),
      ].map(getVisibleDocument);
      return JSON.stringify(actual) === JSON.stringify(expected)
        ? []
        : [{number, expected: expected.blocks, actual: actual.blocks}];
    });
    expect(failures).toEqual([]);
  });
});
