import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDate} from '../../i18n/formatting';
import {capitalizeText} from '../../utils/capitalization';
import {CardList} from '../controls/card_list';
import {QueryPlaceholder} from '../controls/query_placeholder';
import {SectionHeader} from '../controls/section_header';
import {AgendaItem} from './agenda_item';
import {ConnectPrompt} from './connect_prompt';
import {EmptyDay} from './empty_day';
import {useAgenda} from './use_agenda';

/** The items of `day`, beneath `children`, which scroll with them. */
export function AgendaList({day, today, isCompact, dayActions, children}) {
  const {t} = useTranslation();
  const query = useAgenda(day, today);
  const items = query.error ? undefined : query.data;

  return (
    <CardList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      header={
        <>
          {children}
          <SectionHeader
            title={capitalizeText(formatDate(day, 'weekdayMonthDay'))}
            action={{
              label: t('calendar.addDocument'),
              onPress: dayActions.addDocument,
            }}
            style={styles.sectionHeader}
          />
        </>
      }
      renderRow={item => <AgendaItem key={item.key} item={item} />}
      placeholder={
        items ? (
          <EmptyDay
            isCompact={isCompact}
            onCreateDocument={dayActions.createDocument}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
      footer={<ConnectPrompt />}
    />
  );
}

const styles = StyleSheet.create({sectionHeader: {marginTop: 0}});
