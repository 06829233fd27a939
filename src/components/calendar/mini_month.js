import {useTranslation} from 'react-i18next';
import {Text as NativeText, View} from 'react-native';
import {formatDate} from '../../i18n/formatting';
import {FONTS, RADIUS} from '../../theme/tokens';
import {
  getDayOfMonth,
  isSameMonth,
  listMonthWeeks,
} from '../../utils/calendar_periods';
import {capitalizeText} from '../../utils/capitalization';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';
import {getEventColor} from './event_colors';

/** One month of the year view. It is a single button, since its days are too small to tap. */
export function MiniMonth({month, today, summaries, fontSize, onPress, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const weeks = listMonthWeeks(month);
  const plannedDayCount = weeks.flat().filter(day => summaries[day]).length;
  const label = [
    formatDate(month, 'monthYear'),
    plannedDayCount && t('calendar.plannedDayCount', {count: plannedDayCount}),
  ];

  function renderDay(day, index) {
    const hasEntries = summaries[day]?.entryCount > 0;
    const isToday = day === today;
    return (
      <View
        key={index}
        style={[
          styles.cell,
          hasEntries && styles.markedCell,
          isToday && styles.todayCell,
        ]}>
        {day && (
          <NativeText
            allowFontScaling={false}
            style={[
              styles.number,
              {fontSize},
              hasEntries && styles.markedNumber,
              isToday && styles.todayNumber,
            ]}>
            {getDayOfMonth(day)}
          </NativeText>
        )}
        {!isToday && summaries[day]?.events.length > 0 && (
          <View style={styles.eventDot} />
        )}
      </View>
    );
  }

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(month)}
      style={style}>
      <Text
        variant="rowTitle"
        color={isSameMonth(month, today) ? 'accent' : 'text'}
        style={styles.name}>
        {capitalizeText(formatDate(month, 'monthShort'))}
      </Text>
      {weeks.map((week, index) => (
        <View key={index} aria-hidden style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStyles(({colors, scheme}) => ({
  name: {marginBottom: 2, fontFamily: FONTS.serif},
  week: {flexDirection: 'row', marginBottom: 2},
  cell: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  markedCell: {backgroundColor: colors.accentSoft},
  todayCell: {backgroundColor: colors.accent},
  number: {
    fontFamily: FONTS.medium,

    color: colors.text,
  },
  markedNumber: {fontFamily: FONTS.bold, color: colors.accent},
  todayNumber: {fontFamily: FONTS.bold, color: colors.onAccent},
  eventDot: {
    position: 'absolute',
    bottom: -2,
    width: 3,
    height: 3,
    borderRadius: 2,
    backgroundColor: getEventColor({}, {colors, scheme}),
  },
}));
