import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row} from '../controls/row';
import {useTheme} from '../hooks/use_theme';
import {getEventColor} from './event_colors';
import {describeSchedule} from './event_text';
import {useOpenEvent} from './use_open_event';

export function EventItem({entry: event}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const openEvent = useOpenEvent();
  const source = event.isDisconnected
    ? t('calendar.event.notUpdated')
    : event.calendarTitle;
  return (
    <Row
      leading={
        <View
          style={[
            styles.marker,
            {backgroundColor: getEventColor(event, theme)},
          ]}
        />
      }
      title={event.title || t('common.untitled')}
      titleColor={event.isDisconnected ? 'textSecondary' : 'text'}
      subtitle={`${describeSchedule(event, t)} · ${source}`}
      numberOfLines={2}
      onPress={() => openEvent(event)}
    />
  );
}

const styles = StyleSheet.create({
  marker: {width: 4, height: 36, marginHorizontal: 17, borderRadius: 2},
});
