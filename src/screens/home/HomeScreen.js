import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TodaySection} from '../../components/calendar/today_section';
import {EmptyState} from '../../components/controls/empty_state';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {FavoritesSection} from '../../components/favorites/favorites_section';
import {TabHeader} from '../../components/header/tab_header';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useNewDocument} from '../../components/hooks/use_new_document';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {Greeting} from './Greeting';
import {
  NEW_DOCUMENT_BUTTON_CLEARANCE,
  NewDocumentButton,
} from './NewDocumentButton';
import {RecentSection} from './RecentSection';

export function HomeScreen() {
  const {t} = useTranslation();
  const {documents} = useStore();

  const openNewDocument = useNewDocument();
  const recentQuery = useLiveQuery(documents.listRecent, [
    'document',
    'block',
    'recent',
  ]);
  const recentDocuments = recentQuery.data;
  const hasDocuments = recentDocuments?.length > 0;
  const newDocumentAction = {
    label: t('common.newDocument'),
    icon: 'square-pen',
    onPress: () => openNewDocument(),
  };

  return (
    <Screen>
      <TabHeader />
      <View style={styles.body}>
        <ScrollContent
          bottomPadding={hasDocuments ? NEW_DOCUMENT_BUTTON_CLEARANCE : 24}>
          <Greeting />
          <FavoritesSection />
          <TodaySection />
          {!recentDocuments && <QueryPlaceholder query={recentQuery} />}
          {recentDocuments?.length === 0 && (
            <EmptyState
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
              action={newDocumentAction}
            />
          )}
          {hasDocuments && <RecentSection documents={recentDocuments} />}
        </ScrollContent>
        {hasDocuments && <NewDocumentButton {...newDocumentAction} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({body: {flex: 1}});
