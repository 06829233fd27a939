import {act, renderHook} from '@testing-library/react-native';
import {useCachedTranslation} from '../../src/components/hooks/use_cached_translation';
import {applyLanguage} from '../../src/i18n/i18n';

const PREFERENCES = {languageTags: ['en-US'], firstWeekday: 0};

beforeEach(() => applyLanguage('en', PREFERENCES));

test('a change of language replaces the cached strings', () => {
  const {result} = renderHook(useCachedTranslation);
  expect(result.current('common.cancel')).toBe('Cancel');
  act(() => applyLanguage('de', PREFERENCES));
  expect(result.current('common.cancel')).toBe('Abbrechen');
});

test('a string with options follows them', () => {
  const {result} = renderHook(useCachedTranslation);
  expect(
    [1, 2].map(count => result.current('common.linkCount', {count})),
  ).toEqual(['1 link', '2 links']);
});
