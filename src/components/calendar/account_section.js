import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../controls/card';
import {Row} from '../controls/row';
import {SectionHeader} from '../controls/section_header';
import {ToggleRow} from '../controls/toggle_row';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {AccountBanner} from './account_banner';
import {CalendarDot} from './calendar_dot';
import {ConnectRow, PROVIDER_ICONS} from './connect_row';
import {useCalendarAccounts} from './use_calendar_accounts';

/** One provider in Settings: Connect, or its calendars and Disconnect. */
export const AccountSection = observer(function AccountSection({provider}) {
  const {t} = useTranslation();
  const {calendar} = useStore();
  const runAction = useSafeAction();
  const {isBusy, connectAccount, disconnectAccount} = useCalendarAccounts();
  const account = calendar.getAccount(provider);
  const name = t(`calendar.accounts.${provider}`);

  if (!account) {
    return (
      <>
        <SectionHeader title={name} />
        <Card>
          <ConnectRow
            icon={PROVIDER_ICONS[provider]}
            title={t('calendar.accounts.connect')}
            subtitle={t(`calendar.accounts.${provider}Detail`)}
            isBusy={isBusy}
            onPress={() => connectAccount(provider)}
          />
        </Card>
      </>
    );
  }

  const isConnected = account.status === 'connected';
  const calendars = account.status === 'denied' ? [] : account.calendars;
  return (
    <>
      <SectionHeader title={name} />
      {!isConnected && (
        <AccountBanner account={account} style={styles.banner} />
      )}
      <Card>
        {Boolean(account.displayName) && (
          <Row
            icon="user"
            title={account.displayName}
            value={!isConnected && t('calendar.accounts.disconnected')}
          />
        )}
        {isConnected && calendars.length === 0 && (
          <Row
            title={t('calendar.accounts.noCalendars')}
            titleColor="textSecondary"
          />
        )}
        {calendars.map(item => (
          <ToggleRow
            key={item.id}
            leading={
              <CalendarDot color={item.color} isDisconnected={!isConnected} />
            }
            title={item.title || t('common.untitled')}
            subtitle={
              item.isWritable ? undefined : t('calendar.accounts.readOnly')
            }
            isOn={item.isVisible}
            onChange={isVisible =>
              runAction(() => calendar.setCalendarVisible(item, isVisible))
            }
          />
        ))}
        <Row
          icon="log-out"
          iconColor="danger"
          title={t('calendar.accounts.disconnect')}
          titleColor="danger"
          accessibilityHint={name}
          disabled={isBusy}
          onPress={() => disconnectAccount(provider)}
        />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({banner: {marginBottom: 8}});
