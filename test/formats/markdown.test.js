import {
  parseMarkdownBlocks,
  parseMarkdownDocument,
  serializeMarkdownBlocks,
  serializeMarkdownDocument,
} from '../../src/formats/markdown';

const createBlock = (type, text, content) => ({
  type,
  content: {text, ...content},
});
const createParagraph = text => createBlock('paragraph', text);
const parseBody = markdown => parseMarkdownDocument(markdown).blocks;

const BLOCK_CASES = [
  ['## Plan', [createBlock('heading', 'Plan', {level: 2})]],
  ['one  \n**two**', [createParagraph('one\n**two**')]],
  ['> Quoted', [createBlock('quote', 'Quoted')]],
  [
    '* a\n  - b',
    [createBlock('bullet', 'a'), createBlock('dash', 'b', {indent: 1})],
  ],
  ['1. a\n2. b', [createBlock('numbered', 'a'), createBlock('numbered', 'b')]],
  [
    '- [x] a\n- [ ]',
    [
      createBlock('checklist', 'a', {checked: true}),
      createBlock('checklist', ''),
    ],
  ],
  [
    '+ [ ] Pay 📅 2027-05-12',
    [createBlock('task', 'Pay', {dueDay: '2027-05-12'})],
  ],
  ['````js\n```\n````', [createBlock('code', '```', {language: 'js'})]],
  ['$$\n\\sqrt{a^2+9}\n$$', [createBlock('formula', '\\sqrt{a^2+9}')]],
  [
    '![Cell](img/leaf%20cell.png)',
    [createBlock('image', 'Cell', {path: 'img/leaf cell.png'})],
  ],
  [
    '[план.pdf](attachments/план.pdf)',
    [createBlock('file', 'план.pdf', {path: 'attachments/план.pdf'})],
  ],
  ['[Ferns](Ferns.md)', [createBlock('docLink', 'Ferns', {path: 'Ferns.md'})]],
  [
    '[Talk](https://youtu.be/a) <!-- card -->',
    [
      createBlock('webCard', 'Talk', {
        url: 'https://youtu.be/a',
        kind: 'video',
      }),
    ],
  ],
  ['\\# 1. not a heading', [createParagraph('# 1. not a heading')]],
  [
    '\\<img src=x onerror=alert(1)>',
    [createParagraph('<img src=x onerror=alert(1)>')],
  ],
];

describe('each block type', () => {
  test.each(BLOCK_CASES)('is parsed from %j', (markdown, blocks) => {
    expect(parseBody(markdown)).toEqual(blocks);
  });

  test.each(BLOCK_CASES)('is serialized as %j', (markdown, blocks) => {
    expect(serializeMarkdownDocument({title: 'T', blocks})).toBe(
      `---\ntitle: T\n---\n\n# T\n\n${markdown}\n`,
    );
  });
});

describe('syntax that the app lacks', () => {
  test.each([
    [
      'a table',
      '| a | b |\n|---|---|\n| 1 | 2 |',
      [createBlock('code', '| a | b |\n|---|---|\n| 1 | 2 |')],
    ],
    ['a deep heading', '##### a', [createBlock('heading', 'a', {level: 3})]],
    ['a footnote', '[^1]: Ibid.', [createParagraph('[^1]: Ibid.')]],
    [
      'an unused definition',
      '[a]: https://example.org',
      [createParagraph('[a]: https://example.org')],
    ],
    [
      'a reference link',
      '[a][b]\n\n[b]: https://example.org',
      [createParagraph('[a](https://example.org)')],
    ],
    [
      'a remote image',
      '![a](https://example.org/a.png)',
      [createParagraph('[a](https://example.org/a.png)')],
    ],
    ['a list that starts at 5', '5. a', [createParagraph('5. a')]],
    [
      'a mail link',
      '[Ann](mailto:ann@example.org)',
      [createParagraph('[Ann](mailto:ann@example.org)')],
    ],
    [
      'needless escapes',
      'a\\_b \\[c\\] &amp; d',
      [createParagraph('a_b [c] & d')],
    ],
    ['needed escapes', '\\*a\\*', [createParagraph('\\*a\\*')]],
  ])('%s is kept', (name, markdown, blocks) => {
    expect(parseBody(markdown)).toEqual(blocks);
  });

  test('a list is indented by at most 6 levels', () => {
    const markdown = Array.from(
      {length: 9},
      (item, index) => `${'  '.repeat(index)}- a`,
    ).join('\n');
    expect(parseBody(markdown).map(block => block.content.indent ?? 0)).toEqual(
      [0, 1, 2, 3, 4, 5, 6, 6, 6],
    );
  });

  test('text nested past the limit of markdown-it is kept', () => {
    expect(parseBody(`${'> '.repeat(150)}deep`)[0].content.text).toMatch(
      /deep$/,
    );
  });

  test('an image splits its paragraph', () => {
    expect(
      parseBody('before\n![](a.png)\nafter').map(block => block.type),
    ).toEqual(['paragraph', 'image', 'paragraph']);
  });

  test('a document linked in a list follows the list', () => {
    expect(parseBody('1. see [[Ferns|the ferns]]\n2. water')).toEqual([
      createBlock('numbered', 'see the ferns'),
      createBlock('numbered', 'water'),
      createBlock('docLink', 'the ferns', {path: 'Ferns.md'}),
    ]);
  });
});

describe('front matter and title', () => {
  test('a BOM and CRLF change nothing', () => {
    const markdown =
      '---\ntitle: A\ntags: [b]\n---\none\ntwo\n\n```\nc\nd\n```\n';
    expect(
      parseMarkdownDocument(`\ufeff${markdown.replaceAll('\n', '\r\n')}`),
    ).toEqual(parseMarkdownDocument(markdown));
  });

  test.each([
    ['# **Ferns**\n\ntext', 'Ferns'],
    ['---\ntitle: 007\n---\n# 007\n\ntext', '007'],
    ['---\ntitle: Plan: week #1\n---\ntext', 'Plan: week #1'],
  ])('the title of %j is %s', (markdown, title) => {
    expect(parseMarkdownDocument(markdown)).toMatchObject({
      title,
      blocks: [createParagraph('text')],
    });
  });

  test.each([
    'tags: [a, b c]',
    'tags: a, b c',
    'tags:\n  - a\n  - "#b c"',
    'tags:\n- #a\n- b c',
    'Tags: #a #b c',
  ])('%j gives two tags', entry => {
    expect(parseMarkdownDocument(`---\n${entry}\n---\n`).tags).toEqual([
      'a',
      'b c',
    ]);
  });

  test('an exported title keeps the ideographic spaces at its ends', () => {
    const title = '\u3000はじめに\u3000';
    const markdown = serializeMarkdownDocument({
      title,
      createdAt: 1000,
      blocks: [],
    });
    expect(parseMarkdownDocument(markdown).title).toBe(title);
  });

  test('an empty YAML mapping is not a tag', () => {
    expect(parseMarkdownDocument('---\ntags: {}\n---\n').tags).toEqual([]);
  });

  test('entries that are not understood end the document', () => {
    expect(
      parseBody('---\nauthor: Ann\ncreated: 01/02/2024\n---\ntext'),
    ).toEqual([
      createParagraph('text'),
      createBlock('code', 'author: Ann\ncreated: 01/02/2024', {
        language: 'yaml',
      }),
    ]);
  });

  test('prose between two rules is not front matter', () => {
    expect(
      parseBody('---\n\nSome words\n\n---\n').map(block => block.content.text),
    ).toEqual(['---', 'Some words', '---']);
  });
});

describe('paste and copy', () => {
  test('each pasted line is a paragraph', () => {
    expect(parseMarkdownBlocks('one\r\ntwo')).toEqual([
      createParagraph('one'),
      createParagraph('two'),
    ]);
  });

  test('pasted lines keep the spaces that separate them from the text around the caret', () => {
    expect(parseMarkdownBlocks(' and oats\nfigs and ')).toEqual([
      createParagraph(' and oats'),
      createParagraph('figs and '),
    ]);
  });

  test('a list that stays text keeps the number written on each line', () => {
    expect(parseMarkdownBlocks('3. a\n7. b')).toEqual([
      createParagraph('3. a'),
      createParagraph('7. b'),
    ]);
  });

  test('a line after an item that stays text is a paragraph of its own', () => {
    expect(parseMarkdownBlocks('2024. A year\nnext')).toEqual([
      createParagraph('2024. A year'),
      createParagraph('next'),
    ]);
  });

  test('a pasted heading is not taken as a title', () => {
    expect(parseMarkdownBlocks('# One')).toEqual([
      createBlock('heading', 'One', {level: 1}),
    ]);
  });

  test('a pasted reference to a file stays text', () => {
    expect(parseMarkdownBlocks('![a](b.png) [[Note]]')).toEqual([
      createParagraph('![a](b.png) [[Note]]'),
    ]);
  });

  test('copying leaves out cleared items and names attachments', () => {
    const blocks = [
      createBlock('checklist', 'gone', {checked: true, cleared: true}),
      createParagraph(''),
      createBlock('file', 'lab.pdf', {attachmentId: 'a'}),
      {type: 'drawing', content: {attachmentId: 'b', strokes: []}},
      createBlock('numbered', 'one', {indent: 2}),
    ];
    expect(serializeMarkdownBlocks(blocks)).toBe('lab.pdf\n\n1. one');
  });
});
