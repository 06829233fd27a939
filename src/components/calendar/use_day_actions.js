import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useNewDocument} from '../hooks/use_new_document';
import {usePlaceOnDay} from '../hooks/use_place_on_day';
import {useStore} from '../hooks/use_store';
import {showSheet} from '../sheets/show_sheet';
import {useCalendarAccounts} from './use_calendar_accounts';

const ERROR_CODES_BY_STATUS = {denied: 'accessDenied', expired: 'tokenExpired'};

function getCreationRestriction({accounts, writableCalendars, isOnline}) {
  if (writableCalendars.length > 0) {
    return isOnline ? null : 'offline';
  }
  const status = accounts.find(
    account => account.status !== 'connected',
  )?.status;
  return ERROR_CODES_BY_STATUS[status] ?? 'noWritableCalendar';
}

/** The three ways to add something to `day`. */
export function useDayActions(day) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {calendar, toast} = useStore();
  const openNewDocument = useNewDocument();
  const placeOnDay = usePlaceOnDay();
  const {chooseAccount} = useCalendarAccounts();

  async function addDocument() {
    const document = await showSheet('documentPicker', {
      title: t('calendar.addDocument'),
    });
    if (document) {
      await placeOnDay(document, day);
    }
  }

  async function createEvent() {
    if (calendar.accounts.length === 0) {
      await chooseAccount();
    }
    const restriction = getCreationRestriction(calendar);
    if (!restriction) {
      navigation.navigate('EventForm', {day});
    } else if (calendar.accounts.length > 0) {
      toast.show({message: t(`calendar.errors.${restriction}`)});
    }
  }

  return {
    createDocument: () => openNewDocument({dayDate: day}),
    addDocument,
    createEvent,
  };
}
