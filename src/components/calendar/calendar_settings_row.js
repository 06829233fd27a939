import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Row} from '../controls/row';
import {useStore} from '../hooks/use_store';

function describeAccounts({accounts, connectedAccounts}, t) {
  if (accounts.length > connectedAccounts.length) {
    return t('calendar.accounts.needsAttention');
  }
  return accounts.length > 0
    ? t('calendar.accounts.connectedCount', {count: accounts.length})
    : t('calendar.accounts.notConnected');
}

export const CalendarSettingsRow = observer(function CalendarSettingsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {calendar} = useStore();
  return (
    <Row
      icon="calendar"
      title={t('calendar.accounts.title')}
      value={describeAccounts(calendar, t)}
      hasChevron
      onPress={() => navigation.navigate('CalendarSettings')}
    />
  );
});
