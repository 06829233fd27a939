import fc from 'fast-check';
import {INLINE_TEXT_TYPES} from '../../src/utils/block_types';
import {parseInline} from '../../src/utils/inline_markdown';
import {getWebCardKind} from '../../src/utils/web_cards';

const WORDS = [
  'oats',
  'Łódź',
  '東京',
  '바다',
  '😀',
  'a_b',
  '42',
  ' ',
  ' ',
  ' ',
  '\n',
];
const BLOCK_SYNTAX = [
  '# ',
  '- ',
  '* ',
  '+ ',
  '1. ',
  '2) ',
  '> ',
  '---',
  '===',
  '```',
  '    ',
  '\t',
  '$$',
  '| a |',
  '|---|',
  '[ ] ',
  '[x]',
  '[a]: b',
  ' #',
  '📅 2027-05-12',
];
const INLINE_SYNTAX = [
  '**bold**',
  '*italic*',
  '~~strike~~',
  '`code`',
  '[label](https://example.org/a_(b))',
  'example.org/a?b=1&copy;',
  '![a](b.png)',
  '[[Note]]',
  '<img src="x.png">',
  '<br>',
  '<!-- card -->',
  '&amp;',
  '&nbsp;',
  '<https://example.org>',
  ...'*_~`\\[]()!<>&',
];

/** Text made of words and of everything that looks like Markdown. */
export const markupArbitrary = fc
  .array(
    fc.oneof(
      ...[WORDS, BLOCK_SYNTAX, INLINE_SYNTAX].map(list =>
        fc.constantFrom(...list),
      ),
    ),
    {maxLength: 8},
  )
  .map(fragments => fragments.join(''));

const labelArbitrary = markupArbitrary.map(text =>
  `${text.replace(/\s+/g, ' ')}x`.trim(),
);
const dayArbitrary = fc.constantFrom('2027-05-12', '2024-02-29');
const fileNameArbitrary = fc.constantFrom(
  'lab [v2] (final)',
  '50%',
  'a%20b',
  'план',
  'a#b?c',
  '&amp;',
);
const urlArbitrary = fc.constantFrom(
  'https://youtu.be/a_b-C1d2E3_',
  'https://example.org/a(b?c=1&copy;',
);
const indentArbitrary = fc.integer({min: 1, max: 6});

const createBlockArbitrary = (type, required, optional = {}) =>
  fc
    .record(
      {...required, ...optional},
      {requiredKeys: Object.keys(required), noNullPrototype: true},
    )
    .map(content => ({type, content}));

const text = markupArbitrary;
const checked = fc.constant(true);

export const textBlockArbitrary = fc.oneof(
  ...['paragraph', 'quote', 'formula'].map(type =>
    createBlockArbitrary(type, {text}),
  ),
  ...['bullet', 'dash', 'numbered'].map(type =>
    createBlockArbitrary(type, {text}, {indent: indentArbitrary}),
  ),
  createBlockArbitrary('heading', {text, level: fc.integer({min: 1, max: 3})}),
  createBlockArbitrary('checklist', {text}, {checked, indent: indentArbitrary}),
  createBlockArbitrary('task', {text}, {checked, dueDay: dayArbitrary}),
  createBlockArbitrary(
    'code',
    {text},
    {language: fc.constantFrom('js', 'math', 'c++')},
  ),
  fc
    .tuple(urlArbitrary, fc.option(labelArbitrary, {nil: ''}))
    .map(([url, label]) => ({
      type: 'webCard',
      content: {url, kind: getWebCardKind(url) ?? 'page', text: label},
    })),
);

const referenceBlockArbitrary = fc.oneof(
  ...[
    ['image', name => `attachments/${name}.png`],
    ['file', name => `attachments/${name}.md`],
    ['docLink', name => `${name}.md`],
  ].map(([type, getPath]) =>
    createBlockArbitrary(type, {
      text: labelArbitrary,
      path: fileNameArbitrary.map(getPath),
    }),
  ),
);

/** An item is at most one level deeper than the item before it. */
function closeIndentGaps(blocks) {
  let maxIndent = 0;
  return blocks.map(({type, content: {indent = 0, ...content}}) => {
    const closedIndent = Math.min(indent, maxIndent);
    maxIndent = ['bullet', 'dash', 'numbered', 'checklist'].includes(type)
      ? closedIndent + 1
      : 0;
    return {
      type,
      content: closedIndent ? {...content, indent: closedIndent} : content,
    };
  });
}

export const createDocumentArbitrary = blockArbitrary =>
  fc.record({
    title: markupArbitrary.map(title => title.replaceAll('\n', ' ')),
    tags: fc.subarray(['007', 'no', 'two words', 'a, b', 'a: b', 'c#', '日本']),
    dayDate: fc.option(dayArbitrary),
    createdAt: fc.integer({min: 1, max: 1.7e12}),
    updatedAt: fc.integer({min: 1, max: 1.7e12}),
    blocks: fc.array(blockArbitrary, {maxLength: 8}).map(closeIndentGaps),
  });

export const documentArbitrary = createDocumentArbitrary(
  fc.oneof(
    {arbitrary: textBlockArbitrary, weight: 4},
    {arbitrary: referenceBlockArbitrary, weight: 1},
  ),
);

/** Writes each visible character of inline Markdown with its style. */
function describeInline(source) {
  const trimmedSource = source
    .split('\n')
    .map(line => line.trimEnd())
    .join('\n')
    .trimEnd();
  let description = '';
  let previousStyle = '';
  for (const span of parseInline(trimmedSource).filter(
    ({isMarker}) => !isMarker,
  )) {
    const style = ['bold', 'italic', 'strike', 'code']
      .filter(name => span[name])
      .join();
    description +=
      style === previousStyle ? span.text : `{${style}}${span.text}`;
    previousStyle = style;
  }
  return description;
}

/** Reduces blocks to what Reader shows, so that equivalent escapes compare equal. */
export const getVisibleBlocks = blocks =>
  closeIndentGaps(blocks).map(({type, content}) => ({
    type,
    content: INLINE_TEXT_TYPES.has(type)
      ? {...content, text: describeInline(content.text)}
      : content,
  }));
