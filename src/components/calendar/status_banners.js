import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../controls/banner';
import {useStore} from '../hooks/use_store';
import {AccountBanner} from './account_banner';

export const StatusBanners = observer(function StatusBanners() {
  const {t} = useTranslation();
  const {calendar} = useStore();
  return (
    <>
      {calendar.accounts
        .filter(account => account.status !== 'connected')
        .map(account => (
          <AccountBanner
            key={account.provider}
            account={account}
            style={styles.banner}
          />
        ))}
      {!calendar.isOnline && calendar.connectedAccounts.length > 0 && (
        <Banner
          icon="wifi-off"
          title={t('calendar.banner.offline')}
          message={t('calendar.banner.offlineDetail')}
          style={styles.banner}
        />
      )}
      {calendar.hasRefreshFailed && (
        <Banner
          title={t('calendar.banner.refreshFailed')}
          message={t('calendar.banner.refreshFailedDetail')}
          onPress={() => calendar.invalidateCache()}
          style={styles.banner}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({banner: {marginBottom: 8}});
