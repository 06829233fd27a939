import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {formatShortDate} from '../../i18n/formatting';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {showSheet} from '../sheets/show_sheet';
import {describeCalendarError} from './event_text';

/** Returns `openEvent(event)`, which shows its details and runs the action chosen there. */
export function useOpenEvent() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {calendar, toast} = useStore();
  const {dialogs} = useServices();

  async function deleteEvent(event) {
    const isConfirmed = await dialogs.confirm({
      title: t('calendar.event.deleteTitle', {
        title: event.title || t('common.untitled'),
      }),
      message: event.isRecurring
        ? t('calendar.event.deleteOccurrenceMessage', {
            date: formatShortDate(event.startDay),
          })
        : t('calendar.event.deleteMessage', {calendar: event.calendarTitle}),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const message = await calendar.deleteEvent(event).then(
        () => t('calendar.event.deleted'),
        error => describeCalendarError(error, t),
      );
      toast.show({message});
    }
  }

  return async function openEvent(event) {
    const result = await showSheet('eventDetails', {event});
    if (result?.action === 'edit') {
      navigation.navigate('EventForm', {event});
    } else if (result?.action === 'delete') {
      await deleteEvent(event);
    }
  };
}
