import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getEventKey, sortEvents} from '../../utils/calendar_events';
import {getPlainText} from '../../utils/inline_markdown';
import {Text} from '../controls/text';
import {useTheme} from '../hooks/use_theme';
import {getEventColor} from './event_colors';

export const MAX_TITLE_COUNT = 3;

/** The first titles of a day, for the month cells of a wide window. */
export function DayTitles({summary}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const totalCount = summary.entryCount + summary.events.length;
  const items = [
    ...summary.entries.map(({id, kind, title}) => ({
      key: id,
      title: kind === 'task' ? getPlainText(title) : title,
      fill: kind === 'document' ? theme.getTint(id) : theme.colors.surfaceMuted,
    })),
    ...sortEvents(summary.events).map(event => ({
      key: getEventKey(event),
      title: event.title,
      markerColor: getEventColor(event, theme),
      textColor: event.isDisconnected ? 'textSecondary' : 'text',
    })),
  ].slice(
    0,
    totalCount > MAX_TITLE_COUNT ? MAX_TITLE_COUNT - 1 : MAX_TITLE_COUNT,
  );
  return (
    <View style={styles.titles}>
      {items.map(({key, title, fill, markerColor, textColor}) => (
        <View key={key} style={[styles.item, {backgroundColor: fill}]}>
          {markerColor && (
            <View style={[styles.marker, {backgroundColor: markerColor}]} />
          )}
          <Text
            variant="caption"
            color={textColor}
            numberOfLines={1}
            style={styles.title}>
            {title || t('common.untitled')}
          </Text>
        </View>
      ))}
      {totalCount > items.length && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.overflow}>
          {t('calendar.moreCount', {count: totalCount - items.length})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: {gap: 2, marginTop: 2, paddingHorizontal: 2},
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: 4,
  },
  marker: {width: 3, height: 11, borderRadius: 2},
  title: {flex: 1, fontSize: 11},
  overflow: {paddingHorizontal: 4, fontSize: 11},
});
