import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {formatRelativeTime} from '../../i18n/formatting';
import {Row} from '../controls/row';
import {useStore} from '../hooks/use_store';
import {STATUS_STYLES} from './status_styles';

export const SyncSettingsRow = observer(function SyncSettingsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, isSupported, lastSyncedAt} = useStore().sync;
  const {icon, color} = STATUS_STYLES[status];
  const statusLabel =
    status === 'synced'
      ? t('sync.syncedAt', {time: formatRelativeTime(lastSyncedAt)})
      : t(`sync.status.${status}.label`);
  const content = isSupported
    ? {
        title: t('sync.title'),
        value: statusLabel,
        onPress: () => navigation.navigate('SyncSettings'),
      }
    : {
        title: statusLabel,
        value: t('backup.backUpNow'),
        onPress: () => navigation.navigate('Backup', {startsBackup: true}),
      };
  return (
    <Row
      {...content}
      icon={icon}
      iconColor={color === 'danger' ? color : 'accent'}
      hasChevron
    />
  );
});
