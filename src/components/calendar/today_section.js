import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Card} from '../controls/card';
import {Row} from '../controls/row';
import {SectionHeader} from '../controls/section_header';
import {useToday} from '../hooks/use_today';
import {AgendaItem} from './agenda_item';
import {useAgenda} from './use_agenda';
import {useEventRefresh} from './use_event_refresh';

const MAX_ROW_COUNT = 4;

/** Home's view of today. It renders nothing on an empty day. */
export const TodaySection = observer(function TodaySection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const items = useAgenda(today, today).data ?? [];
  useEventRefresh({startDay: today, endDay: today});
  if (items.length === 0) {
    return null;
  }
  const shownCount =
    items.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : items.length;
  const openCalendar = () => navigation.navigate('Calendar', {day: today});
  return (
    <>
      <SectionHeader
        title={t('common.today')}
        action={{label: t('calendar.title'), onPress: openCalendar}}
      />
      <Card>
        {items.slice(0, shownCount).map(item => (
          <AgendaItem key={item.key} item={item} />
        ))}
        {items.length > shownCount && (
          <Row
            title={t('calendar.moreCount', {count: items.length - shownCount})}
            titleColor="textSecondary"
            hasChevron
            onPress={openCalendar}
          />
        )}
      </Card>
    </>
  );
});
