import {
  buildSnippet,
  buildTermPattern,
} from '../../src/utils/search_highlights';
import {parseQuery} from '../../src/utils/search_text';

const getSnippet = (text, query) =>
  buildSnippet(text, buildTermPattern(parseQuery(query)))
    .map(segment => segment.text)
    .join('');

test('a short text is the whole snippet', () => {
  expect(getSnippet('Take the tram', 'tram')).toBe('Take the tram');
});

test('a long text ends after a whole word, with an ellipsis', () => {
  expect(getSnippet(`tram ${'viewpoint '.repeat(40)}`, 'tram')).toMatch(
    / viewpoint …$/,
  );
});

test('a preview that was cut inside a word ends with an ellipsis', () => {
  const preview = 'sardines '.repeat(20).slice(0, 120);
  expect(getSnippet(preview, 'lisbon')).toMatch(/ sardines …$/);
});

test('a text without spaces keeps its match', () => {
  expect(getSnippet(`地図${'あ'.repeat(200)}`, '地図')).toMatch(/^地図あ+ …$/);
});
