import {getLinkDraft, insertLink} from '../../src/editor/link_commands';
import {createState, runCommand} from '../support/editor_notation';

const LINK = {label: 'map', url: 'https://example.com'};

test.each([
  ['the tr|am', {label: 'tram', url: ''}],
  ['see exam|ple.org', {label: '', url: 'https://example.org'}],
  [
    '[the «old» map](https://example.org)',
    {label: 'the old map', url: 'https://example.org'},
  ],
])('the link draft of "%s" is %j', (line, expected) => {
  expect(getLinkDraft(createState([line]))).toEqual(expected);
});

test.each([
  ['a bare address', 'see exam|ple.org now'],
  ['a labelled link', 'see [pl|an](https://example.org) now'],
])('insertLink replaces all of %s around the caret', (name, line) => {
  expect(runCommand([line], insertLink, LINK)).toEqual([
    'see [map](https://example.com)| now',
  ]);
});

test('insertLink escapes brackets in the label and parentheses in the URL', () => {
  expect(
    runCommand(['see «x»'], insertLink, {
      label: 'a [1]',
      url: 'https://example.org/a_(b)',
    }),
  ).toEqual(['see [a \\[1\\]](https://example.org/a_%28b%29)|']);
});
