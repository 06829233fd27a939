import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../i18n/formatting';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {CardSegment} from '../controls/card_segment';
import {QueryPlaceholder} from '../controls/query_placeholder';
import {SectionHeader} from '../controls/section_header';
import {useBottomInset} from '../hooks/use_bottom_inset';
import {AgendaItem} from './agenda_item';
import {ConnectPrompt} from './connect_prompt';
import {EmptyDay} from './empty_day';
import {useAgenda} from './use_agenda';

/** The items of `day`, beneath `children`, which scroll with them. */
export function AgendaList({day, today, isCompact, dayActions, children}) {
  const {t} = useTranslation();
  const query = useAgenda(day, today);
  const items = query.error ? undefined : query.data;
  const paddingBottom = useBottomInset() + 24;
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom}}
      ListHeaderComponent={
        <View style={styles.column}>
          {children}
          <SectionHeader
            title={formatDate(day, 'weekdayMonthDay')}
            action={{
              label: t('calendar.addDocument'),
              onPress: dayActions.addDocument,
            }}
            style={styles.sectionHeader}
          />
        </View>
      }
      renderItem={({item, index}) => (
        <View style={styles.column}>
          <CardSegment
            isFirst={index === 0}
            isLast={index === items.length - 1}>
            <AgendaItem key={item.key} item={item} />
          </CardSegment>
        </View>
      )}
      ListEmptyComponent={
        <View style={styles.column}>
          {items ? (
            <EmptyDay
              isCompact={isCompact}
              onCreateDocument={dayActions.createDocument}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.column}>
          <ConnectPrompt />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  sectionHeader: {marginTop: 0},
});
