import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/button';
import {CardSegment} from '../../components/controls/card_segment';
import {EmptyState} from '../../components/controls/empty_state';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {Text} from '../../components/controls/text';
import {ScreenHeader} from '../../components/header/screen_header';
import {useBottomInset} from '../../components/hooks/use_bottom_inset';
import {usePagedQuery} from '../../components/hooks/use_paged_query';
import {useStore} from '../../components/hooks/use_store';
import {showTab} from '../../components/layout/navigation_ref';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {TrashRow} from '../../components/library/trash_row';
import {useTrashActions} from '../../components/library/use_trash_actions';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {TRASH_RETENTION_DAYS} from '../../utils/limits';

export function TrashScreen() {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const actions = useTrashActions();
  const query = usePagedQuery(useStore().library.listTrashedDocuments, [
    'document',
  ]);
  const {rows} = query;
  const retention = t('library.trash.retention', {count: TRASH_RETENTION_DAYS});

  const renderItem = ({item, index}) => (
    <View style={styles.column}>
      <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        <TrashRow document={item} actions={actions} />
      </CardSegment>
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={t('library.trash.title')}>
        {rows?.length > 0 && (
          <Button
            variant="plainDanger"
            label={t('library.trash.empty')}
            onPress={actions.emptyTrash}
            style={styles.emptyButton}
          />
        )}
      </ScreenHeader>
      {!rows && <QueryPlaceholder query={query} />}
      {rows?.length === 0 && (
        <ScrollContent>
          <EmptyState
            icon="trash-2"
            title={t('library.trash.isEmpty')}
            message={retention}
            action={{
              label: t('library.trash.backToLibrary'),
              variant: 'secondary',
              onPress: () => showTab('Library'),
            }}
          />
        </ScrollContent>
      )}
      {rows?.length > 0 && (
        <FlashList
          data={rows}
          keyExtractor={document => document.id}
          renderItem={renderItem}
          ListHeaderComponent={
            <Text
              variant="secondary"
              color="textSecondary"
              style={[styles.column, styles.retention]}>
              {retention}
            </Text>
          }
          onEndReached={query.loadMore}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={{paddingBottom: bottomInset + 24}}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  retention: {paddingTop: 6, paddingBottom: 12},
  emptyButton: {maxWidth: '55%'},
});
