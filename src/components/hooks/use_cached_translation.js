import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/**
 * Returns a `t` that remembers each string without options, until the language
 * changes. It serves the rows of long lists, where i18next's lookups add up.
 */
export function useCachedTranslation() {
  const {t} = useTranslation();
  return useMemo(() => {
    const stringsByKey = new Map();
    return (key, options) => {
      if (options) {
        return t(key, options);
      }
      if (!stringsByKey.has(key)) {
        stringsByKey.set(key, t(key));
      }
      return stringsByKey.get(key);
    };
  }, [t]);
}
