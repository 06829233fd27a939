import {MAX_TEXT_BYTES} from '../../../src/utils/limits';
import {openTestDatabase} from '../../support/database';
import {
  getShownLines,
  getStoredLines,
  insertText,
  openSession,
  typeKeys,
} from '../../support/editor_session';

const SHEET_URL = 'https://docs.google.com/spreadsheets/d/abc123/edit';

const openLines = async lines => openSession(await openTestDatabase(), lines);

describe('Markdown shortcuts', () => {
  test.each([
    ['# ', 'heading level=1: |'],
    ['### ', 'heading level=3: |'],
    ['- ', 'dash: |'],
    ['* ', 'bullet: |'],
    ['1. ', 'numbered: |'],
    ['[] ', 'checklist: |'],
    ['- [x] ', 'checklist checked: |'],
    ['> ', 'quote: |'],
    ['```', 'code: |'],
    ['＃\u3000', 'heading level=1: |'],
    ['１．\u3000', 'numbered: |'],
    ['【】 ', 'checklist: |'],
    ['2027. ', '2027. |'],
    ['#tag ', '#tag |'],
    ['a - ', 'a - |'],
  ])('typing "%s" gives "%s"', async (keys, expected) => {
    const session = await openLines(['|']);
    typeKeys(session, keys);
    expect(getShownLines(session)).toEqual([expected]);
  });

  test('a prefix typed before text converts the line', async () => {
    const session = await openLines(['|Plan']);
    typeKeys(session, '## ');
    expect(getShownLines(session)).toEqual(['heading level=2: |Plan']);
  });

  test('undo gives the prefix back, and typing on leaves it as text', async () => {
    const session = await openLines(['|']);
    typeKeys(session, '- ');
    session.undo();
    typeKeys(session, 'a');
    expect(getShownLines(session)).toEqual(['- a|']);
  });
});

test.each([
  ['/', 'blockChooser'],
  ['／', 'blockChooser'],
  ['see [[', 'documentLink'],
  ['见【【', 'documentLink'],
  ['a/', undefined],
  ['【見出し】【', undefined],
])('typing "%s" raises the notice %s', async (keys, expected) => {
  const session = await openLines(['|']);
  typeKeys(session, keys);
  expect(session.notice?.name).toBe(expected);
});

test('Tab indents a list item', async () => {
  const session = await openLines(['bullet: a|']);
  typeKeys(session, '\t');
  expect(getShownLines(session)).toEqual(['bullet indent=1: a|']);
});

describe('paste', () => {
  test.each([
    ['lines become blocks', ['a|z'], 'b\r\nc\r\nd', ['ab', 'c', 'd|z']],
    [
      'outer newlines break the line',
      ['a|z'],
      '\nb\nc\n',
      ['a', 'b', 'c', '|z'],
    ],
    [
      'plain lines continue a list',
      ['checklist: |'],
      'oats\nfigs',
      ['checklist: oats', 'checklist: figs|'],
    ],
    [
      'Markdown replaces an empty line',
      ['|'],
      '# Plan\n\n* a\n* b',
      ['heading level=1: Plan', 'bullet: a', 'bullet: b|'],
    ],
    [
      'the caret continues after a code block',
      ['a|'],
      '```\nx\n```',
      ['a', 'code: x', '|'],
    ],
    [
      'code takes the text as it is',
      ['code: |'],
      '# a\n- b',
      ['code: # a\n- b|'],
    ],
    [
      'the first line becomes the title',
      ['title: |', ''],
      '# Trip\nDay one',
      ['title: Trip', 'Day one|'],
    ],
    [
      'a card URL replaces an empty line',
      ['|'],
      SHEET_URL,
      ['webCard kind=sheet: ', '|'],
    ],
    [
      'a card URL goes below text',
      ['see |'],
      SHEET_URL,
      ['see |', 'webCard kind=sheet: '],
    ],
    [
      'a card URL completes a Markdown link',
      ['[a](|'],
      SHEET_URL,
      [`[a](${SHEET_URL}|`],
    ],
    [
      'another URL stays text',
      ['|'],
      'https://example.org',
      ['https://example.org|'],
    ],
    [
      'a URL links the selected words',
      ['«tram» 28'],
      'https://example.org',
      ['[tram](https://example.org)| 28'],
    ],
    [
      'a URL over part of a label retargets the whole link',
      ['[old «tram»](https://example.com)'],
      'https://example.org',
      ['[old tram](https://example.org)|'],
    ],
  ])('%s', async (name, before, text, after) => {
    const session = await openLines(before);
    insertText(session, text);
    expect(getShownLines(session)).toEqual(after);
  });

  test('undo turns a card back into its URL', async () => {
    const session = await openLines(['|']);
    insertText(session, SHEET_URL);
    session.undo();
    expect(getShownLines(session)).toEqual([`${SHEET_URL}|`]);
  });

  test('5 MB is stored in full', async () => {
    const session = await openLines(['|']);
    const lines = Array.from({length: MAX_TEXT_BYTES / 256}, (_, index) =>
      `Line ${index} `.padEnd(255, 'word'),
    );
    insertText(session, `${lines.join('\n')}\n`);
    await session.saver.flush();
    expect(await getStoredLines(session)).toEqual(lines);
  }, 60000);

  test('more than 5 MB of UTF-8 is refused, and the selection survives', async () => {
    const session = await openLines(['«keep» this']);
    insertText(session, 'я'.repeat(MAX_TEXT_BYTES / 2 + 1));
    expect([getShownLines(session), session.notice]).toEqual([
      ['«keep» this'],
      {name: 'pasteTooLarge'},
    ]);
  });
});

describe('title length', () => {
  const FULL_TITLE = '😀'.repeat(200);

  test('text past the end continues in the first block', async () => {
    const session = await openLines([`title: ${FULL_TITLE}|`, '']);
    typeKeys(session, 'more');
    expect(getShownLines(session)).toEqual([`title: ${FULL_TITLE}`, 'more|']);
  });

  test('text inside a full title is refused', async () => {
    const session = await openLines([`title: |${FULL_TITLE}`, '']);
    typeKeys(session, 'a');
    expect([getShownLines(session), session.notice]).toEqual([
      [`title: |${FULL_TITLE}`, ''],
      {name: 'titleTooLong'},
    ]);
  });
});

describe('undo', () => {
  test('reverts one word at a time', async () => {
    const session = await openLines(['|']);
    typeKeys(session, 'take the tram');
    session.undo();
    expect(getShownLines(session)).toEqual(['take the |']);
    session.undo();
    expect(getShownLines(session)).toEqual(['take |']);
  });

  test('a new edit ends redo', async () => {
    const session = await openLines(['|']);
    typeKeys(session, 'a\n');
    session.undo();
    typeKeys(session, 'b');
    expect(session.canRedo).toBe(false);
  });
});
