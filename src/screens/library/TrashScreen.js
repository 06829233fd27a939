import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/button';
import {CardList} from '../../components/controls/card_list';
import {EmptyState} from '../../components/controls/empty_state';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {Text} from '../../components/controls/text';
import {ScreenHeader} from '../../components/header/screen_header';
import {usePagedQuery} from '../../components/hooks/use_paged_query';
import {useStore} from '../../components/hooks/use_store';
import {showTab} from '../../components/layout/navigation_ref';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {TrashRow} from '../../components/library/trash_row';
import {useTrashActions} from '../../components/library/use_trash_actions';
import {TRASH_RETENTION_DAYS} from '../../utils/limits';

export function TrashScreen() {
  const {t} = useTranslation();

  const actions = useTrashActions();
  const query = usePagedQuery(useStore().library.listTrashedDocuments, [
    'document',
  ]);
  const {rows} = query;
  const retention = t('library.trash.retention', {count: TRASH_RETENTION_DAYS});

  return (
    <Screen>
      <ScreenHeader isInSidebar title={t('library.trash.title')}>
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
        <CardList
          data={rows}
          keyExtractor={document => document.id}
          renderRow={document => (
            <TrashRow document={document} actions={actions} />
          )}
          header={
            <Text
              variant="secondary"
              color="textSecondary"
              style={styles.retention}>
              {retention}
            </Text>
          }
          onEndReached={query.loadMore}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  retention: {paddingTop: 6, paddingBottom: 12},
  emptyButton: {maxWidth: '55%'},
});
