import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DocumentCell} from '../../cells/document_cell';
import {EmptyState} from '../../controls/empty_state';
import {QueryPlaceholder} from '../../controls/query_placeholder';
import {SearchField} from '../../controls/search_field';
import {usePagedQuery} from '../../hooks/use_paged_query';
import {useStore} from '../../hooks/use_store';
import {SheetList} from '../library/sheet_list';
import {Sheet, useCloseSheet} from '../sheet';

// A fixed height keeps the filter field still while the results change.
const VISIBLE_ROW_COUNT = 7;

/** Lists every visible document but `excludedId`. Resolves with {id, displayTitle}. */
export function DocumentPickerSheet({title, excludedId}) {
  const {t} = useTranslation();
  const {blocks} = useStore();
  const closeSheet = useCloseSheet();
  const [filter, setFilter] = useState('');
  const loadPage = useCallback(
    ({limit}) => blocks.listLinkTargets({query: filter, excludedId, limit}),
    [blocks, excludedId, filter],
  );
  const query = usePagedQuery(loadPage, ['document']);
  const {rows} = query;
  const selectDocument = ({id, displayTitle}) => closeSheet({id, displayTitle});

  const emptyMessage = rows ? (
    <EmptyState
      icon={filter.trim() ? 'search' : 'file-symlink'}
      title={
        filter.trim()
          ? t('blocks.picker.noMatch', {query: filter.trim()})
          : t('blocks.picker.empty')
      }
    />
  ) : (
    <QueryPlaceholder query={query} />
  );

  return (
    <Sheet
      title={title ?? t('blocks.picker.title')}
      isScrollable={false}
      header={
        <SearchField
          label={t('blocks.picker.filter')}
          value={filter}
          onChangeText={setFilter}
          onSubmitEditing={() =>
            filter.trim() &&
            !query.isLoading &&
            rows?.length > 0 &&
            selectDocument(rows[0])
          }
        />
      }>
      <SheetList
        data={rows ?? []}
        rowCount={VISIBLE_ROW_COUNT}
        keyExtractor={document => document.id}
        renderRow={document => (
          <DocumentCell
            document={document}
            onPress={() => selectDocument(document)}
          />
        )}
        ListEmptyComponent={emptyMessage}
        onEndReached={query.loadMore}
      />
    </Sheet>
  );
}
