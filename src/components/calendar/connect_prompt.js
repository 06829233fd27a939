import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../controls/card';
import {useStore} from '../hooks/use_store';
import {ConnectRow} from './connect_row';
import {useCalendarAccounts} from './use_calendar_accounts';

/** "Connect calendars", while no account exists. */
export const ConnectPrompt = observer(function ConnectPrompt() {
  const {t} = useTranslation();
  const {calendar} = useStore();
  const {isBusy, chooseAccount} = useCalendarAccounts();
  if (calendar.accounts.length > 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ConnectRow
        icon="calendar-plus"
        title={t('calendar.accounts.connectCalendars')}
        subtitle={t('calendar.accounts.connectDetail')}
        isBusy={isBusy}
        onPress={chooseAccount}
      />
    </Card>
  );
});

const styles = StyleSheet.create({card: {marginTop: 12}});
