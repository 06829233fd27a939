import {LANGUAGES, matchLanguage} from '../../src/i18n/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenStrings(child, [...path, key]),
      );
}

const loadStrings = language =>
  new Map(flattenStrings(LANGUAGES[language].loadStrings()));
const findPlaceholders = text => (text.match(/{{.*?}}/g) ?? []).sort();

const english = loadStrings('en');

/** Returns the keys that `language` needs: each English key, with its own plural forms. */
function listExpectedKeys(language) {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...english.keys()].flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : key,
  );
  return [...new Set(keys)].sort();
}

test('offers eleven languages', () => {
  expect(Object.keys(LANGUAGES).sort().join(' ')).toBe(
    'de en es fr it ja ko nl pt ru zh',
  );
});

describe.each(Object.keys(LANGUAGES))('%s', language => {
  const strings = loadStrings(language);

  test('has every key and plural form, and no other', () => {
    expect([...strings.keys()].sort()).toEqual(listExpectedKeys(language));
  });

  test('has no empty string', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  // A singular may spell out its count only where the English one does, and
  // only in a language whose singular is never 0 or 21.
  test('keeps the placeholders of each string', () => {
    const rules = new Intl.PluralRules(language);
    const isSingularExact =
      rules.select(0) !== 'one' && rules.select(21) !== 'one';
    const mismatchedKeys = [...strings.keys()].filter(key => {
      const references = [
        key.replace(PLURAL_SUFFIX, '_other'),
        ...(isSingularExact && english.has(key) ? [key] : []),
      ];
      const placeholders = findPlaceholders(strings.get(key)).join();
      return references.every(
        reference =>
          findPlaceholders(english.get(reference)).join() !== placeholders,
      );
    });
    expect(mismatchedKeys).toEqual([]);
  });
});

test.each([
  [['de-AT', 'en-US'], 'de'],
  [['sv-SE', 'pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
  [['sv-SE'], 'en'],
])(
  'matches the device languages %j to %s',
  (languageTags, expectedLanguage) => {
    expect(matchLanguage(languageTags)).toBe(expectedLanguage);
  },
);
