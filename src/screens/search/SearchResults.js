import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchResultCell} from '../../components/cells/search_result_cell';
import {CardList} from '../../components/controls/card_list';
import {EmptyState} from '../../components/controls/empty_state';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {SectionHeader} from '../../components/controls/section_header';
import {useAnnouncement} from '../../components/hooks/use_announcement';
import {usePagedQuery} from '../../components/hooks/use_paged_query';
import {useStore} from '../../components/hooks/use_store';
import {ScrollContent} from '../../components/layout/scroll_content';
import {truncateText} from '../../utils/limits';

const MAX_QUOTED_LENGTH = 60;

export function SearchResults({query, onClear}) {
  const {t} = useTranslation();
  const {search} = useStore();
  const listRef = useRef(null);
  const loadPage = useCallback(
    page => search.findDocuments(query, page),
    [search, query],
  );
  const results = usePagedQuery(loadPage, ['document', 'block', 'folder']);
  const {rows} = results;
  const countLabel =
    rows &&
    t(results.hasMore ? 'search.partialResultCount' : 'search.resultCount', {
      count: rows.length,
    });
  useAnnouncement(countLabel);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  if (!rows || results.error) {
    return <QueryPlaceholder query={results} />;
  }
  if (rows.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="search"
          title={t('search.emptyTitle', {
            query: truncateText(query.trim(), MAX_QUOTED_LENGTH),
          })}
          message={t('search.emptyMessage')}
          action={{
            label: t('search.clear'),
            variant: 'secondary',
            onPress: onClear,
          }}
          style={styles.empty}
        />
      </ScrollContent>
    );
  }
  return (
    <CardList
      ref={listRef}
      data={rows}
      keyExtractor={result => result.id}
      header={
        <View aria-live="polite">
          <SectionHeader title={countLabel} />
        </View>
      }
      renderRow={result => <SearchResultCell result={result} />}
      onEndReached={results.loadMore}
    />
  );
}

const styles = StyleSheet.create({empty: {justifyContent: 'flex-start'}});
