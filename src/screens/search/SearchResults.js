import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchResultCell} from '../../components/cells/search_result_cell';
import {CardSegment} from '../../components/controls/card_segment';
import {EmptyState} from '../../components/controls/empty_state';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {SectionHeader} from '../../components/controls/section_header';
import {useBottomInset} from '../../components/hooks/use_bottom_inset';
import {usePagedQuery} from '../../components/hooks/use_paged_query';
import {useStore} from '../../components/hooks/use_store';
import {ScrollContent} from '../../components/layout/scroll_content';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {truncateText} from '../../utils/limits';

const MAX_QUOTED_LENGTH = 60;

export function SearchResults({query, onClear}) {
  const {t} = useTranslation();
  const {search} = useStore();
  const bottomInset = useBottomInset();
  const list = useRef(null);
  const loadPage = useCallback(
    page => search.findDocuments(query, page),
    [search, query],
  );
  const results = usePagedQuery(loadPage, ['document', 'block', 'folder']);
  const {rows} = results;

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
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
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={result => result.id}
      ListHeaderComponent={
        <View style={styles.item} aria-live="polite">
          <SectionHeader
            title={t(
              results.hasMore
                ? 'search.partialResultCount'
                : 'search.resultCount',
              {count: rows.length},
            )}
          />
        </View>
      }
      renderItem={({item, index}) => (
        <View style={styles.item}>
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <SearchResultCell result={item} />
          </CardSegment>
        </View>
      )}
      onEndReached={results.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom: bottomInset + 24}}
    />
  );
}

const styles = StyleSheet.create({
  item: CONTENT_COLUMN,
  empty: {justifyContent: 'flex-start'},
});
