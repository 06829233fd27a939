import fc from 'fast-check';
import {extractLinks, normalizeUrl} from '../../src/utils/link_detection';
import {markupArbitrary} from '../support/markdown_arbitraries';
import LINK_CASES from './link_cases.json';

const SETTINGS = {seed: 20270110, numRuns: 2000};

const extractUrls = text => extractLinks(text).map(link => link.url);

describe('extractLinks', () => {
  test.each(LINK_CASES)('$group: $text', ({text, expected}) => {
    expect(extractUrls(text)).toEqual(expected);
  });

  test.each([
    ['HTTPS://Example.ORG/Path/', 'https://example.org/Path/'],
    ['https://example.org/', 'https://example.org'],
    ['example.org:8080/a', 'https://example.org:8080/a'],
    ['www.notes.md', 'https://www.notes.md'],
    ['163.com', 'https://163.com'],
    ['shop.co.id', 'https://shop.co.id'],
    ['example.org.Next sentence', 'https://example.org'],
    ['an example.com-based shop', 'https://example.com'],
    ['see—example.org—now', 'https://example.org'],
    ['_https://example.org/a_', 'https://example.org/a'],
    ['**https://example.org/a**, then', 'https://example.org/a'],
    ['~~example.org/a~~', 'https://example.org/a'],
    ['https://example.org/a\\_b', 'https://example.org/a_b'],
    ['https://my_host.example.org/a', 'https://my_host.example.org/a'],
    ['https://example.org/を参照', 'https://example.org'],
    ['https://example.org/2024年度.pdf', 'https://example.org/2024年度.pdf'],
    ['[example.com](example.org)', 'https://example.org'],
    ['[a](https://example.org "Title")', 'https://example.org'],
  ])('finds one URL in %s', (text, expected) => {
    expect(extractUrls(text)).toEqual([expected]);
  });

  test.each([
    'ftp://example.org/a',
    'src/app.dev',
    'my_file.app',
    'console.info()',
    '@ann.example.org',
    'first.co+tag@example.org',
    '[notes](notes.md)',
    '``a ` example.org``',
  ])('finds nothing in %s', text => {
    expect(extractUrls(text)).toEqual([]);
  });

  test('locates each URL as it is written', () => {
    const text = '😀 Example.org and [a](web.dev/b)';
    const slices = extractLinks(text).map(({start, end}) =>
      text.slice(start, end),
    );
    expect(slices).toEqual(['Example.org', 'web.dev/b']);
  });

  test('finds a generated URL in any surrounding punctuation', () => {
    const urlArbitrary = fc
      .tuple(
        fc.constantFrom('', 'www.', 'https://', 'http://'),
        fc.stringMatching(/^[a-z]{3,10}(\.[a-z]{2,8})?$/),
        fc.constantFrom('.com', '.de', '.co.uk', '.io', '.dev'),
        fc.stringMatching(/^(\/[A-Za-z0-9]{1,8}){0,3}(\?a=[0-9]{1,3})?$/),
      )
      .map(parts => parts.join(''));
    const wrapperArbitrary = fc.constantFrom(
      '|',
      '(|)',
      '[|].',
      '"|"',
      '«|»,',
      '**|**',
      '_|_',
      '见|。',
      '|を見て',
      '|?!',
      '<|>',
    );
    fc.assert(
      fc.property(urlArbitrary, wrapperArbitrary, (url, wrapper) => {
        expect(extractUrls(`see ${wrapper.replace('|', url)} now`)).toEqual([
          normalizeUrl(url),
        ]);
      }),
      SETTINGS,
    );
  });

  test('returns ordered ranges and normalized http(s) URLs for any text', () => {
    const fragmentArbitrary = fc.oneof(
      markupArbitrary,
      fc.string({unit: 'binary', maxLength: 3}),
      fc.constantFrom(
        'https://',
        'file://',
        'www.',
        '.org',
        '.中国',
        '/',
        '@',
        ':80',
        '.',
      ),
    );
    fc.assert(
      fc.property(fc.array(fragmentArbitrary), fragments => {
        let previousEnd = 0;
        for (const {url, start, end} of extractLinks(fragments.join(''))) {
          expect(url).toMatch(/^https?:\/\/\S+$/);
          expect(normalizeUrl(url)).toBe(url);
          expect(start).toBeGreaterThanOrEqual(previousEnd);
          expect(end).toBeGreaterThan(start);
          previousEnd = end;
        }
      }),
      SETTINGS,
    );
  });

  // A quadratic scan of this much text would not end within the test's timeout.
  test.each(['a', 'a.', '.aa', 'http://', 'a.co/(', '[a](', '`', '\\', '漢.'])(
    'finds the URL after a megabyte of %s',
    unit => {
      const text = `${unit.repeat(1e6 / unit.length)}\n example.org`;
      expect(extractUrls(text).at(-1)).toBe('https://example.org');
    },
  );
});

describe('normalizeUrl', () => {
  test.each([
    ['  Example.ORG/ ', 'https://example.org'],
    ['HTTP://Example.org/A?B#C', 'http://example.org/A?B#C'],
    ['münchen.de', 'https://münchen.de'],
    ['example.md', 'https://example.md'],
    ['localhost:3000', 'https://localhost:3000'],
    ['192.168.1.1/admin', 'https://192.168.1.1/admin'],
    ['http://intranet', 'http://intranet'],
  ])('normalizes %s', (input, expected) => {
    expect(normalizeUrl(input)).toBe(expected);
  });

  test.each([
    '',
    'word',
    'two words.com',
    'index.js',
    'me@example.org',
    'https://',
    'file:///etc/hosts',
    'data:text/html,a',
    'example.org:99999',
    'example..org',
    '1.2.3',
  ])('rejects "%s"', input => {
    expect(normalizeUrl(input)).toBeNull();
  });
});
