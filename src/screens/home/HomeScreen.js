import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TodaySection} from '../../components/calendar/today_section';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/controls/empty_state';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {FavoritesSection} from '../../components/favorites/favorites_section';
import {TabHeader} from '../../components/header/tab_header';
import {useBottomInset} from '../../components/hooks/use_bottom_inset';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useNewDocument} from '../../components/hooks/use_new_document';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {SCREEN_PADDING} from '../../theme/tokens';
import {Greeting} from './Greeting';
import {RecentSection} from './RecentSection';

const FLOATING_BUTTON_MARGIN = 16;
const FLOATING_BUTTON_CLEARANCE = 92;

export function HomeScreen() {
  const {t} = useTranslation();
  const {documents} = useStore();
  const bottomInset = useBottomInset();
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
      <ScrollContent
        bottomPadding={hasDocuments ? FLOATING_BUTTON_CLEARANCE : 24}>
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
      {hasDocuments && (
        <View
          style={[
            styles.floatingArea,
            {bottom: bottomInset + FLOATING_BUTTON_MARGIN},
          ]}>
          <Button {...newDocumentAction} style={styles.floatingButton} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingArea: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingButton: {
    maxWidth: '100%',
    paddingHorizontal: 20,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)',
  },
});
