import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/controls/empty_state';
import {SearchField} from '../../components/controls/search_field';
import {TabHeader} from '../../components/header/tab_header';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {SearchResults} from './SearchResults';

export function SearchScreen({route}) {
  const {t} = useTranslation();
  const inputRef = useRef(null);
  const [query, setQuery] = useState('');
  const isEmpty = query.trim() === '';

  // The keyboard opens for a new search, but not on return from a result.
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) {
        inputRef.current?.focus();
      }
    }, [isEmpty]),
  );

  // Each use of the search key command passes new params.
  useEffect(() => {
    if (route.params?.focusesField) {
      inputRef.current.focus();
    }
  }, [route.params]);

  return (
    <Screen>
      <TabHeader title={t('tabs.search')}>
        <SearchField
          ref={inputRef}
          label={t('tabs.search')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
          style={styles.field}
        />
      </TabHeader>
      {isEmpty ? (
        <ScrollContent>
          <EmptyState
            icon="search"
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
            style={styles.prompt}
          />
        </ScrollContent>
      ) : (
        <SearchResults query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {marginTop: 2, marginBottom: 4},
  prompt: {justifyContent: 'flex-start'},
});
