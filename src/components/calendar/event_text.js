import {CalendarError} from '../../api/calendar_error';
import {formatDate, formatShortDate} from '../../i18n/formatting';
import {isStorageFullError} from '../../utils/errors';

/** "14:30 – 15:15" or "All day". An event of several days names its days. */
export function describeSchedule({schedule, startDay, endDay}, t) {
  const isSingleDay = startDay === endDay;
  if (schedule.isAllDay) {
    return isSingleDay
      ? t('calendar.event.allDay')
      : t('calendar.event.range', {
          start: formatShortDate(startDay),
          end: formatShortDate(endDay),
        });
  }
  const formatBoundary = time =>
    isSingleDay
      ? formatDate(time, 'time')
      : t('calendar.event.dateAndTime', {
          date: formatShortDate(time),
          time: formatDate(time, 'time'),
        });
  return schedule.startAt === schedule.endAt
    ? formatBoundary(schedule.startAt)
    : t('calendar.event.range', {
        start: formatBoundary(schedule.startAt),
        end: formatBoundary(schedule.endAt),
      });
}

export function describeCalendarError(error, t) {
  if (error instanceof CalendarError) {
    return t(`calendar.errors.${error.code}`);
  }
  return t(
    isStorageFullError(error)
      ? 'common.storageFull'
      : 'calendar.errors.rejected',
  );
}

/** Formats 'HH:mm' in the locale's time format, on a date without a clock change. */
export function formatClockLabel(clockTime, style = 'time') {
  const [hour, minute] = clockTime.split(':').map(Number);
  return formatDate(new Date(2025, 0, 15, hour, minute).getTime(), style);
}
