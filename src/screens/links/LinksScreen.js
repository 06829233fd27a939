import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LinkCell} from '../../components/cells/link_cell';
import {CardSegment} from '../../components/controls/card_segment';
import {IconButton} from '../../components/controls/icon_button';
import {LIST_PROPS} from '../../components/controls/list_props';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {SearchField} from '../../components/controls/search_field';
import {SectionHeader} from '../../components/controls/section_header';
import {TabHeader} from '../../components/header/tab_header';
import {useBottomInset} from '../../components/hooks/use_bottom_inset';
import {usePagedQuery} from '../../components/hooks/use_paged_query';
import {useStore} from '../../components/hooks/use_store';
import {useToday} from '../../components/hooks/use_today';
import {Screen} from '../../components/layout/screen';
import {showSheet} from '../../components/sheets/show_sheet';
import {LINK_TOPICS} from '../../stores/LinksStore';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {LinkStatusTabs} from './LinkStatusTabs';
import {LinksEmptyState} from './LinksEmptyState';
import {buildLinkItems} from './link_sections';

export function LinksScreen() {
  const {t} = useTranslation();
  const {links, toast} = useStore();
  const today = useToday();
  const bottomInset = useBottomInset();
  const [status, setStatus] = useState(null);
  // Null while the filter field is hidden.
  const [filter, setFilter] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const loadPage = useCallback(
    page => links.listLinks({...page, status, filter: filter ?? ''}),
    [links, status, filter],
  );
  const query = usePagedQuery(loadPage, LINK_TOPICS);
  const items = useMemo(
    () => buildLinkItems(query.rows ?? [], today, t),
    [query.rows, today, t],
  );

  function changeFilter(nextFilter) {
    setFilter(nextFilter);
    setSelectedId(null);
  }

  // An existing link may lie far down the list, so the filter brings it into view.
  async function addLink() {
    const result = await showSheet('addLink');
    if (result) {
      setStatus(null);
      setFilter(result.isNew ? null : result.link.url);
      setSelectedId(result.isNew ? null : result.link.id);
      toast.show({
        message: t(result.isNew ? 'links.added' : 'links.alreadyAdded'),
      });
    }
  }

  function renderItem({item}) {
    return (
      <View style={styles.item}>
        {item.link ? (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <LinkCell link={item.link} isSelected={item.key === selectedId} />
          </CardSegment>
        ) : (
          <SectionHeader title={item.title} />
        )}
      </View>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('tabs.links')}
        actions={
          <>
            <IconButton
              icon="list-filter"
              label={t('links.filter')}
              color={filter === null ? 'text' : 'accent'}
              aria-expanded={filter !== null}
              onPress={() => changeFilter(filter === null ? '' : null)}
            />
            <IconButton
              icon="plus"
              size={24}
              label={t('links.add')}
              onPress={addLink}
            />
          </>
        }>
        <LinkStatusTabs status={status} onChange={setStatus} />
        {filter !== null && (
          <SearchField
            label={t('links.filter')}
            placeholder={t('links.filterPlaceholder')}
            value={filter}
            onChangeText={changeFilter}
            autoFocus={filter === ''}
            style={styles.filter}
          />
        )}
      </TabHeader>
      {(!query.rows || query.error) && <QueryPlaceholder query={query} />}
      {!query.error && query.rows?.length === 0 && (
        <LinksEmptyState
          status={status}
          isFiltered={Boolean(filter?.trim())}
          onAddLink={addLink}
          onClearFilter={() => changeFilter(null)}
        />
      )}
      {!query.error && items.length > 0 && (
        <FlashList
          key={status}
          data={items}
          extraData={selectedId}
          renderItem={renderItem}
          keyExtractor={item => item.key}
          getItemType={item => (item.link ? 'link' : 'header')}
          onEndReached={query.loadMore}
          {...LIST_PROPS}
          contentContainerStyle={{paddingBottom: bottomInset + 24}}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: CONTENT_COLUMN,
  filter: {marginTop: 6, marginBottom: 4},
});
